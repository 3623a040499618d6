import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showErrorToast } from '../../../components';
import { usePersonSession } from '../../../session/sessionContexts';
import { useActor, useVisibleData } from '../../../sync/hooks';
import { useFailedPhotos, usePhotoState } from '../../../sync/photos/hooks';
import { describeUnsavedEdit, describeUnsavedPhoto } from '../describeUnsavedEdit';
import { UnsavedEditsView } from './UnsavedEditsScreen.view';

export function UnsavedEditsScreen(): ReactElement {
  const { t } = useTranslation('unsavedEdits');
  const session = usePersonSession();
  const { timezone } = useActor();
  const { failedEntries, tables } = useVisibleData(data => data);
  const failedPhotos = useFailedPhotos();
  const { urisById } = usePhotoState();
  const edits = [
    ...failedEntries.map(entry => describeUnsavedEdit(entry, tables, timezone)),
    ...failedPhotos.map(photo => ({
      ...describeUnsavedPhoto(photo, tables, timezone),
      photoUri: urisById.get(photo.id),
    })),
  ];
  const isPhotoId = (id: string): boolean => failedPhotos.some(photo => photo.id === id);

  function retryEdit(id: string): Promise<void> {
    return isPhotoId(id) ? session.photos.setStatus(id, 'pending') : session.retryEdit(id);
  }

  async function discardEdit(id: string): Promise<void> {
    if (
      await requestConfirmation({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        isDestructive: true,
      })
    ) {
      await (isPhotoId(id)
        ? session.photos.discardPhotos([id])
        : session.database.discardEntry(id));
    }
  }

  return (
    <UnsavedEditsView
      edits={edits}
      onRetry={id => void retryEdit(id).catch(showErrorToast)}
      onDiscard={id => void discardEdit(id).catch(showErrorToast)}
    />
  );
}
