import { executeSql } from '../../../dev/harness/testServer';
import { waitUntil } from '../../../dev/harness/waitUntil';
import { toInstant } from '../../../domain/dates/zonedTime';
import { isReminderNotification } from '../../../domain/notifications/notifications';
import { runHouseholdJob } from '../householdJobs';

/** Sets the clock to a Sydney time, and resolves when no job is due or running. */
export async function runJobsAt(server, time, date = '2027-01-11') {
  server.clock.setNow(toInstant(date, time, 'Australia/Sydney'));
  await waitUntil(async () => {
    const now = server.clock.getNow();
    if (await server.storage.jobs.runNextDueJob(now, runHouseholdJob)) {
      return false;
    }
    // A job that the server's own worker has claimed is postponed by 30 seconds until it ends.
    const statement = `select from households where next_job_at <= $1::timestamptz + interval '35 seconds'`;
    return (await executeSql(server, null, statement, [now])).rowCount === 0;
  });
}

/** Oldest first. */
export async function listDeliveredReminders(person) {
  const rows = (await person.listRows('notifications')).filter(isReminderNotification);
  return rows.sort((left, right) => left.deliveredAt.localeCompare(right.deliveredAt));
}

export async function listDeliveryTimes(person) {
  return (await listDeliveredReminders(person)).map(row => `${row.deliveredAt.slice(0, 16)}Z`);
}
