import type { ReactElement } from 'react';
import { isReminderNotification } from '../../../../domain/notifications/notifications';
import type { Notification } from '../../../../domain/notifications/rows';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useTable, useToday } from '../../../sync/hooks';
import { getNoticeRoute } from '../describeNotification';
import { useMarkNotificationsRead, useNotifications } from '../hooks/useNotifications';
import { useOpenSource } from '../hooks/useOpenSource';
import { InboxView } from './InboxScreen.view';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { role, timezone } = useActor();
  const isOwner = role === 'owner';
  const openSource = useOpenSource();
  const tables = {
    events: useTable('events'),
    persons: useTable('persons'),
    records: useTable('records'),
    tasks: useTable('tasks'),
  };

  function openNotification(notification: Notification): void {
    if (isReminderNotification(notification)) {
      openSource(notification);
      return;
    }
    const routeName = getNoticeRoute(notification, isOwner);
    if (routeName !== null) {
      navigation.navigate(routeName);
    }
  }

  return (
    <InboxView
      notifications={useNotifications()}
      context={{ tables, timezone, today: useToday() }}
      isOwner={isOwner}
      onOpen={openNotification}
      onMarkRead={useMarkNotificationsRead()}
      onOpenSettings={() => navigation.navigate('ReminderSettings')}
    />
  );
}
