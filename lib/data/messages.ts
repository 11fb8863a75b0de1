import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE, queryClient, refresh } from "@/lib/query/client";
import { sendWhenConnected } from "@/lib/writes/outbox";
import type { Booking, ChatMessage } from "@/shared/contract";

const PAGE_SIZE = 200;

async function fetchThread(id: string): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [];
  let cursor: string | undefined;
  do {
    const page = await api("GET /bookings/:id/messages", {
      params: { id },
      query: { cursor, limit: PAGE_SIZE },
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

const threadQuery = (bookingId: string) =>
  queryOptions({
    ...KEPT_OFFLINE,
    queryKey: ["messages", bookingId],
    queryFn: () => fetchThread(bookingId),
  });

/** Every message of a booking, oldest first. */
export const useThread = (bookingId: string): UseQueryResult<ChatMessage[]> =>
  useQuery(threadQuery(bookingId));

/** Keeps a message that came by socket, so that it can be read after the signal has gone. */
export function storeMessage(message: ChatMessage): void {
  const { queryKey } = threadQuery(message.bookingId);
  const whole = queryClient.getQueryData(queryKey) !== undefined;
  // A fetch under way may have been answered before this message was stored.
  const overtaken = queryClient.isFetching({ queryKey }) > 0;
  queryClient.setQueryDefaults(["messages"], KEPT_OFFLINE);
  queryClient.setQueryData(queryKey, (known = []) =>
    known.some(({ id }) => id === message.id) ? known : [...known, message],
  );
  if (!whole || overtaken) void refresh(queryKey);
}

function dropThread(bookingId: string): void {
  const { queryKey } = threadQuery(bookingId);
  queryClient.removeQueries({ queryKey, type: "inactive" });
}

/** Leaves the device with the unread threads of these bookings, and with none whose chat has closed. */
export function keepThreadsOf(bookings: readonly Booking[]): void {
  for (const { id, replacesId, chatOpen, unreadMessages } of bookings) {
    if (replacesId) dropThread(replacesId);
    if (!chatOpen) dropThread(id);
    else if (unreadMessages > 0)
      void queryClient.prefetchQuery(threadQuery(id));
  }
}

export function markThreadRead(id: string, upToId: string): void {
  sendWhenConnected(
    `thread ${id} read`,
    "POST /bookings/:id/messages/read",
    { params: { id }, body: { upToId } },
    ["bookings", "notices"],
  );
}
