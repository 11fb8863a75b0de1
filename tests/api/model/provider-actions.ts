import { expect } from "vitest";
import { HOUR, MINUTE } from "@/shared/durations";
import { attempt, choose } from "./booking-actions";
import type { Day } from "./day";
import { followJournal } from "./journal";
import {
  ASSIGNED,
  BEFORE_ARRIVAL,
  CHAIN,
  OPEN,
  STARTED,
  type Oracle,
} from "./oracle";
import { visitOf } from "./oracle-geometry";
import { causesToWithdraw, freshOffer, missedBy } from "./oracle-matching";

function chooseOffer({ oracle }: Day, { pick, astray }) {
  const open = oracle.openOffers();
  const named = choose(
    astray || open.length === 0 ? oracle.offers.slice(-3) : open,
    pick,
  );
  const live =
    named &&
    oracle
      .offersOf(named.provider)
      .find(({ booking }) => booking === named.booking);
  return { ...named, live };
}

function chooseJob({ oracle }: Day, { pick, astray }) {
  return choose(
    astray
      ? oracle.bookings.filter(({ provider }) => provider).slice(-5)
      : oracle.having(ASSIGNED),
    pick,
  );
}

export const timeAfterHandBack = ({ now }: Oracle, { scheduledFor }) =>
  scheduledFor !== null && scheduledFor - now >= 10 * MINUTE
    ? scheduledFor
    : null;

export async function handBack(day: Day, job, why: string) {
  const { oracle } = day;
  const { replacedById } = await job.customer.api.read(job.id);
  if (job.excluded.length > 0)
    day.reach("second provider dropped out of a chain");
  oracle.replace(
    job,
    replacedById,
    timeAfterHandBack(oracle, job),
    "provider_dropped",
    why !== "day off",
  );
  if (why === "day off") job.replacement.handedBackBy = job.provider;
  day.reach(`job handed back: ${why}`);
}

/** By accepting `offer`, or without one. */
export function takeJob({ oracle, reach }: Day, booking, provider, offer?) {
  const { madeAt, km } = offer ?? freshOffer(oracle, provider, booking);
  oracle.endOffer(oracle.offerFor(booking), offer ? "accepted" : "closed");
  oracle.setStatus(booking, "accepted");
  Object.assign(booking, {
    provider,
    km,
    acceptedAt: oracle.now,
    visit: visitOf(booking, madeAt, km),
  });
  if (oracle.jobsOf(provider).length > 1) reach("provider holds several jobs");
}

async function tryToTake(day: Day, how: "accept" | "claim", booking, provider) {
  const { oracle } = day;
  const open = oracle.offerFor(booking);
  const succeeds = open
    ? open.provider === provider && causesToWithdraw(oracle, open).length === 0
    : how === "claim" && missedBy(oracle, provider).includes(booking);
  const isRepeat =
    booking.status === "accepted" && booking.provider === provider;
  await attempt(day, how, succeeds || isRepeat ? undefined : "offer_gone", () =>
    provider.api[how](booking.id),
  );
  if (succeeds) takeJob(day, booking, provider, open);
}

function stepRefusal({ oracle }: Day, job, status: string) {
  if (status === job.status) return undefined;
  if (
    !ASSIGNED.includes(job.status) ||
    CHAIN.indexOf(status) !== CHAIN.indexOf(job.status) + 1
  )
    return "invalid_transition";
  if (status !== "en_route") return undefined;
  if (job.scheduledFor !== null && job.scheduledFor - oracle.now > 2 * HOUR)
    return "too_early";
  return oracle
    .jobsOf(job.provider)
    .some((other) => STARTED.includes(other.status))
    ? "invalid_transition"
    : undefined;
}

