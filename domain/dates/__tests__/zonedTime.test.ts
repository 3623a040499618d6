import { toInstant } from '../zonedTime';

it('moves a nonexistent local time forward by the daylight-saving gap', () => {
  expect(toInstant('2027-10-03', '02:30', 'Australia/Sydney')).toBe('2027-10-02T16:30:00.000Z');
});

it('takes the earlier instant for an ambiguous local time', () => {
  expect(toInstant('2027-04-04', '02:30', 'Australia/Sydney')).toBe('2027-04-03T15:30:00.000Z');
});
