import { watchNetwork } from "@/lib/device/network";
import { useConnectionStore } from "@/lib/stores/connection";
import { SECOND } from "@/shared/durations";
import { api } from ".";

const PROBE_INTERVAL = 3 * SECOND;
const LONGEST_PAUSE = 30 * SECOND;

/**
 * Runs the action at once, but ever more rarely while it keeps being asked for. A proxy that fails
 * one route makes the server seem to go and come back with each round of refetches.
 */
function withBackoff(action: () => void) {
  let pause = 0;
  let lastRunAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function run(): void {
    const settled = performance.now() - lastRunAt > pause + PROBE_INTERVAL * 2;
    pause = settled ? SECOND : Math.min(pause * 2, LONGEST_PAUSE);
    lastRunAt = performance.now();
    timer = undefined;
    action();
  }
  return {
    ask(): void {
      const wait = lastRunAt + pause - performance.now();
      if (wait > 0 || timer) timer ??= setTimeout(run, wait);
      else run();
    },
    cancel: () => clearTimeout(timer),
  };
}

/** The client records the outcome of every request, so a probe needs no handling of its own. */
async function probeServer(): Promise<void> {
  await api("GET /health").catch(() => undefined);
}

/** Keeps asking while the server is out of reach, and says when it is back. */
export function watchConnection(onBack: () => void): () => void {
  const comeback = withBackoff(onBack);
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
    if (state.reachable && !before.reachable) comeback.ask();
  });

  return () => {
    clearInterval(timer);
    comeback.cancel();
    stopNetwork();
    stopStore();
  };
}
