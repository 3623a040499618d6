import { isItemChecked, splitItemLines } from '../checklist';

it('keeps a tick cleared when it precedes the reset', () => {
  expect(isItemChecked('2027-01-11T01:00:00.000Z', '2027-01-11T02:00:00.000Z')).toBe(false);
});

it('counts a tick that follows the reset', () => {
  expect(isItemChecked('2027-01-11T03:00:00.000Z', '2027-01-11T02:00:00.000Z')).toBe(true);
});

it('removes blank lines and list markers from pasted text', () => {
  expect(splitItemLines('- Milk\r\n\r\n2. Bread\n- [ ] Eggs\n• Gas ')).toEqual([
    'Milk',
    'Bread',
    'Eggs',
    'Gas',
  ]);
});

it('keeps a leading quantity', () => {
  expect(splitItemLines('1.5 L milk\n15 amp lead')).toEqual(['1.5 L milk', '15 amp lead']);
});
