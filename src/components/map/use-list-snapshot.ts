import { useEffect, useEffectEvent, useState } from 'react';

import type { ViewportPlaces } from '@/hooks/use-viewport-places';
import type { Camera, Viewport } from '@/lib/geometry/viewport';

/** What the nearby list showed when the place with `placeId` was opened from it. */
interface ListSnapshot {
  placeId: string;
  viewport: Viewport;
  viewportPlaces: ViewportPlaces;
}

interface ListSnapshotOptions {
  selectedPlaceId: string | undefined;
  moveCamera: (camera: Camera) => void;
  collapseList: () => void;
}

/**
 * The map zooms to a place that is opened from the list, which would empty that list. The snapshot
 * keeps its rows and scroll position, and closing the place moves the map back.
 */
export function useListSnapshot({
  selectedPlaceId,
  moveCamera,
  collapseList,
}: ListSnapshotOptions) {
  const [snapshot, setSnapshot] = useState<ListSnapshot>();

  function leaveList(): void {
    setSnapshot(undefined);
    collapseList();
  }

  const followSelection = useEffectEvent((placeId: string | undefined) => {
    if (placeId === undefined) {
      if (snapshot) moveCamera(snapshot.viewport);
    } else if (placeId !== snapshot?.placeId) leaveList();
  });
  useEffect(() => followSelection(selectedPlaceId), [selectedPlaceId]);

  return { snapshot, setSnapshot, leaveList };
}
