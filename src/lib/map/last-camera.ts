import { z } from 'zod';

import { HOUR_MS } from '@/constants/durations';
import type { Camera } from '@/lib/geometry/viewport';
import { positionSchema } from '@/lib/places/stored-schemas';
import { createPersistedStore } from '@/lib/storage';

const RECENT_VISIT_MS = 6 * HOUR_MS;

const lastCameraStore = createPersistedStore<{ camera: Camera | null; savedAt: number }>({
  name: 'camera',
  version: 1,
  schema: z.object({
    camera: z.object({ center: positionSchema, zoom: z.number() }).nullable(),
    savedAt: z.number(),
  }),
  initialState: { camera: null, savedAt: 0 },
});

/** Where the main map was last, or null before its first use. */
export function getLastCamera(): Camera | null {
  return lastCameraStore.getState().camera;
}

export function saveLastCamera({ center, zoom }: Camera): void {
  lastCameraStore.setState({ camera: { center, zoom }, savedAt: Date.now() });
}

/** After a longer absence, where the user is now matters more than where the map was. */
export function isLastCameraRecent(): boolean {
  return Date.now() - lastCameraStore.getState().savedAt < RECENT_VISIT_MS;
}
