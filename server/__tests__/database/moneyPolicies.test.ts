import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner, createTestHousehold } from '../../../dev/harness/households';
import { addBudget, addGoal, addRepayment, addTransaction } from '../../../dev/harness/money';
import { executeSql } from '../../../dev/harness/testServer';

const CHECK_VIOLATION = { code: '23514' };
const INSUFFICIENT_PRIVILEGE = { code: '42501' };

const ASSIGNMENTS_BY_TABLE = {
  budgets: "period = 'week'",
  budget_lines: 'limit_cents = 1',
  transactions: "note = 'Changed'",
  savings_goals: 'saved_cents = 1',
  savings_contributions: 'amount_cents = 1',
};

const server = setUpTestServer();
let owner, member, budgetId;

async function countAffectedRows(person, statement, values) {
  return (await executeSql(server, person, statement, values)).rowCount;
}

/** Creates a row of `scope` in each table of `ASSIGNMENTS_BY_TABLE`. */
async function createScopedRows(scope) {
  ({ owner, member } = await createTestHousehold(server));
  const author = scope === 'personal' ? member : owner;
  budgetId = await addBudget(author, scope);
  await addTransaction(author, { budgetId });
  await addTransaction(author);
  await addGoal(author, scope);
}

describe("a Member's personal rows", () => {
  beforeAll(() => createScopedRows('personal'));

  describe.each(Object.entries(ASSIGNMENTS_BY_TABLE))('in %s', (table, assignment) => {
    it('are readable by the Member', async () => {
      expect(await countAffectedRows(member, `select from ${table}`)).toBeGreaterThan(0);
    });

    it.each([`select from ${table}`, `update ${table} set ${assignment}`, `delete from ${table}`])(
      'are unaffected when the Owner runs: %s',
      async statement => {
        expect(await countAffectedRows(owner, statement)).toBe(0);
      },
    );
  });

  it("are absent from the Owner's sum of spending", async () => {
    const { rows } = await executeSql(server, owner, 'select sum(amount_cents) from transactions');
    expect(rows).toEqual([{ sum: null }]);
  });
});

describe("the Owner's household rows", () => {
  beforeAll(async () => {
    await createScopedRows('household');
    await addRepayment(owner, { paidTo: member.personId, amountCents: 1 });
  });

  describe.each([...Object.keys(ASSIGNMENTS_BY_TABLE), 'repayments'])('in %s', table => {
    it('are readable by a Member', async () => {
      expect(await countAffectedRows(member, `select from ${table}`)).toBe(1);
    });

    it('are not deletable by a Member', async () => {
      expect(await countAffectedRows(member, `delete from ${table}`)).toBe(0);
    });

    it('are hidden from another household', async () => {
      expect(await countAffectedRows(await createOwner(server), `select from ${table}`)).toBe(0);
    });
  });

  it("refuse a Member's change of a goal's target", async () => {
    await expect(
      executeSql(server, member, 'update savings_goals set target_cents = 1'),
    ).rejects.toMatchObject({ code: 'HR403' });
  });

  it('replace a written saved_cents with the sum of the contributions', async () => {
    const { rows } = await executeSql(
      server,
      member,
      'update savings_goals set saved_cents = 1 returning saved_cents::integer',
    );
    expect(rows).toEqual([{ saved_cents: 10_000 }]);
  });

  describe.each([-1, 10_000_001])('refuse %i cents', cents => {
    it.each([
      ['budget_lines', 'limit_cents'],
      ['transactions', 'amount_cents'],
      ['repayments', 'amount_cents'],
      ['savings_goals', 'target_cents'],
      ['savings_contributions', 'amount_cents'],
    ])('in %s.%s', async (table, column) => {
      await expect(
        executeSql(server, owner, `update ${table} set ${column} = ${cents}`),
      ).rejects.toMatchObject(CHECK_VIOLATION);
    });
  });
});

describe('a cost that a Member shares with the Owner', () => {
  beforeEach(() => createScopedRows('personal'));

  it('is not deletable by the Owner while it is in a personal budget', async () => {
    await addTransaction(member, { budgetId, sharedWith: [owner.personId] });
    expect(await countAffectedRows(owner, 'delete from transactions')).toBe(0);
  });

  it("cannot be moved into the Member's budget by the Owner", async () => {
    await addTransaction(member, { sharedWith: [owner.personId] });
    await expect(
      executeSql(server, owner, 'update transactions set budget_id = $1', [budgetId]),
    ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it.each(['{1,2}', '{12000}', '{13000,-1000}', '{12000,null}'])(
    'refuses share_cents %s',
    async shareCents => {
      const id = await addTransaction(member, { sharedWith: [owner.personId, member.personId] });
      await expect(
        executeSql(server, member, 'update transactions set share_cents = $1 where id = $2', [
          shareCents,
          id,
        ]),
      ).rejects.toMatchObject(CHECK_VIOLATION);
    },
  );
});
