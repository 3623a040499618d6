import { addDays, addMonths } from '../../domain/dates/calendarDates';
import {
  addBudget,
  addContribution,
  addGoal,
  addRepayment,
  addTransaction,
} from '../harness/money';
import type { TestClient } from '../harness/TestClient';
import type { DemoHousehold } from './demoHousehold';

const HISTORY_DAY_COUNT = 92;

interface RegularExpense {
  category: string;
  limitCents: number;
  note: string;
  cents: number;
  intervalDays: number;
}

const HOUSEHOLD_EXPENSES: RegularExpense[] = [
  { category: 'Groceries', limitCents: 120_000, note: 'Big shop', cents: 23_650, intervalDays: 7 },
  { category: 'Bills', limitCents: 70_000, note: 'Utilities', cents: 29_000, intervalDays: 15 },
  { category: 'Fuel', limitCents: 30_000, note: '', cents: 8_400, intervalDays: 11 },
  { category: 'Eating out', limitCents: 20_000, note: 'Takeaway', cents: 6_200, intervalDays: 9 },
];

const PERSONAL_EXPENSES: RegularExpense[] = [
  { category: 'Coffee', limitCents: 4_000, note: '', cents: 1_100, intervalDays: 8 },
  { category: 'Eating out', limitCents: 12_000, note: 'Lunch', cents: 2_400, intervalDays: 13 },
];

/** The first of `spenders` owns the budget, and they take turns to spend. */
async function seedBudget(
  spenders: [TestClient, ...TestClient[]],
  expenses: RegularExpense[],
  today: string,
): Promise<string> {
  const isPersonal = spenders.length === 1;
  const budgetId = await addBudget(spenders[0], isPersonal ? 'personal' : 'household', {
    period: isPersonal ? 'fortnight' : 'month',
    anchorDate: addDays(today, -5),
    lines: expenses,
  });
  for (const [index, { category, note, cents, intervalDays }] of expenses.entries()) {
    for (let ageDays = index; ageDays < HISTORY_DAY_COUNT; ageDays += intervalDays) {
      await addTransaction(spenders[ageDays % spenders.length] ?? spenders[0], {
        budgetId,
        category,
        note,
        amountCents: Math.round(cents * (1 + (ageDays % 4) / 20)),
        date: addDays(today, -ageDays),
      });
    }
  }
  return budgetId;
}

async function seedGoals({ sam, jo, today }: DemoHousehold): Promise<void> {
  const goalId = await addGoal(sam, 'household', {
    name: 'Tasmania trip',
    targetCents: 600_000,
    savedCents: 0,
    targetDate: addMonths(today, 8),
  });
  for (const ageMonths of [3, 2, 1]) {
    const date = addMonths(today, -ageMonths);
    await addContribution(sam, { goalId, amountCents: 40_000, date });
    await addContribution(jo, { goalId, amountCents: 35_000, date: addDays(date, 14) });
  }
  await addContribution(sam, {
    goalId,
    amountCents: 15_000,
    isWithdrawal: true,
    note: 'Ferry deposit',
  });
  await addGoal(sam, 'personal', { name: 'Surfboard', targetCents: 90_000, savedCents: 32_000 });
  await addGoal(jo, 'personal', { name: 'Sam’s 40th', targetCents: 50_000, savedCents: 18_000 });
}

export async function seedMoney(household: DemoHousehold): Promise<void> {
  const { sam, jo, mia, today } = household;
  await seedBudget([sam, jo], HOUSEHOLD_EXPENSES, today);
  await seedBudget([jo], PERSONAL_EXPENSES, today);
  const budgetId = await seedBudget([sam], PERSONAL_EXPENSES, today);
  await seedGoals(household);

  await addTransaction(sam, {
    budgetId,
    category: 'Eating out',
    note: 'Thai dinner',
    amountCents: 10_000,
    date: addDays(today, -2),
    sharedWith: [sam.personId, jo.personId, mia.personId],
  });
  await addTransaction(jo, {
    note: 'Concert tickets',
    amountCents: 18_000,
    date: addDays(today, -20),
    sharedWith: [jo.personId, mia.personId],
    shareCents: [12_000, 6_000],
  });
  await addRepayment(mia, { paidTo: jo.personId, amountCents: 2_000, date: addDays(today, -6) });
  await addRepayment(mia, { paidTo: sam.personId, amountCents: 1_000 });
}
