import { AllTasksScreen } from './screens/AllTasksScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { WeekScreen } from './screens/WeekScreen';

export type TaskRouteParams = {
  /** `occurrence` opens that item's sheet. */
  Week: { occurrence?: { seriesId: string; dueDate: string } } | undefined;
  AllTasks: undefined;
  /** `taskId` can name any version of the task. */
  TaskEditor: { taskId?: string };
};

export const taskScreens = { AllTasks: AllTasksScreen, TaskEditor: TaskEditorScreen };
