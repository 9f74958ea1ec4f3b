import { ApiError } from '@/lib/api/errors';
import type { ErrorCode, Schemas } from '@/lib/api/types';

// The first code of each status is that status's default.
const STATUS_BY_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  wrong_password: 403,
  display_name_required: 403,
  suspended: 403,
  own_place: 403,
  not_found: 404,
  method_not_allowed: 405,
  id_conflict: 409,
  duplicate_place: 409,
  place_hidden: 409,
  already_confirmed: 409,
  photo_limit_reached: 409,
  payload_too_large: 413,
  unsupported_image: 415,
  validation_failed: 422,
  outside_coverage: 422,
  invalid_polygon: 422,
  too_far: 422,
  location_imprecise: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
};

export function createError(code: ErrorCode, details: ApiError['details'] = {}): ApiError {
  return new ApiError(STATUS_BY_CODE[code], code, details);
}

export function createFieldError(names: string[]): ApiError {
  const fields = Object.fromEntries(names.map((name) => [name, ['Missing or invalid value.']]));
  return createError('validation_failed', { fields });
}

export function getDefaultCode(status: number): ErrorCode {
  const codes = Object.keys(STATUS_BY_CODE) as ErrorCode[];
  const fallbackCode = status >= 500 ? 'service_unavailable' : 'bad_request';
  return codes.find((code) => STATUS_BY_CODE[code] === status) ?? fallbackCode;
}

export function toErrorResponse({ status, code, message, details }: ApiError): Response {
  const body: Schemas['ErrorResponse'] = { code, message, details };
  const { retryAfterSeconds } = details;
  const headers = retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : undefined;
  return Response.json(body, { status, headers });
}

/** Returns `row`, or answers 404 when it is missing. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw createError('not_found');
  return row;
}
