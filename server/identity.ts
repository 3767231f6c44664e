import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { AuthConfig } from '../protocol/auth';
import { ApiError } from './errors';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 60;

const discoveryDocumentSchema = z.object({ jwks_uri: z.url() });

export interface Identity {
  subject: string;
  email: string | null;
}

export interface IdentityVerifier {
  config: AuthConfig;
  /** Throws `invalid_id_token`, or `service_unavailable` when the issuer's keys cannot be read. */
  verifyIdToken(idToken: string): Promise<Identity>;
}

/** Discovery waits for the first sign-in, so an outage of the issuer does not stop the server. */
export function createIdentityVerifier(config: AuthConfig): IdentityVerifier {
  let keySet: JWTVerifyGetKey | undefined;

  const getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keySet ??= await discoverKeySet(config.issuer);
      return await keySet(header, token);
    } catch (error) {
      if (isCausedByTokenHeader(error)) throw error;
      throw new ApiError('service_unavailable', "The issuer's signing keys cannot be read.", {
        cause: error,
      });
    }
  };

  async function verifyIdToken(idToken: string): Promise<Identity> {
    const { payload } = await jwtVerify(idToken, getSigningKey, {
      issuer: config.issuer,
      audience: config.clientId,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    });
    if (!payload.sub) throw createInvalidTokenError('missing required "sub" claim');
    return {
      subject: payload.sub,
      email: typeof payload.email === 'string' ? payload.email : null,
    };
  }

  return { config, verifyIdToken };
}

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${discoveryUrl} returned ${response.status}`);
  const document = discoveryDocumentSchema.parse(await response.json());
  return createRemoteJWKSet(new URL(document.jwks_uri));
}

function isCausedByTokenHeader(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys ||
    error instanceof errors.JOSENotSupported
  );
}

function createInvalidTokenError(reason: string): ApiError {
  return new ApiError('invalid_id_token', `idToken is not valid: ${reason}`);
}
