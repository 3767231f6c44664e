import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import { AppError } from '../../models/errors';
import { getHttpStatus, HTTP_STATUS, isRefusal } from '../../sync/failures';

function getUserMessage(error: unknown): string | undefined {
  if (error instanceof ZodError || isRefusal(error))
    return 'No Sameframe server answers at this address.';
  if (getHttpStatus(error) !== undefined)
    return 'The server cannot answer right now. Try again in a few minutes.';
  return undefined;
}

/** Rethrows the failure of a request that the user made as an `AppError`. */
export function throwServerError(cause: unknown): never {
  if (!isAxiosError(cause) && !(cause instanceof ZodError)) throw cause;
  if (getHttpStatus(cause) === HTTP_STATUS.unauthorized) {
    throw new AppError('sign-in-failed', 'The server answered 401', {
      cause,
      userMessage: 'The server did not accept your sign-in. Sign in again.',
    });
  }
  throw new AppError('server-unreachable', `The request failed: ${cause.message}`, {
    cause,
    userMessage: getUserMessage(cause),
  });
}
