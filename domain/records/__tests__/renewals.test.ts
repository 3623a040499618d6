import { calculateNextRenewalDate, sortRecords } from '../renewals';

it('sorts lapsed and upcoming renewals by date before the other records by title', () => {
  const records = [
    { title: 'Boat licence', renewalDate: '2027-03-13' },
    { title: 'air fryer', renewalDate: null },
    { title: 'Car insurance', renewalDate: '2027-03-12' },
    { title: 'Rego', renewalDate: '2026-12-01' },
  ];
  expect(sortRecords(records, '2027-01-11').map(record => record.title)).toEqual([
    'Rego',
    'Car insurance',
    'air fryer',
    'Boat licence',
  ]);
});

it.each([
  ['2027-01-18', 12, '2028-01-18'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-04', 12, '2028-01-04'],
  ['2025-06-30', 12, '2028-01-11'],
])('on 2027-01-11 extends %s by %i months to %s', (renewalDate, monthCount, expectedDate) => {
  expect(calculateNextRenewalDate(renewalDate, monthCount, '2027-01-11')).toBe(expectedDate);
});
