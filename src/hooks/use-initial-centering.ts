import { useEffect, useEffectEvent, useRef } from 'react';

import type { Position } from '@/lib/api/types';
import { isNearCoverage } from '@/lib/geometry/coverage';
import { isLastCameraRecent } from '@/lib/map/last-camera';

import { useUserPosition } from './use-user-position';

/**
 * Calls `onCenter` with the first position after the start, unless the user was here recently, is
 * abroad, or has something else in view by then (`isCancelled`).
 */
export function useInitialCentering(
  isCancelled: boolean,
  onCenter: (position: Position) => void,
): void {
  const position = useUserPosition();
  const isDue = useRef(!isLastCameraRecent());
  const centerOn = useEffectEvent(onCenter);

  useEffect(() => {
    if (isCancelled) isDue.current = false;
    if (!isDue.current || !position) return;
    isDue.current = false;
    if (isNearCoverage(position)) centerOn(position);
  }, [isCancelled, position]);
}
