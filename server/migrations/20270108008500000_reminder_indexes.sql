-- Up Migration

-- loadReminderTables runs shortly after every write. These keep its cost independent of a household's history.
create index on task_occurrences (household_id, due_date);
create index on events (household_id, start) where reminder_minutes is not null and rrule is null;
create index on events (household_id, start) where reminder_minutes is not null and rrule is not null;
create index on records (household_id, renewal_date) where renewal_date is not null;
create index on records (household_id, category);
create index on medication_doses (household_id, due_date);
