import { createHmac, randomBytes } from "node:crypto";
import { and, eq, gt, lte } from "drizzle-orm";
import { formerNumbers, phoneHashKey } from "@/drizzle/schema";
import { DAY } from "@/shared/durations";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { found } from "../failure";

const KEPT_FOR = 30 * DAY;

export type FormerNumber = Pick<
  typeof formerNumbers.$inferSelect,
  "couponUses" | "referred" | "leftBy"
>;

/** Undefined until the first number is given up, which is when the key is made. */
async function hashOf(db: Db, phone: string): Promise<string | undefined> {
  const [stored] = await db.select().from(phoneHashKey);
  return (
    stored && createHmac("sha256", stored.key).update(phone).digest("base64url")
  );
}

export async function storeFormerNumber(
  tx: Tx,
  phone: string,
  former: FormerNumber,
): Promise<void> {
  await tx.db
    .insert(phoneHashKey)
    .values({ key: randomBytes(32).toString("base64url") })
    .onConflictDoNothing();
  const row = { ...former, leftAt: tx.now() };
  await tx.db
    .insert(formerNumbers)
    .values({ ...row, phoneHash: found(await hashOf(tx.db, phone)) })
    .onConflictDoUpdate({ target: formerNumbers.phoneHash, set: row });
}

/** Removes the record, since the account that takes the number carries it from here on. */
export async function takeFormerNumber(
  tx: Tx,
  phone: string,
): Promise<FormerNumber | undefined> {
  const phoneHash = await hashOf(tx.db, phone);
  if (!phoneHash) return undefined;
  const [former] = await tx.db
    .delete(formerNumbers)
    .where(
      and(
        eq(formerNumbers.phoneHash, phoneHash),
        gt(formerNumbers.leftAt, tx.now() - KEPT_FOR),
      ),
    )
    .returning();
  return former;
}

/** So that no hash leads to an erased account's bookings. */
export async function unlinkFormerNumbers(
  tx: Tx,
  userId: string,
): Promise<void> {
  await tx.db
    .update(formerNumbers)
    .set({ leftBy: null })
    .where(eq(formerNumbers.leftBy, userId));
}

export async function forgetOldNumbers(db: Db, now: number): Promise<void> {
  await db
    .delete(formerNumbers)
    .where(lte(formerNumbers.leftAt, now - KEPT_FOR));
}
