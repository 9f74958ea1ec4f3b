import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 100;

/** Binds `port`, or any free port for 0, releases it again and returns its number. */
async function bindPort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return bindPort(0);
}

export function isPortFree(port: number): Promise<boolean> {
  return bindPort(port).then(
    () => true,
    () => false,
  );
}

/** Polls `url` until it answers with a 2xx status, or rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal?: AbortSignal): Promise<void> {
  const isAvailable = () =>
    fetch(url, { signal }).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isAvailable())) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
