import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { jobTimeText } from "@/lib/booking/when";
import { refreshBooking, storeBooking } from "@/lib/query/bookings";
import type { Booking } from "@/shared/contract";
import type { JobTime } from "@/shared/scheduling";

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
