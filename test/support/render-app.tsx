/** Runs the whole app on the test platform, against the fake API. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, renderAsync, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import { App } from '@/app';
import { queryClient } from '@/lib/api/query-client';
import type { Language, Profile } from '@/lib/api/types';
import { startSession } from '@/lib/auth/session';
import { navigationRef } from '@/lib/navigation';
import { installPlatform } from '@/platform/current';

import { DEFAULT_POSITION } from '../../dev/fake-api';

import { connectFetch, fakeApi } from './network';
import { createTestPlatform } from './platform';
import { resetStores } from './resettable-zustand';

export { fakeApi } from './network';

jest.mock('expo-localization');
// Jest lays nothing out, so every measured view gets the size of a phone's map.
jest.mock('@/components/ui/measured-view', () => ({
  MeasuredView: ({ children }) => children({ width: 390, height: 760 }),
}));
// A throttled write could land in the storage of the next test.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const actual = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      actual.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });

type TestPlatform = ReturnType<typeof createTestPlatform>;
type DeviceOptions = NonNullable<Parameters<typeof createTestPlatform>[0]>;

interface AppOptions extends DeviceOptions {
  /** The member who is signed in. A guest by default. */
  user?: Profile;
  /** The link that starts the app. */
  initialUrl?: string;
  /** The device's language. English by default. */
  language?: Language;
}

let runningApp: { platform: TestPlatform; disconnect: () => void } | undefined;

/** Returns a function that emits `eventName` to the listeners of a mocked React Native module. */
function createEmitter(nativeModule: typeof AppState | typeof Linking, eventName: string) {
  const listeners = new Set<(event: unknown) => void>();
  jest.mocked(nativeModule.addEventListener).mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event: unknown) => act(async () => listeners.forEach((listener) => listener(event)));
}

const emitUrl = createEmitter(Linking, 'url');
const emitAppState = createEmitter(AppState, 'change');

function getRunningApp() {
  if (!runningApp) throw new Error('Call renderApp() first.');
  return runningApp;
}

async function launchApp(platform: TestPlatform, initialUrl?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
  runningApp = { platform, disconnect: connectFetch(platform.device) };
  await renderAsync(<App platform={platform} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  return platform;
}

/** Drops all that the app holds in memory, as when its process ends. */
async function terminateApp() {
  if (!runningApp) return;
  const { disconnect } = runningApp;
  runningApp = undefined;
  await cleanupAsync();
  disconnect();
  // The failed requests are handled first, or their handlers would write to the reset stores.
  await act(async () => undefined);
  queryClient.clear();
  resetStores();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
}

/** Resolves with the platform once the first screen shows; its data may still be loading. */
export async function renderApp({ user, initialUrl, language = 'en', ...device }: AppOptions = {}) {
  const platform = createTestPlatform({ position: DEFAULT_POSITION, ...device });
  jest.mocked(getLocales).mockReturnValue([{ languageCode: language }]);
  if (user) {
    installPlatform(platform);
    await startSession(fakeApi.createSession(user));
  }
  return launchApp(platform, initialUrl);
}

/** Ends the app without warning, and starts it again with what it had stored on the device. */
export async function restartApp({
  initialUrl,
  ...deviceChanges
}: DeviceOptions & { initialUrl?: string } = {}) {
  const { platform } = getRunningApp();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await terminateApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  Object.assign(platform.device, deviceChanges);
  return launchApp(platform, initialUrl);
}

/** While offline, requests fail and no `place_changed` arrives. */
export async function setOnline(isOnline: boolean) {
  await act(async () => getRunningApp().platform.device.setOnline(isOnline));
}

/** Opens a link in the running app. */
export async function openUrl(url: string) {
  await emitUrl({ url });
}

export async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
}

// Requests, stores and the navigator's timers update the tree on their own, at moments that no
// test controls. React then renders as it does on a phone, and does not ask for act() around them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(terminateApp);
