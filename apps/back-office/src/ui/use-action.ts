import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { showDone, showFailure } from './toasts';

/** A change made outside a form. It returns the words that say it is done. */
export function useAction<Input = void>(
  act: (input: Input) => Promise<string>,
): UseMutationResult<string, Error, Input> {
  return useMutation<string, Error, Input>({
    mutationFn: act,
    onSuccess: showDone,
    onError: showFailure,
  });
}
