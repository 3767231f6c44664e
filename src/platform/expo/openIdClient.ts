import { base64urlnopad } from '@scure/base';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { z } from 'zod';

import type { OpenIdClient } from '../types';
import type { TrackPrompt } from './types';

const claimsSchema = z.object({ nonce: z.string().optional() });

/** Reads the claim without verifying the signature, which the sync server does. */
function getNonce(idToken: string): string | undefined {
  const [, payload = ''] = idToken.split('.');
  const json = new TextDecoder().decode(base64urlnopad.decode(payload));
  return claimsSchema.parse(JSON.parse(json)).nonce;
}

/** The issuer is contacted only during `requestIdToken`. */
export function createOpenIdClient(
  trackPrompt: TrackPrompt,
  createNonce: () => string,
): OpenIdClient {
  return {
    async requestIdToken({ issuer, clientId }) {
      const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
      const redirectUri = makeRedirectUri({ scheme: 'sameframe', path: 'oauth' });
      const nonce = createNonce();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        usePKCE: true,
        extraParams: { nonce },
      });

      // An ephemeral session leaves no sign-in in the browser of a shared clinic device.
      const result = await trackPrompt(() =>
        request.promptAsync(discovery, { preferEphemeralSession: true }),
      );
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error('The identity provider refused the request', { cause: result.error });
      }
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      );
      if (!idToken) throw new Error('The token response has no id_token');
      if (getNonce(idToken) !== nonce) throw new Error('The nonce of the ID token does not match');
      return idToken;
    },
  };
}
