import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listScheduledDoses } from '../../../../domain/records/doseSchedule';
import type { MedicationDose, RecordRow } from '../../../../domain/records/rows';
import { FlatTouchable, IconTile, Row, showErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { listRenewalBadges, summariseRecord } from '../describeRecord';
import type { RecordViewer } from '../viewer';
import { RecordIcon } from './RecordIcon';

interface RecordListItemProps {
  record: RecordRow;
  doses: readonly MedicationDose[];
  viewer: RecordViewer;
  onOpen: (recordId: string) => void;
}

export function RecordListItem({
  record,
  doses,
  viewer,
  onOpen,
}: RecordListItemProps): ReactElement {
  const { t } = useTranslation('records');
  const { linking } = useServices();
  const hasPhoneNumber = record.phoneNumber !== '';
  const badges = listRenewalBadges(record, viewer.today);
  const doseCount = record.medicationTimes.length;
  if (doseCount > 0) {
    const takenCount = listScheduledDoses(record, doses, viewer.today).filter(
      dose => dose.loggedDose,
    ).length;
    badges.unshift({
      tone: takenCount === doseCount ? 'success' : 'neutral',
      label: t('doses.progress', { takenCount, doseCount }),
    });
  }
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Row
          leading={<RecordIcon record={record} />}
          title={record.title}
          subtitle={summariseRecord(record, viewer)}
          badges={badges}
          trailing={hasPhoneNumber ? null : undefined}
          onPress={() => onOpen(record.id)}
        />
      </View>
      {hasPhoneNumber && (
        <FlatTouchable
          role="button"
          aria-label={t('detail.call', { name: record.title })}
          onPress={() => void linking.dialNumber(record.phoneNumber).catch(showErrorToast)}
          style={styles.callButton}
        >
          <IconTile icon={faPhone} tone="success" />
        </FlatTouchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
  row: { flex: 1 },
  callButton: { justifyContent: 'center', paddingRight: spacing.l },
});
