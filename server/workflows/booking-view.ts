import type { BookingRow } from "@/drizzle/schema";
import type { Booking } from "@/shared/contract";
import { DAY, optionalIso, toIso } from "@/shared/durations";
import { isBeforeArrival } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { presentAddress } from "../bookings/address";
import { areInContact, contactEndsAt, isChatOpen } from "../bookings/contact";
import { readDetails, type BookingDetails } from "../bookings/details";
import { lockBooking } from "../bookings/rows";
import { isLate, statusAt } from "../bookings/status";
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

/** The viewer means the job, and may not have seen that its booking was replaced. */
export async function lockLiveBooking(
  tx: Tx,
  viewer: Person,
  id: string,
): Promise<BookingRow> {
  const booking = await lockOwnBooking(tx, viewer, id);
  if (!booking.replacedById || viewer.role === "provider") return booking;
  // Straight to the end, however long the chain. That one may be replaced in turn before it is locked.
  const { liveId } = found(await readDetails(tx.db, id));
  return lockLiveBooking(tx, viewer, liveId ?? booking.replacedById);
}

const LONGEST_CHAIN = 90 * DAY;
const ERASED_REPUTATION = { photoId: null, starsTotal: 0, ratingCount: 0 };

/** A replacement's reach back, since its history starts with the booking that it replaced. */
export const offsetsOf = (
  booking: BookingRow,
  now: number,
): Booking["offsets"] =>
  offsetsBetween(
    booking.timeZone,
    booking.createdAt - (booking.replacesId ? LONGEST_CHAIN : 0),
    Math.max(booking.busyUntil, booking.endedAt ?? now) + 2 * DAY,
  );

function presentPredecessor(
  { predecessor }: BookingDetails,
  { role }: Person,
): Booking["predecessor"] {
  if (!predecessor || role === "provider") return undefined;
  const { cause, provider, reason } = predecessor;
  return {
    cause,
    reason: reason ?? undefined,
    provider: (role === "operator" && provider) || undefined,
  };
}

export function presentBooking(
  details: BookingDetails,
  viewer: Person,
  now: number,
): Booking {
  const { service, customer, caller, provider, profile, position, rating } =
    details;
  const booking = visibleTo(viewer, details.booking);
  const { cardBrand, cardLast4 } = booking;
  const status = statusAt(booking, now);
  const endedAt = status === "expired" ? booking.expiresAt : booking.endedAt;
  const inContact = areInContact(details, now);
  const seesPhones = inContact || viewer.role === "operator";
  const seesAddress =
    booking.addressLabel !== "" && (inContact || viewer.role !== "provider");
  const unlessProvider = <Value>(value: Value | null | undefined) =>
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
    reference: String(booking.reference),
    customerId: booking.customerId,
    byPhone: Boolean(caller),
    providerId: booking.providerId ?? undefined,
    serviceTypeId: booking.serviceTypeId,
    service: { nameByLang: service.nameByLang, icon: service.icon },
    durationMinutes: booking.durationMinutes,
    address: seesAddress ? presentAddress(booking) : undefined,
    scheduledFor: optionalIso(booking.scheduledFor) ?? null,
    timeZone: booking.timeZone,
    offsets: offsetsOf(booking, endedAt ?? now),
    note: booking.note,
    status,
    reserved: status === "requested" && details.reserved,
    late: isLate(booking, now),
    dueAtDoor: optionalIso(booking.dueAtDoor),
    expectedAt: isBeforeArrival(status)
      ? optionalIso(booking.expectedAt)
      : undefined,
    paymentMethod: booking.paymentMethod,
    paymentStatus: status === "expired" ? "released" : booking.paymentStatus,
    cardId: unlessProvider(booking.cardId),
    cardPaymentId: unlessProvider(booking.holdId),
    paymentCard: unlessProvider(
      cardBrand && cardLast4 ? { brand: cardBrand, last4: cardLast4 } : null,
    ),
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
    replacementCause: booking.replacementCause ?? undefined,
    liveId: unlessProvider(details.liveId),
    predecessor: presentPredecessor(details, viewer),
    provider: provider
      ? {
          ...contact(provider),
          ...presentReputation(profile ?? ERASED_REPUTATION),
        }
      : undefined,
    customer:
      customer && (provider || viewer.role === "operator")
        ? contact({ name: customer.name, phone: (caller ?? customer).phone })
        : undefined,
    chatOpen: isChatOpen(details, now),
    chatClosesAt: optionalIso(contactEndsAt(booking)),
    unreadMessages:
      viewer.role === "operator"
        ? 0
        : (details.unreadSenderIds ?? []).filter((id) => id !== viewer.id)
            .length,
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
