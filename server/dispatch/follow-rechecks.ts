import { isNull, lte, sql } from "drizzle-orm";
import { rechecks } from "@/drizzle/schema";
import { allInOrder, type Db } from "../db/database";
import { arg, constant, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { markDue } from "./due-work";
import { openOfferOf } from "./facts";
import { lockDispatch } from "./lock";
import { growingPages, readJob, readJobs, readProviders } from "./read-facts";
import { recheck } from "./rechecks";
import { reserveWaiting } from "./reservations";
import { whyUnfit } from "./rule";
import { contextOf, timetableFor, type Context } from "./timetable";
import { findUnoffered, findUnreserved } from "./waiting-nearby";

const RECHECKS_AT_ONCE = 50;
/** A provider holds two offers at most; the rest cover for bookings that find someone nearer. */
const BOOKINGS_PER_PROVIDER = 8;

const takeDue = prepared((db) =>
  db
    .delete(rechecks)
    .where(
      sql`id = any(array(
        select id from rechecks where due_at <= ${arg("now")} order by due_at, id limit ${constant(RECHECKS_AT_ONCE)}))`,
    )
    .returning(),
);

const takeUndated = prepared((db) =>
  db.delete(rechecks).where(isNull(rechecks.dueAt)).returning(),
);

/** Gives these providers' room to the waiting list, oldest first. Gives the bookings concerned. */
async function fillRoom(
  tx: Tx,
  context: Context,
  providerIds: string[],
): Promise<string[]> {
  const wanting: string[] = [];
  for (const ids of growingPages(await findUnreserved(context, providerIds))) {
    const jobs = await readJobs(tx.db, ids);
    let providers = await readProviders(tx.db, providerIds, jobs);
    for (const job of jobs) {
      const timetable = timetableFor(context, job);
      if (providers.every((one) => whyUnfit("reserve", one, job, timetable)))
        continue;
      wanting.push(job.id);
      if ((await markDue(tx, [job.id])).length === 0) continue;
      const locked = await readJob(tx.db, job.id);
      if (locked.status === "requested")
        await reserveWaiting(tx, context, locked);
      providers = await readProviders(tx.db, providerIds, jobs);
    }
  }
  return wanting;
}

/** Adds to `wanted` the first few of these bookings that could go to the provider, and says whether there may be more. */
async function pickBookings(
  context: Context,
  providerId: string,
  bookingIds: string[],
  wanted: Set<string>,
): Promise<boolean> {
  let fitCount = 0;
  for (const ids of growingPages(bookingIds.filter((id) => !wanted.has(id)))) {
    const jobs = (await readJobs(context.db, ids)).filter(
      (job) => !openOfferOf(job),
    );
    const [provider] = await readProviders(context.db, [providerId], jobs);
    if (!provider) return false;
    for (const job of jobs) {
      const reason = whyUnfit(
        "offer",
        provider,
        job,
        timetableFor(context, job),
      );
      // The search will find out whether a colleague can take the reservation.
      if (!reason || reason === "reserved") wanted.add(job.id);
      if (!reason && ++fitCount === BOOKINGS_PER_PROVIDER) return true;
    }
  }
  return false;
}

/** Marks due the bookings that a batch of rechecks concerns, and says whether it got anywhere. */
export async function followRechecks(tx: Tx): Promise<boolean> {
  const [, taken, context] = await allInOrder([
    lockDispatch(tx),
    takeDue(tx.db, { now: tx.now() }),
    contextOf(tx),
  ]);
  const changed = taken.flatMap(({ providerId: id, fromLat, fromLng }) =>
    id ? { id, lat: fromLat ?? undefined, lng: fromLng ?? undefined } : [],
  );
  const freedIds = changed
    .filter(({ lat }) => lat === undefined)
    .map(({ id }) => id);
  const heldBack = freedIds.length > 0 ? await takeUndated(tx.db) : [];

  const wanted = new Set([
    ...[...taken, ...heldBack].flatMap(({ bookingId }) => bookingId ?? []),
    ...(await fillRoom(tx, context, freedIds)),
  ]);
  const unfinishedIds: string[] = [];
  for (const { providerId, bookingIds } of await findUnoffered(
    context,
    changed,
  ))
    if (await pickBookings(context, providerId, bookingIds, wanted))
      unfinishedIds.push(providerId);

  const marked = await markDue(tx, [...wanted]);
  for (const id of marked) wanted.delete(id);
  await recheck(
    tx,
    { providerIds: unfinishedIds, bookingIds: [...wanted] },
    context.now,
  );
  return taken.length > 0 && (marked.length > 0 || wanted.size === 0);
}

/** For rechecks that cannot be followed. The sweep makes up for them. */
export async function dropDueRechecks(db: Db, now: number): Promise<void> {
  await db.delete(rechecks).where(lte(rechecks.dueAt, now));
}
