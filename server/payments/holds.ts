import { randomUUID } from "node:crypto";
import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";
import { holds, type HoldRow, type HoldState } from "@/drizzle/schema";
import { HOUR, MINUTE, SECOND } from "@/shared/durations";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import type { CardRow } from "./cards";
import { askGateway, type CardGateway, type HoldRequest } from "./gateway";

/** An intent that no booking has taken by then belongs to a request that died. */
const INTENT_LIFETIME = 2 * MINUTE;
const RETRY_AFTER = 30 * SECOND;
const MARGIN_AFTER_JOB = 48 * HOUR;

export type AuthorizedHold = { id: string; lapsesAt: number };
type Charge = { amountMinor: number; currency: string };

export const outlastsJob = (lapsesAt: number, jobEndsAt: number): boolean =>
  lapsesAt >= jobEndsAt + MARGIN_AFTER_JOB;

/** Recorded before the gateway is called, so that a crash leaves something for the worker to release. */
export async function intendHold(
  tx: Tx,
  purpose: string,
  card: CardRow,
  { amountMinor, currency }: Charge,
): Promise<HoldRequest> {
  const [earlier] = await tx.db
    .select()
    .from(holds)
    .where(and(eq(holds.purpose, purpose), sql`${holds.state} = 'intended'`))
    .for("update");
  const request = { cardToken: card.gatewayToken, amountMinor, currency };
  if (earlier?.cardId === card.id && earlier.amountMinor === amountMinor)
    return { ...request, key: earlier.id };
  if (earlier) await releaseHolds(tx, [earlier.id], "intended");
  const id = randomUUID();
  await tx.db.insert(holds).values({
    id,
    purpose,
    cardId: card.id,
    amountMinor,
    currency,
    state: "intended",
    dueAt: tx.now() + INTENT_LIFETIME,
  });
  return { ...request, key: id };
}

/** Call it outside any transaction. A decline leaves nothing behind, and a throw says nothing of the card. */
export async function authorizeHold(
  db: Db,
  gateway: CardGateway,
  request: HoldRequest,
): Promise<AuthorizedHold | "declined"> {
  const result = await askGateway(() => gateway.authorize(request));
  if (result !== "declined")
    return { id: request.key, lapsesAt: result.lapsesAt };
  const byKey = eq(holds.id, request.key);
  await db.delete(holds).where(and(byKey, eq(holds.state, "intended")));
  // A gateway also declines a key that we have released meanwhile, whatever the card.
  if ((await db.$count(holds, byKey)) > 0)
    throw new Error("The hold was released while it was being authorised");
  return result;
}

/** Moves those of the holds that are in the state `from`, and says whether any was. */
export async function moveHolds(
  db: Db,
  ids: string[],
  from: HoldState,
  changes: Partial<HoldRow>,
): Promise<boolean> {
  if (ids.length === 0) return false;
  const moved = await db
    .update(holds)
    .set({ purpose: null, dueAt: null, ...changes })
    .where(and(inArray(holds.id, ids), eq(holds.state, from)))
    .returning({ id: holds.id });
  return moved.length > 0;
}

export const keepHold = (
  tx: Tx,
  { id, lapsesAt }: AuthorizedHold,
): Promise<boolean> =>
  moveHolds(tx.db, [id], "intended", { state: "held", lapsesAt });

export const releaseHolds = (
  tx: Tx,
  ids: string[],
  from: HoldState = "held",
): Promise<boolean> =>
  moveHolds(tx.db, ids, from, { state: "releasing", dueAt: tx.now() });

/** The caller is to try the capture itself, so the worker's turn comes only after a while. */
export const beginCapture = (
  tx: Tx,
  id: string,
  bookingId: string,
): Promise<boolean> =>
  moveHolds(tx.db, [id], "held", {
    state: "capturing",
    capturedForId: bookingId,
    dueAt: tx.now() + RETRY_AFTER,
  });

export async function holdLapsesAt(db: Db, id: string): Promise<number> {
  const [hold] = await db.select().from(holds).where(eq(holds.id, id));
  return hold?.lapsesAt ?? 0;
}

const lease = prepared((db) => {
  const due = db
    .select({ id: holds.id })
    .from(holds)
    .where(lte(holds.dueAt, arg("now")))
    .orderBy(holds.dueAt)
    .limit(arg("limit"))
    .for("update", { skipLocked: true });
  return db
    .update(holds)
    .set({
      dueAt: sql`${arg("until")}`,
      purpose: null,
      state: sql`case ${holds.state} when 'intended' then 'releasing' else ${holds.state} end`,
    })
    .where(sql`${holds.id} = any(array${due})`)
    .returning();
});

const longestWait = sql`${arg("now")}::bigint + case ${holds.state}
  when 'intended' then ${INTENT_LIFETIME}::bigint else ${RETRY_AFTER}::bigint end`;

const shortenWaits = prepared((db) =>
  db
    .update(holds)
    .set({ dueAt: longestWait })
    .where(
      sql`${holds.id} = any(array${db
        .select({ id: holds.id })
        .from(holds)
        .where(and(gt(holds.dueAt, arg("now")), gt(holds.dueAt, longestWait)))
        .for("no key update", { skipLocked: true })})`,
    ),
);

/** Takes due holds for a while, so that no two servers call the gateway about the same one. */
export async function leaseDueHolds(
  db: Db,
  now: number,
  limit: number,
): Promise<HoldRow[]> {
  // A clock that was set back would stretch each wait by as much.
  await shortenWaits(db, { now });
  return lease(db, { now, limit, until: now + RETRY_AFTER });
}
