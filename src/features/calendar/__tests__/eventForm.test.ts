import { WEEKLY_EVENT } from '../../../../dev/storybook/calendarFixtures';
import {
  buildNewEventValues,
  buildStoredEventValues,
  eventFormSchema,
  pickEventChanges,
} from '../eventForm';
import {
  changeEndTime,
  changeNewEventType,
  changeStartDate,
  changeStartTime,
} from '../scheduleChanges';

const NEW_VALUES = buildNewEventValues('2027-01-11', 'Australia/Sydney');
const WEEKLY_VALUES = buildStoredEventValues(WEEKLY_EVENT);

it('keeps the duration when the start time changes', () => {
  expect(changeStartTime(NEW_VALUES, '23:30')).toEqual({
    startTime: '23:30',
    endDate: '2027-01-12',
    endTime: '00:30',
  });
});

it('ends a shift on the next day when its end time precedes its start time', () => {
  expect(changeEndTime({ ...NEW_VALUES, type: 'shift' }, '06:00').endDate).toBe('2027-01-12');
});

it("reports an activity's end time that precedes its start time", () => {
  const { error } = eventFormSchema.safeParse({
    ...WEEKLY_VALUES,
    ...changeEndTime(WEEKLY_VALUES, '06:00'),
  });
  expect(error.issues).toMatchObject([{ path: ['endTime'], params: { code: 'end_before_start' } }]);
});

it("moves a weekly event to the new start date's weekday", () => {
  expect(changeStartDate(WEEKLY_VALUES, '2027-01-13')).toEqual({
    startDate: '2027-01-13',
    endDate: '2027-01-13',
    rrule: 'FREQ=WEEKLY;BYDAY=WE',
  });
});

it('repeats a birthday that is moved to 29 February on the last day of February', () => {
  const values = { ...NEW_VALUES, ...changeNewEventType(NEW_VALUES, 'birthday') };
  expect(changeStartDate(values, '2024-02-29').rrule).toBe('FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1');
});

it('sends only a changed title', () => {
  expect(pickEventChanges(WEEKLY_VALUES, { ...WEEKLY_VALUES, title: 'Diving' })).toEqual({
    title: 'Diving',
  });
});

it('sends the whole period when its end changes', () => {
  expect(pickEventChanges(WEEKLY_VALUES, { ...WEEKLY_VALUES, endTime: '17:00' })).toEqual({
    allDay: false,
    start: '2027-01-11T05:00:00.000Z',
    end: '2027-01-11T06:00:00.000Z',
  });
});
