import { api } from "@/lib/api";
import type { ChatMessage } from "@/shared/contract";

/** Every page, oldest first. */
export async function fetchThread(
  id: string,
  signal: AbortSignal,
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [];
  let cursor: string | undefined;
  do {
    const page = await api("GET /bookings/:id/messages", {
      params: { id },
      query: { cursor, limit: 200 },
      signal,
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}
