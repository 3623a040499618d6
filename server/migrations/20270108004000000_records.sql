-- Up Migration

create table records (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  owner_id uuid not null,
  subject_id uuid not null,
  area text not null check (area in ('records', 'health', 'note', 'lifeplan')),
  category text not null default 'other',
  title title not null,
  body text not null default '',
  renewal_date date,
  dose text not null default '',
  medication_times text[] not null default '{}',
  relationship text not null default '',
  phone_number text not null default '',
  shared_with uuid[] not null default '{}',
  is_shared_with_household boolean not null default false,
  attachments uuid[] not null default '{}' check (cardinality(attachments) <= 10),
  updated_at timestamptz not null default now(),
  primary key (household_id, id),
  foreign key (household_id, owner_id) references persons,
  foreign key (household_id, subject_id) references persons,
  constraint notes_and_life_plans_are_not_shared check (
    area in ('records', 'health') or (cardinality(shared_with) = 0 and not is_shared_with_household)
  )
);

-- These keep the cost of loadReminderTables independent of a household's history.
create index on records (household_id, renewal_date) where renewal_date is not null;
create index on records (household_id, category);

call protect_table('records');
call track_row_changes('records');

create trigger validate_shared_with after insert or update of shared_with on records
for each row execute function validate_person_ids('shared_with');

-- A record that moves with its owner keeps no reference to the previous household, and starts
-- private in the next one.
create function reset_moved_record() returns trigger
language plpgsql as $$
begin
  new.subject_id := new.owner_id;
  new.shared_with := '{}';
  new.is_shared_with_household := false;
  return new;
end $$;

create trigger reset_moved_record before update of household_id on records
for each row when (old.household_id <> new.household_id)
execute function reset_moved_record();

-- Without a grant on area, a note cannot become a record that can be shared.
grant select, insert, delete,
  update (
    category, title, body, renewal_date, dose, medication_times, relationship, phone_number,
    shared_with, is_shared_with_household, attachments, updated_at
  )
  on records to homeroam_request;

-- The current person and the managed persons in their care.
create function list_record_owner_ids() returns uuid[]
language sql stable
return get_current_person_id() || list_managed_person_ids();

grant execute on function list_record_owner_ids to homeroam_request;

create policy select_rows on records for select to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (
    array[owner_id] <@ (select list_record_owner_ids())
    or is_shared_with_household
    or (select get_current_person_id()) = any(shared_with)
  )
);

create policy insert_rows on records for insert to homeroam_request
with check (
  household_id = (select get_current_household_id())
  and case
    when area in ('records', 'health') and subject_id in (select id from persons where role = 'managed')
      then owner_id = subject_id and array[owner_id] <@ (select list_managed_person_ids())
    else owner_id = (select get_current_person_id())
  end
);

create policy update_rows on records for update to homeroam_request
using (household_id = (select get_current_household_id()) and array[owner_id] <@ (select list_record_owner_ids()));

create policy delete_rows on records for delete to homeroam_request
using (household_id = (select get_current_household_id()) and array[owner_id] <@ (select list_record_owner_ids()));

-- Whoever reads a record reads its child rows, because the subquery is subject to the select policy
-- of records. Whoever edits the record inserts and deletes them. Nobody updates them.
create procedure create_record_child_policies(table_name regclass)
language plpgsql as $$
declare
  condition constant text := 'household_id = (select get_current_household_id())
    and exists (select from records where records.id = record_id and %s)';
  read_condition constant text := format(condition, 'true');
  write_condition constant text := format(condition, 'array[owner_id] <@ (select list_record_owner_ids())');
begin
  execute format('grant select, insert, delete on %s to homeroam_request', table_name);
  execute format('create policy select_rows on %s for select to homeroam_request using (%s)', table_name, read_condition);
  execute format('create policy insert_rows on %s for insert to homeroam_request with check (%s)', table_name, write_condition);
  execute format('create policy delete_rows on %s for delete to homeroam_request using (%s)', table_name, write_condition);
end $$;

-- Not part of /sync. A phone requests each id that records.attachments lists.
create table record_attachments (
  household_id uuid not null,
  id uuid not null,
  record_id uuid not null,
  content_type text not null check (content_type in ('image/jpeg', 'image/png')),
  content bytea not null check (octet_length(content) between 1 and 10 * 1024 * 1024),
  primary key (household_id, id),
  foreign key (household_id, record_id) references records on update cascade on delete cascade
);

-- Images are already compressed.
alter table record_attachments alter content set storage external;

create index on record_attachments (household_id, record_id);

call protect_table('record_attachments');
call create_record_child_policies('record_attachments');

create function delete_unlisted_attachments() returns trigger
language plpgsql as $$
begin
  delete from record_attachments
  where household_id = new.household_id and record_id = new.id and id <> all(new.attachments);
  return null;
end $$;

create trigger delete_unlisted_attachments after update of attachments on records
for each row execute function delete_unlisted_attachments();

create table medication_doses (
  household_id uuid not null,
  id uuid not null,
  record_id uuid not null,
  due_date date not null,
  due_time time_of_day,
  -- Without a foreign key, so that the row can follow its record to another household.
  logged_by uuid not null,
  taken_at timestamptz not null,
  primary key (household_id, id),
  foreign key (household_id, record_id) references records on update cascade on delete cascade
);

create index on medication_doses (household_id, record_id);
-- Keeps the cost of loadReminderTables independent of a household's history.
create index on medication_doses (household_id, due_date);

call protect_table('medication_doses');
call track_row_changes('medication_doses');
call create_record_child_policies('medication_doses');

alter policy insert_rows on medication_doses
with check (
  household_id = (select get_current_household_id())
  and logged_by = (select get_current_person_id())
  and exists (select from records where records.id = record_id and array[owner_id] <@ (select list_record_owner_ids()))
);

create trigger write_audience_tombstone after update of shared_with, is_shared_with_household on records
for each row
when ((old.shared_with, old.is_shared_with_household) <> (new.shared_with, new.is_shared_with_household))
execute function write_tombstone();

create trigger restamp_medication_doses after update of shared_with, is_shared_with_household on records
for each row
when ((old.shared_with, old.is_shared_with_household) <> (new.shared_with, new.is_shared_with_household))
execute function restamp_child_rows('medication_doses', 'record_id');
