import { Hono } from 'hono';

import { ApiError } from '@/lib/api/errors';

import { createError, toErrorResponse } from '../errors';
import type { Store } from '../store';

import { addAuthRoutes } from './auth';
import { addBrowsingRoutes } from './browsing';
import { addGeodataRoutes } from './geodata';
import { addModerationRoutes } from './moderation';
import { addPhotoRoutes } from './photos';
import { addPlaceRoutes } from './places';
import { addProfileRoutes } from './profile';
import { addProviderRoutes } from './providers';

export function createApp(store: Store): Hono {
  const app = new Hono();
  app.get('/health', (context) => context.json({ status: 'ok' }));
  app.get('/about', (context) => context.json({ contactEmail: 'kwispel@example.com' }));
  addAuthRoutes(app, store);
  addProviderRoutes(app, store);
  addProfileRoutes(app, store);
  // /places/nearby and /places/search must precede /places/:id.
  addBrowsingRoutes(app, store);
  addPlaceRoutes(app, store);
  addPhotoRoutes(app, store);
  addModerationRoutes(app, store);
  addGeodataRoutes(app, store);

  app.notFound(() => toErrorResponse(createError('not_found')));
  app.onError((error) => {
    if (error instanceof ApiError) return toErrorResponse(error);
    console.error(error);
    return toErrorResponse(createError('internal_error'));
  });
  return app;
}
