import {
  setImmediate as yieldToRequests,
  setTimeout as sleep,
} from "node:timers/promises";
import { SECOND } from "@/shared/durations";
import { attendDueBookings } from "../workflows/attend-bookings";
import { renewDueHolds } from "../workflows/renew-holds";
import type { Runtime } from "../workflows/runtime";
import { settleDueHolds } from "../workflows/settle-holds";

/** Deadlines live in the database, so looking often is all that a restart, a clock jump or another server's death needs. */
const LOOK_EVERY = 100;
const PAUSE_AFTER_ERROR = SECOND;

/** Each does one batch and says whether it found work. They run apart, so a slow card gateway delays no offer. */
const CHORES = [
  { run: attendDueBookings, every: LOOK_EVERY },
  { run: renewDueHolds, every: 2 * LOOK_EVERY },
  { run: settleDueHolds, every: 5 * LOOK_EVERY },
];

/** Gives the function that stops it, which resolves when the batches under way are done. */
export function startWorker(runtime: Runtime): () => Promise<void> {
  const stopping = new AbortController();
  const rest = (duration: number) =>
    sleep(duration, undefined, { signal: stopping.signal }).catch(() => {});

  const loops = CHORES.map(async ({ run, every }) => {
    while (!stopping.signal.aborted) {
      try {
        await ((await run(runtime)) ? yieldToRequests() : rest(every));
      } catch (error) {
        runtime.logger.error(
          { err: error, chore: run.name },
          "The worker will try again",
        );
        await rest(PAUSE_AFTER_ERROR);
      }
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

/** Works until nothing is due. */
export async function settleEverything(runtime: Runtime): Promise<void> {
  for (let busy = true; busy;) {
    busy = false;
    for (const { run } of CHORES) busy = (await run(runtime)) || busy;
  }
}
