import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { createOwner } from '../../../dev/harness/households';
import { buildTaskInput } from '../../../dev/harness/taskInputs';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';
import { buildTripInput, buildTripStayInput } from '../../../dev/harness/travelInputs';
import { createId } from '../../../domain/core/ids';

const TRIP = buildTripInput();
const RECORD = { area: 'records', title: 'Fridge warranty' };

describe.each(STORAGE_KINDS)('create bodies with every row field on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
    await owner.mutate('createTrip', TRIP);
  });

  it.each([
    ['/tasks', buildTaskInput({ rrule: null, supersededOn: null, nextVersionId: null })],
    ['/records', { ...RECORD, renewalDate: null, attachments: [], sharedWith: [] }],
    ['/trip-stays', buildTripStayInput(TRIP.id, { paid: false, transactionId: null })],
    [
      '/persons',
      {
        role: 'managed',
        displayName: 'Leo',
        authUserId: null,
        quietStart: '19:00',
        quietEnd: '06:00',
        allowImportant: false,
        pushToken: null,
      },
    ],
  ])('stores each field of POST %s', async (path, fields) => {
    const body = { id: createId(), ...fields };
    await owner.sendRequest('POST', path, body);
    expect(await owner.sendRequest('GET', `${path}/${body.id}`)).toMatchObject(body);
  });

  it.each([
    ['/tasks', 'supersededOn', buildTaskInput({ supersededOn: '2027-02-01' })],
    ['/tasks', 'nextVersionId', buildTaskInput({ nextVersionId: createId() })],
    ['/records', 'attachments', { ...RECORD, attachments: ['receipt.jpg'] }],
    ['/trip-stays', 'transactionId', buildTripStayInput(TRIP.id, { transactionId: createId() })],
    ['/persons', 'authUserId', { displayName: 'Leo', authUserId: createId() }],
  ])('refuses POST %s with a value for %s', async (path, fieldName, fields) => {
    await expect(
      owner.sendRequest('POST', path, { id: createId(), ...fields }),
    ).rejects.toMatchObject({ status: 400, message: expect.stringContaining(fieldName) });
  });

  it("stores a regular stay's lists as its items", async () => {
    await owner.sendRequest('POST', '/regular-stays', {
      id: createId(),
      name: 'Nan’s place',
      goingItems: [{ id: createId(), text: 'Pyjamas', checked: true, order: 3 }],
      returningItems: [{ text: 'Washing' }],
    });
    const items = await owner.listRows('regularStayItems');
    expect(items.sort((left, right) => left.text.localeCompare(right.text))).toMatchObject([
      { text: 'Pyjamas', direction: 'going', order: 3, checkedAt: expect.any(String) },
      { text: 'Washing', direction: 'returning', order: 0, checkedAt: null },
    ]);
  });
});
