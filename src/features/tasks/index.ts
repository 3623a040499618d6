import { AllTasksScreen } from './screens/AllTasksScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { WeekScreen } from './screens/WeekScreen';

export type TaskRouteParams = {
  Week: undefined;
  AllTasks: undefined;
  /** `taskId` can name any version of the task. */
  TaskEditor: { taskId?: string };
};

export const taskScreens = { AllTasks: AllTasksScreen, TaskEditor: TaskEditorScreen };
