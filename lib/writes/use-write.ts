import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useState } from "react";
import type { FormTries, Write } from "./define-write";
import { reportFailure } from "./unshown-failures";

export type WriteState<Input, Result> = UseMutationResult<Result, Error, Input>;

/** A write as a mutation. A failure that no component goes on to show is shown by `FailureHost`. */
export function useWrite<Input, Result>(
  write: Write<Input, Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, "mutationFn">,
): WriteState<Input, Result> {
  const [tries] = useState<FormTries>({});
  return useMutation({
    ...options,
    mutationFn: (input) => write.fromForm(input, tries),
    onSettled: async (result, error, ...rest) => {
      await options?.onSettled?.(result, error, ...rest);
      reportFailure(error);
    },
  });
}
