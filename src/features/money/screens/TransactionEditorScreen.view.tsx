import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { createLineFinder, listBudgetLines } from '../../../../domain/money/budgets';
import { DEFAULT_CATEGORY, type Budget, type BudgetLine } from '../../../../domain/money/rows';
import {
  AmountField,
  DateRow,
  FormScreen,
  FormTextField,
  MoreDetails,
  PersonPicker,
  RowGroup,
  SwitchRow,
  Text,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { BudgetChoice } from '../components/BudgetChoice';
import { CategoryPicker } from '../components/CategoryPicker';
import { SplitFields } from '../components/SplitFields';
import {
  transactionFormSchema,
  type TransactionFormInput,
  type TransactionValues,
} from '../transactionForm';

interface TransactionEditorViewProps {
  initialValues: TransactionFormInput;
  budgets: readonly Budget[];
  budgetLines: readonly BudgetLine[];
  /** False for a trip's transaction, and for an editor who is not its creator. */
  canChooseBudget: boolean;
  persons: readonly Person[];
  today: string;
  onSubmit: (values: TransactionValues) => Promise<void>;
  /** Absent for a new transaction. */
  onDelete?: () => Promise<void>;
}

/** Spending leads with its category, and a shared cost with its split. */
export function TransactionEditorView({
  initialValues,
  budgets,
  budgetLines,
  canChooseBudget,
  persons,
  today,
  onSubmit,
  onDelete,
}: TransactionEditorViewProps): ReactElement {
  const { t } = useTranslation('money');
  const form = useValidatedForm(transactionFormSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const budgetId = useController({ control, name: 'budgetId' }).field;
  const isShared = useController({ control, name: 'isShared' }).field;
  const paidBy = useController({ control, name: 'paidBy', rules: { deps: 'sharedWith' } }).field;
  const category = useController({ control, name: 'category' }).field;
  const date = useController({ control, name: 'date' });

  const kind = initialValues.isShared ? 'cost' : 'spending';
  const scope = budgets.find(budget => budget.id === budgetId.value)?.scope;
  const lines = listBudgetLines(budgetLines, budgetId.value);
  const findLine = createLineFinder(lines);
  const getCurrentName = (name: string): string => findLine(name)?.category ?? name;
  const otherCategories = [initialValues.category || DEFAULT_CATEGORY, DEFAULT_CATEGORY];

  const categoryPicker = scope && (
    <CategoryPicker
      categories={[...lines.map(line => line.category), ...otherCategories.map(getCurrentName)]}
      value={getCurrentName(category.value)}
      onChange={category.onChange}
    />
  );
  const noteField = (
    <FormTextField control={control} name="note" label={t('transaction.description')} />
  );
  const personFields = (
    <>
      {(isShared.value || scope === 'household') && (
        <PersonPicker
          isSingleChoice
          label={t('transaction.paidBy')}
          persons={persons}
          selectedIds={[paidBy.value]}
          onChange={([personId]) => paidBy.onChange(personId)}
        />
      )}
      {isShared.value && <SplitFields control={control} persons={persons} />}
    </>
  );
  const settingRows = (
    <>
      <RowGroup>
        <DateRow
          label={t('date')}
          today={today}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        {canChooseBudget && budgets.length > 0 && (
          <BudgetChoice
            budgets={budgets}
            isOptional={isShared.value}
            value={budgetId.value}
            onChange={budgetId.onChange}
          />
        )}
        {scope && (
          <SwitchRow
            icon={faUserGroup}
            label={t('transaction.split')}
            description={t('transaction.splitDetail')}
            value={isShared.value}
            onChange={isShared.onChange}
          />
        )}
      </RowGroup>
      {isShared.value && canChooseBudget && (
        <Text variant="supporting">{t(`transaction.audience.${scope ?? 'none'}`)}</Text>
      )}
    </>
  );

  return (
    <FormScreen
      title={t(`transaction.${kind}.${onDelete ? 'editTitle' : 'newTitle'}`)}
      submission={submission}
      submitLabel={t(`transaction.${kind}.save`)}
      deleteAction={
        onDelete && {
          label: t(`transaction.${kind}.delete`),
          confirmation: {
            title: t(`transaction.${kind}.deleteTitle`),
            message: t('deleteMessage'),
          },
          onDelete,
        }
      }
    >
      <AmountField control={control} name="amountCents" label={t('amount')} autoFocus={!onDelete} />
      {kind === 'spending' ? (
        <>
          {categoryPicker}
          <MoreDetails isInitiallyOpen={onDelete !== undefined || initialValues.date !== today}>
            {noteField}
            {settingRows}
            {personFields}
          </MoreDetails>
        </>
      ) : (
        <>
          {noteField}
          {personFields}
          {settingRows}
          {categoryPicker}
        </>
      )}
    </FormScreen>
  );
}
