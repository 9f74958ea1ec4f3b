/** One phone: the preview in a browser context of its own. */
import type { TFunction } from 'i18next';
import type { Browser, BrowserContext, Page, Request, ViewportSize } from 'playwright-core';

import type { DeviceState, deviceStore } from '../preview/device';

import { emulateFontScale, emulateSafeArea, REGULAR_VIEWPORT } from './display';
import { createProxyHeaders, type Member, type Schemas } from './members';
import type { ServerUrls } from './server';
import { translations } from './translations';

declare global {
  var previewDevice: typeof deviceStore;
}

const ACTION_TIMEOUT_MS = 15_000;
// Metro bundles on the first request.
const NAVIGATION_TIMEOUT_MS = 120_000;
const LOCALE_BY_LANGUAGE = { en: 'en-GB', fr: 'fr-BE', nl: 'nl-NL' };
const METRO_SOCKET_URL = /\/(hot|message)$/;
const IGNORED_ERRORS = [
  // Chromium logs each refused or failed request, which tests cause on purpose.
  /^(Failed to load resource|WebSocket connection to)/,
  // The web build of react-native-svg sets this attribute for react-native-circular-progress.
  /^Invalid DOM property .* transform-origin/,
];

/** The state of the preview's stand-ins. A position's accuracy defaults to 10 m. */
export type DeviceChanges = Partial<Omit<DeviceState, 'position'>> & {
  position?: (Schemas['Position'] & { accuracyM?: number }) | null;
};

export interface DeviceOptions extends DeviceChanges {
  /** Starts signed in. Without it, the user is a guest. */
  member?: Member;
  language?: Schemas['Language'];
  /** The deep link that opens the app, such as `/p/<id>`. */
  path?: string;
  viewport?: ViewportSize;
  pixelRatio?: number;
  fontScale?: number;
  timeZone?: string;
  /** What the device's clock shows at the start. */
  time?: Date;
}

export interface DeviceHost {
  browser: Browser;
  previewUrl: string;
  server: ServerUrls;
}

export interface Device {
  page: Page;
  /** The app's translations, in this device's language. */
  t: TFunction;
  setState(changes: DeviceChanges): Promise<void>;
  /** Returns the payload of the last hand-over to another app, such as `openMapApp`. */
  waitForEvent(type: string): Promise<unknown>;
  /** Starts the app again at `path`, with what it has stored. */
  restart(path?: string): Promise<void>;
  hasPendingRequests(): boolean;
  /** Rejects if the app has logged an error or thrown one. */
  close(): Promise<void>;
}

function buildState({ position, ...state }: DeviceChanges): Partial<DeviceState> {
  if (position === undefined) return state;
  return { ...state, position: position && { accuracyM: 10, ...position } };
}

/** The values that the preview and the app would have stored in an earlier run. */
function buildStorage(state: Partial<DeviceState>, member?: Member): Record<string, string> {
  const session = member && {
    'preview.token': member.token,
    'kwispel.profile': JSON.stringify({ state: { profile: member.user }, version: 1 }),
  };
  return { 'preview.device': JSON.stringify({ state, version: 0 }), ...session };
}

async function createContext(host: DeviceHost, options: DeviceOptions): Promise<BrowserContext> {
  const { member, language, path, viewport, pixelRatio, fontScale, timeZone, time, ...changes } =
    options;
  const storage = buildStorage(buildState({ apiUrl: host.server.apiUrl, ...changes }), member);
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await host.browser.newContext({
    baseURL: host.previewUrl,
    viewport: viewport ?? REGULAR_VIEWPORT,
    deviceScaleFactor: pixelRatio,
    isMobile: fontScale !== undefined,
    locale: LOCALE_BY_LANGUAGE[language ?? 'en'],
    timezoneId: timeZone ?? 'Europe/Amsterdam',
    extraHTTPHeaders: createProxyHeaders(),
    storageState: { cookies: [], origins: [{ origin: host.previewUrl, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // An edit to a source file must not reload the page halfway through a test.
  await context.routeWebSocket(METRO_SOCKET_URL, () => undefined);
  if (time) await context.clock.setSystemTime(time);
  return context;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !IGNORED_ERRORS.some((error) => error.test(message.text()))) {
      errors.push(message.text());
    }
  });
  return errors;
}

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

export async function openDevice(host: DeviceHost, options: DeviceOptions = {}): Promise<Device> {
  const context = await createContext(host, options);
  const page = await context.newPage();
  await emulateSafeArea(page, options.viewport ?? REGULAR_VIEWPORT);
  if (options.fontScale) await emulateFontScale(page, options.fontScale);
  const errors = collectErrors(page);
  const pendingRequests = trackPendingRequests(page);

  const device: Device = {
    page,
    t: translations.getFixedT(options.language ?? 'en'),
    async setState(changes) {
      await page.evaluate((state) => void previewDevice.setState(state), buildState(changes));
    },
    async waitForEvent(type) {
      const event = await page.waitForFunction(
        (eventType) => previewDevice.getState().events.findLast(({ type }) => type === eventType),
        type,
      );
      return (await event.jsonValue())?.payload;
    },
    async restart(path = '/') {
      // A path that differs only in its fragment would not load the page again.
      await page.goto('about:blank');
      pendingRequests.clear();
      await page.goto(path);
      await page
        .locator('#root [role=button]')
        .first()
        .waitFor({ state: 'attached' })
        .catch(() => {
          throw new Error(`The app did not start at ${path}.\n${errors.join('\n')}`);
        });
    },
    hasPendingRequests: () => pendingRequests.size > 0,
    async close() {
      await context.close();
      if (errors.length > 0) throw new Error(`The app logged errors:\n${errors.join('\n')}`);
    },
  };
  await device.restart(options.path);
  return device;
}
