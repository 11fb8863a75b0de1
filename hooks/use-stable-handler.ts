import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the component's life that calls the latest handler, so that memoised children are not redrawn. */
export function useStableHandler<Value>(
  handler: (value: Value) => void,
): (value: Value) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value) => latest.current(value), []);
}
