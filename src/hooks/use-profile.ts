import { useStore } from 'zustand';

import type { Profile } from '@/lib/api/types';
import { profileStore } from '@/lib/auth/session';

/** The signed-in member, or null for a guest. */
export function useProfile(): Profile | null {
  return useStore(profileStore, (state) => state.profile);
}
