import type { Tables } from '../core/tables';
import { addDays, listDates } from '../dates/calendarDates';
import { toInstant } from '../dates/zonedTime';
import { getRecordKind } from '../records/categories';
import { listScheduledDoses } from '../records/doseSchedule';
import type { RecordRow } from '../records/rows';
import type { CandidateScope, ReminderCandidate } from './reminder';

export const RENEWAL_LEAD_DAY_COUNTS = [30, 7];
const RENEWAL_REMINDER_TIME = '09:00';

function listRenewalCandidates(records: RecordRow[], scope: CandidateScope): ReminderCandidate[] {
  const candidates: ReminderCandidate[] = [];
  for (const dayCount of RENEWAL_LEAD_DAY_COUNTS) {
    const fromDate = addDays(scope.fromDate, dayCount);
    const toDate = addDays(scope.toDate, dayCount);
    for (const { id, ownerId, renewalDate } of records) {
      if (renewalDate !== null && renewalDate >= fromDate && renewalDate <= toDate) {
        candidates.push({
          kind: 'renewal',
          sourceId: id,
          sourceDate: renewalDate,
          key: `${id}/${renewalDate}/${dayCount}`,
          subjectId: ownerId,
          important: false,
          dueAt: toInstant(addDays(renewalDate, -dayCount), RENEWAL_REMINDER_TIME, scope.timezone),
        });
      }
    }
  }
  return candidates;
}

function listDoseCandidates(
  medications: RecordRow[],
  tables: Tables,
  scope: CandidateScope,
): ReminderCandidate[] {
  if (medications.length === 0) {
    return [];
  }
  const dates = listDates(scope.fromDate, scope.toDate);
  const doses = [...tables.medicationDoses.values()].filter(dose => dose.dueDate >= scope.fromDate);
  return medications.flatMap(medication =>
    dates
      .flatMap(date => listScheduledDoses(medication, doses, date))
      .filter(dose => dose.loggedDose === undefined)
      .map((dose): ReminderCandidate => ({
        kind: 'medication',
        sourceId: medication.id,
        sourceDate: dose.dueDate,
        key: dose.id,
        subjectId: medication.ownerId,
        important: true,
        dueAt: toInstant(dose.dueDate, dose.dueTime, scope.timezone),
      }))
      // A dose from before the minute of the latest edit may have been taken under the previous times.
      .filter(candidate => candidate.dueAt >= medication.updatedAt.slice(0, 16)),
  );
}

/** A record reminds its owner, or a managed owner's carer. Those it is shared with only read it. */
export function listRecordCandidates(tables: Tables, scope: CandidateScope): ReminderCandidate[] {
  const records = [...tables.records.values()].filter(record =>
    scope.subjectIds.includes(record.ownerId),
  );
  const medications = records.filter(record => getRecordKind(record) === 'medication');
  return [
    ...listRenewalCandidates(records, scope),
    ...listDoseCandidates(medications, tables, scope),
  ];
}
