import { InboxScreen } from './screens/InboxScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export { ReminderBanner } from './components/ReminderBanner';
export { ReminderHost } from './components/ReminderHost';
export { useHasUnreadRemovalNotice, useUnreadCount } from './hooks/useNotifications';

export type ReminderRouteParams = { Inbox: undefined; ReminderSettings: undefined };

export const reminderScreens = { Inbox: InboxScreen, ReminderSettings: ReminderSettingsScreen };
