import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPersonName } from '../../../../domain/crew/persons';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import { listScheduledDoses, type ScheduledDose } from '../../../../domain/records/doseSchedule';
import type { MedicationDose, RecordRow } from '../../../../domain/records/rows';
import { Checkbox, Row, RowGroup, RowText, Section } from '../../../components';
import {
  formatDay,
  formatInstantTime,
  formatShortDate,
  formatTime,
  joinDetails,
} from '../../../i18n/format';
import { minHeight, spacing } from '../../../theme';
import type { RecordViewer } from '../viewer';

export interface DoseListeners {
  onToggleDose: (dose: ScheduledDose) => void;
  onLogUnscheduledDose: () => void;
  onOpenLog: () => void;
}

interface DoseSectionProps extends DoseListeners {
  medication: RecordRow;
  /** Latest first. */
  doses: readonly MedicationDose[];
  viewer: RecordViewer;
  canLog: boolean;
}

export function DoseSection({
  medication,
  doses,
  viewer,
  canLog,
  onToggleDose,
  onLogUnscheduledDose,
  onOpenLog,
}: DoseSectionProps): ReactElement {
  const { t } = useTranslation('records');
  const { today, timezone } = viewer;
  const scheduledDoses = listScheduledDoses(medication, doses, today);
  const [latestDose] = doses;

  function renderScheduledDose(dose: ScheduledDose): ReactElement {
    const { loggedDose } = dose;
    const time = formatTime(dose.dueTime);
    const status = loggedDose
      ? joinDetails(
          t('doses.takenAt', { time: formatInstantTime(loggedDose.takenAt, timezone) }),
          getPersonName(viewer.persons, loggedDose.loggedBy),
        )
      : t('doses.notTaken');
    return (
      <View key={dose.id} style={styles.dose}>
        <Checkbox
          label={t('doses.checkbox', { time })}
          isChecked={loggedDose !== undefined}
          isDisabled={!canLog}
          onChange={() => onToggleDose(dose)}
        />
        <RowText title={time} subtitle={status} />
      </View>
    );
  }

  const latestDoseText = latestDose
    ? t('doses.lastTaken', {
        day: formatDay(getLocalDate(latestDose.takenAt, timezone), today),
        time: formatInstantTime(latestDose.takenAt, timezone),
      })
    : t('doses.emptyLog');
  return (
    <Section title={t('doses.today')} detail={formatShortDate(today, today)}>
      <RowGroup>
        {scheduledDoses.map(renderScheduledDose)}
        {canLog && (
          <Row
            icon={faPlus}
            title={t(scheduledDoses.length === 0 ? 'doses.logNow' : 'doses.logExtra')}
            titleColor="primary"
            trailing={null}
            onPress={onLogUnscheduledDose}
          />
        )}
        <Row
          icon={faClockRotateLeft}
          title={t('doses.logTitle')}
          subtitle={latestDoseText}
          onPress={onOpenLog}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  dose: {
    minHeight: minHeight.twoLineRow,
    paddingRight: spacing.l,
    paddingVertical: spacing.s,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
