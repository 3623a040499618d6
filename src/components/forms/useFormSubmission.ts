import { useRef, useState, type RefObject } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorCode } from '../../api/apiErrors';
import { describeError } from '../../i18n/errorMessages';

interface SubmissionOptions<Values extends FieldValues, Output> {
  /** A rejection is shown in the form, which keeps what was typed. */
  onSubmit: (values: Output) => Promise<void>;
  /** Refusals that belong under a field, not above the Save button. */
  fieldsByErrorCode?: Record<string, Path<Values>>;
}

export interface FormSubmission {
  submitForm: () => void;
  /** Runs another action of the form, such as Delete, with the same protection and error display. */
  runAction: (action: () => Promise<void>) => void;
  isRunningRef: RefObject<boolean>;
  isSubmitting: boolean;
  isDirty: boolean;
  submitCount: number;
  errorMessage: string | null;
}

// A local save ends within milliseconds, while its screen or sheet is still leaving.
const DOUBLE_TAP_INTERVAL_MS = 600;

export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onSubmit, fieldsByErrorCode = {} }: SubmissionOptions<Values, Output>,
): FormSubmission {
  const isRunningRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function executeAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setErrorMessage(null);
    try {
      await action();
      setTimeout(() => (isRunningRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    } catch (error) {
      isRunningRef.current = false;
      const fieldName = fieldsByErrorCode[getErrorCode(error)];
      if (fieldName === undefined) {
        setErrorMessage(describeError(error));
      } else {
        form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
      }
    }
  }

  const { isSubmitting, isDirty, submitCount } = form.formState;
  return {
    submitForm: () => void form.handleSubmit(values => executeAction(() => onSubmit(values)))(),
    runAction: action => void executeAction(action),
    isRunningRef,
    isSubmitting,
    isDirty,
    submitCount,
    errorMessage,
  };
}
