import { and, sql } from "drizzle-orm";
import { concerns } from "@/drizzle/schema";
import type { Concern } from "@/shared/vocabulary";
import { arg, isAnyOf, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

/* What operators are told needs their attention. Each rings once, and its notice goes with it. */

const insertNew = preparedSql<{ bookingId: string; operatorIds: string[] }>(sql`
  insert into concerns (booking_id, concern)
  select unnest(${arg("bookingIds")}::uuid[]), ${arg("concern")}
  on conflict do nothing
  returning booking_id as "bookingId",
    array(select id from users where role = 'operator' and blocked_at is null) as "operatorIds"`);

export async function raiseConcern(
  tx: Tx,
  bookingIds: string[],
  concern: Concern,
): Promise<void> {
  for (const { bookingId, operatorIds } of await insertNew(tx.db, {
    bookingIds,
    concern,
  })) {
    for (const userId of operatorIds)
      tx.notify({ userId, kind: "needs_attention", bookingId, concern });
    tx.announceChange("operators", "bookings", "diary");
  }
}

function withdrawAlerts(
  tx: Tx,
  ended: { bookingId: string; concern: Concern }[],
): void {
  for (const { bookingId, concern } of ended) {
    tx.withdrawNotices({ bookingId, concern, kinds: ["needs_attention"] });
    tx.announceChange("operators", "bookings", "diary");
  }
}

const deleteRows = prepared((db) =>
  db
    .delete(concerns)
    .where(
      and(
        isAnyOf(concerns.bookingId, "bookingIds"),
        isAnyOf(concerns.concern, "ended"),
      ),
    )
    .returning(),
);

export async function clearConcerns(
  tx: Tx,
  bookingIds: string[],
  ended: readonly Concern[],
): Promise<void> {
  if (ended.length > 0)
    withdrawAlerts(tx, await deleteRows(tx.db, { bookingIds, ended }));
}

/** For concerns whose cause goes on. Each stays off the list until that ends. */
export async function hideConcerns(
  tx: Tx,
  bookingId: string,
  hidden: Concern[],
): Promise<void> {
  if (hidden.length === 0) return;
  const rows = hidden.map((concern) => ({
    bookingId,
    concern,
    dealtWith: true,
  }));
  await tx.db
    .insert(concerns)
    .values(rows)
    .onConflictDoUpdate({
      target: [concerns.bookingId, concerns.concern],
      set: { dealtWith: true },
    });
  withdrawAlerts(tx, rows);
}
