import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Person } from '../../../../domain/crew/rows';
import { amountTextSchema } from '../../../../domain/money/amount';
import { DEFAULT_CATEGORY, transactionFields } from '../../../../domain/money/rows';
import { STAY_CATEGORY } from '../../../../domain/travel/rows';
import {
  AmountField,
  DateRow,
  FormScreen,
  FormTextField,
  RowGroup,
  SelectRow,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { CategoryPicker } from '../../money';

const SUGGESTED_CATEGORIES = [
  'Fuel',
  'Food',
  'Activities',
  'Repairs',
  STAY_CATEGORY,
  DEFAULT_CATEGORY,
];

const formSchema = z
  .object({ ...transactionFields, amountCents: amountTextSchema })
  .omit({ sharedWith: true });
export type TripExpenseValues = z.output<typeof formSchema>;

interface TripExpenseEditorViewProps {
  initialValues: z.input<typeof formSchema>;
  today: string;
  crew: Person[];
  onSubmit: (values: TripExpenseValues) => Promise<void>;
  /** Absent for a new expense. */
  onDelete?: () => Promise<void>;
}

export function TripExpenseEditorView({
  initialValues,
  today,
  crew,
  onSubmit,
  onDelete,
}: TripExpenseEditorViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const form = useValidatedForm(formSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const date = useController({ control, name: 'date' });
  const paidBy = useController({ control, name: 'paidBy' }).field;

  return (
    <FormScreen
      title={t(onDelete ? 'expenseEditor.editTitle' : 'expenseEditor.newTitle')}
      submission={submission}
      submitLabel={t('expenseEditor.save')}
      deleteAction={
        onDelete && {
          label: t('expenseEditor.delete'),
          confirmation: { title: t('expenseEditor.deleteTitle'), message: t('deleteMessage') },
          onDelete,
        }
      }
    >
      <AmountField
        control={control}
        name="amountCents"
        label={t('expenseEditor.amount')}
        autoFocus={!onDelete}
      />
      <CategoryPicker
        categories={[...SUGGESTED_CATEGORIES, initialValues.category]}
        value={category.value}
        onChange={category.onChange}
      />
      <FormTextField control={control} name="note" label={t('expenseEditor.note')} />
      <RowGroup>
        <DateRow
          label={t('expenseEditor.date')}
          today={today}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <SelectRow
          icon={faUser}
          label={t('expenseEditor.paidBy')}
          options={crew.map(person => ({ value: person.id, label: person.displayName, person }))}
          value={paidBy.value}
          onChange={paidBy.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
