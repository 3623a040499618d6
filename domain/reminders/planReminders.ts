import type { Tables } from '../core/tables';
import { DAY_MS } from '../dates/durations';
import { getCatchUpStart, listReminders } from './listReminders';
import type { Reminder } from './reminder';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_UPCOMING_COUNT = 60;

// A busy person reaches the limit within days, and the later steps are then never calculated.
const LOOK_AHEAD_DAY_COUNTS = [2, 8, 24, 60];

export interface ReminderPlan {
  /** Those whose delivery time has passed, since the catch-up start. */
  due: Reminder[];
  upcoming: Reminder[];
}

/** Selects the reminders that one person's phone needs at `now`. */
export function planReminders(tables: Tables, personId: string, now: Date): ReminderPlan {
  const nowInstant = now.toISOString();
  const due: Reminder[] = [];
  const upcoming: Reminder[] = [];
  let after = getCatchUpStart(now);
  for (const dayCount of LOOK_AHEAD_DAY_COUNTS) {
    const until = new Date(now.getTime() + dayCount * DAY_MS).toISOString();
    for (const reminder of listReminders(tables, personId, { after, until })) {
      (reminder.deliverAt > nowInstant ? upcoming : due).push(reminder);
    }
    if (upcoming.length >= MAX_UPCOMING_COUNT) {
      break;
    }
    after = until;
  }
  return { due, upcoming: upcoming.slice(0, MAX_UPCOMING_COUNT) };
}
