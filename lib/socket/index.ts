import { create } from "zustand";
import { api } from "@/lib/api";
import { serverUrl } from "@/lib/api/server-url";
import { refresh, refreshAfterFetches } from "@/lib/query/client";
import { dropUnusedCopies, noteChanged } from "@/lib/query/stale-data";
import {
  noteTokenRefused,
  sessionToken,
  useSessionStore,
} from "@/lib/stores/session";
import type { ServerEvent } from "@/shared/contract";
import { createLiveSocket } from "./live-socket";
import { openSocket } from "./open-socket";

export type EventOf<Type extends ServerEvent["type"]> = Extract<
  ServerEvent,
  { type: Type }
>;

const listeners = new Set<(event: ServerEvent) => void>();

export const useSocketStore = create(() => ({ open: false }));

function refreshAfter(event: ServerEvent): void {
  if (event.type === "changed") noteChanged(event.resources);
  if (event.type === "booking.status")
    noteChanged(["bookings", "rewards", "addresses"]);
  if (event.type === "offer.made" || event.type === "offer.ended")
    noteChanged(["offers"]);
  if (event.type === "refetch") void refresh();
}

export const liveSocket = createLiveSocket({
  getToken: sessionToken,
  open: (token) => openSocket(serverUrl("/ws").replace(/^http/, "ws"), token),
  onEvent: (event) => {
    refreshAfter(event);
    listeners.forEach((listener) => listener(event));
  },
  onOpen: (atFirstTry) => {
    useSocketStore.setState({ open: true });
    // Events before now were missed. At start-up the first screen's requests are fresh; after a drop they may be dead.
    if (atFirstTry) return void refreshAfterFetches();
    dropUnusedCopies();
    void refresh();
  },
  onDrop: () => {
    useSocketStore.setState({ open: false });
    // A refused handshake does not say why. This finds a revoked token or an unreachable server.
    api("GET /me").catch(() => undefined);
  },
  onRevoked: noteTokenRefused,
});

/** Also for the background task, since swiping the app away stops the socket. */
export function reviveSocket(): void {
  if (useSessionStore.getState().user) liveSocket.revive();
}

export const socketHeardAt = (): number => liveSocket.heardAt();

export function stopSocket(): void {
  liveSocket.stop();
  useSocketStore.setState({ open: false });
}

export function onServerEvent(
  listener: (event: ServerEvent) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
