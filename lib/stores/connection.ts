import { create } from "zustand";

/** `offline`: the phone has no network. `unreachable`: it has one, but the server does not answer. */
export type Connection = "online" | "offline" | "unreachable";

export const useConnectionStore = create(() => ({
  networkUp: true,
  reachable: true,
}));

/** A reply settles it, since a server on the same machine needs no network. */
export function connectionOf({
  networkUp,
  reachable,
}: ReturnType<typeof useConnectionStore.getState>): Connection {
  if (reachable) return "online";
  return networkUp ? "unreachable" : "offline";
}

export function noteReachable(reachable: boolean): void {
  if (useConnectionStore.getState().reachable !== reachable)
    useConnectionStore.setState({ reachable });
}
