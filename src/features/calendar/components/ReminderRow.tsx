import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MINUTES } from '../../../../domain/dates/durations';
import { SelectRow } from '../../../components';
import { describeReminder } from '../describeEvent';

const TIMED_LEAD_MINUTES = [null, 0, 10, 30, 60, 120, DAY_MINUTES, 7 * DAY_MINUTES];
const ALL_DAY_LEAD_MINUTES = [null, 0, DAY_MINUTES, 2 * DAY_MINUTES, 7 * DAY_MINUTES];

interface ReminderRowProps {
  value: number | null;
  allDay: boolean;
  onChange: (reminderMinutes: number | null) => void;
}

export function ReminderRow({ value, allDay, onChange }: ReminderRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const choices = [...new Set([...(allDay ? ALL_DAY_LEAD_MINUTES : TIMED_LEAD_MINUTES), value])];
  return (
    <SelectRow
      icon={faBell}
      label={t('fields.reminder')}
      options={choices.map(minutes => ({
        value: String(minutes),
        label: describeReminder(minutes, allDay),
      }))}
      value={String(value)}
      onChange={chosenValue =>
        onChange(choices.find(minutes => String(minutes) === chosenValue) ?? null)
      }
    />
  );
}
