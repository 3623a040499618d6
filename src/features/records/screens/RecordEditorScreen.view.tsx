import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isShareableArea } from '../../../../domain/records/audience';
import { getKindArea, type RecordKind } from '../../../../domain/records/categories';
import {
  Banner,
  DateRow,
  FormScreen,
  FormTextField,
  RowGroup,
  useFormSubmission,
  useValidatedForm,
} from '../../../components';
import { KindFields } from '../components/KindFields';
import { AudienceField, PhotosField, SubjectField } from '../components/RecordFormFields';
import { recordFormSchema, type RecordFormValues } from '../recordForm';
import type { RecordViewer } from '../viewer';

interface RecordEditorViewProps {
  kind: RecordKind;
  initialValues: RecordFormValues;
  viewer: RecordViewer;
  onSubmit: (values: RecordFormValues) => Promise<void>;
  /** Absent for a new record. */
  onDelete?: () => Promise<void>;
}

export function RecordEditorView({
  kind,
  initialValues,
  viewer,
  onSubmit,
  onDelete,
}: RecordEditorViewProps): ReactElement {
  const { t } = useTranslation('records');
  const form = useValidatedForm(recordFormSchema, initialValues);
  const submission = useFormSubmission(form, { onSubmit });
  const { control } = form;
  const isNew = onDelete === undefined;
  const isShareable = isShareableArea(getKindArea(kind));
  const deleteAction = onDelete && {
    label: t(`kinds.${kind}.delete`),
    confirmation: {
      title: t('editor.deleteTitle', { title: initialValues.title }),
      message: t(kind === 'medication' ? 'editor.deleteMedicationMessage' : 'editor.deleteMessage'),
    },
    onDelete,
  };
  return (
    <FormScreen
      title={t(`kinds.${kind}.${isNew ? 'new' : 'edit'}`)}
      submission={submission}
      submitLabel={t(`kinds.${kind}.save`)}
      deleteAction={deleteAction}
    >
      {isShareable && <SubjectField control={control} viewer={viewer} isNew={isNew} />}
      <FormTextField
        control={control}
        name="title"
        label={t(`kinds.${kind}.titleLabel`)}
        placeholder={t(`kinds.${kind}.titlePlaceholder`)}
        autoFocus={isNew}
        autoCapitalize={kind === 'emergencyContact' ? 'words' : 'sentences'}
        autoCorrect={kind !== 'medication' && kind !== 'emergencyContact'}
      />
      <KindFields control={control} kind={kind} />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t(`kinds.${kind}.bodyLabel`)}
        style={!isShareable && styles.longBody}
      />
      {isShareable && kind !== 'emergencyContact' && (
        <Controller
          control={control}
          name="renewalDate"
          render={({ field, fieldState }) => (
            <RowGroup>
              <DateRow
                label={t(kind === 'medication' ? 'fields.scriptRenewalDate' : 'fields.renewalDate')}
                placeholder={t('fields.noRenewalDate')}
                value={field.value}
                today={viewer.today}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            </RowGroup>
          )}
        />
      )}
      {isNew && isShareable && <AudienceField control={control} viewer={viewer} />}
      {!isShareable && <Banner tone="private" icon={faLock} message={t('editor.authorOnly')} />}
      {isNew && <PhotosField control={control} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ longBody: { minHeight: 200 } });
