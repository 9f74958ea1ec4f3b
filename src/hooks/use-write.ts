import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode, isServerError, NetworkError } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/toast';

/** A mutation that shows its failure in a toast, with "Try again" when that can help. */
export function useWrite<Data, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const mutation = useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onError: (error, variables) => {
      // The sign-in prompt opens for this one.
      if (hasErrorCode(error, 'unauthorized')) return;
      const isTemporary = error instanceof NetworkError || isServerError(error);
      showErrorToast(error, isTemporary ? () => mutation.mutate(variables) : undefined);
    },
  });
  return mutation;
}
