/** Writes to users and sessions that routes and factories share. */
import { randomUUID } from 'node:crypto';

import type { SessionGrant } from '@/lib/api/types';

import { toProfile } from './responses';
import { getCurrentTime, selectRows, type Store, type UserRow } from './store';

export function findUserByEmail(store: Store, email: string | null): UserRow | undefined {
  return selectRows(store.users, (user) => user.email === email)[0];
}

export function insertUser(store: Store, fields: Partial<UserRow>): UserRow {
  const user: UserRow = {
    id: randomUUID(),
    email: null,
    displayName: null,
    language: 'nl',
    role: 'member',
    password: null,
    suspension: null,
    blockedIds: [],
    createdAt: getCurrentTime(),
    ...fields,
  };
  store.users.set(user.id, user);
  return user;
}

export function grantSession(store: Store, user: UserRow): SessionGrant {
  const token = randomUUID();
  store.sessions.set(token, { token, userId: user.id, createdAt: getCurrentTime() });
  return { token, user: toProfile(user) };
}
