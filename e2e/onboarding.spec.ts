import { addMember, createInviteCode, createOwner } from '../dev/harness/households';
import { chooseOption, fillField, openMenuRow, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function joinWithCode(phone, code) {
  await tapButton(phone, 'Join with code');
  await fillField(phone, 'Invite code', code);
  await fillField(phone, 'Your name', 'Alex');
  await tapButton(phone, 'Join household');
}

test('a new user signs in, creates a household, subscribes and reaches This Week', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await tapButton(phone, 'Sign in with email');
  await fillField(phone, 'Email', ' Robin@Example.com ');
  await tapButton(phone, 'Send code');
  await expect(phone.getByText('Check your email')).toBeVisible();
  await fillField(phone, '6-digit code', server.mailer.getLatestCode('robin@example.com'));
  await tapButton(phone, 'Continue');
  await fillField(phone, 'Your name', 'Robin');
  await fillField(phone, 'Household name', 'The Nguyens');
  await tapButton(phone, 'State or territory');
  await chooseOption(phone, 'Queensland');
  await tapButton(phone, 'Create household');
  await tapButton(phone, 'Subscribe');
  await expect(phone.getByText('Nothing on this week — add a task.')).toBeVisible();
});

test('acceptance 1: Generate code reports a full household', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await addMember(owner, name);
  }
  const phone = await openPhone(owner);
  await openMenuRow(phone, 'Crew');
  await tapButton(phone, 'Generate code');
  await expect(phone.getByRole('alert')).toContainText('household is full');
});

test("acceptance 2: a joiner lands on This Week and appears in the Owner's Crew", async ({
  server,
  openPhone,
}) => {
  const ownerPhone = await openPhone(await createOwner(server));
  await openMenuRow(ownerPhone, 'Crew');
  await tapButton(ownerPhone, 'Generate code');
  const code = await ownerPhone
    .getByRole('dialog')
    .getByText(/^\d{3} \d{3}$/)
    .innerText();
  await tapButton(ownerPhone, 'Close');

  const newPhone = await openPhone();
  await joinWithCode(newPhone, code);

  await expect(newPhone.getByRole('heading', { name: 'This week' })).toBeVisible();
  await expect(ownerPhone.getByRole('img', { name: 'Alex' })).toBeVisible();
});

test('Join explains an expired code', async ({ server, openPhone }) => {
  const code = await createInviteCode(await createOwner(server));
  server.clock.advanceDays(2);
  const phone = await openPhone();
  await joinWithCode(phone, code);
  await expect(phone.getByRole('alert')).toContainText('That code has expired');
});

test('This Week prompts someone who joined by code to add an email', async ({
  server,
  openPhone,
}) => {
  const code = await createInviteCode(await createOwner(server));
  const phone = await openPhone();
  await joinWithCode(phone, code);
  await tapButton(phone, /Add an email/);
  await expect(phone.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
