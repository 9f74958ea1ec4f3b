import * as Location from 'expo-location';

import type { DevicePosition, LocationService } from '../types';

const WATCH_DISTANCE_INTERVAL_M = 10;

function toDevicePosition({ coords }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition: async () =>
    toDevicePosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: WATCH_DISTANCE_INTERVAL_M,
        // Otherwise Android asks to turn location on each time the app comes to the front.
        mayShowUserSettingsDialog: false,
      },
      (fix) => listener(toDevicePosition(fix)),
    );
    return () => subscription.remove();
  },
};
