import { z } from 'zod';

import type { ErrorCode } from '../protocol/errors';

/** An expected failure. Its `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

/** Returns `input` as `schema` parses it, or throws `invalid_request`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

export function createInvalidSessionError(): ApiError {
  return new ApiError('invalid_session', 'The bearer token is missing, unknown or expired.');
}

export function createQuotaError(quotaBytes: number): ApiError {
  return new ApiError('quota_exceeded', `The account would exceed its ${quotaBytes} byte quota.`);
}
