import { createApiClient, createHttpClient, signIn } from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';
import { computeSha256Hex } from '../hashing';

const DAY_MS = 24 * 60 * 60 * 1000;

describe.each(STORE_KINDS)('sessions (%s)', (store) => {
  let now = Date.now();
  const server = setUpTestServer({ store, getTime: () => now });

  it('gives concurrent first sign-ins of one identity the same account', async () => {
    const clients = await Promise.all([1, 2, 3, 4].map(() => signIn(server, 'clinician')));

    expect(new Set(clients.map((client) => client.accountId)).size).toBe(1);
  });

  it('stores the hash of a session token and never the token', async () => {
    const { sessionToken } = await signIn(server);

    const content = await server.readAllContent();

    expect(content.includes(computeSha256Hex(sessionToken))).toBe(true);
    expect(content.includes(sessionToken)).toBe(false);
  });

  it.each([
    ['DELETE', '/auth/session'],
    ['DELETE', '/account'],
    ['PUT', '/account/key-verifier'],
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['PUT', '/media/id'],
    ['GET', '/media/id'],
    ['GET', '/media/id/parts'],
  ])('requires a session for %s %s', async (method, url) => {
    await expectApiError(createHttpClient(server.url).request({ method, url }), 'invalid_session');
  });

  it('refuses an unknown token', async () => {
    const client = createApiClient(server.url, { sessionToken: 'x', accountId: '', email: null });

    await expectApiError(client.pullPage(), 'invalid_session');
  });

  it('signs out one device only', async () => {
    const tablet = await signIn(server, 'two-devices');
    const phone = await signIn(server, 'two-devices');

    await tablet.http.delete('/auth/session');

    await expectApiError(tablet.pullPage(), 'invalid_session');
    expect(await phone.pullAllRecords()).toEqual([]);
  });

  it('expires a session after 90 days unused', async () => {
    const client = await signIn(server);

    now += 90 * DAY_MS + 1;

    await expectApiError(client.pullPage(), 'invalid_session');
  });

  it('counts the 90 days from the last use', async () => {
    const client = await signIn(server);
    now += 89 * DAY_MS;
    await client.pullPage();

    now += 89 * DAY_MS;

    expect(await client.pullAllRecords()).toEqual([]);
  });
});
