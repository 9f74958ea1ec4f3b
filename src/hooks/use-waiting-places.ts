import type { PlaceSummary } from '@/lib/api/types';

const NONE: PlaceSummary[] = [];

/** The signed-in member's places that are still in the upload queue. */
export function useWaitingPlaces(): PlaceSummary[] {
  return NONE;
}
