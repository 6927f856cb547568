import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useId} from 'react';

/**
 * A mutation that ignores `mutate` while it runs. isPending disables a button
 * only at the next render, which the second tap of a double tap can precede.
 */
export function useExclusiveMutation<Data, Failure = Error, Variables = void>(
  options: UseMutationOptions<Data, Failure, Variables>,
): UseMutationResult<Data, Failure, Variables> {
  const queryClient = useQueryClient();
  const instanceId = useId();
  const {mutationKey = [instanceId]} = options;
  const mutation = useMutation({...options, mutationKey});

  return {
    ...mutation,
    mutate: (...parameters) => {
      if (queryClient.isMutating({mutationKey}) === 0) {
        mutation.mutate(...parameters);
      }
    },
  };
}
