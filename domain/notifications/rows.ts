import { z } from 'zod';
import { dateSchema, idListSchema, idSchema, instantSchema, rowKeyFields } from '../core/fields';
import { REMINDER_KINDS } from '../reminders/reminder';

/** A household notice's `sourceId` is a person. */
const NOTICE_KINDS = [
  'memberJoined',
  'memberLeft',
  'removedFromHousehold',
  'ownershipReceived',
  'carerAssigned',
  'carerUnassigned',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** It stores its source's id and never its title, so it cannot outlive access to the source. */
const notificationSchema = z.object({
  ...rowKeyFields,
  recipientId: idSchema,
  kind: z.enum([...REMINDER_KINDS, ...NOTICE_KINDS]),
  sourceId: idSchema,
  // A notice has no `sourceDate`, `subjectIds` or `dueAt`. `Reminder` describes them.
  sourceDate: dateSchema.nullable(),
  subjectIds: idListSchema,
  dueAt: instantSchema.nullable(),
  deliveredAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationRowSchemas = { notifications: notificationSchema };
