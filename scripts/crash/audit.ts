import { setTimeout as sleep } from "node:timers/promises";
import { pino } from "pino";
import { createSkippableClock } from "@/server/clock";
import { openDatabase, type DatabaseTarget } from "@/server/db/open";
import { Refusal, type CallApi } from "@/server/demo/api-client";
import { settleEverything } from "@/server/worker/worker";
import { createRuntime } from "@/server/workflows/runtime";
import { MINUTE, SECOND } from "@/shared/durations";
import type { Cast } from "./cast";
import { ignoreExpectedRefusal, type Journal } from "./traffic";

/** Shorter than an offer, so a booking that only a lapse would rescue counts as stranded. */
const PATIENCE = 30 * SECOND;

/** How many of the statuses that a reply reported are missing from their booking's history. */
export async function countLost(
  operator: CallApi,
  { acknowledged }: Journal,
): Promise<number> {
  let lost = 0;
  for (const id of new Set(acknowledged.map((reply) => reply.id))) {
    const { items } = await operator("GET /bookings/:id/history", {
      params: { id },
    }).catch((error: unknown) => {
      if (error instanceof Refusal && error.status === 404)
        return { items: [] };
      throw error;
    });
    lost += acknowledged.filter(
      (reply) =>
        reply.id === id && !items.some(({ status }) => status === reply.status),
    ).length;
  }
  return lost;
}

/** Sends every Confirm again, as an app would after a timeout, and counts those that changed booking. */
export async function countDoubled({ confirms }: Journal): Promise<number> {
  let doubled = 0;
  for (const confirm of confirms) {
    const again = await confirm
      .customer("POST /bookings", confirm.request)
      .catch(ignoreExpectedRefusal);
    confirm.bookingId ??= again?.id;
    if (again?.id !== confirm.bookingId) doubled++;
  }
  return doubled;
}

/** Prints what the operator would see of it, since a round cannot be played again. */
async function explainStranded(operator: CallApi, id: string): Promise<void> {
  const params = { id };
  const [history, providers] = await Promise.all([
    operator("GET /bookings/:id/history", { params }),
    operator("GET /operator/bookings/:id/providers", { params }),
  ]);
  console.error(`Booking ${id} is stranded.`);
  console.table(
    history.items.map(({ at, kind, status, outcome, provider }) => ({
      at,
      event: outcome ?? status ?? kind,
      provider: provider?.id,
    })),
  );
  console.table(providers.items, ["providerId", "unfit", "holdsReservation"]);
}

/** Waits while the providers work off the open bookings, and counts those left when nothing moves any more. */
export async function countStranded({ operator }: Cast): Promise<number> {
  const listOpen = async () =>
    (await operator("GET /operator/bookings", { query: { limit: 200 } })).items;
  let [open, movedAt] = [await listOpen(), Date.now()];
  while (open.length > 0 && Date.now() - movedAt < PATIENCE) {
    await sleep(200);
    const stillOpen = await listOpen();
    if (stillOpen.length !== open.length) movedAt = Date.now();
    open = stillOpen;
  }
  for (const { id } of open) await explainStranded(operator, id);
  return open.length;
}

/** Lets the retries of dead requests fall due, then holds the gateway's books and the reservations against the bookings. */
export async function readFinalBooks(
  target: DatabaseTarget,
): Promise<{ confirmed: number; wrongHolds: number; leaked: number }> {
  const connection = await openDatabase(target);
  try {
    const clock = createSkippableClock(Date.now() + 5 * MINUTE);
    await settleEverything(
      await createRuntime({
        connection,
        clock,
        logger: pino(),
        cardGateway: "local",
      }),
    );
    const { rows } = await connection.pool.query(`
      select
        (select count(*)::int from bookings where replaces_id is null) as confirmed,
        (select count(*)::int from reservations join bookings on id = booking_id where status <> 'requested') as leaked,
        (select count(*)::int from local_gateway_holds hold
          full join (select * from bookings where status = 'completed' and payment_method = 'card') job on job.hold_id = hold.key
          where case when job.id is null then hold.state <> 'released'
            else hold.state is distinct from 'captured' or job.payment_status <> 'paid' end) as "wrongHolds"`);
    return rows[0];
  } finally {
    await connection.close();
  }
}
