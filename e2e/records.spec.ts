import { createOwner } from '../dev/harness/households';
import { getDeviceState, setDeviceState } from '../dev/harness/phonePage';
import { addRecord } from '../dev/harness/records';
import {
  chooseOption,
  fillField,
  getButton,
  openMenuRow,
  openTab,
  pickDateOrTime,
  tapButton,
  tapDialogButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

let owner, phone;

test.beforeEach(async ({ server, openPhone }) => {
  owner = await createOwner(server);
  await addRecord(owner, {
    area: 'records',
    category: 'insurance',
    title: 'Car',
    body: 'Policy 4471',
    renewalDate: '2027-01-18',
  });
  await addRecord(owner, { area: 'records', category: 'warranty', title: 'Dishwasher' });
  phone = await openPhone(owner);
  await openTab(phone, 'Records');
});

const getRecordRows = () => getButton(phone, /^(Car|Dishwasher),/);
const getLatestSystemCall = async () => (await getDeviceState(phone)).systemCalls.at(-1);

test('the category filter lists one category', async () => {
  await chooseOption(phone, 'Warranties');
  await expect(getRecordRows()).toHaveText([/Dishwasher/]);
});

test('search finds a word of the details', async () => {
  await phone.getByRole('searchbox').pressSequentially('policy');
  await expect(getRecordRows()).toHaveText([/Car/]);
});

test('Travel mode opens Records from More', async () => {
  await chooseOption(phone, 'Travel');
  await openMenuRow(phone, 'Records');
  await expect(getRecordRows()).toHaveCount(2);
});

test('"Renewed" sets the next date', async () => {
  await tapButton(phone, 'Car');
  await tapButton(phone, 'Renewed');
  await tapDialogButton(phone, '1 more year');
  await expect(phone.getByText('Next due 18 January 2028')).toBeVisible();
});

test('"Renewed" accepts any other date', async () => {
  await tapButton(phone, 'Car');
  await tapButton(phone, 'Renewed');
  await pickDateOrTime(phone, 'Another date', '2029-03-01');
  await expect(phone.getByText('1 March 2029', { exact: true })).toBeVisible();
});

test('"Send a copy" hands the previewed text to the share sheet', async () => {
  await tapButton(phone, 'Car');
  await tapButton(phone, 'Send a copy');
  await tapDialogButton(phone, 'Choose where to send');
  await expect
    .poll(getLatestSystemCall)
    .toBe('Share: Car\nRenewal date: 18 January 2027\n\nPolicy 4471');
});

test('an offline edit shows in the list', async () => {
  await setDeviceState(phone, { isOnline: false });
  await tapButton(phone, 'Car');
  await tapButton(phone, 'Edit');
  await fillField(phone, 'Title', 'Ute');
  await tapButton(phone, 'Save record');
  await tapButton(phone, 'Back');
  await expect(getButton(phone, 'Ute')).toBeVisible();
});

test('deleting a record returns to the list without it', async () => {
  await tapButton(phone, 'Car');
  await tapButton(phone, 'Edit');
  await tapButton(phone, 'Delete record');
  await tapDialogButton(phone, 'Delete record');
  await expect(getRecordRows()).toHaveText([/Dishwasher/]);
});

test("ticking a new medication's time logs who and when", async () => {
  await openMenuRow(phone, 'Health');
  await openTab(phone, 'Medications');
  await tapButton(phone, 'Add medication');
  await fillField(phone, 'Medication name', 'Vitamin D');
  await pickDateOrTime(phone, 'Add a time', '08:00');
  await tapButton(phone, 'Save medication');
  await phone.getByRole('checkbox', { name: 'Taken, 8:00 am dose' }).click();
  await tapButton(phone, /^Taken log, Last: Today, 9:0\d am/);
  await expect(phone.getByText('Logged by Sam')).toBeVisible();
});

test('an emergency contact is called from the list', async () => {
  await openMenuRow(phone, 'Health');
  await openTab(phone, 'Contacts');
  await tapButton(phone, 'Add contact');
  await fillField(phone, 'Name', 'Margaret');
  await fillField(phone, 'Phone number', '0491 570 156');
  await tapButton(phone, 'Save contact');
  await expect(phone.getByRole('heading', { name: 'Margaret' })).toBeVisible();
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Call Margaret');
  await expect.poll(getLatestSystemCall).toBe('Dial: 0491 570 156');
});

test('a starting heading files a Life Plan under it', async () => {
  await openMenuRow(phone, 'Life Plans');
  await tapButton(phone, 'Pets');
  await fillField(phone, 'Title', 'Rusty');
  await tapButton(phone, 'Save Life Plan');
  await expect
    .poll(() => owner.listRows('records'))
    .toContainEqual(
      expect.objectContaining({ area: 'lifeplan', category: 'pets', title: 'Rusty' }),
    );
});
