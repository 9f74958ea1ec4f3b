import createClient from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { expireSession, getSessionToken } from '@/lib/auth/session';
import { applyTimeout } from '@/lib/timeout';
import { getPlatform } from '@/platform/current';

import { NetworkError, toApiError } from './errors';
import type { paths } from './schema';

export function getApiUrl(path: string): string {
  return getPlatform().apiUrl + path;
}

export function getAuthorizationHeaders(token = getSessionToken()): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function fetchWithTimeout(request: Request, token: string | null): Promise<Response> {
  return fetch(request, {
    headers: { ...Object.fromEntries(request.headers), ...getAuthorizationHeaders(token) },
    signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
  });
}

/** A refused token ends the session. A read then continues as a guest. */
async function fetchWithSession(request: Request): Promise<Response> {
  // On a sign-in route a 401 is about the submitted credentials, not about the session.
  const isSignIn = request.method === 'POST' && request.url.startsWith(getApiUrl('/auth/'));
  const token = isSignIn ? null : getSessionToken();
  const response = await fetchWithTimeout(request, token);
  if (response.status !== 401 || token === null) return response;

  await expireSession(token);
  return request.method === 'GET' ? fetchWithTimeout(request, null) : response;
}

type ApiClient = ReturnType<typeof createClient<paths>>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/**
 * Sends a typed request and returns its body. Throws ApiError or NetworkError.
 *
 * @example callApi((client) => client.GET('/me'))
 */
export async function callApi<Data>(
  sendRequest: (client: ApiClient) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const client = createClient<paths>({ baseUrl: getApiUrl(''), fetch: fetchWithSession });
  // On Android, expo/fetch never settles a read of a body that was cut off, even when aborted.
  const result = applyTimeout(sendRequest(client), REQUEST_TIMEOUT_MS);
  const { data, error, response } = await result.catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  if (!response.ok) throw toApiError(response.status, error);
  return data as Data;
}
