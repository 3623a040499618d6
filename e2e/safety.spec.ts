import { createOwner, setSubscription } from '../dev/harness/households';
import { getDeviceState, setDeviceState } from '../dev/harness/phonePage';
import { addRecord } from '../dev/harness/records';
import { chooseOption, getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 12: with location denied, Safety says so and still dials', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwner(server);
  await addRecord(owner, {
    category: 'emergencyContact',
    title: 'Nan',
    phoneNumber: '0491 570 156',
  });
  await setSubscription(owner, 'expired');
  const phone = await openPhone(owner);
  await setDeviceState(phone, { locationOutcome: 'denied' });
  await expect(phone.getByRole('heading', { name: 'This week' })).toBeVisible();
  await tapButton(phone, 'Safety');
  await expect(phone.getByText('Location off — allow in settings')).toBeVisible();
  await tapButton(phone, 'Call 000');
  await tapButton(phone, 'Nan');
  await tapButton(phone, 'Open phone settings');
  expect((await getDeviceState(phone)).systemCalls).toEqual([
    'Dial: 000',
    'Dial: 0491 570 156',
    'Open settings',
  ]);
});

test('Safety copies the location while signed out and offline', async ({ openPhone }) => {
  const phone = await openPhone();
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Safety');
  await expect(phone.getByText('−31.52764')).toBeVisible();
  await tapButton(phone, 'Copy location');
  expect((await getDeviceState(phone)).systemCalls).toEqual(['Copy: -31.52764, 138.60681']);
});

test('the chosen country survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await tapButton(phone, 'Safety');
  await tapButton(phone, 'Numbers for');
  await chooseOption(phone, 'New Zealand');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.reload();
  await tapButton(phone, 'Safety');
  await expect(getButton(phone, 'Call 111')).toBeVisible();
});
