import type { Context, Hono } from 'hono';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import { addCountry } from '../coverage';
import { createError } from '../errors';
import { measureGapM, measureDistanceToShapeM } from '../geometry';
import { getViewer, requireContributor } from '../guards';
import { parseBody, positionSchema } from '../inputs';
import {
  buildContent,
  newPlaceSchema,
  type PlaceContent,
  placeChangesSchema,
} from '../place-content';
import { addConfirmation, deletePlace, insertPlace, publishChange, setRating } from '../places';
import { toPlaceDetail } from '../responses';
import { getCurrentTime, type PlaceRow, selectRows, type Store, type UserRow } from '../store';
import { isPlaceVisible, requirePlace, requireUnhiddenPlace } from '../visibility';

const DUPLICATE_DISTANCE_M = 25;
const MAX_CONFIRMATION_DISTANCE_M = 1000;
const MAX_ACCURACY_M = 200;

const devicePositionSchema: z.ZodType<Schemas['DevicePosition']> = positionSchema.extend({
  accuracyM: z.number().min(0).nullish(),
});

const ratingSchema: z.ZodType<Schemas['NewRating']> = z.object({ stars: z.int().min(1).max(5) });

function checkForDuplicate(store: Store, content: PlaceContent, user: UserRow): void {
  const [nearest] = selectRows(store.places, ({ category }) => category === content.category)
    .filter((place) => isPlaceVisible(place, user))
    .map((place) => ({ placeId: place.id, distanceM: Math.round(measureGapM(place, content)) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  if (nearest && nearest.distanceM <= DUPLICATE_DISTANCE_M) {
    throw createError('duplicate_place', nearest);
  }
}

function checkConfirmation(place: PlaceRow, position: Schemas['DevicePosition'], user: UserRow) {
  if (place.authorId === user.id) throw createError('own_place');
  if (place.confirmerIds.has(user.id)) throw createError('already_confirmed');
  const { accuracyM } = position;
  if (accuracyM && accuracyM > MAX_ACCURACY_M) {
    throw createError('location_imprecise', { accuracyM, limitM: MAX_ACCURACY_M });
  }
  const distanceM = Math.round(measureDistanceToShapeM(place, position));
  if (distanceM > MAX_CONFIRMATION_DISTANCE_M) {
    throw createError('too_far', { distanceM, limitM: MAX_CONFIRMATION_DISTANCE_M });
  }
}

function requireOwnPlace(store: Store, placeId: string, user: UserRow): PlaceRow {
  const place = requirePlace(store, placeId, user);
  if (place.authorId !== user.id) throw createError('forbidden');
  return place;
}

function updatePlace(store: Store, place: PlaceRow, content: PlaceContent): void {
  const getIdentity = ({ category, point, polygon }: PlaceContent) =>
    JSON.stringify([category, point?.lat, point?.lon, polygon]);
  const previousPlace = { ...place };
  Object.assign(place, content, { updatedAt: getCurrentTime() });
  if (getIdentity(place) === getIdentity(previousPlace)) return;
  Object.assign(place, { isVerified: false, confirmCount: 0, confirmerIds: new Set() });
  publishChange(store, previousPlace);
}

export function addPlaceRoutes(app: Hono, store: Store): void {
  function answerChange(context: Context, place: PlaceRow, user: UserRow, status: 200 | 201 = 200) {
    publishChange(store, place);
    return context.json(toPlaceDetail(store, place, user), status);
  }

  app.get('/places/:id', (context) => {
    const viewer = getViewer(store, context);
    const place = requirePlace(store, context.req.param('id'), viewer);
    return context.json(toPlaceDetail(store, place, viewer));
  });

  app.post('/places', async (context) => {
    const user = requireContributor(store, context);
    const { id, allowDuplicate, ...fields } = await parseBody(context, newPlaceSchema);
    const storedPlace = store.places.get(id);
    if (storedPlace?.authorId === user.id) {
      return context.json(toPlaceDetail(store, storedPlace, user));
    }
    if (storedPlace) throw createError('id_conflict');

    const content = addCountry(buildContent(fields));
    if (!allowDuplicate) checkForDuplicate(store, content, user);
    store.limits.places.charge(user.id);
    const place = insertPlace(store, { ...content, id, authorId: user.id });
    return answerChange(context, place, user, 201);
  });

  app.patch('/places/:id', async (context) => {
    const user = requireContributor(store, context);
    const changes = await parseBody(context, placeChangesSchema);
    const place = requireOwnPlace(store, context.req.param('id'), user);
    updatePlace(store, place, addCountry(buildContent({ ...place, ...changes })));
    return answerChange(context, place, user);
  });

  app.delete('/places/:id', (context) => {
    const user = requireContributor(store, context);
    deletePlace(store, requireOwnPlace(store, context.req.param('id'), user));
    return context.body(null, 204);
  });

  app.post('/places/:id/confirm', async (context) => {
    const user = requireContributor(store, context);
    const position = await parseBody(context, devicePositionSchema);
    const place = requireUnhiddenPlace(store, context.req.param('id'), user);
    checkConfirmation(place, position, user);
    addConfirmation(place, user.id);
    return answerChange(context, place, user);
  });

  app.put('/places/:id/rating', async (context) => {
    const user = requireContributor(store, context);
    const { stars } = await parseBody(context, ratingSchema);
    const place = requireUnhiddenPlace(store, context.req.param('id'), user);
    setRating(place, user.id, stars);
    return answerChange(context, place, user);
  });
}
