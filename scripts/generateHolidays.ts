import Holidays from 'date-holidays';
import { writeFileSync } from 'node:fs';
import { compareStrings } from '../domain/core/lists';
import { REGIONS, type Region } from '../domain/crew/rows';
import { addDays, getIsoWeekday } from '../domain/dates/calendarDates';
import type { PublicHoliday } from '../domain/holidays/publicHolidays';

// Writes the bundled public holidays: the data of date-holidays, with announced changes that it lacks.

const FIRST_YEAR = 2026;
const LAST_YEAR = 2032;

const ATTRIBUTION =
  'Adapted, with corrections, from the data of date-holidays by commenthol and contributors (https://github.com/commenthol/date-holidays), under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).';

const GRAND_FINAL_NAME = 'AFL Grand Final Friday';
const LAST_PROCLAIMED_GRAND_FINAL_YEAR = 2026;
const WA_SHOW_DATES = ['2028-09-25', '2029-09-24'];

function listSourceHolidays(region: Region, year: number): PublicHoliday[] {
  return new Holidays('AU', region)
    .getHolidays(year)
    .filter(({ type, date }) => type === 'public' && date.endsWith(' 00:00:00'))
    .map(({ date, name }) => ({
      date: date.slice(0, 10),
      name: name.replace(' (substitute day)', '').replace("'", '’'),
    }));
}

function getSecondMonday(yearMonth: string): string {
  const earliestDate = `${yearMonth}-08`;
  return addDays(earliestDate, (8 - getIsoWeekday(earliestDate)) % 7);
}

function applyWesternAustralianReform(holidays: PublicHoliday[], year: number): PublicHoliday[] {
  const reformedHolidays = [
    { name: 'Labour Day', date: year === 2029 ? '2029-03-19' : getSecondMonday(`${year}-03`) },
    { name: 'King’s Birthday', date: getSecondMonday(`${year}-06`) },
    { name: 'Western Australia Day', date: getSecondMonday(`${year}-11`) },
    ...holidays
      .filter(({ name }) => name === 'Good Friday')
      .map(({ date }) => ({ name: 'Easter Saturday', date: addDays(date, 1) })),
    ...WA_SHOW_DATES.filter(date => date.startsWith(`${year}-`)).map(date => ({
      name: 'Show Day',
      date,
    })),
  ];
  const reformedNames = reformedHolidays.map(({ name }) => name);
  return [...holidays.filter(({ name }) => !reformedNames.includes(name)), ...reformedHolidays];
}

function markGrandFinalProvisional({ date, name }: PublicHoliday): PublicHoliday {
  return name === GRAND_FINAL_NAME
    ? { date: date.startsWith('2027-') ? '2027-10-01' : date, name: `${name} (provisional)` }
    : { date, name };
}

function listCorrectedHolidays(region: Region, year: number): PublicHoliday[] {
  const holidays = listSourceHolidays(region, year);
  if (region === 'NT' || region === 'SA') {
    const christmasDay = { date: `${year}-12-25`, name: 'Christmas Day' };
    return [...holidays.filter(({ date }) => date !== christmasDay.date), christmasDay];
  }
  if (region === 'WA' && year >= 2028) {
    return applyWesternAustralianReform(holidays, year);
  }
  // The additional Monday is announced for 2026 and 2027 only.
  if (region === 'NSW' && year > 2027) {
    return holidays.filter(({ date, name }) => name !== 'Anzac Day' || date.endsWith('-04-25'));
  }
  if (region === 'VIC' && year > LAST_PROCLAIMED_GRAND_FINAL_YEAR) {
    return holidays.map(markGrandFinalProvisional);
  }
  return holidays;
}

function buildNamesByDate(region: Region): Record<string, string> {
  const namesByDate: Record<string, string> = {};
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    const holidays = listCorrectedHolidays(region, year).sort((left, right) =>
      compareStrings(left.date, right.date),
    );
    const earlierNames = new Set<string>();
    for (const { date, name } of holidays) {
      namesByDate[date] = earlierNames.has(name) ? `${name} (additional day)` : name;
      earlierNames.add(name);
    }
  }
  return namesByDate;
}

const regions = Object.fromEntries(REGIONS.map(region => [region, buildNamesByDate(region)]));
writeFileSync(
  'domain/holidays/australia.json',
  `${JSON.stringify({ attribution: ATTRIBUTION, lastYear: LAST_YEAR, regions }, null, 2)}\n`,
);
