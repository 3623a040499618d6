import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { amountTextSchema, optionalAmountTextSchema } from '../../../../domain/money/amount';
import {
  MONEY_SCOPES,
  savingsGoalFields,
  scopeSchema,
  type SavingsGoal,
} from '../../../../domain/money/rows';
import {
  AmountField,
  DateRow,
  formatAmountText,
  FormScreen,
  FormTextField,
  MoreDetails,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z.object({
  ...savingsGoalFields,
  scope: scopeSchema,
  targetCents: amountTextSchema,
  savedCents: optionalAmountTextSchema,
});
export type SavingsGoalValues = z.output<typeof formSchema>;

interface SavingsGoalEditorViewProps {
  /** Absent for a new goal, as is `onDelete`. */
  goal?: SavingsGoal;
  today: string;
  onSubmit: (values: SavingsGoalValues) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function SavingsGoalEditorView({
  goal,
  today,
  onSubmit,
  onDelete,
}: SavingsGoalEditorViewProps): ReactElement {
  const { t } = useTranslation('money');
  const form = useValidatedForm(formSchema, {
    name: goal?.name ?? '',
    scope: goal?.scope ?? 'household',
    targetCents: goal ? formatAmountText(goal.targetCents) : '',
    targetDate: goal?.targetDate ?? null,
    savedCents: '',
  });
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const scope = useController({ control, name: 'scope' }).field;
  const targetDate = useController({ control, name: 'targetDate' });
  return (
    <FormScreen
      title={t(goal ? 'goals.edit' : 'goalEditor.newTitle')}
      submission={submission}
      submitLabel={t('goalEditor.save')}
      deleteAction={
        onDelete && {
          label: t('goalEditor.delete'),
          confirmation: {
            title: t('goalEditor.deleteTitle'),
            message: t('goalEditor.deleteMessage'),
          },
          onDelete,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('goalEditor.name')}
        placeholder={t('goalEditor.namePlaceholder')}
        autoFocus={!goal}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('targetCents')}
      />
      <AmountField control={control} name="targetCents" label={t('goalEditor.target')} />
      {!goal && (
        <Section title={t('goalEditor.scope')}>
          <SegmentedControl
            label={t('goalEditor.scope')}
            options={MONEY_SCOPES.map(value => ({ value, label: t(`goalEditor.scopes.${value}`) }))}
            value={scope.value}
            onChange={scope.onChange}
          />
          <Text variant="supporting">{t(`goalEditor.scopeHints.${scope.value}`)}</Text>
        </Section>
      )}
      <MoreDetails isInitiallyOpen={goal !== undefined}>
        <RowGroup>
          <DateRow
            label={t('goalEditor.targetDate')}
            placeholder={t('goalEditor.noDate')}
            today={today}
            minimumDate={today}
            value={targetDate.field.value}
            error={targetDate.fieldState.error?.message}
            onChange={targetDate.field.onChange}
            onClear={() => targetDate.field.onChange(null)}
          />
        </RowGroup>
        {!goal && (
          <AmountField control={control} name="savedCents" label={t('goalEditor.alreadySaved')} />
        )}
      </MoreDetails>
    </FormScreen>
  );
}
