-- Up Migration

create table notifications (
  household_id uuid not null references households on delete cascade,
  id uuid not null default gen_random_uuid(),
  recipient_id uuid not null,
  kind text not null,
  source_id uuid not null,
  source_date date,
  subject_ids uuid[] not null default '{}',
  due_at timestamptz,
  delivered_at timestamptz not null,
  read_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, recipient_id) references persons on delete cascade
);

create index on notifications (household_id, delivered_at);

call protect_table('notifications');
call track_row_changes('notifications');

grant select, update (read_at) on notifications to homeroam_request;

create policy select_rows on notifications for select to homeroam_request
using (household_id = (select get_current_household_id()) and recipient_id = (select get_current_person_id()));

create policy update_rows on notifications for update to homeroam_request
using (household_id = (select get_current_household_id()) and recipient_id = (select get_current_person_id()));

-- The server's clock for the current request, which authenticate_session records.
create function get_request_time() returns timestamptz
language sql stable
return coalesce(nullif(current_setting('homeroam.request_time', true), '')::timestamptz, now());

create function notify_carers() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into notifications (household_id, recipient_id, kind, source_id, delivered_at)
  select new.household_id, carer_id, kind, new.id, get_request_time()
  from (values (old.carer_id, 'carerUnassigned'), (new.carer_id, 'carerAssigned')) as notice (carer_id, kind)
  where carer_id is not null;
  return null;
end $$;

create trigger notify_carers after update of carer_id on persons
for each row when (old.carer_id is distinct from new.carer_id)
execute function notify_carers();
