import { and, eq, gt, isNotNull } from "drizzle-orm";
import { bookings, providerProfiles } from "@/drizzle/schema";
import type { AffectedTime, HeldTime } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { spansCover } from "@/shared/hours";
import type { Role } from "@/shared/vocabulary";
import { isAssigned } from "../db/booking-filters";
import type { Db } from "../db/database";
import { offsetsBetween } from "../geo/zones";
import { readJobs, type BookedJob } from "./read-facts";
import { findReserved, type PassedOn } from "./reservations";
import { workingSpansOf, type Context } from "./timetable";

/** All that a provider learns of a booking from its reservation. */
const presentHeldTime = (job: BookedJob, now: number): HeldTime => ({
  at: toIso(job.jobAt),
  durationMinutes: job.durationMinutes,
  offsets: offsetsBetween(
    job.timeZone,
    Math.min(now, job.jobAt),
    Math.max(now, job.busyUntil),
  ),
});

export async function listHeldTimes(
  db: Db,
  providerId: string,
  now: number,
): Promise<HeldTime[]> {
  const jobs = await readJobs(db, await findReserved(db, now, providerId));
  return jobs
    .sort((a, b) => a.jobAt - b.jobAt)
    .map((job) => presentHeldTime(job, now));
}

export function presentAffected(
  job: BookedJob,
  outcome: AffectedTime["outcome"],
  viewer: { role: Role },
  now: number,
): AffectedTime {
  const accepted = job.providerId !== null;
  const maySee = accepted || viewer.role === "operator";
  return {
    ...presentHeldTime(job, now),
    accepted,
    outcome,
    ...(maySee && { bookingId: job.id, service: job.service }),
  };
}

export const presentPassedOn = (
  { job, covered }: PassedOn,
  viewer: { role: Role },
  now: number,
): AffectedTime =>
  presentAffected(job, covered ? "colleague" : "nobody", viewer, now);

/** The accepted jobs still to come, one provider's or everyone's, that their provider's hours do not cover. */
export async function findJobsOutsideHours(
  { db, firm, now }: Context,
  providerId?: string,
): Promise<string[]> {
  const { id, timeZone, jobAt: from, busyUntil: until } = bookings;
  const { workingHours, daysOff } = providerProfiles;
  const jobs = await db
    .select({
      id,
      timeZone,
      span: { from, until },
      own: { daysOff, workingHours },
    })
    .from(bookings)
    .innerJoin(
      providerProfiles,
      eq(providerProfiles.userId, bookings.providerId),
    )
    .where(
      and(
        isAssigned,
        isNotNull(bookings.scheduledFor),
        gt(until, now),
        providerId ? eq(bookings.providerId, providerId) : undefined,
      ),
    );
  return jobs
    .filter(
      (job) =>
        !spansCover(
          workingSpansOf(job.own, firm, job.timeZone, job.span),
          job.span,
        ),
    )
    .map((job) => job.id);
}
