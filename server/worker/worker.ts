import { setImmediate as yieldToRequests } from "node:timers/promises";
import { MINUTE, SECOND } from "@/shared/durations";
import {
  attendDueBookings,
  createClockWatch,
  recoverFromClockChange,
} from "../workflows/attend-bookings";
import { reviewAttention } from "../workflows/attention";
import { forgetExpired } from "../workflows/forget-expired";
import { renewDueHolds } from "../workflows/renew-holds";
import type { Runtime } from "../workflows/runtime";
import { settleDueHolds } from "../workflows/settle-holds";
import { createAlarm } from "./alarm";

/** Deadlines live in the database, so polling is all that a restart or another server's death needs. */
const POLL_INTERVAL = 100;
const PAUSE_AFTER_ERROR = SECOND;

type Chore = {
  /** Does one batch, and says whether it found work. */
  run(runtime: Runtime): Promise<boolean>;
  every: number;
  /** It also runs as soon as a transaction calls `wakeWorker`. */
  wakes?: boolean;
};

/** They run apart, so a slow card gateway delays no offer. */
const CHORES: Chore[] = [
  { run: attendDueBookings, every: POLL_INTERVAL, wakes: true },
  { run: renewDueHolds, every: 2 * POLL_INTERVAL },
  { run: settleDueHolds, every: 5 * POLL_INTERVAL },
  { run: forgetExpired, every: 10 * MINUTE },
  { run: reviewAttention, every: SECOND },
];

/** Gives the function that stops it, which resolves when the batches under way are done. */
export function startWorker(runtime: Runtime): () => Promise<void> {
  let stopping = false;
  const clockWatch: Chore = { run: createClockWatch(), every: POLL_INTERVAL };
  const chores = [clockWatch, ...CHORES].map((chore) => ({
    ...chore,
    alarm: createAlarm(),
  }));

  runtime.events.subscribe(({ kind }) => {
    if (kind === "work_due")
      for (const { wakes, alarm } of chores) if (wakes) alarm.ring();
  });

  const loops = chores.map(async ({ run, every, alarm }) => {
    while (!stopping) {
      alarm.reset();
      try {
        if (!(await run(runtime))) await alarm.wait(every);
      } catch (error) {
        runtime.logger.error(
          { err: error, chore: run.name },
          "The worker will try again",
        );
        await alarm.wait(PAUSE_AFTER_ERROR);
      }
      await yieldToRequests();
    }
  });

  return async () => {
    stopping = true;
    for (const { alarm } of chores) alarm.ring();
    await Promise.all(loops);
  };
}

/** Works until nothing is due. It makes no sweep, so a test that relies on it notices a forgotten wake-up. */
export async function settleEverything(runtime: Runtime): Promise<void> {
  await recoverFromClockChange(runtime);
  for (let busy = true; busy;) {
    busy = false;
    for (const { run } of CHORES) while (await run(runtime)) busy = true;
  }
}
