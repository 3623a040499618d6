import { buildFormValues, recurrenceFormSchema } from '../recurrenceForm';

const WEEKLY_VALUES = buildFormValues(
  { rrule: 'FREQ=WEEKLY', startDate: '2027-01-11' },
  '2027-01-11',
);

it.each([
  [{ intervalText: '' }, 'intervalText'],
  [{ intervalText: '1.5' }, 'intervalText'],
  [{ intervalText: '100' }, 'intervalText'],
  [{ weekdays: [] }, 'weekdays'],
  [{ endType: 'afterCount', countText: '0' }, 'countText'],
  [{ endType: 'onDate', endDate: '2027-01-12', weekdays: [5] }, 'endDate'],
])('reports %j under %s', (changes, expectedFieldName) => {
  const { error } = recurrenceFormSchema.safeParse({ ...WEEKLY_VALUES, ...changes });
  expect(error.issues.map(issue => issue.path)).toEqual([[expectedFieldName]]);
});

it('ignores an invalid count that the ending hides', () => {
  const recurrence = recurrenceFormSchema.parse({
    ...WEEKLY_VALUES,
    intervalText: ' 02 ',
    countText: '',
  });
  expect(recurrence.rrule).toBe('FREQ=WEEKLY;INTERVAL=2;BYDAY=MO');
});
