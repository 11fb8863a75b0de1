import { AppState } from "react-native";
import { isOnScreen } from "@/lib/alerts/targets";
import { serverNow } from "@/lib/clock/server-clock";
import { lightHaptic } from "@/lib/device/haptics";
import {
  notificationPermission,
  removeAlert,
  showAlert,
} from "@/lib/device/notifications";
import { setRinging } from "@/lib/device/ringer";
import { showToast } from "@/lib/device/toast";
import type { LocalAlert } from "@/lib/device/types";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import { oneAtATime } from "@/lib/one-at-a-time";
import type { Offer } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { OFFER_LIFETIME } from "@/shared/scheduling";
import { offerId, sortOffers, useOfferStore } from "./offer-store";

/** The length of the sound, which a notification plays only once. */
const RING_LENGTH = 14 * SECOND;

const inTurn = oneAtATime();
/** By alert. On the phone's own clock, because the monotonic one stands still while it sleeps. */
const rung = new Map<string, { firstAt: number; lastAt?: number }>();
let nextCheck: ReturnType<typeof setTimeout> | undefined;

function alertOf(offer: Offer): LocalAlert {
  const formats = formatsFor();
  return {
    id: `offer:${offerId(offer)}`,
    title: offer.scheduledFor
      ? t("notifications.offer.scheduled", {
          time: formats.moment(offer.scheduledFor, offer),
        })
      : t("notifications.offer.now"),
    body: [
      formats.serviceName(offer.service),
      formats.distance(offer.distanceKm),
      formats.money(offer.totalMinor, offer.currency),
    ].join(" · "),
    target: { screen: "home" },
  };
}

/** Says what is ringing, whichever screen is open. */
async function tellInFront(alert: LocalAlert): Promise<void> {
  if ((await notificationPermission()) === "granted")
    return showAlert({ ...alert, urgency: "timely" });
  if (!isOnScreen(alert.target, "provider")) showToast(alert.title);
}

async function announce(alert: LocalAlert, inFront: boolean): Promise<void> {
  const now = Date.now();
  const isNew = !rung.has(alert.id);
  const times = rung.get(alert.id) ?? { firstAt: now };
  rung.set(alert.id, times);
  if (isNew) lightHaptic();
  if (inFront) return isNew ? tellInFront(alert) : undefined;

  const stillSounding = now - (times.lastAt ?? 0) < RING_LENGTH;
  if (stillSounding || now - times.firstAt >= OFFER_LIFETIME) return;
  times.lastAt = now;
  await removeAlert(alert.id);
  await showAlert({ ...alert, urgency: "ringing" });
}

/**
 * Rings while an offer is open, and stops when none is. In front the app plays the sound. Behind,
 * a notification does, and is raised again when it has played out. Call it as often as you like.
 */
export const ringForOffers = (): Promise<void> =>
  inTurn(async () => {
    const { open } = sortOffers(useOfferStore.getState().seen, serverNow());
    const alerts = open.map(alertOf);
    setRinging("offer", open.length > 0);
    clearTimeout(nextCheck);
    if (open.length > 0) nextCheck = setTimeout(ringForOffers, SECOND);

    for (const id of [...rung.keys()]) {
      if (alerts.some((alert) => alert.id === id)) continue;
      rung.delete(id);
      await removeAlert(id);
    }
    for (const alert of alerts)
      await announce(alert, AppState.currentState === "active");
  }).catch(console.warn);
