import { and, eq, gt } from "drizzle-orm";
import {
  bookings,
  offers,
  openOffer,
  serviceTypes,
  type BookingRow,
  type OfferRow,
} from "@/drizzle/schema";
import type { Offer, ServiceLabel } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { serviceLabel } from "../bookings/details";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared } from "../db/prepared";
import { offsetsBetween } from "../geo/zones";
import type { NewOffer } from "./claim";

/** Nothing here may tell where the job is or whose. */
export function presentOffer(
  offer: NewOffer,
  booking: BookingRow,
  { nameByLang, icon }: ServiceLabel,
): Offer {
  return {
    bookingId: booking.id,
    serviceTypeId: booking.serviceTypeId,
    service: { nameByLang, icon },
    durationMinutes: booking.durationMinutes,
    distanceKm: offer.distanceKm,
    scheduledFor:
      booking.scheduledFor === null ? null : toIso(booking.scheduledFor),
    offsets: offsetsBetween(booking.timeZone, offer.madeAt, booking.busyUntil),
    note: booking.note,
    totalMinor: booking.totalMinor,
    currency: booking.currency,
    paymentMethod: booking.paymentMethod,
    offeredAt: toIso(offer.madeAt),
    expiresAt: toIso(offer.expiresAt),
  };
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
        openOffer.byProvider,
        gt(offers.expiresAt, arg("now")),
      ),
    )
    .orderBy(offers.expiresAt),
);

export async function openJobCards(
  db: Db,
  providerId: string,
  now: number,
): Promise<Offer[]> {
  return (await selectOpen(db, { providerId, now })).map(
    ({ offer, booking, service }) => presentOffer(offer, booking, service),
  );
}

const selectOfBookings = prepared((db) =>
  db.select().from(offers).where(isAnyOf(offers.bookingId, "bookingIds")),
);

export const offersOfBookings = (
  db: Db,
  bookingIds: string[],
): Promise<OfferRow[]> => selectOfBookings(db, { bookingIds });
