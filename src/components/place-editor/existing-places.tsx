import type { ReactNode } from 'react';

import { MapMarker } from '@/components/map/overlays';
import { getPinSize, Pin } from '@/components/map/pin';
import { ZonePolygon } from '@/components/map/zone-polygon';
import type { PlaceSummary } from '@/lib/api/types';

const PIN_SCALE = 0.7;

/** What is on the map already. Nothing here reacts to a press, which belongs to the new place. */
export function ExistingPlaces({ places }: { places: PlaceSummary[] }): ReactNode {
  return places.map((place) =>
    place.point ? (
      <MapMarker
        key={place.id}
        position={place.point}
        size={getPinSize(PIN_SCALE)}
        anchor="bottom"
        label={place.title}
      >
        <Pin category={place.category} state={place.status} scale={PIN_SCALE} />
      </MapMarker>
    ) : (
      <ZonePolygon key={place.id} place={place} />
    ),
  );
}
