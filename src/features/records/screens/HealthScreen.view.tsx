import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordKind } from '../../../../domain/records/categories';
import { sortRecords } from '../../../../domain/records/renewals';
import type { MedicationDose, RecordRow } from '../../../../domain/records/rows';
import { Banner, Button, Disclaimer, EmptyState, Screen, Tabs } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { RecordList, type AreaViewProps } from '../components/RecordList';
import { canViewerEdit, listPersonsInCare } from '../viewer';

const HEALTH_KINDS = ['health', 'medication', 'emergencyContact'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

const EMPTY_STATE_ICONS = {
  health: faHeartPulse,
  medication: faPills,
  emergencyContact: faAddressBook,
};

interface HealthViewProps extends AreaViewProps {
  doses: readonly MedicationDose[];
  kind: HealthKind;
  onSelectKind: (kind: HealthKind) => void;
}

export function HealthView({
  records,
  doses,
  viewer,
  kind,
  onSelectKind,
  onOpen,
  onAdd,
}: HealthViewProps): ReactElement {
  const { t } = useTranslation('records');
  const listedRecords = sortRecords(
    records.filter(record => getRecordKind(record) === kind),
    viewer.today,
  );
  const listOwnedRecords = (ownerId: string): RecordRow[] =>
    listedRecords.filter(record => record.ownerId === ownerId);
  const sections = [
    { key: 'mine', title: t('health.mine'), items: listOwnedRecords(viewer.personId) },
    ...listPersonsInCare(viewer).map(({ id, displayName }) => ({
      key: id,
      title: displayName,
      detail: t('health.carer'),
      items: listOwnedRecords(id),
    })),
    {
      key: 'shared',
      title: t('health.sharedWithMe'),
      items: listedRecords.filter(record => !canViewerEdit(viewer, record)),
    },
  ];
  const tabOptions = HEALTH_KINDS.map(value => ({ value, label: t(`health.tabs.${value}`) }));
  return (
    <Screen
      title={t('health.title')}
      tabs={<Tabs options={tabOptions} value={kind} onChange={onSelectKind} />}
      footer={
        !useIsReadOnly() && <Button label={t(`kinds.${kind}.add`)} onPress={() => onAdd(kind)} />
      }
    >
      <RecordList
        key={kind}
        sections={sections}
        doses={doses}
        viewer={viewer}
        introduction={<Banner tone="private" icon={faLock} message={t('health.privacy')} />}
        searchLabel={listedRecords.length > 0 ? t(`health.search.${kind}`) : null}
        emptyState={
          <EmptyState
            icon={EMPTY_STATE_ICONS[kind]}
            tone="private"
            message={t(`kinds.${kind}.empty`)}
            detail={t(`kinds.${kind}.emptyDetail`)}
          />
        }
        footer={<Disclaimer />}
        onOpen={onOpen}
      />
    </Screen>
  );
}
