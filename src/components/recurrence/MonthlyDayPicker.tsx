import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, getDayOfMonth, getMonthStart } from '../../../domain/dates/calendarDates';
import {
  buildRecurrenceRule,
  type RecurrencePattern,
} from '../../../domain/recurrence/recurrenceRule';
import { OptionList } from '../modals/OptionSheet';
import { describeMonthlyDay } from './describeRecurrence';

type MonthlyMode = RecurrencePattern['monthlyMode'];

/** The modes under which `startDate` is itself a date of the rule. */
function listMonthlyModes(startDate: string): MonthlyMode[] {
  const modes: MonthlyMode[] = ['dayOfMonth'];
  if (getDayOfMonth(startDate) <= 28) {
    modes.push('nthWeekday');
  }
  if (getMonthStart(addDays(startDate, 7)) !== getMonthStart(startDate)) {
    modes.push('lastWeekday');
  }
  return modes;
}

interface MonthlyDayPickerProps {
  startDate: string;
  value: MonthlyMode;
  onChange: (mode: MonthlyMode) => void;
}

export function MonthlyDayPicker({
  startDate,
  value,
  onChange,
}: MonthlyDayPickerProps): ReactElement {
  const { t } = useTranslation('recurrence');
  const options = [...new Set([...listMonthlyModes(startDate), value])].map(monthlyMode => {
    const { rrule } = buildRecurrenceRule(
      { frequency: 'monthly', interval: 1, weekdays: [], monthlyMode, end: { type: 'never' } },
      startDate,
    );
    return {
      value: monthlyMode,
      label: t('words.onDay', { day: describeMonthlyDay(rrule, startDate) }),
    };
  });
  return <OptionList options={options} value={value} onChange={onChange} />;
}
