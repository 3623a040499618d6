import { compareStrings } from '../core/lists';
import { addDays, addMonths } from '../dates/calendarDates';
import type { RecordRow } from './rows';

const UPCOMING_DAY_COUNT = 60;

/** Returns a test for a record whose renewal has lapsed or is upcoming. */
export function createRenewalDuePredicate(today: string): (record: RecordRow) => boolean {
  const lastUpcomingDate = addDays(today, UPCOMING_DAY_COUNT);
  return ({ renewalDate }) => renewalDate !== null && renewalDate <= lastUpcomingDate;
}

/** Lapsed and upcoming renewals come first, by date. The other records follow by title. */
export function sortRecords(records: readonly RecordRow[], today: string): RecordRow[] {
  const isRenewalDue = createRenewalDuePredicate(today);
  const collator = new Intl.Collator('en-AU');
  const recordsByTitle = [...records].sort((left, right) =>
    collator.compare(left.title, right.title),
  );
  return [
    ...recordsByTitle
      .filter(isRenewalDue)
      .sort((left, right) => compareStrings(left.renewalDate ?? '', right.renewalDate ?? '')),
    ...recordsByTitle.filter(record => !isRenewalDue(record)),
  ];
}

/** A term continues from `renewalDate`, or from `today` if that term would already have ended. */
export function calculateNextRenewalDate(
  renewalDate: string,
  monthCount: number,
  today: string,
): string {
  const nextDate = addMonths(renewalDate, monthCount);
  return nextDate > today ? nextDate : addMonths(today, monthCount);
}
