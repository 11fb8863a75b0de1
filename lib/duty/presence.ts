import { api } from "@/lib/api";
import { removeAlert, scheduleAlert } from "@/lib/device/notifications";
import { deliverLocally } from "@/lib/device/push-gateway";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import { queryClient, refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { ProviderProfile, RouteInput } from "@/shared/contract";
import { PRESENCE_STALE_AFTER, type Point } from "@/shared/distance";
import { changeDuty, currentDuty, needsPresence } from "./duty-store";

const SILENCE_ALERT = "silence";

/** Whatever reads or sets "online" takes its turn, so a report in flight cannot undo going offline. */
const inTurn = oneAtATime();

export const cancelSilenceAlert = (): Promise<void> =>
  removeAlert(SILENCE_ALERT).catch(console.warn);

/** Every report puts it off, so it rings only once reports stop, even if the system has closed the app. */
async function putOffSilenceAlert(): Promise<void> {
  await cancelSilenceAlert();
  if (!needsPresence(currentDuty())) return;
  await scheduleAlert(
    {
      id: SILENCE_ALERT,
      title: t("notifications.silence.title"),
      body: t("notifications.silence.body"),
      target: { screen: "offers" },
    },
    PRESENCE_STALE_AFTER,
  ).catch(console.warn);
}

async function putPresence(
  body: RouteInput<"PUT /provider/presence">["body"],
): Promise<void> {
  const { online, offers } = await api("PUT /provider/presence", { body });
  changeDuty({ online });
  queryClient.setQueryData<ProviderProfile>(
    queryKeys.providerProfile,
    (profile) => profile && { ...profile, online },
  );
  // In the background, where the socket may be suspended, this is how a job card arrives.
  for (const offer of offers) deliverLocally({ type: "offer.made", ...offer });
  if (offers.length > 0 || !online) void refresh(queryKeys.offers);
  await putOffSilenceAlert();
}

export const fetchProviderProfile = (): Promise<ProviderProfile> =>
  inTurn(async () => {
    const profile = await api("GET /provider/profile");
    changeDuty({ online: profile.online && profile.approved });
    return profile;
  });

export const goOnlineAt = ({ lat, lng }: Point): Promise<void> =>
  inTurn(() => putPresence({ online: true, lat, lng }));

export const goOffline = (): Promise<void> =>
  inTurn(() => putPresence({ online: false }));

export const renewPresence = ({ lat, lng }: Point): Promise<void> =>
  inTurn(async () => {
    if (!needsPresence(currentDuty())) return;
    const report = { online: true, renew: true, lat, lng } as const;
    await putPresence(report);
  });
