/** A fresh fake API for each test, and the link between it and the app. */
import { createFakeApi, type FakeApi } from '../../dev/fake-api';

export let fakeApi: FakeApi;

beforeEach(() => {
  fakeApi = createFakeApi();
});

/**
 * Routes the global `fetch` to the fake API while `device` is online. The returned function fails
 * the pending requests and all later ones.
 */
export function connectFetch(device: { isOnline: boolean }) {
  const api = fakeApi;
  const connection = new AbortController();
  globalThis.fetch = async (input, init) => {
    if (!device.isOnline) throw new TypeError('The device is offline.');
    const signal = AbortSignal.any([connection.signal, init?.signal ?? connection.signal]);
    return api.fetch(input, { ...init, signal });
  };
  return () => connection.abort();
}
