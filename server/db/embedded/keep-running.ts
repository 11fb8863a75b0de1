import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { SECOND } from "@/shared/durations";
import type { Engine } from "./engine";

const RESTART_AFTER = 2 * SECOND;

export type KeptEngine = { current(): Engine; close(): Promise<void> };

/** Whenever the engine ends, tries `restart` until it works. A new engine replays the log, as after a crash. */
export function keepRunning(
  first: Engine,
  restart: () => Promise<Engine>,
  logger?: Logger,
): KeptEngine {
  const closing = new AbortController();
  const { signal } = closing;
  let engine = first;

  async function bringBack(): Promise<void> {
    let logged: string | undefined;
    for (let error: Error = engine.ended.reason; ;) {
      if (error.message !== logged)
        logger?.error(
          { reason: (logged = error.message) },
          "The embedded database is down, and will be tried again",
        );
      await sleep(RESTART_AFTER, undefined, { signal });
      try {
        engine = await restart();
        return logger?.info("The embedded database is back");
      } catch (thrown) {
        error = thrown as Error;
      }
    }
  }

  async function watch(): Promise<void> {
    while (!signal.aborted) {
      if (!engine.ended.aborted) await once(engine.ended, "abort", { signal });
      await bringBack();
    }
  }

  // It fails only by being closed.
  const watching = watch().catch(() => {});
  return {
    current: () => engine,
    async close() {
      closing.abort();
      await watching;
      await engine.close();
    },
  };
}
