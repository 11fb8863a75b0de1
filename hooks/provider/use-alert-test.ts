import { useEffect, useState } from "react";
import { removeAlert, scheduleAlert } from "@/lib/device/notifications";
import { setRinging } from "@/lib/device/ringer";
import { t } from "@/lib/i18n";
import { SECOND } from "@/shared/durations";

const ALERT_ID = "alert-test";
const RING_FOR = 6 * SECOND;
const TIME_TO_POCKET = 10 * SECOND;

type TestStage = "idle" | "waiting" | "ringing";

/** Rings as an offer does: at once, or after `waiting` long enough to put the phone away. */
export function useAlertTest(): [TestStage, (stage: TestStage) => void] {
  const [stage, setStage] = useState<TestStage>("idle");

  useEffect(() => {
    if (stage === "idle") return;
    setRinging("test", stage === "ringing");
    const timer =
      stage === "waiting"
        ? setTimeout(() => setStage("ringing"), TIME_TO_POCKET)
        : setTimeout(() => setStage("idle"), RING_FOR);
    return () => {
      clearTimeout(timer);
      setRinging("test", false);
    };
  }, [stage]);

  function goTo(next: TestStage): void {
    setStage(next);
    if (next !== "waiting")
      return void removeAlert(ALERT_ID).catch(console.warn);
    scheduleAlert(
      {
        id: ALERT_ID,
        title: t("provider.alerts.testTitle"),
        body: t("provider.alerts.testBody"),
        target: { screen: "home" },
        urgency: "ringing",
      },
      TIME_TO_POCKET,
    ).catch(console.warn);
  }

  return [stage, goTo];
}
