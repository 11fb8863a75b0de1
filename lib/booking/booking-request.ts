import type { Address, Booking, RouteInput } from "@/shared/contract";
import { greatCircleKm } from "@/shared/distance";
import { jobTimeIn } from "./when";

export type BookingRequest = RouteInput<"POST /bookings">["body"];

/** Two fixes of one door differ by about this much. */
const SAME_DOOR_KM = 0.05;
/** The same words name the same place within this distance, wherever the pin was put. */
const SAME_LABEL_KM = 5;

function termsOf(order: BookingRequest | Booking): string {
  const { address } = order;
  return JSON.stringify(
    [
      jobTimeIn(order),
      address?.lat,
      address?.lng,
      address?.label,
      address?.directions,
      address?.personOnSite?.name,
      address?.personOnSite?.phone,
      order.note,
      order.paymentMethod,
      order.couponCode,
    ].map((term) => String(term ?? "").trim()),
  );
}

/** Whether the booking holds everything that the request asked for. A free job names no card. */
export const fulfils = (booking: Booking, request: BookingRequest): boolean =>
  termsOf(booking) === termsOf(request) &&
  (!booking.cardId || booking.cardId === request.cardId);

function isSamePlace(a: Address, b: Address): boolean {
  const km = greatCircleKm(a, b);
  if (a.label.trim().toLowerCase() === b.label.trim().toLowerCase())
    return km < SAME_LABEL_KM;
  // Every street of a town shares its centre.
  return km < SAME_DOOR_KM && !a.approximate && !b.approximate;
}

/** An open booking of the same service, at the same address and time. */
export const findTwin = (
  open: readonly Booking[],
  request: BookingRequest,
): Booking | undefined =>
  open.find(
    (booking) =>
      booking.serviceTypeId === request.serviceTypeId &&
      jobTimeIn(booking) === jobTimeIn(request) &&
      booking.address !== undefined &&
      isSamePlace(booking.address, request.address),
  );
