import { createOwner, createTestHousehold } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { buildTripInput } from '../dev/harness/travelInputs';
import {
  chooseOption,
  fillField,
  getButton,
  openMenuRow,
  openTab,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addListItems, getCheckbox, openTrip, tickItem } from './support/travelActions';

async function openPackStage(server, openPhone) {
  const owner = await createOwner(server);
  await owner.mutate('createTrip', buildTripInput({ stage: 'pack' }));
  const phone = await openPhone(owner);
  await openTrip(phone);
  return phone;
}

async function tapMovingOn(phone) {
  await tapButton(phone, 'Moving on');
  await tapDialogButton(phone, 'Clear ticks');
}

test("acceptance 11: a buy item added offline reaches another member's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(memberPhone, 'Buy list');
  await chooseOption(ownerPhone, 'Travel');
  await openTab(ownerPhone, 'Buy list');
  await setDeviceState(ownerPhone, { isOnline: false });
  await addListItems(ownerPhone, 'Gas refill');
  await expect(getCheckbox(ownerPhone, 'Gas refill')).toBeVisible();
  expect(await member.listRows('buyItems')).toEqual([]);
  await setDeviceState(ownerPhone, { isOnline: true });
  await expect(getCheckbox(memberPhone, 'Gas refill')).toBeVisible();
});

test('"Clear bought" leaves the unbought items of a pasted list', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await openMenuRow(phone, 'Buy list');
  await addListItems(phone, '- Milk\n- Bread');
  await tickItem(phone, 'Milk');
  await tapButton(phone, 'Clear bought');
  await tapDialogButton(phone, 'Clear bought');
  await expect(getCheckbox(phone, 'Bread')).toBeVisible();
  await expect(getCheckbox(phone, 'Milk')).toBeHidden();
});

test('a buy item can be renamed', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await openMenuRow(phone, 'Buy list');
  await addListItems(phone, 'Milk');
  await tapButton(phone, 'Milk');
  await fillField(phone, 'Item', 'Oat milk');
  await tapButton(phone, 'Save item');
  await expect(getCheckbox(phone, 'Oat milk')).toBeVisible();
});

test('a flagged packing item shows its trip on the buy list', async ({ server, openPhone }) => {
  const phone = await openPackStage(server, openPhone);
  await addListItems(phone, 'Kayak');
  await tapButton(phone, 'Kayak');
  await phone.getByRole('switch', { name: 'Need to buy' }).click();
  await tapButton(phone, 'Save item');
  await expect(getButton(phone, 'Kayak, To buy')).toBeVisible();
  await phone.reload();
  await openTab(phone, 'Buy list');
  await expect(getButton(phone, 'Kayak, Flinders Ranges')).toBeVisible();
});

test('an item added on a trip can be kept for every trip', async ({ server, openPhone }) => {
  const phone = await openPackStage(server, openPhone);
  await addListItems(phone, 'Kayak');
  await tapButton(phone, 'Keep for every trip');
  await tapButton(phone, 'Back');
  await openTab(phone, 'Packing');
  await expect(getButton(phone, 'Kayak')).toBeVisible();
});

test('"Moving on" clears the check without a trip and keeps its last tick time', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  await owner.mutate('setTravelSetup', { setupType: 'caravan' });
  const phone = await openPhone(owner);
  await chooseOption(phone, 'Travel');
  await openTab(phone, 'Checks');
  await tickItem(phone, 'Coupling locked on and pinned');
  await tapMovingOn(phone);
  await expect(getCheckbox(phone, 'Coupling locked on and pinned')).not.toBeChecked();
  await expect(phone.getByText(/Last ticked today at 9:0\d am/)).toBeVisible();
});

test('"Moving on" from a trip\'s pre-departure check clears its Pack Down ticks', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  await owner.mutate('setTravelSetup', { setupType: 'motel' });
  await owner.mutate('createTrip', buildTripInput({ setupType: 'motel', stage: 'packDown' }));
  const phone = await openPhone(owner);
  await openTrip(phone);
  await tickItem(phone, 'Return the keys');
  await tapButton(phone, 'Pre-departure check');
  await tapMovingOn(phone);
  await tapButton(phone, 'Back');
  await expect(getCheckbox(phone, 'Return the keys')).not.toBeChecked();
});
