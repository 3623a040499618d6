import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeValidationIssue } from '../../i18n/errorMessages';

/** Build `schema` from the domain's field schemas, so that the form and the API share each rule. */
export function useValidatedForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: describeValidationIssue }),
    defaultValues: initialValues as DefaultValues<Values>,
  });
}
