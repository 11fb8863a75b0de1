import type { BookingRow, OfferRow, ProviderRow } from "@/drizzle/schema";
import {
  greatCircleKm,
  PRESENCE_STALE_AFTER,
  roundPin,
  type Point,
} from "@/shared/distance";
import { jobsClash, type Visit } from "@/shared/journeys";
import { busySpan } from "@/shared/scheduling";
import { isBeforeArrival } from "@/shared/statuses";

/* What the rule knows of a provider and of a job, and what follows directly from that. */

export type Reservation = Visit & { bookingId: string };

export type Provider = Pick<
  ProviderRow,
  | "approved"
  | "online"
  | "serviceTypeIds"
  | "radiusKm"
  | "workingHours"
  | "daysOff"
  | "activeAt"
> & {
  id: string;
  base: Point | null;
  position: (Point & { reportedAt: number }) | null;
  /** Accepted and not yet ended. */
  jobs: (Visit & Pick<BookingRow, "id" | "status" | "scheduledFor">)[];
  /** Only those around the time in question. */
  reservations: Reservation[];
  openOffers: Pick<OfferRow, "bookingId" | "isNow">[];
};

export type LastOffer = Pick<
  OfferRow,
  "providerId" | "outcome" | "madeAt" | "expiresAt" | "askAgainAt" | "graceKm"
>;

/** A booking, or one that a customer is thinking of, which has no id. */
export type Job = Visit &
  Pick<
    BookingRow,
    | "serviceTypeId"
    | "scheduledFor"
    | "durationMinutes"
    | "offersOpenAt"
    | "timeZone"
    | "excludedProviderIds"
  > & {
    id: string | null;
    reservedWith: string | null;
    /** The provider whose day off sent it back to the search. */
    handedBackBy?: string | null;
    /** One for each provider who has been asked. */
    lastOffers: LastOffer[];
  };

export const lastOfferTo = (
  provider: Provider,
  job: Job,
): LastOffer | undefined =>
  job.lastOffers.find(({ providerId }) => providerId === provider.id);

export const openOfferOf = (job: Job): LastOffer | undefined =>
  job.lastOffers.find(({ outcome }) => outcome === null);

/** The deadline decides, whether or not the worker has reached the offer. */
export function liveOfferOf(job: Job, now: number): LastOffer | undefined {
  const open = openOfferOf(job);
  return open && now < open.expiresAt ? open : undefined;
}

/** A provider on site sends no positions, so the job's address speaks for them. */
const siteOf = ({ jobs }: Provider): Point | undefined =>
  jobs.find(({ status }) => !isBeforeArrival(status));

export const isReachable = (provider: Provider, now: number): boolean =>
  provider.online &&
  (siteOf(provider) !== undefined ||
    now - (provider.position?.reportedAt ?? -Infinity) <= PRESENCE_STALE_AFTER);

export const lastOnlineAt = (provider: Provider, now: number): number =>
  provider.online && siteOf(provider)
    ? now
    : Math.max(provider.activeAt, provider.position?.reportedAt ?? 0);

export function kmFrom(provider: Provider, pin: Point): number | undefined {
  const from = siteOf(provider) ?? provider.position;
  return from ? greatCircleKm(from, pin) : undefined;
}

/** After a provider's first offer it is to the rounded pin, or three positions would give the address away. */
export const kmToJob = (provider: Provider, job: Job): number | undefined =>
  kmFrom(provider, lastOfferTo(provider, job) ? roundPin(job) : job);

/** A Now job takes up its provider from the moment it is offered. */
export function visitBy(provider: Provider, job: Job, now: number): Visit {
  if (job.scheduledFor !== null) return job;
  const offer = liveOfferOf(job, now);
  const offeredAt = offer?.providerId === provider.id ? offer.madeAt : now;
  return {
    lat: job.lat,
    lng: job.lng,
    ...busySpan(null, job.durationMinutes, offeredAt),
  };
}

export function reservationsInTheWay(
  provider: Provider,
  job: Job,
  now: number,
): Reservation[] {
  const visit = visitBy(provider, job, now);
  return provider.reservations.filter(
    (held) => jobsClash(held, visit) && held.bookingId !== job.id,
  );
}
