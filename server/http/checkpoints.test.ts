import { randomBytes } from 'node:crypto';

import { CHECKPOINT_HEADER, parseCheckpoint } from '../../protocol/checkpoints';
import type { SyncRecord } from '../../protocol/records';
import { createRecord, createRecords, signIn, type ApiClient } from '../../test/server/apiClient';
import {
  expectApiError,
  getCheckpointHeader,
  setUpTestServer,
} from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';

describe.each(STORE_KINDS)('checkpoints (%s)', (store) => {
  const server = setUpTestServer({ store });
  let client: ApiClient;
  let record: SyncRecord;

  beforeEach(async () => {
    client = await signIn(server);
    record = createRecord();
    await client.pushRecords([record]);
  });

  async function fetchCheckpoint(): Promise<string> {
    return getCheckpointHeader(await client.http.get('/sync/pull'));
  }

  function pullWithCheckpoint(checkpoint: string) {
    return client.http.get('/sync/pull', { headers: { [CHECKPOINT_HEADER]: checkpoint } });
  }

  const writes = [
    ['a push', () => client.http.post('/sync/push', { records: [createRecord()] })],
    ['a part upload', () => client.uploadPart(record.id, 0, randomBytes(64))],
    ['a key verifier', () => client.http.put('/account/key-verifier', { keyVerifier: 'AAAA' })],
  ] as const;

  it.each(writes)('returns the next checkpoint for %s', async (_description, sendWrite) => {
    expect(parseCheckpoint(getCheckpointHeader(await sendWrite()))?.sequence).toBe(2);
  });

  it.each(writes)('answers 409 after a restore has lost %s', async (_description, sendWrite) => {
    const backup = await server.createBackup();
    const checkpoint = getCheckpointHeader(await sendWrite());

    await backup.restore();

    await expectApiError(pullWithCheckpoint(checkpoint), 'unknown_checkpoint');
  });

  it('answers 409 when new writes have reused the lost sequence', async () => {
    const backup = await server.createBackup();
    await client.pushRecords([createRecord()]);
    const checkpoint = await fetchCheckpoint();
    await backup.restore();

    await client.pushRecords([createRecord()]);

    await expectApiError(pullWithCheckpoint(checkpoint), 'unknown_checkpoint');
  });

  it('answers 409 to a cursor from after the backup', async () => {
    const backup = await server.createBackup();
    await client.pushRecords(createRecords(2));
    const { cursor } = await client.pullPage();

    await backup.restore();

    await expectApiError(client.pullPage(cursor), 'unknown_checkpoint');
  });

  it('accepts an old checkpoint and returns the newest', async () => {
    const oldCheckpoint = await fetchCheckpoint();
    await client.pushRecords([createRecord()]);

    const response = await pullWithCheckpoint(oldCheckpoint);

    expect(getCheckpointHeader(response)).toBe(await fetchCheckpoint());
  });

  it('sends no checkpoint with a 409', async () => {
    const response = await expectApiError(pullWithCheckpoint('1.unknown'), 'unknown_checkpoint');

    expect(getCheckpointHeader(response)).toBeUndefined();
  });

  it('sends the checkpoint with other errors', async () => {
    const response = await expectApiError(client.downloadPart(record.id, 0), 'part_not_found');

    expect(getCheckpointHeader(response)).toBe(await fetchCheckpoint());
  });

  it('stores nothing from a push with an unknown checkpoint', async () => {
    const headers = { [CHECKPOINT_HEADER]: '1.unknown' };

    const push = client.http.post('/sync/push', { records: [createRecord()] }, { headers });

    await expectApiError(push, 'unknown_checkpoint');
    expect(await client.pullAllRecords()).toEqual([record]);
  });

  it.each(['/auth/session', '/account'])('ignores the checkpoint in DELETE %s', async (url) => {
    const response = await client.http.delete(url, {
      headers: { [CHECKPOINT_HEADER]: '1.unknown' },
    });

    expect(response.status).toBe(204);
  });

  it('refuses a malformed checkpoint', async () => {
    await expectApiError(pullWithCheckpoint('text'), 'invalid_request');
  });
});
