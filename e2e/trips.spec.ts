import { createOwner, createTestHousehold, setSubscription } from '../dev/harness/households';
import { getDeviceState, setDeviceState } from '../dev/harness/phonePage';
import { buildTripInput, buildTripStayInput } from '../dev/harness/travelInputs';
import { createId } from '../domain/core/ids';
import { addDays } from '../domain/dates/calendarDates';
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
import { getCheckbox, openTrip, tickItem } from './support/travelActions';

async function createOwnerWithTrip(server, overrides = {}) {
  const owner = await createOwner(server);
  const trip = buildTripInput(overrides);
  await owner.mutate('createTrip', trip);
  return { owner, tripId: trip.id };
}

async function addPaidStay(phone) {
  await openTab(phone, 'Stays');
  await tapButton(phone, 'Add stay');
  await fillField(phone, 'Where are you staying?', 'Wilpena Pound');
  await fillField(phone, 'Total cost', '120');
  await tapButton(phone, 'Save stay');
  await tapButton(phone, 'Wilpena Pound');
  await tapButton(phone, 'Mark as paid');
}

test('acceptance 10: a paid $120 stay leaves $380 of a $500 budget', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await createOwnerWithTrip(server)).owner);
  await openTrip(phone);
  await addPaidStay(phone);
  await expect(phone.getByRole('group', { name: 'Spent, $120' })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Remaining, $380' })).toBeVisible();
});

test('a whole trip runs offline across restarts, then syncs without duplicates', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { owner, member } = await createTestHousehold(server);
  const phone = await openPhone(member);
  await chooseOption(phone, 'Travel');
  await setDeviceState(phone, { isOnline: false });
  await tickItem(phone, 'Caravan');
  await tapButton(phone, 'Create my lists');
  await tapButton(phone, 'Plan a trip');
  await fillField(phone, 'Trip name', 'Flinders Ranges');
  await fillField(phone, 'Budget', '$500');
  await tapButton(phone, 'Save trip');
  await tapDialogButton(phone, 'Not now');
  await addPaidStay(phone);
  await openTab(phone, 'Stages');
  for (const text of [
    'Book stays',
    'Service wheel bearings and brakes',
    'Towing mirrors',
    'Look up: no overhanging limbs',
    'Check tomorrow’s weather',
    'Roll up and lock the awning',
  ]) {
    await tickItem(phone, text);
    await tapButton(phone, /^Next stage/);
    await phone.reload();
    await tapButton(phone, 'Flinders Ranges');
  }
  await tapButton(phone, 'Finish trip');
  await tapDialogButton(phone, 'Finish trip');
  await setDeviceState(phone, { isOnline: true });

  const ownerPhone = await openPhone(owner);
  await chooseOption(ownerPhone, 'Travel');
  await expect(ownerPhone.getByRole('heading', { name: 'Past trips' })).toBeVisible();
  const { rows } = await owner.sync();
  expect(rows).toMatchObject({
    trips: [{ budgetCents: 50_000 }],
    tripStays: [{ paid: true }],
    transactions: [{ amountCents: 12_000 }],
  });
  expect(rows.checkItems.filter(item => item.done)).toHaveLength(5);
  expect(
    rows.packingItems.filter(item => item.text === 'Towing mirrors' && !item.permanent),
  ).toMatchObject([{ packed: true }]);
});

test('the trip editor names an invalid date and amount, and keeps what was typed', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await createOwnerWithTrip(server)).owner);
  await openTrip(phone);
  await tapButton(phone, 'Edit trip');
  await pickDateOrTime(phone, 'Back home', '2027-01-14');
  await fillField(phone, 'Budget', '18,40');
  await tapButton(phone, 'Save trip');
  await expect(phone.getByText('The end can’t be before the start.')).toBeVisible();
  await expect(phone.getByText(/Use a full stop before the cents/)).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Budget' })).toHaveValue('18,40');
});

