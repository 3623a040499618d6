-- Up Migration

create domain money_scope as text check (value in ('household', 'personal'));

create table budgets (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  owner_id uuid not null,
  scope money_scope not null,
  period text not null check (period in ('week', 'fortnight', 'month')),
  anchor_date date not null default current_date,
  primary key (household_id, id),
  foreign key (household_id, owner_id) references persons
);

create unique index one_household_budget on budgets (household_id) where scope = 'household';
create unique index one_personal_budget on budgets (household_id, owner_id) where scope = 'personal';

call protect_table('budgets');
call track_row_changes('budgets');

create function can_edit_budget(scope text, owner_id uuid) returns boolean
language sql stable
return case scope when 'household' then is_current_person_owner() else owner_id = get_current_person_id() end;

grant execute on function can_edit_budget to homeroam_request;
grant select, insert, delete, update (period, anchor_date) on budgets to homeroam_request;

create policy select_rows on budgets for select to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (scope = 'household' or owner_id = (select get_current_person_id()))
);

create policy insert_rows on budgets for insert to homeroam_request
with check (
  household_id = (select get_current_household_id())
  and owner_id = (select get_current_person_id())
  and can_edit_budget(scope, owner_id)
);

create policy update_rows on budgets for update to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_budget(scope, owner_id));

create policy delete_rows on budgets for delete to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_budget(scope, owner_id));

create table budget_lines (
  household_id uuid not null,
  id uuid not null,
  budget_id uuid not null,
  category title not null,
  limit_cents amount_cents not null,
  former_categories text[] not null default '{}',
  primary key (household_id, id),
  unique (household_id, budget_id, category),
  foreign key (household_id, budget_id) references budgets on update cascade on delete cascade
);

call protect_table('budget_lines');
call track_row_changes('budget_lines');

grant select, insert, delete, update (category, limit_cents, former_categories) on budget_lines to homeroam_request;

-- Here and below, a subquery of budgets is subject to that table's select policy.
create policy select_rows on budget_lines for select to homeroam_request
using (household_id = (select get_current_household_id()) and budget_id in (select id from budgets));

create policy insert_rows on budget_lines for insert to homeroam_request
with check ((household_id, budget_id) in (select household_id, id from budgets where can_edit_budget(scope, owner_id)));

create policy update_rows on budget_lines for update to homeroam_request
using ((household_id, budget_id) in (select household_id, id from budgets where can_edit_budget(scope, owner_id)));

create policy delete_rows on budget_lines for delete to homeroam_request
using ((household_id, budget_id) in (select household_id, id from budgets where can_edit_budget(scope, owner_id)));

create function sum_cents(amounts_cents integer[]) returns bigint
language sql immutable
return (select sum(cents) from unnest(amounts_cents) as cents);

grant execute on function sum_cents to homeroam_request;

create table transactions (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  budget_id uuid,
  trip_id uuid,
  amount_cents amount_cents not null,
  category title not null,
  date date not null,
  note text not null,
  shared_with uuid[] not null,
  share_cents integer[] not null default '{}',
  paid_by uuid not null,
  created_by uuid not null,
  primary key (household_id, id),
  foreign key (household_id, budget_id) references budgets on update cascade on delete cascade,
  foreign key (household_id, trip_id) references trips on delete cascade,
  foreign key (household_id, paid_by) references persons,
  foreign key (household_id, created_by) references persons,
  constraint trip_transaction_has_no_budget check (trip_id is null or budget_id is null),
  constraint each_participant_has_a_share check (
    cardinality(share_cents) = cardinality(shared_with) and (0 <= all(share_cents)) is true
  ),
  constraint shares_sum_to_amount check (shared_with = '{}' or sum_cents(share_cents) = amount_cents)
);

create index on transactions (household_id, budget_id);
create index on transactions (household_id, trip_id);

alter table trip_stays add foreign key (household_id, transaction_id) references transactions;

call protect_table('transactions');
call track_row_changes('transactions');

create trigger validate_shared_with after insert or update of shared_with on transactions
for each row when (new.shared_with <> '{}')
execute function validate_person_ids('shared_with');

create trigger write_audience_tombstone after update of budget_id, shared_with, paid_by on transactions
for each row
when ((old.budget_id, old.shared_with, old.paid_by) is distinct from (new.budget_id, new.shared_with, new.paid_by))
execute function write_tombstone();

grant select, insert, delete,
  update (budget_id, amount_cents, category, date, note, shared_with, share_cents, paid_by)
  on transactions to homeroam_request;

