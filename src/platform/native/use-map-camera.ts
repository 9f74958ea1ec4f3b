import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type {
  Camera as GoogleCamera,
  MapViewProps as NativeMapViewProps,
  Region,
} from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import {
  getLongitudeSpan,
  getMiddleLatitude,
  getZoomForSpan,
  type Camera,
} from '@/lib/geometry/viewport';

import type { MapViewProps } from '../map';

import { toLatLng } from './coordinates';

const IS_APPLE_MAP = Platform.OS === 'ios';
// Apple Maps limits the camera's distance, in metres, instead of the zoom.
const APPLE_ZOOM_RANGE = { minCenterCoordinateDistance: 200, maxCenterCoordinateDistance: 4e6 };

/** Apple Maps takes no zoom. The region is flat, so that its width alone decides the zoom. */
function toRegion({ center, zoom }: Camera, width: number): Region {
  const longitudeDelta = getLongitudeSpan(zoom, width);
  return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

/** Google Maps throws when it is given a region before it knows its own size. */
function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function fromRegion(region: Region, width: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports the mean of the edges' latitudes, which is south of the view's centre.
  const lat = IS_APPLE_MAP
    ? latitude
    : getMiddleLatitude(latitude - latitudeDelta / 2, latitude + latitudeDelta / 2);
  return { center: { lat, lon: longitude }, zoom: getZoomForSpan(longitudeDelta, width) };
}

function getInitialProps(camera: Camera, width: number): NativeMapViewProps {
  return IS_APPLE_MAP
    ? { initialRegion: toRegion(camera, width), cameraZoomRange: APPLE_ZOOM_RANGE }
    : { initialCamera: toGoogleCamera(camera), minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM };
}

/**
 * Within a frame Android runs view commands before it applies props, and a new `mapPadding` then
 * stops the animation that a command has just started.
 */
function runAfterPropsAreApplied(command: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(command));
}

/** Implements the view's `ref`, and returns the camera props for the native map. */
export function useMapCamera(
  mapRef: RefObject<NativeMapView | null>,
  { ref, size: { width }, initialCamera, onCameraChange }: MapViewProps,
): NativeMapViewProps {
  const [initialProps] = useState(() => getInitialProps(initialCamera, width));
  const isReady = useRef(false);
  const currentCamera = useRef(initialCamera);

  function recordCamera(camera: Camera): void {
    currentCamera.current = camera;
    onCameraChange(camera);
  }

  function showCamera(camera: Camera, durationMs: number): void {
    const map = mapRef.current;
    if (IS_APPLE_MAP) map?.animateToRegion(toRegion(camera, width), durationMs);
    else if (durationMs === 0) map?.setCamera(toGoogleCamera(camera));
    else map?.animateCamera(toGoogleCamera(camera), { duration: durationMs });
  }

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      // iOS drops the region event of a move that MapKit decides not to animate.
      recordCamera(camera);
      if (isReady.current) runAfterPropsAreApplied(() => showCamera(camera, durationMs));
    },
  }));

  return {
    ...initialProps,
    // Android calls this again whenever the map returns from under another screen or tab.
    onMapReady() {
      isReady.current = true;
      showCamera(currentCamera.current, 0);
    },
    onRegionChangeComplete(region) {
      const camera = fromRegion(region, width);
      if (isReady.current && Number.isFinite(camera.zoom)) recordCamera(camera);
    },
  };
}
