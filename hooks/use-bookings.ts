import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { listedBooking } from "@/lib/query/bookings";
import { KEPT_OFFLINE } from "@/lib/query/client";
import { queryKeys, type BookingScope } from "@/lib/query/keys";
import type { Booking, HistoryEntry } from "@/shared/contract";
import { pagesQuery, usePages, type Pages } from "./use-pages";

const PAGE_SIZE = 50;

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: queryKeys.booking(id),
    queryFn: () => api("GET /bookings/:id", { params: { id } }),
    initialData: () => listedBooking(id),
    refetchOnMount: "always",
  });
}

/** Status changes and, for an operator, offers. Oldest first. */
export function useBookingHistory(id: string): UseQueryResult<HistoryEntry[]> {
  return useQuery({
    queryKey: queryKeys.bookingHistory(id),
    queryFn: async () =>
      (await api("GET /bookings/:id/history", { params: { id } })).items,
  });
}

export const bookingsQuery = (scope: BookingScope) => ({
  ...KEPT_OFFLINE,
  ...pagesQuery(queryKeys.bookingList(scope), (cursor) =>
    api("GET /bookings", { query: { scope, cursor, limit: PAGE_SIZE } }),
  ),
});

export const useBookings = (scope: BookingScope): Pages<Booking> =>
  usePages(bookingsQuery(scope));
