import { MINUTE } from "@/shared/durations";
import { allInOrder } from "../db/database";
import type { Tx } from "../db/tx";
import { isDatabaseUnreachable } from "../db/unreachable";
import { CLOCK_TOLERANCE, followClockBack } from "../dispatch/clock-set-back";
import {
  findDueWork,
  lockDue,
  lockExpired,
  setAside,
  sweepWaiting,
  type DueWork,
} from "../dispatch/due-work";
import { dropDueRechecks, followRechecks } from "../dispatch/follow-rechecks";
import { lockDispatch } from "../dispatch/lock";
import { lapseOverdueOffers } from "../dispatch/offer-endings";
import { searchFor } from "../dispatch/search";
import { contextOf } from "../dispatch/timetable";
import { expireBookings } from "./end-booking";
import type { Runtime } from "./runtime";

const SET_ASIDE_FOR = MINUTE;
const SWEEP_INTERVAL = MINUTE;

async function expireBatch(tx: Tx): Promise<boolean> {
  const expired = await lockExpired(tx);
  await expireBookings(tx, expired);
  return expired.length > 0;
}

async function recheckBatch({
  db,
  clock,
  transact,
}: Runtime): Promise<boolean> {
  try {
    return await transact(followRechecks);
  } catch (error) {
    if (!isDatabaseUnreachable(error)) await dropDueRechecks(db, clock.now());
    throw error;
  }
}

/** A batch that fails is tried a booking at a time, so that one which keeps failing holds up no other. */
async function searchBatch(
  runtime: Runtime,
  onlyId: string | null = null,
): Promise<boolean> {
  let ids: string[] = [];
  try {
    await runtime.transact(async (tx) => {
      const [, locked, context] = await allInOrder([
        lockDispatch(tx),
        lockDue(tx, onlyId),
        contextOf(tx),
      ]);
      ids = locked;
      if (ids.length > 0) await searchFor(tx, context, ids);
    });
  } catch (error) {
    if (isDatabaseUnreachable(error) || ids.length === 0) throw error;
    runtime.logger.error({ err: error, bookingIds: ids }, "A search failed");
    if (onlyId)
      await setAside(runtime.db, onlyId, runtime.clock.now() + SET_ASIDE_FOR);
    else for (const id of ids) await searchBatch(runtime, id);
  }
  return ids.length > 0;
}

/** Lapses come first and rechecks next, so that a new booking cannot take a provider whom an older one waits for. */
export async function advanceSearches(
  runtime: Runtime,
  due: DueWork,
): Promise<boolean> {
  if (due.lapses && (await runtime.transact(lapseOverdueOffers))) return true;
  const followed = due.rechecks && (await recheckBatch(runtime));
  return (
    ((followed || due.searches) && (await searchBatch(runtime))) || followed
  );
}

/** Does one batch of what is due, and says whether there was any. */
export async function attendDueBookings(runtime: Runtime): Promise<boolean> {
  const due = await findDueWork(runtime.db, runtime.clock.now());
  return (
    (due.expiries && (await runtime.transact(expireBatch))) ||
    advanceSearches(runtime, due)
  );
}

export const recoverFromClockChange = (
  { transact }: Runtime,
  lastReading: number | null = null,
): Promise<void> => transact((tx) => followClockBack(tx, lastReading));

/** A chore that follows a clock which is set back, and sweeps each minute, so a forgotten wake-up costs no more. */
export function createClockWatch(): (runtime: Runtime) => Promise<boolean> {
  let lastReading: number | null = null;
  let sweptAt = -Infinity;
  return async function watchClock(runtime) {
    const now = runtime.clock.now();
    // At the start too, since it may have been set while no server was running.
    if (now + CLOCK_TOLERANCE < (lastReading ?? Infinity))
      await recoverFromClockChange(runtime, lastReading);
    lastReading = now;
    if (now < sweptAt || now >= sweptAt + SWEEP_INTERVAL) {
      await runtime.transact(sweepWaiting);
      sweptAt = now;
    }
    return false;
  };
}
