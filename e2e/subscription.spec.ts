import {
  createOwner,
  createTestHousehold,
  createUnsubscribedOwner,
  setSubscription,
  signIn,
} from '../dev/harness/households';
import { setDeviceState } from '../dev/harness/phonePage';
import { buildTaskInput } from '../dev/harness/taskInputs';
import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('after a lapse a Member can read but not edit, and is told to ask the Owner', async ({
  server,
  openPhone,
}) => {
  const { owner, member } = await createTestHousehold(server);
  await owner.mutate('createTask', buildTaskInput());
  const phone = await openPhone(member);
  await setSubscription(owner, 'expired');
  await expect(getButton(phone, /Ask your Owner/)).toBeVisible();
  await expect(phone.getByRole('checkbox', { name: /Put the bins out/ })).toBeDisabled();
  await expect(getButton(phone, 'Add task')).toBeHidden();
});

test('"Ask your Owner" closes when the Owner renews', async ({ server, openPhone }) => {
  const { owner, member } = await createTestHousehold(server);
  await setSubscription(owner, 'expired');
  const phone = await openPhone(member);
  await tapButton(phone, /Ask your Owner/);
  await expect(phone.getByRole('heading', { name: 'Ask your Owner' })).toBeVisible();
  await setSubscription(owner, 'active');
  await expect(phone.getByRole('heading', { name: 'This week' })).toBeVisible();
});

test('renewing after a lapse restores editing', async ({ server, openPhone }) => {
  const owner = await createOwner(server);
  await setSubscription(owner, 'expired');
  const phone = await openPhone(owner);
  await tapButton(phone, /Renew to edit/);
  await tapButton(phone, 'Renew');
  await expect(getButton(phone, 'Add task')).toBeVisible();
});

for (const billingOutcome of ['failure', 'timeout'] as const) {
  test(`a Billing ${billingOutcome} offers Retry and leaves the status unchanged`, async ({
    server,
    openPhone,
  }) => {
    const owner = await createUnsubscribedOwner(await signIn(server));
    const phone = await openPhone(owner);
    await setDeviceState(phone, { billingOutcome });
    await tapButton(phone, 'Subscribe');
    await expect(getButton(phone, 'Retry')).toBeVisible();
    expect(await owner.listRows('households')).toMatchObject([{ subscriptionStatus: 'none' }]);
  });
}
