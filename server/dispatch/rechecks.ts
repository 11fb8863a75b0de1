import { sql } from "drizzle-orm";
import { rechecks } from "@/drizzle/schema";
import type { Point } from "@/shared/distance";
import { arg, argsFor, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

/** Due whatever the clock says, even after it is set back. */
export const AT_ONCE = 0;

const insertRechecks = preparedSql(sql`
  insert into rechecks (provider_id, booking_id, due_at)
  select unnest(${arg("providerIds")}::uuid[]), null::uuid, ${arg("dueAt")}::bigint
  union all
  select null, unnest(${arg("bookingIds")}::uuid[]), ${arg("dueAt")}`);

/** Tells the worker that these providers may have become free, and that these bookings need attending to. */
export async function recheck(
  tx: Tx,
  {
    providerIds = [],
    bookingIds = [],
  }: { providerIds?: string[]; bookingIds?: string[] },
  dueAt = AT_ONCE,
): Promise<void> {
  if (providerIds.length + bookingIds.length === 0) return;
  if (dueAt === AT_ONCE) tx.wakeWorker();
  await insertRechecks(tx.db, {
    providerIds: [...new Set(providerIds)],
    bookingIds,
    dueAt,
  });
}

const insertMove = prepared((db) =>
  db.insert(rechecks).values({
    ...argsFor(["providerId", "fromLat", "fromLng"]),
    dueAt: AT_ONCE,
  }),
);

/** Every provider reports each minute, so a mere move counts only for what was out of range before it. */
export async function recheckAfterMove(
  tx: Tx,
  providerId: string,
  from: Point,
): Promise<void> {
  await insertMove(tx.db, { providerId, fromLat: from.lat, fromLng: from.lng });
}

const insertUndated = preparedSql(sql`
  insert into rechecks (booking_id)
  select unnest(${arg("bookingIds")}::uuid[]) except select booking_id from rechecks where due_at is null`);

/** For bookings held back by a reservation, which any colleague, of any trade, might come to have room for. */
export async function recheckOnAnyChange(
  tx: Tx,
  bookingIds: string[],
): Promise<void> {
  if (bookingIds.length > 0) await insertUndated(tx.db, { bookingIds });
}
