import { createTestHousehold, setSubscription } from '../dev/harness/households';
import { getDeviceState, setDeviceState } from '../dev/harness/phonePage';
import { GEOTAGGED_PHOTO, HEIC_HEADER, PNG_PHOTO } from '../dev/harness/photoSamples';
import { addRecord, RECEIPT_PHOTO } from '../dev/harness/records';
import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

let owner, member, phone;

test.beforeEach(async ({ server, openPhone }) => {
  ({ owner, member } = await createTestHousehold(server));
  await addRecord(member, { area: 'records', title: 'Dishwasher' });
  phone = await openPhone(member);
  await openTab(phone, 'Records');
});

async function choosePhotos(...buffers) {
  const fileChooser = phone.waitForEvent('filechooser');
  await tapButton(phone, 'Choose photos');
  await (
    await fileChooser
  ).setFiles(buffers.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
}

async function countServerPhotos() {
  return (await member.listRows('records')).flatMap(record => record.attachments).length;
}

test("a photo added offline reaches the recipient's phone with its orientation", async ({
  openPhone,
}) => {
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Add record');
  await fillField(phone, 'Title', 'Fridge');
  await choosePhotos(GEOTAGGED_PHOTO);
  await tapButton(phone, 'Who can see this');
  await chooseOption(phone, 'Everyone');
  await tapDialogButton(phone, 'Save');
  await tapButton(phone, 'Save record');
  await expect(getButton(phone, 'Photo 1 of 1, To send')).toBeVisible();
  await phone.reload();
  await setDeviceState(phone, { isOnline: true });

  const ownerPhone = await openPhone(owner);
  await openTab(ownerPhone, 'Records');
  await tapButton(ownerPhone, 'Fridge');
  // The stored pixels are 480 wide and 640 high.
  await expect(getButton(ownerPhone, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('refused files are explained, and the valid one is added', async () => {
  await tapButton(phone, 'Dishwasher');
  await choosePhotos(HEIC_HEADER, Buffer.concat([RECEIPT_PHOTO], 11_000_000), PNG_PHOTO);
  await expect(phone.getByRole('alert')).toHaveText([/Choose a JPEG or PNG/, /larger than 10 MB/]);
  await expect.poll(countServerPhotos).toBe(1);
});

test('a blocked camera leads to the settings', async () => {
  await setDeviceState(phone, { isCameraAllowed: false });
  await tapButton(phone, 'Dishwasher');
  await tapButton(phone, 'Take a photo');
  await tapButton(phone, 'Camera off — allow in settings');
  expect((await getDeviceState(phone)).systemCalls).toEqual(['Open settings']);
});

test('a refused upload is retried from "Not saved"', async () => {
  await tapButton(phone, 'Dishwasher');
  await setDeviceState(phone, { isOnline: false });
  await choosePhotos(RECEIPT_PHOTO);
  await setSubscription(owner, 'expired');
  await setDeviceState(phone, { isOnline: true });
  await tapButton(phone, '1 change not saved');
  await setSubscription(owner, 'active');
  await tapButton(phone, 'Retry');
  await expect.poll(countServerPhotos).toBe(1);
});

test.describe('the viewer of two photos', () => {
  test.beforeEach(async () => {
    await tapButton(phone, 'Dishwasher');
    await choosePhotos(RECEIPT_PHOTO, PNG_PHOTO);
    await expect.poll(countServerPhotos).toBe(2);
    await tapButton(phone, 'Photo 1 of 2');
    await expect(getButton(phone, 'Next photo')).toBeVisible();
  });

  test('moves to the next photo on a swipe', async () => {
    await phone.mouse.move(320, 400);
    await phone.mouse.down();
    await phone.mouse.move(60, 400, { steps: 8 });
    await phone.mouse.up();
    await expect(phone.getByText('Photo 2 of 2')).toBeVisible();
  });

  test('zooms on a double tap', async () => {
    const image = phone.getByLabel('Photo 1 of 2').filter({ visible: true });
    await image.dblclick();
    await expect.poll(async () => (await image.boundingBox()).width).toBe(975);
  });

  test('deletes a photo after a confirmation', async () => {
    await tapButton(phone, 'Delete photo');
    await tapDialogButton(phone, 'Delete photo');
    await expect.poll(countServerPhotos).toBe(1);
  });
});
