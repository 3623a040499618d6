import { faHandHoldingDollar } from '@fortawesome/free-solid-svg-icons/faHandHoldingDollar';
import { faPiggyBank } from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema, noteSchema } from '../../../../domain/core/fields';
import { describeRule } from '../../../../domain/core/validation';
import { amountTextSchema, MAX_AMOUNT_CENTS } from '../../../../domain/money/amount';
import type { Repayment } from '../../../../domain/money/rows';
import {
  AmountField,
  DateRow,
  formatAmountText,
  FormScreen,
  FormTextField,
  MoreDetails,
  Row,
  RowGroup,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { formatAmount } from '../../../i18n/format';

function createPaymentFormSchema(maximumCents: number) {
  const rule = {
    code: 'withdrawal_too_large',
    description: `must not exceed ${maximumCents} cents`,
  };
  return z.object({
    amountCents: amountTextSchema.refine(cents => cents <= maximumCents, describeRule(rule)),
    date: dateSchema,
    note: noteSchema,
  });
}

export type PaymentValues = Pick<Repayment, 'amountCents' | 'date' | 'note'>;

interface PaymentEditorViewProps {
  kind: 'contribution' | 'withdrawal' | 'repayment';
  /** The goal's name, or who repaid whom. */
  subject: string;
  initialValues?: Partial<PaymentValues>;
  /** The most that a withdrawal can take. */
  availableCents?: number;
  today: string;
  onSubmit: (values: PaymentValues) => Promise<void>;
  /** Absent for a new payment. */
  onDelete?: () => Promise<void>;
}

/** The editor of a dated amount with a note. */
export function PaymentEditorView({
  kind,
  subject,
  initialValues = {},
  availableCents,
  today,
  onSubmit,
  onDelete,
}: PaymentEditorViewProps): ReactElement {
  const { t } = useTranslation('money');
  const form = useValidatedForm(createPaymentFormSchema(availableCents ?? MAX_AMOUNT_CENTS), {
    amountCents:
      initialValues.amountCents === undefined ? '' : formatAmountText(initialValues.amountCents),
    date: initialValues.date ?? today,
    note: initialValues.note ?? '',
  });
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const date = useController({ control, name: 'date' });
  return (
    <FormScreen
      title={t(`${kind}.${onDelete ? 'editTitle' : 'newTitle'}`)}
      submission={submission}
      submitLabel={t(`${kind}.save`)}
      deleteAction={
        onDelete && {
          label: t(`${kind}.delete`),
          confirmation: { title: t(`${kind}.deleteTitle`), message: t('deleteMessage') },
          onDelete,
        }
      }
    >
      <RowGroup>
        <Row
          icon={kind === 'repayment' ? faHandHoldingDollar : faPiggyBank}
          title={subject}
          subtitle={t('noMoneyMoves')}
        />
      </RowGroup>
      <AmountField
        control={control}
        name="amountCents"
        label={t('amount')}
        hint={
          availableCents === undefined
            ? undefined
            : t('withdrawal.available', { amount: formatAmount(availableCents) })
        }
        autoFocus={initialValues.amountCents === undefined}
      />
      <MoreDetails isInitiallyOpen={onDelete !== undefined}>
        <FormTextField control={control} name="note" label={t('note')} />
        <RowGroup>
          <DateRow
            label={t('date')}
            today={today}
            value={date.field.value}
            error={date.fieldState.error?.message}
            onChange={date.field.onChange}
          />
        </RowGroup>
      </MoreDetails>
    </FormScreen>
  );
}
