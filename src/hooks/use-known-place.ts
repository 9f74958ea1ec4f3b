import { useStore } from 'zustand';

import type { PlaceSummary } from '@/lib/api/types';
import { placeCacheStore } from '@/lib/places/place-cache';
import { savedPlacesStore } from '@/lib/places/saved-places';

import { useWaitingPlaces } from './use-waiting-places';

/** A place as this device knows it, without a request. */
export function useKnownPlace(placeId: string | undefined): PlaceSummary | undefined {
  const cachedPlace = useStore(placeCacheStore, ({ places }) =>
    places.find(({ id }) => id === placeId),
  );
  const waitingPlace = useWaitingPlaces().find(({ id }) => id === placeId);
  const savedPlace = useStore(savedPlacesStore, ({ places }) =>
    places.find(({ id }) => id === placeId),
  );
  return cachedPlace ?? waitingPlace ?? savedPlace;
}
