import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import {
  locationStore,
  refreshLocationPermission,
  requestLocationPermission,
  trackPosition,
} from '@/lib/location';

async function ensurePermissionWasAsked(): Promise<void> {
  if ((await refreshLocationPermission()) === 'undetermined') await requestLocationPermission();
}

/** Asks for permission on first use, and follows the position while the app is in the foreground. */
export function usePositionTracking(): void {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isGranted = useStore(locationStore, (state) => state.permission === 'granted');

  useEffect(() => {
    void ensurePermissionWasAsked();
    return focusManager.subscribe(() => void refreshLocationPermission());
  }, []);

  useEffect(
    () => (isGranted && isInForeground ? trackPosition() : undefined),
    [isGranted, isInForeground],
  );
}
