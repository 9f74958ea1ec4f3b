import { useMutation, useQueryClient } from '@tanstack/react-query';

import { requireMember } from '@/lib/auth/sign-in-prompt';
import { ratePlace } from '@/lib/places/writes';
import { showWriteError } from '@/lib/toast';

interface Rating {
  /** The last choice, until the server has responded. */
  pendingStars: number | undefined;
  rate: (stars: number) => void;
}

/** The caches hold only what the server confirmed, so a failure leaves nothing to undo. */
export function useRating(placeId: string): Rating {
  const queryClient = useQueryClient();
  const mutationKey = ['rating', placeId];
  const mutation = useMutation({
    mutationKey,
    // Mutations of one scope are sent one after another, so the last press is stored last.
    scope: { id: mutationKey.join() },
    mutationFn: (stars: number) => ratePlace(placeId, stars),
    onError: (error, stars) => {
      const isSuperseded = queryClient.isMutating({ mutationKey }) > 1;
      if (!isSuperseded) showWriteError(error, () => mutation.mutate(stars));
    },
  });

  return {
    pendingStars: mutation.isPending ? mutation.variables : undefined,
    rate: (stars) => requireMember('rate', () => mutation.mutate(stars)),
  };
}
