import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { CHECKPOINT_HEADER } from '../../protocol/checkpoints';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '../../protocol/errors';
import { ApiError } from '../errors';
import { RateLimitError } from '../services/rateLimits';

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = error instanceof ApiError ? error : toApiError(error, request);
  if (code === 'internal_error' || code === 'service_unavailable') {
    request.log.error({ err: error }, 'Request failed');
  }
  if (code === 'unknown_checkpoint') reply.removeHeader(CHECKPOINT_HEADER);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);

  reply
    .code(HTTP_STATUS_BY_ERROR_CODE[code])
    .header('cache-control', 'no-store')
    .send({ error: { code, message } } satisfies ErrorResponse);
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  switch (error.statusCode) {
    case 400:
    case 414:
      return new ApiError('invalid_request', error.message);
    case 413:
      return new ApiError(
        'payload_too_large',
        `The body exceeds this route's limit of ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 415:
      return new ApiError('unsupported_media_type', 'This route does not accept the Content-Type.');
    default:
      return new ApiError('internal_error', `Request ${request.id} failed; see the server's log.`);
  }
}
