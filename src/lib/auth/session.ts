import { z } from 'zod';
import { create } from 'zustand';

import type { Profile, SessionGrant } from '@/lib/api/types';
import { LANGUAGES } from '@/lib/i18n';
import { createPersistedStore, removeStoredValue } from '@/lib/storage';
import { getPlatform } from '@/platform/current';
import type { Unsubscribe } from '@/platform/types';

const PROFILE_STORE_NAME = 'profile';

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(['member', 'moderator']),
  createdAt: z.string(),
  hasPassword: z.boolean(),
  isSuspended: z.boolean(),
});

// The token lives in secure storage, apart from the profile.
const tokenStore = create<{ token: string | null }>(() => ({ token: null }));

export const profileStore = createPersistedStore<{ profile: Profile | null }>({
  name: PROFILE_STORE_NAME,
  version: 1,
  schema: z.object({ profile: profileSchema.nullable() }),
  initialState: { profile: null },
});

export function getSessionToken(): string | null {
  return tokenStore.getState().token;
}

/** Returns null for a guest. */
export function getProfile(): Profile | null {
  return profileStore.getState().profile;
}

/** Ignores a late response about a member who has signed out since. */
export function updateProfile(profile: Profile): void {
  if (getProfile()?.id === profile.id) profileStore.setState({ profile });
}

export async function startSession({ token, user }: SessionGrant): Promise<void> {
  // If the app is killed halfway, the new token must not pair up with another member's profile.
  await removeStoredValue(PROFILE_STORE_NAME);
  await getPlatform().tokenStorage.write(token);
  tokenStore.setState({ token });
  profileStore.setState({ profile: user });
}

export async function endSession(): Promise<void> {
  tokenStore.setState({ token: null });
  profileStore.setState({ profile: null });
  await getPlatform().tokenStorage.remove();
}

/** Ends the session that `refusedToken` belongs to, unless another has started since. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (getSessionToken() === refusedToken) await endSession();
}

/** The iOS keychain outlives the app, so a token without a profile is from an earlier install. */
export async function restoreSession(): Promise<void> {
  const token = await getPlatform().tokenStorage.read();
  if (token && getProfile()) tokenStore.setState({ token });
  else await endSession();
}

/** Calls `listener` on every sign-in and sign-out. */
export function watchAccountChange(listener: () => void): Unsubscribe {
  return profileStore.subscribe((state, previousState) => {
    if (state.profile?.id !== previousState.profile?.id) listener();
  });
}
