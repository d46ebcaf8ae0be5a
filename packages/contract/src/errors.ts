import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_base64: 400,
  invalid_image: 400,
  invalid_receipt: 400,
  invalid_token: 401,
  not_found: 404,
  body_too_large: 413,
  image_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 501,
  busy: 503,
  models_loading: 503,
  models_unavailable: 503,
  upstream_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  // `code` is a string, so that a released client can read the codes of a newer server.
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
