import { watchNetwork } from "@/lib/device/network";
import { useConnectionStore } from "@/lib/stores/connection";
import { SECOND } from "@/shared/durations";
import { api } from ".";

const PROBE_INTERVAL = 3 * SECOND;

/** The client records the outcome of every request, so a probe needs no handling of its own. */
async function probeServer(): Promise<void> {
  await api("GET /health").catch(() => undefined);
}

/** Keeps asking while the server is out of reach, and says when it is back. */
export function watchConnection(onBack: () => void): () => void {
  let probing = false;
  const timer = setInterval(async () => {
    if (probing || useConnectionStore.getState().reachable) return;
    probing = true;
    await probeServer();
    probing = false;
  }, PROBE_INTERVAL);

  const stopNetwork = watchNetwork((networkUp) => {
    if (networkUp === useConnectionStore.getState().networkUp) return;
    useConnectionStore.setState(
      networkUp ? { networkUp } : { networkUp, reachable: false },
    );
    void probeServer();
  });
  const stopStore = useConnectionStore.subscribe((state, before) => {
    if (state.reachable && !before.reachable) onBack();
  });

  return () => {
    clearInterval(timer);
    stopNetwork();
    stopStore();
  };
}
