import { useMemo } from 'react';

import type { PlaceSummary } from '@/lib/api/types';
import { toWaitingPlace } from '@/lib/uploads/waiting-place';

import { useOwnUploads } from './use-uploads';

/** The signed-in member's places that are still in the upload queue. */
export function useWaitingPlaces(): PlaceSummary[] {
  const uploads = useOwnUploads();
  return useMemo(
    () => uploads.filter((upload) => upload.kind === 'place').map(toWaitingPlace),
    [uploads],
  );
}
