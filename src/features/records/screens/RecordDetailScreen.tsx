import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deriveUnscheduledDoseId,
  type ScheduledDose,
} from '../../../../domain/records/doseSchedule';
import { MissingScreen, showErrorToast, showToast } from '../../../components';
import { formatDateWithYear } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useRow } from '../../../sync/hooks';
import { usePhotoState } from '../../../sync/photos/hooks';
import { listVisiblePhotos } from '../../../sync/photos/photoState';
import { useMedicationDoses } from '../hooks/useMedicationDoses';
import { useRecordViewer } from '../hooks/useRecordViewer';
import { RecordDetailView } from './RecordDetailScreen.view';

export function RecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const { recordId } = route.params;
  const { clock, haptics } = useServices();
  const { mutate, photos } = usePersonSession();
  const record = useRow('records', recordId);
  const doses = useMedicationDoses(recordId);
  const photoState = usePhotoState();
  const viewer = useRecordViewer();
  if (record === undefined) {
    return <MissingScreen />;
  }

  function showUndoToast(message: string, undoEdit: () => Promise<void>): void {
    showToast(message, {
      label: t('common:actions.undo'),
      onPress: () => void undoEdit().catch(showErrorToast),
    });
  }

  async function renewRecord(previousDate: string | null, nextDate: string): Promise<void> {
    await mutate('updateRecord', { id: recordId, renewalDate: nextDate });
    showUndoToast(t('renewal.saved', { date: formatDateWithYear(nextDate) }), () =>
      mutate('updateRecord', { id: recordId, renewalDate: previousDate }),
    );
  }

  function toggleDose({ loggedDose, ...dose }: ScheduledDose): Promise<void> {
    return loggedDose
      ? mutate('deleteMedicationDose', { id: loggedDose.id })
      : mutate('logMedicationDose', { ...dose, recordId });
  }

  async function logUnscheduledDose(): Promise<void> {
    const id = deriveUnscheduledDoseId(recordId, clock.getNow());
    await mutate('logMedicationDose', { id, recordId, dueDate: viewer.today });
    haptics.playConfirmation();
    showUndoToast(t('doses.logged'), () => mutate('deleteMedicationDose', { id }));
  }

  return (
    <RecordDetailView
      record={record}
      doses={doses}
      photos={listVisiblePhotos(record, photoState)}
      viewer={viewer}
      onEdit={kind => navigation.navigate('RecordEditor', { kind, recordId })}
      onChangeAudience={audience =>
        void mutate('updateRecord', { id: recordId, ...audience }).catch(showErrorToast)
      }
      onRenew={nextDate => void renewRecord(record.renewalDate, nextDate).catch(showErrorToast)}
      onAddPhoto={photo => photos.enqueuePhoto(recordId, photo)}
      onOpenPhoto={photoIndex => navigation.navigate('PhotoViewer', { recordId, photoIndex })}
      onToggleDose={dose => void toggleDose(dose).catch(showErrorToast)}
      onLogUnscheduledDose={() => void logUnscheduledDose().catch(showErrorToast)}
      onOpenLog={() => navigation.navigate('MedicationLog', { recordId })}
    />
  );
}
