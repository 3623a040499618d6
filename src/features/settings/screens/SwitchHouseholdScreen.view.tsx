import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionScreen, RowGroup } from '../../../components';
import { ExportRow } from '../components/ExportRow';
import type { DepartureViewProps } from '../departureViewProps';

export function SwitchHouseholdView({
  householdName,
  onExport,
  onProceed,
}: DepartureViewProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <DecisionScreen
      title={t('switch.title')}
      heading={t('switch.heading', { householdName })}
      consequences={[
        {
          icon: faLock,
          tone: 'private',
          title: t('move.private'),
          detail: t('move.privateDetail'),
        },
        {
          icon: faBoxArchive,
          tone: 'warning',
          title: t('switch.shared'),
          detail: t('switch.sharedDetail'),
        },
      ]}
      actionLabel={t('switch.action')}
      onProceed={onProceed}
    >
      <RowGroup>
        <ExportRow onExport={onExport} />
      </RowGroup>
    </DecisionScreen>
  );
}
