import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { Position } from '@/lib/api/types';
import { isNearCoverage } from '@/lib/geometry/coverage';
import { locationStore } from '@/lib/location';
import { isLastCameraRecent } from '@/lib/map/last-camera';

/**
 * Calls `onCenter` with the first position after the start, unless the user was here recently, is
 * abroad, or has something else in view by then (`isCancelled`).
 */
export function useInitialCentering(
  isCancelled: boolean,
  onCenter: (position: Position) => void,
): void {
  // Selecting the position itself would render the whole map again on every step of a walk.
  const hasPosition = useStore(locationStore, ({ position }) => position !== null);
  const isDue = useRef(!isLastCameraRecent());
  const centerOn = useEffectEvent(onCenter);

  useEffect(() => {
    const { position } = locationStore.getState();
    if (isCancelled) isDue.current = false;
    if (!isDue.current || !position) return;
    isDue.current = false;
    if (isNearCoverage(position)) centerOn(position);
  }, [isCancelled, hasPosition]);
}
