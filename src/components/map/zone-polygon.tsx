import { memo, type ReactNode } from 'react';

import { CATEGORY_STYLES } from '@/constants/categories';
import type { PlaceSummary } from '@/lib/api/types';
import { toPosition } from '@/lib/geometry/position';

import { MapPolygon } from './overlays';

interface ZonePolygonProps {
  place: PlaceSummary;
  onPress?: (place: PlaceSummary) => void;
}

/** Renders nothing for a point place. */
export const ZonePolygon = memo(function ZonePolygon({
  place,
  onPress,
}: ZonePolygonProps): ReactNode {
  if (!place.polygon) return null;
  return (
    <MapPolygon
      vertices={place.polygon.map(toPosition)}
      color={CATEGORY_STYLES[place.category].color}
      isDashed={place.status !== 'verified'}
      onPress={onPress && (() => onPress(place))}
    />
  );
});
