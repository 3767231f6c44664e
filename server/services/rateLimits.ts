import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { computeSha256Hex } from '../hashing';

export const RATE_LIMIT_WINDOW_MS = 60_000;

export class RateLimitError extends ApiError {
  constructor(
    limit: number,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `More than ${limit} requests a minute; retry in ${retryAfterSeconds} s.`);
  }
}

export function limitAccountRate(context: ServerContext, accountId: string): Promise<void> {
  return limitRate(context, `account:${accountId}`, context.limits.requestsPerMinute);
}

export function limitSignInRate(context: ServerContext, clientAddress: string): Promise<void> {
  const key = `sign-in:${computeSha256Hex(clientAddress)}`;
  return limitRate(context, key, context.limits.signInsPerMinute);
}

/** Counts in the store, so that the limit holds across all copies of the server. */
async function limitRate(context: ServerContext, key: string, limit: number): Promise<void> {
  const now = context.getTime();
  const windowStart = now - (now % RATE_LIMIT_WINDOW_MS);
  if ((await context.store.incrementRequestCount(key, windowStart)) > limit) {
    throw new RateLimitError(limit, Math.ceil((windowStart + RATE_LIMIT_WINDOW_MS - now) / 1000));
  }
}
