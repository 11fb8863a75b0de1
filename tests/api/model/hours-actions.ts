import { expect } from "vitest";
import { DAY, HOUR, toIso } from "@/shared/durations";
import { choose } from "./booking-actions";
import type { Day } from "./day";
import { followJournal } from "./journal";
import { BEFORE_ARRIVAL } from "./oracle";
import { allows, QUARTER, readClock } from "./oracle-hours";
import { hasRoom } from "./oracle-matching";
import { handBack, setOffline } from "./provider-actions";

const dateOf = ({ timeZone }, instant: number) =>
  readClock(timeZone, instant).date;
const startOf = (job) => job.scheduledFor ?? job.createdAt;

async function handBackOnNewDaysOff(day: Day, provider, added: string[]) {
  for (const job of day.oracle.jobsOf(provider)) {
    const dates = [startOf(job), job.visit.end - 1].map((at) =>
      dateOf(job, at),
    );
    if (job.status === "accepted" && dates.some((date) => added.includes(date)))
      await handBack(day, job, "day off");
  }
}

export const hoursActions = {
  /** The preview, asked first, must tell just what then happens. */
  async setHours(day: Day, { pick, whose, hours, daysAhead }) {
    const { oracle, operator } = day;
    const provider =
      whose === "firm" ? undefined : choose(oracle.providers, pick);
    const dates = daysAhead.map((ahead) =>
      dateOf(day, oracle.now + ahead * DAY),
    );
    const preview = await operator.call("POST /hours/preview", {
      body: { providerId: provider?.api.id, hours, dates },
    });
    const before = oracle
      .having(BEFORE_ARRIVAL)
      .map((booking) => ({ booking, holder: booking.reservedWith }));

    const body = { workingHours: hours, daysOff: dates };
    if (whose === "own") await provider.api.edit(body);
    else if (provider)
      await operator.call("PATCH /operator/providers/:userId", {
        params: { userId: provider.api.id },
        body,
      });
    else
      await operator.call("PATCH /operator/settings", {
        body: { openingHours: hours, closedDates: dates },
      });

    const owner = provider ?? oracle.firm;
    const added = dates.filter((date) => !owner.calendar.dates.includes(date));
    owner.calendar = { hours, dates };
    if (provider) await handBackOnNewDaysOff(day, provider, added);
    await followJournal(day, { byWorker: false });

    const effects = before.flatMap(({ booking, holder }) => {
      if (booking.replacement) return `${booking.id} handed back`;
      if (!holder || holder === booking.reservedWith) return [];
      return `${booking.id} ${booking.reservedWith ? "colleague" : "nobody"}`;
    });
    expect(
      preview.items
        .filter(({ outcome }) => outcome !== "kept")
        .map(
          ({ bookingId, accepted, outcome }) =>
            `${bookingId} ${accepted ? "handed back" : outcome}`,
        )
        .sort(),
      "the preview of new hours",
    ).toEqual(effects.sort());
    if (effects.length > 0) day.reach("new hours affected a booking");
  },

  async offToday(day: Day, { pick }) {
    const { oracle } = day;
    const provider =
      choose(oracle.having(["accepted"]), pick)?.provider ??
      choose(oracle.providers, pick);
    await day.operator.call("POST /operator/providers/:userId/off-today", {
      params: { userId: provider.api.id },
    });
    const today = dateOf(day.addressAt(provider.base), oracle.now);
    provider.calendar.dates.push(today);
    setOffline(day, provider);
    for (const job of oracle.jobsOf(provider))
      if (
        BEFORE_ARRIVAL.includes(job.status) &&
        dateOf(job, startOf(job)) <= today
      )
        await handBack(day, job, "day off");
    day.reach("off today");
  },

  async readSlots(day: Day, { pick, place, service: index, moving }) {
    const { oracle } = day;
    const moved = moving
      ? choose(
          oracle
            .having(["requested", "accepted"])
            .filter((one) => !oracle.isLate(one)),
          pick,
        )
      : undefined;
    const service = day.services[index];
    const terms = moved ?? {
      service,
      durationMinutes: service.durationMinutes,
      ...day.addressAt(day.locate(place)),
    };
    const { items } = await day.operator.call("GET /slots", {
      query: {
        ...terms.at,
        serviceTypeId: terms.service.id,
        bookingId: moved?.id,
      },
    });

    const expected = [];
    for (
      let at = Math.ceil((oracle.now + HOUR) / QUARTER) * QUARTER;
      at <= oracle.now + 720 * HOUR;
      at += QUARTER
    ) {
      if (
        !/:[03]0/.test(readClock(terms.timeZone, at).time) ||
        !allows([oracle.firm.calendar], terms.timeZone, at)
      )
        continue;
      const booking = oracle.draft({ ...terms, scheduledFor: at });
      expected.push({
        at: toIso(at),
        free: oracle.providers.some((one) =>
          hasRoom(oracle, one, booking, moved),
        ),
      });
    }
    expect(items, "a slot is free exactly when someone has room").toEqual(
      expected,
    );
    if (new Set(items.map(({ free }) => free)).size === 2)
      day.reach("slots: some free, some not");
  },
};
