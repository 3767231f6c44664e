import { randomBytes, randomUUID } from 'node:crypto';

import type { InjectOptions } from 'fastify';

import { CHECKPOINT_HEADER } from '../protocol/checkpoints';
import { MAX_PART_BYTES, MAX_PUSH_BYTES } from '../protocol/limits';
import { PART_CONTENT_TYPE } from '../protocol/media';
import { createRecord, signIn, type ApiClient } from '../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../test/server/serverFixture';
import { createApp, type HttpSettings } from './app';
import { createIdentityVerifier } from './identity';
import { DEFAULT_LIMITS } from './settings';

const server = setUpTestServer({ store: 'postgres' });
let client: ApiClient;

beforeEach(async () => {
  client = await signIn(server);
});

/** Sends `request` to an app with the production defaults, overridden by `settings`. */
function injectRequest(request: InjectOptions, settings?: Partial<HttpSettings>) {
  const identity = createIdentityVerifier(server.identityProvider);
  const app = createApp(
    { ...server.backend, identity, limits: DEFAULT_LIMITS, getTime: Date.now },
    { corsOrigins: [], trustedProxies: [], log: { level: 'silent' }, ...settings },
  );
  const headers = { authorization: `Bearer ${client.sessionToken}`, ...request.headers };
  return app.inject({ ...request, headers });
}

describe('GET /health', () => {
  it('answers 200 while the database is reachable', async () => {
    expect((await client.http.get('/health')).data).toEqual({ status: 'ok' });
  });

  it('answers 503 while it is not', async () => {
    jest.spyOn(server.backend.store, 'checkHealth').mockRejectedValue(new Error('ECONNREFUSED'));

    await expectApiError(client.http.get('/health'), 'service_unavailable');
  });
});

describe('responses', () => {
  it.each(['/health', '/auth/config', '/sync/pull', '/media/id', '/unknown', '/media/%E0'])(
    'forbid caching of %s',
    async (url) => {
      expect((await injectRequest({ url })).headers['cache-control']).toBe('no-store');
    },
  );

  it.each([
    ['POST', '/sync/push', 'application/json', MAX_PUSH_BYTES],
    ['PUT', `/media/${randomUUID()}`, PART_CONTENT_TYPE, MAX_PART_BYTES],
  ] as const)('name the size limit of %s in a 413', async (method, url, contentType, limit) => {
    const response = await injectRequest({
      method,
      url,
      headers: { 'content-type': contentType },
      payload: Buffer.alloc(limit + 1),
    });

    expect(response.statusCode).toBe(413);
    expect(response.json().error.message).toContain(`${limit} bytes`);
  });

  it.each([
    ['invalid_request', 'application/json', '{"records":'],
    ['invalid_request', 'application/json', '{"records":{}}'],
    ['unsupported_media_type', 'application/xml', '<records/>'],
  ] as const)('report %s for the %s body %s', async (code, contentType, body) => {
    const headers = { 'content-type': contentType };

    await expectApiError(client.http.post('/sync/push', Buffer.from(body), { headers }), code);
  });

  it('report an unknown route in the common error shape', async () => {
    await expectApiError(client.http.get('/unknown'), 'route_not_found');
  });
});

describe('CORS', () => {
  const origin = 'https://app.example';
  const request = { url: '/sync/pull', headers: { origin } };

  it('allows no origin by default', async () => {
    expect((await injectRequest(request)).headers['access-control-allow-origin']).toBeUndefined();
  });

  it('exposes the checkpoint to a listed origin', async () => {
    const { headers } = await injectRequest(request, { corsOrigins: [origin] });

    expect(headers['access-control-allow-origin']).toBe(origin);
    expect(headers['access-control-expose-headers']).toContain(CHECKPOINT_HEADER);
  });
});

describe('the log', () => {
  it('has no token, record or file content', async () => {
    const idToken = await server.issueIdToken('clinician');
    const record = createRecord();
    const partText = randomBytes(32).toString('hex');
    await client.http.post('/auth/session', { idToken });
    await client.pushRecords([record]);
    await client.uploadPart(record.id, 0, Buffer.from(partText));

    const log = server.readLog();

    expect(log).toContain('/media/:id');
    const secrets = [idToken, client.sessionToken, record.id, record.ciphertext, partText];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it('has the cause of a failed query without its parameters', async () => {
    const record = createRecord();
    const { withAccountLock } = server.backend.store;
    jest
      .spyOn(server.backend.store, 'withAccountLock')
      .mockImplementationOnce((accountId, operation) =>
        withAccountLock(accountId, (transaction) =>
          operation({
            ...transaction,
            saveRecords: (records) => transaction.saveRecords([...records, ...records]),
          }),
        ),
      );

    await expectApiError(client.pushRecords([record]), 'internal_error');

    expect(server.readLog()).toContain('cannot affect row a second time');
    expect(server.readLog()).not.toContain(record.ciphertext);
  });
});
