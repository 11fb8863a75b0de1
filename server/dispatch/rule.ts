import { greatCircleKm, roundPin } from "@/shared/distance";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import {
  instantAfter,
  nextInstantIn,
  spansCover,
  timeWithin,
  type Span,
} from "@/shared/hours";
import { jobsClash } from "@/shared/journeys";
import type { UnfitReason } from "@/shared/unfit";
import {
  isReachable,
  kmToJob,
  lastOfferTo,
  lastOnlineAt,
  reservationsInTheWay,
  siteOf,
  visitBy,
  type Job,
  type Provider,
} from "./facts";

const TIME_TO_ANSWER = 30 * MINUTE;
const LONGEST_OFFLINE = 2 * HOUR;
const LONGEST_ABSENCE = 14 * DAY;

/** The time, and everyone's hours as they fall at the job's address. */
export type Timetable = {
  now: number;
  working(provider: Provider): Span[];
  /** How much of the span was not a day off. */
  timeOutsideDaysOff(provider: Provider, span: Span): number;
};

type Obstacle = {
  reason: UnfitReason;
  applies(provider: Provider, job: Job, timetable: Timetable): boolean;
};

const obstacle = (
  reason: UnfitReason,
  applies: Obstacle["applies"],
): Obstacle => ({ reason, applies });

const onlyIf = (
  condition: Obstacle["applies"],
  { reason, applies }: Obstacle,
) => obstacle(reason, (...facts) => condition(...facts) && applies(...facts));

const notApproved = obstacle("not_approved", ({ approved }) => !approved);

const lacksService = obstacle(
  "service_not_offered",
  ({ serviceTypeIds }, job) => !serviceTypeIds.includes(job.serviceTypeId),
);

const excluded = obstacle("excluded", ({ id }, job) =>
  job.excludedProviderIds.includes(id),
);

const declined = obstacle(
  "declined",
  (provider, job) => lastOfferTo(provider, job)?.outcome === "declined",
);

const offline = obstacle("offline", ({ online }) => !online);

const silent = obstacle(
  "silent",
  (provider, _job, { now }) => !siteOf(provider) && !isReachable(provider, now),
);

const neverOnline = obstacle("offline", ({ base }) => base === null);

const farFromBase = obstacle(
  "out_of_range",
  ({ base, radiusKm }, job) =>
    base !== null && greatCircleKm(base, roundPin(job)) > radiusKm,
);

const farFromPosition = obstacle(
  "out_of_range",
  (provider, job) =>
    (kmToJob(provider, job) ?? 0) - provider.radiusKm >
    (lastOfferTo(provider, job)?.graceKm ?? 0),
);

/** Where someone was last heard from says little once they have gone home. */
const farFromWhereExpected = obstacle(
  "out_of_range",
  (provider, job, timetable) =>
    (isReachable(provider, timetable.now)
      ? farFromPosition
      : farFromBase
    ).applies(provider, job, timetable),
);

/** When someone whose day off handed a Now job back may be offered it again. */
export const backOnDutyAt = (
  provider: Provider,
  { now, working }: Timetable,
): number => nextInstantIn(working(provider), now) ?? Infinity;

const offDuty = obstacle("off_duty", (provider, job, timetable) =>
  job.scheduledFor === null
    ? job.handedBackBy === provider.id &&
      backOnDutyAt(provider, timetable) > timetable.now
    : !spansCover(timetable.working(provider), {
        from: job.scheduledFor,
        until: job.busyUntil,
      }),
);

/** An unreserved booking goes to whoever is online, but not straight back to someone who took the day off. */
const offDutyIfReserved = onlyIf(
  ({ id }, job) => job.reservedWith !== null || job.handedBackBy === id,
  offDuty,
);

const busy = obstacle("busy", (provider, job, { now }) => {
  const visit = visitBy(provider, job, now);
  return provider.jobs.some((other) => {
    if (other.id === job.id) return false;
    if (job.scheduledFor !== null) return jobsClash(other, visit);
    const isUnderWay =
      other.scheduledFor === null || other.status !== "accepted";
    // There is no journey back from a job whose time passed without a start.
    return (
      isUnderWay ||
      (other.busyUntil > visit.busyFrom && jobsClash(other, visit))
    );
  });
});

