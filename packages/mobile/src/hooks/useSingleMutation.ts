import { useMutation, type UseMutationOptions } from "@tanstack/react-query";
import { useRef } from "react";

export interface SingleMutation<Variables> {
  mutate: (variables: Variables) => void;
  isPending: boolean;
  error: Error | null;
}

/** A mutation that ignores calls while it runs, so that a double tap sends one request. */
export function useSingleMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): SingleMutation<Variables> {
  const { mutate, isPending, error } = useMutation(options);
  // `isPending` changes only with the next render, which can come after the second tap.
  const isRunning = useRef(false);

  function mutateOnce(variables: Variables): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(variables, {
      onSettled: () => {
        isRunning.current = false;
      },
    });
  }

  return { mutate: mutateOnce, isPending, error };
}
