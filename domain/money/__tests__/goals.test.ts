import { calculateWeeklyCents } from '../goals';

it.each([
  ['2027-02-01', 0, 3_334],
  ['2027-01-11', 4_000, 6_000],
  ['2027-01-10', 0, null],
  ['2027-02-01', 10_000, null],
  [null, 0, null],
])(
  'for $100 by %s with %i cents saved, suggests %s cents a week',
  (targetDate, savedCents, expectedCents) => {
    expect(
      calculateWeeklyCents({ targetDate, savedCents, targetCents: 10_000 }, '2027-01-11'),
    ).toBe(expectedCents);
  },
);
