-- Up Migration

-- Every request runs under this role. Roles belong to the cluster, so another database can have
-- created it, or be creating it concurrently.
do $$
begin
  if not exists (select from pg_roles where rolname = 'homeroam_request') then
    create role homeroam_request nologin;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

do $$
begin
  if not pg_has_role('homeroam_request', 'usage') then
    grant homeroam_request to current_user;
  end if;
end $$;

grant usage on schema public to homeroam_request;
-- The request role can execute only the functions that a migration grants to it.
alter default privileges revoke execute on functions from public;

create domain title as text check (char_length(value) between 1 and 120);
create domain time_of_day as text check (value ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

create table households (
  id uuid primary key,
  household_id uuid not null unique check (household_id = id),
  name title not null,
  owner_id uuid not null,
  subscription_status text not null default 'none'
    check (subscription_status in ('none', 'active', 'grace', 'expired')),
  subscription_expires_at timestamptz,
  country text not null,
  region text,
  timezone text not null,
  -- Each write increments it first, which serialises the household's writes.
  version bigint not null default 1,
  -- A cursor below it receives a snapshot.
  access_version bigint not null default 1,
  next_job_at timestamptz not null,
  previous_job_at timestamptz,
  row_version bigint not null default 0
);

create index on households (next_job_at);

create table tombstones (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  row_version bigint not null,
  primary key (household_id, id)
);

create index on tombstones (household_id, row_version);

-- The latest row_version in each table, so that a sync reads only the tables that changed.
create table table_versions (
  household_id uuid not null references households on delete cascade,
  table_name text not null,
  version bigint not null,
  primary key (household_id, table_name)
);

-- The server maps SQLSTATE HRnnn to HTTP status nnn.
create function raise_request_error(status integer, code text, message text) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'HR' || status, hint = code, message = message;
end $$;

create function get_current_household_id() returns uuid
language sql stable
return nullif(current_setting('homeroam.household_id', true), '')::uuid;

create function get_current_person_id() returns uuid
language sql stable
return nullif(current_setting('homeroam.person_id', true), '')::uuid;

grant execute on function raise_request_error, get_current_household_id, get_current_person_id
  to homeroam_request;

create function stamp_row_version() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  select version into new.row_version from households where id = new.household_id;
  insert into table_versions values (new.household_id, tg_table_name, new.row_version)
  on conflict (household_id, table_name) do update set version = excluded.version
    where table_versions.version <> excluded.version;
  return new;
end $$;

create trigger stamp_row_version before insert or update on tombstones
for each row execute function stamp_row_version();

create trigger stamp_row_version
before update of name, owner_id, subscription_status, subscription_expires_at, country, region, timezone
on households for each row execute function stamp_row_version();

-- Also the trigger for a change of visibility: a phone that can still read the row receives it
-- again, and any other phone deletes it.
create function write_tombstone() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into tombstones (household_id, id)
  select id, old.id from households where id = old.household_id
  on conflict (household_id, id) do update set row_version = excluded.row_version;
  return null;
end $$;

-- Keeps each household's latest `kept_count` tombstones. A cursor that needs an older one receives a snapshot.
create function delete_old_tombstones(pruned_household_id uuid, kept_count integer) returns void
language plpgsql as $$
declare
  last_deleted_version bigint;
begin
  perform from households where id = pruned_household_id for no key update;
  select row_version into last_deleted_version from tombstones
  where household_id = pruned_household_id order by row_version desc offset kept_count limit 1;
  update households set access_version = greatest(access_version, last_deleted_version) where id = pruned_household_id;
  delete from tombstones where household_id = pruned_household_id and row_version <= last_deleted_version;
end $$;

-- Applies a parent's change of visibility to its children.
-- Arguments: the child table, and its column that references the parent.
create function restamp_child_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  execute format(
    'with children as (
       update %I set row_version = 0 where household_id = $1 and %I = $2 returning id
     )
     insert into tombstones (household_id, id) select $1, id from children
     on conflict (household_id, id) do update set row_version = excluded.row_version',
    tg_argv[0], tg_argv[1]
  ) using new.household_id, new.id;
  return null;
end $$;

-- Forced row-level security also binds the table's owner, who needs a policy of their own for
-- authentication, jobs and backups.
create procedure protect_table(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format('create policy table_owner on %s to current_user using (true)', table_name);
end $$;

-- Makes a household table part of /sync.
create procedure track_row_changes(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s add row_version bigint not null default 0', table_name);
  execute format('create index on %s (household_id, row_version)', table_name);
  execute format(
    'create trigger stamp_row_version before insert or update on %s
     for each row execute function stamp_row_version()', table_name);
  execute format(
    'create trigger write_tombstone after delete on %s
     for each row execute function write_tombstone()', table_name);
end $$;

-- For a table whose rows everyone in the household reads and writes.
create procedure create_household_wide_policies(table_name regclass)
language plpgsql as $$
declare
  condition constant text := 'household_id = (select get_current_household_id())';
begin
  execute format('create policy select_rows on %s for select to homeroam_request using (%s)', table_name, condition);
  execute format('create policy insert_rows on %s for insert to homeroam_request with check (%s)', table_name, condition);
  execute format('create policy update_rows on %s for update to homeroam_request using (%s)', table_name, condition);
  execute format('create policy delete_rows on %s for delete to homeroam_request using (%s)', table_name, condition);
end $$;

call protect_table('households');
call protect_table('tombstones');
call protect_table('table_versions');

grant select on households, tombstones, table_versions to homeroam_request;

create policy select_rows on households for select to homeroam_request
using (id = (select get_current_household_id()));

create policy select_rows on tombstones for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy select_rows on table_versions for select to homeroam_request
using (household_id = (select get_current_household_id()));
