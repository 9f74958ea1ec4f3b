import type { Browser } from 'playwright-core';

import { launchBrowser } from '../../../dev/harness/browser';
import { type Device, type DeviceOptions, openDevice } from '../../../dev/harness/device';
import { startPreview } from '../../../dev/harness/preview';
import {
  type Server,
  type ServerOptions,
  type ServerUrls,
  startServer,
} from '../../../dev/harness/server';

// The first start builds the template database.
const START_TIMEOUT_MS = 180_000;

interface Harness extends ServerUrls {
  openDevice(options?: DeviceOptions): Promise<Device>;
}

/** Gives the calling test file a server and a browser. A console error fails its test. */
export function setUpHarness(serverOptions?: ServerOptions): Harness {
  let server: Server;
  let browser: Browser;
  let previewUrl: string;
  const devices: Device[] = [];

  beforeAll(async () => {
    previewUrl = (await startPreview()).url;
    browser = await launchBrowser();
    server = await startServer(serverOptions);
  }, START_TIMEOUT_MS);

  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));

  afterAll(() => Promise.all([browser?.close(), server?.stop()]));

  return {
    get apiUrl() {
      return server.apiUrl;
    },
    get inboxUrl() {
      return server.inboxUrl;
    },
    async openDevice(options) {
      const device = await openDevice({ browser, previewUrl, server }, options);
      devices.push(device);
      return device;
    },
  };
}
