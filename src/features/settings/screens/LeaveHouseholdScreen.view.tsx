import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionScreen, RowGroup } from '../../../components';
import { ExportRow } from '../components/ExportRow';
import type { DepartureViewProps } from '../departureViewProps';

export function LeaveHouseholdView({
  householdName,
  onExport,
  onProceed,
}: DepartureViewProps): ReactElement {
  const { t } = useTranslation('settings');
  const heading = t('leave.heading', { householdName });
  return (
    <DecisionScreen
      title={t('leave.title')}
      heading={heading}
      consequences={[
        {
          icon: faLock,
          tone: 'private',
          title: t('move.private'),
          detail: t('move.privateDetail'),
        },
        { icon: faUsers, title: t('leave.shared'), detail: t('leave.sharedDetail') },
        { icon: faListCheck, title: t('leave.duties'), detail: t('leave.dutiesDetail') },
        { icon: faHouse, title: t('leave.grace'), detail: t('leave.graceDetail') },
      ]}
      actionLabel={t('leave.title')}
      confirmation={{
        title: heading,
        message: t('leave.confirmMessage'),
        confirmLabel: t('leave.title'),
        isDestructive: true,
      }}
      onProceed={onProceed}
    >
      <RowGroup>
        <ExportRow onExport={onExport} />
      </RowGroup>
    </DecisionScreen>
  );
}
