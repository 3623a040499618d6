import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idListSchema,
  idSchema,
  instantSchema,
  rowKeyFields,
  titleSchema,
} from '../core/fields';
import { MAX_TITLE_LENGTH } from '../core/limits';
import { amountCentsSchema } from '../money/amount';
import { categorySchema } from '../money/rows';

export const MAX_NIGHT_COUNT = 365;
export const MAX_QUANTITY = 999;

/** The category of a paid stay's transaction. */
export const STAY_CATEGORY = 'Accommodation';

export const SETUP_TYPES = [
  'caravan',
  'motorhome',
  'camperTrailer',
  'rooftopTent',
  'tent',
  'swag',
  'cabin',
  'motel',
  'resort',
] as const;
export const setupTypeSchema = z.enum(SETUP_TYPES);
export type SetupType = z.output<typeof setupTypeSchema>;

export const TRIP_STAGES = [
  'plan',
  'beforeYouGo',
  'pack',
  'setUp',
  'enjoy',
  'packDown',
  'homeReset',
] as const;
export const tripStageSchema = z.enum(TRIP_STAGES);
export type TripStage = z.output<typeof tripStageSchema>;

export const checklistNameSchema = z.enum(['preDeparture', ...TRIP_STAGES]);
export type ChecklistName = z.output<typeof checklistNameSchema>;

/** A way in which the household travels. The row exists once its starter items have been added. */
const travelSetupSchema = z.object({
  ...rowKeyFields,
  setupType: setupTypeSchema,
  isSelected: z.boolean(),
  /** The latest "Moving on" of the pre-departure check that has no trip. */
  resetAt: instantSchema.nullable(),
});

/** The fields that a person edits. */
export const tripFields = {
  name: titleSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  setupType: setupTypeSchema,
  stage: tripStageSchema,
  /** Zero means that the trip has no budget. */
  budgetCents: amountCentsSchema,
  travellerIds: idListSchema,
};

const tripSchema = z.object({
  ...rowKeyFields,
  ...tripFields,
  createdBy: idSchema,
  completedAt: instantSchema.nullable(),
  /** The latest "Moving on". */
  resetAt: instantSchema.nullable(),
});
export type Trip = z.output<typeof tripSchema>;

export const tripStayFields = {
  place: titleSchema,
  checkIn: dateSchema,
  nights: z.int().min(1).max(MAX_NIGHT_COUNT),
  costCents: amountCentsSchema,
  paid: z.boolean(),
  address: createTextSchema(240),
  phone: createTextSchema(40),
  bookingReference: createTextSchema(MAX_TITLE_LENGTH),
};

const tripStaySchema = z.object({
  ...rowKeyFields,
  ...tripStayFields,
  tripId: idSchema,
  transactionId: idSchema.nullable(),
});
export type TripStay = z.output<typeof tripStaySchema>;

export const packingItemFields = {
  text: titleSchema,
  category: categorySchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  personId: idSchema.nullable(),
  /** An empty list matches every setup. */
  setupTypes: z
    .array(setupTypeSchema)
    .max(SETUP_TYPES.length)
    .overwrite(setupTypes => [...new Set(setupTypes)]),
  packed: z.boolean(),
  isPurchaseRequired: z.boolean(),
};

const packingItemSchema = z.object({
  ...rowKeyFields,
  ...packingItemFields,
  /** True exactly when `tripId` is null. */
  permanent: z.boolean(),
  tripId: idSchema.nullable(),
  /** The counterpart of a trip's item on the permanent list. That row can have been deleted. */
  permanentItemId: idSchema.nullable(),
  order: z.int(),
});
export type PackingItem = z.output<typeof packingItemSchema>;

export const PACKING_ITEM_DEFAULTS = {
  quantity: 1,
  personId: null,
  packed: false,
  isPurchaseRequired: false,
  permanent: true,
  tripId: null,
  permanentItemId: null,
} satisfies Partial<PackingItem>;

/** The fields that a person edits on a buy item or a check item. */
export const listItemFields = { text: titleSchema, done: z.boolean() };

const buyItemSchema = z.object({
  ...rowKeyFields,
  ...listItemFields,
  sourceTripId: idSchema.nullable(),
  /** The packing item whose "Need to buy" flag created this row. */
  packingItemId: idSchema.nullable(),
  order: z.int(),
});
export type BuyItem = z.output<typeof buyItemSchema>;

const checkItemSchema = z.object({
  ...rowKeyFields,
  ...listItemFields,
  setupType: setupTypeSchema,
  checklist: checklistNameSchema,
  /** Null for a template, which new trips of `setupType` copy. */
  tripId: idSchema.nullable(),
  /** `done` is true exactly when this is later than the `resetAt` of the item's list. */
  checkedAt: instantSchema.nullable(),
  order: z.int(),
});
export type CheckItem = z.output<typeof checkItemSchema>;

export const travelRowSchemas = {
  travelSetups: travelSetupSchema,
  trips: tripSchema,
  tripStays: tripStaySchema,
  packingItems: packingItemSchema,
  buyItems: buyItemSchema,
  checkItems: checkItemSchema,
};
