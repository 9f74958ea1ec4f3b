import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showWriteError } from '@/lib/toast';

/** A mutation that shows its failure in a toast, with "Try again" when that can help. */
export function useWrite<Data, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const mutation = useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onError: (error, variables) => showWriteError(error, () => mutation.mutate(variables)),
  });
  return mutation;
}
