import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MEDICATION_TIME_COUNT, recordContentFields } from '../../../../domain/records/rows';
import { RowGroup, Section, Text, TimeRow } from '../../../components';

interface MedicationTimesFieldProps {
  times: readonly string[];
  onChange: (times: string[]) => void;
}

export function MedicationTimesField({ times, onChange }: MedicationTimesFieldProps): ReactElement {
  const { t } = useTranslation('records');
  const omitTime = (omittedTime: string): string[] => times.filter(time => time !== omittedTime);
  // The schema sorts the times and removes duplicates.
  const setTimes = (nextTimes: string[]): void =>
    onChange(recordContentFields.medicationTimes.parse(nextTimes));
  return (
    <Section title={t('fields.times')}>
      <RowGroup>
        {times.map((time, index) => (
          <TimeRow
            key={time}
            label={t('fields.time', { position: index + 1 })}
            value={time}
            onChange={nextTime => setTimes([...omitTime(time), nextTime])}
            onClear={() => setTimes(omitTime(time))}
          />
        ))}
        {times.length < MAX_MEDICATION_TIME_COUNT && (
          <TimeRow
            icon={faPlus}
            label={t('fields.addTime')}
            value={null}
            onChange={time => setTimes([...times, time])}
          />
        )}
      </RowGroup>
      <Text variant="supporting">{t('fields.timesHint')}</Text>
    </Section>
  );
}
