import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  rowKeyFields,
  timeSchema,
  timezoneSchema,
  titleSchema,
} from '../core/fields';
import { SUBSCRIPTION_STATUSES } from '../subscription/status';

/** The Owner and five Members. Managed Crew take no seat. */
export const MAX_APP_USER_COUNT = 6;

export const REGIONS = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'] as const;
export const regionSchema = z.enum(REGIONS);
export type Region = z.output<typeof regionSchema>;

export const REGION_TIMEZONES: Record<Region, string> = {
  ACT: 'Australia/Sydney',
  NSW: 'Australia/Sydney',
  NT: 'Australia/Darwin',
  QLD: 'Australia/Brisbane',
  SA: 'Australia/Adelaide',
  TAS: 'Australia/Hobart',
  VIC: 'Australia/Melbourne',
  WA: 'Australia/Perth',
};

export const householdSchema = z.object({
  ...rowKeyFields,
  name: titleSchema,
  ownerId: idSchema,
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionExpiresAt: instantSchema.nullable(),
  country: z.string(),
  region: regionSchema.nullable(),
  timezone: timezoneSchema,
});
export type Household = z.output<typeof householdSchema>;

export const personSchema = z.object({
  ...rowKeyFields,
  role: z.enum(['owner', 'member', 'managed']),
  displayName: titleSchema,
  authUserId: idSchema.nullable(),
  /** Whether the person's account has an email. The address itself is not shared. */
  hasEmail: z.boolean(),
  carerId: idSchema.nullable(),
  quietStart: timeSchema,
  quietEnd: timeSchema,
  allowImportant: z.boolean(),
  pushToken: createTextSchema(4_096).nullable(),
  timezone: timezoneSchema.nullable(),
  /** The order of joining. It selects the person's colour. */
  colorIndex: z.int(),
  removedAt: instantSchema.nullable(),
});
export type Person = z.output<typeof personSchema>;
export type PersonRole = Person['role'];

export const PERSON_DEFAULTS = {
  authUserId: null,
  hasEmail: false,
  carerId: null,
  quietStart: '22:00',
  quietEnd: '07:00',
  allowImportant: true,
  pushToken: null,
  timezone: null,
  removedAt: null,
} satisfies Partial<Person>;

export const inviteSchema = z.object({
  ...rowKeyFields,
  code: z.string(),
  createdBy: idSchema,
  expiresAt: instantSchema,
  usedBy: idSchema.nullable(),
});
export type Invite = z.output<typeof inviteSchema>;

export const crewRowSchemas = {
  households: householdSchema,
  persons: personSchema,
  invites: inviteSchema,
};
