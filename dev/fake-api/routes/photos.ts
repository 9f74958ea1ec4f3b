import { randomUUID } from 'node:crypto';

import type { Hono } from 'hono';
import { z } from 'zod';

import { createError, requireRow } from '../errors';
import { getViewer, requireContributor } from '../guards';
import { parseInput } from '../inputs';
import { buildPhoto, deletePhoto, publishPhotoChange } from '../places';
import { toPhoto } from '../responses';
import { selectRows, type Store } from '../store';
import { requirePhoto, requireUnhiddenPlace } from '../visibility';

const MAX_PHOTOS_PER_PLACE = 30;
const MAX_FILE_BYTES = 10 * 1024 * 1024;

const uploadSchema = z.object({ file: z.instanceof(Blob), id: z.guid().default(randomUUID) });

export function addPhotoRoutes(app: Hono, store: Store): void {
  app.post('/places/:id/photos', async (context) => {
    const user = requireContributor(store, context);
    const { id, file } = parseInput(await context.req.parseBody(), uploadSchema);
    const content = new Uint8Array(await file.arrayBuffer());
    const placeId = context.req.param('id');
    const storedPhoto = store.photos.get(id);
    if (storedPhoto?.uploaderId === user.id && storedPhoto.placeId === placeId) {
      return context.json(toPhoto(store, storedPhoto));
    }
    if (storedPhoto) throw createError('id_conflict');

    requireUnhiddenPlace(store, placeId, user);
    const photoCount = selectRows(store.photos, (photo) => photo.placeId === placeId).length;
    if (photoCount >= MAX_PHOTOS_PER_PLACE) {
      throw createError('photo_limit_reached', { limit: MAX_PHOTOS_PER_PLACE });
    }
    if (content.length > MAX_FILE_BYTES) {
      throw createError('payload_too_large', { limitBytes: MAX_FILE_BYTES });
    }
    const photo = buildPhoto({ id, placeId, uploaderId: user.id, content });
    store.limits.photos.charge(user.id);
    store.photos.set(id, photo);
    publishPhotoChange(store, photo);
    return context.json(toPhoto(store, photo), 201);
  });

  app.delete('/photos/:id', (context) => {
    const user = requireContributor(store, context);
    const photo = requireRow(store.photos.get(context.req.param('id')));
    if (photo.uploaderId !== user.id) {
      requirePhoto(store, photo.id, user);
      throw createError('forbidden');
    }
    deletePhoto(store, photo);
    publishPhotoChange(store, photo);
    return context.body(null, 204);
  });

  app.get('/media/:id', (context) => {
    const [photo] = selectRows(store.photos, ({ mediaId }) => mediaId === context.req.param('id'));
    const { content } = requirePhoto(store, requireRow(photo).id, getViewer(store, context));
    return context.body(content, 200, { 'Content-Type': 'image/jpeg' });
  });
}
