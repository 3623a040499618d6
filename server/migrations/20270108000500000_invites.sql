-- Up Migration

create table invites (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  code text not null unique check (code ~ '^[0-9]{6}$'),
  created_by uuid not null,
  expires_at timestamptz not null,
  used_by uuid,
  primary key (household_id, id),
  foreign key (household_id, created_by) references persons,
  foreign key (household_id, used_by) references persons
);

call protect_table('invites');
call track_row_changes('invites');

grant select, insert, delete on invites to homeroam_request;

create policy select_rows on invites for select to homeroam_request
using (household_id = (select get_current_household_id()) and (select is_current_person_owner()));

create policy insert_rows on invites for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and (select is_current_person_owner()));

create policy delete_rows on invites for delete to homeroam_request
using (household_id = (select get_current_household_id()) and (select is_current_person_owner()));
