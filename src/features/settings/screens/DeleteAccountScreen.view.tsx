import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DecisionScreen, RowGroup } from '../../../components';
import { ExportRow } from '../components/ExportRow';
import type { DepartureViewProps } from '../departureViewProps';

interface DeleteAccountViewProps extends DepartureViewProps {
  isOwner: boolean;
  isAlone: boolean;
  onTransferOwnership: () => void;
}

export function DeleteAccountView({
  householdName,
  isOwner,
  isAlone,
  onExport,
  onTransferOwnership,
  onProceed,
}: DeleteAccountViewProps): ReactElement {
  const { t } = useTranslation('settings');
  const isTransferRequired = isOwner && !isAlone;
  const confirmation = {
    title: t('delete.heading'),
    message: t('delete.confirmMessage'),
    confirmLabel: t('delete.confirm'),
    isDestructive: true,
  };
  const actionProps = isTransferRequired
    ? { actionLabel: t('transfer.title'), onProceed: onTransferOwnership }
    : { actionLabel: t('delete.title'), confirmation, onProceed };
  return (
    <DecisionScreen
      title={t('delete.title')}
      heading={t('delete.heading')}
      consequences={[
        {
          icon: faTrash,
          tone: 'danger',
          title: t('delete.private'),
          detail: t('move.privateDetail'),
        },
        isAlone
          ? {
              icon: faHouse,
              tone: 'danger',
              title: t('delete.household', { householdName }),
              detail: t('delete.householdDetail'),
            }
          : { icon: faUsers, title: t('delete.shared'), detail: t('delete.sharedDetail') },
      ]}
      {...actionProps}
    >
      {isTransferRequired && (
        <Banner tone="warning" icon={faCrown} message={t('errors.ownership_transfer_required')} />
      )}
      <RowGroup>
        <ExportRow onExport={onExport} />
      </RowGroup>
    </DecisionScreen>
  );
}
