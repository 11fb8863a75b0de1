import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useChatStore, type UnsentMessage } from "@/lib/chat/unsent";
import { markThreadRead, useThread } from "@/lib/data/messages";
import { useSessionStore } from "@/lib/stores/session";
import type { ChatMessage } from "@/shared/contract";
import { useInView } from "./use-in-view";

/** The stored messages, which count as read once in view, and those of the user's that the server does not have yet. */
export function useChatThread(bookingId: string): {
  thread: UseQueryResult<ChatMessage[]>;
  unsent: UnsentMessage[];
} {
  const thread = useThread(bookingId);
  const userId = useSessionStore(({ user }) => user?.id);
  const inView = useInView();
  const lastReceivedId = thread.data?.findLast(
    ({ senderId }) => senderId !== userId,
  )?.id;

  useEffect(() => {
    if (inView && lastReceivedId) markThreadRead(bookingId, lastReceivedId);
  }, [inView, bookingId, lastReceivedId]);

  const unsent = useChatStore((chat) => chat.unsent).filter(
    (message) =>
      message.bookingId === bookingId &&
      !thread.data?.some(({ clientId }) => clientId === message.clientId),
  );
  return { thread, unsent };
}
