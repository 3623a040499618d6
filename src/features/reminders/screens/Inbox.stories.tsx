import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  HOUSEHOLD_ID,
  ignoreEvent,
  JO,
  LEO,
  LONG_NAMED_PERSON,
  LONG_TITLE,
  MIA,
  PERSONS,
  SAM,
  TIMEZONE,
  TODAY,
} from '../../../../dev/storybook/fixtures';
import { CAR_INSURANCE, INHALER } from '../../../../dev/storybook/recordFixtures';
import { BINS_TASK, buildTask } from '../../../../dev/storybook/taskFixtures';
import { deriveId } from '../../../../domain/core/ids';
import { createTables } from '../../../../domain/core/tables';
import { toInstant } from '../../../../domain/dates/zonedTime';
import type { Notification } from '../../../../domain/notifications/rows';
import { InboxView } from './InboxScreen.view';

const YESTERDAY = '2027-01-10';
const READ = { readAt: toInstant(TODAY, '09:30', TIMEZONE) };
const LONG_TASK = buildTask(LONG_TITLE, [JO]);

function buildNotice(
  kind: Notification['kind'],
  sourceId: string,
  date = TODAY,
  time = '08:00',
): Notification {
  return {
    id: deriveId('notification', kind, sourceId, date),
    householdId: HOUSEHOLD_ID,
    recipientId: JO.id,
    kind,
    sourceId,
    sourceDate: null,
    subjectIds: [],
    dueAt: null,
    deliveredAt: toInstant(date, time, TIMEZONE),
    readAt: null,
  };
}

function buildReminder(
  kind: Notification['kind'],
  sourceId: string,
  date: string,
  time: string,
): Notification {
  const notice = buildNotice(kind, sourceId, date, time);
  return { ...notice, sourceDate: date, subjectIds: [JO.id], dueAt: notice.deliveredAt };
}

export default {
  title: 'Reminders/Inbox',
  component: InboxView,
  args: {
    notifications: [
      { ...buildReminder('renewal', CAR_INSURANCE.id, TODAY, '09:00'), sourceDate: '2027-01-18' },
      { ...buildReminder('medication', INHALER.id, TODAY, '07:30'), subjectIds: [LEO.id], ...READ },
      {
        ...buildReminder('task', BINS_TASK.id, YESTERDAY, '23:00'),
        deliveredAt: toInstant(TODAY, '07:00', TIMEZONE),
      },
      { ...buildNotice('memberJoined', MIA.id, YESTERDAY), ...READ },
      { ...buildReminder('event', deriveId('deletedEvent'), '2027-01-08', '15:00'), ...READ },
    ],
    context: {
      tables: {
        ...createTables({ tasks: [BINS_TASK, LONG_TASK], records: [CAR_INSURANCE, INHALER] }),
        persons: PERSONS,
      },
      timezone: TIMEZONE,
      today: TODAY,
    },
    isOwner: true,
    onOpen: ignoreEvent,
    onMarkRead: ignoreEvent,
    onOpenSettings: ignoreEvent,
  },
} satisfies Meta<typeof InboxView>;

type Story = StoryObj<typeof InboxView>;

export const Filled: Story = { parameters: { unreadCount: 2 } };
export const Empty: Story = { args: { notifications: [] } };
export const Notices: Story = {
  args: {
    notifications: [
      buildNotice('memberLeft', MIA.id),
      buildNotice('removedFromHousehold', JO.id),
      buildNotice('ownershipReceived', SAM.id),
      buildNotice('carerAssigned', LEO.id),
      buildNotice('carerUnassigned', LEO.id),
    ].map(notice => ({ ...notice, ...READ })),
  },
};
export const LongText: Story = {
  args: {
    notifications: [
      {
        ...buildReminder('task', LONG_TASK.id, TODAY, '09:00'),
        subjectIds: [JO.id, LONG_NAMED_PERSON.id],
      },
      buildNotice('carerAssigned', LONG_NAMED_PERSON.id),
    ],
  },
  parameters: { unreadCount: 12 },
};
export const OfflineAndReadOnly: Story = { parameters: { isOffline: true, isReadOnly: true } };
