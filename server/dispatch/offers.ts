import { and, eq, gt, sql } from "drizzle-orm";
import {
  bookings,
  isOpenOffer,
  offers,
  serviceTypes,
  type BookingRow,
  type OfferRow,
} from "@/drizzle/schema";
import type { Offer, ServiceLabel } from "@/shared/contract";
import { roundPin } from "@/shared/distance";
import { toIso } from "@/shared/durations";
import { askAgainAt, OFFER_LIFETIME } from "@/shared/scheduling";
import { serviceLabel } from "../bookings/details";
import { recordEvents } from "../bookings/history";
import { allInOrder, type Db } from "../db/database";
import { arg, prepared, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";
import { neighbourhoodAt } from "../geo/neighbourhood";
import { offsetsBetween } from "../geo/zones";
import { kmFrom, lastOfferTo, shownKm, type Provider } from "./facts";
import type { BookedJob } from "./read-facts";
import { strandedBy } from "./room";
import type { Context } from "./timetable";

type OfferTerms = Omit<OfferRow, "id" | "outcome" | "endedAt">;
export type NewOffer = { terms: OfferTerms; job: BookedJob };

/** Nothing here may tell whose the job is, or where to within a kilometre. */
export function presentOffer(
  offer: Pick<OfferRow, "distanceKm" | "madeAt" | "expiresAt" | "strands">,
  booking: BookingRow,
  { nameByLang, icon }: ServiceLabel,
): Offer {
  return {
    bookingId: booking.id,
    serviceTypeId: booking.serviceTypeId,
    service: { nameByLang, icon },
    durationMinutes: booking.durationMinutes,
    distanceKm: offer.distanceKm,
    neighbourhood: neighbourhoodAt(roundPin(booking)),
    approximate: booking.approximate || undefined,
    strands: offer.strands.length > 0 ? offer.strands.map(toIso) : undefined,
    scheduledFor:
      booking.scheduledFor === null ? null : toIso(booking.scheduledFor),
    offsets: offsetsBetween(
      booking.timeZone,
      offer.madeAt,
      Math.max(booking.busyUntil, ...offer.strands),
    ),
    note: booking.note,
    totalMinor: booking.totalMinor,
    currency: booking.currency,
    paymentMethod: booking.paymentMethod,
    offeredAt: toIso(offer.madeAt),
    expiresAt: toIso(offer.expiresAt),
  };
}

export async function draftOffer(
  context: Context,
  provider: Provider,
  job: BookedJob,
): Promise<NewOffer> {
  const isNow = job.scheduledFor === null;
  const expiresAt = Math.min(context.now + OFFER_LIFETIME, job.expiresAt);
  const stranded = isNow ? await strandedBy(context, provider, job) : [];
  const kmToRoundedPin = kmFrom(provider, roundPin(job)) ?? 0;
  const terms = {
    bookingId: job.id,
    providerId: provider.id,
    isNow,
    distanceKm: shownKm(provider, job) ?? 0,
    graceKm:
      lastOfferTo(provider, job)?.graceKm ??
      Math.max(0, kmToRoundedPin - provider.radiusKm),
    strands: stranded.map(({ jobAt }) => jobAt).sort((a, b) => a - b),
    madeAt: context.now,
    expiresAt,
    askAgainAt: askAgainAt(job.scheduledFor, expiresAt),
  };
  return { terms, job };
}

const insertOffers = preparedSql(sql`
  insert into offers (booking_id, provider_id, is_now, distance_km, grace_km, strands, made_at, expires_at, ask_again_at)
  select * from json_to_recordset(${arg("offers")}) made(
    "bookingId" uuid, "providerId" uuid, "isNow" boolean, "distanceKm" float8, "graceKm" float8, strands jsonb,
    "madeAt" bigint, "expiresAt" bigint, "askAgainAt" bigint)`);

export async function makeOffers(tx: Tx, made: NewOffer[]): Promise<void> {
  if (made.length === 0) return;
  for (const { terms, job } of made)
    tx.announce(terms.providerId, {
      type: "offer.made",
      ...presentOffer(terms, job, job.service),
    });
  tx.announceChange("operators", "bookings", "diary");
  const rows = made.map(({ terms }) => terms);
  await allInOrder([
    insertOffers(tx.db, { offers: JSON.stringify(rows) }),
    recordEvents(
      tx,
      rows.map(({ bookingId, providerId, distanceKm, madeAt }) => ({
        kind: "offer_made",
        at: madeAt,
        bookingId,
        providerId,
        distanceKm,
      })),
    ),
  ]);
}

const selectOpen = prepared((db) =>
  db
    .select({ offer: offers, booking: bookings, service: serviceLabel })
    .from(offers)
    .innerJoin(bookings, eq(bookings.id, offers.bookingId))
    .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .where(
      and(
        eq(offers.providerId, arg("providerId")),
        isOpenOffer,
        gt(offers.expiresAt, arg("now")),
      ),
    )
    .orderBy(offers.expiresAt),
);

export async function listOpenOffers(
  db: Db,
  providerId: string,
  now: number,
): Promise<Offer[]> {
  return (await selectOpen(db, { providerId, now })).map(
    ({ offer, booking, service }) => presentOffer(offer, booking, service),
  );
}
