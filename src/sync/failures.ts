import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import { hasErrorCode } from '../models/errors';
import type { SyncProblem } from '../models/sync';

export const HTTP_STATUS = {
  unauthorized: 401,
  notFound: 404,
  requestTimeout: 408,
  conflict: 409,
  gone: 410,
  tooManyRequests: 429,
  insufficientStorage: 507,
} as const;

const NON_REFUSAL_STATUSES: number[] = [
  HTTP_STATUS.unauthorized,
  HTTP_STATUS.requestTimeout,
  HTTP_STATUS.conflict,
  HTTP_STATUS.tooManyRequests,
];

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Returns undefined when `error` carries no response. */
export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns true for a 4xx response that the same request would get again. */
export function isRefusal(error: unknown): boolean {
  const status = getHttpStatus(error) ?? 0;
  return status >= 400 && status < 500 && !NON_REFUSAL_STATUSES.includes(status);
}

export function getRefusalReason(error: unknown): string {
  return `http_${getHttpStatus(error)}`;
}

export function getRetryAfterMs(error: unknown): number {
  return (isAxiosError(error) && Number(error.response?.headers['retry-after']) * 1000) || 0;
}

export function getSyncProblem(error: unknown): SyncProblem {
  if (hasErrorCode(error, 'wrong-recovery-key')) return 'key-mismatch';
  if (hasErrorCode(error, 'storage-full')) return 'device-full';
  // A response of the wrong shape comes from a captive portal or a misconfigured proxy.
  if (error instanceof ZodError) return 'server-error';
  if (!isAxiosError(error)) return 'device-error';
  if (!error.response) return TIMEOUT_CODES.includes(error.code ?? '') ? 'server-error' : 'offline';
  if (error.response.status === HTTP_STATUS.unauthorized) return 'signed-out';
  return error.response.status === HTTP_STATUS.insufficientStorage ? 'cloud-full' : 'server-error';
}
