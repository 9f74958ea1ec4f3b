import { useStore } from 'zustand';

import { locationStore } from '@/lib/location';
import type { DevicePosition } from '@/platform/types';

/** The last known position, or null without permission or a fix. */
export function useUserPosition(): DevicePosition | null {
  return useStore(locationStore, (state) => state.position);
}
