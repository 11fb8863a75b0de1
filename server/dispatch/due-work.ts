import { and, eq, lte, sql } from "drizzle-orm";
import {
  bookings,
  openOffer,
  serviceTypes,
  type BookingRow,
} from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import { serviceLabel } from "../bookings/details";
import { isOverdue } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { byPriority, now } from "./offerable";

const EXPIRIES_AT_ONCE = 200;
const LOOKS_AT_ONCE = 25;
/** Any number that no other advisory lock here uses. */
const WORKER_LOCK = 7_240_001;

type Work = "lapses" | "nudges" | "looks";

const isDue = lte(bookings.dueAt, arg("now"));

// Asked ten times a second, so it has no values to plan for, and reads one end of each index.
const selectEarliest = preparedSql<Record<Work, number | null>>(sql`
  select
    (select min(expires_at) from offers where ${openOffer.byExpiry})::float8 as lapses,
    (select min(due_at) from nudges)::float8 as nudges,
    (select min(due_at) from bookings)::float8 as looks`);

export async function findDueWork(
  db: Db,
  at: number,
): Promise<Record<Work, boolean>> {
  const [earliest] = await selectEarliest(db);
  const has = (work: Work) => (earliest?.[work] ?? Infinity) <= at;
  return { lapses: has("lapses"), nudges: has("nudges"), looks: has("looks") };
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

// Apart from the lock, under which every due row would be sorted whole.
const mostUrgent = sql`select id from bookings due where due_at <= ${now}
  order by ${byPriority("due")} limit ${sql.raw(String(LOOKS_AT_ONCE))}`;

const selectDue = prepared((db) =>
  db
    .select({ booking: bookings, service: serviceLabel })
    .from(bookings)
    .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .where(and(isDue, sql`${bookings.id} = any(array(${mostUrgent}))`))
    .orderBy(byPriority("bookings"))
    .for("no key update", { of: bookings, skipLocked: true }),
);

export const lockDue = (
  tx: Tx,
): Promise<{ booking: BookingRow; service: ServiceLabel }[]> =>
  selectDue(tx.db, { now: tx.now() });
