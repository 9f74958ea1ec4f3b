import { useMemo, type ReactNode } from 'react';

import type { ViewportPlaces } from '@/hooks/use-viewport-places';
import type { PlaceSummary } from '@/lib/api/types';
import type { Camera } from '@/lib/geometry/viewport';
import { buildClusterIndex, getClusterRadius, getMapItems } from '@/lib/map/clustering';

import { ClusterMarker } from './cluster-marker';
import { PlaceMarker } from './place-marker';
import { ZonePolygon } from './zone-polygon';

/** Further out, even a large zone is smaller than its pin. */
const MIN_ZONE_ZOOM = 10.5;

interface PlaceLayersProps {
  viewportPlaces: ViewportPlaces;
  /** Places that wait in the upload queue. */
  waitingPlaces: PlaceSummary[];
  selectedPlace: PlaceSummary | undefined;
  zoom: number;
  onPlacePress: (place: PlaceSummary) => void;
  onClusterPress: (camera: Camera) => void;
}

/** Zones, pins and clusters. The selected place and waiting places are never clustered. */
export function PlaceLayers({
  viewportPlaces: { bounds, places, clusters },
  waitingPlaces,
  selectedPlace,
  zoom,
  onPlacePress,
  onClusterPress,
}: PlaceLayersProps): ReactNode {
  const radius = getClusterRadius(zoom);
  const index = useMemo(
    () => buildClusterIndex(places, clusters, radius),
    [places, clusters, radius],
  );
  const items = useMemo(() => getMapItems(index, bounds, zoom), [index, bounds, zoom]);

  const unclusteredPlaces = selectedPlace ? [...waitingPlaces, selectedPlace] : waitingPlaces;
  const pins = [
    ...unclusteredPlaces.map((place) => ({ place, position: place.centroid })),
    ...items.pins,
  ];
  const pinById = new Map(pins.map((pin) => [pin.place.id, pin]));
  const placeById = new Map([...unclusteredPlaces, ...places].map((place) => [place.id, place]));
  const zones =
    zoom < MIN_ZONE_ZOOM ? [] : [...placeById.values()].filter(({ polygon }) => polygon);

  return (
    <>
      {zones.map((zone) => (
        <ZonePolygon key={zone.id} place={zone} onPress={onPlacePress} />
      ))}
      {[...pinById.values()].map(({ place, position }) => (
        <PlaceMarker
          key={place.id}
          place={place}
          {...position}
          isSelected={place.id === selectedPlace?.id}
          isWaiting={waitingPlaces.some(({ id }) => id === place.id)}
          onPress={onPlacePress}
        />
      ))}
      {items.clusters.map((cluster) => (
        <ClusterMarker
          key={`${cluster.lat} ${cluster.lon} ${cluster.count}`}
          {...cluster}
          onPress={onClusterPress}
        />
      ))}
    </>
  );
}
