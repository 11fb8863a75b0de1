import { bookingsQuery } from "@/lib/data/bookings";
import { detectIfAllowed } from "@/hooks/places/use-job-address";
import { earlierAddressesQuery } from "@/lib/data/places";
import { serviceTypesQuery } from "@/lib/data/service-types";
import { queryClient } from "@/lib/query/client";

/** Lets the server and the position work while Home is first drawn, rather than after. */
export function prefetchHome(): void {
  // Home shows any failure, from the same queries.
  void Promise.allSettled([
    queryClient.query(serviceTypesQuery),
    queryClient.infiniteQuery(bookingsQuery("upcoming")),
    queryClient.query(earlierAddressesQuery),
    detectIfAllowed(),
  ]);
}
