-- Up Migration

create table savings_goals (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  owner_id uuid not null,
  scope money_scope not null,
  name title not null,
  target_cents amount_cents not null,
  -- A total, which the cap on one amount does not bind.
  saved_cents bigint not null default 0,
  target_date date,
  primary key (household_id, id),
  foreign key (household_id, owner_id) references persons
);

call protect_table('savings_goals');
call track_row_changes('savings_goals');

create function can_edit_goal(scope text, owner_id uuid) returns boolean
language sql stable
return owner_id = get_current_person_id() or (scope = 'household' and is_current_person_owner());

grant execute on function can_edit_goal to homeroam_request;
grant select, insert, delete, update (name, target_cents, saved_cents, target_date) on savings_goals to homeroam_request;

create policy select_rows on savings_goals for select to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (scope = 'household' or owner_id = (select get_current_person_id()))
);

create policy insert_rows on savings_goals for insert to homeroam_request
with check (
  household_id = (select get_current_household_id()) and owner_id = (select get_current_person_id()) and saved_cents = 0
);

-- Every reader contributes, and so updates saved_cents. Two triggers restrict what an update sets.
create policy update_rows on savings_goals for update to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (scope = 'household' or owner_id = (select get_current_person_id()))
);

create policy delete_rows on savings_goals for delete to homeroam_request
using (household_id = (select get_current_household_id()) and can_edit_goal(scope, owner_id));

create function assert_editable_goal() returns trigger
language plpgsql as $$
begin
  if not can_edit_goal(old.scope, old.owner_id) then
    perform raise_request_error(403, 'forbidden',
      format('savings goal %s is editable only by its creator or the Owner', old.id));
  end if;
  return new;
end $$;

create trigger assert_editable_goal before update of name, target_cents, target_date on savings_goals
for each row execute function assert_editable_goal();

create function recalculate_saved_cents() returns trigger
language plpgsql as $$
begin
  select coalesce(sum(case when is_withdrawal then -amount_cents else amount_cents end), 0) into new.saved_cents
  from savings_contributions where household_id = new.household_id and goal_id = new.id;
  return new;
end $$;

create trigger recalculate_saved_cents before update of saved_cents on savings_goals
for each row execute function recalculate_saved_cents();

create table savings_contributions (
  household_id uuid not null references households on delete cascade,
  id uuid not null,
  goal_id uuid not null,
  amount_cents amount_cents not null,
  is_withdrawal boolean not null,
  date date not null,
  note text not null,
  created_by uuid not null,
  primary key (household_id, id),
  foreign key (household_id, goal_id) references savings_goals on update cascade on delete cascade,
  foreign key (household_id, created_by) references persons
);

create index on savings_contributions (household_id, goal_id);

call protect_table('savings_contributions');
call track_row_changes('savings_contributions');

grant select, insert, delete, update (amount_cents, is_withdrawal, date, note)
  on savings_contributions to homeroam_request;

-- A subquery of savings_goals is subject to that table's select policy.
do $$
declare
  condition constant text := 'household_id = (select get_current_household_id())
    and goal_id in (select id from savings_goals where %s)';
  creator_condition constant text := 'created_by = (select get_current_person_id())';
  write_condition constant text := format(condition, creator_condition || ' or can_edit_goal(scope, owner_id)');
begin
  execute format('create policy select_rows on savings_contributions for select to homeroam_request using (%s)',
    format(condition, 'true'));
  execute format('create policy insert_rows on savings_contributions for insert to homeroam_request with check (%s)',
    format(condition, creator_condition));
  execute format('create policy update_rows on savings_contributions for update to homeroam_request using (%s)',
    write_condition);
  execute format('create policy delete_rows on savings_contributions for delete to homeroam_request using (%s)',
    write_condition);
end $$;
