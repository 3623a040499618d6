import { describeNextDates, describeRecurrence } from '../describeRecurrence';

it.each([
  [null, '2027-01-11', 'Doesn’t repeat'],
  ['FREQ=DAILY;INTERVAL=2;COUNT=5', '2027-01-11', 'Every 2 days, 5 times'],
  ['FREQ=WEEKLY', '2027-01-17', 'Every Sunday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-01-11', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,TU', '2027-01-11', 'Every 2 weeks on Tuesday and Friday'],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '2027-02-28', 'Every month on the 30th'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31', 'Every month on the last day'],
  ['FREQ=MONTHLY;INTERVAL=3;BYDAY=2MO', '2027-01-01', 'Every 3 months on the 2nd Monday'],
  ['FREQ=YEARLY;UNTIL=20300630', '2027-01-11', 'Every year on 11 January, until 30 June 2030'],
])('describes %s from %s as "%s"', (rrule, startDate, expectedText) => {
  expect(describeRecurrence({ rrule, startDate })).toBe(expectedText);
});

it.each([
  ['FREQ=WEEKLY', '2027-01-04', 'Next: 11, 18 and 25 Jan'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU', '2027-02-07', 'Next: 9, 23 Feb and 9 Mar'],
  ['FREQ=YEARLY', '2027-03-01', 'Next: 1 Mar 2027, 1 Mar 2028 and 1 Mar 2029'],
  ['FREQ=DAILY;COUNT=2', '2027-01-04', 'No more dates'],
])('lists the next dates of %s from %s as "%s"', (rrule, startDate, expectedText) => {
  expect(describeNextDates({ rrule, startDate }, '2027-01-11', '2027-01-11')).toBe(expectedText);
});

it.each([
  ['2027-01-20', 'Next: 11, 21 and 22 Jan'],
  [null, 'Next: 11 Jan'],
])('omits the dates of a pause from 2027-01-12 until %s', (pausedUntil, expectedText) => {
  const recurrence = { rrule: 'FREQ=DAILY', startDate: '2027-01-04' };
  const pause = { pausedFrom: '2027-01-12', pausedUntil };
  expect(describeNextDates(recurrence, '2027-01-11', '2027-01-11', pause)).toBe(expectedText);
});
