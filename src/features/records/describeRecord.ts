import { getPersonName } from '../../../domain/crew/persons';
import { countDaysBetween } from '../../../domain/dates/calendarDates';
import { getLocalDate } from '../../../domain/dates/zonedTime';
import { getKnownCategory, getRecordKind } from '../../../domain/records/categories';
import { createRenewalDuePredicate } from '../../../domain/records/renewals';
import type { Audience, RecordRow } from '../../../domain/records/rows';
import type { BadgeProps } from '../../components';
import { i18n } from '../../i18n';
import {
  formatDateWithYear,
  formatDay,
  formatList,
  formatShortDate,
  formatTime,
  joinDetails,
} from '../../i18n/format';
import { canViewerEdit, listRecipients, type RecordViewer } from './viewer';

const MAX_EXCERPT_LENGTH = 40;
const MAX_LAPSED_DAY_COUNT = 60;

const t = i18n.getFixedT(null, 'records');

export function describeAudience(audience: Audience, viewer: RecordViewer): string {
  if (audience.isSharedWithHousehold) {
    return t('audience.household');
  }
  const names = listRecipients(viewer, audience).map(person => person.displayName);
  return names.length === 0
    ? t('audience.private')
    : t('audience.sharedWith', { names: formatList(names) });
}

function isShared(audience: Audience, viewer: RecordViewer): boolean {
  return audience.isSharedWithHousehold || listRecipients(viewer, audience).length > 0;
}

/** The name of the person who edits and shares `record`. */
export function getEditorName({ ownerId }: RecordRow, viewer: RecordViewer): string {
  return getPersonName(viewer.persons, viewer.persons.get(ownerId)?.carerId ?? ownerId);
}

/** Returns null for a record about the viewer. */
export function describeSubject({ subjectId }: RecordRow, viewer: RecordViewer): string | null {
  return subjectId === viewer.personId
    ? null
    : t('detail.forPerson', { name: getPersonName(viewer.persons, subjectId) });
}

/** Whose record it is. Returns null for the viewer's own. */
export function describeOwnership(record: RecordRow, viewer: RecordViewer): string | null {
  const isManaged = viewer.persons.get(record.ownerId)?.role === 'managed';
  return isManaged || record.ownerId === viewer.personId
    ? describeSubject(record, viewer)
    : t('detail.fromPerson', { name: getPersonName(viewer.persons, record.ownerId) });
}

/** Returns null for the category `other`, which says nothing about a record. */
export function describeCategory(record: RecordRow): string | null {
  const category = getKnownCategory(record);
  return category === 'other' ? null : t(`categories.${category}`);
}

function describeMedicationTimes({ medicationTimes }: RecordRow): string {
  return formatList(medicationTimes.map(formatTime));
}

function formatExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH
    ? `${excerpt.replace(/[\s,.;:]+\S*$/, '')}…`
    : excerpt;
}

/** The supporting line of a list row. */
export function summariseRecord(record: RecordRow, viewer: RecordViewer): string {
  const ownership = describeOwnership(record, viewer);
  const audience = canViewerEdit(viewer, record) ? describeAudience(record, viewer) : null;
  // Health lists the records that the viewer edits under their owner's name.
  const healthOwnership = audience === null && ownership;
  const sharedLabel = audience !== null && isShared(record, viewer) && t('audience.shared');
  switch (getRecordKind(record)) {
    case 'records':
      return joinDetails(describeCategory(record), ownership, audience);
    case 'health':
      return joinDetails(healthOwnership, audience);
    case 'medication':
      return joinDetails(
        healthOwnership,
        record.dose,
        describeMedicationTimes(record),
        sharedLabel,
      );
    case 'emergencyContact':
      return joinDetails(
        healthOwnership,
        record.relationship,
        record.phoneNumber.replace(/ /g, '\u00a0'),
        sharedLabel,
      );
    case 'note':
      return joinDetails(
        formatDay(getLocalDate(record.updatedAt, viewer.timezone), viewer.today),
        formatExcerpt(record.body),
      );
    case 'lifeplan':
      return formatExcerpt(record.body);
  }
}

/** One badge for a lapsed or upcoming renewal, otherwise none. */
export function listRenewalBadges(record: RecordRow, today: string): BadgeProps[] {
  if (record.renewalDate === null || !createRenewalDuePredicate(today)(record)) {
    return [];
  }
  const dayCount = countDaysBetween(today, record.renewalDate);
  if (dayCount >= 0) {
    return [{ tone: 'warning', label: t('renewal.upcoming', { count: dayCount }) }];
  }
  const label =
    -dayCount > MAX_LAPSED_DAY_COUNT
      ? t('renewal.lapsedOn', { date: formatShortDate(record.renewalDate, today) })
      : t('renewal.lapsed', { count: -dayCount });
  return [{ tone: 'danger', label }];
}

/** The short fields that have a value. */
export function listRecordFields(record: RecordRow): { label: string; value: string }[] {
  return [
    { label: t('fields.dose'), value: record.dose },
    { label: t('fields.times'), value: describeMedicationTimes(record) },
    { label: t('fields.relationship'), value: record.relationship },
    { label: t('fields.phoneNumber'), value: record.phoneNumber },
  ].filter(field => field.value !== '');
}

/** The message of "Send a copy". A health record names its subject, whom the recipient must know. */
export function buildCopyText(record: RecordRow, viewer: RecordViewer): string {
  const { title, area, subjectId, renewalDate, body } = record;
  const heading = [
    title,
    area === 'health' && t('detail.forPerson', { name: getPersonName(viewer.persons, subjectId) }),
    ...listRecordFields(record).map(field => t('copy.line', field)),
    renewalDate &&
      t('copy.line', { label: t('fields.renewalDate'), value: formatDateWithYear(renewalDate) }),
  ];
  return `${heading.filter(Boolean).join('\n')}\n\n${body}`.trim();
}
