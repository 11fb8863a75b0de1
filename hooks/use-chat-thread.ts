import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useOutbox, type UnsentMessage } from "@/lib/chat/outbox";
import { fetchThread } from "@/lib/chat/thread";
import { queryClient, refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { ChatMessage } from "@/shared/contract";
import { useServerEvent } from "./use-server-event";

/** The stored messages, kept live, and those of the user's that the server does not have yet. */
export function useChatThread(bookingId: string): {
  thread: UseQueryResult<ChatMessage[]>;
  unsent: UnsentMessage[];
} {
  const queryKey = queryKeys.messages(bookingId);
  const thread = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchThread(bookingId, signal),
  });

  useServerEvent("chat.message", (message) => {
    if (message.bookingId !== bookingId) return;
    queryClient.setQueryData<ChatMessage[]>(queryKey, (known) =>
      !known || known.some(({ id }) => id === message.id)
        ? known
        : [...known, message],
    );
    // A fetch under way may have been answered before this message was stored.
    if (!thread.data || queryClient.isFetching({ queryKey }))
      void refresh(queryKey);
  });
  useServerEvent("error", (refusal) => {
    if (refusal.bookingId === bookingId)
      void refresh(queryKeys.booking(bookingId));
  });

  const unsent = useOutbox((outbox) => outbox.unsent).filter(
    (message) =>
      message.bookingId === bookingId &&
      !thread.data?.some(({ clientId }) => clientId === message.clientId),
  );
  return { thread, unsent };
}
