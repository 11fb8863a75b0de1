import { and, eq, getTableColumns, ne, sql } from "drizzle-orm";
import { v7 as timeOrderedUuid } from "uuid";
import { bookings, type BookingRow } from "@/drizzle/schema";
import {
  isAssigned,
  isOpenAt,
  isOverdue,
  isStoredOpen,
} from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, argsFor, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";

type Field = keyof BookingRow;

const byId = eq(bookings.id, arg("id"));
const ofCustomer = eq(bookings.customerId, arg("customerId"));

const insertRow = prepared((db) =>
  db
    .insert(bookings)
    .values(argsFor(Object.keys(getTableColumns(bookings)) as Field[])),
);
const selectRow = prepared((db) => db.select().from(bookings).where(byId));
const selectForUpdate = prepared((db) =>
  db.select().from(bookings).where(byId).for("no key update"),
);

/** Ids that rise with time land on the same few index pages, however long the history. */
export const newBookingId = (): string => timeOrderedUuid();

export async function insertBooking(
  tx: Tx,
  booking: BookingRow,
): Promise<void> {
  await insertRow(tx.db, booking);
}

export const findBooking = async (
  db: Db,
  id: string,
): Promise<BookingRow | undefined> => (await selectRow(db, { id }))[0];

export const lockBooking = async (
  tx: Tx,
  id: string,
): Promise<BookingRow | undefined> => (await selectForUpdate(tx.db, { id }))[0];

const updates = new Map<
  string,
  (db: Db, values: Record<string, unknown>) => Promise<unknown>
>();

/** For anything but the status, which only `changeStatus` may set. */
export async function updateBookings(
  db: Db,
  ids: string[],
  changes: Partial<BookingRow>,
): Promise<void> {
  const fields = Object.keys(changes) as Field[];
  let update = updates.get(fields.join());
  if (!update) {
    update = prepared((on) =>
      on
        .update(bookings)
        .set(argsFor(fields))
        .where(isAnyOf(bookings.id, "ids")),
    );
    updates.set(fields.join(), update);
  }
  await update(db, { ...changes, ids });
}

const selectStanding = prepared((db) =>
  db
    .select({
      confirmedId: sql<string | null>`(${db
        .select({ id: bookings.id })
        .from(bookings)
        .where(and(ofCustomer, eq(bookings.idempotencyKey, arg("key"))))})`,
      openCount:
        sql`count(*) filter (where not ${isOverdue(arg("now"))})`.mapWith(
          Number,
        ),
      overdueCreditMinor:
        sql`coalesce(sum(${bookings.creditUsedMinor}) filter (where ${isOverdue(arg("now"))}), 0)`.mapWith(
          Number,
        ),
    })
    .from(bookings)
    .where(and(ofCustomer, isStoredOpen)),
);

export type CustomerStanding = {
  /** The booking that the idempotency key made. */
  confirmedId: string | null;
  openCount: number;
  /** Credit in expired bookings that the worker has yet to give back. */
  overdueCreditMinor: number;
};

export async function customerStanding(
  db: Db,
  customerId: string,
  key: string | null,
  now: number,
): Promise<CustomerStanding> {
  const [standing] = await selectStanding(db, { customerId, key, now });
  return standing ?? { confirmedId: null, openCount: 0, overdueCreditMinor: 0 };
}

export function lockOverdueOfCustomer(
  tx: Tx,
  customerId: string,
): Promise<BookingRow[]> {
  return tx.db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.customerId, customerId),
        isStoredOpen,
        isOverdue(tx.now()),
      ),
    )
    .for("no key update");
}

export function lockJobsOfProvider(
  tx: Tx,
  providerId: string,
): Promise<BookingRow[]> {
  return tx.db
    .select()
    .from(bookings)
    .where(and(eq(bookings.providerId, providerId), isAssigned))
    .orderBy(bookings.jobAt)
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
