import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { listedBooking } from "@/lib/query/bookings";
import { queryKeys, type BookingScope } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";
import { usePages, type Pages } from "./use-pages";

const PAGE_SIZE = 50;

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: queryKeys.booking(id),
    queryFn: () => api("GET /bookings/:id", { params: { id } }),
    initialData: () => listedBooking(id),
    refetchOnMount: "always",
  });
}

export function useBookings(scope: BookingScope): Pages<Booking> {
  return usePages(
    queryKeys.bookingList(scope),
    (cursor) =>
      api("GET /bookings", { query: { scope, cursor, limit: PAGE_SIZE } }),
    { keptOffline: true },
  );
}
