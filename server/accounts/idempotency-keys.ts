import { and, eq, lte } from "drizzle-orm";
import { idempotencyKeys } from "@/drizzle/schema";
import { DAY } from "@/shared/durations";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";

const KEPT_FOR = DAY;

type KeyRow = typeof idempotencyKeys.$inferSelect;
export type KeyedRequest = Pick<KeyRow, "userId" | "keyHash">;

const isKey = ({ userId, keyHash }: KeyedRequest) =>
  and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash));

export async function findUsedKey(
  db: Db,
  request: KeyedRequest,
): Promise<KeyRow | undefined> {
  const [row] = await db.select().from(idempotencyKeys).where(isKey(request));
  return row;
}

/** False if the key has been used. It waits for a copy of the request that is still under way. */
export async function takeKey(tx: Tx, request: KeyedRequest): Promise<boolean> {
  const taken = await tx.db
    .insert(idempotencyKeys)
    .values({ ...request, createdAt: tx.now() })
    .onConflictDoNothing()
    .returning({ keyHash: idempotencyKeys.keyHash });
  return taken.length > 0;
}

export async function storeReply(
  tx: Tx,
  request: KeyedRequest,
  reply: unknown,
): Promise<void> {
  await tx.db
    .update(idempotencyKeys)
    .set({ reply: reply ?? null })
    .where(isKey(request));
}

export async function eraseReplies(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}

export async function forgetOldKeys(db: Db, now: number): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(lte(idempotencyKeys.createdAt, now - KEPT_FOR));
}
