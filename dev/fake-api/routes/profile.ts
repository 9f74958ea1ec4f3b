import type { Hono } from 'hono';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import { createError } from '../errors';
import { requireActiveUser, requireUser } from '../guards';
import { displayNameSchema, languageSchema, parseBody } from '../inputs';
import { deletePhoto, deletePlace, removeConfirmation, removeRating } from '../places';
import { getMember, toPhoto, toPlaceSummary, toProfile } from '../responses';
import { deleteRows, getCurrentTime, selectRows, type Store, type UserRow } from '../store';

const profileChangesSchema: z.ZodType<Schemas['ProfileChanges']> = z.object({
  displayName: displayNameSchema.nullish(),
  language: languageSchema.nullish(),
});

function getContributions(store: Store, user: UserRow): Schemas['Contributions'] {
  const places = selectRows(store.places, ({ authorId }) => authorId === user.id);
  const photos = selectRows(store.photos, ({ uploaderId }) => uploaderId === user.id);
  const confirmedPlaces = selectRows(store.places, (place) => place.confirmerIds.has(user.id));
  return {
    places: places.map((place) => toPlaceSummary(store, place, user)).reverse(),
    photos: photos.map((photo) => toPhoto(store, photo)).reverse(),
    confirmationCount: confirmedPlaces.length,
  };
}

/** The app saves the export without reading it, so only the account and its places are filled. */
function exportData(store: Store, user: UserRow): Schemas['DataExport'] {
  const suspendedAt = user.suspension?.suspendedAt ?? null;
  return {
    exportedAt: getCurrentTime(),
    account: { ...toProfile(user), rulesAcceptedAt: user.createdAt, suspendedAt },
    places: getContributions(store, user).places,
    identities: [],
    sessions: [],
    photos: [],
    confirmations: [],
    ratings: [],
    reports: [],
    blocks: [],
    moderationDecisions: [],
  };
}

function deleteAccount(store: Store, userId: string): void {
  for (const photo of selectRows(store.photos, ({ uploaderId }) => uploaderId === userId)) {
    deletePhoto(store, photo);
  }
  for (const place of store.places.values()) {
    removeConfirmation(place, userId);
    removeRating(place, userId);
    if (place.authorId !== userId) continue;
    if (place.isVerified) place.authorId = null;
    else deletePlace(store, place);
  }
  for (const user of store.users.values()) removeBlock(user, userId);
  deleteRows(store.reports, (report) => report.reporterId === userId);
  deleteRows(store.sessions, (session) => session.userId === userId);
  store.users.delete(userId);
}

function removeBlock(blocker: UserRow, blockedId: string): void {
  blocker.blockedIds = blocker.blockedIds.filter((id) => id !== blockedId);
}

export function addProfileRoutes(app: Hono, store: Store): void {
  app.get('/me', (context) => context.json(toProfile(requireUser(store, context))));

  app.patch('/me', async (context) => {
    const user = requireActiveUser(store, context);
    const { displayName, language } = await parseBody(context, profileChangesSchema);
    user.displayName = displayName ?? user.displayName;
    user.language = language ?? user.language;
    return context.json(toProfile(user));
  });

  app.delete('/me', (context) => {
    deleteAccount(store, requireUser(store, context).id);
    return context.body(null, 204);
  });

  app.get('/me/contributions', (context) =>
    context.json(getContributions(store, requireUser(store, context))),
  );

  app.get('/me/export', (context) => context.json(exportData(store, requireUser(store, context))));

  app.get('/me/blocks', (context) => {
    const { blockedIds } = requireUser(store, context);
    return context.json({ members: blockedIds.map((id) => getMember(store, id)) });
  });

  app.put('/me/blocks/:id', (context) => {
    const user = requireActiveUser(store, context);
    const { id } = getMember(store, context.req.param('id'));
    if (id === user.id) throw createError('forbidden');
    if (!user.blockedIds.includes(id)) user.blockedIds.unshift(id);
    return context.body(null, 204);
  });

  app.delete('/me/blocks/:id', (context) => {
    removeBlock(requireActiveUser(store, context), context.req.param('id'));
    return context.body(null, 204);
  });
}
