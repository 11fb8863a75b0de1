import { useEffect, useState } from "react";
import { serverNow } from "@/lib/clock/server-clock";
import { useNotices } from "@/lib/data/notices";
import { playRing, prepareRing, stopRing } from "@/lib/device/ring-player";
import { SECOND } from "@/shared/durations";

const ONE_RING = 2 * SECOND;

/** Rings once when a booking joins Needs attention, since a desktop's notifications are often off or silent. */
export function useAttentionRing(): void {
  const [openedAt] = useState(serverNow);
  const [newest, setNewest] = useState(openedAt);
  const latest = Math.max(...useNotices().map(({ at }) => Date.parse(at)));
  if (latest > newest) setNewest(latest);

  useEffect(prepareRing, []);
  useEffect(() => {
    if (newest === openedAt) return;
    playRing();
    const timer = setTimeout(stopRing, ONE_RING);
    return () => {
      clearTimeout(timer);
      stopRing();
    };
  }, [newest, openedAt]);
}
