import fc from "fast-check";
import { expect, test } from "vitest";
import { crowdedDayPlan, dayPlan } from "./plans";
import { playDay } from "./play-day";

const { MODEL_DAYS, MODEL_SEED = 1, MODEL_SHRINK } = process.env;

/** A run that reaches none of these has proved little, however green it is. */
const STATES_TO_REACH = [
  "offer: second round",
  "booking waits",
  "waiting bookings wanted the same provider",
  "nearer provider passed over: busy",
  "nearer provider passed over: holds an offer",
  "provider holds several jobs",
  "accept: offer_gone",
  "booking expired",
  "booking late",
  "drop out: ok",
  "reschedule: ok",
  "restart",
  "credit spent",
  "confirm: coupon_used_up",
  "confirm: crashed",
  "orphaned hold",
  "hold renewed",
  "job done: paid, captured",
  "confirm: slot_taken",
  "slots: some free, some not",
  "reserved from the waiting list",
  "reservation lost: off duty",
  "nearer provider passed over: needed for a reservation",
  "offer: warns of stranding",
  "claim: ok",
  "claim: offer_gone",
  "job handed back: day off",
  "assign: ok",
  "assign: provider_busy",
  "find someone else: ok",
  "moved by the operator",
  "off today",
  "booked for a caller",
  "takings: cash, unpaid",
];

const CROWDED_STATES_TO_REACH = [
  "reservation moved: busy",
  "reservation moved: off duty",
  "reservation lost: busy",
  "nearer provider passed over: needed for a reservation",
];

test.each([
  ["random days", dayPlan, 4, STATES_TO_REACH],
  ["crowded random days", crowdedDayPlan, 2, CROWDED_STATES_TO_REACH],
])(
  "%s keep every rule of time, matching, reservations, the job and money",
  { timeout: 0 },
  async (_name, plans, days, statesToReach) => {
    const reached: Record<string, number> = {};
    const reach = (state: string) =>
      void (reached[state] = (reached[state] ?? 0) + 1);

    const { failed, errorInstance, numRuns, counterexample } = await fc.check(
      fc.asyncProperty(plans, (plan) => playDay(plan, reach)),
      {
        seed: Number(MODEL_SEED),
        numRuns: Number(MODEL_DAYS ?? days),
        endOnFailure: !MODEL_SHRINK,
      },
    );
    if (failed) {
      console.error(`Day ${numRuns} of MODEL_SEED=${MODEL_SEED} failed.`);
      console.error(
        MODEL_SHRINK
          ? JSON.stringify(counterexample)
          : "Add MODEL_SHRINK=1 to find its shortest form.",
      );
      throw errorInstance;
    }

    if (MODEL_DAYS)
      console.table(Object.fromEntries(Object.entries(reached).sort()));
    expect(statesToReach.filter((state) => !reached[state])).toEqual([]);
  },
);
