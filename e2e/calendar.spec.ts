import { addEvent } from '../dev/harness/events';
import { createOwner, createTestHousehold } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { addRecord } from '../dev/harness/records';
import { buildTripInput } from '../dev/harness/travelInputs';
import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pickDateOrTime,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function startNewEvent(phone, title) {
  await openTab(phone, 'Calendar');
  await tapButton(phone, 'Add event');
  await fillField(phone, 'Title', title);
}

test("a shared event reaches the Owner's phone, and leaves it when made private", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await openTab(ownerPhone, 'Calendar');
  await startNewEvent(phone, 'Dentist');
  await tapButton(phone, 'Save event');
  await expect(getButton(ownerPhone, 'Dentist, 9:00 – 10:00 am')).toBeVisible();

  await tapButton(phone, 'Dentist');
  await tapButton(phone, 'Who can see this');
  await chooseOption(phone, 'Only me');
  await tapDialogButton(phone, 'Save');
  await expect(ownerPhone.getByText('Nothing on this day.')).toBeVisible();
});

test('one date and then the later dates of a series change offline, and sync', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await addEvent(owner, { title: 'Swimming', rrule: 'FREQ=WEEKLY;COUNT=5' });
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await openTab(phone, 'Calendar');
  await setDeviceState(phone, { isOnline: false });
  for (const [day, scope, title] of [
    ['Monday 18 January', 'Only this date', 'Swimming carnival'],
    ['Monday 25 January', 'This and later dates', 'Swimming squad'],
  ]) {
    await tapButton(phone, day);
    await tapButton(phone, 'Swimming');
    await tapButton(phone, 'Edit');
    await tapDialogButton(phone, scope);
    await fillField(phone, 'Title', title);
    await tapButton(phone, 'Save event');
    await expect(phone.getByRole('heading', { name: title })).toBeVisible();
    await tapButton(phone, 'Back');
  }
  await tapButton(phone, 'Next month');
  await tapButton(phone, 'Swimming squad');
  await tapButton(phone, 'Delete event');
  await tapDialogButton(phone, 'Only this date');
  await tapDialogButton(phone, 'Delete event');
  await expect(phone.getByText('Nothing on this day.')).toBeVisible();

  await setDeviceState(phone, { isOnline: true });
  await openTab(ownerPhone, 'Calendar');
  await openTab(ownerPhone, 'Agenda');
  await expect(getButton(ownerPhone, 'Swimming squad')).toHaveCount(2);
  await expect(getButton(ownerPhone, 'Swimming carnival')).toHaveCount(1);
  await expect(getButton(ownerPhone, 'Swimming')).toHaveCount(1);
});

test('an end before its start is explained, but a shift runs overnight', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createOwner(server));
  await startNewEvent(phone, 'Ward 4');
  await pickDateOrTime(phone, 'Start date', '2027-02-02');
  await pickDateOrTime(phone, 'Start time', '22:00');
  await pickDateOrTime(phone, 'End time', '06:00');
  await tapButton(phone, 'Save event');
  await expect(phone.getByText('The end can’t be before the start.')).toBeVisible();

  await chooseOption(phone, 'Shift');
  await tapButton(phone, 'Save event');
  await tapButton(phone, 'Wednesday 3 February');
  await expect(getButton(phone, 'Ward 4, Until 6:00 am')).toBeVisible();
});

test('a swipe changes the month, and Today returns', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await openTab(phone, 'Calendar');
  await getButton(phone, 'Sunday 17 January').dragTo(getButton(phone, 'Tuesday 12 January'), {
    steps: 8,
  });
  await expect(phone.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await tapButton(phone, 'Today');
  await expect(phone.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('the holiday overlay can be switched off', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await openTab(phone, 'Calendar');
  await tapButton(phone, 'Tuesday 26 January');
  await expect(phone.getByText('Australia Day')).toBeVisible();
  await phone.getByRole('switch', { name: 'Public holidays' }).click();
  await expect(phone.getByText('Australia Day')).toBeHidden();
});

test('a trip opens from This Week, and saving it offers Away', async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate(
    'createTrip',
    buildTripInput({ travellerIds: [owner.personId, member.personId] }),
  );
  await addRecord(owner, { area: 'records', title: 'Rego', renewalDate: '2027-01-13' });
  const phone = await openPhone(owner);
  await expect(getButton(phone, 'Rego, Renewal due')).toBeVisible();
  await tapButton(phone, 'Flinders Ranges, Trip starts');
  await tapButton(phone, 'Edit trip');
  await pickDateOrTime(phone, 'Back home', '2027-01-20');
  await tapButton(phone, 'Save trip');
  await tapDialogButton(phone, 'Jo');
  await tapButton(phone, 'Next');
  await tapButton(phone, 'Save cover');
  await tapDialogButton(phone, 'Mark away and skip tasks');
  await tapButton(phone, 'Back');
  await openTab(phone, 'Calendar');
  await tapButton(phone, 'Wednesday 20 January');
  await expect(getButton(phone, /^(Sam|Jo) is away, 15 – 20 January/)).toHaveCount(2);
});
