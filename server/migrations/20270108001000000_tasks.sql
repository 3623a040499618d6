-- Up Migration

create table tasks (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  title title not null,
  kind text not null check (kind in ('routine', 'chore', 'oneoff')),
  assignee_ids uuid[] not null,
  start_date date not null,
  rrule text,
  reminder_time time_of_day,
  important boolean not null,
  series_id uuid not null,
  created_by uuid not null,
  generated_through_date date not null,
  primary key (household_id, id),
  foreign key (household_id, created_by) references persons,
  constraint oneoff_does_not_repeat check (kind <> 'oneoff' or rrule is null)
);

call protect_table('tasks');
call track_row_changes('tasks');

create trigger validate_assignee_ids after insert or update of assignee_ids on tasks
for each row execute function validate_person_ids('assignee_ids');

grant select, insert, delete,
  update (title, kind, assignee_ids, start_date, rrule, reminder_time, important, generated_through_date)
  on tasks to homeroam_request;

create policy select_rows on tasks for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy insert_rows on tasks for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and created_by = (select get_current_person_id()));

create policy update_rows on tasks for update to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (
    created_by = (select get_current_person_id())
    or (select is_current_person_owner())
    or assignee_ids && (select list_managed_person_ids())
  )
)
with check (household_id = (select get_current_household_id()));

create policy delete_rows on tasks for delete to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (
    created_by = (select get_current_person_id())
    or (select is_current_person_owner())
    or assignee_ids && (select list_managed_person_ids())
  )
);

create table task_occurrences (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  task_id uuid not null,
  series_id uuid not null,
  due_date date not null,
  assignee_id uuid not null,
  original_assignee_id uuid not null,
  cover_for_id uuid,
  status text not null check (status in ('pending', 'done', 'skipped')),
  done_by uuid,
  done_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, task_id) references tasks on delete cascade,
  foreign key (household_id, assignee_id) references persons,
  foreign key (household_id, original_assignee_id) references persons,
  foreign key (household_id, cover_for_id) references persons,
  foreign key (household_id, done_by) references persons
);

create index on task_occurrences (household_id, series_id, due_date);

call protect_table('task_occurrences');
call track_row_changes('task_occurrences');
call create_household_wide_policies('task_occurrences');

grant select, insert, delete, update (task_id, assignee_id, cover_for_id, status, done_by, done_at)
  on task_occurrences to homeroam_request;
