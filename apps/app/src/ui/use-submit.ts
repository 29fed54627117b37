import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { showProblems } from './form-field';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** What went wrong, unless it is already shown beside a field. */
  failure: Error | null;
}

/** Checks a form and sends it, once at a time. `prefix` is its fields' path in the request. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
  prefix = '',
): Submission {
  const sending = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) =>
      send(values).catch((thrown: unknown) => {
        const fields = Object.keys(values).map((name) => [prefix + name, name as Path<Values>]);
        if (!showProblems(thrown, form.setError, Object.fromEntries(fields))) throw thrown;
      }),
    onSettled: () => {
      sending.current = false;
    },
  });
  const sendOnce = form.handleSubmit((values) => {
    if (sending.current) return;
    sending.current = true;
    mutate(values);
  });
  return { submit: () => void sendOnce(), busy: isPending, failure: error };
}
