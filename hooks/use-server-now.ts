import { useEffect, useState } from "react";
import { onClockJump, serverNow } from "@/lib/clock/server-clock";
import { SECOND } from "@/shared/durations";

/** The server's time, refreshed at each multiple of `step` and whenever the clock is corrected. */
export function useServerNow(step = SECOND): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      const time = serverNow();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(tick, step - (time % step));
    }
    tick();
    const stopListening = onClockJump(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [step]);

  return now;
}
