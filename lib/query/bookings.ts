import type { InfiniteData } from "@tanstack/react-query";
import type { Booking } from "@/shared/contract";
import { queryClient, refresh } from "./client";
import { queryKeys } from "./keys";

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
