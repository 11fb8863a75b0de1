import { removeAlert, scheduleAlert } from "@/lib/device/notifications";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import { PRESENCE_STALE_AFTER } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { currentDuty, needsPresence, type ReportKind } from "./duty-store";

/** Longer than a tunnel. */
const TRIP_SILENCE = 2 * MINUTE;

const inTurn = oneAtATime();

const ALERTS = {
  presence: {
    id: "silence",
    title: "notifications.silence.title",
    body: "notifications.silence.body",
    after: PRESENCE_STALE_AFTER,
  },
  ping: {
    id: "trip-silence",
    title: "provider.warning.ping",
    body: "provider.alerts.tripSilence",
    after: TRIP_SILENCE,
  },
} as const;

const isExpected = (kind: ReportKind): boolean =>
  kind === "ping"
    ? currentDuty().tripId !== null
    : needsPresence(currentDuty());

/** Every report puts its alert off, so it rings only once reports stop, even if the system has closed the app. */
export const putOffSilenceAlert = (kind: ReportKind): Promise<void> =>
  inTurn(async () => {
    const { id, title, body, after } = ALERTS[kind];
    await removeAlert(id);
    if (!isExpected(kind)) return;
    await scheduleAlert(
      {
        id,
        title: t(title),
        body: t(body),
        target: { screen: "home" },
        urgency: "timely",
      },
      after,
    );
  }).catch(console.warn);

/** For the reports that the duty no longer calls for. */
export const cancelSilenceAlerts = (): Promise<void> =>
  inTurn(async () => {
    for (const kind of ["presence", "ping"] as const)
      if (!isExpected(kind)) await removeAlert(ALERTS[kind].id);
  }).catch(console.warn);
