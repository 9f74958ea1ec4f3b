/** Who is calling. */
import type { Context } from 'hono';

import { createError, requireRow } from './errors';
import type { SessionRow, Store, UserRow } from './store';
import { canModerate, type Viewer } from './visibility';

export function requireSession(store: Store, context: Context): SessionRow {
  const token = context.req.header('Authorization')?.replace(/^Bearer /, '');
  const session = store.sessions.get(token ?? '');
  if (!session) throw createError('unauthorized');
  return session;
}

export function requireUser(store: Store, context: Context): UserRow {
  return requireRow(store.users.get(requireSession(store, context).userId));
}

/** A refused token is a 401 on a public route too. */
export function getViewer(store: Store, context: Context): Viewer {
  return context.req.header('Authorization') ? requireUser(store, context) : null;
}

export function requireActiveUser(store: Store, context: Context): UserRow {
  const user = requireUser(store, context);
  if (user.suspension) throw createError('suspended');
  return user;
}

export function requireContributor(store: Store, context: Context): UserRow {
  const user = requireActiveUser(store, context);
  if (user.displayName === null) throw createError('display_name_required');
  return user;
}

export function requireModerator(store: Store, context: Context): UserRow {
  const user = requireUser(store, context);
  if (!canModerate(user)) throw createError('forbidden');
  return user;
}
