import { isDeepStrictEqual } from "node:util";
import type { BookingRow } from "@/drizzle/schema";
import type { Address, Booking, ParsedInput } from "@/shared/contract";
import { greatCircleKm, travelMinutes } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";
import { isBeforeArrival } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { presentAddress, storedAddress } from "../bookings/address";
import { announceBooking } from "../bookings/announce";
import { recordEvents, SYSTEM } from "../bookings/history";
import { updateBookings, type BookingChanges } from "../bookings/rows";
import { statusAt } from "../bookings/status";
import type { Tx } from "../db/tx";
import { bookingChanged } from "../dispatch/booking-changes";
import { Failure, invalidField } from "../failure";
import { offsetsBetween, timeZoneAt } from "../geo/zones";
import { lockLiveBooking, viewBooking } from "./booking-view";
import { replaceDroppedJob } from "./end-booking";
import type { Runtime } from "./runtime";
import { refuseStaleEdit } from "./stale-edit";

type Correction = ParsedInput<"PATCH /bookings/:id">["body"];
type Area = Pick<BookingRow, "confirmedLat" | "confirmedLng">;

/**
 * Gives the centre of the booking's area once its pin is at `address`. That is the first exact pin
 * that it had, so small moves cannot add up to a long one.
 */
function areaAfterMove(booking: BookingRow, address: Address): Area {
  const centre = {
    lat: booking.confirmedLat ?? booking.lat,
    lng: booking.confirmedLng ?? booking.lng,
  };
  const reachKm = booking.approximate
    ? LIMITS.approximatePinMoveKm
    : LIMITS.pinMoveKm;
  const offsetIn = (zone: string) =>
    offsetsBetween(zone, booking.jobAt, booking.jobAt)[0]?.minutes;
  if (
    greatCircleKm(centre, address) > reachKm ||
    offsetIn(timeZoneAt(address)) !== offsetIn(booking.timeZone)
  )
    throw invalidField(
      "address",
      `must stay within ${reachKm} km and the same time zone; book again for another place`,
    );
  if (address.approximate && !booking.approximate)
    throw invalidField(
      "address",
      "has an exact pin, and cannot become approximate",
    );
  const { lat, lng } =
    booking.approximate && !address.approximate ? address : centre;
  return { confirmedLat: lat, confirmedLng: lng };
}

/** The journey to a Now job may grow by as much as its pin has moved, which is not the provider's fault. */
function arrivalAfterMove(
  booking: BookingRow,
  address: Address,
): BookingChanges {
  const { scheduledFor, dueAtDoor, lateAt, status } = booking;
  const movedKm = greatCircleKm(booking, address);
  if (scheduledFor !== null || dueAtDoor === null || movedKm === 0) return {};
  const longer = travelMinutes(movedKm) * MINUTE;
  return {
    dueAtDoor: dueAtDoor + longer,
    lateAt: lateAt && status === "en_route" ? lateAt + longer : lateAt,
  };
}

/** Gives the id of the booking that stands afterwards. */
async function correct(
  tx: Tx,
  by: Person,
  booking: BookingRow,
  { previous, ...wanted }: Correction,
): Promise<string> {
  const current = { address: presentAddress(booking), note: booking.note };
  const stored = storedAddress(wanted.address ?? current.address);
  const address = presentAddress(stored);
  const note = wanted.note ?? current.note;
  if (isDeepStrictEqual({ address, note }, current)) return booking.id;
  if (!isBeforeArrival(statusAt(booking, tx.now())))
    throw new Failure("invalid_transition");
  refuseStaleEdit(current, wanted, previous);

  const { id: bookingId, customerId, providerId } = booking;
  const changes = {
    ...stored,
    ...areaAfterMove(booking, address),
    ...arrivalAfterMove(booking, address),
    note,
  };
  await updateBookings(tx.db, [bookingId], changes);
  await recordEvents(tx, [{ bookingId, kind: "corrected", by }]);
  announceBooking(tx, booking, "addresses");

  const corrected = { ...booking, ...changes };
  const hasMoved = address.lat !== booking.lat || address.lng !== booking.lng;
  if (hasMoved && !(await bookingChanged(tx, corrected, booking)))
    return replaceDroppedJob(tx, corrected, SYSTEM, null, "provider_too_far");

  if (providerId)
    tx.notify({ userId: providerId, kind: "job_corrected", bookingId });
  if (by.id !== customerId)
    tx.notify({ userId: customerId, kind: "corrected", bookingId });
  return bookingId;
}

export function correctBooking(
  { transact }: Runtime,
  by: Person,
  id: string,
  correction: Correction,
): Promise<Booking> {
  return transact(async (tx) => {
    const booking = await lockLiveBooking(tx, by, id);
    const liveId = await correct(tx, by, booking, correction);
    return viewBooking(tx.db, by, liveId, tx.now());
  });
}
