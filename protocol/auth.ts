import { z } from 'zod';

import { base64Schema } from './records';

/** The response of `GET /auth/config`. */
export const authConfigSchema = z.object({ issuer: z.string(), clientId: z.string() });

export type AuthConfig = z.infer<typeof authConfigSchema>;

/** The body of `POST /auth/session`. */
export const sessionRequestSchema = z.object({ idToken: z.string().min(1) });

export const sessionResponseSchema = z.object({
  sessionToken: z.string(),
  /** Random, and new when the account is deleted and created again. */
  accountId: z.string(),
  /** From the ID token, for display. The server does not store it. */
  email: z.string().nullable(),
});

export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** The body and the response of `PUT /account/key-verifier`. */
export const keyVerifierSchema = z.object({ keyVerifier: base64Schema.max(1024) });

export type KeyVerifierMessage = z.infer<typeof keyVerifierSchema>;
