import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faHandHoldingHeart } from '@fortawesome/free-solid-svg-icons/faHandHoldingHeart';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isReminderNotification } from '../../../../domain/notifications/notifications';
import type { Notification } from '../../../../domain/notifications/rows';
import { Row, type BadgeProps, type IconDefinition } from '../../../components';
import type { ReminderTextContext } from '../../../push/describeReminder';
import { describeNotification, getNoticeRoute } from '../describeNotification';

const KIND_ICONS: Record<Notification['kind'], IconDefinition> = {
  task: faListCheck,
  event: faCalendarDay,
  renewal: faArrowsRotate,
  medication: faPills,
  memberJoined: faUserPlus,
  memberLeft: faDoorOpen,
  removedFromHousehold: faHouse,
  ownershipReceived: faCrown,
  carerAssigned: faHandHoldingHeart,
  carerUnassigned: faHandHoldingHeart,
};

export interface NotificationRowProps {
  notification: Notification;
  context: ReminderTextContext;
  isOwner: boolean;
  onOpen: (notification: Notification) => void;
  onMarkRead: (ids: string[]) => void;
}

export function NotificationRow({
  notification,
  context,
  isOwner,
  onOpen,
  onMarkRead,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { title, detail, notes, isSourceMissing } = describeNotification(notification, context);
  const isUnread = notification.readAt === null;
  const canOpen = isReminderNotification(notification)
    ? !isSourceMissing
    : getNoticeRoute(notification, isOwner) !== null;
  const badges: BadgeProps[] = notes.map(label => ({ label, tone: 'neutral' }));
  if (isUnread) {
    badges.unshift({ label: t('inbox.new') });
  }

  function handlePress(): void {
    if (isUnread) {
      onMarkRead([notification.id]);
    }
    if (canOpen) {
      onOpen(notification);
    }
  }

  return (
    <Row
      icon={KIND_ICONS[notification.kind]}
      iconTone={isUnread ? 'primary' : 'neutral'}
      title={title}
      subtitle={detail}
      badges={badges}
      trailing={canOpen ? undefined : null}
      onPress={canOpen || isUnread ? handlePress : undefined}
    />
  );
}
