import type { ReactNode } from 'react';

import { getPlatform } from '@/platform/current';
import type { MapMarkerProps, MapPolygonProps } from '@/platform/map';

export function MapMarker(props: MapMarkerProps): ReactNode {
  const { map } = getPlatform();
  return <map.Marker {...props} />;
}

export function MapPolygon(props: MapPolygonProps): ReactNode {
  const { map } = getPlatform();
  return <map.Polygon {...props} />;
}
