import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { DecisionScreen, MissingScreen, PersonPicker } from '../../../components';

interface TransferOwnershipViewProps {
  candidates: Person[];
  onTransfer: (newOwner: Person) => Promise<void>;
}

export function TransferOwnershipView({
  candidates,
  onTransfer,
}: TransferOwnershipViewProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'transfer' });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const newOwner = candidates.find(person => selectedIds.includes(person.id)) ?? candidates[0];
  if (newOwner === undefined) {
    return <MissingScreen />;
  }
  return (
    <DecisionScreen
      title={t('title')}
      heading={t('heading')}
      consequences={[
        { icon: faCrown, title: t('control'), detail: t('controlDetail') },
        { icon: faUser, title: t('role'), detail: t('roleDetail') },
        { icon: faLock, tone: 'private', title: t('privacy'), detail: t('privacyDetail') },
      ]}
      actionLabel={t('title')}
      confirmation={{
        title: t('confirmTitle', { name: newOwner.displayName }),
        message: t('roleDetail'),
        confirmLabel: t('title'),
      }}
      onProceed={() => onTransfer(newOwner)}
    >
      <PersonPicker
        isSingleChoice
        label={t('person')}
        persons={candidates}
        selectedIds={[newOwner.id]}
        onChange={setSelectedIds}
      />
    </DecisionScreen>
  );
}
