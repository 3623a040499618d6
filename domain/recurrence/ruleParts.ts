export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export function getRulePart(rrule: string, partName: string): string | undefined {
  const part = rrule.split(';').find(candidate => candidate.startsWith(`${partName}=`));
  return part?.slice(partName.length + 1);
}

export function getUntilDate(rrule: string): string | null {
  const until = getRulePart(rrule, 'UNTIL');
  return until === undefined
    ? null
    : `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;
}

/** The day that BYMONTHDAY specifies, where -1 is the month's last. */
export function getRuleMonthDay(rrule: string): number | null {
  const day = getRulePart(rrule, 'BYMONTHDAY')?.split(',').at(-1);
  return day === undefined ? null : Number(day);
}

/** False for a rule that has ended, and for a yearly rule whose month is outside the range. */
export function canRuleMatchRange(
  rrule: string,
  startDate: string,
  fromDate: string,
  toDate: string,
): boolean {
  if ((getUntilDate(rrule) ?? toDate) < fromDate) {
    return false;
  }
  if (getRulePart(rrule, 'FREQ') !== 'YEARLY') {
    return true;
  }
  const month = getRulePart(rrule, 'BYMONTH')?.padStart(2, '0') ?? startDate.slice(5, 7);
  const year = Number(fromDate.slice(0, 4)) + (month < fromDate.slice(5, 7) ? 1 : 0);
  return `${year}-${month}-01` <= toDate;
}

export function removeRuleEnd(rrule: string): string {
  return rrule
    .split(';')
    .filter(part => !/^(UNTIL|COUNT)=/.test(part))
    .join(';');
}
