import { deriveId } from '../../domain/core/ids';
import type {
  Budget,
  BudgetLine,
  Repayment,
  SavingsContribution,
  SavingsGoal,
  Transaction,
} from '../../domain/money/rows';
import type { MoneyViewer } from '../../src/features/money/hooks/useMoneyViewer';
import type { MoneyRows } from '../../src/features/money/screens/MoneyScreen.view';
import { HOUSEHOLD_ID, JO, MIA, PERSONS, SAM, TODAY } from './fixtures';

function buildMoneyRowKey(...nameParts: string[]): { id: string; householdId: string } {
  return { id: deriveId('money', ...nameParts), householdId: HOUSEHOLD_ID };
}

export const MONEY_VIEWER: MoneyViewer = {
  personId: SAM.id,
  role: 'owner',
  persons: PERSONS,
  today: TODAY,
};
export const MEMBER_VIEWER: MoneyViewer = { ...MONEY_VIEWER, personId: JO.id, role: 'member' };

export const HOUSEHOLD_BUDGET: Budget = {
  ...buildMoneyRowKey('household'),
  scope: 'household',
  ownerId: SAM.id,
  period: 'month',
  anchorDate: '2027-01-07',
};
export const PERSONAL_BUDGET: Budget = {
  ...HOUSEHOLD_BUDGET,
  ...buildMoneyRowKey('personal'),
  scope: 'personal',
  period: 'fortnight',
};

export function buildBudgetLine(
  category: string,
  limitCents: number,
  budget = HOUSEHOLD_BUDGET,
): BudgetLine {
  return {
    ...buildMoneyRowKey(budget.id, category),
    budgetId: budget.id,
    category,
    limitCents,
    formerCategories: [],
  };
}

/** Sam's spending today in the household budget. */
export function buildTransaction(
  category: string,
  amountCents: number,
  overrides: Partial<Transaction> = {},
): Transaction {
  return {
    ...buildMoneyRowKey(category, String(amountCents)),
    budgetId: HOUSEHOLD_BUDGET.id,
    tripId: null,
    category,
    amountCents,
    date: TODAY,
    note: '',
    sharedWith: [],
    shareCents: [],
    paidBy: SAM.id,
    createdBy: SAM.id,
    ...overrides,
  };
}

export function buildGoal(
  name: string,
  savedCents: number,
  targetCents: number,
  overrides: Partial<SavingsGoal> = {},
): SavingsGoal {
  return {
    ...buildMoneyRowKey(name),
    ownerId: SAM.id,
    scope: 'household',
    name,
    savedCents,
    targetCents,
    targetDate: null,
    ...overrides,
  };
}

export const HOUSEHOLD_LINES = [
  buildBudgetLine('Groceries', 120_000),
  buildBudgetLine('Bills', 70_000),
  buildBudgetLine('Fuel', 30_000),
  buildBudgetLine('Eating out', 20_000),
];

export const WEEKLY_SHOP = buildTransaction('Groceries', 23_650, { note: 'Weekly shop' });
export const SHARED_DINNER = buildTransaction('Eating out', 10_000, {
  note: 'Thai dinner',
  budgetId: PERSONAL_BUDGET.id,
  sharedWith: [SAM.id, JO.id, MIA.id],
  shareCents: [3_334, 3_333, 3_333],
});
export const SHARED_TICKETS = buildTransaction('Activities', 18_000, {
  note: 'Concert tickets',
  budgetId: null,
  date: '2026-12-19',
  paidBy: JO.id,
  sharedWith: [SAM.id, JO.id],
  shareCents: [4_000, 14_000],
});

export const REPAYMENT: Repayment = {
  ...buildMoneyRowKey('repayment'),
  paidBy: MIA.id,
  paidTo: SAM.id,
  amountCents: 1_000,
  date: TODAY,
  note: '',
  createdBy: MIA.id,
};

export const HOLIDAY_GOAL = buildGoal('Tasmania trip', 215_000, 600_000, {
  targetDate: '2027-09-18',
});

function buildContribution(
  amountCents: number,
  date: string,
  overrides: Partial<SavingsContribution> = {},
): SavingsContribution {
  return {
    ...buildMoneyRowKey('contribution', date),
    goalId: HOLIDAY_GOAL.id,
    amountCents,
    isWithdrawal: false,
    date,
    note: '',
    createdBy: SAM.id,
    ...overrides,
  };
}

export const CONTRIBUTIONS = [
  buildContribution(200_000, '2027-01-02', { note: 'Sold the trailer' }),
  buildContribution(15_000, '2027-01-06', { note: 'Ferry deposit', isWithdrawal: true }),
  buildContribution(30_000, TODAY, { createdBy: JO.id }),
];

export const MONEY_ROWS: MoneyRows = {
  budgets: [HOUSEHOLD_BUDGET, PERSONAL_BUDGET],
  budgetLines: [
    ...HOUSEHOLD_LINES,
    buildBudgetLine('Eating out', 12_000, PERSONAL_BUDGET),
    buildBudgetLine('Coffee', 5_000, PERSONAL_BUDGET),
  ],
  transactions: [
    WEEKLY_SHOP,
    buildTransaction('Groceries', 25_000, { date: '2027-01-04', paidBy: JO.id }),
    buildTransaction('Bills', 31_000, { date: '2027-01-10', note: 'Electricity' }),
    buildTransaction('Eating out', 22_600, { date: '2027-01-09', note: 'Birthday dinner' }),
    buildTransaction('Fuel', 11_200, { date: '2027-01-04', paidBy: JO.id }),
    buildTransaction('Coffee', 550, { budgetId: PERSONAL_BUDGET.id }),
    SHARED_DINNER,
    SHARED_TICKETS,
  ],
  repayments: [REPAYMENT],
  savingsGoals: [
    HOLIDAY_GOAL,
    buildGoal('New fridge', 140_000, 140_000),
    buildGoal('Surfboard', 12_000, 90_000, { scope: 'personal' }),
  ],
};
