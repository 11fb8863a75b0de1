import { expect } from "vitest";
import { HOUR, MINUTE } from "@/shared/durations";
import { attempt, choose } from "./booking-actions";
import type { Day } from "./day";
import {
  ASSIGNED,
  BEFORE_ARRIVAL,
  CHAIN,
  OPEN,
  spanOf,
  STARTED,
} from "./oracle";

function chooseOffer({ oracle }: Day, { pick, astray }) {
  const open = oracle.openOffers();
  const named = choose(
    astray || open.length === 0 ? oracle.offers.slice(-3) : open,
    pick,
  );
  const live =
    named &&
    oracle
      .cardsOf(named.provider)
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

async function handBack(day: Day, job) {
  const { oracle } = day;
  const { replacedById } = await job.customer.api.read(job.id);
  const keepsTime =
    job.scheduledFor !== null && job.scheduledFor - oracle.now >= 10 * MINUTE;
  if (job.excluded.length > 0)
    day.reach("second provider dropped out of a chain");
  oracle.replace(
    job,
    replacedById,
    keepsTime ? job.scheduledFor : null,
    "provider_dropped",
    true,
  );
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

async function markStep(day: Day, job, status: string) {
  const refusal = stepRefusal(day, job, status);
  const outcome = await day.send(() =>
    job.provider.api.progress(job.id, status),
  );
  // A crash comes at the capture, by when the job is complete.
  expect(
    outcome === "crashed" ? "ok" : outcome,
    `${job.status} to ${status}`,
  ).toBe(refusal ?? "ok");
  day.reach(`${status}: ${outcome}`);
  if (refusal || status === job.status) return;
  day.oracle.setStatus(job, status);
  withdrawCards(day, job.provider);
  // Jobs are on site too briefly for a random cancel to find them there.
  if (!BEFORE_ARRIVAL.includes(status))
    await attempt(day, "cancel after arrival", "invalid_transition", () =>
      job.customer.api.cancel(job.id),
    );
}

function withdrawCards(day: Day, provider) {
  const cause =
    provider.online && provider.approved
      ? "no longer free"
      : "offline or unapproved";
  day.oracle
    .withdrawCards(provider)
    .forEach(() => day.reach(`card withdrawn: ${cause}`));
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
    const { oracle } = day;
    const { booking, provider, live } = chooseOffer(day, action);
    if (!booking) return;
    const isRepeat =
      booking.status === "accepted" && booking.provider === provider;
    await attempt(
      day,
      "accept",
      live || isRepeat ? undefined : "offer_gone",
      () => provider.api.accept(booking.id),
    );
    if (!live) return;
    oracle.endOffer(live, "accepted");
    oracle.setStatus(booking, "accepted");
    Object.assign(booking, {
      provider,
      acceptedAt: oracle.now,
      span: spanOf(booking, live.madeAt),
    });
    if (oracle.jobsOf(provider).length > 1)
      day.reach("provider holds several jobs");
    withdrawCards(day, provider);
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
      await markStep(day, job, status);
  },

  async dropOut(day: Day, action) {
    const job = chooseJob(day, action);
    if (!job) return;
    const refusal =
      job.status === "completed" ? "invalid_transition" : undefined;
    await attempt(day, "drop out", refusal, () =>
      job.provider.api.cancel(job.id),
    );
    if (BEFORE_ARRIVAL.includes(job.status)) await handBack(day, job);
    else if (OPEN.includes(job.status))
      day.oracle.end(job, "cancelled", "provider");
  },

  move(day: Day, { pick, spot }) {
    const { providers } = day.oracle;
    const provider =
      providers.find(({ online }) => !online) ?? choose(providers, pick);
    return reportPosition(day, provider, day.locate(spot));
  },

  async goOffline(day: Day, { pick }) {
    const provider = choose(day.oracle.providers, pick);
    await provider.api.goOffline();
    provider.online = false;
    withdrawCards(day, provider);
  },

  async toggleApproval(day: Day, { pick }) {
    const { oracle } = day;
    const provider =
      oracle.providers.find(({ approved }) => !approved) ??
      choose(oracle.providers, pick);
    provider.approved = !provider.approved;
    await provider.api.setApproval(provider.approved);
    if (provider.approved) return;
    withdrawCards(day, provider);
    for (const job of oracle.jobsOf(provider))
      if (BEFORE_ARRIVAL.includes(job.status)) await handBack(day, job);
  },

  async editProfile(day: Day, { pick, radiusKm, services }) {
    const provider = choose(day.oracle.providers, pick);
    Object.assign(provider, {
      radiusKm,
      services: services.map((index) => day.services[index]),
    });
    await provider.api.call("PATCH /provider/profile", {
      body: { radiusKm, serviceTypeIds: provider.services.map(({ id }) => id) },
    });
  },
};