async function markStep(day: Day, job, status: string, unpaid = false) {
  const refusal = stepRefusal(day, job, status);
  const outcome = await day.send(() =>
    job.provider.api.call("POST /bookings/:id/progress", {
      params: { id: job.id },
      body: { status, unpaid, cashReceived: !unpaid },
    }),
  );
  // A crash comes at the capture, by when the job is complete.
  expect(
    outcome === "crashed" ? "ok" : outcome,
    `${job.status} to ${status}`,
  ).toBe(refusal ?? "ok");
  day.reach(`${status}: ${outcome}`);
  if (refusal || status === job.status) return;
  day.oracle.setStatus(job, status);
  job.unpaid = unpaid;
  await followJournal(day, { byWorker: false });
  // Jobs are on site too briefly for a random cancel to find them there.
  if (!BEFORE_ARRIVAL.includes(status) && job.customer !== day.caller)
    await attempt(day, "cancel after arrival", "invalid_transition", () =>
      job.customer.api.cancel(job.id),
    );
}

export function setOffline({ oracle }: Day, provider) {
  if (provider.online)
    Object.assign(provider, { online: false, activeAt: oracle.now });
}

export async function reportPosition(
  { oracle }: Day,
  provider,
  at = provider.at,
) {
  await provider.api.report(at);
  Object.assign(provider, { at, online: true, reportedAt: oracle.now });
}

export const providerActions = {
  async accept(day: Day, action) {
    const { booking, provider } = chooseOffer(day, action);
    if (booking) await tryToTake(day, "accept", booking, provider);
  },

  async claim(day: Day, { pick, astray }) {
    const { offers } = day.oracle;
    const lapsed = offers.filter(
      ({ outcome, booking }) =>
        outcome === "lapsed" && booking.status === "requested",
    );
    const named = choose(astray ? offers.slice(-5) : lapsed, pick);
    if (named) await tryToTake(day, "claim", named.booking, named.provider);
  },

  async decline(day: Day, action) {
    const { booking, provider, live } = chooseOffer(day, action);
    if (!booking) return;
    await attempt(day, "decline", live ? undefined : "offer_gone", () =>
      provider.api.decline(booking.id),
    );
    day.oracle.endOffer(live, "declined");
  },

  async progress(day: Day, action) {
    const job = chooseJob(day, action);
    if (!job) return;
    if (action.astray)
      return markStep(day, job, choose(CHAIN.slice(2), action.target));
    const ahead = CHAIN.slice(CHAIN.indexOf(job.status) + 1);
    for (const status of ahead.slice(0, action.steps))
      await markStep(day, job, status, action.unpaid);
  },

  async dropOut(day: Day, action) {
    const job = chooseJob(day, action);
    if (!job) return;
    const refusal =
      job.status === "completed" ? "invalid_transition" : undefined;
    await attempt(day, "drop out", refusal, () =>
      job.provider.api.cancel(job.id),
    );
    if (BEFORE_ARRIVAL.includes(job.status))
      await handBack(day, job, "dropped");
    else if (OPEN.includes(job.status))
      day.oracle.end(job, "cancelled", "provider");
  },

  move(day: Day, { pick, place }) {
    const { providers } = day.oracle;
    const provider =
      providers.find(({ online }) => !online) ?? choose(providers, pick);
    return reportPosition(day, provider, day.locate(place));
  },

  async goOffline(day: Day, { pick }) {
    const provider = choose(day.oracle.providers, pick);
    await provider.api.goOffline();
    setOffline(day, provider);
  },

  async toggleApproval(day: Day, { pick }) {
    const { oracle } = day;
    const provider =
      oracle.providers.find(({ approved }) => !approved) ??
      choose(oracle.providers, pick);
    provider.approved = !provider.approved;
    await provider.api.setApproval(provider.approved);
    if (provider.approved) return void (provider.activeAt = oracle.now);
    for (const job of oracle.jobsOf(provider))
      if (BEFORE_ARRIVAL.includes(job.status))
        await handBack(day, job, "withdrawn");
  },

  async editProfile(day: Day, { pick, radiusKm, services, place }) {
    const provider = choose(day.oracle.providers, pick);
    Object.assign(provider, {
      radiusKm,
      base: day.locate(place),
      services: services.map((index) => day.services[index]),
    });
    await provider.api.call("PATCH /provider/profile", {
      body: {
        radiusKm,
        base: provider.base,
        serviceTypeIds: provider.services.map(({ id }) => id),
      },
    });
  },
};
