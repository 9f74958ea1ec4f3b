import { createContext, Fragment, use, useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';

import { ZONE_OUTLINE } from '@/constants/map';

import type { MapMarkerProps, MapPolygonProps } from '../map';

import { fromLatLng, toLatLng } from './coordinates';

// Long enough for a marker's children to be laid out and drawn.
const MARKER_REDRAW_DURATION_MS = 400;
// Android takes the pattern in pixels, although it takes the stroke's width in points.
const DASH_PATTERN = ZONE_OUTLINE.dashPattern.map((length) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length,
);

/** Runs an overlay's press handler, unless another overlay has taken the same touch. */
export const OverlayPressContext = createContext((handler: () => void) => handler());

/** iOS stacks overlays in the order of mounting, so outlines remount after each new tile layer. */
export const TileLayerKeyContext = createContext('');

function useOverlayPress(onPress: (() => void) | undefined): (() => void) | undefined {
  const claimPress = use(OverlayPressContext);
  return onPress && (() => claimPress(onPress));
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
  const tileLayerKey = use(TileLayerKeyContext);
  const coordinates = vertices.map(toLatLng);
  const stroke = { strokeColor: color, strokeWidth: ZONE_OUTLINE.width };
  const lineDashPattern = isDashed ? DASH_PATTERN : undefined;
  const isArea = coordinates.length >= 3;
  // Android ignores a polygon's dash pattern.
  const needsPolyline = !isArea || (isDashed && Platform.OS === 'android');

  return (
    <Fragment key={tileLayerKey}>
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
    </Fragment>
  );
}
