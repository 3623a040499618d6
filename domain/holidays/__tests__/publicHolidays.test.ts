import { REGIONS } from '../../crew/rows';
import { listPublicHolidays } from '../publicHolidays';

function findHolidayName(region, date) {
  const holidays = listPublicHolidays({ country: 'AU', region, year: Number(date.slice(0, 4)) });
  return holidays.find(holiday => holiday.date === date)?.name;
}

it.each(REGIONS)('covers %s from 2026 to 2032', region => {
  expect([findHolidayName(region, '2026-01-01'), findHolidayName(region, '2032-12-25')]).toEqual([
    'New Year’s Day',
    'Christmas Day',
  ]);
});

it.each([
  ['SA', '2027-12-25', 'Christmas Day'],
  ['NT', '2027-12-27', 'Christmas Day (additional day)'],
  ['SA', '2027-12-24', undefined],
  ['WA', '2027-03-01', 'Labour Day'],
  ['WA', '2028-03-13', 'Labour Day'],
  ['WA', '2029-03-19', 'Labour Day'],
  ['WA', '2028-04-15', 'Easter Saturday'],
  ['WA', '2029-09-24', 'Show Day'],
  ['WA', '2028-11-13', 'Western Australia Day'],
  ['NSW', '2027-04-26', 'Anzac Day (additional day)'],
  ['NSW', '2032-04-26', undefined],
  ['VIC', '2027-10-01', 'AFL Grand Final Friday (provisional)'],
])('gives %s on %s the name %s', (region, date, expectedName) => {
  expect(findHolidayName(region, date)).toBe(expectedName);
});

it.each([
  { country: 'NZ', region: 'NSW', year: 2027 },
  { country: 'AU', region: null, year: 2027 },
  { country: 'AU', region: 'NSW', year: 2033 },
])('lists nothing for %j', query => {
  expect(listPublicHolidays(query)).toEqual([]);
});
