-- Up Migration

create table activation_codes (
  code_hash text primary key,
  -- No foreign key: a code stays redeemed after its household is deleted.
  redeemed_by_household_id uuid,
  paid_until timestamptz
);

create index on activation_codes (redeemed_by_household_id);

call protect_table('activation_codes');

-- Returns the end of the household's paid period, or null when the code is unknown or belongs to
-- another household. Redeeming a code again adds no time.
create function redeem_activation_code(redeemed_code_hash text, redeeming_household_id uuid, request_time timestamptz)
returns timestamptz
language plpgsql as $$
declare
  current_paid_until timestamptz;
  code_paid_until timestamptz;
begin
  perform from households where id = redeeming_household_id for no key update;
  select max(paid_until) into current_paid_until
  from activation_codes where redeemed_by_household_id = redeeming_household_id;

  update activation_codes
  set redeemed_by_household_id = redeeming_household_id,
    paid_until = coalesce(paid_until, greatest(current_paid_until, request_time) + interval '1 year')
  where code_hash = redeemed_code_hash
    and (redeemed_by_household_id is null or redeemed_by_household_id = redeeming_household_id)
  returning paid_until into code_paid_until;
  if not found then
    return null;
  end if;
  return greatest(current_paid_until, code_paid_until);
end $$;

create function set_subscription(new_status text, new_expires_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform assert_current_person_is_owner();
  update households set subscription_status = new_status, subscription_expires_at = new_expires_at
  where id = get_current_household_id();
end $$;

grant execute on function set_subscription to homeroam_request;
