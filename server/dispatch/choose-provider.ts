import { greatCircleKm } from "@/shared/distance";
import type { Candidates, Pool } from "./candidates";
import { kmToJob, lastOfferTo, type Job, type Provider } from "./facts";
import { whyNotGiven } from "./room";
import { backOnDutyAt, pauseEndsAt } from "./rule";
import { timetableFor, type Context } from "./timetable";

export type Choice =
  | { provider: Provider }
  | {
      provider?: undefined;
      /** When time alone may next make someone fit. */
      retryAt: number;
      /** Someone was passed over only for the sake of a reservation. */
      heldBack: boolean;
    };

const nearestFirst = (providers: Provider[], job: Job, withinKm = Infinity) =>
  providers
    .map((provider) => ({ provider, km: kmToJob(provider, job) ?? NaN }))
    .filter(({ km }) => km <= withinKm)
    .sort((a, b) => a.km - b.km || (a.provider.id < b.provider.id ? -1 : 1))
    .map(({ provider }) => provider);

/** The nearest fit provider who has not been asked, or failing that the nearest who has. */
export async function chooseProvider(
  context: Context,
  job: Job,
  pool: Pool,
  candidates: Candidates,
): Promise<Choice> {
  const { now } = context;
  const timetable = timetableFor(context, job);
  const refused = new Set<Provider>();
  let heldBack = false;

  async function firstFit(providers: Provider[]) {
    for (const provider of providers) {
      const reason = await whyNotGiven(
        "offer",
        context,
        provider,
        job,
        timetable,
      );
      if (!reason) return provider;
      refused.add(provider);
      heldBack ||= reason === "reserved";
    }
    return undefined;
  }

  for (;;) {
    const untried = pool.providers.filter(
      (one) => !refused.has(one) && !lastOfferTo(one, job),
    );
    // Any farther, and someone outside the pool might be nearer to this job.
    const sureKm = pool.reachKm - greatCircleKm(pool.area, job);
    const provider = await firstFit(nearestFirst(untried, job, sureKm));
    if (provider) return { provider };
    if (pool.reachKm === Infinity) break;
    await candidates.widen(pool);
  }

  const unanswered = job.lastOffers.filter(
    ({ outcome }) => outcome !== "declined",
  );
  const rested = await candidates.read(
    unanswered
      .filter(({ askAgainAt }) => askAgainAt <= now)
      .map(({ providerId }) => providerId),
  );
  const provider = await firstFit(nearestFirst(rested, job));
  if (provider) return { provider };

  const offDuty = await candidates.read(
    job.scheduledFor === null && job.handedBackBy ? [job.handedBackBy] : [],
  );
  const chances = [
    ...unanswered.map(({ askAgainAt }) => askAgainAt),
    ...rested.map((one) => pauseEndsAt(one, job, timetable)),
    ...offDuty.map((one) => backOnDutyAt(one, timetable)),
  ];
  return { retryAt: Math.min(...chances.filter((at) => at > now)), heldBack };
}
