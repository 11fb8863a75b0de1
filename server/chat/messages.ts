import { randomUUID } from "node:crypto";
import { and, eq, gt, lte, ne, not } from "drizzle-orm";
import { messages } from "@/drizzle/schema";
import type { ChatMessage } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Db } from "../db/database";
import {
  cursorParts,
  mapPage,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";
import type { Tx } from "../db/tx";

export type Draft = {
  bookingId: string;
  senderId: string;
  text: string;
  clientId: string | null;
};

const THREAD_PAGE_SIZE = 200;

function present({
  id,
  bookingId,
  senderId,
  text,
  sentAt,
  clientId,
}: Omit<typeof messages.$inferSelect, "position" | "read">): ChatMessage {
  return {
    id,
    bookingId,
    senderId,
    text,
    sentAt: toIso(sentAt),
    clientId: clientId ?? undefined,
  };
}

export async function findSentMessage(
  db: Db,
  { bookingId, senderId, clientId }: Draft,
): Promise<ChatMessage | undefined> {
  if (clientId === null) return undefined;
  const [row] = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.bookingId, bookingId),
        eq(messages.senderId, senderId),
        eq(messages.clientId, clientId),
      ),
    );
  return row && present(row);
}

export async function insertMessage(
  tx: Tx,
  draft: Draft,
): Promise<ChatMessage> {
  const row = { ...draft, id: randomUUID(), sentAt: tx.now() };
  await tx.db.insert(messages).values(row);
  return present(row);
}

export async function listMessages(
  db: Db,
  bookingId: string,
  request: PageRequest,
): Promise<Page<ChatMessage>> {
  const page = await readPage(
    { limit: THREAD_PAGE_SIZE, ...request },
    cursorParts.number,
    (after = 0, limit) =>
      db
        .select()
        .from(messages)
        .where(
          and(eq(messages.bookingId, bookingId), gt(messages.position, after)),
        )
        .orderBy(messages.position)
        .limit(limit),
    ({ position }) => position,
  );
  return mapPage(page, present);
}

/** Marks what the other side sent, up to a message or altogether. Gives how many stay unread. */
export async function markRead(
  tx: Tx,
  bookingId: string,
  readerId: string,
  upToId: string | undefined,
): Promise<number> {
  const unread = and(
    eq(messages.bookingId, bookingId),
    ne(messages.senderId, readerId),
    not(messages.read),
  );
  const shown = upToId
    ? lte(
        messages.position,
        tx.db
          .select({ position: messages.position })
          .from(messages)
          .where(eq(messages.id, upToId)),
      )
    : undefined;
  await tx.db.update(messages).set({ read: true }).where(and(unread, shown));
  return tx.db.$count(messages, unread);
}
