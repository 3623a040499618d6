-- Up Migration

create table regular_stays (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  name title not null,
  frequency text not null check (char_length(frequency) <= 120),
  reset_at timestamptz,
  primary key (household_id, id)
);

call protect_table('regular_stays');
call track_row_changes('regular_stays');
call create_household_wide_policies('regular_stays');

grant select, insert, delete, update (name, frequency, reset_at) on regular_stays to homeroam_request;

create table regular_stay_items (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  stay_id uuid not null,
  direction text not null check (direction in ('going', 'returning')),
  text title not null,
  "order" integer not null,
  checked_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, stay_id) references regular_stays on delete cascade
);

create index on regular_stay_items (household_id, stay_id);

call protect_table('regular_stay_items');
call track_row_changes('regular_stay_items');
call create_household_wide_policies('regular_stay_items');

grant select, insert, delete, update (text, "order", checked_at) on regular_stay_items to homeroam_request;
