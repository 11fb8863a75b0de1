import { create } from "zustand";

/** Time for the screen that made the request to draw its failure. */
const CHANCE_TO_SHOW = 250;

/** The latest failure that no screen has shown, because its button or sheet had gone. */
export const useUnshownFailure = create<{ error?: Error }>(() => ({}));

const shown = new WeakSet<Error>();

export function reportFailure(error: unknown): void {
  if (!(error instanceof Error)) return;
  setTimeout(() => {
    if (!shown.has(error)) useUnshownFailure.setState({ error });
  }, CHANCE_TO_SHOW);
}

export function forgetUnshownFailure(): void {
  useUnshownFailure.setState({ error: undefined });
}

export function markFailureShown(error: unknown): void {
  if (!(error instanceof Error)) return;
  shown.add(error);
  if (useUnshownFailure.getState().error === error) forgetUnshownFailure();
}
