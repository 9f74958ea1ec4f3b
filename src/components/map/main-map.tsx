import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { LocationMarker } from '@/components/search/location-marker';
import { NEIGHBORHOOD_ZOOM } from '@/constants/map';
import { spacing } from '@/constants/theme';
import { useInitialCentering } from '@/hooks/use-initial-centering';
import { useKnownPlace } from '@/hooks/use-known-place';
import { useViewportPlaces } from '@/hooks/use-viewport-places';
import { useWaitingPlaces } from '@/hooks/use-waiting-places';
import type { PlaceSummary, Position } from '@/lib/api/types';
import { isNearCoverage } from '@/lib/geometry/coverage';
import { getViewport, type Camera, type Size } from '@/lib/geometry/viewport';
import { playSelectionHaptic } from '@/lib/haptics';
import { centerInFrame, frameCoverage, framePlace } from '@/lib/map/framing';
import { getLastCamera, saveLastCamera } from '@/lib/map/last-camera';
import { showToast } from '@/lib/toast';

import { BaseMap, type BaseMapHandle } from './base-map';
import { MapAttribution } from './map-attribution';
import { MapControls } from './map-controls';
import { MapToolbar } from './map-toolbar';
import { NearbySheet } from './nearby-sheet';
import { PlaceLayers } from './place-layers';
import { useListSnapshot } from './use-list-snapshot';
import { useMapLayout } from './use-map-layout';

interface MainMapProps {
  size: Size;
  selectedPlaceId: string | undefined;
  /** The map moves whenever this changes. */
  requestedCamera: Camera | undefined;
  onSelect: (placeId: string | undefined) => void;
  onAddPress: () => void;
}

/** The main map with its toolbar, controls and list. */
export function MainMap({
  size,
  selectedPlaceId,
  requestedCamera,
  onSelect,
  onAddPress,
}: MainMapProps): ReactNode {
  const { t } = useTranslation();
  const mapRef = useRef<BaseMapHandle>(null);
  const { frame, snapPoints, snapIndex, setSnapIndex } = useMapLayout(size, !!selectedPlaceId);
  const sheetTop = useSharedValue(size.height);

  const [initialViewport] = useState(() =>
    getViewport(getLastCamera() ?? frameCoverage(frame), size, frame.bottomInset),
  );
  const [viewport, setViewport] = useState(initialViewport);
  const viewportPlaces = useViewportPlaces(viewport);
  const waitingPlaces = useWaitingPlaces();
  const selectedPlace = useKnownPlace(selectedPlaceId);

  const moveCamera = useCallback((camera: Camera) => mapRef.current?.moveCamera(camera), []);
  const { snapshot, setSnapshot, leaveList } = useListSnapshot({
    selectedPlaceId,
    moveCamera,
    collapseList: () => setSnapIndex(0),
  });

  const handleCardPress = (placeId: string) => {
    setSnapshot({ placeId, viewport, viewportPlaces });
    onSelect(placeId);
  };

  const handleMapPress = () => {
    leaveList();
    onSelect(undefined);
  };

  const handleCameraChange = (camera: Camera) => {
    if (!selectedPlaceId) setSnapshot(undefined);
    setViewport(getViewport(camera, size, frame.bottomInset));
    saveLastCamera(camera);
  };

  const showUser = (center: Position) => {
    if (!isNearCoverage(center)) showToast(t('map.outsideCoverage'));
    else
      moveCamera(
        centerInFrame({ center, zoom: Math.max(viewport.zoom, NEIGHBORHOOD_ZOOM) }, frame),
      );
  };
  useInitialCentering(Boolean(selectedPlaceId ?? requestedCamera), showUser);

  // A pressed pin is only centred. A place opened from elsewhere is also zoomed to.
  const pressedPlaceId = useRef<string>(undefined);
  const handlePlacePress = useCallback(
    ({ id }: PlaceSummary) => {
      playSelectionHaptic();
      pressedPlaceId.current = id;
      onSelect(id);
    },
    [onSelect],
  );
  const showSelectedPlace = useEffectEvent(() => {
    if (!selectedPlace) return;
    moveCamera(
      pressedPlaceId.current === selectedPlace.id
        ? centerInFrame({ center: selectedPlace.centroid, zoom: viewport.zoom }, frame)
        : framePlace(selectedPlace, frame, viewport.zoom),
    );
    pressedPlaceId.current = undefined;
  });
  useEffect(() => showSelectedPlace(), [selectedPlace?.id, selectedPlace?.centroid.lat]);

  const showRequestedCamera = useEffectEvent((camera: Camera) => {
    leaveList();
    moveCamera(centerInFrame(camera, frame));
  });
  useEffect(() => requestedCamera && showRequestedCamera(requestedCamera), [requestedCamera]);

  return (
    <>
      <BaseMap
        ref={mapRef}
        size={size}
        bottomInset={frame.bottomInset}
        initialCamera={initialViewport}
        onCameraChange={handleCameraChange}
        onPress={handleMapPress}
      >
        <PlaceLayers
          viewportPlaces={viewportPlaces}
          waitingPlaces={waitingPlaces}
          selectedPlace={selectedPlace}
          zoom={viewport.zoom}
          onPlacePress={handlePlacePress}
          onClusterPress={moveCamera}
        />
        <LocationMarker />
      </BaseMap>
      <MapToolbar />
      {selectedPlaceId ? (
        <MapAttribution style={[styles.attribution, { bottom: frame.bottomInset }]} />
      ) : (
        <MapControls
          sheetTop={sheetTop}
          minSheetTop={size.height - snapPoints[1]}
          onLocate={showUser}
          onAddPress={onAddPress}
        />
      )}
      <NearbySheet
        viewport={snapshot?.viewport ?? viewport}
        viewportPlaces={snapshot?.viewportPlaces ?? viewportPlaces}
        isHidden={selectedPlaceId !== undefined}
        snapPoints={snapPoints}
        snapIndex={snapIndex}
        onSnapIndexChange={setSnapIndex}
        sheetTop={sheetTop}
        onPlacePress={handleCardPress}
        onAddPress={onAddPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', right: spacing.sm, marginBottom: 5 },
});
