import { useMemo, useState, type ReactElement } from 'react';
import {
  buildCoverPlan,
  listAffectedOccurrences,
} from '../../../../domain/absences/affectedOccurrences';
import type { CoverPlan } from '../../../../domain/absences/rows';
import { hasFields, pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCrew,
  useInitialRow,
  useMutate,
  useRows,
  useTable,
  useToday,
} from '../../../sync/hooks';
import { AbsenceCoverView } from './AbsenceCoverScreen.view';

export function AbsenceCoverScreen({
  navigation,
  route,
}: ScreenProps<'AbsenceCover'>): ReactElement {
  const { absenceId, period } = route.params;
  const mutate = useMutate();
  const crew = useCrew();
  const absences = useRows('absences');
  const absence = useInitialRow('absences', absenceId);
  const today = useToday();
  const tasks = useTable('tasks');
  const taskOccurrences = useTable('taskOccurrences');
  const affectedOccurrences = useMemo(
    () => listAffectedOccurrences({ tasks, taskOccurrences }, period, today),
    [tasks, taskOccurrences, period, today],
  );
  const [initialPlan] = useState(() => buildCoverPlan(absence, period, affectedOccurrences));

  async function saveAbsence(plan: CoverPlan): Promise<void> {
    if (absence) {
      // A changed plan is sent whole, so that it also replaces cover chosen on single occurrences.
      const planChanges = hasFields(pickChangedFields(initialPlan, plan)) ? plan : {};
      const dateChanges = pickChangedFields(absence, period);
      await mutate('updateAbsence', { id: absence.id, ...dateChanges, ...planChanges });
    } else {
      await mutate('createAbsence', { id: createId(), ...period, ...plan });
    }
    // Closes both steps.
    navigation.pop(2);
  }

  if (absenceId !== undefined && absence === undefined) {
    return <MissingScreen />;
  }
  return (
    <AbsenceCoverView
      period={period}
      initialPlan={initialPlan}
      affectedOccurrences={affectedOccurrences}
      crew={crew}
      absences={absences}
      today={today}
      onSubmit={saveAbsence}
    />
  );
}
