import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { joinInputSchema } from '../../../../domain/accounts/inputs';
import {
  FormScreen,
  FormTextField,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { CodeField } from '../components/CodeField';
import { FormIntroduction } from '../components/FormIntroduction';

const formSchema = joinInputSchema.omit({ deviceName: true });
export type JoinValues = z.output<typeof formSchema>;

export function JoinView({
  onSubmit,
}: {
  onSubmit: (values: JoinValues) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useValidatedForm(formSchema, { code: '', displayName: '' });
  const submission = useFormSubmission(form, {
    onSubmit,
    fieldsByErrorCode: { invite_not_found: 'code', invite_used: 'code', invite_expired: 'code' },
  });
  return (
    <FormScreen
      title={t('join.title')}
      submission={submission}
      submitLabel={t('join.submit')}
      isDiscardedSilently
    >
      <FormIntroduction
        icon={faPeopleRoof}
        heading={t('join.heading')}
        description={t('join.description')}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t('join.code')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('household.displayName')}
        autoComplete="given-name"
        autoCapitalize="words"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
