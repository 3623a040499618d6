import { isReminderNotification } from '../../../domain/notifications/notifications';
import type { NoticeKind, Notification } from '../../../domain/notifications/rows';
import { i18n } from '../../i18n';
import {
  describeHold,
  describeReminder,
  describeSubjects,
  type ReminderTextContext,
} from '../../push/describeReminder';

interface NotificationText {
  title: string;
  detail: string;
  /** Whom it is for, and whether quiet hours held it. */
  notes: string[];
  isSourceMissing: boolean;
}

export function describeNotification(
  notification: Notification,
  context: ReminderTextContext,
): NotificationText {
  if (isReminderNotification(notification)) {
    const text = describeReminder(notification, context);
    return {
      title: text?.title ?? i18n.t(`reminders:kinds.${notification.kind}`),
      detail: text?.detail ?? i18n.t('missing.message'),
      notes: [
        text && describeSubjects(notification, context),
        describeHold(notification, context.timezone, text !== null),
      ].filter(note => note !== null),
      isSourceMissing: text === null,
    };
  }
  const kind = notification.kind as NoticeKind;
  const name =
    context.tables.persons.get(notification.sourceId)?.displayName ?? i18n.t('reminders:someone');
  return {
    title: i18n.t(`reminders:notices.${kind}.title`, { name }),
    detail: i18n.t(`reminders:notices.${kind}.detail`, { name }),
    notes: [],
    isSourceMissing: false,
  };
}

/** The screen that a household notice leads to, if the viewer has one. */
export function getNoticeRoute(
  { kind }: Notification,
  isOwner: boolean,
): 'Crew' | 'Health' | 'Settings' | null {
  if (kind === 'carerAssigned') {
    return 'Health';
  }
  if (kind === 'removedFromHousehold') {
    return 'Settings';
  }
  return isOwner ? 'Crew' : null;
}
