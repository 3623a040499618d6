import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import { DecisionScreen, PersonPicker, type Consequence } from '../../../components';

interface RemovePersonViewProps {
  person: Person;
  successors: Person[];
  initialSuccessorId: string;
  onRemove: (successorId: string) => Promise<void>;
}

export function RemovePersonView({
  person,
  successors,
  initialSuccessorId,
  onRemove,
}: RemovePersonViewProps): ReactElement {
  const { t } = useTranslation('crew', { keyPrefix: 'removal' });
  const [successorId, setSuccessorId] = useState(initialSuccessorId);
  const name = person.displayName;
  const isManaged = person.role === 'managed';
  const roleConsequences: Consequence[] = isManaged
    ? [{ icon: faLock, tone: 'private', title: t('records'), detail: t('recordsDetail') }]
    : [
        { icon: faDoorOpen, tone: 'danger', title: t('access'), detail: t('accessDetail') },
        { icon: faLock, tone: 'private', title: t('private'), detail: t('privateDetail') },
      ];
  return (
    <DecisionScreen
      title={t('title')}
      heading={t('heading', { name })}
      consequences={[
        ...roleConsequences,
        { icon: faClockRotateLeft, title: t('history'), detail: t('historyDetail') },
      ]}
      actionLabel={t('title')}
      confirmation={{
        title: t('heading', { name }),
        message: t(isManaged ? 'confirmManaged' : 'confirmMember'),
        confirmLabel: t('confirm'),
        isDestructive: true,
      }}
      onProceed={() => onRemove(successorId)}
    >
      <PersonPicker
        isSingleChoice
        label={t(isManaged ? 'taskSuccessor' : 'successor')}
        persons={successors}
        selectedIds={[successorId]}
        onChange={([id = successorId]) => setSuccessorId(id)}
      />
    </DecisionScreen>
  );
}
