/** What a member does with their own account. */
import { queryOptions } from '@tanstack/react-query';

import { callApi, getAuthorizationHeaders } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { discardUploadsOf } from '@/lib/uploads/actions';
import { getPlatform } from '@/platform/current';

import { endSession, expireSession, getProfile, getSessionToken, updateProfile } from './session';

const EXPORT_FILE_NAME = 'kwispel-data.json';

/** Keeps the stored profile current: a role or a suspension changes without this device. */
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: async ({ signal }) => {
    const token = getSessionToken();
    const profile = await callApi((client) => client.GET('/me', { signal }));
    // The token and the profile are stored separately, so a failed write can pair two accounts.
    if (token && profile.id !== getProfile()?.id) await expireSession(token);
    updateProfile(profile);
    return profile;
  },
});

export async function saveProfile(body: Schemas['ProfileChanges']): Promise<void> {
  const profile = await callApi((client) => client.PATCH('/me', { body }));
  // An older read that is still in flight would undo the change.
  await queryClient.cancelQueries(profileQuery);
  updateProfile(profile);
}

export async function savePassword(body: Schemas['PasswordChange']): Promise<void> {
  await callApi((client) => client.PUT('/me/password', { body }));
  const profile = getProfile();
  if (profile) updateProfile({ ...profile, hasPassword: true });
}

/** Resolves with false when the member cancels saving the file. */
export async function downloadData(): Promise<boolean> {
  const data = await callApi((client) => client.GET('/me/export'));
  return getPlatform().saveJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
}

/** Works offline too: the token is then only forgotten, and expires on the server by itself. */
export async function signOut(): Promise<void> {
  const headers = getAuthorizationHeaders();
  await endSession();
  void callApi((client) => client.DELETE('/auth/session', { headers })).catch(() => undefined);
}

export async function deleteAccount(userId: string): Promise<void> {
  await callApi((client) => client.DELETE('/me'));
  // The account is gone in any case, and no other account can see or send its entries.
  await discardUploadsOf(userId).catch(() => undefined);
  await endSession();
}
