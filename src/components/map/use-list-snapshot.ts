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

interface ListSnapshotState {
  snapshot: ListSnapshot | undefined;
  setSnapshot: (snapshot: ListSnapshot | undefined) => void;
  leaveList: () => void;
}

/**
 * The map zooms to a place that is opened from the list, which would empty that list. The snapshot
 * keeps its rows and scroll position, and closing the place moves the map back.
 */
export function useListSnapshot({
  selectedPlaceId,
  moveCamera,
  collapseList,
}: ListSnapshotOptions): ListSnapshotState {
  const [snapshot, setSnapshot] = useState<ListSnapshot>();
  const [previousPlaceId, setPreviousPlaceId] = useState(selectedPlaceId);

  function leaveList(): void {
    setSnapshot(undefined);
    collapseList();
  }

  if (selectedPlaceId !== previousPlaceId) {
    setPreviousPlaceId(selectedPlaceId);
    if (selectedPlaceId !== undefined && selectedPlaceId !== snapshot?.placeId) leaveList();
  }

  const restoreViewport = useEffectEvent(() => snapshot && moveCamera(snapshot.viewport));
  useEffect(() => {
    if (selectedPlaceId === undefined) restoreViewport();
  }, [selectedPlaceId]);

  return { snapshot, setSnapshot, leaveList };
}
