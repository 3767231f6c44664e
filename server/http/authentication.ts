import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { CHECKPOINT_HEADER, formatCheckpoint, parseCheckpoint } from '../../protocol/checkpoints';
import type { ServerContext } from '../context';
import { ApiError, createInvalidSessionError } from '../errors';
import { assertKnownCheckpoint } from '../services/accounts';
import { limitAccountRate } from '../services/rateLimits';
import { authenticateSession } from '../services/sessions';
import type { Account } from '../store/types';

export function getSessionToken(request: FastifyRequest): string {
  const [, sessionToken] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!sessionToken) throw createInvalidSessionError();
  return sessionToken;
}

/** Returns the account as it was when `requireSession` authenticated the request. */
export function getRequestAccount(request: FastifyRequest): Account {
  return request.getDecorator<Account>('account');
}

export function setCheckpointHeader(reply: FastifyReply, account: Account): void {
  reply.header(CHECKPOINT_HEADER, formatCheckpoint(account.checkpoint));
}

/** Authenticates and rate-limits each request in `scope`, before its body is read. */
export function requireSession(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest('account');
  scope.addHook('onRequest', async (request) => {
    const account = await authenticateSession(context, getSessionToken(request));
    await limitAccountRate(context, account.id);
    request.setDecorator('account', account);
  });
}

/**
 * Rejects each request in `scope` whose checkpoint is unknown. Only a request that passes receives
 * the newest checkpoint; otherwise a device could adopt it and never notice a restore.
 */
export function requireKnownCheckpoint(scope: FastifyInstance, context: ServerContext): void {
  scope.addHook('onRequest', async (request, reply) => {
    const account = getRequestAccount(request);
    const headerValue = request.headers[CHECKPOINT_HEADER];
    if (headerValue) {
      const checkpoint = parseCheckpoint(String(headerValue));
      if (!checkpoint) throw new ApiError('invalid_request', `${CHECKPOINT_HEADER} is malformed.`);
      await assertKnownCheckpoint(context, account, checkpoint);
    }
    setCheckpointHeader(reply, account);
  });
}
