import { storeMessage } from "@/lib/data/messages";
import { refreshResources } from "@/lib/query/client";
import { createPersonalStore } from "@/lib/session/personal-store";
import { liveSocket, onServerEvent, useSocketStore } from "@/lib/socket";
import { useSessionStore } from "@/lib/stores/session";
import type { ServerEvent } from "@/shared/contract";

export type UnsentMessage = {
  clientId: string;
  senderId: string;
  bookingId: string;
  text: string;
  /** Refused by the server, so it waits for its sender rather than for a connection. */
  failed?: boolean;
};

/** A message stays here, over restarts too, until the server echoes it. Its `clientId` makes sending it again harmless. */
export const useChatStore = createPersonalStore<{
  unsent: UnsentMessage[];
  drafts: Record<string, string>;
}>("chat-outbox", { unsent: [], drafts: {} });

function transmit({ clientId, bookingId, text }: UnsentMessage): void {
  liveSocket.send({ type: "chat.send", clientId, bookingId, text });
}

function sendWaiting(): void {
  const { user } = useSessionStore.getState();
  for (const message of useChatStore.getState().unsent)
    if (!message.failed && message.senderId === user?.id) transmit(message);
}

function markFailed(clientId: string, failed: boolean): void {
  useChatStore.setState(({ unsent }) => ({
    unsent: unsent.map((message) =>
      message.clientId === clientId ? { ...message, failed } : message,
    ),
  }));
}

export function keepChatDraft(bookingId: string, text: string): void {
  useChatStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [bookingId]: text },
  }));
}

export function queueChatMessage(
  draft: Pick<UnsentMessage, "senderId" | "bookingId" | "text">,
): void {
  // Only has to differ from this sender's other messages in this thread.
  const message = { ...draft, clientId: Math.random().toString(36).slice(2) };
  useChatStore.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  keepChatDraft(draft.bookingId, "");
  transmit(message);
}

export function resendUnsent(message: UnsentMessage): void {
  markFailed(message.clientId, false);
  transmit(message);
}

export function dropUnsent(clientId: string): void {
  useChatStore.setState(({ unsent }) => ({
    unsent: unsent.filter((message) => message.clientId !== clientId),
  }));
}

function followEvent(event: ServerEvent): void {
  if (event.type === "error" && event.clientId) {
    markFailed(event.clientId, true);
    void refreshResources(["bookings"]);
  }
  if (event.type !== "chat.message") return;
  storeMessage(event);
  if (event.clientId) dropUnsent(event.clientId);
}

/** Keeps what arrives and sends what waits. Gives the way to stop. */
export function startChat(): () => void {
  const stops = [
    onServerEvent(followEvent),
    useSocketStore.subscribe(({ open }) => open && sendWaiting()),
  ];
  sendWaiting();
  return () => stops.forEach((stop) => stop());
}
