import type { ImageSource } from 'expo-image';

import { getApiUrl, getAuthorizationHeaders } from './client';

/** The token goes along because a hidden photo is served only to its uploader and moderators. */
export function getMediaSource(mediaId: string, size: 'thumbnail' | 'full'): ImageSource {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  return { uri: getApiUrl(`/media/${mediaId}${query}`), headers: getAuthorizationHeaders() };
}
