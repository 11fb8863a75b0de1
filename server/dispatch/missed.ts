import { and, eq, gte, lte, or } from "drizzle-orm";
import { bookings, isLapsedOffer, isOpenOffer, offers } from "@/drizzle/schema";
import type { Offer } from "@/shared/contract";
import { OFFER_LEAD } from "@/shared/scheduling";
import type { Db } from "../db/database";
import { arg, isAnyOf, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { lastOfferTo, liveOfferOf } from "./facts";
import { draftOffer, presentOffer } from "./offers";
import { readJobs, readProviders } from "./read-facts";
import { whyNotGiven } from "./room";
import { readContext } from "./timetable";

const selectLapsed = prepared((db) =>
  db
    .selectDistinct({ id: bookings.id, jobAt: bookings.jobAt })
    .from(offers)
    .innerJoin(bookings, eq(bookings.id, offers.bookingId))
    .where(
      and(
        eq(offers.providerId, arg("providerId")),
        or(isLapsedOffer, and(isOpenOffer, lte(offers.expiresAt, arg("now")))),
        gte(offers.madeAt, arg("since")),
        eq(bookings.status, "requested"),
      ),
    )
    .orderBy(bookings.jobAt, bookings.id),
);

/** The searching bookings whose offer the provider once let lapse, soonest first. */
export async function findLapsed(
  db: Db,
  providerId: string,
  now: number,
): Promise<string[]> {
  return (
    await selectLapsed(db, { providerId, now, since: now - OFFER_LEAD })
  ).map(({ id }) => id);
}

export async function listMissedJobs(
  db: Db,
  providerId: string,
  now: number,
): Promise<Offer[]> {
  const jobs = await readJobs(db, await findLapsed(db, providerId, now));
  const [provider] =
    jobs.length > 0 ? await readProviders(db, [providerId], jobs) : [];
  if (!provider) return [];
  const context = await readContext(db, now);
  const missed: Offer[] = [];
  for (const job of jobs) {
    const last = lastOfferTo(provider, job);
    if (!last || job.expiresAt <= now) continue;
    if (liveOfferOf(job, now)?.providerId === providerId) continue;
    if (await whyNotGiven("claim", context, provider, job)) continue;
    const { terms } = await draftOffer(context, provider, job);
    missed.push(
      presentOffer(
        { ...terms, madeAt: last.madeAt, expiresAt: job.expiresAt },
        job,
        job.service,
      ),
    );
  }
  return missed;
}

const selectWhoMissed = prepared((db) =>
  db
    .selectDistinct({ userId: offers.providerId, outcome: offers.outcome })
    .from(offers)
    .where(isAnyOf(offers.bookingId, "bookingIds")),
);

/** For bookings that have been taken or have ended. */
export async function announceNoLongerMissed(
  tx: Tx,
  bookingIds: string[],
): Promise<void> {
  for (const { userId, outcome } of await selectWhoMissed(tx.db, {
    bookingIds,
  }))
    if (outcome === "lapsed") tx.announceChange({ userId }, "offers");
}
