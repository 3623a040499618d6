import type { EventChanges } from '../../../domain/calendar/rows';
import type { Tables } from '../../../domain/core/tables';
import { getLocalDate } from '../../../domain/dates/zonedTime';
import { i18n } from '../../i18n';
import { describeErrorCode } from '../../i18n/errorMessages';
import {
  formatAmount,
  formatDateWithYear,
  formatInstantTime,
  formatTime,
  joinDetails,
} from '../../i18n/format';
import { NAMESPACES } from '../../i18n/resources';
import type { OutboxEntry } from '../../sync/outboxEntry';
import type { QueuedPhoto } from '../../sync/photos/photoState';

export interface UnsavedEdit {
  id: string;
  action: string;
  editedAt: string;
  /** What the person entered, one value a line. */
  contentLines: string[];
  photoUri?: string;
  reason: string;
}

const TITLE_FIELD_NAMES = ['title', 'name', 'displayName', 'text', 'place'];

/** Fields that hold the user's own words. Other strings are ids and enum values. */
const TEXT_FIELD_NAMES = [
  ...TITLE_FIELD_NAMES,
  'body',
  'dose',
  'relationship',
  'phoneNumber',
  'note',
  'location',
];

function listContentLines(fieldName: string, value: unknown): string[] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, nestedValue]) =>
      listContentLines(name, nestedValue),
    );
  }
  if (typeof value === 'number') {
    return fieldName.endsWith('Cents') ? [formatAmount(value)] : [];
  }
  if (typeof value !== 'string' || value === '') {
    return [];
  }
  if (TEXT_FIELD_NAMES.includes(fieldName)) {
    return [value];
  }
  if (/^\d{4}-\d\d-\d\d$/.test(value)) {
    return [formatDateWithYear(value)];
  }
  return /^\d\d:\d\d$/.test(value) ? [formatTime(value)] : [];
}

/** The title of the edited row, if the phone still holds it. An occurrence takes its task's. */
function listRowTitles({ input }: OutboxEntry, tables: Tables): string[] {
  const rowId = String(input.seriesId ?? input.recordId ?? input.id);
  return Object.values(tables)
    .flatMap(table => Object.entries(table.get(rowId) ?? {}))
    .flatMap(([name, value]) =>
      TITLE_FIELD_NAMES.includes(name) ? listContentLines(name, value) : [],
    );
}

function formatEditTime(instant: string, timezone: string): string {
  return joinDetails(
    formatDateWithYear(getLocalDate(instant, timezone)),
    formatInstantTime(instant, timezone),
  );
}

/** The start and end of a timed event. */
function listEventTimes({ input }: OutboxEntry, timezone: string): string[] {
  const { allDay, start, end } = (input.changedFields ?? input) as EventChanges;
  return start && end && !allDay
    ? [start, end].map(instant => formatEditTime(instant, timezone))
    : [];
}

export function describeUnsavedPhoto(
  photo: QueuedPhoto,
  tables: Tables,
  timezone: string,
): UnsavedEdit {
  return {
    id: photo.id,
    action: i18n.t('unsavedEdits:addPhoto'),
    editedAt: formatEditTime(photo.addedAt, timezone),
    contentLines: listContentLines('title', tables.records.get(photo.recordId)?.title),
    reason: describeErrorCode(photo.errorCode ?? 'unexpected'),
  };
}

export function describeUnsavedEdit(
  entry: OutboxEntry,
  tables: Tables,
  timezone: string,
): UnsavedEdit {
  return {
    id: entry.id,
    action: i18n.t(`edits.${entry.mutationName}`, { ns: NAMESPACES, defaultValue: '' }),
    editedAt: formatEditTime(entry.editedAt, timezone),
    contentLines: [
      ...new Set([
        ...listRowTitles(entry, tables),
        ...listContentLines('input', entry.input),
        ...listEventTimes(entry, timezone),
      ]),
    ],
    reason: describeErrorCode(entry.failure?.errorCode ?? 'unexpected'),
  };
}
