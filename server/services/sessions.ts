import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../context';
import { createInvalidSessionError } from '../errors';
import { computeSha256Hex } from '../hashing';
import type { Account } from '../store/types';
import { createEmptyAccount } from './accounts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

/** `lastUsedAt` is written at most this often, so that most requests only read their session. */
const TOUCH_INTERVAL_MS = 60 * 60 * 1000;

interface CreatedSession {
  sessionToken: string;
  account: Account;
  email: string | null;
}

export async function createSession(
  context: ServerContext,
  idToken: string,
): Promise<CreatedSession> {
  const { subject, email } = await context.identity.verifyIdToken(idToken);
  const sessionToken = randomBytes(32).toString('base64url');
  const account = await context.store.createSession(
    {
      tokenHash: computeSha256Hex(sessionToken),
      issuer: context.identity.config.issuer,
      subject,
      lastUsedAt: context.getTime(),
    },
    createEmptyAccount(),
  );
  return { sessionToken, account, email };
}

/** Returns the session's account, or throws `invalid_session`. */
export async function authenticateSession(
  context: ServerContext,
  sessionToken: string,
): Promise<Account> {
  const tokenHash = computeSha256Hex(sessionToken);
  const session = await context.store.findSession(tokenHash);
  if (!session) throw createInvalidSessionError();

  const now = context.getTime();
  const idleDuration = now - session.lastUsedAt;
  if (idleDuration > SESSION_IDLE_TIMEOUT_MS) throw createInvalidSessionError();
  if (idleDuration > TOUCH_INTERVAL_MS) await context.store.touchSession(tokenHash, now);
  return session.account;
}

export function deleteSession(context: ServerContext, sessionToken: string): Promise<void> {
  return context.store.deleteSession(computeSha256Hex(sessionToken));
}
