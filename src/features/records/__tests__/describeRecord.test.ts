import { MIA, SAM, TODAY } from '../../../../dev/storybook/fixtures';
import { CAR_INSURANCE, INHALER, VIEWER } from '../../../../dev/storybook/recordFixtures';
import { buildCopyText, describeAudience, listRenewalBadges } from '../describeRecord';

it.each([
  ['2026-06-30', ['Lapsed Tue 30 Jun 2026']],
  ['2027-01-08', ['Lapsed 3 days ago']],
  ['2027-01-11', ['Renew today']],
  ['2027-01-18', ['Renew in 7 days']],
  ['2027-06-30', []],
])('labels a renewal on %s as %j', (renewalDate, expectedLabels) => {
  const badges = listRenewalBadges({ ...CAR_INSURANCE, renewalDate }, TODAY);
  expect(badges.map(badge => badge.label)).toEqual(expectedLabels);
});

it('omits a removed person from the audience', () => {
  const persons = new Map(VIEWER.persons).set(MIA.id, {
    ...MIA,
    removedAt: '2027-01-01T00:00:00.000Z',
  });
  const audience = { sharedWith: [MIA.id, SAM.id], isSharedWithHousehold: false };
  expect(describeAudience(audience, { ...VIEWER, persons })).toBe('Shared with Sam');
});

it("names a medication's subject, dose and times in its copy", () => {
  expect(buildCopyText(INHALER, VIEWER)).toBe(
    'Preventer inhaler\nFor Leo\nDose: 1 puff\nDaily times: 7:30 am and 7:00 pm\n\nUse the spacer.',
  );
});
