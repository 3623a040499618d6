import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/core/lists';
import { getPersonName } from '../../../../domain/crew/persons';
import type { MedicationDose, RecordRow } from '../../../../domain/records/rows';
import { CardList, EmptyState, IconButton, Row, Screen, Text } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatDay, formatInstantTime, formatTime, joinDetails } from '../../../i18n/format';
import { describeSubject } from '../describeRecord';
import { canViewerEdit, type RecordViewer } from '../viewer';

interface MedicationLogViewProps {
  medication: RecordRow;
  /** Latest first. */
  doses: readonly MedicationDose[];
  viewer: RecordViewer;
  onDelete: (doseId: string) => void;
}

export function MedicationLogView({
  medication,
  doses,
  viewer,
  onDelete,
}: MedicationLogViewProps): ReactElement {
  const { t } = useTranslation('records');
  const canDelete = !useIsReadOnly() && canViewerEdit(viewer, medication);
  const sections = [...groupBy(doses, dose => dose.dueDate)].map(([date, items]) => ({
    key: date,
    title: formatDay(date, viewer.today),
    items,
  }));

  function renderDose({ id, takenAt, dueTime, loggedBy }: MedicationDose): ReactElement {
    const time = formatInstantTime(takenAt, viewer.timezone);
    return (
      <Row
        title={t('doses.takenAt', { time })}
        subtitle={t('doses.loggedBy', { name: getPersonName(viewer.persons, loggedBy) })}
        badges={
          dueTime === null
            ? []
            : [{ tone: 'neutral', label: t('doses.scheduled', { time: formatTime(dueTime) }) }]
        }
        trailing={
          canDelete && (
            <IconButton
              icon={faTrash}
              label={t('doses.delete', { time })}
              onPress={() => onDelete(id)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('doses.logTitle')}>
      <CardList
        sections={sections}
        getItemKey={dose => dose.id}
        renderItem={renderDose}
        header={
          <Text variant="supporting">
            {joinDetails(medication.title, describeSubject(medication, viewer))}
          </Text>
        }
        emptyState={<EmptyState icon={faPills} tone="private" message={t('doses.emptyLog')} />}
      />
    </Screen>
  );
}
