import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { z } from 'zod';

import type { Platform } from '../types';

import { watchConnectivity } from './connectivity';
import { saveJsonFile } from './file-export';
import { identity } from './identity';
import { openLink, openMapApp, shareLink } from './links';
import { location } from './location';
import { MapMarker, MapPolygon } from './map-overlays';
import { MapView } from './map-view';
import { photos } from './photos';
import { tokenStorage } from './token-storage';

const apiUrl = z
  .url('extra.apiUrl is missing from the app config: set API_URL when building.')
  .parse(Constants.expoConfig?.extra?.apiUrl)
  .replace(/\/$/, '');

export const nativePlatform: Platform = {
  apiUrl,
  map: { View: MapView, Marker: MapMarker, Polygon: MapPolygon },
  location,
  photos,
  tokenStorage,
  identity,
  watchConnectivity: (listener) => watchConnectivity(apiUrl, listener),
  shareLink,
  openMapApp,
  openLink,
  saveJsonFile,
  openSettings: () => Linking.openSettings(),
};
