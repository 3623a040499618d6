-- Up Migration

create domain amount_cents as integer check (value between 0 and 10000000);

create domain setup_type as text check (value in (
  'caravan', 'motorhome', 'camperTrailer', 'rooftopTent', 'tent', 'swag', 'cabin', 'motel', 'resort'
));

create table travel_setups (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  setup_type setup_type not null,
  is_selected boolean not null,
  reset_at timestamptz,
  primary key (household_id, id),
  unique (household_id, setup_type)
);

call protect_table('travel_setups');
call track_row_changes('travel_setups');
call create_household_wide_policies('travel_setups');

grant select, insert, update (is_selected, reset_at) on travel_setups to homeroam_request;

create table trips (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  name title not null,
  start_date date not null,
  end_date date not null,
  setup_type setup_type not null,
  stage text not null
    check (stage in ('plan', 'beforeYouGo', 'pack', 'setUp', 'enjoy', 'packDown', 'homeReset')),
  budget_cents amount_cents not null,
  traveller_ids uuid[] not null,
  created_by uuid not null,
  completed_at timestamptz,
  reset_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, created_by) references persons,
  constraint end_date_does_not_precede_start_date check (end_date >= start_date)
);

call protect_table('trips');
call track_row_changes('trips');
call create_household_wide_policies('trips');

create trigger validate_traveller_ids after insert or update of traveller_ids on trips
for each row execute function validate_person_ids('traveller_ids');

grant select, insert, delete,
  update (name, start_date, end_date, setup_type, stage, budget_cents, traveller_ids, completed_at, reset_at)
  on trips to homeroam_request;

alter policy insert_rows on trips
with check (household_id = (select get_current_household_id()) and created_by = (select get_current_person_id()));

alter policy delete_rows on trips
using (
  household_id = (select get_current_household_id())
  and (created_by = (select get_current_person_id()) or (select is_current_person_owner()))
);

create table trip_stays (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  trip_id uuid not null,
  place title not null,
  check_in date not null,
  nights integer not null check (nights between 1 and 365),
  cost_cents amount_cents not null,
  paid boolean not null,
  transaction_id uuid,
  address text not null,
  phone text not null,
  booking_reference text not null,
  primary key (household_id, id),
  unique (household_id, transaction_id),
  foreign key (household_id, trip_id) references trips on delete cascade
);

create index on trip_stays (household_id, trip_id);
create index on trip_stays (household_id, transaction_id);

call protect_table('trip_stays');
call track_row_changes('trip_stays');
call create_household_wide_policies('trip_stays');

grant select, insert, delete,
  update (place, check_in, nights, cost_cents, paid, transaction_id, address, phone, booking_reference)
  on trip_stays to homeroam_request;

create table packing_items (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  text title not null,
  category title not null,
  quantity integer not null check (quantity between 1 and 999),
  person_id uuid,
  -- The pg client would return an array of the setup_type domain as one string.
  setup_types text[] not null,
  packed boolean not null,
  is_purchase_required boolean not null,
  permanent boolean not null,
  trip_id uuid,
  permanent_item_id uuid,
  "order" integer not null,
  primary key (household_id, id),
  foreign key (household_id, person_id) references persons,
  foreign key (household_id, trip_id) references trips on delete cascade,
  constraint permanent_item_has_no_trip check (permanent = (trip_id is null))
);

create index on packing_items (household_id, trip_id);

call protect_table('packing_items');
call track_row_changes('packing_items');
call create_household_wide_policies('packing_items');

grant select, insert, delete,
  update (text, category, quantity, person_id, setup_types, packed, is_purchase_required, permanent_item_id)
  on packing_items to homeroam_request;

create table buy_items (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  text title not null,
  done boolean not null,
  source_trip_id uuid,
  packing_item_id uuid,
  "order" integer not null,
  primary key (household_id, id),
  unique (household_id, packing_item_id),
  foreign key (household_id, source_trip_id) references trips on delete cascade,
  foreign key (household_id, packing_item_id) references packing_items on delete cascade
);

call protect_table('buy_items');
call track_row_changes('buy_items');
call create_household_wide_policies('buy_items');

grant select, insert, delete, update (text, done, source_trip_id) on buy_items to homeroam_request;

create table check_items (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  text title not null,
  done boolean not null,
  setup_type setup_type not null,
  checklist text not null check (checklist in (
    'preDeparture', 'plan', 'beforeYouGo', 'pack', 'setUp', 'enjoy', 'packDown', 'homeReset'
  )),
  trip_id uuid,
  checked_at timestamptz,
  "order" integer not null,
  primary key (household_id, id),
  foreign key (household_id, trip_id) references trips on delete cascade
);

create index on check_items (household_id, trip_id);

call protect_table('check_items');
call track_row_changes('check_items');
call create_household_wide_policies('check_items');

grant select, insert, delete, update (text, done, checked_at) on check_items to homeroam_request;
