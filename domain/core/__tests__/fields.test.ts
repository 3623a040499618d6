import { instantSchema, titleSchema } from '../fields';

it('trims a title', () => {
  expect(titleSchema.parse('  Feed the dog\n')).toBe('Feed the dog');
});

it('counts the length of a title in code points', () => {
  expect(titleSchema.safeParse('🐕'.repeat(120)).success).toBe(true);
});

it.each([
  ['only spaces', '   '],
  ['121 code points', 'x'.repeat(121)],
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\ud83d'],
])('refuses a title with %s', (_description, title) => {
  expect(titleSchema.safeParse(title).success).toBe(false);
});

it('normalises an instant to UTC with milliseconds', () => {
  expect(instantSchema.parse('2027-01-11T09:00:00+11:00')).toBe('2027-01-10T22:00:00.000Z');
});
