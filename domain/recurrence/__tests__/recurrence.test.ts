import fc from 'fast-check';
import { RRule } from 'rrule';
import { addDays, toUtcDate, toUtcMidnight } from '../../dates/calendarDates';
import { expandRecurrence, getDateIndex, listNextDates } from '../expandRecurrence';
import { buildRecurrenceRule, parseRecurrenceRule } from '../recurrenceRule';
import { recurrenceRuleSchema } from '../supportedRules';

const BASE_PATTERN = {
  interval: 1,
  weekdays: [],
  monthlyMode: 'dayOfMonth',
  end: { type: 'never' },
};

function expandPattern(pattern, startDate, fromDate, toDate) {
  return expandRecurrence({
    ...buildRecurrenceRule({ ...BASE_PATTERN, ...pattern }, startDate),
    fromDate,
    toDate,
  });
}

const dateArbitrary = fc.nat(3_000).map(dayCount => addDays('2022-01-01', dayCount));
const patternArbitrary = fc.record({
  frequency: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
  interval: fc.integer({ min: 1, max: 5 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  monthlyMode: fc.constantFrom('dayOfMonth', 'nthWeekday', 'lastWeekday'),
  end: fc.constantFrom(
    { type: 'never' },
    { type: 'afterCount', count: 40 },
    { type: 'onDate', date: '2029-06-30' },
  ),
});

it('clamps a monthly rule to the end of February and returns afterwards', () => {
  expect(expandPattern({ frequency: 'monthly' }, '2027-01-30', '2027-01-01', '2027-03-31')).toEqual(
    ['2027-01-30', '2027-02-28', '2027-03-30'],
  );
});

it('moves 29 February to the 28th outside leap years', () => {
  expect(expandPattern({ frequency: 'yearly' }, '2024-02-29', '2027-01-01', '2028-12-31')).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
});

it('starts a fortnightly rule on its first matching date', () => {
  const pattern = { frequency: 'weekly', interval: 2, weekdays: [2] };
  expect(expandPattern(pattern, '2027-02-07', '2027-02-01', '2027-03-10')).toEqual([
    '2027-02-09',
    '2027-02-23',
    '2027-03-09',
  ]);
});

it('skips short months for a plain monthly rule, however old it is', () => {
  const range = {
    rrule: 'FREQ=MONTHLY',
    startDate: '2020-01-31',
    fromDate: '2027-04-01',
    toDate: '2027-07-31',
  };
  expect(expandRecurrence(range)).toEqual(['2027-05-31', '2027-07-31']);
});

it('lists the next three dates', () => {
  const rule = { rrule: 'FREQ=WEEKLY;BYDAY=MO', startDate: '2026-01-05', fromDate: '2027-01-11' };
  expect(listNextDates(rule, 3)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
});

it('gives the same dates as expansion from the original start', () => {
  const property = fc.property(
    patternArbitrary,
    dateArbitrary,
    dateArbitrary,
    (pattern, chosenDate, fromDate) => {
      const { rrule, startDate } = buildRecurrenceRule(pattern, chosenDate);
      const toDate = addDays(fromDate, 400);
      const expectedDates = new RRule({
        ...RRule.parseString(rrule),
        dtstart: toUtcMidnight(startDate),
      })
        .between(toUtcMidnight(fromDate), toUtcMidnight(toDate), true)
        .map(toUtcDate);
      expect(expandRecurrence({ rrule, startDate, fromDate, toDate })).toEqual(expectedDates);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('accepts and parses every rule that it builds', () => {
  const property = fc.property(patternArbitrary, dateArbitrary, (pattern, chosenDate) => {
    const rule = buildRecurrenceRule(pattern, chosenDate);
    expect(
      buildRecurrenceRule(
        parseRecurrenceRule(recurrenceRuleSchema.parse(rule.rrule)),
        rule.startDate,
      ),
    ).toEqual(rule);
  });
  fc.assert(property, { seed: 2 });
});

it.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=SECONDLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;UNTIL=20270230',
  'FREQ=DAILY;FREQ=HOURLY',
  '',
])('refuses the unsupported rule "%s"', rrule => {
  expect(recurrenceRuleSchema.safeParse(rrule).success).toBe(false);
});

it('gives each date its index in the full expansion', () => {
  const property = fc.property(patternArbitrary, dateArbitrary, (pattern, startDate) => {
    const { rrule } = buildRecurrenceRule(pattern, startDate);
    const dates = listNextDates({ rrule, startDate, fromDate: startDate }, 12);
    expect(dates.map(date => getDateIndex({ rrule, startDate }, date))).toEqual([...dates.keys()]);
  });
  fc.assert(property, { seed: 3 });
});
