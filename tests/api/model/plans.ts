/** What fast-check generates. A `pick` chooses among whatever exists when its step is played. */
import fc from "fast-check";
import { DAY, HOUR, MINUTE, SECOND } from "@/shared/durations";
import { FAULTS } from "./bank";

const weighted = (...choices: [number, fc.Arbitrary<unknown>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const between = (min: number, max: number) => fc.integer({ min, max });
const oneIn = (odds: number) =>
  weighted([odds - 1, fc.constant(false)], [1, fc.constant(true)]);
const seldom = (odds: number, arbitrary: fc.Arbitrary<unknown>) =>
  weighted([odds - 1, fc.constant(undefined)], [1, arbitrary]);

const pick = fc.nat(999);
/** Aims the action at something for which it is probably not allowed. */
const astray = oneIn(7);

const within = (metres: number) =>
  fc.record({
    north: between(-metres, metres),
    east: between(-metres, metres),
  });
const place = weighted(
  [2, within(300)],
  [6, within(3000)],
  [1, within(30_000)],
);
const radiusKm = fc.constantFrom(10, 50, 50, 20, 4, 2);
const services = fc.constantFrom([0, 1], [0, 1], [0, 1], [0], [1]);

/** Null is Now. Quarters count from the next quarter hour, so that spans often touch or clash. */
const when = weighted(
  [9, fc.constant(null)],
  [7, fc.record({ quarters: between(4, 14) })],
  [1, fc.record({ lead: between(23 * HOUR, 26 * HOUR) })],
  [2, fc.record({ lead: between(4 * DAY, 9 * DAY) })],
  [
    2,
    fc.record({
      lead: fc.constantFrom(HOUR - 1, HOUR, 720 * HOUR, 720 * HOUR + 1),
    }),
  ],
);

const on = (days: number[], ...spans: [string, string][]) =>
  days.flatMap((day) => spans.map(([from, to]) => ({ day, from, to })));
const ALL_WEEK = [1, 2, 3, 4, 5, 6, 7];

const hours = weighted(
  [4, fc.constant(null)],
  [1, fc.constant(on([1, 2, 3, 4, 5], ["08:00", "18:00"]))],
  [
    2,
    fc.constant(
      on(
        ALL_WEEK,
        ["00:00", "02:15"],
        ["03:00", "14:00"],
        ["15:00", "17:30"],
        ["18:00", "24:00"],
      ),
    ),
  ],
  [1, fc.constant(on([3, 5, 6, 7], ["14:45", "04:00"]))],
);
const by = fc.constantFrom("customer", "customer", "operator");
const onlyIfFree = oneIn(3);

const doing = (name: string, fields = {}) =>
  fc.record({ name: fc.constant(name), pick, ...fields });

const booking = (time: fc.Arbitrary<unknown>) =>
  doing("book", {
    when: time,
    place,
    service: between(0, 1),
    card: fc.boolean(),
    coupon: seldom(3, pick),
    onlyIfFree,
    byPhone: oneIn(8),
  });

const action = weighted(
  [32, booking(when)],
  [2, doing("confirmAgain")],
  [18, doing("accept", { astray })],
  [6, doing("decline", { astray })],
  [
    14,
    doing("progress", {
      astray,
      steps: fc.constantFrom(1, 1, 2, 4, 4),
      target: pick,
      unpaid: oneIn(3),
    }),
  ],
  [
    4,
    doing("cancel", {
      astray: oneIn(3),
      by,
    }),
  ],
  [4, doing("dropOut", { astray })],
  [5, doing("reschedule", { astray: oneIn(4), when, onlyIfFree, by })],
  [6, doing("move", { place })],
  [3, doing("goOffline")],
  [2, doing("toggleApproval")],
  [1, doing("editProfile", { radiusKm, services, place })],
  [5, doing("claim", { astray })],
  [
    5,
    doing("setHours", {
      whose: fc.constantFrom("own", "own", "another's", "firm"),
      hours,
      daysAhead: fc.constantFrom([], [], [], [0], [1], [0, 1], [4, 5, 6, 7]),
    }),
  ],
  [3, doing("readSlots", { place, service: between(0, 1), moving: oneIn(3) })],
  [4, doing("assign", { target: pick })],
  [2, doing("findSomeoneElse", { astray })],
  [1, doing("offToday")],
  [1, doing("changePrice", { priceMinor: between(0, 9999) })],
  [1, doing("restart")],
  [3, doing("wait")],
);

const jump = fc.record({
  to: weighted(
    [
      8,
      fc.record({
        deadline: fc.constantFrom(0, 0, 0, 1, 2),
        off: fc.constantFrom(-1, 0, 0, 1),
      }),
    ],
    [4, fc.record({ after: between(SECOND, 3 * MINUTE) })],
    [2, fc.record({ after: between(3 * MINUTE, 2 * HOUR) })],
    [2, fc.record({ opening: pick })],
  ),
  /** Whether the providers' phones fail to report afterwards. */
  silent: oneIn(5),
  /** Whether the step's request arrives before the worker has seen the new time. */
  unswept: fc.boolean(),
});

/** How the bank treats the step's first call of each kind. */
const fault = fc.constantFrom(...FAULTS);
const faults = fc.record({
  authorize: seldom(4, fault),
  capture: seldom(2, fault),
  release: seldom(10, fault),
});

const step = fc.record({ jump: seldom(3, jump), action, faults });

/** Time seldom jumps and everyone wants the same few hours, so diaries fill and reservations are in each other's way. */
const crowdedStep = fc.record({
  jump: weighted(
    [12, fc.constant(undefined)],
    [4, fc.constant({ to: { after: MINUTE } })],
    [1, jump],
  ),
  action: weighted(
    [4, booking(fc.record({ quarters: between(5, 20) }))],
    [1, booking(fc.record({ quarters: between(92, 102) }))],
    [2, doing("accept")],
    [2, doing("cancel", { by })],
    [8, action],
  ),
});

const CENTRES = [
  { lat: 51.5, lng: -0.01 },
  { lat: -16.8, lng: 179.995 },
  { lat: 0.001, lng: 32.5 },
  { lat: 89.99, lng: 10 },
];

const planOf = (eachStep: fc.Arbitrary<unknown>) =>
  fc.noBias(
    fc.record({
      centre: fc.constantFrom(...CENTRES),
      providers: fc.array(fc.record({ place, radiusKm, services, hours }), {
        minLength: 2,
        maxLength: 6,
      }),
      credits: fc.array(fc.constantFrom(0, 1500, 7000), {
        minLength: 3,
        maxLength: 3,
      }),
      // In parts, so that days come out near 180 steps and can still shrink to one.
      steps: fc
        .array(fc.array(eachStep, { maxLength: 20, size: "max" }), {
          minLength: 18,
          maxLength: 18,
        })
        .map((parts) => parts.flat()),
    }),
  );

export const dayPlan = planOf(step);
export const crowdedDayPlan = planOf(crowdedStep);
