import { and, eq, isNotNull, isNull, lte, sql, type SQL } from "drizzle-orm";
import { bookings, isOpenOffer, type BookingRow } from "@/drizzle/schema";
import { isOverdue } from "../db/booking-filters";
import { allInOrder, type Db } from "../db/database";
import { arg, constant, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { found } from "../failure";
import { BY_PRIORITY } from "./narrowing";
import { AT_ONCE, recheck } from "./rechecks";

export const EXPIRIES_AT_ONCE = 200;
const NOW_SEARCHES_AT_ONCE = 150;
/** Few, since a Now booking waits for the batch under way. */
const SCHEDULED_SEARCHES_AT_ONCE = 25;
/** Any booking is among the most urgent before it expires, so a longer queue need not be swept whole. */
const SWEPT_AT_ONCE = 50;

const now = arg("now");
const isDue = lte(bookings.dueAt, now);
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export type DueWork = Record<
  "expiries" | "lapses" | "rechecks" | "searches",
  boolean
>;

// Asked ten times a second. A booking is due when it or its offer runs out, so mostly this reads one end of two indexes.
const selectDueWork = preparedSql<DueWork>(sql`
  with due as materialized (select coalesce(min(due_at) <= ${now}, false) as searches from bookings)
  select searches,
    searches and exists (select from bookings where ${isDue} and ${isOverdue(now)}) as expiries,
    searches and exists (select from offers where ${isOpenOffer} and expires_at <= ${now}) as lapses,
    (select coalesce(min(due_at) <= ${now}, false) from rechecks) as rechecks
  from due`);

export const findDueWork = async (db: Db, at: number): Promise<DueWork> =>
  found((await selectDueWork(db, { now: at }))[0]);

const selectExpired = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(and(isDue, isOverdue(now)))
    .orderBy(bookings.dueAt)
    .limit(EXPIRIES_AT_ONCE)
    .for("no key update", { skipLocked: true }),
);

export const lockExpired = (tx: Tx): Promise<BookingRow[]> =>
  selectExpired(tx.db, { now: tx.now() });

const mostUrgent = (kind: SQL, count: number) =>
  preparedSql<{ id: string }>(sql`
    select id from bookings
    where ${isDue} and ${kind} and expires_at > ${now} and id = coalesce(${arg("onlyId")}, id)
    order by ${BY_PRIORITY} limit ${constant(count)} for no key update skip locked`);

const BATCH_PARTS = [
  mostUrgent(isNull(bookings.scheduledFor), NOW_SEARCHES_AT_ONCE),
  mostUrgent(isNotNull(bookings.scheduledFor), SCHEDULED_SEARCHES_AT_ONCE),
];

/** Gives their ids, most urgent first. */
export async function lockDue(
  tx: Tx,
  onlyId: string | null,
): Promise<string[]> {
  const parts = await allInOrder(
    BATCH_PARTS.map((select) => select(tx.db, { now: tx.now(), onlyId })),
  );
  return idsOf(parts.flat());
}

const updateToDue = preparedSql<{ id: string }>(sql`
  with locked as (select id from bookings where id = any(${arg("ids")}) for no key update skip locked),
  marked as (
    update bookings set due_at = ${constant(AT_ONCE)}
    where id = any(array(select id from locked)) and due_at > ${constant(AT_ONCE)})
  select id from locked`);

/** Locks those of the bookings that nobody else has locked, makes the searching ones due, and gives the ids locked. */
export const markDue = async (tx: Tx, ids: string[]): Promise<string[]> =>
  ids.length === 0 ? [] : idsOf(await updateToDue(tx.db, { ids }));

const selectWaiting = preparedSql<{ id: string }>(sql`
  select id from bookings where waiting order by ${BY_PRIORITY} limit ${constant(SWEPT_AT_ONCE)}`);

/** Has the waiting bookings searched again, whether or not anything is known to have changed. */
export async function sweepWaiting(tx: Tx): Promise<void> {
  await recheck(tx, { bookingIds: idsOf(await selectWaiting(tx.db)) });
}

export type SearchState = Pick<
  BookingRow,
  "id" | "dueAt" | "waiting" | "warnedOfNoProvider"
>;

const updateStates = preparedSql(sql`
  update bookings set (due_at, waiting, warned_of_no_provider) = (
    select state.due_at, state.waiting, state.warned
    from unnest(${arg("ids")}::uuid[], ${arg("dueAts")}::bigint[], ${arg("waiting")}::boolean[], ${arg("warned")}::boolean[])
      state(id, due_at, waiting, warned)
    where state.id = bookings.id)
  where id = any(${arg("ids")})`);

export async function storeSearchStates(
  tx: Tx,
  states: SearchState[],
): Promise<void> {
  await updateStates(tx.db, {
    ids: idsOf(states),
    dueAts: states.map(({ dueAt }) => dueAt),
    waiting: states.map(({ waiting }) => waiting),
    warned: states.map(({ warnedOfNoProvider }) => warnedOfNoProvider),
  });
}

export async function setAside(
  db: Db,
  id: string,
  until: number,
): Promise<void> {
  await db
    .update(bookings)
    .set({ dueAt: sql`least(${until}, ${bookings.expiresAt})`, waiting: false })
    .where(and(eq(bookings.id, id), eq(bookings.status, "requested")));
}
