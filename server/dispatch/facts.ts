import type { BookingRow, OfferRow, ProviderRow } from "@/drizzle/schema";
import {
  greatCircleKm,
  PRESENCE_STALE_AFTER,
  roundPin,
  type Point,
} from "@/shared/distance";
import { HOUR, MINUTE } from "@/shared/durations";
import { jobsClash, travelGap, type Visit } from "@/shared/journeys";
import { isBeforeArrival } from "@/shared/statuses";

/* What the rule knows of a provider and of a job, and what follows directly from that. */

/** After a job has overrun by this much, its provider may just have forgotten to complete it. */
const LONGEST_OVERRUN = 2 * HOUR;

export type Reservation = Visit & { bookingId: string };

type AcceptedJob = Visit &
  Pick<
    BookingRow,
    "id" | "status" | "scheduledFor" | "arrivedAt" | "durationMinutes"
  >;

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
  jobs: AcceptedJob[];
  /** Only those around the time in question. */
  reservations: Reservation[];
  openOffers: Pick<OfferRow, "bookingId" | "isNow">[];
};

export type LastOffer = Pick<
  OfferRow,
  | "providerId"
  | "outcome"
  | "madeAt"
  | "expiresAt"
  | "askAgainAt"
  | "distanceKm"
  | "graceKm"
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
export const siteOf = ({ jobs }: Provider): AcceptedJob | undefined =>
  jobs.find(({ status }) => !isBeforeArrival(status));

function onSiteUntil(provider: Provider): number {
  const site = provider.online ? siteOf(provider) : undefined;
  return site
    ? (site.arrivedAt ?? site.busyFrom) +
        site.durationMinutes * MINUTE +
        LONGEST_OVERRUN
    : 0;
}

export const isReachable = (provider: Provider, now: number): boolean =>
  provider.online &&
  (now - (provider.position?.reportedAt ?? -Infinity) <= PRESENCE_STALE_AFTER ||
    now <= onSiteUntil(provider));

export const lastOnlineAt = (provider: Provider, now: number): number =>
  Math.max(
    provider.activeAt,
    provider.position?.reportedAt ?? 0,
    Math.min(now, onSiteUntil(provider)),
  );

export function kmFrom(provider: Provider, pin: Point): number | undefined {
  const from = siteOf(provider) ?? provider.position;
  return from ? greatCircleKm(from, pin) : undefined;
}

/** After a provider's first offer it is to the rounded pin, or three positions would give the address away. */
export const kmToJob = (provider: Provider, job: Job): number | undefined =>
  kmFrom(provider, lastOfferTo(provider, job) ? roundPin(job) : job);

/** To a tenth of a kilometre, or undefined for a provider who has never been online. */
export function shownKm(provider: Provider, job: Job): number | undefined {
  const km = kmToJob(provider, job);
  return km && Math.round(km * 10) / 10;
}

/** A Now job takes up its provider from the moment it is offered, for the journey and the work. */
export function visitBy(provider: Provider, job: Job, now: number): Visit {
  if (
    job.scheduledFor !== null ||
    provider.jobs.some(({ id }) => id === job.id)
  )
    return job;
  const offer = liveOfferOf(job, now);
  const { madeAt, distanceKm } =
    offer?.providerId === provider.id
      ? offer
      : { madeAt: now, distanceKm: shownKm(provider, job) ?? 0 };
  return {
    lat: job.lat,
    lng: job.lng,
    busyFrom: madeAt,
    busyUntil: madeAt + travelGap(distanceKm) + job.durationMinutes * MINUTE,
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
