import { hashKey, type InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import type { Booking, ProviderProfile } from "@/shared/contract";
import { isOpen } from "@/shared/statuses";

/** When a stored reply changes shape, raise it and extend `upgrade`. */
export const FORMAT = "2";
const PAGES_KEPT = 2;

type StoredQuery = PersistedClient["clientState"]["queries"][number];
type BookingPages = InfiniteData<{ items: Booking[] }>;

const mapBookings = (
  { pages, pageParams }: BookingPages,
  change: (booking: Booking) => Booking,
): BookingPages => ({
  pages: pages
    .slice(0, PAGES_KEPT)
    .map((page) => ({ ...page, items: page.items.map(change) })),
  pageParams: pageParams.slice(0, PAGES_KEPT),
});

/** Never a position. Phone numbers only while the booking is open, when a call may be all that works. */
function forDevice({ lastPosition, ...booking }: Booking): Booking {
  if (isOpen(booking.status)) return booking;
  const { provider, customer, address } = booking;
  return {
    ...booking,
    provider: provider && { ...provider, phone: undefined },
    customer: customer && { ...customer, phone: undefined },
    address: address && { ...address, personOnSite: undefined },
  };
}

/** The last good data, even if a later refetch failed, marked for refetching. */
export function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    promise: undefined,
    state: {
      ...state,
      data: (state.data as Partial<BookingPages>).pages
        ? mapBookings(state.data as BookingPages, forDevice)
        : state.data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const ADDED_TO_BOOKINGS: Partial<Booking> = {
  reference: "",
  byPhone: false,
  reserved: false,
  unreadMessages: 0,
};

/** From format 1. The added fields hold what the server gives for a firm that has changed nothing. */
function upgrade(query: StoredQuery): StoredQuery {
  const [name, scope] = query.queryKey;
  const old = query.state.data as object;
  const as = (data: object, queryKey = query.queryKey): StoredQuery => ({
    ...query,
    queryKey,
    queryHash: hashKey(queryKey),
    state: { ...query.state, data },
  });
  switch (name) {
    case "booking-lists":
      return as(
        mapBookings(old as BookingPages, (booking) => ({
          ...ADDED_TO_BOOKINGS,
          ...booking,
        })),
        ["bookings", "list", scope],
      );
    case "installation":
      return as({ firm: {}, hoursAnswered: false, ...old });
    case "provider-profile":
      return as({
        workingHours: null,
        daysOff: [],
        approval: (old as ProviderProfile).approved ? "approved" : "pending",
        ...old,
      });
    default:
      return query;
  }
}

export function deserialize(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  if (client.buster !== "1") return client;
  const queries = client.clientState.queries.map(upgrade);
  return { ...client, buster: FORMAT, clientState: { queries, mutations: [] } };
}
