import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { MapMarker } from '@/components/map/overlays';
import { colors } from '@/constants/theme';
import { clearMarkedLocation, markedLocationStore } from '@/lib/search/open-result';

const SIZE = { width: 44, height: 44 };
const OUTLINE = 'M22 42.5 12.4 26.9A12.5 12.5 0 1 1 31.6 26.9Z';

/** Marks the address or street that was chosen in Search. */
export function LocationMarker(): ReactNode {
  const { location } = useStore(markedLocationStore);
  if (!location) return null;

  return (
    <MapMarker
      key={location.name}
      position={{ lat: location.lat, lon: location.lon }}
      size={SIZE}
      anchor="bottom"
      label={location.name}
      onPress={clearMarkedLocation}
    >
      <Svg {...SIZE}>
        <Path
          d={OUTLINE}
          fill={colors.inverseSurface}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={19} r={4.5} fill={colors.highlight} />
      </Svg>
    </MapMarker>
  );
}
