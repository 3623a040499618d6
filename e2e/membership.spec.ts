import {
  createInviteCode,
  createOwner,
  createTestHousehold,
  createUnsubscribedOwner,
  signIn,
} from '../dev/harness/households';
import { buildTaskInput } from '../dev/harness/taskInputs';
import { createId } from '../domain/core/ids';
import { fillField, getButton, openMenuRow, tapButton, tapDialogButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function enterEmailAndCode(phone, server, email) {
  await fillField(phone, 'Email', email);
  await tapButton(phone, 'Send code');
  await expect(phone.getByText('Check your email')).toBeVisible();
  await fillField(phone, '6-digit code', server.mailer.getLatestCode(email));
  await tapButton(phone, 'Continue');
}

test('a Member who added an email signs in on a new phone and signs the lost one out', async ({
  server,
  openPhone,
}) => {
  const { member } = await createTestHousehold(server);
  const lostPhone = await openPhone(member);
  await openMenuRow(lostPhone, 'Add an email in case you lose this phone.');
  await enterEmailAndCode(lostPhone, server, 'jo@example.com');
  await expect(lostPhone.getByText('Your email is saved')).toBeVisible();

  const newPhone = await openPhone();
  await tapButton(newPhone, 'Sign in with email');
  await enterEmailAndCode(newPhone, server, 'jo@example.com');
  await openMenuRow(newPhone, 'Settings');
  await tapButton(newPhone, 'Signed-in devices');
  await tapButton(newPhone, 'Sign out Phone');
  await tapDialogButton(newPhone, 'Sign out');

  await expect(lostPhone.getByText(/This phone was signed out/)).toBeVisible();
});

test('a removed Member loses the shared tasks and keeps their note', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await member.mutate('createTask', buildTaskInput());
  await member.mutate('createRecord', { id: createId(), area: 'note', title: 'Gift ideas' });
  const [ownerPhone, memberPhone] = [await openPhone(owner), await openPhone(member)];
  await openMenuRow(ownerPhone, 'Crew');
  await tapButton(ownerPhone, 'Jo');
  await tapDialogButton(ownerPhone, 'Remove from Crew');
  await expect(ownerPhone.getByRole('heading', { name: 'Remove Jo?' })).toBeVisible();
  await tapButton(ownerPhone, 'Remove from Crew');
  await tapDialogButton(ownerPhone, 'Remove');

  await expect(memberPhone.getByText('Nothing on this week — add a task.')).toBeVisible();
  await openMenuRow(memberPhone, 'Private notes');
  await expect(getButton(memberPhone, 'Gift ideas')).toBeVisible();
});

test("a removed Member's phone says so", async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  const phone = await openPhone(member);
  await owner.sendRequest('POST', `/persons/${member.personId}/remove`);
  await tapButton(phone, 'You were removed from your household');
  await expect(phone.getByText(/You now have one of your own/)).toBeVisible();
});

test('someone who created a household by mistake joins another from the Paywall', async ({
  server,
  openPhone,
}) => {
  const code = await createInviteCode(await createOwner(server));
  const phone = await openPhone(await createUnsubscribedOwner(await signIn(server)));
  await tapButton(phone, 'Join another household instead');
  await tapButton(phone, 'Join with code');
  await fillField(phone, 'Invite code', code);
  await fillField(phone, 'Your name', 'Alex');
  await tapButton(phone, 'Join household');
  await expect(phone.getByRole('heading', { name: 'This week' })).toBeVisible();
});

test('Export hands over a zip file', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwner(server));
  await openMenuRow(phone, 'Settings');
  const download = phone.waitForEvent('download');
  await tapButton(phone, 'Export my information');
  expect((await download).suggestedFilename()).toBe('homeroam-2027-01-11.zip');
});

test('an Owner transfers ownership and then deletes their account', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await createTestHousehold(server)).owner);
  await openMenuRow(phone, 'Settings');
  await tapButton(phone, 'Delete account');
  await tapButton(phone, 'Transfer ownership');
  await expect(phone.getByText('Who is the new Owner?')).toBeVisible();
  await tapButton(phone, 'Transfer ownership');
  await tapDialogButton(phone, 'Transfer ownership');
  await tapButton(phone, 'Delete account');
  await tapDialogButton(phone, 'Delete for good');
  await expect(getButton(phone, 'Sign in with email')).toBeVisible();
});
