import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { bookings, callers, users } from "@/drizzle/schema";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";

/** Any number that no other advisory lock here uses. */
const CALLER_LOCKS = 7_240_101;

/** Lines up operators who take the same number, which may have no row to lock yet. */
export async function lockCallerNumber(tx: Tx, phone: string): Promise<void> {
  await tx.db.execute(
    sql`select pg_advisory_xact_lock(${CALLER_LOCKS}, hashtext(${phone}))`,
  );
}

export async function findCaller(
  db: Db,
  phone: string,
): Promise<{ id: string; name: string } | undefined> {
  const [caller] = await db
    .select({ id: users.id, name: users.name })
    .from(callers)
    .innerJoin(users, eq(users.id, callers.userId))
    .where(eq(callers.phone, phone));
  return caller;
}

/** Null once erased, and undefined for anyone who never was a caller. */
export async function callerNumber(
  db: Db,
  userId: string,
): Promise<string | null | undefined> {
  return (await db.select().from(callers).where(eq(callers.userId, userId)))[0]
    ?.phone;
}

/** Gives the new caller's id. */
export async function insertCaller(
  tx: Tx,
  name: string,
  phone: string,
): Promise<string> {
  const id = randomUUID();
  await tx.db.insert(users).values({
    id,
    role: "customer",
    name,
    language: "en",
    createdAt: tx.now(),
  });
  await tx.db.insert(callers).values({ userId: id, phone });
  return id;
}

export async function forgetCallerNumber(
  tx: Tx,
  userId: string,
): Promise<void> {
  await tx.db
    .update(callers)
    .set({ phone: null })
    .where(eq(callers.userId, userId));
}

/** An operator's idempotency key holds whichever caller it is sent with. */
export const callerKey = (operatorId: string, key: string): string =>
  `${operatorId} ${key}`;

export async function findConfirmedForCaller(
  db: Db,
  operatorId: string,
  key: string,
): Promise<string | undefined> {
  const [booking] = await db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(callers, eq(callers.userId, bookings.customerId))
    .where(eq(bookings.idempotencyKey, callerKey(operatorId, key)));
  return booking?.id;
}
