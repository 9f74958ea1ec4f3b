import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { installPlatform } from '@/platform/current';

import { callApi } from './client';
import { NetworkError } from './errors';

jest.useFakeTimers();

it('times out when the body of a response never completes', async () => {
  installPlatform({ apiUrl: 'https://example.com' });
  const response = { ok: true, headers: new Headers(), text: () => new Promise(() => undefined) };
  globalThis.fetch = jest.fn().mockResolvedValue(response);

  const outcome = callApi((client) => client.GET('/tiles/metadata')).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(globalThis.fetch).toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBeInstanceOf(NetworkError);
});