const timeHeld = obstacle(
  "reserved",
  (provider, job, { now }) =>
    job.scheduledFor !== null &&
    reservationsInTheWay(provider, job, now).length > 0,
);

const holdsOffer = obstacle("holds_offer", ({ openOffers }, job) =>
  openOffers.some(
    ({ isNow, bookingId }) =>
      isNow === (job.scheduledFor === null) && bookingId !== job.id,
  ),
);

/** When a provider who left the job's offer unanswered may be asked again, if ever. */
export function pauseEndsAt(
  provider: Provider,
  job: Job,
  { now, working }: Timetable,
): number {
  const offer = lastOfferTo(provider, job);
  if (!offer?.outcome) return now;
  const earliest = Math.max(now, offer.askAgainAt);
  return job.scheduledFor === null
    ? earliest
    : (nextInstantIn(working(provider), earliest) ?? Infinity);
}

const paused = obstacle(
  "missed",
  (provider, job, timetable) =>
    pauseEndsAt(provider, job, timetable) > timetable.now,
);

const noTimeToAnswer = obstacle(
  "no_time_to_answer",
  (provider, job, { now, working }) => {
    if (job.offersOpenAt <= now && isReachable(provider, now)) return false;
    const from = Math.max(now, job.offersOpenAt);
    return (
      timeWithin(working(provider), { from, until: job.busyFrom }) <
      TIME_TO_ANSWER
    );
  },
);

const absent = obstacle(
  "absent",
  (provider, _job, { now, timeOutsideDaysOff }) => {
    const from = lastOnlineAt(provider, now);
    return (
      now - from > LONGEST_ABSENCE &&
      timeOutsideDaysOff(provider, { from, until: now }) > LONGEST_ABSENCE
    );
  },
);

/** When the job stops waiting for a provider who is not heard from again. */
export function givenUpOnAt(
  provider: Provider,
  job: Job,
  { now, working }: Timetable,
): number {
  const since = Math.max(lastOnlineAt(provider, now), job.offersOpenAt);
  return instantAfter(working(provider), since, LONGEST_OFFLINE) ?? Infinity;
}

const offlineTooLong = obstacle(
  "offline",
  (provider, job, timetable) =>
    job.offersOpenAt < timetable.now &&
    givenUpOnAt(provider, job, timetable) <= timetable.now,
);

const UNWILLING = [notApproved, lacksService, excluded, declined];
const NO_ROOM = [
  neverOnline,
  farFromBase,
  offDuty,
  busy,
  timeHeld,
  offlineTooLong,
];
const NOT_FREE = [offline, silent, farFromPosition, offDutyIfReserved, busy];

/** What stands in the way of each thing that can be asked of a provider. The first that applies is the reason. */
const OBSTACLES = {
  /** Show a slot as free, or give them a reservation. */
  reserve: [...UNWILLING, absent, ...NO_ROOM, noTimeToAnswer],
  /** Leave a reservation with them. */
  keep: [...UNWILLING, ...NO_ROOM],
  /** Tell a customer that someone is free now. */
  quote: [...UNWILLING, ...NOT_FREE],
  offer: [...UNWILLING, ...NOT_FREE, holdsOffer, paused, timeHeld],
  /** Leave an offer with them. */
  accept: [notApproved, offline, offDutyIfReserved, busy, timeHeld],
  claim: [...UNWILLING, ...NOT_FREE, timeHeld],
  assign: [notApproved, lacksService, busy],
  /** Propose them to an operator, who may overrule whatever `assign` allows. */
  suggest: [
    busy,
    ...UNWILLING,
    farFromWhereExpected,
    offDuty,
    offline,
    silent,
    holdsOffer,
    paused,
    timeHeld,
  ],
};

export type Purpose = keyof typeof OBSTACLES;

/**
 * The one rule for who can take a job. Where "reserved" is the last obstacle of a purpose, a
 * colleague who has room for that reservation lifts it: see `whyNotGiven`.
 */
export const whyUnfit = (
  purpose: Purpose,
  provider: Provider,
  job: Job,
  timetable: Timetable,
): UnfitReason | undefined =>
  OBSTACLES[purpose].find(({ applies }) => applies(provider, job, timetable))
    ?.reason;
