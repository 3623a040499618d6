import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getLocalDate, getLocalTime } from '../../domain/dates/zonedTime';
import { deliverNextReminder, tapReminder } from '../fakes/fakePush';
import type { PreviewPhone } from './previewPhone';

export function ReminderControls({ device }: Pick<PreviewPhone, 'device'>): ReactElement {
  const { scheduledReminders, shownReminders, timezone } = useStore(device);
  const [next] = scheduledReminders;
  const shown = shownReminders.at(-1);
  return (
    <section>
      <h2>Scheduled reminders: {scheduledReminders.length}</h2>
      {next && (
        <>
          <p>
            Next: {next.title}, {getLocalDate(next.at, timezone)} {getLocalTime(next.at, timezone)}
          </p>
          <button onClick={() => deliverNextReminder(device)}>Ring it now</button>
        </>
      )}
      {shown && (
        <button className="notification" onClick={() => tapReminder(device, shown)}>
          <strong>{shown.title}</strong>
          {shown.body}
        </button>
      )}
    </section>
  );
}
