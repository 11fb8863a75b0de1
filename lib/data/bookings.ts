import {
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { jobTimeIn } from "@/lib/booking/when";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type { Booking, HistoryEntry, RouteInput } from "@/shared/contract";
import type { Resource } from "@/shared/resources";

export type BookingScope = "upcoming" | "past";

const PAGE_SIZE = 50;
const LISTS_KEY = ["bookings", "list"];
const bookingKey = (id: string) => ["bookings", "one", id];

/** What can change when a booking is made, moved or ended. */
export const BOOKING_CHANGES: readonly Resource[] = [
  "bookings",
  "slots",
  "prices",
  "rewards",
  "addresses",
  "notices",
  "diary",
];

export const fetchBooking = (id: string): Promise<Booking> =>
  api("GET /bookings/:id", { params: { id } });

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKey(id),
    queryFn: () => fetchBooking(id),
    initialData: () => listedBooking(id),
    refetchOnMount: "always",
  });
}

/** Oldest first, through every replacement. */
export function useBookingHistory(id: string): UseQueryResult<HistoryEntry[]> {
  return useQuery({
    queryKey: [...bookingKey(id), "history"],
    queryFn: async () =>
      (await api("GET /bookings/:id/history", { params: { id } })).items,
  });
}

export const bookingsQuery = (scope: BookingScope) => ({
  ...KEPT_OFFLINE,
  ...pagesQuery([...LISTS_KEY, scope], (cursor) =>
    api("GET /bookings", { query: { scope, cursor, limit: PAGE_SIZE } }),
  ),
});

export const useBookings = (scope: BookingScope): Pages<Booking> =>
  usePages(bookingsQuery(scope));

/** As last heard, so that Confirm does not wait for them on a bad signal. */
export async function openBookings(): Promise<Booking[]> {
  const list = await queryClient
    .infiniteQuery({ ...bookingsQuery("upcoming"), staleTime: "static" })
    .catch(() => undefined);
  return (list?.pages.flatMap((page) => page.items) ?? []).filter(
    ({ id }) => !queryClient.getQueryData<Booking>(bookingKey(id))?.endedAt,
  );
}

/** The copy in any loaded list, which lets a booking open at once, and offline. */
export function listedBooking(id: string): Booking | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Booking[] }>>({ queryKey: LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((booking) => booking.id === id);
}

export function rememberBooking(booking: Booking): void {
  queryClient.setQueryData(bookingKey(booking.id), booking);
}

type WithId<Body> = { id: string } & Body;
type Cancel = WithId<RouteInput<"POST /bookings/:id/cancel">["body"]>;
type Move = WithId<RouteInput<"POST /bookings/:id/reschedule">["body"]>;
type Rating = WithId<RouteInput<"POST /bookings/:id/rating">["body"]>;

const cancelBooking = defineWrite({
  send: ({ id, ...body }: Cancel, client) =>
    client("POST /bookings/:id/cancel", { params: { id }, body }),
  landed: async ({ id }) => {
    const booking = await fetchBooking(id);
    return booking.status === "cancelled" && !booking.replacedById && booking;
  },
  changes: BOOKING_CHANGES,
  onDone: rememberBooking,
});

const moveBooking = defineWrite({
  send: ({ id, ...body }: Move, client) =>
    client("POST /bookings/:id/reschedule", { params: { id }, body }),
  landed: async ({ id, ...wanted }) => {
    const { liveId } = await fetchBooking(id);
    const live = liveId ? await fetchBooking(liveId) : undefined;
    return live !== undefined && jobTimeIn(live) === jobTimeIn(wanted) && live;
  },
  changes: BOOKING_CHANGES,
  onDone: rememberBooking,
});

const rateBooking = defineWrite({
  send: async ({ id, ...body }: Rating, client) => {
    await client("POST /bookings/:id/rating", { params: { id }, body });
  },
  landed: async ({ id }) =>
    (await fetchBooking(id)).rating ? undefined : false,
  changes: ["bookings", "notices"],
});

export const useCancelBooking = (): WriteState<Cancel, Booking> =>
  useWrite(cancelBooking);

/** The reply is the live booking. */
export const useMoveBooking = (): WriteState<Move, Booking> =>
  useWrite(moveBooking);

export const useRateBooking = (): WriteState<Rating, void> =>
  useWrite(rateBooking);
