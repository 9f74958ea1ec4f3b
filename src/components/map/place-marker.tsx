import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSummary } from '@/lib/api/types';
import { describePlaceKind } from '@/lib/places/describe-place';

import { MapMarker } from './overlays';
import { getPinSize, Pin } from './pin';

const SELECTED_SCALE = 1.3;

interface PlaceMarkerProps {
  place: PlaceSummary;
  lat: number;
  lon: number;
  isSelected: boolean;
  isWaiting: boolean;
  onPress: (place: PlaceSummary) => void;
}

export const PlaceMarker = memo(function PlaceMarker({
  place,
  lat,
  lon,
  isSelected,
  isWaiting,
  onPress,
}: PlaceMarkerProps): ReactNode {
  const { t } = useTranslation();
  const state = isWaiting ? 'waiting' : place.status;
  const scale = isSelected ? SELECTED_SCALE : 1;

  return (
    <MapMarker
      key={`${place.category} ${state} ${scale}`}
      position={{ lat, lon }}
      size={getPinSize(scale)}
      anchor="bottom"
      label={[place.title, describePlaceKind(place), t(`common.status.${state}`)].join(', ')}
      zIndex={isSelected ? 3 : 1}
      onPress={() => onPress(place)}
    >
      <Pin category={place.category} state={state} scale={scale} />
    </MapMarker>
  );
});
