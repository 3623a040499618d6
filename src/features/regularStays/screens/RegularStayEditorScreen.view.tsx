import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { regularStayFields } from '../../../../domain/regularStays/rows';
import {
  FormScreen,
  FormTextField,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';

const formSchema = z.object(regularStayFields);
export type RegularStayValues = z.output<typeof formSchema>;

interface RegularStayEditorViewProps {
  initialValues: RegularStayValues;
  onSubmit: (values: RegularStayValues) => Promise<void>;
  /** Absent for a new stay. */
  onDelete?: () => Promise<void>;
}

export function RegularStayEditorView({
  initialValues,
  onSubmit,
  onDelete,
}: RegularStayEditorViewProps): ReactElement {
  const { t } = useTranslation('regularStays');
  const form = useValidatedForm(formSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const confirmation = { title: t('editor.deleteTitle'), message: t('editor.deleteMessage') };
  return (
    <FormScreen
      title={t(onDelete ? 'stay.edit' : 'editor.newTitle')}
      submission={submission}
      submitLabel={t('editor.save')}
      deleteAction={onDelete && { label: t('editor.delete'), confirmation, onDelete }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoFocus={!onDelete}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('frequency')}
      />
      <FormTextField
        control={form.control}
        name="frequency"
        label={t('editor.frequency')}
        placeholder={t('editor.frequencyPlaceholder')}
        onSubmitEditing={submission.submitForm}
      />
    </FormScreen>
  );
}
