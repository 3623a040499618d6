-- Up Migration

create table persons (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  role text not null check (role in ('owner', 'member', 'managed')),
  display_name title not null,
  auth_user_id uuid,
  has_email boolean not null default false,
  carer_id uuid,
  quiet_start time_of_day not null default '22:00',
  quiet_end time_of_day not null default '07:00',
  allow_important boolean not null default true,
  push_token text,
  timezone text,
  color_index integer not null,
  removed_at timestamptz,
  primary key (household_id, id),
  foreign key (household_id, carer_id) references persons,
  -- A carer reads the health records of the persons in their care.
  constraint only_managed_person_has_carer check (carer_id is null or role = 'managed'),
  constraint managed_person_has_no_login check (auth_user_id is null or role <> 'managed')
);

call protect_table('persons');
call track_row_changes('persons');

create function is_current_person_owner() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from households
    where id = get_current_household_id() and owner_id = get_current_person_id()
  );
end $$;

-- The managed persons whose carer is the current person.
create function list_managed_person_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select id from persons
    where household_id = get_current_household_id() and carer_id = get_current_person_id()
  );
end $$;

grant execute on function is_current_person_owner, list_managed_person_ids to homeroam_request;

create function assert_current_person_is_owner() returns void
language plpgsql as $$
begin
  if not is_current_person_owner() then
    perform raise_request_error(403, 'forbidden', 'the caller''s role must be owner');
  end if;
end $$;

-- An array cannot have a foreign key. Argument: the uuid[] column of person ids.
create function validate_person_ids() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  unknown_id text;
begin
  select person_id into unknown_id
  from jsonb_array_elements_text(to_jsonb(new) -> tg_argv[0]) as person_id
  where not exists (select from persons where household_id = new.household_id and id = person_id::uuid);
  if found then
    perform raise_request_error(400, 'unknown_person',
      format('%s (%s) is not in the household', tg_argv[0], unknown_id));
  end if;
  return null;
end $$;

create function invalidate_cursors() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update households set access_version = version where id = new.household_id;
  return null;
end $$;

create trigger invalidate_cursors after update of carer_id, role, removed_at on persons
for each row
when ((old.carer_id, old.role, old.removed_at) is distinct from (new.carer_id, new.role, new.removed_at))
execute function invalidate_cursors();

grant select, insert,
  update (display_name, carer_id, quiet_start, quiet_end, allow_important, push_token, timezone)
  on persons to homeroam_request;

create policy select_rows on persons for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy insert_rows on persons for insert to homeroam_request
with check (
  household_id = (select get_current_household_id())
  and role = 'managed'
  and (select is_current_person_owner())
);

create policy update_rows on persons for update to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (id = (select get_current_person_id()) or (role = 'managed' and (select is_current_person_owner())))
);
