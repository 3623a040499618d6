-- Up Migration

-- Moves what belongs to one person, and ends their shares in both directions. The caller has
-- locked both households.
create function move_private_rows(moved_person_id uuid, from_household_id uuid, to_household_id uuid) returns void
language plpgsql as $$
begin
  update records set household_id = to_household_id
  where household_id = from_household_id and owner_id = moved_person_id;
  update records set shared_with = array_remove(shared_with, moved_person_id)
  where household_id = from_household_id and moved_person_id = any(shared_with);

  update events set
    household_id = to_household_id, visibility = 'private', viewer_ids = '{}',
    person_ids = array(select moved_person_id where moved_person_id = any(person_ids))
  where household_id = from_household_id and owner_id = moved_person_id and visibility <> 'all';
  update events set viewer_ids = array_remove(viewer_ids, moved_person_id)
  where household_id = from_household_id and moved_person_id = any(viewer_ids);

  perform move_personal_spending(moved_person_id, from_household_id, to_household_id);
  update savings_goals set household_id = to_household_id
  where household_id = from_household_id and owner_id = moved_person_id and scope = 'personal';

  delete from notifications where household_id = from_household_id and recipient_id = moved_person_id;
end $$;

-- Adds the account's person to a household. Their row in the previous one stays, so that its
-- history keeps their name.
create function move_account(account accounts, to_household_id uuid, new_role text, new_display_name text)
returns void
language plpgsql as $$
begin
  insert into persons (household_id, id, role, display_name, auth_user_id, has_email, color_index)
  select to_household_id, account.person_id, new_role, new_display_name, account.id, account.email is not null, count(*)
  from persons where household_id = to_household_id
  on conflict (household_id, id) do update set
    role = excluded.role, display_name = excluded.display_name, auth_user_id = excluded.auth_user_id,
    has_email = excluded.has_email, removed_at = null;

  if account.household_id is not null then
    update persons set (quiet_start, quiet_end, allow_important, timezone) = (
      select quiet_start, quiet_end, allow_important, timezone from persons
      where household_id = account.household_id and id = account.person_id
    )
    where household_id = to_household_id and id = account.person_id;
    perform move_private_rows(account.person_id, account.household_id, to_household_id);
    update persons set removed_at = get_request_time(), auth_user_id = null, push_token = null, timezone = null
    where household_id = account.household_id and id = account.person_id;
  end if;
  update accounts set household_id = to_household_id where id = account.id;
end $$;

create function insert_notice(notified_household_id uuid, notified_person_id uuid, notice_kind text, subject_id uuid)
returns void
language plpgsql as $$
begin
  insert into notifications (household_id, recipient_id, kind, source_id, delivered_at)
  values (notified_household_id, notified_person_id, notice_kind, subject_id, get_request_time());
end $$;

create function count_app_users(counted_household_id uuid) returns bigint
language sql stable
return (
  select count(*) from persons
  where household_id = counted_household_id and role <> 'managed' and removed_at is null
);

create function create_household(
  household_name text, owner_display_name text, household_country text, household_region text, household_timezone text
) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  new_household_id constant uuid := gen_random_uuid();
  account accounts;
begin
  select * into strict account from accounts where id = get_current_account_id() for update;
  if account.household_id is not null then
    perform raise_request_error(409, 'already_in_household', 'the account already has a household');
  end if;
  insert into households (id, household_id, name, owner_id, country, region, timezone, next_job_at)
  values (new_household_id, new_household_id, household_name, account.person_id,
    household_country, household_region, household_timezone, get_request_time());
  perform move_account(account, new_household_id, 'owner', owner_display_name);
  return account.person_id;
end $$;

-- Adds the current account to the invite's household. It must have no household, or be alone in one.
create function join_household(
  invite_code text, member_display_name text, max_app_user_count integer,
  out joined_household_id uuid, out joined_person_id uuid, out previous_household_id uuid
)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account accounts;
  invite invites;
