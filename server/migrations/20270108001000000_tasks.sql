-- Up Migration

create table tasks (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  title title not null,
  kind text not null check (kind in ('routine', 'chore', 'oneoff')),
  assignee_ids uuid[] not null,
  assignment_mode text not null check (assignment_mode in ('any', 'each', 'rotation')),
  start_date date not null,
  rrule text,
  reminder_time time_of_day,
  reminder_set_at timestamptz,
  important boolean not null,
  series_id uuid not null,
  created_by uuid not null,
  anchor_date date not null,
  paused_from date,
  paused_until date,
  superseded_on date,
  next_version_id uuid,
  deleted_on date,
  rescheduled_on date not null,
  next_generation_date date,
  primary key (household_id, id),
  foreign key (household_id, created_by) references persons,
  foreign key (household_id, series_id) references tasks,
  foreign key (household_id, next_version_id) references tasks,
  constraint oneoff_does_not_repeat check (kind <> 'oneoff' or rrule is null),
  constraint pause_ends_after_start check (paused_until >= paused_from)
);

create index on tasks (household_id, series_id);

call protect_table('tasks');
call track_row_changes('tasks');

create trigger validate_assignee_ids after insert or update of assignee_ids on tasks
for each row execute function validate_person_ids('assignee_ids');

-- An edit writes several versions, so a right over one version extends to its series.
create function can_edit_task_series(target_series_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from tasks
    where household_id = get_current_household_id() and series_id = target_series_id
      and (
        created_by = get_current_person_id()
        or (select is_current_person_owner())
        or assignee_ids && (select list_managed_person_ids())
      )
  );
end $$;

grant execute on function can_edit_task_series to homeroam_request;

grant select, insert, delete,
  update (
    title, kind, assignee_ids, assignment_mode, start_date, rrule, reminder_time, important, anchor_date,
    paused_from, paused_until, superseded_on, next_version_id, deleted_on, rescheduled_on, next_generation_date,
    reminder_set_at
  )
  on tasks to homeroam_request;

create policy select_rows on tasks for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy insert_rows on tasks for insert to homeroam_request
with check (
  household_id = (select get_current_household_id())
  and ((series_id = id and created_by = (select get_current_person_id())) or can_edit_task_series(series_id))
);

create policy update_rows on tasks for update to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_task_series(series_id))
with check (household_id = (select get_current_household_id()));

create policy delete_rows on tasks for delete to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_task_series(series_id));

create table task_occurrences (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  task_id uuid not null,
  series_id uuid not null,
  due_date date not null,
  assignee_id uuid not null,
  original_assignee_id uuid not null,
  reassigned_to_id uuid,
  chosen_cover_id uuid,
  cover_for_id uuid,
  status text not null check (status in ('pending', 'done', 'skipped')),
  is_skipped_by_absence boolean not null,
  is_shared boolean not null,
  done_by uuid,
  done_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, task_id) references tasks on delete cascade,
  foreign key (household_id, assignee_id) references persons,
  foreign key (household_id, original_assignee_id) references persons,
  foreign key (household_id, reassigned_to_id) references persons,
  foreign key (household_id, chosen_cover_id) references persons,
  foreign key (household_id, cover_for_id) references persons,
  foreign key (household_id, done_by) references persons
);

create index on task_occurrences (household_id, series_id, due_date);
-- Keeps the cost of loadReminderTables independent of a household's history.
create index on task_occurrences (household_id, due_date);

call protect_table('task_occurrences');
call track_row_changes('task_occurrences');
call create_household_wide_policies('task_occurrences');

grant select, insert, delete,
  update (
    task_id, assignee_id, reassigned_to_id, chosen_cover_id, cover_for_id, status, is_skipped_by_absence,
    is_shared, done_by, done_at
  )
  on task_occurrences to homeroam_request;
