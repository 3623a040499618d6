import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateRow, RecurrenceRow, RowGroup, Section, SwitchRow, TimeRow } from '../../../components';
import { describeTimezone } from '../describeEvent';
import type { EventFormValues } from '../eventForm';
import {
  changeEndTime,
  changeRecurrence,
  changeStartDate,
  changeStartTime,
} from '../scheduleChanges';

interface EventScheduleFieldsProps {
  values: EventFormValues;
  errors: FieldErrors<EventFormValues>;
  today: string;
  viewerTimezone: string;
  canRepeat: boolean;
  onChange: (changes: Partial<EventFormValues>) => void;
}

export function EventScheduleFields({
  values,
  errors,
  today,
  viewerTimezone,
  canRepeat,
  onChange,
}: EventScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { allDay, timezone, rrule, startDate } = values;
  return (
    <Section
      title={t('fields.when')}
      detail={allDay || timezone === viewerTimezone ? undefined : describeTimezone(timezone)}
    >
      <RowGroup>
        <SwitchRow
          icon={faSun}
          label={t('fields.allDay')}
          value={allDay}
          onChange={isAllDay => onChange({ allDay: isAllDay })}
        />
        <DateRow
          label={t('fields.startDate')}
          today={today}
          value={startDate}
          error={errors.startDate?.message}
          onChange={date => onChange(changeStartDate(values, date))}
        />
        {!allDay && (
          <TimeRow
            label={t('fields.startTime')}
            value={values.startTime}
            onChange={time => onChange(changeStartTime(values, time))}
          />
        )}
        {!allDay && (
          <TimeRow
            label={t('fields.endTime')}
            value={values.endTime}
            error={errors.endTime?.message}
            onChange={time => onChange(changeEndTime(values, time))}
          />
        )}
        <DateRow
          label={t('fields.endDate')}
          today={today}
          minimumDate={startDate}
          value={values.endDate}
          error={errors.endDate?.message}
          onChange={endDate => onChange({ endDate })}
        />
        {canRepeat && (
          <RecurrenceRow
            value={{ rrule, startDate }}
            today={today}
            error={errors.rrule?.message}
            onChange={recurrence => onChange(changeRecurrence(values, recurrence))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
