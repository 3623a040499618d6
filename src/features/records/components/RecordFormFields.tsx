import { faUserShield } from '@fortawesome/free-solid-svg-icons/faUserShield';
import { fromByteArray } from 'base64-js';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../../domain/core/ids';
import type { Photo } from '../../../../domain/records/photos/photo';
import { Banner, PersonPicker, RowGroup } from '../../../components';
import type { RecordFormControl } from '../recordForm';
import { listPersonsInCare, type RecordViewer } from '../viewer';
import { AudienceRow } from './AudienceRow';
import { PhotoSection } from './PhotoSection';

interface FieldProps {
  control: RecordFormControl;
  viewer: RecordViewer;
}

/** Only a carer has a choice of subject, and only until the record is saved. */
export function SubjectField({
  control,
  viewer,
  isNew,
}: FieldProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation('records');
  const { field } = useController({ control, name: 'subjectId' });
  const ownPerson = viewer.persons.get(viewer.personId);
  const personsInCare = listPersonsInCare(viewer).filter(person => person.removedAt === null);
  const managedSubject = personsInCare.find(person => person.id === field.value);
  return (
    <>
      {isNew && ownPerson && personsInCare.length > 0 && (
        <PersonPicker
          isSingleChoice
          label={t('fields.subject')}
          persons={[ownPerson, ...personsInCare]}
          selectedIds={[field.value]}
          onChange={([subjectId]) => field.onChange(subjectId)}
        />
      )}
      {managedSubject && (
        <Banner
          tone="private"
          icon={faUserShield}
          message={t('editor.carerNotice', { name: managedSubject.displayName })}
        />
      )}
    </>
  );
}

export function AudienceField({ control, viewer }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'audience' });
  return (
    <RowGroup>
      <AudienceRow audience={field.value} viewer={viewer} onChange={field.onChange} />
    </RowGroup>
  );
}

export function PhotosField({ control }: Pick<FieldProps, 'control'>): ReactElement {
  const { fields: photos, append, remove } = useFieldArray({ control, name: 'photos' });

  function addPhoto(photo: Photo): void {
    const uri = `data:${photo.contentType};base64,${fromByteArray(photo.content)}`;
    append(
      { id: createId(), uri, status: 'pending', getPhoto: () => photo },
      { shouldFocus: false },
    );
  }

  return <PhotoSection isDraft canAdd photos={photos} onAdd={addPhoto} onPress={remove} />;
}