-- The payer and each participant read a shared cost, so both of a pair compute one balance.
create policy select_rows on transactions for select to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (
    trip_id is not null
    or budget_id = (select id from budgets where scope = 'household')
    or created_by = (select get_current_person_id())
    or (
      shared_with <> '{}'
      and (shared_with || paid_by) && (select get_current_person_id() || list_managed_person_ids())
    )
  )
);

create policy insert_rows on transactions for insert to homeroam_request
with check (
  household_id = (select get_current_household_id())
  and created_by = (select get_current_person_id())
  and (budget_id is null or budget_id in (select id from budgets))
);

-- A statement without a WHERE clause is not subject to the select policy, so the Owner's branch
-- repeats it. A participant, even the Owner, only reads a cost in another person's budget.
create function can_edit_transaction(edited_row transactions) returns boolean
language plpgsql stable as $$
begin
  return edited_row.trip_id is not null
    or edited_row.created_by = get_current_person_id()
    or (is_current_person_owner() and case
      when edited_row.budget_id is null then edited_row.shared_with <> '{}'
        and (edited_row.shared_with || edited_row.paid_by) && (get_current_person_id() || list_managed_person_ids())
      else edited_row.budget_id in (select id from budgets where scope = 'household')
    end);
end $$;

grant execute on function can_edit_transaction to homeroam_request;

create policy update_rows on transactions for update to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_transaction(transactions))
with check (
  budget_id is null or budget_id in (select id from budgets where scope = 'household' or owner_id = created_by)
);

create policy delete_rows on transactions for delete to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_transaction(transactions));

create table repayments (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  paid_by uuid not null,
  paid_to uuid not null,
  amount_cents amount_cents not null,
  date date not null,
  note text not null,
  created_by uuid not null,
  primary key (household_id, id),
  foreign key (household_id, paid_by) references persons,
  foreign key (household_id, paid_to) references persons,
  foreign key (household_id, created_by) references persons,
  constraint repayment_has_two_persons check (paid_by <> paid_to)
);

call protect_table('repayments');
call track_row_changes('repayments');

grant select, insert, delete, update (amount_cents, date, note) on repayments to homeroam_request;

do $$
declare
  read_condition constant text := 'household_id = (select get_current_household_id())
    and array[paid_by, paid_to] && (select get_current_person_id() || list_managed_person_ids())';
  creator_condition constant text := 'created_by = (select get_current_person_id())';
  write_condition constant text :=
    format('%s and (%s or (select is_current_person_owner()))', read_condition, creator_condition);
begin
  execute format('create policy select_rows on repayments for select to homeroam_request using (%s)', read_condition);
  execute format('create policy insert_rows on repayments for insert to homeroam_request with check (%s and %s)',
    read_condition, creator_condition);
  execute format('create policy update_rows on repayments for update to homeroam_request using (%s)', write_condition);
  execute format('create policy delete_rows on repayments for delete to homeroam_request using (%s)', write_condition);
end $$;

-- Moves a person's budget and private transactions. The caller has locked both households.
create function move_personal_spending(moved_person_id uuid, from_household_id uuid, to_household_id uuid)
returns void
language plpgsql as $$
declare
  moved_budget_id constant uuid := (
    select id from budgets
    where household_id = from_household_id and owner_id = moved_person_id and scope = 'personal'
  );
begin
  -- A shared cost stays, so that its balances do. The budget keeps its owner's share as a new row,
  -- whose id cannot collide with the cost's if the person rejoins.
  insert into transactions (
    household_id, id, budget_id, amount_cents, category, date, note, shared_with, paid_by, created_by
  )
  select household_id, gen_random_uuid(), budget_id,
    coalesce(share_cents[array_position(shared_with, moved_person_id)], 0),
    category, date, note, '{}', moved_person_id, moved_person_id
  from transactions where household_id = from_household_id and budget_id = moved_budget_id and shared_with <> '{}';
  update transactions set budget_id = null
  where household_id = from_household_id and budget_id = moved_budget_id and shared_with <> '{}';

  -- No other payer exists in the next household.
  update transactions set paid_by = moved_person_id
  where household_id = from_household_id and budget_id = moved_budget_id and paid_by <> moved_person_id;
  update budgets set household_id = to_household_id where household_id = from_household_id and id = moved_budget_id;

  update transactions set household_id = to_household_id, paid_by = moved_person_id
  where household_id = from_household_id and created_by = moved_person_id
    and budget_id is null and trip_id is null and shared_with = '{}';
end $$;
