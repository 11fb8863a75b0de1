import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  not,
  sql,
  type SQL,
} from "drizzle-orm";
import { v7 as timeOrderedUuid } from "uuid";
import { bookings, type BookingRow } from "@/drizzle/schema";
import {
  involves,
  isAssigned,
  isOpenAt,
  isOverdue,
  isStoredOpen,
} from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, argsFor, prepared, updateByIds } from "../db/prepared";
import type { Tx } from "../db/tx";
import { found } from "../failure";

type Field = keyof BookingRow;

const byId = eq(bookings.id, arg("id"));
const ofCustomer = eq(bookings.customerId, arg("customerId"));

const insertFields = (fields: Field[]) =>
  prepared((db) =>
    db
      .insert(bookings)
      .values(argsFor(fields))
      .returning({ reference: bookings.reference }),
  );
const FIELDS = Object.keys(getTableColumns(bookings)) as Field[];
const insertReplacement = insertFields(FIELDS);
const insertFirst = insertFields(
  FIELDS.filter((field) => field !== "reference"),
);
const selectRow = prepared((db) => db.select().from(bookings).where(byId));
const selectForUpdate = prepared((db) =>
  db.select().from(bookings).where(byId).for("no key update"),
);

/** Ids that rise with time land on the same few index pages, however long the history. */
export const newBookingId = (): string => timeOrderedUuid();

/** Gives its reference, which is new unless it has one. */
export async function insertBooking(
  tx: Tx,
  booking: Omit<BookingRow, "reference"> & {
    status: "requested";
    reference?: number;
  },
): Promise<number> {
  const insert = booking.reference ? insertReplacement : insertFirst;
  return found((await insert(tx.db, booking))[0]).reference;
}

export const findBooking = async (
  db: Db,
  id: string,
): Promise<BookingRow | undefined> => (await selectRow(db, { id }))[0];

export const lockBooking = async (
  tx: Tx,
  id: string,
): Promise<BookingRow | undefined> => (await selectForUpdate(tx.db, { id }))[0];

/** Anything but the status, which only `changeStatus` sets. */
export type BookingChanges = Partial<Omit<BookingRow, "status">> & {
  status?: never;
};

export const updateBookings: (
  db: Db,
  ids: string[],
  changes: BookingChanges,
) => Promise<void> = updateByIds(bookings);

const isOpenNow = not(isOverdue(arg("now")));
const countWhere = (condition: SQL | undefined) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

const confirmedWithKey = (db: Db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(ofCustomer, eq(bookings.idempotencyKey, arg("key"))));

const selectOpenTotals = prepared((db) =>
  db
    .select({
      count: countWhere(isOpenNow),
      nowCount: countWhere(and(isOpenNow, isNull(bookings.scheduledFor))),
      overdueCreditMinor:
        sql`coalesce(sum(${bookings.creditUsedMinor}) filter (where ${isOverdue(arg("now"))}), 0)`.mapWith(
          Number,
        ),
      confirmedId: sql<string | null>`${confirmedWithKey(db)}`,
    })
    .from(bookings)
    .where(and(ofCustomer, isStoredOpen)),
);

export type OpenTotals = {
  count: number;
  nowCount: number;
  /** Credit in expired bookings that the worker has yet to give back. */
  overdueCreditMinor: number;
};

/** With an idempotency key, it also finds the booking that this made, which spares Confirm a statement. */
export async function openTotalsOf(
  db: Db,
  customerId: string,
  now: number,
  key: string | null = null,
): Promise<OpenTotals & { confirmedId: string | null }> {
  return found((await selectOpenTotals(db, { customerId, now, key }))[0]);
}

const selectConfirmed = prepared(confirmedWithKey);

/** The booking that a customer's idempotency key made. */
export async function findConfirmedId(
  db: Db,
  customerId: string,
  key: string,
): Promise<string | undefined> {
  return (await selectConfirmed(db, { customerId, key }))[0]?.id;
}

/** `noWait` is for a caller that holds a later lock already: a clash then restarts its transaction. */
type LockOptions = { noWait?: true };

function lockWhere(
  tx: Tx,
  condition: SQL | undefined,
  { noWait }: LockOptions = {},
): Promise<BookingRow[]> {
  return tx.db
    .select()
    .from(bookings)
    .where(condition)
    .orderBy(bookings.id)
    .for("no key update", noWait ? { noWait } : {});
}

export const lockOverdueOfCustomer = (
  tx: Tx,
  customerId: string,
): Promise<BookingRow[]> =>
  lockWhere(
    tx,
    and(eq(bookings.customerId, customerId), isStoredOpen, isOverdue(tx.now())),
  );

export const lockOpenOfCustomer = (
  tx: Tx,
  customerId: string,
  options?: LockOptions,
): Promise<BookingRow[]> =>
  lockWhere(
    tx,
    and(eq(bookings.customerId, customerId), isOpenAt(tx.now())),
    options,
  );

export const lockJobsOfProvider = (
  tx: Tx,
  providerId: string,
  options?: LockOptions,
): Promise<BookingRow[]> =>
  lockWhere(tx, and(eq(bookings.providerId, providerId), isAssigned), options);

/** Those of the bookings that nobody else has locked. */
export const lockUnlocked = (tx: Tx, ids: string[]): Promise<BookingRow[]> =>
  tx.db
    .select()
    .from(bookings)
    .where(inArray(bookings.id, ids))
    .for("no key update", { skipLocked: true });

/** Every booking that the user has a part in. It comes before the user's own lock. */
export async function lockBookingsOf(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(involves(userId))
    .orderBy(bookings.id)
    .for("no key update");
}

export async function hasOpenBooking(
  db: Db,
  userId: string,
  now: number,
): Promise<boolean> {
  const asCustomer = and(eq(bookings.customerId, userId), isOpenAt(now));
  const asProvider = and(eq(bookings.providerId, userId), isAssigned);
  return (await db.$count(bookings, sql`${asCustomer} or ${asProvider}`)) > 0;
}

export async function hasStartedJob(
  db: Db,
  providerId: string,
): Promise<boolean> {
  return (
    (await db.$count(
      bookings,
      and(
        eq(bookings.providerId, providerId),
        isAssigned,
        ne(bookings.status, "accepted"),
      ),
    )) > 0
  );
}
