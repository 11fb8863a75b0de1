import { eq } from "drizzle-orm";
import { ratings } from "@/drizzle/schema";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import { raiseConcern } from "./concerns";
import { recordEvents, type Actor } from "./history";

const HIGHEST_LOW_RATING = 2;

/** Rates a locked booking. Gives false for a repeat of the stored rating. */
export async function storeRating(
  tx: Tx,
  by: Actor,
  rating: typeof ratings.$inferSelect,
): Promise<boolean> {
  const { bookingId, stars, comment } = rating;
  const [earlier] = await tx.db
    .select()
    .from(ratings)
    .where(eq(ratings.bookingId, bookingId));
  if (earlier?.stars === stars && earlier.comment === comment) return false;
  if (earlier)
    throw new Failure(
      "invalid_transition",
      "This booking has been rated already.",
    );

  await tx.db.insert(ratings).values(rating);
  await recordEvents(tx, [{ bookingId, kind: "rated", by }]);
  tx.withdrawNotices({ bookingId, kinds: ["completed"] });
  if (stars <= HIGHEST_LOW_RATING)
    await raiseConcern(tx, [bookingId], "low_rating");
  return true;
}
