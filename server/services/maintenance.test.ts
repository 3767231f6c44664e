import { randomBytes } from 'node:crypto';

import Fastify from 'fastify';

import { createRecord, createTombstone, signIn } from '../../test/server/apiClient';
import { setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';
import { computeSha256Hex } from '../hashing';
import { createIdentityVerifier } from '../identity';
import { DEFAULT_LIMITS } from '../settings';
import { runMaintenance } from './maintenance';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

describe.each(STORE_KINDS)('maintenance (%s)', (store) => {
  let now = Date.now();
  const getTime = () => now;
  const server = setUpTestServer({ store, getTime });

  function runServerMaintenance(): Promise<void> {
    const identity = createIdentityVerifier(server.identityProvider);
    const logger = Fastify().log;
    return runMaintenance({ ...server.backend, identity, limits: DEFAULT_LIMITS, getTime, logger });
  }

  it('deletes the files of a purge that was accepted while storage was failing', async () => {
    const client = await signIn(server);
    const record = createRecord();
    const bytes = randomBytes(64);
    await client.pushRecords([record]);
    await client.uploadPart(record.id, 0, bytes);
    jest.spyOn(server.backend.storage, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await client.pushRecords([createTombstone(record)]);
    expect((await server.readAllContent()).includes(bytes)).toBe(true);

    await runServerMaintenance();

    expect((await server.readAllContent()).includes(bytes)).toBe(false);
    expect(await server.backend.store.listFileDeletions(1)).toEqual([]);
  });

  it('deletes expired sessions only', async () => {
    const expiredClient = await signIn(server);
    now += SESSION_IDLE_TIMEOUT_MS + 1;
    const activeClient = await signIn(server);

    await runServerMaintenance();

    const content = await server.readAllContent();
    expect(content.includes(computeSha256Hex(expiredClient.sessionToken))).toBe(false);
    expect(content.includes(computeSha256Hex(activeClient.sessionToken))).toBe(true);
  });

  it('deletes the hashed addresses of earlier sign-ins', async () => {
    await signIn(server);
    now += 120_000;

    await runServerMaintenance();

    expect((await server.readAllContent()).includes(computeSha256Hex('127.0.0.1'))).toBe(false);
  });
});
