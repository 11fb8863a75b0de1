import { noProviderWarningAt } from "@/shared/scheduling";
import { allInOrder } from "../db/database";
import type { Tx } from "../db/tx";
import { readCandidates, type Candidates } from "./candidates";
import { chooseProvider } from "./choose-provider";
import { storeSearchStates, type SearchState } from "./due-work";
import { openOfferOf } from "./facts";
import { withdrawIfUnfit } from "./offer-endings";
import { draftOffer, makeOffers, type NewOffer } from "./offers";
import { readJobs, readProviders, type BookedJob } from "./read-facts";
import { recheckOnAnyChange } from "./rechecks";
import { passOn, reserveWaiting } from "./reservations";
import { givenUpOnAt, whyUnfit } from "./rule";
import { timetableFor, type Context } from "./timetable";

/** A search that finds nobody considers every provider in range, and a batch of those must not hold up other deadlines. */
const LONGEST_STAGE_MS = 50;

/** The first item, and as many more as there is time for. The rest stay due. */
function* whileThereIsTime<Item>(items: Item[]): Generator<Item> {
  const stopAt = performance.now() + LONGEST_STAGE_MS;
  for (const item of items) {
    yield item;
    if (performance.now() > stopAt) return;
  }
}

type Attended = { job: BookedJob; reviewAt: number };

/** Finds a reservation for each scheduled job whose own is missing or no longer good, and says when to review it. */
async function secureReservations(
  tx: Tx,
  context: Context,
  jobs: BookedJob[],
): Promise<Attended[]> {
  const holders = await readProviders(
    tx.db,
    jobs.flatMap(({ reservedWith }) => reservedWith ?? []),
    jobs,
  );
  const attended: Attended[] = [];
  for (const job of whileThereIsTime(jobs)) {
    const timetable = timetableFor(context, job);
    let holder = holders.find(({ id }) => id === job.reservedWith);
    if (
      job.scheduledFor !== null &&
      (!holder || whyUnfit("keep", holder, job, timetable))
    ) {
      job.reservedWith = await (holder ? passOn : reserveWaiting)(
        tx,
        context,
        job,
      );
      [holder] = job.reservedWith
        ? await readProviders(tx.db, [job.reservedWith], [])
        : [];
    }
    attended.push({
      job,
      reviewAt: holder ? givenUpOnAt(holder, job, timetable) : Infinity,
    });
  }
  return attended;
}

const wantsOffer = (job: BookedJob, now: number) =>
  job.offersOpenAt <= now && !job.needsFreshHold && !openOfferOf(job);

type Step = {
  nextAt: number;
  offer?: NewOffer;
  foundNobody?: boolean;
  heldBack?: boolean;
};

/** Says whether there were any. */
async function withdrawUnfitInBatch(
  tx: Tx,
  context: Context,
  jobs: BookedJob[],
  candidates: Candidates,
): Promise<boolean> {
  let withdrew = false;
  for (const job of jobs) {
    const open = openOfferOf(job);
    const [holder] = open ? await candidates.read([open.providerId]) : [];
    if (holder && (await withdrawIfUnfit(tx, context, holder, job)))
      withdrew = true;
  }
  return withdrew;
}

async function nextStep(
  context: Context,
  job: BookedJob,
  candidates: Candidates,
): Promise<Step> {
  const open = openOfferOf(job);
  if (open) return { nextAt: open.expiresAt };
  const pool = candidates.pools.find(({ jobs }) => jobs.includes(job));
  if (!pool)
    return {
      nextAt: job.offersOpenAt > context.now ? job.offersOpenAt : Infinity,
    };

  const choice = await chooseProvider(context, job, pool, candidates);
  if (!choice.provider)
    return {
      nextAt: choice.retryAt,
      foundNobody: true,
      heldBack: choice.heldBack,
    };
  const offer = await draftOffer(context, choice.provider, job);
  choice.provider.openOffers.push(offer.terms);
  return { nextAt: offer.terms.expiresAt, offer };
}

/** Tells the customer, once, that the job is near and has no provider. Gives when that is still to come. */
function warnIfDue(tx: Tx, job: BookedJob, now: number): number | undefined {
  if (job.warnedOfNoProvider) return undefined;
  const warnAt = noProviderWarningAt(job.scheduledFor, job.createdAt);
  if (warnAt > now) return warnAt;
  tx.notify({
    userId: job.customerId,
    kind: "no_provider_yet",
    bookingId: job.id,
  });
  return undefined;
}

/** Attends to locked bookings that are due, most urgent first, under the dispatch lock. Only this makes offers. */
export async function searchFor(
  tx: Tx,
  context: Context,
  bookingIds: string[],
): Promise<void> {
  const { now } = context;
  const due = (await readJobs(tx.db, bookingIds)).filter(
    ({ expiresAt }) => expiresAt > now,
  );
  const attended = await secureReservations(tx, context, due);
  const jobs = attended.map(({ job }) => job);
  const candidates = await readCandidates(
    context,
    jobs,
    jobs.filter((job) => wantsOffer(job, now)),
    jobs.flatMap((job) => openOfferOf(job)?.providerId ?? []),
  );
  // A withdrawal frees a booking and a provider. The batch stays due, to be served in order with all whom that concerns.
  if (await withdrawUnfitInBatch(tx, context, jobs, candidates)) return;

  const offers: NewOffer[] = [];
  const states: SearchState[] = [];
  const heldBackIds: string[] = [];
  for (const { job, reviewAt } of whileThereIsTime(attended)) {
    const step = await nextStep(context, job, candidates);
    const warnAt = warnIfDue(tx, job, now);
    if (step.offer) offers.push(step.offer);
    if (step.heldBack) heldBackIds.push(job.id);
    states.push({
      id: job.id,
      dueAt: Math.min(step.nextAt, reviewAt, warnAt ?? Infinity, job.expiresAt),
      waiting:
        step.foundNobody ||
        (job.scheduledFor !== null && job.reservedWith === null),
      warnedOfNoProvider: warnAt === undefined,
    });
  }
  await allInOrder([
    makeOffers(tx, offers),
    storeSearchStates(tx, states),
    recheckOnAnyChange(tx, heldBackIds),
  ]);
}
