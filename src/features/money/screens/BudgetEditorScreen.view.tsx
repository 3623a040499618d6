import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BUDGET_PERIODS, type MoneyScope } from '../../../../domain/money/rows';
import {
  DateRow,
  FormScreen,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { budgetFormSchema, type BudgetFormInput, type BudgetValues } from '../budgetForm';
import { BudgetLineFields } from '../components/BudgetLineFields';

interface BudgetEditorViewProps {
  scope: MoneyScope;
  initialValues: BudgetFormInput;
  today: string;
  onSubmit: (values: BudgetValues) => Promise<void>;
  /** Absent for a new budget. */
  onDelete?: () => Promise<void>;
}

export function BudgetEditorView({
  scope,
  initialValues,
  today,
  onSubmit,
  onDelete,
}: BudgetEditorViewProps): ReactElement {
  const { t } = useTranslation('money');
  const form = useValidatedForm(budgetFormSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const period = useController({ control, name: 'period' }).field;
  const anchorDate = useController({ control, name: 'anchorDate' });
  const linesError = form.formState.errors.lines;
  const isNew = onDelete === undefined;
  return (
    <FormScreen
      title={t(`tabs.${scope}`)}
      submission={submission}
      submitLabel={t('budgetEditor.save')}
      deleteAction={
        onDelete && {
          label: t('budgetEditor.delete'),
          confirmation: {
            title: t('budgetEditor.deleteTitle'),
            message: t('budgetEditor.deleteMessage'),
          },
          onDelete,
        }
      }
    >
      {isNew && <Text variant="supporting">{t('budgetEditor.introduction')}</Text>}
      <Section title={t(isNew ? 'budgetEditor.periodStep' : 'budgetEditor.period')}>
        <SegmentedControl
          label={t('budgetEditor.period')}
          options={BUDGET_PERIODS.map(value => ({
            value,
            label: t(`budgetEditor.periods.${value}`),
          }))}
          value={period.value}
          onChange={period.onChange}
        />
        <Text variant="supporting">{t(`budgetEditor.periodHints.${period.value}`)}</Text>
        {period.value === 'fortnight' && (
          <RowGroup>
            <DateRow
              label={t('budgetEditor.payDay')}
              today={today}
              value={anchorDate.field.value}
              error={anchorDate.fieldState.error?.message}
              onChange={anchorDate.field.onChange}
            />
          </RowGroup>
        )}
      </Section>
      <Section title={t(isNew ? 'budgetEditor.categoryStep' : 'budgetEditor.categories')}>
        <BudgetLineFields
          control={control}
          scope={scope}
          error={linesError?.root?.message ?? linesError?.message}
        />
      </Section>
    </FormScreen>
  );
}
