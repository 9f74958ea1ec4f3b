import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { openPlace, showMap } from '@/lib/navigation';
import { cachePlaces } from '@/lib/places/place-cache';

import { addRecentSearch } from './recent-searches';
import { isPlace, type GeocodeResult, type SearchResult } from './results';

const ZOOM_BY_KIND: Record<GeocodeResult['kind'], number> = {
  municipality: 11,
  locality: 12,
  district: 14,
  neighbourhood: 14,
  postcode: 15,
  park: 15,
  station: 16,
  street: 16,
  address: 17,
};
// From this zoom on, a location is a spot on the map instead of the area in view.
const MIN_MARKED_ZOOM = 15;

/** The location that the map marks, until the user presses the marker or chooses another result. */
export const markedLocationStore = create<{ location: GeocodeResult | null }>(() => ({
  location: null,
}));

export function clearMarkedLocation(): void {
  markedLocationStore.setState({ location: null });
}

function showLocation(location: GeocodeResult): void {
  const zoom = ZOOM_BY_KIND[location.kind];
  if (zoom >= MIN_MARKED_ZOOM) markedLocationStore.setState({ location });
  showMap({ camera: { center: { lat: location.lat, lon: location.lon }, zoom } });
}

export function openSearchResult(result: SearchResult): void {
  Keyboard.dismiss();
  clearMarkedLocation();
  addRecentSearch(result);
  if (isPlace(result)) {
    cachePlaces([result]);
    openPlace(result.id);
  } else {
    showLocation(result);
  }
}
