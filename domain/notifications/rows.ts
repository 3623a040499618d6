import { z } from 'zod';
import { idSchema, instantSchema, rowKeyFields } from '../core/fields';

/** It stores its source's id and never its title, so it cannot outlive access to the source. */
export const notificationSchema = z.object({
  ...rowKeyFields,
  recipientId: idSchema,
  kind: z.enum([
    'memberJoined',
    'memberLeft',
    'removedFromHousehold',
    'ownershipReceived',
    'carerAssigned',
    'carerUnassigned',
  ]),
  sourceId: idSchema,
  deliveredAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationRowSchemas = { notifications: notificationSchema };
