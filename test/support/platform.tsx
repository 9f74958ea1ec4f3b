import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { createTestIdentity } from './identity';
import { createTestPhotos } from './photos';

export const API_URL = 'https://kwispel.example.com';
export const UTRECHT = { lat: 52.0907, lon: 5.1214 };

// Fire `press` with a position, or `cameraChange` with a camera, on getByTestId('map').
function MapView({ ref, children, ...props }) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => props.onCameraChange(camera) }));
  return (
    <View testID="map" {...props}>
      {children}
    </View>
  );
}

// Fire `dragEnd` with a position to drag one.
function MapMarker({ label, onPress, onDragEnd }) {
  return <Pressable testID="marker" role="button" aria-label={label} {...{ onPress, onDragEnd }} />;
}

function MapPolygon(props) {
  return <View testID="polygon" {...props} />;
}

/** A phone for tests. Its `device` field sets and holds what the phone would. */
export function createTestPlatform({
  position = UTRECHT,
  permission = 'granted',
  isOnline = true,
  token = null,
} = {}) {
  const connectivityListeners = new Set();
  const device = {
    position: position && { accuracyM: 10, ...position },
    permission,
    isOnline,
    token,
    setOnline(value) {
      device.isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
  };

  return {
    device,
    apiUrl: API_URL,
    map: { View: MapView, Marker: MapMarker, Polygon: MapPolygon },
    location: {
      getPermission: async () => device.permission,
      requestPermission: async () => device.permission,
      getPosition: async () => device.position ?? Promise.reject(new Error('No position.')),
      watchPosition: async (listener) => {
        if (device.position) listener(device.position);
        return () => undefined;
      },
    },
    photos: createTestPhotos(),
    tokenStorage: {
      read: async () => device.token,
      write: async (value) => void (device.token = value),
      remove: async () => void (device.token = null),
    },
    watchConnectivity: (listener) => {
      listener(device.isOnline);
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
    identity: createTestIdentity(),
    openLink: jest.fn(async () => undefined),
    saveJsonFile: jest.fn(async () => true),
    shareLink: jest.fn(async () => undefined),
    openMapApp: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}
