-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  household_id uuid,
  -- An account keeps one person id in every household that it joins.
  person_id uuid not null unique default gen_random_uuid(),
  foreign key (household_id, person_id) references persons
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  account_id uuid not null references accounts on delete cascade,
  device_name title not null,
  created_at timestamptz not null
);

create index on sessions (account_id);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  expires_at timestamptz not null,
  attempt_count integer not null default 0
);

create table rate_limits (
  key text primary key,
  request_count integer not null,
  resets_at timestamptz not null
);

create table idempotency_keys (
  person_id uuid not null,
  key text not null,
  request_hash text not null,
  created_at timestamptz not null,
  primary key (person_id, key)
);

create index on idempotency_keys using brin (created_at);

call protect_table('accounts');
call protect_table('sessions');
call protect_table('sign_in_codes');
call protect_table('rate_limits');
call protect_table('idempotency_keys');

create type request_session as (
  household_id uuid,
  person_id uuid,
  role text,
  timezone text,
  subscription_status text,
  subscription_expires_at timestamptz,
  version bigint,
  access_version bigint
);

create function get_current_account_id() returns uuid
language sql stable
return nullif(current_setting('homeroam.account_id', true), '')::uuid;

-- Resolves a token to the current account, person and household for the rest of the transaction.
-- The result's fields are null for an account without a household.
create function authenticate_session(session_token_hash text, request_time timestamptz)
returns request_session
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account accounts;
  result request_session;
begin
  select accounts.* into account
  from sessions join accounts on accounts.id = sessions.account_id
  where token_hash = session_token_hash;
  if not found then
    perform raise_request_error(401, 'unauthenticated', 'Authorization must hold a valid session token');
  end if;

  select households.id, persons.id, persons.role, coalesce(persons.timezone, households.timezone),
    subscription_status, subscription_expires_at, version, access_version
  into result
  from persons join households on households.id = persons.household_id
  where persons.household_id = account.household_id and persons.id = account.person_id;

  perform
    set_config('homeroam.account_id', account.id::text, true),
    set_config('homeroam.household_id', coalesce(result.household_id::text, ''), true),
    set_config('homeroam.person_id', coalesce(result.person_id::text, ''), true),
    set_config('homeroam.request_time', request_time::text, true);
  return result;
end $$;

-- Serialises the household's writes, and brings its next job forward.
create function lock_household(locked_household_id uuid, request_time timestamptz) returns void
language plpgsql as $$
begin
  update households
  set version = version + 1, next_job_at = least(next_job_at, request_time + interval '3 seconds')
  where id = locked_household_id;
end $$;

-- Locks before it authenticates, because the caller's membership can change during the wait.
create function begin_household_write(session_token_hash text, request_time timestamptz)
returns request_session
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  locked_household_id uuid;
  result request_session;
begin
  select household_id into locked_household_id
  from sessions join accounts on accounts.id = sessions.account_id
  where token_hash = session_token_hash;
  perform lock_household(locked_household_id, request_time);
  result := authenticate_session(session_token_hash, request_time);
  if result.household_id is distinct from locked_household_id then
    perform raise_request_error(503, 'unavailable', 'the caller changed household during the request');
  end if;
  return result;
end $$;

-- Returns null for a new key, or else the hash of the request that first used it.
create function claim_idempotency_key(claimed_key text, claimed_request_hash text) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into idempotency_keys
  values (get_current_person_id(), claimed_key, claimed_request_hash, get_request_time())
  on conflict do nothing;
  if found then
    return null;
  end if;
  return (select request_hash from idempotency_keys where person_id = get_current_person_id() and key = claimed_key);
end $$;

grant execute on function authenticate_session, begin_household_write, claim_idempotency_key
  to homeroam_request;
