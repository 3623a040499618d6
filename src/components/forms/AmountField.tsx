import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatAmount } from '../../i18n/format';
import { FormTextField, type FormTextFieldProps } from './TextField';

const CURRENCY_SIGN = '$';

/** The initial text of an `AmountField`. */
export function formatAmountText(amountCents: number): string {
  return formatAmount(amountCents).replace(CURRENCY_SIGN, '');
}

/** Holds dollars as typed. Validate it with `amountTextSchema`, which outputs cents. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      prefix={CURRENCY_SIGN}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
