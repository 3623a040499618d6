import type { ReactElement } from 'react';
import { canEditAbsence } from '../../../../domain/absences/permissions';
import { addDays } from '../../../../domain/dates/calendarDates';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { AbsenceEditorView } from './AbsenceEditorScreen.view';

export function AbsenceEditorScreen({
  navigation,
  route,
}: ScreenProps<'AbsenceEditor'>): ReactElement {
  const mutate = useMutate();
  const actor = useActor();
  const crew = useCrew();
  const today = useToday();
  const { absenceId } = route.params;
  const absence = useInitialRow('absences', absenceId);
  const { personId = actor.personId, from = today, to = from } = absence ?? route.params;

  async function endAbsence(id: string): Promise<void> {
    await mutate('updateAbsence', { id, to: addDays(today, -1) });
    navigation.goBack();
  }

  async function deleteAbsence(id: string): Promise<void> {
    await mutate('deleteAbsence', { id });
    navigation.goBack();
  }

  if (absenceId !== undefined && absence === undefined) {
    return <MissingScreen />;
  }
  return (
    <AbsenceEditorView
      initialPeriod={{ personId, from, to }}
      persons={crew.filter(person => canEditAbsence(person, actor))}
      actorId={actor.personId}
      today={today}
      storedAbsence={
        absence && {
          onReturnToday: () => endAbsence(absence.id),
          onDelete: () => deleteAbsence(absence.id),
        }
      }
      onContinue={period => navigation.navigate('AbsenceCover', { absenceId, period })}
    />
  );
}
