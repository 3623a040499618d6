import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { idSchema, titleSchema } from '../../../../domain/core/fields';
import { isAppUser } from '../../../../domain/crew/persons';
import type { Person } from '../../../../domain/crew/rows';
import {
  Banner,
  FormScreen,
  FormTextField,
  PersonPicker,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z.object({ displayName: titleSchema, carerId: idSchema });
export type ManagedPersonValues = z.output<typeof formSchema>;

interface ManagedPersonEditorViewProps {
  isNew: boolean;
  initialValues: ManagedPersonValues;
  crew: Person[];
  onSubmit: (values: ManagedPersonValues) => Promise<void>;
}

export function ManagedPersonEditorView({
  isNew,
  initialValues,
  crew,
  onSubmit,
}: ManagedPersonEditorViewProps): ReactElement {
  const { t } = useTranslation('crew');
  const form = useValidatedForm(formSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const title = isNew
    ? t('editor.addTitle')
    : t('editor.editTitle', { name: initialValues.displayName });
  return (
    <FormScreen title={title} submission={submission} submitLabel={t('editor.save')}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('editor.name')}
        autoFocus={isNew}
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="carerId"
        render={({ field }) => (
          <PersonPicker
            isSingleChoice
            label={t('editor.carer')}
            persons={crew.filter(isAppUser)}
            selectedIds={[field.value]}
            onChange={([carerId]) => field.onChange(carerId)}
          />
        )}
      />
      <Banner tone="private" icon={faLock} message={t('editor.carerNotice')} />
    </FormScreen>
  );
}
