import type { LocationService, Platform, TokenStorage, Unsubscribe } from '@/platform/types';

import { openLink, saveJsonFile } from './browser-actions';
import { deviceStore, recordDeviceEvent, type DeviceState } from './device';
import { identity } from './identity';
import { LeafletMarker, LeafletPolygon } from './leaflet-overlays';
import { LeafletView } from './leaflet-view';
import { photos } from './photos';

const TOKEN_KEY = 'preview.token';

/** Calls `listener` now and on every change. */
function watchDevice<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  listener(deviceStore.getState()[key]);
  return deviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

const location: LocationService = {
  getPermission: async () => deviceStore.getState().permission,
  requestPermission: async () => deviceStore.getState().permission,
  async getPosition() {
    const { position } = deviceStore.getState();
    if (!position) throw new Error('The simulated device has no position.');
    return position;
  },
  watchPosition: async (listener) =>
    watchDevice('position', (position) => position && listener(position)),
};

const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};

const browserFetch = window.fetch.bind(window);
window.fetch = async (input, init) => {
  const url = input instanceof Request ? input.url : String(input);
  const { apiUrl, isOnline } = deviceStore.getState();
  if (!isOnline && url.startsWith(apiUrl)) throw new TypeError('The simulated device is offline.');
  return browserFetch(input, init);
};

// On a phone, changing a permission means a visit to Settings and a return to the app.
deviceStore.subscribe((state, previousState) => {
  if (state.permission === previousState.permission) return;
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
});

export const previewPlatform: Platform = {
  apiUrl: deviceStore.getState().apiUrl,
  map: { View: LeafletView, Marker: LeafletMarker, Polygon: LeafletPolygon },
  location,
  photos,
  tokenStorage,
  identity,
  openLink,
  saveJsonFile,
  watchConnectivity: (listener) => watchDevice('isOnline', listener),
  shareLink: (content) => recordDeviceEvent('shareLink', content),
  openMapApp: (destination) => recordDeviceEvent('openMapApp', destination),
  openSettings: () => recordDeviceEvent('openSettings'),
};
