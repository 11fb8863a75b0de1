import { skipToken, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { defineWrite } from "@/lib/writes";
import type { Booking, EarlierCaller, RouteInput } from "@/shared/contract";
import { isOpen } from "@/shared/statuses";
import { BOOKING_CHANGES, rememberBooking } from "./bookings";

export function useEarlierCaller(
  phone: string | undefined,
): EarlierCaller | undefined {
  return useQuery({
    queryKey: ["people", "caller", phone],
    queryFn: phone
      ? () => api("GET /operator/callers", { query: { phone } })
      : skipToken,
  }).data?.items[0];
}

export async function openBookingsOfNumber(phone: string): Promise<Booking[]> {
  const { items } = await api("GET /operator/bookings", {
    query: { scope: "all", q: phone },
  });
  return items.filter(({ status }) => isOpen(status));
}

export const bookForCaller = defineWrite({
  send: (body: RouteInput<"POST /operator/bookings">["body"], client) =>
    client("POST /operator/bookings", { body }),
  changes: [...BOOKING_CHANGES, "people"],
  onDone: rememberBooking,
});

export const eraseCaller = defineWrite({
  send: (id: string, client) =>
    client("DELETE /operator/callers/:id", { params: { id } }),
  changes: ["people", "bookings", "diary"],
});
