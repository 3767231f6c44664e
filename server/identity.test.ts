import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { createHttpClient } from '../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../test/server/serverFixture';
import { createIdentityVerifier } from './identity';

describe('ID token verification', () => {
  const server = setUpTestServer({ store: 'postgres' });

  function createSession(idToken: string) {
    return createHttpClient(server.url).post('/auth/session', { idToken });
  }

  async function createValidClaims() {
    return decodeJwt(await server.issueIdToken('clinician'));
  }

  it('publishes the issuer and the client id', async () => {
    const { issuer, clientId } = server.identityProvider;

    const response = await createHttpClient(server.url).get('/auth/config');

    expect(response.data).toEqual({ issuer, clientId });
  });

  it('accepts a valid token', async () => {
    const response = await createSession(await server.issueIdToken('clinician'));

    expect(response.data).toEqual({
      sessionToken: expect.stringMatching(/^[\w-]{43}$/),
      accountId: expect.any(String),
      email: 'clinician@clinic.example',
    });
  });

  it.each([
    ['that has expired', { exp: Math.floor(Date.now() / 1000) - 3600 }],
    ['without an expiry', { exp: undefined }],
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://other.example' }],
    ['without a subject', { sub: undefined }],
  ])('refuses a token %s', async (_description, claims) => {
    const idToken = await server.issueIdToken('clinician', claims);

    await expectApiError(createSession(idToken), 'invalid_id_token');
  });

  it("refuses a token signed with another key under the issuer's key id", async () => {
    const { kid } = decodeProtectedHeader(await server.issueIdToken('clinician'));
    const { privateKey } = await generateKeyPair('ES256');
    const idToken = await new SignJWT(await createValidClaims())
      .setProtectedHeader({ alg: 'ES256', kid })
      .sign(privateKey);

    await expectApiError(createSession(idToken), 'invalid_id_token');
  });

  it('refuses a token signed with a shared secret', async () => {
    const idToken = await new SignJWT(await createValidClaims())
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));

    await expectApiError(createSession(idToken), 'invalid_id_token');
  });

  it('refuses an unsigned token', async () => {
    const idToken = new UnsecuredJWT(await createValidClaims()).encode();

    await expectApiError(createSession(idToken), 'invalid_id_token');
  });

  it('refuses text that is not a token', async () => {
    await expectApiError(createSession('text'), 'invalid_id_token');
  });

  it('reports an outage of the issuer as temporary, and recovers from it', async () => {
    const verifier = createIdentityVerifier(server.identityProvider);
    const idToken = await server.issueIdToken('clinician');
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, { status: 502 }));

    await expect(verifier.verifyIdToken(idToken)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
    await expect(verifier.verifyIdToken(idToken)).resolves.toMatchObject({ subject: 'clinician' });
  });
});
