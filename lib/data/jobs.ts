import { askPermission } from "@/lib/device/permissions";
import { showToast } from "@/lib/device/toast";
import { changeDuty, dutyOfJobs } from "@/lib/duty/duty-store";
import { t } from "@/lib/i18n";
import { queryClient } from "@/lib/query/client";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type { Booking } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { ProgressStep } from "@/shared/statuses";
import { bookingsQuery, fetchBooking, rememberBooking } from "./bookings";

// A job is a booking as its provider sees it, so it is read through ./bookings.

type Step = {
  id: string;
  status: ProgressStep;
  cashReceived?: boolean;
  unpaid?: boolean;
};
type NewArrival = { id: string; at: number };

const markStep = defineWrite({
  send: ({ id, ...body }: Step, client) =>
    client("POST /bookings/:id/progress", { params: { id }, body }),
  changes: ["bookings", "takings"],
  landed: async ({ id, status }) => {
    const job = await fetchBooking(id);
    return job.status === status && job;
  },
  onDone: async (job) => {
    // Pings start and stop now, not when the list has been refetched.
    await queryClient.cancelQueries({
      queryKey: bookingsQuery("upcoming").queryKey,
    });
    changeDuty(dutyOfJobs([job]));
    rememberBooking(job);
    if (job.status === "en_route")
      askPermission("location").catch(console.warn);
    if (job.status === "completed")
      showToast(
        t(
          job.paymentStatus === "unpaid"
            ? "provider.job.unpaidToast"
            : "provider.job.completedToast",
        ),
      );
  },
});

export const useMarkStep = (): WriteState<Step, Booking> => useWrite(markStep);

const sayRunningLate = defineWrite({
  send: ({ id, at }: NewArrival, client) =>
    client("POST /bookings/:id/running-late", {
      params: { id },
      body: { expectedAt: toIso(at) },
    }),
  changes: ["bookings"],
  onDone: rememberBooking,
});

export const useRunningLate = (): WriteState<NewArrival, Booking> =>
  useWrite(sayRunningLate);
