import type { LatLng } from 'react-native-maps';

import type { Position } from '@/lib/api/types';

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}
