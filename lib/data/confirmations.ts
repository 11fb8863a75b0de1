import { useQueries } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { failureCode, wasRefused } from "@/lib/api/failure";
import type { BookingRequest } from "@/lib/booking/booking-request";
import { dispatchConfirm, useDrafts } from "@/lib/booking/drafts";
import { serverNow } from "@/lib/clock/server-clock";
import { refreshResources } from "@/lib/query/client";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type { Booking } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { BOOKING_CHANGES, rememberBooking } from "./bookings";

const ASK_EVERY = 3 * SECOND;

type Confirm = { key: string; request: BookingRequest };

const confirmBooking = defineWrite({
  send: ({ key, request }: Confirm, client) =>
    client("POST /bookings", {
      headers: { "idempotency-key": key },
      body: request,
    }),
  changes: BOOKING_CHANGES,
  onDone: (booking, { key, request }) => {
    rememberBooking(booking);
    dispatchConfirm(request.serviceTypeId, { type: "answered", key, booking });
  },
});

/** Tells the reducer how the request ended, even if the form has been left. */
export const useSendConfirm = (): WriteState<Confirm, Booking> =>
  useWrite(confirmBooking, {
    onError: (error, { request }) => {
      const refused = wasRefused(error);
      dispatchConfirm(request.serviceTypeId, {
        type: refused ? "refused" : "noReply",
      });
      if (refused)
        void refreshResources([
          "installation",
          "payment-cards",
          "service-types",
        ]);
    },
  });

/** Asks what became of a key, and tells the reducer. True if it made a booking. */
export async function lookUpConfirm(
  serviceTypeId: string,
  key: string,
): Promise<boolean> {
  const askedAt = serverNow();
  try {
    const booking = await api("GET /confirmations/:key", { params: { key } });
    if (dispatchConfirm(serviceTypeId, { type: "found", key, booking })) {
      rememberBooking(booking);
      void refreshResources(BOOKING_CHANGES);
    }
    return true;
  } catch (error) {
    if (failureCode(error) !== "not_found") throw error;
    dispatchConfirm(serviceTypeId, { type: "notFound", key, askedAt });
    return false;
  }
}

/** Keeps asking about every Confirm that got no reply, whichever screen is open. Mount it once. */
export function useSettleConfirms(): void {
  const confirms = useDrafts((drafts) => drafts.confirms);
  useQueries({
    queries: Object.entries(confirms).flatMap(([serviceTypeId, state]) =>
      state.phase === "unanswered" || state.phase === "notBooked"
        ? {
            // Under bookings, so that a request that arrives late is noticed.
            queryKey: ["bookings", "confirmation", state.key, state.sentAt],
            queryFn: () => lookUpConfirm(serviceTypeId, state.key),
            refetchInterval: state.phase === "unanswered" ? ASK_EVERY : 0,
            gcTime: 0,
          }
        : [],
    ),
  });
}
