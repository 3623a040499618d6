import fc from 'fast-check';
import { toInstant } from '../../dates/zonedTime';
import { applyQuietHours, calculateDeliveryTime } from '../quietHours';

const DEFAULTS = {
  date: '2027-01-11',
  time: '23:00',
  timezone: 'Australia/Sydney',
  quietStart: '22:00',
  quietEnd: '07:00',
  important: false,
  allowImportant: true,
};

it.each([
  ['delivers on time before quiet hours', { time: '21:59' }, '2027-01-11T10:59'],
  ['holds a reminder at quietStart', { time: '22:00' }, '2027-01-11T20:00'],
  ['holds a reminder after midnight until the same morning', { time: '06:59' }, '2027-01-10T20:00'],
  ['delivers on time at quietEnd', { time: '07:00' }, '2027-01-10T20:00'],
  ['lets an important reminder through', { important: true }, '2027-01-11T12:00'],
  [
    'holds an important reminder without allowImportant',
    { important: true, allowImportant: false },
    '2027-01-11T20:00',
  ],
  [
    'has no quiet hours when both bounds are equal',
    { quietStart: '23:00', quietEnd: '23:00' },
    '2027-01-11T12:00',
  ],
  [
    'holds within one day',
    { time: '13:30', quietStart: '13:00', quietEnd: '15:00' },
    '2027-01-11T04:00',
  ],
  ['holds across the end of daylight saving', { date: '2027-04-03' }, '2027-04-03T21:00'],
  ['holds across the start of daylight saving', { date: '2027-10-02' }, '2027-10-02T20:00'],
  [
    'moves a nonexistent quietEnd forward',
    { date: '2027-10-02', quietEnd: '02:30' },
    '2027-10-02T16:30',
  ],
  [
    'takes the earlier of an ambiguous quietEnd',
    { date: '2027-04-03', quietEnd: '02:30' },
    '2027-04-03T15:30',
  ],
  [
    'holds a nonexistent time that moves into quiet hours',
    { date: '2027-10-03', time: '02:30', quietStart: '03:00' },
    '2027-10-02T20:00',
  ],
  [
    'uses Adelaide standard time',
    { date: '2027-09-28', time: '18:00', timezone: 'Australia/Adelaide' },
    '2027-09-28T08:30',
  ],
  [
    'uses Adelaide daylight time',
    { date: '2027-10-05', time: '18:00', timezone: 'Australia/Adelaide' },
    '2027-10-05T07:30',
  ],
])('%s', (_title, overrides, expectedMinute) => {
  expect(calculateDeliveryTime({ ...DEFAULTS, ...overrides })).toBe(`${expectedMinute}:00.000Z`);
});

it('does not deliver early during the repeated hour', () => {
  expect(applyQuietHours('2027-04-03T16:15:00.000Z', { ...DEFAULTS, quietEnd: '02:30' })).toBe(
    '2027-04-03T16:15:00.000Z',
  );
});

it('holds any reminder for 0 to 25 hours around a daylight-saving change', () => {
  const time = fc.nat(1_439).map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
  const date = fc.constantFrom('2027-04-03', '2027-04-04', '2027-10-02', '2027-10-03');
  fc.assert(
    fc.property(fc.record({ date, time, quietStart: time, quietEnd: time }), input => {
      const dueAt = toInstant(input.date, input.time, DEFAULTS.timezone);
      const delayMs =
        Date.parse(calculateDeliveryTime({ ...DEFAULTS, ...input })) - Date.parse(dueAt);
      expect(delayMs).toBeGreaterThanOrEqual(0);
      expect(delayMs).toBeLessThan(25 * 3_600_000);
    }),
    { seed: 9, numRuns: 500 },
  );
});
