import { useMutation } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { askToConfirm } from "@/lib/device/ask";
import { askPermission } from "@/lib/device/permissions";
import { showToast } from "@/lib/device/toast";
import { changeDuty, dutyOfJobs } from "@/lib/duty/duty-store";
import { cashDueMinor } from "@/lib/duty/job-steps";
import { leaveBy, useJobDistances } from "@/lib/duty/leave-by";
import { queryClient } from "@/lib/query/client";
import { refreshBooking, storeBooking } from "@/lib/data/bookings";
import { queryKeys } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import type { ProgressStep } from "@/shared/statuses";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";

/** The next step's button takes the last one's place, and no step can be undone. */
const DOUBLE_TAP = SECOND / 2;

export function useJobStep(job: Booking): {
  mark: (step: ProgressStep) => Promise<void>;
  marking: boolean;
  error: unknown;
} {
  const t = useT();
  const formats = useFormats();
  const progress = useMutation({
    mutationFn: async (body: {
      status: ProgressStep;
      cashReceived: boolean;
    }) => {
      const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP));
      const moved = await api("POST /bookings/:id/progress", {
        params: { id: job.id },
        body,
      });
      // Pings start and stop now, not when the list has been refetched.
      await queryClient.cancelQueries({ queryKey: queryKeys.bookingLists });
      changeDuty(dutyOfJobs([moved]));
      storeBooking(moved);
      if (moved.status === "en_route")
        askPermission("location").catch(console.warn);
      if (moved.status === "completed")
        showToast(t("provider.job.completedToast"));
      await pause;
    },
    onError: () => refreshBooking(job.id),
  });

  async function mark(status: ProgressStep): Promise<void> {
    const cashReceived = status === "completed" && cashDueMinor(job) > 0;
    const amount = formats.money(job.totalMinor, job.currency);
    const confirmed =
      !cashReceived ||
      (await askToConfirm({
        title: t("provider.cash.title", { amount }),
        message: t("provider.cash.message"),
        confirmLabel: t("provider.cash.received"),
        cancelLabel: t("provider.cash.notYet"),
      }));
    if (confirmed) progress.mutate({ status, cashReceived });
  }

  // A step whose reply was lost may have been taken all the same.
  const taken = progress.variables?.status === job.status;
  return {
    mark,
    marking: progress.isPending,
    error: taken ? undefined : progress.error,
  };
}

/** For a scheduled job that has not been started. */
export function useLeaveBy({
  id,
  status,
  scheduledFor,
}: Booking): number | undefined {
  const distanceKm = useJobDistances(({ kmByJob }) => kmByJob[id]);
  return status === "accepted" && scheduledFor
    ? leaveBy(scheduledFor, distanceKm)
    : undefined;
}
