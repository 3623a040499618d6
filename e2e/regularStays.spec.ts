import { createTestHousehold } from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { createId } from '../domain/core/ids';
import {
  fillField,
  getButton,
  openMenuRow,
  openTab,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function openStayWithItems(server, openPhone) {
  const { owner, member } = await createTestHousehold(server);
  const stayId = createId();
  await owner.mutate('createRegularStay', { id: stayId, name: 'The farm' });
  for (const text of ['Boots', 'Hat']) {
    await owner.mutate('createRegularStayItem', {
      id: createId(),
      stayId,
      direction: 'going',
      text,
    });
  }
  const phone = await openPhone(member);
  await openMenuRow(phone, 'Regular stays');
  await tapButton(phone, 'The farm');
  return phone;
}

test('a stay made offline, with a copied list, reaches the other phone', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(phone, 'Regular stays');
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Add stay');
  await fillField(phone, 'Name of the stay', 'The farm');
  await tapButton(phone, 'Save stay');
  await fillField(phone, 'Add item', '- Boots\n- Hat');
  await tapButton(phone, 'Add');
  await phone.getByRole('checkbox', { name: 'Hat' }).click();
  await openTab(phone, 'Returning');
  await tapButton(phone, 'Copy 2 items from Going');
  await setDeviceState(phone, { isOnline: true });
  await openMenuRow(ownerPhone, 'Regular stays');
  await expect(getButton(ownerPhone, 'The farm, Going 1 of 2, Returning 0 of 2')).toBeVisible();
});

test('Start next visit clears the ticks', async ({ server, openPhone }) => {
  const phone = await openStayWithItems(server, openPhone);
  await phone.getByRole('checkbox', { name: 'Hat' }).click();
  await tapButton(phone, 'Start next visit');
  await tapDialogButton(phone, 'Start next visit');
  await expect(phone.getByText('0 of 2 packed')).toBeVisible();
});

test('an item moves up its list', async ({ server, openPhone }) => {
  const phone = await openStayWithItems(server, openPhone);
  await tapButton(phone, 'Hat');
  await tapButton(phone, 'Move up');
  await expect(phone.getByText('Number 1 of 2')).toBeVisible();
});

test('deleting a stay returns to the list', async ({ server, openPhone }) => {
  const phone = await openStayWithItems(server, openPhone);
  await tapButton(phone, 'Edit stay');
  await tapButton(phone, 'Delete stay');
  await tapDialogButton(phone, 'Delete stay');
  await expect(phone.getByText('No regular stays yet.')).toBeVisible();
});
