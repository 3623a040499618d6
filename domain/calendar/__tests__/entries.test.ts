import { buildAllDayPeriod } from '../../../dev/harness/events';
import { buildEvent, PRIVATE_EVENT, WEEKLY_EVENT } from '../../../dev/storybook/calendarFixtures';
import { JO, LEO, TIMEZONE, TODAY } from '../../../dev/storybook/fixtures';
import { createTables } from '../../core/tables';
import { buildCalendarEntries, buildWeekEntries } from '../entries';
import { getMonthRange, listMonthWeeks } from '../months';

const QUERY = { ...getMonthRange(TODAY), timezone: TIMEZONE, personId: null };
const TABLES = createTables({
  events: [WEEKLY_EVENT, PRIVATE_EVENT, buildEvent('Pupil-free day', buildAllDayPeriod(TODAY))],
  trips: [{ id: 'trip', startDate: '2027-01-24', endDate: '2027-02-02', travellerIds: [JO.id] }],
  absences: [{ id: 'absence', from: '2027-01-24', to: '2027-01-26', personId: JO.id }],
  records: [{ id: 'record', renewalDate: '2027-01-26', subjectId: JO.id }],
});

function listLabels(entriesByDate, date) {
  return entriesByDate.get(date).map(entry => entry.occurrence?.event.title ?? entry.kind);
}

it('orders a day by time, with all-day events first', () => {
  expect(listLabels(buildCalendarEntries(TABLES, QUERY, null), TODAY)).toEqual([
    'Pupil-free day',
    'Dentist',
    'Swimming lesson',
  ]);
});

it('filters by the persons whom an event is for', () => {
  expect(
    listLabels(buildCalendarEntries(TABLES, { ...QUERY, personId: LEO.id }, null), TODAY),
  ).toEqual(['Swimming lesson']);
});

it('lists holidays, trips and absences on the calendar', () => {
  expect(
    listLabels(buildCalendarEntries(TABLES, QUERY, { country: 'AU', region: 'NSW' }), '2027-01-26'),
  ).toEqual(['holiday', 'trip', 'absence']);
});

it("lists renewals and only a trip's departure on This Week", () => {
  const entriesByDate = buildWeekEntries(TABLES, QUERY);
  expect([
    listLabels(entriesByDate, '2027-01-24'),
    listLabels(entriesByDate, '2027-01-26'),
  ]).toEqual([['trip'], ['renewal']]);
});

it('starts the weeks of a month on Monday', () => {
  expect(listMonthWeeks('2027-08-15').map(week => week[0])).toEqual([
    null,
    '2027-08-02',
    '2027-08-09',
    '2027-08-16',
    '2027-08-23',
    '2027-08-30',
  ]);
});
