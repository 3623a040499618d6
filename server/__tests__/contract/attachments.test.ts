import { setUpTestServer } from '../../../dev/harness/__tests__/fixtures';
import { addMember, createTestHousehold, setSubscription } from '../../../dev/harness/households';
import {
  GEOTAGGED_PHOTO,
  GPS_AREA_TEXT,
  HEIC_HEADER,
  PNG_PHOTO,
} from '../../../dev/harness/photoSamples';
import { addRecord, downloadPhoto, RECEIPT_PHOTO, uploadPhoto } from '../../../dev/harness/records';
import { TestClient } from '../../../dev/harness/TestClient';
import { STORAGE_KINDS } from '../../../dev/harness/testServer';

describe.each(STORAGE_KINDS)('a photo on a record shared with one Member, on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let owner, author, recipient, recordId, attachmentId;

  beforeEach(async () => {
    ({ owner, member: author } = await createTestHousehold(server));
    recipient = await addMember(owner, 'Mia');
    recordId = await addRecord(author, { sharedWith: [recipient.personId] });
    attachmentId = await uploadPhoto(author, recordId);
  });

  async function getDownloadStatus(client) {
    return (await downloadPhoto(client, recordId, attachmentId).catch(error => error)).status;
  }

  async function listAttachmentIds() {
    return (await author.getRow('records', recordId)).attachments;
  }

  it('returns 200 to the author and the recipient, 404 to the Owner and 401 without a session', async () => {
    const clients = [author, recipient, owner, new TestClient(server.url)];
    expect(await Promise.all(clients.map(getDownloadStatus))).toEqual([200, 200, 404, 401]);
  });

  it('returns 404 to the recipient after unsharing', async () => {
    await author.mutate('updateRecord', { id: recordId, sharedWith: [] });
    expect(await getDownloadStatus(recipient)).toBe(404);
  });

  it("returns 404 under the path of the Owner's own record", async () => {
    await expect(downloadPhoto(owner, await addRecord(owner), attachmentId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('returns 200 only to the author after the author is removed', async () => {
    await owner.sendRequest('POST', `/persons/${author.personId}/remove`, {
      successorId: owner.personId,
    });
    expect(await Promise.all([author, recipient, owner].map(getDownloadStatus))).toEqual([
      200, 404, 404,
    ]);
  });

  it('returns 404 after its deletion', async () => {
    await author.mutate('deleteAttachment', { id: recordId, attachmentId });
    expect(await getDownloadStatus(author)).toBe(404);
  });

  it('is served with the type of its content', async () => {
    const response = await downloadPhoto(
      author,
      recordId,
      await uploadPhoto(author, recordId, PNG_PHOTO),
    );
    expect(response.headers.get('content-type')).toBe('image/png');
  });

  it('is stored without its location', async () => {
    const response = await downloadPhoto(
      author,
      recordId,
      await uploadPhoto(author, recordId, GEOTAGGED_PHOTO),
    );
    expect(await response.text()).not.toContain(GPS_AREA_TEXT);
  });

  it('is stored once when its upload is repeated', async () => {
    await uploadPhoto(author, recordId, RECEIPT_PHOTO, attachmentId);
    expect(await listAttachmentIds()).toEqual([attachmentId]);
  });

  it('returns 409 for other content under its id', async () => {
    await expect(uploadPhoto(author, recordId, PNG_PHOTO, attachmentId)).rejects.toMatchObject({
      status: 409,
    });
  });

  it("returns 403 for the recipient's upload", async () => {
    await expect(uploadPhoto(recipient, recordId)).rejects.toMatchObject({ status: 403 });
  });

  it('refuses an upload while the subscription is expired', async () => {
    await setSubscription(owner, 'expired');
    await expect(uploadPhoto(author, recordId)).rejects.toMatchObject({
      code: 'subscription_expired',
    });
  });

  it('refuses the eleventh of concurrent uploads', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 10 }, () => uploadPhoto(author, recordId)),
    );
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['photo_limit_reached']);
  });

  it.each([
    [400, 'photo_type_unsupported', HEIC_HEADER],
    [400, 'photo_damaged', RECEIPT_PHOTO.subarray(0, 5_000)],
    [413, 'too_large', Buffer.concat([RECEIPT_PHOTO], 10 * 1024 * 1024 + 1)],
  ])('returns %i %s and keeps the record', async (status, code, content) => {
    await expect(uploadPhoto(author, recordId, content)).rejects.toMatchObject({ status, code });
    expect(await listAttachmentIds()).toEqual([attachmentId]);
  });
});
