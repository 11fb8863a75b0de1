import type { ParsedInput, Slots } from "@/shared/contract";
import type { Person } from "../accounts/sessions";
import { findBooking } from "../bookings/rows";
import { isLate } from "../bookings/status";
import { bookableService } from "../catalog/service-types";
import type { Enquiry } from "../dispatch/coverage";
import { listSlots } from "../dispatch/slots";
import { readContext } from "../dispatch/timetable";
import { timeZoneAt } from "../geo/zones";
import { visibleTo } from "./booking-view";
import type { Runtime } from "./runtime";

type Query = ParsedInput<"GET /slots">["query"];

async function enquiryOf(
  { db, clock }: Runtime,
  requester: Person,
  { bookingId, ...query }: Query,
): Promise<Enquiry> {
  if (!bookingId) {
    const { durationMinutes } = await bookableService(db, query.serviceTypeId);
    return {
      ...query,
      id: null,
      durationMinutes,
      timeZone: timeZoneAt(query),
      excludedProviderIds: [],
    };
  }
  // A move keeps the booking's own service, address and length. A customer's leaves out a provider who is late.
  const booking = visibleTo(requester, await findBooking(db, bookingId));
  const late =
    requester.role === "customer" && isLate(booking, clock.now())
      ? (booking.providerId ?? [])
      : [];
  return {
    ...booking,
    excludedProviderIds: booking.excludedProviderIds.concat(late),
  };
}

export async function findSlots(
  runtime: Runtime,
  requester: Person,
  query: Query,
): Promise<Slots> {
  const enquiry = await enquiryOf(runtime, requester, query);
  return listSlots(await readContext(runtime.db, runtime.clock.now()), enquiry);
}
