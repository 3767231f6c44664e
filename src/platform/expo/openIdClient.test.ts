import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';

import { runPromptUntracked } from '../../../test/platform/adapterStubs';
import { createOpenIdClient } from './openIdClient';

const mockPrompt = jest.fn();

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPrompt })),
  exchangeCodeAsync: jest.fn(),
  fetchDiscoveryAsync: jest.fn(async () => 'discovery'),
  makeRedirectUri: () => 'sameframe://oauth',
}));

function createIdToken(claims: object): string {
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

function signIn(idToken = createIdToken({ nonce: 'nonce', name: 'José' })) {
  (exchangeCodeAsync as jest.Mock).mockResolvedValue({ idToken });
  const client = createOpenIdClient(runPromptUntracked, () => 'nonce');
  return client.requestIdToken({ issuer: 'https://issuer.test/', clientId: 'app' });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPrompt.mockResolvedValue({ type: 'success', params: { code: 'code' } });
});

it('contacts the issuer only at sign-in', async () => {
  createOpenIdClient(runPromptUntracked, () => 'nonce');
  expect(fetchDiscoveryAsync).not.toHaveBeenCalled();

  await signIn();

  expect(fetchDiscoveryAsync).toHaveBeenCalledWith('https://issuer.test');
});

it('exchanges the code with its PKCE verifier', async () => {
  await signIn();

  expect(AuthRequest).toHaveBeenCalledWith(
    expect.objectContaining({ usePKCE: true, extraParams: { nonce: 'nonce' } }),
  );
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'code', extraParams: { code_verifier: 'verifier' } }),
    'discovery',
  );
});

it('requests the email address that names the account in Settings', async () => {
  await signIn();

  expect(AuthRequest).toHaveBeenCalledWith(
    expect.objectContaining({ scopes: ['openid', 'email'] }),
  );
});

it('returns an ID token with the nonce of the request', async () => {
  const idToken = createIdToken({ nonce: 'nonce' });

  expect(await signIn(idToken)).toBe(idToken);
});

it.each([{ nonce: 'other' }, {}])('refuses an ID token with the claims %j', async (claims) => {
  await expect(signIn(createIdToken(claims))).rejects.toThrow('nonce');
});

it.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('returns null for %j', async (result) => {
  mockPrompt.mockResolvedValue(result);

  expect(await signIn()).toBeNull();
});

it('rejects when the provider reports an error', async () => {
  mockPrompt.mockResolvedValue({ type: 'error', params: { error: 'invalid_client' } });

  await expect(signIn()).rejects.toThrow('refused');
});
