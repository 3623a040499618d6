import { addMember } from '../../../dev/harness/households';
import { createActivationCode } from '../../../dev/harness/productionServer';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

function submitReceipt(owner, receipt) {
  return owner.sendRequest('PUT', '/household/subscription', { receipt });
}

function getSubscription(owner) {
  return owner.sendRequest('GET', '/household/subscription');
}

it("shows a Member's tick to an Owner who signed in over SMTP and used an activation code", async () => {
  const owner = await deployment.createOwner();
  const member = await addMember(owner, 'Jo');
  await owner.mutate(
    'createTask',
    buildTaskInput({ startDate: new Date().toISOString().slice(0, 10) }),
  );
  const [{ id }] = await member.listRows('taskOccurrences');
  await member.mutate('completeOccurrence', { id });
  expect(await owner.getRow('taskOccurrences', id)).toMatchObject({ doneBy: member.personId });
});

it.each(['AAAA-BBBB-CCCC-DDDD', 'fake-active'])(
  'activates nothing for the receipt %s',
  async receipt => {
    const owner = await deployment.createUnsubscribedOwner();
    await expect(submitReceipt(owner, receipt)).rejects.toMatchObject({ code: 'receipt_invalid' });
    expect(await getSubscription(owner)).toMatchObject({ subscriptionStatus: 'none' });
  },
);

it("activates nothing for another household's receipt", async () => {
  const receipt = createActivationCode(deployment.database.url);
  await deployment.createOwner(receipt);
  const otherOwner = await deployment.createUnsubscribedOwner();
  await expect(submitReceipt(otherOwner, receipt)).rejects.toMatchObject({
    code: 'receipt_invalid',
  });
});

it("adds no time for a household's own receipt, however it is typed", async () => {
  const receipt = createActivationCode(deployment.database.url);
  const owner = await deployment.createOwner(receipt);
  const subscription = await getSubscription(owner);
  expect(await submitReceipt(owner, receipt.toLowerCase().replaceAll('-', ' '))).toEqual(
    subscription,
  );
});

it('adds a second code to the end of the paid period', async () => {
  const owner = await deployment.createOwner();
  const firstExpiry = (await getSubscription(owner)).subscriptionExpiresAt;
  const { subscriptionExpiresAt } = await submitReceipt(
    owner,
    createActivationCode(deployment.database.url),
  );
  expect(parseInt(subscriptionExpiresAt) - parseInt(firstExpiry)).toBe(1);
});
