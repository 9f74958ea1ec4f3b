import type { Position } from '@/lib/api/types';

import type { IdentityService } from './identity';
import type { MapComponents } from './map';
import type { PhotoService } from './photos';

export type Unsubscribe = () => void;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface DevicePosition extends Position {
  accuracyM: number | null;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns a fresh, precise fix. Rejects when the device has none. */
  getPosition(): Promise<DevicePosition>;
  watchPosition(listener: (position: DevicePosition) => void): Promise<Unsubscribe>;
}

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Platform {
  apiUrl: string;
  map: MapComponents;
  location: LocationService;
  photos: PhotoService;
  tokenStorage: TokenStorage;
  identity: IdentityService;
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  shareLink(content: { text: string; url: string }): Promise<void>;
  openMapApp(destination: { position: Position; title: string }): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens a web page over the app, or a mailto: link in the mail app. */
  openLink(url: string): Promise<void>;
  /** Lets the user choose where the file goes. Resolves with false when they cancel. */
  saveJsonFile(fileName: string, content: string): Promise<boolean>;
}
