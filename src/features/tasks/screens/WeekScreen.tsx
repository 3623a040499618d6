import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { canEditSeries } from '../../../../domain/tasks/permissions';
import { listVersions } from '../../../../domain/tasks/series';
import { buildWeek, type WeekItem } from '../../../../domain/tasks/week';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useTable, useToday } from '../../../sync/hooks';
import { useOpenEntry, useWeekEntries } from '../../calendar';
import { ReminderBanner } from '../../reminders';
import { NewMemberEmailPrompt } from '../../settings';
import { OccurrenceSheet } from '../components/OccurrenceSheet';
import { findLinkedItem } from '../findLinkedItem';
import { useWeekActions } from '../hooks/useWeekActions';
import { WeekView } from './WeekScreen.view';

export function WeekScreen({ navigation, route }: ScreenProps<'Week'>): ReactElement {
  const actor = useActor();
  const crew = useCrew();
  const today = useToday();
  const tasks = useTable('tasks');
  const taskOccurrences = useTable('taskOccurrences');
  const absences = useTable('absences');
  const actions = useWeekActions();
  const [chosenPersonId, setChosenPersonId] = useState<string | null>(null);
  const [openItem, setOpenItem] = useState<WeekItem | null>(null);
  // The chosen person can leave the household while the filter is on.
  const selectedPersonId = crew.find(person => person.id === chosenPersonId)?.id ?? null;
  const week = useMemo(
    () => buildWeek({ tasks, taskOccurrences, absences }, today, selectedPersonId),
    [tasks, taskOccurrences, absences, today, selectedPersonId],
  );

  const linkedOccurrence = route.params?.occurrence;
  useEffect(() => {
    if (linkedOccurrence !== undefined) {
      const tables = { tasks, taskOccurrences, absences };
      setOpenItem(findLinkedItem(tables, linkedOccurrence, actor.personId, crew));
      navigation.setParams({ occurrence: undefined });
    }
  }, [linkedOccurrence, tasks, taskOccurrences, absences, actor.personId, crew, navigation]);

  return (
    <>
      <WeekView
        week={week}
        entriesByDate={useWeekEntries(selectedPersonId)}
        banners={
          <>
            <NewMemberEmailPrompt />
            <ReminderBanner />
          </>
        }
        today={today}
        timezone={actor.timezone}
        crew={crew}
        persons={useTable('persons')}
        selectedPersonId={selectedPersonId}
        onSelectPerson={setChosenPersonId}
        onCheckedChange={actions.setItemChecked}
        onOpenItem={setOpenItem}
        onOpenEntry={useOpenEntry()}
        onAddTask={() => navigation.navigate('TaskEditor', {})}
        onOpenAway={() => navigation.navigate('Away')}
        onOpenAllTasks={() => navigation.navigate('AllTasks')}
      />
      <OccurrenceSheet
        item={openItem}
        today={today}
        crew={crew}
        canEditTask={
          openItem !== null &&
          canEditSeries(listVersions(tasks, openItem.task.seriesId), actor, crew)
        }
        onComplete={item => actions.setItemChecked(item, true)}
        onSkip={actions.skipItem}
        onRestore={actions.reopenItem}
        onReassign={actions.reassignItem}
        onEditTask={taskId => navigation.navigate('TaskEditor', { taskId })}
        onClose={() => setOpenItem(null)}
      />
    </>
  );
}
