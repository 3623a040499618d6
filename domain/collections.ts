import type { z } from 'zod';
import { absenceRowSchemas } from './absences/rows';
import { calendarRowSchemas } from './calendar/rows';
import { crewRowSchemas } from './crew/rows';
import { moneyRowSchemas } from './money/rows';
import { notificationRowSchemas } from './notifications/rows';
import { recordRowSchemas } from './records/rows';
import { regularStayRowSchemas } from './regularStays/rows';
import { taskRowSchemas } from './tasks/rows';
import { travelRowSchemas } from './travel/rows';

/** Every synced collection. Its table is the snake_case name, and its route the kebab-case name. */
export const rowSchemas = {
  ...absenceRowSchemas,
  ...calendarRowSchemas,
  ...crewRowSchemas,
  ...moneyRowSchemas,
  ...notificationRowSchemas,
  ...recordRowSchemas,
  ...regularStayRowSchemas,
  ...taskRowSchemas,
  ...travelRowSchemas,
};

export type CollectionName = keyof typeof rowSchemas;

type RowTypes = { [Name in CollectionName]: z.output<(typeof rowSchemas)[Name]> };

export type Row<Name extends CollectionName = CollectionName> = RowTypes[Name];

export const COLLECTION_NAMES = Object.keys(rowSchemas) as CollectionName[];
