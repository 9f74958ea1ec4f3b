import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { UrlTile, type MapPressEvent } from 'react-native-maps';

import { MAX_ZOOM } from '@/constants/map';

import type { MapViewProps, TileSource } from '../map';

import { fromLatLng } from './coordinates';
import { OverlayPressContext, TileLayerKeyContext } from './map-overlays';
import { prepareTileCache } from './tile-cache';
import { useMapCamera } from './use-map-camera';

const TILE_PIXEL_SIZE = 512;
// iOS caches an error page as if it were the tile; this replaces it within a day.
const TILE_MAX_AGE_SECONDS = 24 * 60 * 60;
// One touch reaches an overlay first and then the map: on iOS only once it is not a double tap.
const OVERLAY_PRESS_WINDOW_MS = 500;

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

/** Gives each touch to one handler: that of the first overlay that has one, or else the map's. */
function usePressRouting(onPress: MapViewProps['onPress']) {
  const lastOverlayPressTime = useRef(0);
  const isPressClaimed = () => Date.now() - lastOverlayPressTime.current < OVERLAY_PRESS_WINDOW_MS;

  const [claimPress] = useState(() => (handler: () => void) => {
    if (isPressClaimed()) return;
    lastOverlayPressTime.current = Date.now();
    handler();
  });

  // Overlays' events bubble up to here, with an `action` that the library's type does not list.
  const handlePress = ({ nativeEvent: { coordinate, action } }: MapPressEvent) => {
    const reportPress = () => onPress?.(fromLatLng(coordinate));
    // A marker without a handler still takes the touch, such as the user's dot in Draw zone.
    if (action === 'marker-press') claimPress(reportPress);
    if (action === 'press' && !isPressClaimed()) reportPress();
  };

  return { claimPress, handlePress };
}

export function MapView(props: MapViewProps): ReactNode {
  const { bottomInset, tiles, onPress, children } = props;
  const mapRef = useRef<NativeMapView>(null);
  const cameraProps = useMapCamera(mapRef, props);
  const { claimPress, handlePress } = usePressRouting(onPress);

  // Offline, the provider's map may be blank, while enlarged cached tiles are not.
  const showsOwnTiles = tiles !== undefined && (tiles.isOffline || !tiles.lacksDetail);
  // UrlTile's cache settings must not change after mount, so a change remounts it.
  const tileLayerKey = showsOwnTiles ? `${tiles.version} ${tiles.isOffline}` : '';

  return (
    <NativeMapView
      {...cameraProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapPadding={{ top: 0, left: 0, right: 0, bottom: bottomInset }}
      mapType={showsOwnTiles && Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      userInterfaceStyle="light"
      onPress={handlePress}
    >
      {showsOwnTiles && <TileLayer key={tileLayerKey} {...tiles} />}
      <TileLayerKeyContext value={tileLayerKey}>
        <OverlayPressContext value={claimPress}>{children}</OverlayPressContext>
      </TileLayerKeyContext>
    </NativeMapView>
  );
}
