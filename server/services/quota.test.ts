import { randomBytes } from 'node:crypto';

import type { SyncRecord } from '../../protocol/records';
import {
  createEdit,
  createRecord,
  createTombstone,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';

const QUOTA_BYTES = 10_000;

describe.each(STORE_KINDS)('quota (%s)', (store) => {
  const server = setUpTestServer({ store, limits: { quotaBytes: QUOTA_BYTES } });
  let client: ApiClient;
  let photo: SyncRecord;

  beforeEach(async () => {
    client = await signIn(server);
    photo = createRecord();
    await client.pushRecords([photo]);
  });

  function fillAccount() {
    return client.uploadPart(photo.id, 0, randomBytes(QUOTA_BYTES - photo.ciphertext.length));
  }

  it('answers 507 to a part that does not fit', async () => {
    await fillAccount();

    await expectApiError(client.uploadPart(photo.id, 1, randomBytes(1)), 'quota_exceeded');

    expect(await client.listParts(photo.id)).toEqual([0]);
  });

  it('answers 507 to records that do not fit', async () => {
    await fillAccount();

    await expectApiError(client.pushRecords([createRecord()]), 'quota_exceeded');

    expect(await client.pullAllRecords()).toEqual([photo]);
  });

  it('accepts a purge when full', async () => {
    await fillAccount();

    const { results } = await client.pushRecords([createTombstone(createRecord())]);

    expect(results).toEqual([{ status: 'accepted' }]);
  });

  it('gives the space of a purged record to the rest of its batch', async () => {
    await fillAccount();

    const { results } = await client.pushRecords([createRecord({}, 5000), createTombstone(photo)]);

    expect(results).toEqual([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  it('stores the purges of a batch that does not fit', async () => {
    const tombstone = createTombstone(photo);

    await expectApiError(
      client.pushRecords([createRecord({}, QUOTA_BYTES), tombstone]),
      'quota_exceeded',
    );

    expect(await client.pullAllRecords()).toEqual([tombstone]);
  });

  it('counts a replaced record and a replaced part once', async () => {
    await client.pushRecords([createEdit(photo)]);
    await client.uploadPart(photo.id, 0, randomBytes(300));
    await client.uploadPart(photo.id, 0, randomBytes(200));

    const account = await server.backend.store.findAccount(client.accountId);

    expect(account?.usedBytes).toBe(photo.ciphertext.length + 200);
  });
});
