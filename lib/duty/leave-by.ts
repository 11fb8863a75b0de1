import { bookingTime } from "@/lib/format/booking-time";
import { createPersonalStore } from "@/lib/session/personal-store";
import type { Booking, Offer } from "@/shared/contract";
import { greatCircleKm, type Point } from "@/shared/distance";
import { HOUR } from "@/shared/durations";
import { leaveBy } from "@/shared/journeys";

const REMEMBERED = 50;
/** After a longer wait than this, a provider is taken to set out from their base. */
const SAME_SHIFT = 8 * HOUR;

type Journeys = {
  /** The distance on each accepted offer. */
  kmByJob: Record<string, number>;
  /** The distance from the job before, which is still wanted when that one has ended. */
  kmFromJobBefore: Record<string, number>;
  base?: Point;
};

/** Where each trip will start. A live position would move the reminder, and could ring it twice. */
export const useJourneys = createPersonalStore<Journeys>("job-distances", {
  kmByJob: {},
  kmFromJobBefore: {},
});

const latestOf = (distances: Record<string, number>) =>
  Object.fromEntries(Object.entries(distances).slice(-REMEMBERED));

export function noteOfferDistance({
  bookingId,
  distanceKm,
}: Pick<Offer, "bookingId" | "distanceKm">): void {
  useJourneys.setState(({ kmByJob }) => ({
    kmByJob: latestOf({ ...kmByJob, [bookingId]: distanceKm }),
  }));
}

/** Takes the upcoming jobs, soonest first. */
export function noteJobsAhead(jobs: readonly Booking[], base?: Point): void {
  const distances = { ...useJourneys.getState().kmFromJobBefore };
  jobs.forEach((job, index) => {
    const before = jobs[index - 1];
    if (!before?.address || !job.address) return;
    if (bookingTime(job) - bookingTime(before) <= SAME_SHIFT)
      distances[job.id] = greatCircleKm(before.address, job.address);
  });
  useJourneys.setState({ kmFromJobBefore: latestOf(distances), base });
}

function journeyKm(job: Booking, journeys: Journeys): number {
  const { id, address, acceptedAt = job.createdAt } = job;
  const fromOffer = journeys.kmByJob[id];
  const fromBase =
    journeys.base && address
      ? greatCircleKm(journeys.base, address)
      : undefined;
  const sameShift = bookingTime(job) - Date.parse(acceptedAt) <= SAME_SHIFT;
  const km = sameShift ? (fromOffer ?? fromBase) : (fromBase ?? fromOffer);
  return journeys.kmFromJobBefore[id] ?? km ?? 0;
}

/** For a scheduled job that has not been started. It leaves the gap that keeps two jobs from clashing. */
export function leaveForJob(
  job: Booking,
  journeys: Journeys,
): number | undefined {
  if (job.status !== "accepted" || !job.scheduledFor) return undefined;
  return leaveBy(Date.parse(job.scheduledFor), journeyKm(job, journeys));
}
