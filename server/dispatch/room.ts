import { roundPin } from "@/shared/distance";
import type { UnfitReason } from "@/shared/unfit";
import type { Db } from "../db/database";
import {
  isReachable,
  reservationsInTheWay,
  type Job,
  type Provider,
} from "./facts";
import { providersIn, type Area } from "./nearby";
import { readJobs, readProviders, type BookedJob } from "./read-facts";
import { whyUnfit, type Timetable } from "./rule";
import { timetableFor, type Context } from "./timetable";

export type RoomOptions = {
  onlineOnly?: boolean;
  /** A booking whose reservation counts as released. */
  releasedId?: string | null;
  /** Gives up after the nearest few providers. */
  nearestOnly?: boolean;
};

function basesAround(job: Job): Area {
  const { serviceTypeId, busyFrom, busyUntil } = job;
  return { ...roundPin(job), kind: "base", serviceTypeId, busyFrom, busyUntil };
}

/** The first whom `providersWithRoom` would judge. */
export async function firstInLine(
  db: Db,
  job: Job,
): Promise<string | undefined> {
  for await (const [id] of providersIn(db, basesAround(job), true)) return id;
  return undefined;
}

/** Those who could be given the job's reservation, other than its holder, best first. */
export async function* providersWithRoom(
  context: Context,
  job: Job,
  { onlineOnly, releasedId, nearestOnly }: RoomOptions,
): AsyncGenerator<Provider> {
  const area = { ...basesAround(job), releasedId };
  const timetable = timetableFor(context, job);
  for await (const ids of providersIn(context.db, area, nearestOnly))
    for (const provider of await readProviders(context.db, ids, [job])) {
      if (provider.id === job.reservedWith) continue;
      if (onlineOnly && !isReachable(provider, context.now)) continue;
      const reservations = provider.reservations.filter(
        ({ bookingId }) => bookingId !== releasedId,
      );
      if (!whyUnfit("reserve", { ...provider, reservations }, job, timetable))
        yield provider;
    }
}

/** The bookings that would be left with nobody if the provider took the job. */
export async function strandedBy(
  context: Context,
  provider: Provider,
  job: Job,
  onlineOnly = false,
): Promise<BookedJob[]> {
  const displaced = await readJobs(
    context.db,
    reservationsInTheWay(provider, job, context.now).map(
      ({ bookingId }) => bookingId,
    ),
  );
  const stranded: BookedJob[] = [];
  for (const other of displaced) {
    // Expired, though the worker has yet to release its time.
    if (other.expiresAt <= context.now) continue;
    const colleagues = providersWithRoom(context, other, {
      onlineOnly,
      releasedId: job.id,
    });
    if ((await colleagues.next()).done) stranded.push(other);
  }
  return stranded;
}

/**
 * The rule, except that a reservation is not in the way if a colleague who is online has room for
 * it. Once an offer is made, a colleague who has gone offline since will do.
 */
export async function whyNotGiven(
  purpose: "offer" | "accept" | "claim" | "suggest",
  context: Context,
  provider: Provider,
  job: Job,
  timetable: Timetable = timetableFor(context, job),
): Promise<UnfitReason | undefined> {
  const reason = whyUnfit(purpose, provider, job, timetable);
  if (reason !== "reserved") return reason;
  const stranded = await strandedBy(
    context,
    provider,
    job,
    purpose !== "accept",
  );
  return stranded.length > 0 ? reason : undefined;
}
