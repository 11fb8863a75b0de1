import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd, personalStorage } from "@/lib/session/personal-data";
import { liveSocket, onServerEvent, useSocketStore } from "@/lib/socket";
import { useSessionStore } from "@/lib/stores/session";

export type UnsentMessage = {
  clientId: string;
  senderId: string;
  bookingId: string;
  text: string;
  /** Refused by the server, so it waits for its sender rather than for a connection. */
  failed?: boolean;
};

type Outbox = { unsent: UnsentMessage[]; drafts: Record<string, string> };

/** A message stays here, over restarts too, until the server echoes it. Its `clientId` makes sending it again harmless. */
export const useOutbox = create<Outbox>()(
  persist((): Outbox => ({ unsent: [], drafts: {} }), {
    name: "chat-outbox",
    storage: createJSONStorage(() => personalStorage),
    onRehydrateStorage: () => () => queueMicrotask(sendWaiting),
  }),
);

function transmit({ clientId, bookingId, text }: UnsentMessage): void {
  liveSocket.send({ type: "chat.send", clientId, bookingId, text });
}

function sendWaiting(): void {
  const { user } = useSessionStore.getState();
  for (const message of useOutbox.getState().unsent)
    if (!message.failed && message.senderId === user?.id) transmit(message);
}

function markFailed(clientId: string, failed: boolean): void {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((message) =>
      message.clientId === clientId ? { ...message, failed } : message,
    ),
  }));
}

export function keepChatDraft(bookingId: string, text: string): void {
  useOutbox.setState(({ drafts }) => ({
    drafts: { ...drafts, [bookingId]: text },
  }));
}

export function queueChatMessage(
  draft: Pick<UnsentMessage, "senderId" | "bookingId" | "text">,
): void {
  // Only has to differ from this sender's other messages in this thread.
  const message = { ...draft, clientId: Math.random().toString(36).slice(2) };
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  keepChatDraft(draft.bookingId, "");
  transmit(message);
}

export function resendUnsent(message: UnsentMessage): void {
  markFailed(message.clientId, false);
  transmit(message);
}

export function dropUnsent(clientId: string): void {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.filter((message) => message.clientId !== clientId),
  }));
}

onServerEvent((event) => {
  if (event.type === "error" && event.clientId)
    markFailed(event.clientId, true);
  if (event.type === "chat.message" && event.clientId)
    dropUnsent(event.clientId);
});
useSocketStore.subscribe(({ open }) => {
  if (open) sendWaiting();
});
onSessionEnd(() => useOutbox.setState({ unsent: [], drafts: {} }));
