import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

export interface ExclusiveMutation<Data, Variables> extends Omit<
  UseMutationResult<Data, Error, Variables>,
  'mutate' | 'mutateAsync'
> {
  /** Does nothing while an earlier call is running. */
  mutate: (variables: Variables) => void;
}

/** The mutation behind a form or a button. `isPending` renders too late to stop a double tap. */
export function useExclusiveMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): ExclusiveMutation<Data, Variables> {
  const { mutateAsync, ...state } = useMutation(options);
  const isRunning = useRef(false);

  function mutate(variables: Variables): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void Promise.allSettled([mutateAsync(variables)]).then(() => {
      isRunning.current = false;
    });
  }

  return { ...state, mutate };
}
