import type { Slots } from "@/shared/contract";
import { roundPin } from "@/shared/distance";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { nextInstantIn, type Span } from "@/shared/hours";
import { bookableSpan, TRAVEL_ALLOWANCE } from "@/shared/scheduling";
import { halfHoursBetween } from "@/shared/slots";
import type { UnfitReason } from "@/shared/unfit";
import { offsetsBetween } from "../geo/zones";
import { jobOfEnquiry, type Enquiry } from "./coverage";
import type { Job, Provider } from "./facts";
import { providersIn } from "./nearby";
import { readProviders } from "./read-facts";
import { whyUnfit, type Timetable } from "./rule";
import { openingSpans, timetableFor, type Context } from "./timetable";

/** After one of these, no other time is worth trying with that provider. */
const AT_ANY_TIME: (UnfitReason | undefined)[] = [
  "excluded",
  "absent",
  "out_of_range",
];

/** Those of the jobs, which are in order of time, that lie within the spans. */
function jobsWithin(spans: Span[], jobs: Job[]): Job[] {
  let next = 0;
  return jobs.filter(({ busyFrom, busyUntil }) => {
    while ((spans[next]?.until ?? Infinity) < busyUntil) next++;
    return (spans[next]?.from ?? Infinity) <= busyFrom + TRAVEL_ALLOWANCE;
  });
}

/** Spares the rule its commonest refusal, since jobs that overlap always clash. */
const overlapsAny = (job: Job, diary: Provider["reservations"]): boolean =>
  diary.some(
    (held) =>
      held.bookingId !== job.id &&
      held.busyFrom < job.busyUntil &&
      job.busyFrom < held.busyUntil,
  );

/** Reads providers only until every job has one, and diaries only of those who could help with the rest. */
async function findFree(
  { db }: Context,
  enquiry: Enquiry,
  jobs: Job[],
  timetable: Timetable,
): Promise<{ free: Set<Job>; covered: boolean }> {
  const free = new Set<Job>();
  // Most of what stays taken is when nobody works, so the rest is kept apart for each kind of hours.
  const leftByHours = new Map<Span[], Job[]>();

  function* jobsWithRoom(provider: Provider) {
    const spans = timetable.working(provider);
    const left = (leftByHours.get(spans) ?? jobsWithin(spans, jobs)).filter(
      (job) => !free.has(job),
    );
    leftByHours.set(spans, left);
    for (const job of left) {
      if (overlapsAny(job, provider.reservations)) continue;
      const reason = whyUnfit("reserve", provider, job, timetable);
      if (AT_ANY_TIME.includes(reason)) return;
      if (!reason) yield job;
    }
  }

  const area = {
    ...roundPin(enquiry),
    serviceTypeId: enquiry.serviceTypeId,
    kind: "base",
  } as const;
  const mightHelp = (provider: Provider) =>
    !jobsWithRoom({ ...provider, reservations: [] }).next().done;
  let covered = false;
  // While some slot is taken only by reservations, nearly every diary will be needed.
  let needsAllDiaries = true;
  const pages = providersIn(db, area);
  async function judgePages() {
    for await (const ids of pages) {
      covered = true;
      const hopefulIds: string[] = needsAllDiaries
        ? ids
        : (await readProviders(db, ids, []))
            .filter(mightHelp)
            .map(({ id }) => id);
      const providers = await readProviders(
        db,
        hopefulIds,
        jobs.filter((job) => !free.has(job)),
      );
      for (const provider of providers)
        for (const job of jobsWithRoom(provider)) free.add(job);
      needsAllDiaries = providers.some(mightHelp);
      if (free.size === jobs.length) break;
    }
  }
  // Two at once, so that the database reads one page while another is judged.
  await Promise.all([judgePages(), judgePages()]);
  return { free, covered };
}

export async function listSlots(
  context: Context,
  enquiry: Enquiry,
): Promise<Slots> {
  const { now, firm } = context;
  const { timeZone, durationMinutes } = enquiry;
  const { earliest, latest } = bookableSpan(now);
  // Wider than the limits, so that a form left open stays right.
  const offsets = offsetsBetween(timeZone, now - DAY, latest + 2 * DAY);
  const busyUntil = latest + durationMinutes * MINUTE;
  const opening = openingSpans(firm, timeZone, { from: now, until: busyUntil });

  const slots = halfHoursBetween(offsets, earliest, latest)
    .filter((at) => nextInstantIn(opening, at) === at)
    .map((at) => ({ at, job: jobOfEnquiry(enquiry, at, now) }));
  const { free, covered } = await findFree(
    context,
    enquiry,
    slots.map(({ job }) => job),
    timetableFor(context, { timeZone, offersOpenAt: now, busyUntil }),
  );

  const opensAt = nextInstantIn(opening, now);
  return {
    items: slots.map(({ at, job }) => ({
      at: toIso(at),
      free: free.has(job),
    })),
    timeZone,
    offsets,
    covered,
    closed: opensAt !== now,
    opensAt: opensAt && opensAt > now ? toIso(opensAt) : undefined,
  };
}
