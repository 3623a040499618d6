import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { usePersonSession } from '../../../session/sessionContexts';
import { useToday } from '../../../sync/hooks';

export function useExport(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  const { api, syncLoop } = usePersonSession();
  const today = useToday();
  return async () => {
    await syncLoop.requestSync();
    await sharing.shareDownload({
      ...api.describeDownload('/export'),
      title: t('export.shareTitle'),
      fileName: `homeroam-${today}.zip`,
    });
  };
}
