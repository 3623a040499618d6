import fc from 'fast-check';
import { RRule } from 'rrule';
import { addDays, toUtcDate, toUtcMidnight } from '../../dates/calendarDates';
import { expandFixedPeriodRule } from '../fixedPeriodRules';

const dateArbitrary = fc.nat(200).map(dayCount => addDays('2026-11-01', dayCount));

const ruleArbitrary = fc
  .tuple(
    fc.oneof(
      fc.constantFrom('DAILY', 'WEEKLY'),
      fc
        .shuffledSubarray(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'], { minLength: 1 })
        .map(codes => `WEEKLY;BYDAY=${codes.join()}`),
    ),
    fc.integer({ min: 1, max: 5 }),
    fc.oneof(
      fc.constant(''),
      fc.integer({ min: 1, max: 40 }).map(count => `;COUNT=${count}`),
      dateArbitrary.map(date => `;UNTIL=${date.replaceAll('-', '')}`),
    ),
  )
  .map(([frequency, interval, end]) => `FREQ=${frequency};INTERVAL=${interval}${end}`);

it('gives the same dates as the rrule library', () => {
  const property = fc.property(
    ruleArbitrary,
    dateArbitrary,
    dateArbitrary,
    fc.nat(60),
    (rrule, startDate, fromDate, dayCount) => {
      const toDate = addDays(fromDate, dayCount);
      const rule = new RRule({ ...RRule.parseString(rrule), dtstart: toUtcMidnight(startDate) });
      const expectedDates = rule
        .between(toUtcMidnight(fromDate), toUtcMidnight(toDate), true)
        .map(toUtcDate);
      expect(expandFixedPeriodRule(rrule, startDate, fromDate, toDate)).toEqual(expectedDates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});
