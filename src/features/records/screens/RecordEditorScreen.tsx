import type { ReactElement } from 'react';
import { hasFields, pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { getKindArea } from '../../../../domain/records/categories';
import { MissingScreen, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useInitialRow } from '../../../sync/hooks';
import { useRecordViewer } from '../hooks/useRecordViewer';
import {
  buildExistingRecordValues,
  buildNewRecordValues,
  type RecordFormValues,
} from '../recordForm';
import { RecordEditorView } from './RecordEditorScreen.view';

export function RecordEditorScreen({
  navigation,
  route,
}: ScreenProps<'RecordEditor'>): ReactElement {
  const { kind, category, recordId } = route.params;
  const { mutate, photos: photoStore } = usePersonSession();
  const viewer = useRecordViewer();
  const record = useInitialRow('records', recordId);
  if (recordId !== undefined && record === undefined) {
    return <MissingScreen />;
  }

  async function saveRecord({
    subjectId,
    audience,
    photos,
    ...content
  }: RecordFormValues): Promise<void> {
    if (record) {
      const changes = pickChangedFields(record, content);
      if (hasFields(changes)) {
        await mutate('updateRecord', { id: record.id, ...changes });
      }
      navigation.goBack();
      return;
    }
    const id = createId();
    await mutate('createRecord', {
      id,
      area: getKindArea(kind),
      subjectId,
      ...audience,
      ...content,
    });
    // The record is saved, so a photo that cannot be stored must not keep its form open.
    await Promise.all(photos.map(draft => photoStore.enqueuePhoto(id, draft.getPhoto()))).catch(
      showErrorToast,
    );
    navigation.replace('RecordDetail', { recordId: id });
  }

  async function deleteRecord(id: string): Promise<void> {
    await mutate('deleteRecord', { id });
    navigation.pop(2);
    const unsentPhotos = photoStore.listUnsentPhotos().filter(photo => photo.recordId === id);
    await photoStore.discardPhotos(unsentPhotos.map(photo => photo.id));
  }

  return (
    <RecordEditorView
      kind={kind}
      initialValues={
        record
          ? buildExistingRecordValues(record)
          : buildNewRecordValues(kind, viewer.personId, category)
      }
      viewer={viewer}
      onSubmit={saveRecord}
      onDelete={record && (() => deleteRecord(record.id))}
    />
  );
}
