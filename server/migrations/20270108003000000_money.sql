-- Up Migration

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
  paid_by uuid not null,
  created_by uuid not null,
  primary key (household_id, id),
  foreign key (household_id, trip_id) references trips on delete cascade,
  foreign key (household_id, paid_by) references persons,
  foreign key (household_id, created_by) references persons,
  constraint trip_transaction_has_no_budget check (trip_id is null or budget_id is null)
);

create index on transactions (household_id, trip_id);

alter table trip_stays add foreign key (household_id, transaction_id) references transactions;

call protect_table('transactions');
call track_row_changes('transactions');

create trigger validate_shared_with after insert or update of shared_with on transactions
for each row execute function validate_person_ids('shared_with');

grant select, insert, delete, update (amount_cents, category, date, note, shared_with, paid_by)
  on transactions to homeroam_request;

create policy select_rows on transactions for select to homeroam_request
using (household_id = (select get_current_household_id()));

create policy insert_rows on transactions for insert to homeroam_request
with check (household_id = (select get_current_household_id()) and created_by = (select get_current_person_id()));

create policy update_rows on transactions for update to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (trip_id is not null or created_by = (select get_current_person_id()) or (select is_current_person_owner()))
);

create policy delete_rows on transactions for delete to homeroam_request
using (
  household_id = (select get_current_household_id())
  and (trip_id is not null or created_by = (select get_current_person_id()) or (select is_current_person_owner()))
);
