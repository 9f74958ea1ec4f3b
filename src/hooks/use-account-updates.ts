import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { profileQuery } from '@/lib/auth/account';
import { watchSignInLinks } from '@/lib/auth/sign-in-links';

import { useProfile } from './use-profile';

/** Refreshes the profile on start, focus and reconnection, and opens mailed sign-in links. */
export function useAccountUpdates(): void {
  const isMember = useProfile() !== null;
  useQuery({ ...profileQuery, enabled: isMember });
  useEffect(() => watchSignInLinks(), []);
}
