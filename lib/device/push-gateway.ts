import { onServerEvent, type EventOf } from "@/lib/socket";
import type { Notice } from "@/shared/contract";

export type PushMessage =
  /** All the unseen ones, newest first, whether or not they have come before. */
  | { type: "notices"; notices: Notice[] }
  | EventOf<"booking.status" | "offer.made" | "offer.ended" | "chat.message">;

/** How news reaches the app. A push vendor would be another version of this. */
export interface PushGateway {
  /** Starts delivery for the account that this session token belongs to; null stops it. */
  register(token: string | null): void;
  /** Gives the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const handlers = new Set<(message: PushMessage) => void>();
let stopListening: (() => void) | undefined;

/** Also takes what the app learns over HTTP: notices, and offers while the socket is suspended. */
export function deliverLocally(message: PushMessage): void {
  if (stopListening) handlers.forEach((handler) => handler(message));
}

/** Fed by the in-app socket, which has sent the token already. It hears nothing once the app has been closed. */
export const localPushGateway: PushGateway = {
  register(token) {
    stopListening?.();
    stopListening = undefined;
    if (!token) return;
    stopListening = onServerEvent((event) => {
      switch (event.type) {
        case "booking.status":
        case "offer.made":
        case "offer.ended":
        case "chat.message":
          deliverLocally(event);
      }
    });
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