test('an expense beyond the budget says so in words', async ({ server, openPhone }) => {
  const phone = await openPhone((await createOwnerWithTrip(server)).owner);
  await openTrip(phone);
  await openTab(phone, 'Expenses');
  await tapButton(phone, 'Add expense');
  await fillField(phone, 'Amount', '540.5');
  await tapButton(phone, 'Save expense');
  await expect(phone.getByRole('alert').getByText('Over budget by $40.50')).toBeVisible();
});

test('deleting a paid stay warns that its payment goes too', async ({ server, openPhone }) => {
  const { owner, tripId } = await createOwnerWithTrip(server);
  await owner.mutate('createTripStay', buildTripStayInput(tripId, { paid: true }));
  const phone = await openPhone(owner);
  await openTrip(phone);
  await openTab(phone, 'Expenses');
  await tapButton(phone, 'Wilpena Pound');
  await tapButton(phone, 'Edit stay');
  await tapButton(phone, 'Delete stay');
  await expect(phone.getByText(/Its \$120 payment will also be removed/)).toBeVisible();
  await tapDialogButton(phone, 'Delete stay');
  await expect(phone.getByRole('group', { name: 'Spent, $0' })).toBeVisible();
});

test('the itinerary goes to the share sheet', async ({ server, openPhone }) => {
  const { owner, tripId } = await createOwnerWithTrip(server);
  await owner.mutate('createTripStay', buildTripStayInput(tripId));
  const phone = await openPhone(owner);
  await openTrip(phone);
  await openTab(phone, 'Stays');
  await tapButton(phone, 'Send itinerary');
  expect((await getDeviceState(phone)).systemCalls.at(-1)).toContain('Wilpena Pound');
});

test('deleting a trip returns to the tabs', async ({ server, openPhone }) => {
  const { owner } = await createOwnerWithTrip(server);
  await owner.mutate('setTravelSetup', { setupType: 'caravan' });
  const phone = await openPhone(owner);
  await openTrip(phone);
  await tapButton(phone, 'Edit trip');
  await tapButton(phone, 'Delete trip');
  await tapDialogButton(phone, 'Delete trip');
  await expect(phone.getByText(/No trips yet/)).toBeVisible();
});

test('a read-only household can browse the stages but not edit', async ({ server, openPhone }) => {
  const { owner } = await createOwnerWithTrip(server);
  await setSubscription(owner, 'expired');
  const phone = await openPhone(owner);
  await openTrip(phone);
  await openTab(phone, 'Stage 6: Pack Down');
  await expect(phone.getByRole('heading', { name: 'Pack Down' })).toBeVisible();
  await expect(getButton(phone, /Edit trip|Next stage|Moving on/)).toHaveCount(0);
});

test('a four-month trip mounts only the rows near the screen', async ({ server, openPhone }) => {
  test.slow();
  const { owner, tripId } = await createOwnerWithTrip(server, {
    endDate: '2027-05-15',
    stage: 'pack',
  });
  for (let index = 0; index < 600; index++) {
    const [text, date] = [`Row ${index}`, addDays('2027-01-15', index % 120)];
    await owner.mutate('createTransaction', {
      id: createId(),
      tripId,
      amountCents: 50,
      note: text,
      date,
    });
    if (index < 300) {
      await owner.mutate('createPackingItem', { id: createId(), tripId, text });
    }
    if (index < 80) {
      await owner.mutate(
        'createTripStay',
        buildTripStayInput(tripId, { place: text, checkIn: date, nights: 1 }),
      );
    }
  }
  const phone = await openPhone(owner);
  await openTrip(phone);
  await expect(getCheckbox(phone, 'Row 0')).toBeVisible();
  for (const [tabName, lastRowText] of [
    ['Stages', 'Row 299'],
    ['Stays', 'Row 79'],
    ['Expenses', 'Row 480'],
  ]) {
    await openTab(phone, tabName);
    await phone.getByRole('group', { name: /^Spent/ }).hover();
    await expect(async () => {
      await phone.mouse.wheel(0, 20_000);
      await expect(getButton(phone, lastRowText)).toBeVisible({ timeout: 500 });
    }).toPass();
    expect(await getButton(phone, /^Row \d+/).count()).toBeLessThan(50);
  }
});
