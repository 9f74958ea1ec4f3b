import type { LatLng } from 'react-native-maps';

import type { Position } from '@/lib/api/types';

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Six decimals are 11 cm. More would only make each zone larger to send and to cache. */
export function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: Number(latitude.toFixed(6)), lon: Number(longitude.toFixed(6)) };
}
