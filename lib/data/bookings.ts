import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { jobTimeText } from "@/lib/booking/when";
import { KEPT_OFFLINE, queryClient, refresh } from "@/lib/query/client";
import { queryKeys, type BookingScope } from "@/lib/query/keys";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import type { Booking, HistoryEntry } from "@/shared/contract";
import type { JobTime } from "@/shared/scheduling";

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

/** The copy in any loaded list, which lets a booking open at once, and offline. */
export function listedBooking(id: string): Booking | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Booking[] }>>({
      queryKey: queryKeys.bookingLists,
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((booking) => booking.id === id);
}

/** Refetches everything that a change to this booking can affect. */
export function refreshBooking(id: string): void {
  for (const queryKey of [
    queryKeys.booking(id),
    queryKeys.bookingLists,
    queryKeys.rewards,
    queryKeys.addresses,
  ])
    void refresh(queryKey);
}

/** Call with the reply of any request that changes a booking. */
export function storeBooking(booking: Booking): void {
  queryClient.setQueryData(queryKeys.booking(booking.id), booking);
  refreshBooking(booking.id);
  if (booking.replacesId) void refresh(queryKeys.booking(booking.replacesId));
}

export function useCancelBooking(
  id: string,
): UseMutationResult<Booking, Error, void> {
  return useMutation({
    mutationFn: () =>
      api("POST /bookings/:id/cancel", { params: { id }, body: {} }),
    onSuccess: storeBooking,
    onSettled: () => refreshBooking(id),
  });
}

/** The reply is the replacement. */
export function useMoveBooking(
  id: string,
): UseMutationResult<Booking, Error, JobTime> {
  return useMutation({
    mutationFn: (time: JobTime) =>
      api("POST /bookings/:id/reschedule", {
        params: { id },
        body: { scheduledFor: jobTimeText(time) },
      }),
    onSuccess: storeBooking,
    onError: () => refreshBooking(id),
  });
}
