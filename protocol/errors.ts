import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  checksum_mismatch: 400,
  invalid_id_token: 401,
  invalid_session: 401,
  route_not_found: 404,
  record_not_found: 404,
  part_not_found: 404,
  unknown_checkpoint: 409,
  record_purged: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  quota_exceeded: 507,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is any string here, because a newer server may add codes. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
