import { Refused } from '@cafe/contract/refusals';
import { useMutation } from '@tanstack/react-query';
import { refreshQueue } from '../queue-query';

interface Change<Input> {
  send: (input: Input) => void;
  busy: boolean;
  problem: string | null;
}

/** A change made from a dialog. It stays busy until the queue shows the result. */
export function useChange<Input, Result>(
  cafeId: string,
  request: (input: Input) => Promise<Result>,
  onDone: (result: Result) => void,
): Change<Input> {
  const { mutate, isPending, error } = useMutation({
    mutationFn: request,
    onSuccess: () => refreshQueue(cafeId),
    onError: () => void refreshQueue(cafeId),
  });
  return {
    send: (input) => !isPending && mutate(input, { onSuccess: onDone }),
    busy: isPending,
    problem: error && (error instanceof Refused ? error.message : NO_ANSWER),
  };
}

const NO_ANSWER = 'There was no answer, so this may not have happened. It is safe to try again.';
