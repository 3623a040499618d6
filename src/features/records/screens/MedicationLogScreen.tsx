import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen, requestConfirmation, showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useMutate, useRow } from '../../../sync/hooks';
import { useMedicationDoses } from '../hooks/useMedicationDoses';
import { useRecordViewer } from '../hooks/useRecordViewer';
import { MedicationLogView } from './MedicationLogScreen.view';

export function MedicationLogScreen({ route }: ScreenProps<'MedicationLog'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const mutate = useMutate();
  const medication = useRow('records', route.params.recordId);
  const doses = useMedicationDoses(route.params.recordId);
  const viewer = useRecordViewer();
  if (medication === undefined) {
    return <MissingScreen />;
  }

  async function deleteDose(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('doses.deleteTitle'),
      message: t('doses.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate('deleteMedicationDose', { id });
    }
  }

  return (
    <MedicationLogView
      medication={medication}
      doses={doses}
      viewer={viewer}
      onDelete={id => void deleteDose(id).catch(showErrorToast)}
    />
  );
}
