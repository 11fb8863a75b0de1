import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { laterArrivals, sortJobs } from "@/lib/duty/job-steps";
import {
  expectOpenOffers,
  noteOfferMade,
  sortOffers,
  useOfferStore,
} from "@/lib/duty/offer-store";
import { createFormats } from "@/lib/format/formats";
import { runsOfDates } from "@/lib/hours/dates";
import {
  daysOfWeek,
  describeHours,
  endsNextDay,
  timeOfDay,
  usualWeek,
  withBreak,
  withSpans,
} from "@/lib/hours/week";
import { translatorFor } from "@/lib/i18n/translator";
import { hoursSchema } from "@/shared/contract/hours";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { sampleBooking, sampleOffer, START } from "../native/support/samples";

const span = (text) => ({ from: text.slice(0, 5), to: text.slice(6) });

describe("editing a week", () => {
  test.each([
    ["08:00-18:00", ["08:00-12:00", "13:00-18:00"]],
    ["22:00-06:00", ["22:00-02:00", "03:00-06:00"]],
    ["00:00-24:00", ["00:00-12:00", "13:00-24:00"]],
    ["09:00-10:30", ["09:00-10:30", "11:30-13:30"]],
  ])("a break in %s gives %j", (before, after) => {
    expect(withBreak([span(before)])).toEqual(after.map(span));
  });

  test("a break in any span leaves hours that the server takes", () => {
    const time = fc.nat(24 * 60 - 1).map((at) => timeOfDay(at * MINUTE));
    fc.assert(
      fc.property(time, time, (from, to) => {
        const week = withSpans([], [7], withBreak([{ from, to }]));
        expect(hoursSchema.parse(week)).toHaveLength(2);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ["08:00-18:00", false],
    ["18:00-00:00", false],
    ["18:00-24:00", false],
    ["18:00-00:01", true],
    ["08:00-08:00", true],
  ])("%s ends on the next day: %s", (text, expected) => {
    expect(endsNextDay(span(text))).toBe(expected);
  });

  test("the week starts on the region's day", () => {
    expect([0, 1, 6].map((start) => daysOfWeek(start).join(""))).toEqual([
      "7123456",
      "1234567",
      "6712345",
    ]);
  });

  test("its summary names neighbouring days together", () => {
    const t = translatorFor("en");
    const formats = createFormats({ language: "en", clock24: true }, t);
    const week = withSpans(
      usualWeek(),
      [5, 7],
      withBreak([span("08:00-16:00")]),
    );
    expect(describeHours(week, formats, t).split(" · ")).toEqual([
      "Mon – Thu 08:00 – 18:00",
      "Fri 08:00 – 12:00, 13:00 – 16:00",
      "Sun 08:00 – 12:00, 13:00 – 16:00",
    ]);
  });

  test("dates off that follow each other make one run, over a month's end", () => {
    expect(runsOfDates(["2027-03-01", "2027-03-03", "2027-02-28"])).toEqual([
      ["2027-02-28", "2027-03-01"],
      ["2027-03-03"],
    ]);
  });
});

describe("the order of a provider's jobs", () => {
  const job = (id, startsIn, changes = {}) =>
    sampleBooking({
      id,
      status: "accepted",
      scheduledFor: startsIn === null ? null : toIso(START + startsIn),
      ...changes,
    });
  const yesterdays = job("yesterday's", -DAY);
  const tomorrows = job("tomorrow's", 20 * HOUR);

  test("yesterday's unstarted job gives way to a Now job, and stays in sight", () => {
    const now = job("now", null);
    expect(sortJobs([yesterdays, now, tomorrows], START)).toEqual({
      active: now,
      next: tomorrows,
      leftOver: [yesterdays],
    });
  });

  test.each([
    ["is the only one that could start", yesterdays, tomorrows],
    ["is under way", job("a", -DAY, { status: "arrived" }), job("b", null)],
    ["is only a little late", job("a", -20 * MINUTE), job("b", 90 * MINUTE)],
    [
      "has been given a new time",
      job("a", -2 * HOUR, { expectedAt: toIso(START + 10 * MINUTE) }),
      job("b", 90 * MINUTE),
    ],
  ])("an overdue job is the active one when it %s", (_, first, second) => {
    expect(sortJobs([first, second], START).active).toBe(first);
  });

  test("Running late offers only round times after both now and the time due", () => {
    const first = (startsIn) =>
      laterArrivals(job("a", startsIn), START + MINUTE)[0];
    expect(first(HOUR)).toBe(START + 70 * MINUTE);
    expect(first(-HOUR)).toBe(START + 15 * MINUTE);
  });
});

test("a list of offers that was asked for before one arrived does not end it", () => {
  const [older, newer] = ["a", "b"].map((bookingId) =>
    sampleOffer({ bookingId }),
  );
  noteOfferMade(older);
  const noteOpenOffers = expectOpenOffers();
  noteOfferMade(newer);
  noteOpenOffers([]);
  expect(sortOffers(useOfferStore.getState().seen, START)).toEqual({
    open: [newer],
    ended: [{ offer: older, why: "missing" }],
  });
});
