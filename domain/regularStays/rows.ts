import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  rowKeyFields,
  titleSchema,
} from '../core/fields';
import { MAX_TITLE_LENGTH } from '../core/limits';

export const STAY_DIRECTIONS = ['going', 'returning'] as const;
export type StayDirection = (typeof STAY_DIRECTIONS)[number];

/** The fields that a person edits. */
export const regularStayFields = {
  name: titleSchema,
  /** The user's own words, such as "Every second weekend". */
  frequency: createTextSchema(MAX_TITLE_LENGTH),
};

const regularStaySchema = z.object({
  ...rowKeyFields,
  ...regularStayFields,
  /** The start of the current visit. Earlier ticks do not count. */
  resetAt: instantSchema.nullable(),
});
export type RegularStay = z.output<typeof regularStaySchema>;

const regularStayItemSchema = z.object({
  ...rowKeyFields,
  stayId: idSchema,
  direction: z.enum(STAY_DIRECTIONS),
  text: titleSchema,
  order: z.int(),
  checkedAt: instantSchema.nullable(),
});
export type RegularStayItem = z.output<typeof regularStayItemSchema>;

export const regularStayRowSchemas = {
  regularStays: regularStaySchema,
  regularStayItems: regularStayItemSchema,
};
