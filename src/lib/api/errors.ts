import { z } from 'zod';

import type { ErrorCode } from './types';

/** The server responded with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`The API answered ${status} ${code}.`);
  }
}

/** No complete response arrived, so the server may or may not have acted on the request. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The request failed or timed out.', { cause });
  }
}

const errorBodySchema = z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) });

export function toApiError(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  // Another shape comes from a proxy or a captive portal, which means the API was not reached.
  if (!data) return new ApiError(503, 'service_unavailable');
  return new ApiError(status, data.code as ErrorCode, data.details);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 500;
}
