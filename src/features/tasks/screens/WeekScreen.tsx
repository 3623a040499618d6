import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { TaskOccurrence } from '../../../../domain/tasks/rows';
import { listWeekDays } from '../../../../domain/tasks/week';
import { showErrorToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useMutate, useTable, useToday } from '../../../sync/hooks';
import { WeekView } from './WeekScreen.view';

export function WeekScreen({ navigation }: ScreenProps<'Week'>): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const tasks = useTable('tasks');
  const taskOccurrences = useTable('taskOccurrences');
  const [selectedPersonId, setSelectedPersonId] = useState<string | null>(null);
  const days = useMemo(
    () => listWeekDays({ tasks, taskOccurrences }, today, selectedPersonId),
    [tasks, taskOccurrences, today, selectedPersonId],
  );

  const setChecked = useCallback(
    (occurrence: TaskOccurrence, isChecked: boolean) =>
      void mutate(isChecked ? 'completeOccurrence' : 'reopenOccurrence', occurrence).catch(
        showErrorToast,
      ),
    [mutate],
  );
  const openTask = useCallback(
    (taskId?: string) => navigation.navigate('TaskEditor', { taskId }),
    [navigation],
  );

  return (
    <WeekView
      days={days}
      today={today}
      timezone={useActor().timezone}
      crew={useCrew()}
      persons={useTable('persons')}
      selectedPersonId={selectedPersonId}
      onSelectPerson={setSelectedPersonId}
      onCheckedChange={setChecked}
      onOpenTask={openTask}
      onAddTask={openTask}
    />
  );
}
