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
  /** The job that each follows, which still counts once it is done. */
  jobBefore: Record<string, { id: string; km: number }>;
  base?: Point;
};

/** Where each trip will start. A live position would move the reminder, and could ring it twice. */
export const useJourneys = createPersonalStore<Journeys>("job-distances", {
  kmByJob: {},
  jobBefore: {},
});

export function noteOfferDistance({
  bookingId,
  distanceKm,
}: Pick<Offer, "bookingId" | "distanceKm">): void {
  useJourneys.setState(({ kmByJob }) => ({
    kmByJob: Object.fromEntries([
      ...Object.entries(kmByJob).slice(-REMEMBERED),
      [bookingId, distanceKm],
    ]),
  }));
}

/** The upcoming jobs are soonest first. */
export function noteJobs(
  upcoming: readonly Booking[],
  past: readonly Booking[],
  base?: Point,
): void {
  const wasCancelled = (id: string) =>
    past.some((job) => job.id === id && job.status === "cancelled");
  const jobBefore: Journeys["jobBefore"] = {};
  upcoming.forEach((job, index) => {
    const before = upcoming[index - 1];
    const known = useJourneys.getState().jobBefore[job.id];
    if (
      before?.address &&
      job.address &&
      bookingTime(job) - bookingTime(before) <= SAME_SHIFT
    )
      jobBefore[job.id] = {
        id: before.id,
        km: greatCircleKm(before.address, job.address),
      };
    else if (known && !wasCancelled(known.id)) jobBefore[job.id] = known;
  });
  useJourneys.setState({ jobBefore, base });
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
  return journeys.jobBefore[id]?.km ?? km ?? 0;
}

/** For a scheduled job that has not been started. It leaves the gap that keeps two jobs from clashing. */
export function leaveForJob(
  job: Booking,
  journeys: Journeys,
): number | undefined {
  if (job.status !== "accepted" || !job.scheduledFor) return undefined;
  return leaveBy(Date.parse(job.scheduledFor), journeyKm(job, journeys));
}
