import { useState, type ReactElement } from 'react';
import { createId } from '../../../../domain/core/ids';
import { getLaterDate } from '../../../../domain/dates/calendarDates';
import type { Task } from '../../../../domain/tasks/rows';
import { getEffectiveDate, getVersionOn, listVersions } from '../../../../domain/tasks/series';
import { MissingScreen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import {
  useActor,
  useCrew,
  useInitialRow,
  useMutate,
  useTable,
  useToday,
} from '../../../sync/hooks';
import {
  buildNewTaskValues,
  buildStoredTaskValues,
  listTaskEdits,
  type TaskFormValues,
} from '../taskForm';
import { TaskEditorView } from './TaskEditorScreen.view';

type EditorProps = Pick<ScreenProps<'TaskEditor'>, 'navigation'>;

function NewTaskEditor({ navigation }: EditorProps): ReactElement {
  const mutate = useMutate();
  const today = useToday();

  async function createTask(values: TaskFormValues): Promise<void> {
    await mutate('createTask', { id: createId(), ...values });
    navigation.goBack();
  }

  return (
    <TaskEditorView
      initialValues={buildNewTaskValues(useActor().personId, today)}
      today={today}
      crew={useCrew()}
      onSubmit={createTask}
    />
  );
}

function StoredTaskEditor({ navigation, task }: EditorProps & { task: Task }): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const tasks = useTable('tasks');
  const [versions] = useState(() => listVersions(tasks, task.seriesId));
  // A version that is still to come is edited from its own date, and a past one as today's version.
  const shownDate = getLaterDate(getEffectiveDate(versions, task) ?? today, today);
  const version = getVersionOn(versions, shownDate);
  const initialValues = buildStoredTaskValues(version, shownDate > today ? shownDate : null);
  const { id } = version;

  async function saveChanges(values: TaskFormValues): Promise<void> {
    const edits = listTaskEdits(versions, initialValues.effectiveDate, values, today);
    for (const { effectiveDate, changedFields } of edits) {
      await (effectiveDate === null
        ? mutate('updateTask', { id, ...changedFields })
        : mutate('changeTaskFromDate', {
            id,
            nextVersionId: createId(),
            effectiveDate,
            changedFields,
          }));
    }
    navigation.goBack();
  }

  async function deleteTask(): Promise<void> {
    await mutate('deleteTask', { id });
    navigation.goBack();
  }

  return (
    <TaskEditorView
      initialValues={initialValues}
      today={today}
      crew={useCrew()}
      storedTask={{
        pause: tasks.get(id) ?? version,
        nextChangeDate: version.supersededOn,
        onOpenNextChange: date =>
          navigation.replace('TaskEditor', { taskId: getVersionOn(versions, date).id }),
        onPause: pause => mutate('pauseTask', { id, ...pause }),
        onResume: () => mutate('resumeTask', { id, resumeDate: today }),
        onDelete: deleteTask,
      }}
      onSubmit={saveChanges}
    />
  );
}

export function TaskEditorScreen({ navigation, route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId } = route.params;
  const task = useInitialRow('tasks', taskId);
  if (taskId === undefined) {
    return <NewTaskEditor navigation={navigation} />;
  }
  return task ? <StoredTaskEditor navigation={navigation} task={task} /> : <MissingScreen />;
}
