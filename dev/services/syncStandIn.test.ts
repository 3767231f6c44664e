import { randomBytes } from 'node:crypto';

import { createRecord, createTombstone, signIn, type ApiClient } from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { SYNC_FAULTS, type SyncFault } from './syncFaults';

describe('the sync stand-in', () => {
  const server = setUpTestServer({ store: 'memory' });
  const record = createRecord();
  let client: ApiClient;

  beforeEach(async () => {
    server.setFault('none');
    client = await signIn(server);
    await client.pushRecords([record]);
  });

  function putFault(fault: SyncFault) {
    return client.http.put('/dev/fault', { fault });
  }

  it('answers 503 on "fail"', async () => {
    await putFault('fail');

    await expectApiError(client.pullPage(), 'service_unavailable');
  });

  it('does not answer on "timeout"', async () => {
    await putFault('timeout');

    await expect(client.http.get('/sync/pull', { timeout: 100 })).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });
  });

  it('answers 507 to everything but a purge on "full"', async () => {
    await putFault('full');

    await expectApiError(client.pushRecords([createRecord()]), 'quota_exceeded');
    await expectApiError(client.uploadPart(record.id, 0, randomBytes(64)), 'quota_exceeded');
    const { results } = await client.pushRecords([createTombstone(record)]);
    expect(results).toEqual([{ status: 'accepted' }]);
  });

  it('refuses records and parts on "refuse"', async () => {
    await putFault('refuse');

    const { results } = await client.pushRecords([createRecord()]);

    expect(results).toEqual([{ status: 'refused', reason: 'invalid_record' }]);
    expect(await client.pullAllRecords()).toEqual([record]);
    await expectApiError(client.uploadPart(record.id, 0, randomBytes(64)), 'invalid_request');
  });

  it.each(SYNC_FAULTS)('accepts records again after "%s"', async (fault) => {
    await putFault(fault);

    await putFault('none');

    expect((await client.pushRecords([createRecord()])).results).toEqual([{ status: 'accepted' }]);
  });

  it('answers 401 after the sessions are expired', async () => {
    await client.http.delete('/dev/sessions');

    await expectApiError(client.pullPage(), 'invalid_session');
  });

  it('publishes the issuer under the host name that the caller used', async () => {
    const response = await client.http.get('/auth/config', { headers: { host: 'laptop.test:1' } });

    const { port } = new URL(server.identityProvider.issuer);
    expect(response.data.issuer).toBe(`http://laptop.test:${port}`);
  });
});
