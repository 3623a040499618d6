-- Up Migration

create table absences (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  person_id uuid not null,
  "from" date not null,
  "to" date not null,
  state text not null check (state in ('planned', 'active', 'ended')),
  default_cover_person_id uuid,
  is_skipped_by_default boolean not null,
  cover_overrides jsonb not null check (jsonb_typeof(cover_overrides) = 'array'),
  primary key (household_id, id),
  foreign key (household_id, person_id) references persons,
  foreign key (household_id, default_cover_person_id) references persons,
  constraint absence_ends_after_start check ("to" >= "from"),
  constraint cover_is_another_person check (default_cover_person_id <> person_id)
);

call protect_table('absences');
call track_row_changes('absences');

create function can_edit_absence(absent_person_id uuid) returns boolean
language sql stable
return absent_person_id = get_current_person_id()
  or is_current_person_owner()
  or absent_person_id = any(list_managed_person_ids());

grant execute on function can_edit_absence to homeroam_request;

grant select, insert, delete,
  update ("from", "to", state, default_cover_person_id, is_skipped_by_default, cover_overrides)
  on absences to homeroam_request;

create policy select_rows on absences for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy insert_rows on absences for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and can_edit_absence(person_id));

create policy update_rows on absences for update to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_absence(person_id));

create policy delete_rows on absences for delete to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_absence(person_id));
