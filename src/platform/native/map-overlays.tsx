import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';

import { ZONE_OUTLINE } from '@/constants/map';

import type { MapMarkerProps, MapPolygonProps } from '../map';

import { fromLatLng, toLatLng } from './coordinates';

// Long enough for a marker's children to be laid out and drawn.
const MARKER_REDRAW_DURATION_MS = 400;

/** Lets an overlay tell the map view that the current press is not on the map itself. */
export const OverlayPressContext = createContext<() => void>(() => undefined);

function useOverlayPress(onPress: (() => void) | undefined): (() => void) | undefined {
  const recordOverlayPress = use(OverlayPressContext);
  if (!onPress) return undefined;
  return () => {
    recordOverlayPress();
    onPress();
  };
}

export function MapMarker({
  position,
  size,
  anchor,
  label,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactNode {
  // While tracksViewChanges is on, Android redraws the marker continuously.
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRedrawing(false), MARKER_REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  // Google Maps takes `anchor`, Apple Maps takes `centerOffset`.
  const anchorY = anchor === 'bottom' ? 1 : 0.5;
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * size.height }}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={isRedrawing}
      draggable={onDragEnd !== undefined}
      onPress={useOverlayPress(onPress)}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}

export function MapPolygon({ vertices, color, isDashed, onPress }: MapPolygonProps): ReactNode {
  const handlePress = useOverlayPress(onPress);
  const coordinates = vertices.map(toLatLng);
  const stroke = { strokeColor: color, strokeWidth: ZONE_OUTLINE.width };
  const lineDashPattern = isDashed ? ZONE_OUTLINE.dashPattern : undefined;
  const isArea = coordinates.length >= 3;
  // Android ignores a polygon's dash pattern.
  const needsPolyline = !isArea || (isDashed && Platform.OS === 'android');

  return (
    <>
      {isArea && (
        <Polygon
          // iOS keeps a dash pattern once it was set.
          key={String(isDashed)}
          coordinates={coordinates}
          fillColor={color + ZONE_OUTLINE.fillAlphaHex}
          {...stroke}
          strokeWidth={needsPolyline ? 0 : stroke.strokeWidth}
          lineDashPattern={lineDashPattern}
          tappable={handlePress !== undefined}
          onPress={handlePress}
        />
      )}
      {needsPolyline && coordinates.length >= 2 && (
        <Polyline
          coordinates={[...coordinates, ...coordinates.slice(0, isArea ? 1 : 0)]}
          {...stroke}
          lineDashPattern={lineDashPattern}
          lineCap="butt"
        />
      )}
    </>
  );
}
