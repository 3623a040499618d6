import { buildAllDayPeriod, buildTimedPeriod } from '../../../dev/harness/events';
import { buildEvent } from '../../../dev/storybook/calendarFixtures';
import { findEventOccurrence, listEventOccurrences } from '../occurrences';
import { buildYearlyRule, resolveSchedule } from '../schedule';

function listOccurrences(fields, fromDate, toDate, timezone = 'Australia/Sydney') {
  return listEventOccurrences([buildEvent('Event', fields)], { fromDate, toDate, timezone });
}

describe('a weekly event at 16:00 in Sydney', () => {
  const fields = { ...buildTimedPeriod('2027-01-11', '16:00', '16:30'), rrule: 'FREQ=WEEKLY' };

  it.each([
    ['ends', '2027-03-29', '2027-04-05', ['2027-03-29T05:00:00.000Z', '2027-04-05T06:00:00.000Z']],
    [
      'starts',
      '2027-09-27',
      '2027-10-04',
      ['2027-09-27T06:00:00.000Z', '2027-10-04T05:00:00.000Z'],
    ],
  ])(
    'keeps its local time when daylight saving %s',
    (_change, fromDate, toDate, expectedStarts) => {
      expect(listOccurrences(fields, fromDate, toDate).map(({ start }) => start)).toEqual(
        expectedStarts,
      );
    },
  );

  it('resolves a link to a deleted date to the next one', () => {
    const event = buildEvent('Event', { ...fields, excludedDates: ['2027-01-18'] });
    expect(findEventOccurrence(event, '2027-01-18', event.timezone).date).toBe('2027-01-25');
  });
});

describe('a night shift', () => {
  const fields = { ...buildTimedPeriod('2027-01-09', '22:00', '06:00'), rrule: 'FREQ=WEEKLY' };

  it('is listed on the morning on which it ends', () => {
    expect(listOccurrences(fields, '2027-01-17', '2027-01-17')).toMatchObject([
      { firstDate: '2027-01-16', lastDate: '2027-01-17' },
    ]);
  });

  it('lasts nine hours when the clocks go back', () => {
    expect(listOccurrences(fields, '2027-04-03', '2027-04-03')).toMatchObject([
      { start: '2027-04-03T11:00:00.000Z', end: '2027-04-03T20:00:00.000Z' },
    ]);
  });

  it('does not reach the next day when it ends at midnight', () => {
    expect(
      listOccurrences(buildTimedPeriod('2027-01-09', '18:00', '00:00'), '2027-01-10', '2027-01-10'),
    ).toEqual([]);
  });
});

it('puts a 29 February birthday on 28 February in a common year', () => {
  const fields = { ...buildAllDayPeriod('2024-02-29'), rrule: buildYearlyRule('2024-02-29') };
  expect(listOccurrences(fields, '2027-01-01', '2028-12-31').map(({ date }) => date)).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
});

it.each(['Australia/Perth', 'Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'keeps an all-day event on its date in %s',
  timezone => {
    expect(
      listOccurrences(buildAllDayPeriod('2027-11-15'), '2027-11-01', '2027-11-30', timezone),
    ).toMatchObject([{ firstDate: '2027-11-15', lastDate: '2027-11-15' }]);
  },
);

it("lists a timed event on its date in the viewer's zone", () => {
  const fields = buildTimedPeriod('2027-11-15', '01:00', '02:00');
  expect(listOccurrences(fields, '2027-11-14', '2027-11-14', 'Australia/Perth')).toMatchObject([
    { date: '2027-11-15', firstDate: '2027-11-14' },
  ]);
});

it('lists the last occurrence of an ended series while it still runs', () => {
  const fields = {
    ...buildAllDayPeriod('2027-01-25', '2027-02-08'),
    rrule: 'FREQ=MONTHLY;UNTIL=20270225',
  };
  expect(listOccurrences(fields, '2027-03-10', '2027-03-31')).toMatchObject([
    { firstDate: '2027-02-25', lastDate: '2027-03-11' },
  ]);
});

it.each([
  ['2027-11-15T00:00:00.000Z', '2027-11-15T00:00:00.000Z'],
  ['2027-11-15T00:00:00.000Z', '2027-11-15T23:59:59.000Z'],
  ['2027-11-14T13:00:00.000Z', '2027-11-15T13:00:00.000Z'],
])('stores the all-day period from %s to %s as one date', (start, end) => {
  expect(resolveSchedule(buildEvent('Event', { allDay: true, start, end }))).toMatchObject({
    start: '2027-11-15',
    end: '2027-11-15',
  });
});

it('starts a fortnightly event on its first matching date', () => {
  const event = buildEvent('Event', {
    ...buildAllDayPeriod('2027-02-07'),
    rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU',
  });
  expect(resolveSchedule(event).start).toBe('2027-02-09');
});
