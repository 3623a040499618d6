import { useMemo, useState, type ReactElement } from 'react';
import { canEditSeries } from '../../../../domain/tasks/permissions';
import { listRecentCompletions, listTaskSummaries } from '../../../../domain/tasks/taskSummaries';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useTable, useToday } from '../../../sync/hooks';
import { AllTasksView, type AllTasksTab } from './AllTasksScreen.view';

export function AllTasksScreen({ navigation }: ScreenProps<'AllTasks'>): ReactElement {
  const [tab, setTab] = useState<AllTasksTab>('tasks');
  const tasks = useTable('tasks');
  const taskOccurrences = useTable('taskOccurrences');
  const absences = useTable('absences');
  const today = useToday();
  const actor = useActor();
  const crew = useCrew();
  const lists = useMemo(() => {
    const tables = { tasks, taskOccurrences, absences };
    return {
      summaries: listTaskSummaries(tables, today),
      completions: listRecentCompletions(tables, today),
    };
  }, [tasks, taskOccurrences, absences, today]);

  return (
    <AllTasksView
      {...lists}
      tab={tab}
      persons={useTable('persons')}
      today={today}
      timezone={actor.timezone}
      canEditTask={({ versions }) => canEditSeries(versions, actor, crew)}
      onSelectTab={setTab}
      onEditTask={taskId => navigation.navigate('TaskEditor', { taskId })}
    />
  );
}
