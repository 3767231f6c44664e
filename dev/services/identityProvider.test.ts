import { createHash } from 'node:crypto';

import { decodeJwt } from 'jose';

import { createHttpClient } from '../../test/server/apiClient';
import { setUpTestServer } from '../../test/server/serverFixture';

const CODE_VERIFIER = 'v'.repeat(43);

describe('the identity provider stand-in', () => {
  const server = setUpTestServer({ store: 'memory' });
  const createProviderClient = () => createHttpClient(server.identityProvider.issuer);

  /** Opens the sign-in page, follows the link of `loginName` and returns the redirect URL. */
  async function chooseLogin(loginName: string): Promise<URL> {
    const page = await createProviderClient().get<string>('/authorize', {
      params: {
        response_type: 'code',
        client_id: server.identityProvider.clientId,
        redirect_uri: 'sameframe://sign-in',
        state: '"<state>',
        nonce: 'nonce',
        code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
        code_challenge_method: 'S256',
      },
    });
    const [, href = ''] = new RegExp(`href="([^"]+)">${loginName}`).exec(page.data) ?? [];
    const redirect = await createProviderClient().get(
      `/authorize${href.replaceAll('&amp;', '&')}`,
      {
        validateStatus: (status) => status === 302,
      },
    );
    return new URL(redirect.headers.location);
  }

  async function exchangeCode(redirectUrl: URL, codeVerifier: string): Promise<string> {
    const form = new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: server.identityProvider.clientId,
      code: String(redirectUrl.searchParams.get('code')),
      code_verifier: codeVerifier,
    });
    return (await createProviderClient().post('/token', form)).data.id_token;
  }

  it('signs the chosen login in to the sync server', async () => {
    const idToken = await exchangeCode(await chooseLogin('Dr. Jonas Lindqvist'), CODE_VERIFIER);

    const session = await createHttpClient(server.url).post('/auth/session', { idToken });

    expect(session.data.email).toBe('jonas@clinic.example');
  });

  it('returns the state and the nonce of the request', async () => {
    const redirectUrl = await chooseLogin('Dr. Amara Okafor');

    expect(redirectUrl.searchParams.get('state')).toBe('"<state>');
    expect(decodeJwt(await exchangeCode(redirectUrl, CODE_VERIFIER)).nonce).toBe('nonce');
  });

  it('refuses a wrong PKCE verifier', async () => {
    const redirectUrl = await chooseLogin('Dr. Amara Okafor');

    await expect(exchangeCode(redirectUrl, 'w'.repeat(43))).rejects.toMatchObject({ status: 400 });
  });

  it('publishes its endpoints under the host name that the caller used', async () => {
    const response = await createProviderClient().get('/.well-known/openid-configuration', {
      headers: { host: 'laptop.test:1' },
    });

    expect(response.data.authorization_endpoint).toBe('http://laptop.test:1/authorize');
  });
});
