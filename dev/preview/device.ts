/**
 * The simulated phone. Its state is kept in localStorage, which the desk's controls share with the
 * app's frame. The query string can set `api` and `device` (JSON) on load.
 */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DevicePosition, LocationPermission } from '@/platform/types';

const MAX_EVENT_COUNT = 20;
const STORAGE_KEY = 'preview.device';

/** Something that a phone would have handed to another app. */
export interface DeviceEvent {
  type: string;
  payload?: unknown;
}

export interface DeviceState {
  apiUrl: string;
  /** Null simulates a phone that gets no fix. */
  position: DevicePosition | null;
  permission: LocationPermission;
  isOnline: boolean;
  isCameraAllowed: boolean;
  /** The account that the phone is signed in to at Apple and Google. */
  providerEmail: string;
  events: DeviceEvent[];
}

export const MAASTRICHT: DevicePosition = { lat: 50.8368, lon: 5.6875, accuracyM: 10 };

export const deviceStore = create<DeviceState>()(
  persist<DeviceState>(
    () => ({
      apiUrl: `http://${location.hostname}:8000`,
      position: MAASTRICHT,
      permission: 'granted',
      isOnline: true,
      isCameraAllowed: true,
      providerEmail: 'noor@example.com',
      events: [],
    }),
    { name: STORAGE_KEY },
  ),
);

export async function recordDeviceEvent(type: string, payload?: unknown): Promise<void> {
  deviceStore.setState(({ events }) => ({
    events: [...events, { type, payload }].slice(-MAX_EVENT_COUNT),
  }));
}

const query = new URLSearchParams(location.search);
deviceStore.setState(({ apiUrl }) => ({
  apiUrl: query.get('api') ?? apiUrl,
  ...JSON.parse(query.get('device') ?? '{}'),
}));

addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void deviceStore.persist.rehydrate();
});

// Browser tests drive the device through this global.
Object.assign(window, { previewDevice: deviceStore });
