/** Sends one entry. Sending it again is harmless, because the server recognises its id. */
import { PHOTO_UPLOAD_TIMEOUT_MS } from '@/constants/limits';
import { callApi, getApiUrl, getAuthorizationHeaders } from '@/lib/api/client';
import { ApiError, NetworkError, toApiError } from '@/lib/api/errors';
import type { Photo, PlaceDetail } from '@/lib/api/types';
import { expireSession, getProfile, getSessionToken } from '@/lib/auth/session';
import { applyNewPhoto, applyNewPlace } from '@/lib/places/additions';
import { updatePlaceContent } from '@/lib/places/content';
import { photoSchema } from '@/lib/places/stored-schemas';
import { getPlatform } from '@/platform/current';

import { progressStore } from './attempts';
import { getPhotoFileName, removePhotoFiles } from './photo-files';
import { removeUploads } from './store';
import type { PhotoUpload, PlaceUpload, Upload } from './upload';

/** Precedes every request, since the account can change while an earlier step is awaited. */
export function requireOwnerToken({ ownerId }: Upload): string {
  const token = getSessionToken();
  if (token === null || getProfile()?.id !== ownerId) throw new ApiError(401, 'unauthorized');
  return token;
}

async function sendPlace(upload: PlaceUpload): Promise<PlaceDetail> {
  const { id, content, allowDuplicate } = upload;
  let isRepeat = false;
  requireOwnerToken(upload);
  const place = await callApi(async (client) => {
    const result = await client.POST('/places', { body: { ...content, id, allowDuplicate } });
    isRepeat = result.response.status === 200;
    return result;
  });
  if (!isRepeat) return place;

  // The server kept the content of an earlier attempt, which the owner may have changed since.
  requireOwnerToken(upload);
  return updatePlaceContent(id, content);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function sendPhoto(upload: PhotoUpload): Promise<Photo> {
  const { photos } = getPlatform();
  const fileName = getPhotoFileName(upload.id);
  progressStore.setState({ fraction: 0 });
  // Without its file the upload would fail like a lost connection, and be retried forever.
  const fileNames = await photos.listFileNames();
  if (!fileNames.includes(fileName)) throw new ApiError(415, 'unsupported_image');

  const token = requireOwnerToken(upload);
  const { status, body } = await photos
    .uploadFile(fileName, {
      url: getApiUrl(`/places/${upload.placeId}/photos`),
      headers: getAuthorizationHeaders(token),
      fields: { id: upload.id },
      signal: AbortSignal.timeout(PHOTO_UPLOAD_TIMEOUT_MS),
      onProgress: (fraction) => progressStore.setState({ fraction }),
    })
    .catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
  if (status === 401) await expireSession(token);

  const responseBody = parseJson(body);
  const photo = photoSchema.safeParse(responseBody).data;
  if (!photo) throw toApiError(status, responseBody);
  return photo;
}

/** Removes the entry once the response is in the caches. After an error, it is still queued. */
export async function deliverUpload(upload: Upload): Promise<void> {
  if (upload.kind === 'place') applyNewPlace(await sendPlace(upload));
  else applyNewPhoto(await sendPhoto(upload));

  await removeUploads(({ id }) => id === upload.id);
  if (upload.kind === 'photo') await removePhotoFiles([upload.id]);
}
