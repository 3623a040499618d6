import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeRule } from '../../../../domain/core/validation';
import type { Person } from '../../../../domain/crew/rows';
import { addDays, countDaysBetween } from '../../../../domain/dates/calendarDates';
import { optionalAmountTextSchema } from '../../../../domain/money/amount';
import { tripFields } from '../../../../domain/travel/rows';
import {
  AmountField,
  DateRow,
  formatAmountText,
  FormScreen,
  FormTextField,
  PersonPicker,
  RowGroup,
  Section,
  Text,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { SetupPicker } from '../components/SetupPicker';

const formSchema = z
  .object({ ...tripFields, budgetCents: optionalAmountTextSchema })
  .omit({ stage: true })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...describeRule(
      { code: 'end_before_start', description: 'must not precede startDate' },
      'endDate',
    ),
    // By default an invalid budget would skip this rule.
    when: () => true,
  });
export type TripValues = z.output<typeof formSchema>;

interface TripEditorViewProps {
  initialValues: TripValues;
  isNew: boolean;
  today: string;
  crew: Person[];
  onSubmit: (values: TripValues) => Promise<void>;
  /** Absent unless the person may delete the trip. */
  onDelete?: () => Promise<void>;
}

export function TripEditorView({
  initialValues,
  isNew,
  today,
  crew,
  onSubmit,
  onDelete,
}: TripEditorViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const form = useValidatedForm(formSchema, {
    ...initialValues,
    budgetCents: initialValues.budgetCents === 0 ? '' : formatAmountText(initialValues.budgetCents),
  });
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });
  const setupType = useController({ control, name: 'setupType' }).field;
  const travellerIds = useController({ control, name: 'travellerIds' }).field;
  const nightCount = countDaysBetween(startDate.field.value, endDate.field.value);

  function changeStartDate(date: string): void {
    startDate.field.onChange(date);
    const isAfterEnd = date > endDate.field.value;
    // Setting the end date, even to its own value, also validates it against the new start.
    endDate.field.onChange(
      isAfterEnd ? addDays(date, Math.max(0, nightCount)) : endDate.field.value,
    );
  }

  return (
    <FormScreen
      title={t(isNew ? 'trips.plan' : 'tripEditor.editTitle')}
      submission={submission}
      submitLabel={t('tripEditor.save')}
      deleteAction={
        onDelete && {
          label: t('tripEditor.delete'),
          confirmation: {
            title: t('tripEditor.deleteTitle'),
            message: t('tripEditor.deleteMessage'),
          },
          onDelete,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tripEditor.name')}
        placeholder={t('tripEditor.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <Section
        title={t('tripEditor.dates')}
        detail={nightCount > 0 ? t('nights', { count: nightCount }) : undefined}
      >
        <RowGroup>
          <DateRow
            label={t('tripEditor.startDate')}
            today={today}
            value={startDate.field.value}
            error={startDate.fieldState.error?.message}
            onChange={changeStartDate}
          />
          <DateRow
            label={t('tripEditor.endDate')}
            icon={faHouse}
            today={today}
            minimumDate={startDate.field.value}
            value={endDate.field.value}
            error={endDate.fieldState.error?.message}
            onChange={endDate.field.onChange}
          />
        </RowGroup>
      </Section>
      <Section title={t('tripEditor.setup')}>
        <SetupPicker
          label={t('tripEditor.setup')}
          role="radio"
          selectedSetupTypes={[setupType.value]}
          onPress={setupType.onChange}
        />
        {!isNew && setupType.value !== initialValues.setupType && (
          <Text variant="supporting">{t('tripEditor.setupChange')}</Text>
        )}
      </Section>
      <PersonPicker
        label={t('tripEditor.travellers')}
        persons={crew}
        selectedIds={travellerIds.value}
        onChange={travellerIds.onChange}
      />
      <AmountField
        control={control}
        name="budgetCents"
        label={t('budget.budget')}
        hint={t('tripEditor.budgetHint')}
      />
    </FormScreen>
  );
}
