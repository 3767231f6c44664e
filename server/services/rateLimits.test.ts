import { signIn, type ApiClient } from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';

describe.each(STORE_KINDS)('rate limits (%s)', (store) => {
  let now = Date.UTC(2027, 0, 1, 12, 0, 15);
  const limits = { requestsPerMinute: 3, signInsPerMinute: 2 };
  const server = setUpTestServer({ store, limits, getTime: () => now });
  let client: ApiClient;

  beforeEach(async () => {
    now += 60_000;
    client = await signIn(server);
    await Promise.all([client.pullPage(), client.pullPage(), client.pullPage()]);
  });

  it('answers 429 with the seconds until the next minute', async () => {
    const response = await expectApiError(client.pullPage(), 'rate_limited');

    expect(response.headers['retry-after']).toBe('45');
  });

  it('accepts requests again in the next minute', async () => {
    now += 60_000;

    expect(await client.pullAllRecords()).toEqual([]);
  });

  it('does not limit one account for the requests of another', async () => {
    const otherClient = await signIn(server);

    expect(await otherClient.pullAllRecords()).toEqual([]);
  });

  it('limits the sign-ins from one address', async () => {
    await signIn(server);

    await expectApiError(signIn(server), 'rate_limited');
  });
});
