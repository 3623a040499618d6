import { formatDateRange, formatList, formatLongDate, formatTime } from '../format';

const TODAY = '2027-01-11';

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['18:30', '6:30 pm'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

it('adds the year to a date outside the current year', () => {
  expect(formatLongDate('2028-02-29', TODAY)).toBe('Tuesday 29 February 2028');
});

it.each([
  ['2027-01-15', '2027-01-22', '15 – 22 January'],
  ['2027-01-30', '2027-02-02', '30 January – 2 February'],
  ['2027-12-28', '2028-01-03', '28 December 2027 – 3 January 2028'],
])('formats the range from %s to %s as %s', (fromDate, toDate, expectedText) => {
  expect(formatDateRange(fromDate, toDate, TODAY)).toBe(expectedText);
});

it('joins a list with commas and a final "and"', () => {
  expect(formatList(['Sam', 'Jo', 'Mia'])).toBe('Sam, Jo and Mia');
});
