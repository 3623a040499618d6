import { MAX_DATE } from '../core/limits';
import { compareStrings } from '../core/lists';
import { countDaysBetween } from '../dates/calendarDates';
import type { SavingsContribution, SavingsGoal } from './rows';

export function getSignedCents({
  amountCents,
  isWithdrawal,
}: Pick<SavingsContribution, 'amountCents' | 'isWithdrawal'>): number {
  return isWithdrawal ? -amountCents : amountCents;
}

export function isGoalReached(goal: SavingsGoal): boolean {
  return goal.savedCents >= goal.targetCents;
}

/** The weekly saving that reaches the target on time. Null without a date ahead, or once reached. */
export function calculateWeeklyCents(goal: SavingsGoal, today: string): number | null {
  if (goal.targetDate === null || goal.targetDate < today || isGoalReached(goal)) {
    return null;
  }
  const weekCount = Math.max(1, Math.floor(countDaysBetween(today, goal.targetDate) / 7));
  return Math.ceil((goal.targetCents - goal.savedCents) / weekCount);
}

/** Earliest target date first, and reached goals last. */
export function sortGoals(goals: readonly SavingsGoal[]): SavingsGoal[] {
  return [...goals].sort(
    (left, right) =>
      Number(isGoalReached(left)) - Number(isGoalReached(right)) ||
      compareStrings(left.targetDate ?? MAX_DATE, right.targetDate ?? MAX_DATE) ||
      left.name.localeCompare(right.name),
  );
}
