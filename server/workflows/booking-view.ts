import type { BookingRow } from "@/drizzle/schema";
import type { Booking } from "@/shared/contract";
import { DAY, toIso } from "@/shared/durations";
import type { Person } from "../accounts/sessions";
import { readDetails, type BookingDetails } from "../bookings/details";
import { lockBooking } from "../bookings/rows";
import { areInContact, isLate, statusAt } from "../bookings/status";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";
import { offsetsBetween } from "../geo/zones";
import { presentReputation } from "../providers/profiles";

/* The one place that decides what a viewer may see of a booking. */

/** To anyone else, the booking does not exist. */
export function visibleTo(
  viewer: Person,
  booking: BookingRow | undefined,
): BookingRow {
  if (
    booking &&
    (viewer.role === "operator" ||
      viewer.id === booking.customerId ||
      viewer.id === booking.providerId)
  )
    return booking;
  throw new Failure("not_found");
}

export const lockOwnBooking = async (
  tx: Tx,
  viewer: Person,
  id: string,
): Promise<BookingRow> => visibleTo(viewer, await lockBooking(tx, id));

const ERASED_REPUTATION = { photoId: null, starsTotal: 0, ratingCount: 0 };

const optionalIso = (instant: number | null) =>
  instant === null ? undefined : toIso(instant);

export function presentBooking(
  details: BookingDetails,
  viewer: Person,
  now: number,
): Booking {
  const { service, customer, provider, reputation, position, rating } = details;
  const booking = visibleTo(viewer, details.booking);
  const status = statusAt(booking, now);
  const endedAt = status === "expired" ? booking.expiresAt : booking.endedAt;
  const inContact = areInContact(booking, now);
  const seesPhones = inContact || viewer.role === "operator";
  const seesAddress =
    booking.addressLabel !== "" && (inContact || viewer.role !== "provider");
  const unlessProvider = (value: string | null) =>
    viewer.role === "provider" ? undefined : (value ?? undefined);
  const contact = ({
    name,
    phone,
  }: {
    name: string;
    phone: string | null;
  }) => ({ name, phone: (seesPhones && phone) || undefined });

  return {
    id: booking.id,
    customerId: booking.customerId,
    providerId: booking.providerId ?? undefined,
    serviceTypeId: booking.serviceTypeId,
    service: { nameByLang: service.nameByLang, icon: service.icon },
    durationMinutes: booking.durationMinutes,
    address: seesAddress
      ? {
          lat: booking.lat,
          lng: booking.lng,
          label: booking.addressLabel,
          countryCode: booking.countryCode,
        }
      : undefined,
    scheduledFor: optionalIso(booking.scheduledFor) ?? null,
    timeZone: booking.timeZone,
    offsets: offsetsBetween(
      booking.timeZone,
      booking.createdAt,
      Math.max(booking.busyUntil, endedAt ?? now) + 2 * DAY,
    ),
    note: booking.note,
    status,
    late: isLate(booking, now),
    paymentMethod: booking.paymentMethod,
    paymentStatus: status === "expired" ? "released" : booking.paymentStatus,
    cardId: unlessProvider(booking.cardId),
    cardPaymentId: unlessProvider(booking.holdId),
    couponCode: unlessProvider(booking.couponCode),
    currency: booking.currency,
    priceMinor: booking.priceMinor,
    discountMinor: booking.discountMinor,
    creditUsedMinor: booking.creditUsedMinor,
    totalMinor: booking.totalMinor,
    createdAt: toIso(booking.createdAt),
    offersOpenAt: toIso(booking.offersOpenAt),
    expiresAt: toIso(booking.expiresAt),
    acceptedAt: optionalIso(booking.acceptedAt),
    completedAt: status === "completed" ? optionalIso(endedAt) : undefined,
    endedAt: optionalIso(endedAt),
    cancelCause: booking.cancelCause ?? undefined,
    cancelReason: booking.cancelReason ?? undefined,
    replacesId: unlessProvider(booking.replacesId),
    replacedById: unlessProvider(booking.replacedById),
    provider: provider
      ? {
          ...contact(provider),
          ...presentReputation(reputation ?? ERASED_REPUTATION),
        }
      : undefined,
    customer:
      customer && (provider || viewer.role === "operator")
        ? contact(customer)
        : undefined,
    chatOpen: inContact && Boolean(customer?.phone && provider?.phone),
    lastPosition: position
      ? { lat: position.lat, lng: position.lng, at: toIso(position.at) }
      : undefined,
    rating: rating
      ? { stars: rating.stars, comment: rating.comment ?? undefined }
      : undefined,
  };
}

export async function viewBooking(
  db: Db,
  viewer: Person,
  id: string,
  now: number,
): Promise<Booking> {
  return presentBooking(found(await readDetails(db, id)), viewer, now);
}
