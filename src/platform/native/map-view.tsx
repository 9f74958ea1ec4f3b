import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  UrlTile,
  type MapPressEvent,
  type MapViewProps as NativeMapViewProps,
  type Region,
} from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import { colors } from '@/constants/theme';
import { getLongitudeSpan, getZoomForSpan, type Camera } from '@/lib/geometry/viewport';

import type { MapViewProps, TileSource } from '../map';

import { fromLatLng, toLatLng } from './coordinates';
import { OverlayPressContext } from './map-overlays';
import { prepareTileCache } from './tile-cache';

const TILE_PIXEL_SIZE = 512;
// iOS caches an error page as if it were the tile; this replaces it within a day.
const TILE_MAX_AGE_SECONDS = 24 * 60 * 60;
// A press on an overlay also reaches the map, just before or after the overlay's own event.
const OVERLAY_PRESS_WINDOW_MS = 100;

const ZOOM_LIMITS = Platform.select<NativeMapViewProps>({
  // Apple Maps limits the camera's distance, in metres, instead of the zoom.
  ios: { cameraZoomRange: { minCenterCoordinateDistance: 200, maxCenterCoordinateDistance: 4e6 } },
  default: { minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM },
});

/** The region is flat, so that its width alone decides the zoom. */
function toRegion({ center, zoom }: Camera, width: number): Region {
  const longitudeDelta = getLongitudeSpan(zoom, width);
  return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

function TileLayer({ urlTemplate, version, isOffline }: TileSource): ReactNode {
  const [cacheUri] = useState(() => prepareTileCache(version));
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={TILE_PIXEL_SIZE}
      maximumNativeZ={MAX_ZOOM}
      tileCachePath={cacheUri}
      tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
      offlineMode={isOffline}
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
}

export function MapView({
  ref,
  size,
  bottomInset,
  initialCamera,
  tiles,
  onCameraChange,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const earlyCamera = useRef(initialCamera);
  const lastOverlayPressTime = useRef(0);
  const [recordOverlayPress] = useState(() => () => {
    lastOverlayPressTime.current = Date.now();
  });

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      if (isReady) mapRef.current?.animateToRegion(toRegion(camera, size.width), durationMs);
      else earlyCamera.current = camera;
    },
  }));

  const handleReady = () => {
    setIsReady(true);
    mapRef.current?.animateToRegion(toRegion(earlyCamera.current, size.width), 0);
  };

  const handleRegionChange = (region: Region) => {
    const zoom = getZoomForSpan(region.longitudeDelta, size.width);
    if (isReady && Number.isFinite(zoom)) onCameraChange({ center: fromLatLng(region), zoom });
  };

  const handlePress = ({ nativeEvent: { coordinate, action } }: MapPressEvent) => {
    if (action === 'marker-press') return;
    const pressTime = Date.now();
    setTimeout(() => {
      const isOnOverlay = lastOverlayPressTime.current > pressTime - OVERLAY_PRESS_WINDOW_MS;
      if (!isOnOverlay) onPress?.(fromLatLng(coordinate));
    }, OVERLAY_PRESS_WINDOW_MS);
  };

  // Offline, the provider's map may be blank, while enlarged cached tiles are not.
  const showsOwnTiles = tiles !== undefined && (tiles.isOffline || !tiles.lacksDetail);

  return (
    <OverlayPressContext value={recordOverlayPress}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialCamera, size.width)}
        mapPadding={{ top: 0, left: 0, right: 0, bottom: bottomInset }}
        mapType={showsOwnTiles && Platform.OS === 'android' ? 'none' : 'standard'}
        {...ZOOM_LIMITS}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        userInterfaceStyle="light"
        loadingBackgroundColor={colors.mapLand}
        onMapReady={handleReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        {/* UrlTile's cache settings must not change after mount, so a new version remounts it. */}
        {showsOwnTiles && <TileLayer key={`${tiles.version} ${tiles.isOffline}`} {...tiles} />}
        {children}
      </NativeMapView>
    </OverlayPressContext>
  );
}