begin
  previous_household_id := get_current_household_id();
  select household_id into joined_household_id from invites where code = invite_code;
  -- Lock before counting so that concurrent joins cannot exceed max_app_user_count, and in
  -- ascending id order so that they cannot deadlock.
  perform lock_household(least(joined_household_id, previous_household_id), get_request_time());
  perform lock_household(greatest(joined_household_id, previous_household_id), get_request_time());

  select * into invite from invites where code = invite_code and household_id = joined_household_id;
  if not found then
    perform raise_request_error(404, 'invite_not_found', 'code matches no invite');
  elsif invite.used_by is not null then
    perform raise_request_error(409, 'invite_used', 'code was already used');
  elsif invite.expires_at <= get_request_time() then
    perform raise_request_error(409, 'invite_expired', 'code has expired');
  elsif count_app_users(joined_household_id) >= max_app_user_count then
    perform raise_request_error(409, 'household_full', format('the household has %s app users', max_app_user_count));
  end if;

  select * into strict account from accounts where id = get_current_account_id() for update;
  if account.household_id is distinct from previous_household_id
    or account.household_id = joined_household_id
    or count_app_users(account.household_id) > 1
  then
    perform raise_request_error(409, 'already_in_household', 'the account must first leave its household');
  end if;

  joined_person_id := account.person_id;
  perform move_account(account, joined_household_id, 'member', member_display_name);
  -- The previous household has no Owner left, so nobody may join it.
  delete from invites where household_id = previous_household_id;
  update invites set used_by = joined_person_id where code = invite_code;
  perform insert_notice(id, owner_id, 'memberJoined', joined_person_id)
  from households where id = joined_household_id;
end $$;

-- The Owner removes someone, or a Member leaves. A Member moves to a new household, in grace.
create function remove_person(removed_person_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  is_leaving constant boolean := removed_person_id = get_current_person_id();
  new_household_id constant uuid := gen_random_uuid();
  household households;
  person persons;
begin
  if not is_leaving then
    perform assert_current_person_is_owner();
  end if;
  select * into strict household from households where id = get_current_household_id();
  select * into person from persons
  where household_id = household.id and id = removed_person_id and role <> 'owner' and removed_at is null;
  if not found then
    perform raise_request_error(404, 'not_found', format('person %s is not removable', removed_person_id));
  end if;

  if person.role = 'managed' then
    -- The carer stays, so that the person's records stay readable.
    update persons set removed_at = get_request_time() where household_id = household.id and id = person.id;
    return;
  end if;

  insert into households (
    id, household_id, name, owner_id, country, region, timezone,
    subscription_status, subscription_expires_at, next_job_at
  ) values (
    new_household_id, new_household_id, left(person.display_name, 100) || '’s household', person.id,
    household.country, household.region, household.timezone, 'grace', get_request_time(), get_request_time()
  );
  perform move_account(accounts, new_household_id, 'owner', person.display_name)
  from accounts where person_id = person.id;

  if is_leaving then
    perform insert_notice(household.id, household.owner_id, 'memberLeft', person.id);
  else
    perform insert_notice(new_household_id, person.id, 'removedFromHousehold', person.id);
  end if;
end $$;

create function transfer_ownership(new_owner_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform assert_current_person_is_owner();
  update persons set role = 'owner'
  where household_id = get_current_household_id() and id = new_owner_id and role = 'member' and removed_at is null;
  if not found then
    perform raise_request_error(400, 'unknown_person', format('personId (%s) must be a Member', new_owner_id));
  end if;
  update persons set role = 'member' where household_id = get_current_household_id() and id = get_current_person_id();
  update households set owner_id = new_owner_id where id = get_current_household_id();
  perform insert_notice(get_current_household_id(), new_owner_id, 'ownershipReceived', get_current_person_id());
end $$;

-- Deletes the current account, its household, and those that it left behind as their last app user.
create function delete_account() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account accounts;
begin
  delete from accounts where id = get_current_account_id() returning * into strict account;
  if count_app_users(account.household_id) > 1 then
    perform raise_request_error(409, 'ownership_transfer_required', 'the account must first leave its household');
  end if;
  delete from idempotency_keys where person_id = account.person_id;
  delete from households where owner_id = account.person_id;
end $$;

grant execute on function create_household, join_household, remove_person, transfer_ownership, delete_account
  to homeroam_request;

grant update (name, region, timezone) on households to homeroam_request;

create policy update_rows on households for update to homeroam_request
using (id = (select get_current_household_id()) and owner_id = (select get_current_person_id()));
