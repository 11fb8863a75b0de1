import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { ThrowawayPostgres } from "../support/throwaway-postgres";
import {
  countDoubled,
  countLost,
  countStranded,
  readFinalBooks,
} from "./audit";
import { ADDRESS, registerCast, SETUP_CODE } from "./cast";
import { startServerProcess } from "./server-process";
import {
  actAsCustomer,
  actAsProvider,
  ignoreExpectedRefusal,
  type Journal,
} from "./traffic";

/** Every so many rounds, PostgreSQL goes down together with the server. */
const DATABASE_CRASH_EVERY = 3;

export type Tally = Record<
  | "bookings"
  | "acknowledged changes"
  | "requests cut off"
  | "lost"
  | "doubled"
  | "stranded"
  | "wrong holds"
  | "leaked reservations",
  number
>;

/** Repeats each action until `finish`, which gives how many requests then failed. One that fails earlier ends the run. */
function keepDoing(actions: (() => Promise<void>)[]): {
  finish(): Promise<number>;
} {
  let finishing = false;
  let cutOff = 0;
  const loops = actions.map(async (act) => {
    try {
      while (!finishing) await act().catch(ignoreExpectedRefusal);
    } catch (error) {
      if (!finishing) throw error;
      cutOff++;
    }
  });
  return {
    async finish() {
      finishing = true;
      await Promise.all(loops);
      return cutOff;
    },
  };
}

export async function playRounds(
  rounds: number,
  database: ThrowawayPostgres | { dataDir: string },
): Promise<Tally> {
  const postgres = "url" in database ? database : undefined;
  const place: Record<string, string> =
    "url" in database
      ? { DATABASE_URL: database.url }
      : { DATA_DIR: database.dataDir };
  const start = () =>
    startServerProcess({ ...place, SETUP_CODE, CARD_GATEWAY: "local" });
  const tally: Tally = {
    bookings: 0,
    "acknowledged changes": 0,
    "requests cut off": 0,
    lost: 0,
    doubled: 0,
    stranded: 0,
    "wrong holds": 0,
    "leaked reservations": 0,
  };

  let server = await start();
  const cast = await registerCast(() => server.url);
  for (let round = 1; round <= rounds; round++) {
    const journal: Journal = { confirms: [], acknowledged: [] };
    const providers = cast.providers.map(
      (provider) => () => actAsProvider(provider, journal),
    );
    const customers = cast.customers.map(
      (customer) => () => actAsCustomer(customer, cast, journal),
    );
    for (const { call } of cast.providers)
      await call("PUT /provider/presence", {
        body: { online: true, ...ADDRESS },
      });

    const load = keepDoing([...customers, ...providers]);
    const repliesBeforeKill = randomInt(10, 200);
    while (journal.acknowledged.length < repliesBeforeKill) await sleep(20);
    const [cutOff, killed] = [load.finish(), server.kill()];
    if (postgres && round % DATABASE_CRASH_EVERY === 0) {
      postgres.stop();
      postgres.start();
    }
    await killed;
    tally["requests cut off"] += await cutOff;
    tally["acknowledged changes"] += journal.acknowledged.length;

    server = await start();
    tally.lost += await countLost(cast.operator, journal);
    tally.doubled += await countDoubled(journal);
    tally.bookings += journal.confirms.filter(
      ({ bookingId }) => bookingId,
    ).length;
    // Nobody reports a position here, since a report would wake a booking that the server had forgotten.
    const clearing = keepDoing(providers);
    tally.stranded += await countStranded(cast);
    await clearing.finish();
    console.log(`Round ${round}: ${JSON.stringify(tally)}`);
  }
  await server.kill();

  const { confirmed, wrongHolds, leaked } = await readFinalBooks(database);
  tally.doubled += Math.max(0, confirmed - tally.bookings);
  tally.lost += Math.max(0, tally.bookings - confirmed);
  return { ...tally, "wrong holds": wrongHolds, "leaked reservations": leaked };
}
