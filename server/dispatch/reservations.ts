import { and, eq, gt } from "drizzle-orm";
import { bookings, reservations } from "@/drizzle/schema";
import { roundPin } from "@/shared/distance";
import {
  reportReservationLost,
  reportReserved,
} from "../bookings/reservation-news";
import { allInOrder, type Db } from "../db/database";
import { arg, argsFor, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { lockProfile } from "../providers/profiles";
import type { Job } from "./facts";
import {
  growingPages,
  readJobs,
  readProviders,
  type BookedJob,
} from "./read-facts";
import { recheck } from "./rechecks";
import { firstInLine, providersWithRoom, type RoomOptions } from "./room";
import { whyUnfit } from "./rule";
import { contextOf, timetableFor, type Context } from "./timetable";

type StoredJob = Job & { id: string };

const insertReservation = prepared((db) =>
  db
    .insert(reservations)
    .values(
      argsFor([
        "bookingId",
        "providerId",
        "busyFrom",
        "busyUntil",
        "lat",
        "lng",
      ]),
    )
    .returning({ id: reservations.bookingId }),
);

// In place, since its booking is not locked: if that has ended meanwhile, there is no row to move.
const moveReservation = prepared((db) =>
  db
    .update(reservations)
    .set(argsFor(["providerId"]))
    .where(eq(reservations.bookingId, arg("bookingId")))
    .returning({ id: reservations.bookingId }),
);

const deleteReservations = prepared((db) =>
  db
    .delete(reservations)
    .where(isAnyOf(reservations.bookingId, "bookingIds"))
    .returning({ providerId: reservations.providerId }),
);

function announceDiaries(tx: Tx, providerIds: string[]): void {
  for (const userId of providerIds)
    tx.announceChange({ userId }, "reservations");
  if (providerIds.length > 0)
    tx.announceChange("operators", "bookings", "diary");
}

async function timeFreed(tx: Tx, providerIds: string[]): Promise<void> {
  announceDiaries(tx, providerIds);
  await recheck(tx, { providerIds });
}

/**
 * Judges the provider again under their lock, and holds their time if they still have room. If not,
 * the savepoint gives the lock back, so that a Confirm never waits for one provider while holding another.
 */
async function holdTime(
  tx: Tx,
  job: StoredJob,
  providerId: string,
): Promise<boolean> {
  await allInOrder([
    tx.db.$client.query("savepoint before_lock"),
    lockProfile(tx, providerId),
  ]);
  const [[provider], context] = await allInOrder([
    readProviders(tx.db, [providerId], [job]),
    contextOf(tx),
  ]);
  if (
    !provider ||
    whyUnfit("reserve", provider, job, timetableFor(context, job))
  ) {
    await tx.db.$client.query("rollback to before_lock; release before_lock");
    return false;
  }
  const { id: bookingId, busyFrom, busyUntil, reservedWith } = job;
  const store = reservedWith ? moveReservation : insertReservation;
  await allInOrder([
    tx.db.$client.query("release before_lock"),
    store(tx.db, {
      bookingId,
      providerId,
      busyFrom,
      busyUntil,
      ...roundPin(job),
    }),
    // Accepting an offer that they hold might now strand this.
    recheck(tx, {
      bookingIds: provider.openOffers.map((offer) => offer.bookingId),
    }),
  ]);
  announceDiaries(tx, [providerId]);
  if (reservedWith) await timeFreed(tx, [reservedWith]);
  return true;
}

/** Gives the job's reservation to the best provider who has room, and gives their id. */
export async function reserve(
  tx: Tx,
  context: Context,
  job: StoredJob,
  options: RoomOptions = {},
): Promise<string | null> {
  for await (const { id } of providersWithRoom(context, job, options))
    if (await holdTime(tx, job, id)) return id;
  return null;
}

/** The best provider usually has room, and then need not be read before being locked. */
export async function reserveFirstInLine(
  tx: Tx,
  job: StoredJob,
): Promise<boolean> {
  const providerId = await firstInLine(tx.db, job);
  return providerId !== undefined && holdTime(tx, job, providerId);
}

/** As `reserve`, for a locked booking on the waiting list, whose customer is told. */
export async function reserveWaiting(
  tx: Tx,
  context: Context,
  job: BookedJob,
): Promise<string | null> {
  const providerId = await reserve(tx, context, job);
  if (providerId) await reportReserved(tx, job, providerId);
  return providerId;
}

/** Says how many there were. */
export async function releaseReservations(
  tx: Tx,
  bookingIds: string[],
): Promise<number> {
  const released = await deleteReservations(tx.db, { bookingIds });
  await timeFreed(
    tx,
    released.map(({ providerId }) => providerId),
  );
  return released.length;
}

/** Passes a reservation to a colleague, one who is online if there is any, or reports it lost. */
export async function passOn(
  tx: Tx,
  context: Context,
  job: BookedJob,
): Promise<string | null> {
  const colleagueId =
    (await reserve(tx, context, job, { onlineOnly: true })) ??
    (await reserve(tx, context, job));
  if (!colleagueId && (await releaseReservations(tx, [job.id])) > 0)
    await reportReservationLost(tx, job);
  return colleagueId;
}

export type PassedOn = { job: BookedJob; covered: boolean };

/** Under the dispatch lock, passes on those of these reservations that their providers cannot keep. */
export async function reviewReservations(
  tx: Tx,
  bookingIds: string[],
): Promise<PassedOn[]> {
  const passedOn: PassedOn[] = [];
  for (const ids of growingPages(bookingIds)) {
    const context = await contextOf(tx);
    const jobs = (await readJobs(tx.db, ids)).filter(
      ({ expiresAt }) => expiresAt > context.now,
    );
    const holders = await readProviders(
      tx.db,
      jobs.flatMap(({ reservedWith }) => reservedWith ?? []),
      jobs,
    );
    const changedIds: string[] = [];
    for (const job of jobs) {
      const holder = holders.find(({ id }) => id === job.reservedWith);
      const mustMove =
        holder && whyUnfit("keep", holder, job, timetableFor(context, job));
      if (mustMove)
        passedOn.push({
          job,
          covered: (await passOn(tx, context, job)) !== null,
        });
      // Once offers are open, its deadlines follow its holder's hours.
      if (mustMove || job.offersOpenAt <= context.now) changedIds.push(job.id);
    }
    await recheck(tx, { bookingIds: changedIds });
  }
  return passedOn;
}

/** The bookings reserved with one provider, or with anyone, oldest first. */
export async function findReserved(
  db: Db,
  now: number,
  providerId?: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: bookings.id })
    .from(reservations)
    .innerJoin(bookings, eq(bookings.id, reservations.bookingId))
    .where(
      and(
        gt(bookings.expiresAt, now),
        providerId ? eq(reservations.providerId, providerId) : undefined,
      ),
    )
    .orderBy(bookings.reference);
  return rows.map(({ id }) => id);
}

export const reviewDiaries = async (
  tx: Tx,
  providerId?: string,
): Promise<PassedOn[]> =>
  reviewReservations(tx, await findReserved(tx.db, tx.now(), providerId));
