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
import { growingPages, readProviders } from "./read-facts";
import { whyUnfit, type Timetable } from "./rule";
import { openingSpans, timetableFor, type Context } from "./timetable";

/** After one of these, no other time is worth trying with that provider. */
const AT_ANY_TIME: (UnfitReason | undefined)[] = [
  "excluded",
  "absent",
  "out_of_range",
];

/** Those of the jobs, which are in order of time, that the provider has room for. */
function* jobsWithRoom(
  provider: Provider,
  jobs: Job[],
  timetable: Timetable,
): Generator<Job> {
  // The times that stay taken are mostly those when nobody works, and one pass rules these out.
  const spans = timetable.working(provider).values();
  let span: Span | undefined = spans.next().value;
  for (const job of jobs) {
    while (span && span.until < job.busyUntil) span = spans.next().value;
    if (!span) return;
    if (job.busyFrom + TRAVEL_ALLOWANCE < span.from) continue;
    const reason = whyUnfit("reserve", provider, job, timetable);
    if (AT_ANY_TIME.includes(reason)) return;
    if (!reason) yield job;
  }
}

/** Reads providers only until every job has one, and diaries only of those who could help with the rest. */
async function findTaken(
  { db }: Context,
  enquiry: Enquiry,
  jobs: Job[],
  timetable: Timetable,
): Promise<{ taken: Set<Job>; covered: boolean }> {
  const area = {
    ...roundPin(enquiry),
    serviceTypeId: enquiry.serviceTypeId,
    kind: "base",
  } as const;
  let taken = jobs;
  let covered = false;
  const mightHelp = (provider: Provider) =>
    !jobsWithRoom(provider, taken, timetable).next().done;

  for await (const withoutDiaries of providersIn(db, area, [])) {
    covered = true;
    for (const page of growingPages(withoutDiaries.filter(mightHelp))) {
      const ids = page.filter(mightHelp).map(({ id }) => id);
      for (const provider of await readProviders(db, ids, taken)) {
        const free = new Set(jobsWithRoom(provider, taken, timetable));
        if (free.size > 0) taken = taken.filter((job) => !free.has(job));
      }
    }
    if (taken.length === 0) break;
  }
  return { taken: new Set(taken), covered };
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
  const { taken, covered } = await findTaken(
    context,
    enquiry,
    slots.map(({ job }) => job),
    timetableFor(context, { timeZone, offersOpenAt: now, busyUntil }),
  );

  const opensAt = nextInstantIn(opening, now);
  return {
    items: slots.map(({ at, job }) => ({
      at: toIso(at),
      free: !taken.has(job),
    })),
    timeZone,
    offsets,
    covered,
    closed: opensAt !== now,
    opensAt: opensAt && opensAt > now ? toIso(opensAt) : undefined,
  };
}
