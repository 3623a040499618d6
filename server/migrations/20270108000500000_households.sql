-- Up Migration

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
  insert into persons (household_id, id, role, display_name, auth_user_id, color_index)
  values (new_household_id, account.person_id, 'owner', owner_display_name, account.id, 0);
  update accounts set household_id = new_household_id where id = account.id;
  return account.person_id;
end $$;

create table invites (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  code text not null unique check (code ~ '^[0-9]{6}$'),
  created_by uuid not null,
  expires_at timestamptz not null,
  used_by uuid,
  primary key (household_id, id),
  foreign key (household_id, created_by) references persons,
  foreign key (household_id, used_by) references persons
);

call protect_table('invites');
call track_row_changes('invites');

grant select, insert, delete on invites to homeroam_request;

create policy select_rows on invites for select to homeroam_request
using (household_id = (select get_current_household_id()) and (select is_current_person_owner()));

create policy insert_rows on invites for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and (select is_current_person_owner()));

create policy delete_rows on invites for delete to homeroam_request
using (household_id = (select get_current_household_id()) and (select is_current_person_owner()));

-- Adds the current account to the invite's household.
create function join_household(
  invite_code text, member_display_name text, max_app_user_count integer,
  out joined_household_id uuid, out joined_person_id uuid
)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account accounts;
  invite invites;
begin
  select household_id into joined_household_id from invites where code = invite_code;
  -- Lock the household row before counting so that concurrent joins cannot exceed max_app_user_count.
  perform lock_household(joined_household_id, get_request_time());
  select * into invite from invites where code = invite_code and household_id = joined_household_id;
  if not found then
    perform raise_request_error(404, 'invite_not_found', 'code matches no invite');
  elsif invite.used_by is not null then
    perform raise_request_error(409, 'invite_used', 'code was already used');
  elsif invite.expires_at <= get_request_time() then
    perform raise_request_error(409, 'invite_expired', 'code has expired');
  end if;

  if max_app_user_count <= (
    select count(*) from persons
    where household_id = joined_household_id and role <> 'managed' and removed_at is null
  ) then
    perform raise_request_error(409, 'household_full', format('the household has %s app users', max_app_user_count));
  end if;

  select * into strict account from accounts where id = get_current_account_id() for update;
  if account.household_id is not null then
    perform raise_request_error(409, 'already_in_household', 'the account already has a household');
  end if;
  joined_person_id := account.person_id;

  insert into persons (household_id, id, role, display_name, auth_user_id, color_index)
  select joined_household_id, joined_person_id, 'member', member_display_name, account.id, count(*)
  from persons where household_id = joined_household_id;
  update accounts set household_id = joined_household_id where id = account.id;
  update invites set used_by = joined_person_id where code = invite_code;
  insert into notifications (household_id, recipient_id, kind, source_id, delivered_at)
  select id, owner_id, 'memberJoined', joined_person_id, get_request_time()
  from households where id = joined_household_id;
end $$;

grant execute on function create_household, join_household to homeroam_request;
