import { expect } from "vitest";
import { HOUR, MINUTE, toIso } from "@/shared/durations";
import type { Fault } from "./bank";
import type { Day } from "./day";
import { OPEN } from "./oracle";
import { visitOf } from "./oracle-geometry";

/** How long after an unanswered call a hold may stay unsettled. */
export const RETRY_GRACE = 3 * MINUTE;

const outlasts = (hold, booking) =>
  hold.lapsesAt >= visitOf(booking, booking.createdAt).end + 48 * HOUR;

export const awaitsRenewal = ({ oracle, bank }: Day, booking) =>
  booking.status === "requested" &&
  booking.holdId &&
  oracle.now >= booking.offersOpenAt &&
  !outlasts(bank.holds.get(booking.holdId), booking);

/** Brings the oracle up to date with the renewals that were due, each of which must have worked or cancelled. */
export function followRenewals(day: Day, rows, fault?: Fault) {
  const { oracle, bank, reach } = day;
  const due = oracle.bookings.filter((booking) => awaitsRenewal(day, booking));
  let cancelled = 0;
  for (const booking of due) {
    const row = rows.find(({ id }) => id === booking.id);
    if (row.status === "cancelled") {
      oracle.end(booking, "cancelled", "payment_failed");
      cancelled++;
    } else {
      Object.assign(booking, { holdId: row.hold_id, renewedAt: oracle.now });
      expect(
        outlasts(bank.holds.get(row.hold_id), booking),
        "the hold outlasts the job",
      ).toBe(true);
    }
    reach(row.status === "cancelled" ? "renewal failed" : "hold renewed");
  }
  // A bank that does not answer may be waited for or given up on.
  const allowed =
    fault === "refuse" ? [1] : fault?.startsWith("error") ? [0, 1] : [0];
  expect(allowed, "bookings cancelled for their card").toContain(cancelled);
}

function checkHolds({ oracle, bank, reach }: Day, rowOf) {
  expect(bank.misuses, "each hold ends once").toEqual([]);
  const inDoubt = (key) =>
    oracle.now < (bank.troubledAt.get(key) ?? -Infinity) + RETRY_GRACE;
  for (const [key, hold] of bank.holds) {
    const booking = oracle.bookings.find(({ holdId }) => holdId === key);
    if (booking)
      expect(hold.amountMinor, "the amount held").toBe(booking.totalMinor);
    if (OPEN.includes(booking?.status)) {
      expect(
        [hold.state, rowOf(booking).hold_id],
        "an open booking's hold",
      ).toEqual(["held", key]);
    } else if (booking?.status === "completed") {
      const state = `${rowOf(booking).payment_status}, ${hold.state}`;
      const pending = hold.refused
        ? ["unpaid, held"]
        : ["authorized, held", "authorized, captured"];
      const allowed = [
        "paid, captured",
        ...(hold.refused ? ["unpaid, released"] : []),
        ...(inDoubt(key) ? pending : []),
      ];
      expect(allowed, "a completed job's payment and hold").toContain(state);
      reach(`job done: ${state}`);
    } else {
      expect(
        ["released", ...(inDoubt(key) ? ["held"] : [])],
        "a hold that pays for nothing",
      ).toContain(hold.state);
      if (hold.state === "held") reach("orphaned hold");
    }
  }
}

export async function checkMoney(day: Day, rows) {
  const { oracle, server } = day;
  const rowOf = (booking) => rows.find(({ id }) => id === booking.id);
  for (const booking of oracle.bookings) {
    const row = rowOf(booking);
    expect(
      [
        row.price_minor,
        row.credit_used_minor,
        row.total_minor,
        row.coupon_code,
      ],
      "a frozen price",
    ).toEqual([
      booking.priceMinor,
      booking.creditUsedMinor,
      booking.totalMinor,
      booking.coupon?.code ?? null,
    ]);
  }
  checkHolds(day, rowOf);

  const [{ credit, used }] = await server.query(
    `select (select jsonb_object_agg(id, reward_balance_minor) from users) as credit,
            (select jsonb_object_agg(code, used_count) from coupons) as used`,
  );
  for (const customer of oracle.customers)
    expect(credit[customer.api.id], "credit").toBe(oracle.creditOf(customer));
  for (const coupon of oracle.coupons) {
    const uses = oracle.usesOf(coupon);
    expect(used[coupon.code], "a coupon's count").toBe(
      uses.filter(({ status }) => status === "completed").length,
    );
    expect(uses.length, "a coupon's uses").toBeLessThanOrEqual(coupon.maxUses);
  }
}

/** The operator's takings must be the sum of the receipts, as each job's customer reads them. */
export async function checkTakings({ oracle, operator, reach }: Day) {
  const sums = {};
  for (const job of oracle.having(["completed"])) {
    const { providerId, totalMinor, paymentMethod, paymentStatus } =
      await job.customer.api.read(job.id);
    if (paymentMethod === "cash")
      expect(paymentStatus, "a cash job's payment").toBe(
        job.unpaid && totalMinor > 0 ? "unpaid" : "paid",
      );
    const column = paymentStatus === "unpaid" ? "unpaid" : paymentMethod;
    sums[providerId] ??= {
      jobs: 0,
      cashMinor: 0,
      cardMinor: 0,
      unpaidMinor: 0,
    };
    sums[providerId].jobs++;
    sums[providerId][`${column}Minor`] += totalMinor;
    reach(`takings: ${paymentMethod}, ${paymentStatus}`);
  }
  const { items } = await operator.call("GET /operator/takings", {
    query: { from: toIso(0), to: toIso(oracle.now + 1) },
  });
  expect(
    Object.fromEntries(
      items.map(({ providerId, name: _name, ...takings }) => [
        providerId,
        takings,
      ]),
    ),
    "takings",
  ).toEqual(sums);
}
