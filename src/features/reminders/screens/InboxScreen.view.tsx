import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareStrings, groupBy } from '../../../../domain/core/lists';
import { getLocalDate } from '../../../../domain/dates/zonedTime';
import type { Notification } from '../../../../domain/notifications/rows';
import {
  Button,
  CardList,
  EmptyState,
  IconButton,
  Screen,
  Text,
  type CardSection,
} from '../../../components';
import { formatLongDate, formatRelativeDay } from '../../../i18n/format';
import { NotificationRow, type NotificationRowProps } from '../components/NotificationRow';

interface InboxViewProps extends Omit<NotificationRowProps, 'notification'> {
  notifications: readonly Notification[];
  onOpenSettings: () => void;
}

function buildDaySections(
  notifications: readonly Notification[],
  timezone: string,
  today: string,
): CardSection<Notification>[] {
  const newestFirst = [...notifications].sort(
    (left, right) =>
      compareStrings(right.deliveredAt, left.deliveredAt) || compareStrings(left.id, right.id),
  );
  return [...groupBy(newestFirst, row => getLocalDate(row.deliveredAt, timezone))].map(
    ([date, items]) => ({
      key: date,
      title: formatRelativeDay(date, today) ?? formatLongDate(date, today),
      items,
    }),
  );
}

export function InboxView({
  notifications,
  onOpenSettings,
  ...rowProps
}: InboxViewProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { timezone, today } = rowProps.context;
  const sections = useMemo(
    () => buildDaySections(notifications, timezone, today),
    [notifications, timezone, today],
  );
  const unreadIds = notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  return (
    <Screen
      title={t('inbox.title')}
      titleActions={
        <IconButton icon={faGear} label={t('settings.title')} onPress={onOpenSettings} />
      }
      footer={
        unreadIds.length > 0 && (
          <Button
            variant="secondary"
            icon={faCheckDouble}
            label={t('inbox.markAllRead')}
            onPress={() => rowProps.onMarkRead(unreadIds)}
          />
        )
      }
    >
      <CardList
        sections={sections}
        getItemKey={({ id }) => id}
        renderItem={notification => <NotificationRow notification={notification} {...rowProps} />}
        emptyState={
          <EmptyState icon={faBell} message={t('inbox.empty')} detail={t('inbox.emptyDetail')} />
        }
        footer={
          notifications.length > 0 && (
            <Text variant="supporting" align="center">
              {t('inbox.retention')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
