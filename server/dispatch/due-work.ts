import { and, eq, lte, sql } from "drizzle-orm";
import { bookings, serviceTypes, type BookingRow } from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import { serviceLabel } from "../bookings/details";
import { isOverdue } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { byPriority, now } from "./offerable";

const EXPIRIES_AT_ONCE = 200;
const LOOKS_AT_ONCE = 10;
/** Any number that no other advisory lock here uses. */
const WORKER_LOCK = 7_240_001;

export type DueWork = {
  expiries: boolean;
  lapses: boolean;
  nudges: boolean;
  looks: boolean;
};

const isDue = lte(bookings.dueAt, arg("now"));

// min() reads one end of an index, where a plan for "exists" may choose to scan the table.
const selectDueWork = preparedSql<DueWork>(sql`
  select
    exists (select from (select status, expires_at from bookings where due_at <= ${now} order by due_at) bookings where ${isOverdue(arg("now"))}) as expiries,
    coalesce((select min(expires_at) from offers where outcome is null) <= ${now}, false) as lapses,
    coalesce((select min(due_at) from nudges) <= ${now}, false) as nudges,
    coalesce((select min(due_at) from bookings) <= ${now}, false) as looks`);

export async function findDueWork(
  db: Db,
  at: number,
): Promise<DueWork | undefined> {
  return (await selectDueWork(db, { now: at }))[0];
}

const takeLock = preparedSql(
  sql.raw(`select pg_advisory_xact_lock(${WORKER_LOCK})`),
);

/** Servers take turns at due work. Side by side, they could serve two bookings out of order. */
export async function takeWorkerTurn(tx: Tx): Promise<void> {
  await takeLock(tx.db);
}

const selectExpired = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(and(isDue, isOverdue(arg("now"))))
    .orderBy(bookings.dueAt)
    .limit(EXPIRIES_AT_ONCE)
    .for("no key update", { skipLocked: true }),
);

export const lockExpired = (tx: Tx): Promise<BookingRow[]> =>
  selectExpired(tx.db, { now: tx.now() });

const selectDue = prepared((db) =>
  db
    .select({ booking: bookings, service: serviceLabel })
    .from(bookings)
    .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .where(isDue)
    .orderBy(byPriority("bookings"))
    .limit(LOOKS_AT_ONCE)
    .for("no key update", { of: bookings, skipLocked: true }),
);

export const lockDue = (
  tx: Tx,
): Promise<{ booking: BookingRow; service: ServiceLabel }[]> =>
  selectDue(tx.db, { now: tx.now() });
