import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCodeInputSchema } from '../../../../domain/accounts/inputs';
import {
  FormScreen,
  FormTextField,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { FormIntroduction } from '../components/FormIntroduction';

interface EmailViewProps {
  title: string;
  description: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailView({ title, description, onSubmit }: EmailViewProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useValidatedForm(requestCodeInputSchema, { email: '' });
  const submission = useFormSubmission(form, { onSubmit: ({ email }) => onSubmit(email) });
  return (
    <FormScreen
      title={title}
      submission={submission}
      submitLabel={t('email.submit')}
      isDiscardedSilently
    >
      <FormIntroduction icon={faEnvelope} heading={t('email.heading')} description={description} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        autoFocus
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
