import { useMutation } from "@tanstack/react-query";
import { failureText } from "@/lib/api/failure";
import { askToConfirm } from "@/lib/device/ask";
import { askPermission } from "@/lib/device/permissions";
import { locate } from "@/lib/duty/reports";
import { switchPresence } from "@/lib/data/provider-profile";
import { useBookings } from "@/lib/data/bookings";
import { markNoticesSeen, useNotices } from "@/lib/data/notices";
import { useT } from "@/hooks/use-language";
import { MINUTE } from "@/shared/durations";

/** Gives what stood in the way, if anything did. */
async function goOnline(): Promise<"denied" | "noPosition" | undefined> {
  if ((await askPermission("location")) !== "granted") return "denied";
  const fix = await locate(MINUTE);
  if (!fix) return "noPosition";
  await switchPresence(fix);
  askPermission("notifications").catch(console.warn);
  return undefined;
}

export function useOnlineSwitch(isOnline: boolean): {
  set: (online: boolean) => Promise<void>;
  switching: boolean;
  failure: string | undefined;
} {
  const t = useT();
  const count = useBookings("upcoming").total ?? 0;
  const approvals = useNotices().filter(({ kind }) => kind === "approved");
  const change = useMutation({
    mutationFn: (online: boolean) =>
      online ? goOnline() : switchPresence(null).then(() => undefined),
  });

  const mayGoOffline = async () =>
    count === 0 ||
    askToConfirm({
      title: t("provider.online.confirmTitle"),
      message: t("provider.online.jobsStay", { count }),
      confirmLabel: t("provider.online.confirm"),
    });

  // A refused permission has a notice of its own.
  const obstacle =
    change.data === "noPosition" ? t("provider.online.noPosition") : undefined;
  // A switch whose reply was lost may have been made all the same.
  const failed = change.error && change.variables !== isOnline;
  return {
    set: async (online) => {
      markNoticesSeen(approvals.map(({ id }) => id));
      if (online || (await mayGoOffline())) change.mutate(online);
    },
    switching: change.isPending,
    failure: failed ? failureText(change.error, t) : obstacle,
  };
}
