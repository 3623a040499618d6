import type { RecordArea, RecordRow } from './rows';

/** Decides which fields and actions a record has. */
export type RecordKind = RecordArea | 'medication' | 'emergencyContact';

/** The categories that the app offers. The API accepts any text. */
export const CATEGORIES_BY_KIND = {
  records: ['warranty', 'manual', 'insurance', 'licence', 'renewal', 'other'],
  health: ['allergy', 'condition', 'carePlan', 'testResult', 'immunisation', 'other'],
  medication: ['medication'],
  emergencyContact: ['emergencyContact'],
  note: ['other'],
  lifeplan: ['wishes', 'documents', 'people', 'pets', 'other'],
} as const satisfies Record<RecordKind, readonly string[]>;

export type Category = (typeof CATEGORIES_BY_KIND)[RecordKind][number];

type Classification = Pick<RecordRow, 'area' | 'category'>;

export function getRecordKind({ area, category }: Classification): RecordKind {
  return area === 'health' && (category === 'medication' || category === 'emergencyContact')
    ? category
    : area;
}

/** A category that the app does not offer counts as `other`. */
export function getKnownCategory(record: Classification): Category {
  const categories: readonly Category[] = CATEGORIES_BY_KIND[getRecordKind(record)];
  return categories.find(category => category === record.category) ?? 'other';
}

export function getKindArea(kind: RecordKind): RecordArea {
  return kind === 'medication' || kind === 'emergencyContact' ? 'health' : kind;
}
