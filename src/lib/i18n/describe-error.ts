import { ApiError, NetworkError } from '@/lib/api/errors';

import { formatDelay, formatDistance } from './format';
import { i18n } from './index';

/** A failure on the device whose `message` is already in the user's words and language. */
export class UserFacingError extends Error {}

function describeApiError({ code, details }: ApiError): string {
  return i18n.t(`errors.${code}`, {
    // For a code that only a faulty request causes, or that a newer server added.
    defaultValue: i18n.t('errors.internal_error'),
    delay: formatDelay(Number(details.retryAfterSeconds ?? 0) * 1000),
    distance: formatDistance(Number(details.distanceM ?? 0)),
    limit: formatDistance(Number(details.limitM ?? 0)),
  });
}

/** The sentence that tells a user what went wrong. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeApiError(error);
  if (error instanceof NetworkError) return i18n.t('errors.network');
  if (error instanceof UserFacingError) return error.message;
  return i18n.t('errors.internal_error');
}
