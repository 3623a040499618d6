-- Up Migration

create table events (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  owner_id uuid not null,
  title title not null,
  type text not null check (type in ('appointment', 'activity', 'shift', 'birthday')),
  person_ids uuid[] not null default '{}',
  location text not null default '',
  note text not null default '',
  reminder_minutes integer check (reminder_minutes >= 0),
  important boolean not null default false,
  all_day boolean not null default false,
  -- ISO 8601 text: dates for an all-day event, so that no zone can shift them, and otherwise UTC instants.
  start text collate "C" not null,
  "end" text collate "C" not null,
  timezone text not null,
  rrule text,
  visibility text not null default 'all' check (visibility in ('all', 'chosen', 'private')),
  viewer_ids uuid[] not null default '{}',
  excluded_dates text[] not null default '{}',
  -- Without a foreign key, because an exception can outlive its series or leave the household without it.
  series_id uuid,
  original_date date,
  primary key (household_id, id),
  foreign key (household_id, owner_id) references persons,
  constraint period_matches_all_day check (
    start || ' ' || "end" ~ case
      when all_day then '^(\d{4}-\d\d-\d\d ?){2}$'
      else '^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z ?){2}$'
    end
  ),
  constraint end_does_not_precede_start check (start <= "end"),
  constraint only_chosen_event_has_viewers check (visibility = 'chosen' or cardinality(viewer_ids) = 0)
);

create index on events (household_id, series_id) where series_id is not null;
-- These keep the cost of loadReminderTables independent of a household's history.
create index on events (household_id, start) where reminder_minutes is not null and rrule is null;
create index on events (household_id, start) where reminder_minutes is not null and rrule is not null;

call protect_table('events');
call track_row_changes('events');

create trigger validate_person_ids after insert or update of person_ids on events
for each row when (cardinality(new.person_ids) > 0)
execute function validate_person_ids('person_ids');

create trigger validate_viewer_ids after insert or update of viewer_ids on events
for each row when (cardinality(new.viewer_ids) > 0)
execute function validate_person_ids('viewer_ids');

create trigger write_audience_tombstone after update of visibility, viewer_ids on events
for each row when ((old.visibility, old.viewer_ids) <> (new.visibility, new.viewer_ids))
execute function write_tombstone();

grant select, insert, delete,
  update (
    title, type, person_ids, location, note, reminder_minutes, important,
    all_day, start, "end", timezone, rrule, visibility, viewer_ids, excluded_dates, series_id
  )
  on events to homeroam_request;

create policy select_rows on events for select to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (
    visibility = 'all'
    or owner_id = (select get_current_person_id())
    or (select get_current_person_id()) = any(viewer_ids)
  )
);

create policy insert_rows on events for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and owner_id = (select get_current_person_id()));

-- The condition also applies to the updated row, so only the event's owner can change its visibility.
create policy update_rows on events for update to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (visibility = 'all' or owner_id = (select get_current_person_id()))
);

create policy delete_rows on events for delete to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (visibility = 'all' or owner_id = (select get_current_person_id()))
);
