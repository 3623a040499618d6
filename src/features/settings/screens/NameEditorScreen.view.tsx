import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { personSchema } from '../../../../domain/crew/rows';
import {
  FormScreen,
  FormTextField,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = personSchema.pick({ displayName: true });

interface NameEditorViewProps {
  displayName: string;
  onSubmit: (displayName: string) => Promise<void>;
}

export function NameEditorView({ displayName, onSubmit }: NameEditorViewProps): ReactElement {
  const { t } = useTranslation('settings');
  const form = useValidatedForm(formSchema, { displayName });
  const submission = useFormSubmission(form, { onSubmit: values => onSubmit(values.displayName) });
  return (
    <FormScreen title={t('name.title')} submission={submission} submitLabel={t('name.save')}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.title')}
        hint={t('name.hint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
