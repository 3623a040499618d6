import { advanceAbsenceStates } from '../../domain/absences/absenceState';
import { requireRow } from '../../domain/core/store';
import { addDays } from '../../domain/dates/calendarDates';
import { getLocalDate, toInstant } from '../../domain/dates/zonedTime';
import { deleteExpiredNotifications } from '../../domain/notifications/notifications';
import { deliverReminders } from '../../domain/reminders/deliverReminders';
import { getGraceEnd, getSubscriptionStatus } from '../../domain/subscription/status';
import { generateOccurrences } from '../../domain/tasks/generateOccurrences';
import type { Household } from '../../domain/crew/rows';
import type { HouseholdJobContext } from '../storage';

/** Returns the instant at which the step is next due, or null if only a write can make it due. */
type JobStep = (context: HouseholdJobContext, household: Household) => Promise<Date | null>;

const advanceSubscription: JobStep = async ({ store, now }, household) => {
  const subscriptionStatus = getSubscriptionStatus(household, now);
  if (subscriptionStatus !== household.subscriptionStatus) {
    await store.updateRow('households', household.id, { subscriptionStatus });
  }
  const expiresAt = household.subscriptionExpiresAt;
  if (expiresAt === null || subscriptionStatus === 'expired') {
    return null;
  }
  return subscriptionStatus === 'active' ? new Date(expiresAt) : getGraceEnd(expiresAt);
};

const advanceTasks: JobStep = async ({ store, now }, household) => {
  const today = getLocalDate(now, household.timezone);
  await generateOccurrences(store, today);
  await advanceAbsenceStates(store, today);
  return new Date(toInstant(addDays(today, 1), '00:00', household.timezone));
};

const advanceNotifications: JobStep = async ({ store, now, previousJobAt }, household) => {
  await deleteExpiredNotifications(store, now);
  return deliverReminders(store, household, now, previousJobAt);
};

const JOB_STEPS = [advanceSubscription, advanceTasks, advanceNotifications];

export async function runHouseholdJob(context: HouseholdJobContext): Promise<Date> {
  const household = await requireRow(context.store, 'households', context.householdId);
  let nextJobTime = Infinity;
  for (const runStep of JOB_STEPS) {
    const dueAt = await runStep(context, household);
    nextJobTime = Math.min(nextJobTime, dueAt?.getTime() ?? Infinity);
  }
  return new Date(nextJobTime);
}
