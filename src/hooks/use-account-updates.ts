import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { profileQuery } from '@/lib/auth/account';
import { providersQuery } from '@/lib/auth/providers';
import { watchSignInLinks } from '@/lib/auth/sign-in-links';

import { useProfile } from './use-profile';

/** Refreshes the profile on start, focus and reconnection, and opens mailed sign-in links. */
export function useAccountUpdates(): void {
  const isMember = useProfile() !== null;
  useQuery({ ...profileQuery, enabled: isMember });
  // Loaded ahead, so that the prompt's buttons do not move under the user's thumb.
  usePrefetchQuery(providersQuery);
  useEffect(() => watchSignInLinks(), []);
}
