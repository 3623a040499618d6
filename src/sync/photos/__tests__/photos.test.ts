import { setUpTestPhones, setUpTestServer } from '../../../../dev/harness/__tests__/fixtures';
import { createTestHousehold, setSubscription } from '../../../../dev/harness/households';
import { addRecord, RECEIPT_PHOTO, uploadPhoto } from '../../../../dev/harness/records';
import { waitUntil } from '../../../../dev/harness/waitUntil';
import { parsePhoto } from '../../../../domain/records/photos/photo';

const server = setUpTestServer();
const openPhone = setUpTestPhones(server);
let owner, member, phone, recordId;

beforeEach(async () => {
  ({ owner, member } = await createTestHousehold(server));
});

const listFiles = () => [...phone.fileStorage.contentsByPath.values()];
const listQueuedPhotos = () => phone.getSession().photos.getState().queuedPhotos;
const listServerPhotoIds = async () => (await member.getRow('records', recordId)).attachments;
const enqueuePhoto = () =>
  phone.getSession().photos.enqueuePhoto(recordId, parsePhoto(RECEIPT_PHOTO));

describe("the Owner's phone, with a Member's shared record and its photo", () => {
  beforeEach(async () => {
    recordId = await addRecord(member, { title: 'Allergy list', sharedWith: [owner.personId] });
    await uploadPhoto(member, recordId);
    phone = await openPhone(owner);
    await waitUntil(() => listFiles().length === 1);
  });

  it('holds the content of the photo', () => {
    expect(listFiles()).toEqual([new Uint8Array(RECEIPT_PHOTO)]);
  });

  it('shows the photo after an offline restart', async () => {
    phone.setOnline(false);
    await phone.restart();
    expect(phone.getSession().photos.getState().urisById.size).toBe(1);
  });

  it('removes both from storage after unsharing', async () => {
    await member.mutate('updateRecord', { id: recordId, sharedWith: [] });
    await phone.sync();
    await phone.close();
    expect([...phone.storage.values.values()].join()).not.toContain('Allergy list');
    expect(listFiles()).toEqual([]);
  });

  it('removes the photo on signing out', async () => {
    await phone.sessionManager.signOut();
    expect(listFiles()).toEqual([]);
  });

  it('keeps only an unsent photo after a 401', async () => {
    phone.setOnline(false);
    recordId = await addRecord(phone);
    await enqueuePhoto();
    const [{ id }] = listQueuedPhotos();
    await owner.sendRequest('DELETE', '/auth/session');
    phone.setOnline(true);
    await waitUntil(() => phone.sessionManager.store.getState().status === 'signedOut');
    expect([...phone.fileStorage.contentsByPath.keys()]).toEqual([expect.stringContaining(id)]);
  });
});

describe('a record and its photo, added offline', () => {
  beforeEach(async () => {
    phone = await openPhone(member);
    phone.setOnline(false);
    recordId = await addRecord(phone);
    await enqueuePhoto();
  });

  it('count as two unsent edits', () => {
    expect(phone.getSession().countUnsentEdits()).toBe(2);
  });

  it('reach the server after a restart', async () => {
    await phone.restart();
    phone.setOnline(true);
    await waitUntil(() => listQueuedPhotos().length === 0);
    expect(await listServerPhotoIds()).toHaveLength(1);
  });

  it('leave no file after signing out', async () => {
    await phone.sessionManager.signOut();
    expect(listFiles()).toEqual([]);
  });

  it('take no further photo when storage is full', async () => {
    phone.fileStorage.isFull = true;
    await expect(enqueuePhoto()).rejects.toMatchObject({ code: 'phone_storage_full' });
  });
});

describe('an upload in progress', () => {
  let resumeUpload;

  beforeEach(async () => {
    recordId = await addRecord(member);
    phone = await openPhone(member);
    resumeUpload = undefined;
    phone.onRequest = request =>
      request.method === 'put' && !resumeUpload && new Promise(resolve => (resumeUpload = resolve));
    await enqueuePhoto();
    await waitUntil(() => resumeUpload !== undefined);
  });

  afterEach(() => resumeUpload());

  async function refuseUpload() {
    await setSubscription(owner, 'expired');
    resumeUpload();
    await waitUntil(() => listQueuedPhotos()[0].status === 'failed');
  }

  it('delays no edit', async () => {
    await phone.mutate('updateRecord', { id: recordId, title: 'Edited' });
    await phone.sync();
    expect(await member.getRow('records', recordId)).toMatchObject({
      title: 'Edited',
      attachments: [],
    });
  });

  it('stays queued with the reason when it is refused', async () => {
    await refuseUpload();
    expect(listQueuedPhotos()).toMatchObject([{ errorCode: 'subscription_expired' }]);
  });

  it('succeeds on a retry after a refusal', async () => {
    await refuseUpload();
    await setSubscription(owner, 'active');
    await phone.getSession().photos.setStatus(listQueuedPhotos()[0].id, 'pending');
    await waitUntil(() => listQueuedPhotos().length === 0);
    expect(await listServerPhotoIds()).toHaveLength(1);
  });

  it('is undone when its photo was deleted meanwhile', async () => {
    const deletion = new Promise(resolve => {
      phone.onResponse = request => request.method === 'delete' && resolve();
    });
    await phone.getSession().photos.discardPhotos([listQueuedPhotos()[0].id]);
    resumeUpload();
    await deletion;
    expect(await listServerPhotoIds()).toEqual([]);
  });
});
