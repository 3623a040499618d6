import { useMemo, type ReactElement } from 'react';
import { listAbsenceSummaries } from '../../../../domain/absences/absenceSummaries';
import { canEditAbsence } from '../../../../domain/absences/permissions';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useTable, useToday } from '../../../sync/hooks';
import { AwayView } from './AwayScreen.view';

export function AwayScreen({ navigation }: ScreenProps<'Away'>): ReactElement {
  const actor = useActor();
  const today = useToday();
  const absences = useTable('absences');
  const persons = useTable('persons');
  const taskOccurrences = useTable('taskOccurrences');
  const summaries = useMemo(
    () => listAbsenceSummaries({ absences, persons, taskOccurrences }, today),
    [absences, persons, taskOccurrences, today],
  );
  return (
    <AwayView
      summaries={summaries}
      today={today}
      canEditAbsence={person => canEditAbsence(person, actor)}
      onEditAbsence={absenceId => navigation.navigate('AbsenceEditor', { absenceId })}
    />
  );
}
