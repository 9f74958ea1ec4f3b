import { create } from 'zustand';

import { getPlatform } from '@/platform/current';
import type { DevicePosition, LocationPermission, Unsubscribe } from '@/platform/types';

import { i18n } from './i18n';
import { offerSettings } from './permissions';
import { applyTimeout } from './timeout';
import { showToast } from './toast';

const FIX_TIMEOUT_MS = 15_000;

interface LocationState {
  permission: LocationPermission;
  position: DevicePosition | null;
}

export const locationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
}));

function setPermission(permission: LocationPermission): void {
  locationStore.setState(
    permission === 'granted' ? { permission } : { permission, position: null },
  );
}

/** Reads the permission again, since the user can change it in Settings at any time. */
export async function refreshLocationPermission(): Promise<LocationPermission> {
  const permission = await getPlatform().location.getPermission();
  setPermission(permission);
  return permission;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  const permission = await getPlatform().location.requestPermission();
  setPermission(permission);
  return permission;
}

export function trackPosition(): Unsubscribe {
  const subscription = getPlatform()
    .location.watchPosition((position) => locationStore.setState({ position }))
    // With location services off there is no position to show; locateDevice explains that.
    .catch(() => undefined);
  return () => void subscription.then((unsubscribe) => unsubscribe?.());
}

/** Returns a fresh position, or null after telling the user why there is none. */
export async function locateDevice(
  deniedMessage: string = i18n.t('common.location.deniedMessage'),
): Promise<DevicePosition | null> {
  if ((await requestLocationPermission()) !== 'granted') {
    void offerSettings(i18n.t('common.location.deniedTitle'), deniedMessage);
    return null;
  }
  try {
    const position = await applyTimeout(getPlatform().location.getPosition(), FIX_TIMEOUT_MS);
    locationStore.setState({ position });
    return position;
  } catch {
    showToast(i18n.t('common.location.unavailable'));
    return null;
  }
}
