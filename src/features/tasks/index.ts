import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { WeekScreen } from './screens/WeekScreen';

export type TaskRouteParams = {
  Week: undefined;
  TaskEditor: { taskId?: string };
};

export const taskScreens = { TaskEditor: TaskEditorScreen };
