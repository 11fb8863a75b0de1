import { storeProfile } from "@/lib/data/provider-profile";
import { localPushGateway } from "@/lib/device/push-gateway";
import { prepareRing } from "@/lib/device/ring-player";
import { onSessionEnd } from "@/lib/session/personal-data";
import { useAlarmAdvice } from "./alarm-advice";
import { tuneBackgroundUpdates } from "./background-updates";
import { useDutyStore } from "./duty-store";
import { ringForOffers } from "./offer-alerts";
import { noteOfferEnded, noteOfferMade, useOfferStore } from "./offer-store";
import { forgetReports } from "./reports";

let started = false;

/** Starts what a provider needs with or without a screen. A second call does nothing. */
export function startDuty(): void {
  if (started) return;
  started = true;
  prepareRing();
  useAlarmAdvice.start().catch(console.warn);
  useDutyStore.subscribe(({ duty }, before) => {
    if (duty && duty.online !== before.duty?.online)
      storeProfile({ online: duty.online });
  });
  useOfferStore.subscribe(ringForOffers);
  localPushGateway.onMessage((message) => {
    if (message.type === "offer.made") noteOfferMade(message);
    if (message.type === "offer.ended")
      noteOfferEnded(message.bookingId, message.outcome);
  });
  onSessionEnd(() => {
    useDutyStore.setState({}, true);
    useOfferStore.setState(useOfferStore.getInitialState());
    forgetReports();
    return tuneBackgroundUpdates();
  });
}
