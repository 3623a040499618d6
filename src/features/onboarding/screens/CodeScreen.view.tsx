import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyCodeInputSchema } from '../../../../domain/accounts/inputs';
import {
  Button,
  FormScreen,
  showErrorToast,
  showToast,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { CodeField } from '../components/CodeField';
import { FormIntroduction } from '../components/FormIntroduction';

const formSchema = verifyCodeInputSchema.pick({ code: true });

interface CodeViewProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

export function CodeView({ email, onSubmit, onResend }: CodeViewProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useValidatedForm(formSchema, { code: '' });
  const submission = useFormSubmission(form, {
    onSubmit: ({ code }) => onSubmit(code),
    fieldsByErrorCode: { code_incorrect: 'code', code_expired: 'code' },
  });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('code.resent')),
    onError: showErrorToast,
  });
  return (
    <FormScreen
      title={t('code.title')}
      submission={submission}
      submitLabel={t('code.submit')}
      isDiscardedSilently
    >
      <FormIntroduction
        icon={faEnvelopeOpenText}
        heading={t('code.heading')}
        description={t('code.description', { email })}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t('code.label')}
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="plain"
        label={t('code.resend')}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </FormScreen>
  );
}
