import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, getDayOfMonth, getMonthStart } from '../../../domain/dates/calendarDates';
import {
  buildRecurrenceRule,
  type RecurrencePattern,
} from '../../../domain/recurrence/recurrenceRule';
import { FieldError } from '../forms/FieldError';
import { OptionList } from '../modals/OptionSheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { describeMonthlyDay } from './describeRecurrence';

type MonthlyMode = RecurrencePattern['monthlyMode'];

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayPickerProps {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('recurrence');

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter(candidate => candidate !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  return (
    <>
      <ChipGroup label={t('weekdays')}>
        {ISO_WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={moment.weekdaysShort(weekday % 7)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </>
  );
}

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
