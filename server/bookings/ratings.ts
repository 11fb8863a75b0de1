import { ratings } from "@/drizzle/schema";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";

export async function insertRating(
  tx: Tx,
  rating: typeof ratings.$inferInsert,
): Promise<void> {
  const inserted = await tx.db
    .insert(ratings)
    .values(rating)
    .onConflictDoNothing()
    .returning();
  if (inserted.length === 0)
    throw new Failure(
      "invalid_transition",
      "This booking has been rated already.",
    );
}
