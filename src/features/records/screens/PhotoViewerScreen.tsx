import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen, requestConfirmation, showErrorToast } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { useRow } from '../../../sync/hooks';
import { usePhotoState } from '../../../sync/photos/hooks';
import { listVisiblePhotos } from '../../../sync/photos/photoState';
import { useRecordViewer } from '../hooks/useRecordViewer';
import { canViewerEdit } from '../viewer';
import { PhotoViewerView } from './PhotoViewerScreen.view';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation('records');
  const { recordId, photoIndex: initialIndex } = route.params;
  const session = usePersonSession();
  const record = useRow('records', recordId);
  const photoState = usePhotoState();
  const viewer = useRecordViewer();
  const isReadOnly = useIsReadOnly();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const photos = record ? listVisiblePhotos(record, photoState) : [];
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[photoIndex];
  if (record === undefined || photo === undefined) {
    return <MissingScreen />;
  }

  async function deletePhoto(attachmentId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('photos.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (photos.length === 1) {
      navigation.goBack();
    }
    // A queued photo can also be on the server, if the response to its upload was lost.
    await session.photos.discardPhotos([attachmentId]);
    await session.mutate('deleteAttachment', { id: recordId, attachmentId });
  }

  const canDelete = !isReadOnly && canViewerEdit(viewer, record);
  return (
    <PhotoViewerView
      title={record.title}
      uri={photo.uri}
      photoIndex={photoIndex}
      photoCount={photos.length}
      onSelectIndex={setSelectedIndex}
      onDelete={canDelete ? () => void deletePhoto(photo.id).catch(showErrorToast) : undefined}
    />
  );
}
