import {
  notifyManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { failureStatus, UnansweredWrite } from "@/lib/api/failure";
import { useConnectionStore } from "@/lib/stores/connection";
import type { FormTries, Write } from "./define-write";
import { reportFailure } from "./unshown-failures";

export type WriteState<Input, Result> = UseMutationResult<Result, Error, Input>;

/** These refusals mean that the screen was out of date. */
const STALE_STATUSES = [403, 404, 409];

/** Waits until the screens have been redrawn, so that a refusal is not handed to a button that is about to go. */
async function untilCaughtUp({ refreshed }: FormTries): Promise<void> {
  await refreshed;
  await new Promise<void>((drawn) => notifyManager.schedule(drawn));
}

/** A write as a mutation. A failure that no component goes on to show is shown by `FailureHost`. */
export function useWrite<Input, Result>(
  write: Write<Input, Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, "mutationFn">,
): WriteState<Input, Result> {
  const [tries] = useState<FormTries>({});
  const mutation = useMutation<Result, Error, Input>({
    ...options,
    mutationFn: (input) => write.fromForm(input, tries),
    onSettled: async (result, error, ...rest) => {
      if (STALE_STATUSES.includes(failureStatus(error) ?? 0))
        await untilCaughtUp(tries);
      await options?.onSettled?.(result, error, ...rest);
      reportFailure(error);
    },
  });

  // "It may have gone through" is withdrawn once it is known that it did.
  const { error, variables, reset } = mutation;
  const canAsk = useConnectionStore(
    ({ reachable }) => reachable && error instanceof UnansweredWrite,
  );
  useEffect(() => {
    if (!canAsk) return;
    let current = true;
    void write
      .hasLanded(variables as Input)
      .then((landed) => landed && current && reset());
    return () => void (current = false);
  }, [canAsk, write, variables, reset]);

  return mutation;
}
