import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../../components';
import { fontFamily, typography } from '../../../theme';

const DIGITS_STYLE = {
  fontFamily: fontFamily.bold,
  fontSize: typography.display.fontSize,
  letterSpacing: 6,
};

export function CodeField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      style={DIGITS_STYLE}
      {...props}
    />
  );
}
