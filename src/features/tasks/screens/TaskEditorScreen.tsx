import type { ReactElement } from 'react';
import { pickChangedFields } from '../../../../domain/core/changedFields';
import { createId } from '../../../../domain/core/ids';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useCrew, useInitialRow, useMutate, useToday } from '../../../sync/hooks';
import { TaskEditorView, type TaskValues } from './TaskEditorScreen.view';

export function TaskEditorScreen({ navigation, route }: ScreenProps<'TaskEditor'>): ReactElement {
  const mutate = useMutate();
  const today = useToday();
  const { personId } = useActor();
  const task = useInitialRow('tasks', route.params.taskId);

  async function saveTask(values: TaskValues): Promise<void> {
    if (task) {
      await mutate('updateTask', { id: task.id, ...pickChangedFields(task, values) });
    } else {
      await mutate('createTask', { id: createId(), ...values });
    }
    navigation.goBack();
  }

  async function deleteTask(id: string): Promise<void> {
    await mutate('deleteTask', { id });
    navigation.goBack();
  }

  return (
    <TaskEditorView
      initialValues={
        task ?? {
          title: '',
          kind: 'chore',
          assigneeIds: [personId],
          startDate: today,
          rrule: 'FREQ=WEEKLY',
          reminderTime: null,
          important: false,
        }
      }
      today={today}
      crew={useCrew()}
      onSubmit={saveTask}
      onDelete={task && (() => deleteTask(task.id))}
    />
  );
}
