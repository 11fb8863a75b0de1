import type {
  Booking,
  ChatMessage,
  HistoryEntry,
  ParsedInput,
  RouteReply,
} from "@/shared/contract";
import { isOpen } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { readManyDetails } from "../bookings/details";
import { readHistory } from "../bookings/read-history";
import { listOwnBookings, listUnpaid } from "../bookings/lists";
import { findBooking } from "../bookings/rows";
import { searchBookings } from "../bookings/search";
import { isAtRisk, listOpenByUrgency } from "../bookings/urgency";
import { listMessages } from "../chat/messages";
import { mapPage, type Page, type PageRequest } from "../db/pages";
import { invalidField } from "../failure";
import { presentBooking, visibleTo } from "./booking-view";
import type { Runtime } from "./runtime";

const isStillOpen = ({ status }: Booking) => isOpen(status);

/** A booking may change between being listed and being read, so `belongs` judges it again. */
async function presentPage(
  { db, clock }: Runtime,
  viewer: Person,
  page: Page<{ id: string }>,
  belongs: (booking: Booking) => boolean,
): Promise<Page<Booking>> {
  const details = await readManyDetails(
    db,
    page.items.map(({ id }) => id),
  );
  const now = clock.now();
  return {
    ...page,
    items: details
      .map((one) => presentBooking(one, viewer, now))
      .filter(belongs),
  };
}

export async function readOwnBookings(
  runtime: Runtime,
  viewer: Person,
  query: ParsedInput<"GET /bookings">["query"],
): Promise<RouteReply<"GET /bookings">> {
  return presentPage(
    runtime,
    viewer,
    await listOwnBookings(
      runtime.db,
      viewer,
      query.scope,
      query,
      runtime.clock.now(),
    ),
    (booking) => query.scope !== "upcoming" || isStillOpen(booking),
  );
}

export async function readFirmBookings(
  runtime: Runtime,
  operator: Person,
  query: ParsedInput<"GET /operator/bookings">["query"],
): Promise<RouteReply<"GET /operator/bookings">> {
  const { scope, q, from, to, providerId, status } = query;
  const isSearch = scope === "all";
  if (!isSearch && (q || from || to || providerId || status))
    throw invalidField("scope", "must be all for a search");
  const now = runtime.clock.now();
  const listed = await (isSearch ? searchBookings : listOpenByUrgency)(
    runtime.db,
    query,
    now,
  );
  const page = await presentPage(
    runtime,
    operator,
    listed,
    (booking) => isSearch || isStillOpen(booking),
  );
  return mapPage(page, (booking) => {
    const jobAt = Date.parse(booking.scheduledFor ?? booking.createdAt);
    return { ...booking, atRisk: isAtRisk({ ...booking, jobAt }, now) };
  });
}

export async function readUnpaidBookings(
  runtime: Runtime,
  operator: Person,
  request: PageRequest,
): Promise<Page<Booking>> {
  return presentPage(
    runtime,
    operator,
    await listUnpaid(runtime.db, request),
    ({ paymentStatus }) => paymentStatus === "unpaid",
  );
}

export async function readBookingHistory(
  { db, clock }: Runtime,
  viewer: Person,
  id: string,
): Promise<HistoryEntry[]> {
  return readHistory(
    db,
    visibleTo(viewer, await findBooking(db, id)),
    viewer.role,
    clock.now(),
  );
}

export async function readThread(
  { db }: Runtime,
  viewer: Person,
  id: string,
  request: PageRequest,
): Promise<Page<ChatMessage>> {
  return listMessages(
    db,
    visibleTo(viewer, await findBooking(db, id)).id,
    request,
  );
}
