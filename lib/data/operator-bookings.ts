import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite } from "@/lib/writes";
import type { Booking, ProviderChoice, RouteInput } from "@/shared/contract";
import { BOOKING_CHANGES, rememberBooking } from "./bookings";

export type BookingFilter = Pick<
  RouteInput<"GET /operator/bookings">["query"],
  "q" | "from" | "to" | "providerId" | "status"
>;

export const useBookingSearch = (filter: BookingFilter): Pages<Booking> =>
  usePages(
    pagesQuery(["bookings", "search", filter], (cursor) =>
      api("GET /operator/bookings", {
        query: { ...filter, scope: "all", cursor },
      }),
    ),
  );

const unpaidQuery = pagesQuery(["bookings", "unpaid"], (cursor) =>
  api("GET /operator/unpaid", { query: { cursor } }),
);

export const useUnpaidJobs = (): Pages<Booking> => usePages(unpaidQuery);

/** Best first. They change with any provider's day, as the diary does. */
export function useProviderChoices(
  id: string,
): UseQueryResult<ProviderChoice[]> {
  return useQuery({
    queryKey: ["diary", "choices", id],
    queryFn: async () =>
      (await api("GET /operator/bookings/:id/providers", { params: { id } }))
        .items,
  });
}

export const assignBooking = defineWrite({
  send: (request: RouteInput<"POST /operator/bookings/:id/assign">, client) =>
    client("POST /operator/bookings/:id/assign", request),
  changes: BOOKING_CHANGES,
  onDone: rememberBooking,
});

export const findSomeoneElse = defineWrite({
  send: (id: string, client) =>
    client("POST /operator/bookings/:id/find-someone-else", { params: { id } }),
  changes: BOOKING_CHANGES,
  onDone: rememberBooking,
});

export const settleUnpaidJob = defineWrite({
  send: (request: RouteInput<"POST /operator/unpaid/:id/settle">, client) =>
    client("POST /operator/unpaid/:id/settle", request),
  changes: ["bookings", "diary", "takings"],
});
