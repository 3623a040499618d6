import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLaterDate } from '../../../domain/dates/calendarDates';
import {
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
  type Recurrence,
} from '../../../domain/recurrence/recurrenceRule';
import type { Pause } from '../../../domain/tasks/schedule';
import { DateRow } from '../forms/DateTimeRow';
import { useValidatedForm } from '../forms/useValidatedForm';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { describeNextDates, describeRecurrence } from './describeRecurrence';
import { MonthlyDayPicker } from './MonthlyDayPicker';
import { NumberStepper } from './NumberStepper';
import { buildFormValues, recurrenceFormSchema, type RecurrenceFormValues } from './recurrenceForm';
import { WeekdayPicker } from './WeekdayPicker';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'none'] as const;
const END_TYPES = ['never', 'onDate', 'afterCount'] as const;

export interface RecurrenceEditorProps {
  /** `startDate` is the date that the person chose. Expand the rule from `alignStartDate(value)`. */
  value: Recurrence;
  today: string;
  /** The date from which an edit applies. The next dates and a new frequency start no earlier. */
  effectiveDate?: string;
  /** The next dates omit it. */
  pause?: Pause;
  onChange: (value: Recurrence) => void;
}

export function RecurrenceEditor({
  value,
  today,
  effectiveDate,
  pause,
  onChange,
}: RecurrenceEditorProps): ReactElement {
  const { t } = useTranslation(['recurrence', 'common']);
  const initialValues = buildFormValues(value, today);
  const form = useValidatedForm(recurrenceFormSchema, initialValues);
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const frequency = useController({ control, name: 'frequency' }).field;
  const startDate = useController({ control, name: 'startDate' }).field;
  const interval = useController({ control, name: 'intervalText' }).field;
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const monthlyMode = useController({ control, name: 'monthlyMode' }).field;
  const endType = useController({ control, name: 'endType' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const count = useController({ control, name: 'countText' }).field;
  const preview = recurrenceFormSchema.safeParse(form.watch()).data;
  const shownEndType = frequency.value === 'none' ? null : endType.value;

  function selectFrequency(nextFrequency: RecurrenceFormValues['frequency']): void {
    const isRestarted = effectiveDate !== undefined && nextFrequency !== initialValues.frequency;
    startDate.onChange(
      isRestarted ? getLaterDate(value.startDate, effectiveDate) : value.startDate,
    );
    frequency.onChange(nextFrequency);
  }

  return (
    <>
      <ChipGroup label={t('frequency')}>
        {FREQUENCIES.map(option => (
          <Chip
            key={option}
            variant="filter"
            label={t(`frequencies.${option}`)}
            isSelected={frequency.value === option}
            onPress={() => selectFrequency(option)}
          />
        ))}
      </ChipGroup>
      {frequency.value !== 'none' && (
        <NumberStepper
          label={t(`intervals.${frequency.value}`)}
          text={interval.value}
          maximum={MAX_RECURRENCE_INTERVAL}
          error={errors.intervalText?.message}
          onChange={interval.onChange}
        />
      )}
      {frequency.value === 'weekly' && (
        <WeekdayPicker
          weekdays={weekdays.value}
          error={errors.weekdays?.message}
          onChange={weekdays.onChange}
        />
      )}
      {frequency.value === 'monthly' && (
        <MonthlyDayPicker
          startDate={startDate.value}
          value={monthlyMode.value}
          onChange={monthlyMode.onChange}
        />
      )}
      {(frequency.value === 'monthly' || frequency.value === 'yearly') && (
        <Text variant="supporting">{t('dayHint')}</Text>
      )}
      {shownEndType !== null && (
        <>
          <Text variant="label">{t('end')}</Text>
          <SegmentedControl
            label={t('end')}
            options={END_TYPES.map(type => ({ value: type, label: t(`endTypes.${type}`) }))}
            value={shownEndType}
            onChange={endType.onChange}
          />
        </>
      )}
      {shownEndType === 'onDate' && (
        <RowGroup>
          <DateRow
            label={t('endDate')}
            today={today}
            minimumDate={startDate.value}
            value={endDate.value}
            error={errors.endDate?.message}
            onChange={endDate.onChange}
          />
        </RowGroup>
      )}
      {shownEndType === 'afterCount' && (
        <NumberStepper
          label={t('count')}
          text={count.value}
          maximum={MAX_RECURRENCE_COUNT}
          error={errors.countText?.message}
          onChange={count.onChange}
        />
      )}
      {preview && (
        <RowGroup>
          <Row
            icon={faRepeat}
            title={describeRecurrence(preview)}
            subtitle={
              preview.rrule && describeNextDates(preview, effectiveDate ?? today, today, pause)
            }
          />
        </RowGroup>
      )}
      <Button
        label={t('common:actions.done')}
        onPress={() =>
          void form.handleSubmit(recurrence => onChange(isDirty ? recurrence : value))()
        }
      />
    </>
  );
}
