import { and, eq, lte, sql, type SQL } from "drizzle-orm";
import { isOpenOffer, offers, type OfferRow } from "@/drizzle/schema";
import { askAgainAt } from "@/shared/scheduling";
import type { OfferOutcome } from "@/shared/vocabulary";
import { recordEvents } from "../bookings/history";
import { arg, constant, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import type { Provider } from "./facts";
import { lockDispatch } from "./lock";
import { readJobs, readProvider, type BookedJob } from "./read-facts";
import { recheck } from "./rechecks";
import { whyNotGiven } from "./room";
import { contextOf, type Context } from "./timetable";

const LAPSES_AT_ONCE = 500;

const now = sql`${arg("now")}::bigint`;
const isOverdue = lte(offers.expiresAt, now);

async function reportEndings(tx: Tx, ended: OfferRow[]): Promise<void> {
  if (ended.length === 0) return;
  const events = ended.map(({ bookingId, providerId, ...offer }) => {
    const outcome = offer.outcome ?? "closed";
    tx.announce(providerId, { type: "offer.ended", bookingId, outcome });
    if (outcome === "lapsed")
      tx.announceChange({ userId: providerId }, "offers");
    const isAnswer = outcome === "accepted" || outcome === "declined";
    return {
      kind: "offer_ended",
      at: offer.endedAt ?? offer.expiresAt,
      by: isAnswer
        ? ({ id: providerId, role: "provider" } as const)
        : undefined,
      bookingId,
      providerId,
      outcome,
    } as const;
  });
  tx.announceChange("operators", "bookings", "diary");
  await recordEvents(tx, events);
  await recheck(tx, {
    providerIds: ended.map(({ providerId }) => providerId),
    bookingIds: ended
      .filter(({ outcome }) => outcome === "withdrawn")
      .map(({ bookingId }) => bookingId),
  });
}

/** An offer past its time has lapsed, whatever else was about to end it. */
function endingWhere(condition: SQL | undefined) {
  const update = prepared((db) =>
    db
      .update(offers)
      .set({
        outcome: sql`case when ${isOverdue} then 'lapsed' else ${arg("outcome")} end`,
        endedAt: sql`least(${offers.expiresAt}, ${now})`,
        askAgainAt: sql`least(${offers.askAgainAt}, ${arg("askAgainAt")})`,
      })
      .where(and(isOpenOffer, condition))
      .returning(),
  );
  return async (
    tx: Tx,
    outcome: OfferOutcome,
    values: Record<string, unknown> = {},
  ): Promise<OfferRow[]> => {
    const ended = await update(tx.db, {
      now: tx.now(),
      outcome,
      askAgainAt: null,
      ...values,
    });
    await reportEndings(tx, ended);
    return ended;
  };
}

const endOwn = endingWhere(
  and(
    eq(offers.providerId, arg("providerId")),
    eq(offers.bookingId, arg("bookingId")),
  ),
);
const endOfBookings = endingWhere(isAnyOf(offers.bookingId, "bookingIds"));
const endOverdue = endingWhere(sql`${offers.id} = any(array(
  select id from offers where ${isOpenOffer} and expires_at <= ${now}
  limit ${constant(LAPSES_AT_ONCE)} for no key update skip locked
))`);

/** Gives the offer only if the provider still held it. */
export async function answerOffer(
  tx: Tx,
  bookingId: string,
  providerId: string,
  answer: "accepted" | "declined",
): Promise<OfferRow | undefined> {
  return (await endOwn(tx, answer, { bookingId, providerId })).find(
    ({ outcome }) => outcome === answer,
  );
}

export async function closeOffers(tx: Tx, bookingIds: string[]): Promise<void> {
  await lockDispatch(tx);
  await endOfBookings(tx, "closed", { bookingIds });
}

/** Says whether there were any. */
export async function lapseOverdueOffers(tx: Tx): Promise<boolean> {
  await lockDispatch(tx);
  return (await endOverdue(tx, "lapsed")).length > 0;
}

/** Takes the job's offer back if its holder can no longer accept it, and says whether it did. */
export async function withdrawIfUnfit(
  tx: Tx,
  context: Context,
  holder: Provider,
  job: BookedJob,
): Promise<boolean> {
  const reason = await whyNotGiven("accept", context, holder, job);
  if (!reason) return false;
  await endOfBookings(tx, "withdrawn", {
    bookingIds: [job.id],
    // A reservation is not the provider's doing, and a pause would keep them from a job that may come to depend on them.
    askAgainAt:
      reason === "reserved"
        ? context.now
        : askAgainAt(job.scheduledFor, tx.now()),
  });
  return true;
}

const selectHeld = prepared((db) =>
  db
    .select({ id: offers.bookingId })
    .from(offers)
    .where(and(eq(offers.providerId, arg("providerId")), isOpenOffer)),
);

/** Under the dispatch lock, takes back the offers that the provider can no longer accept. */
export async function withdrawUnfitOffers(
  tx: Tx,
  providerId: string,
): Promise<void> {
  const held = await selectHeld(tx.db, { providerId });
  for (const job of await readJobs(
    tx.db,
    held.map(({ id }) => id),
  )) {
    const provider = await readProvider(tx.db, providerId, job);
    await withdrawIfUnfit(tx, await contextOf(tx), provider, job);
  }
}
