-- Up Migration

-- What one household may store. Occurrences and notifications are generated, so they do not count.

alter table households add row_count integer not null default 0;

create function list_counted_tables() returns setof regclass
language sql stable
begin atomic
  select tgrelid::regclass from pg_trigger
  where tgname = 'write_tombstone' and tgrelid not in ('task_occurrences'::regclass, 'notifications'::regclass);
end;

create function count_changed_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  max_row_count constant integer := 500000;
  new_row_count integer;
begin
  with updated_households as (
    update households
    set row_count = row_count + case when tg_op = 'INSERT' then changed_count else -changed_count end
    from (select household_id, count(*) as changed_count from changed_rows group by household_id) as changes
    where households.id = changes.household_id
    returning row_count
  )
  select max(row_count) into new_row_count from updated_households;
  if tg_op = 'INSERT' and new_row_count > max_row_count then
    perform raise_request_error(409, 'limit_reached', format('a household has at most %s rows', max_row_count));
  end if;
  return null;
end $$;

-- A migration that adds a synced table calls this again.
create procedure create_row_count_triggers()
language plpgsql as $$
declare
  table_name regclass;
begin
  for table_name in select list_counted_tables() loop
    execute format(
      'create or replace trigger count_inserted_rows after insert on %s referencing new table as changed_rows
       for each statement execute function count_changed_rows()', table_name);
    execute format(
      'create or replace trigger count_deleted_rows after delete on %s referencing old table as changed_rows
       for each statement execute function count_changed_rows()', table_name);
  end loop;
end $$;

call create_row_count_triggers();

-- Rows that move with an account are neither inserted nor deleted.
create function recount_rows() returns trigger
language plpgsql as $$
declare
  counts text;
begin
  select string_agg(format('(select count(*) from %s where household_id = households.id)', table_name), ' + ')
  into counts from list_counted_tables() as table_name;
  execute format('update households set row_count = %s where id in ($1, $2)', counts)
  using old.household_id, new.household_id;
  return null;
end $$;

create trigger recount_rows after update of household_id on accounts
for each row when (old.household_id is not null) execute function recount_rows();

-- Argument: the limit in bytes.
create function limit_photo_storage() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if (select sum(octet_length(content)) from record_attachments where household_id = new.household_id) > tg_argv[0]::bigint then
    perform raise_request_error(409, 'photo_storage_full', format('a household stores at most %s bytes of photos', tg_argv[0]));
  end if;
  return null;
end $$;

create trigger limit_photo_storage after insert on record_attachments
for each row execute function limit_photo_storage('2000000000');
