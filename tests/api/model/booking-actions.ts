/** Each action asks the server, holds its answer against the oracle's, and applies the rule to the oracle. */
import { expect } from "vitest";
import { HOUR, MINUTE, toIso } from "@/shared/durations";
import type { Day } from "./day";
import { BEFORE_ARRIVAL, OPEN } from "./oracle";

const QUARTER = 15 * MINUTE;

export const choose = (items, pick: number) => items[pick % items.length];

/** Sends the request, and says whether it was allowed. */
export async function attempt(
  day: Day,
  name: string,
  refusal: string | undefined,
  request,
) {
  expect(await day.send(request), name).toBe(refusal ?? "ok");
  day.reach(`${name}: ${refusal ?? "ok"}`);
  return !refusal;
}

function timeOf(when, now: number) {
  if (!when) return null;
  return when.lead
    ? now + when.lead
    : (Math.ceil(now / QUARTER) + when.quarters) * QUARTER;
}

const isoOrNull = (instant) => (instant === null ? null : toIso(instant));

async function confirm(day: Day, draft) {
  const { oracle, bank } = day;
  const { customer, service, coupon, scheduledFor, at, card, key } = draft;
  const price = oracle.price(customer, service, coupon);
  const refusal =
    oracle.timeFault(scheduledFor) ??
    (oracle.having(OPEN).filter((booking) => booking.customer === customer)
      .length >= 20
      ? "too_many_bookings"
      : coupon && oracle.isUsedUp(coupon, customer)
        ? "coupon_used_up"
        : undefined);
  const form = {
    serviceTypeId: service.id,
    address: { ...at, label: "Somewhere", countryCode: "ZZ" },
    scheduledFor: isoOrNull(scheduledFor),
    paymentMethod: card ? "card" : "cash",
    couponCode: coupon?.code,
    expectedTotalMinor: price.totalMinor,
  };

  const before = bank.strikes.length;
  let reply;
  const outcome = await day.send(
    async () => (reply = await customer.api.book(form, key)),
  );
  const fault = bank.strikes[before]?.fault;
  const failure =
    fault &&
    { refuse: "card_declined", error: "unavailable", crash: "crashed" }[
      fault.split(" ")[0]
    ];
  expect(outcome, "confirm").toBe(refusal ?? failure ?? "ok");
  day.reach(`confirm: ${outcome}`);
  if (fault && fault !== "refuse") day.unanswered = draft;
  if (outcome !== "ok") return;

  expect(Boolean(reply.cardPaymentId), "has a hold").toBe(
    card && price.totalMinor > 0,
  );
  if (price.creditUsedMinor > 0) day.reach("credit spent");
  const { durationMinutes } = service;
  oracle.open({
    ...draft,
    ...price,
    durationMinutes,
    id: reply.id,
    holdId: reply.cardPaymentId,
  });
}

export const bookingActions = {
  book: (
    day: Day,
    { pick, when, spot, service, card, coupon },
    serial: number,
  ) =>
    confirm(day, {
      key: `draft-${serial}`,
      customer: choose(day.oracle.customers, pick),
      service: day.services[service],
      coupon:
        coupon === undefined ? undefined : choose(day.oracle.coupons, coupon),
      scheduledFor: timeOf(when, day.oracle.now),
      at: day.locate(spot),
      card,
    }),

  async confirmAgain(day: Day, { pick }) {
    const draft = day.unanswered;
    day.unanswered = undefined;
    if (draft) return confirm(day, draft);
    const booking = choose(
      day.oracle.bookings.filter(({ key }) => key),
      pick,
    );
    if (!booking) return;
    const again = await booking.customer.api.book(
      { scheduledFor: toIso(day.oracle.now - HOUR) },
      booking.key,
    );
    expect(again.id, "the booking of a repeated Confirm").toBe(booking.id);
    day.reach("confirm repeated");
  },

  async cancel(day: Day, { pick, astray, by }) {
    const { oracle } = day;
    const named = choose(
      astray ? oracle.bookings.slice(-8) : oracle.having(OPEN),
      pick,
    );
    if (!named) return;
    let live = named;
    while (live.replacement) live = live.replacement;
    const allowed = [
      "cancelled",
      ...(by === "customer" ? BEFORE_ARRIVAL : OPEN),
    ].includes(live.status);
    const caller = by === "customer" ? named.customer.api : day.operator;
    const request = () =>
      caller.call("POST /bookings/:id/cancel", {
        params: { id: named.id },
        body: { reason: "No" },
      });
    await attempt(
      day,
      "cancel",
      allowed ? undefined : "invalid_transition",
      request,
    );
    if (!allowed || live.status === "cancelled") return;
    if (live !== named) day.reach("cancel followed a replacement");
    oracle.end(live, "cancelled", by);
  },

  async reschedule(day: Day, { pick, astray, when }) {
    const { oracle } = day;
    const late = oracle.bookings.filter(oracle.isLate);
    const booking = choose(
      astray
        ? oracle.bookings.slice(-8)
        : late.length
          ? late
          : oracle.having(OPEN),
      pick,
    );
    if (!booking) return;
    const isRepeat = booking.cause === "rescheduled";
    const scheduledFor = isRepeat
      ? booking.replacement.scheduledFor
      : timeOf(when, oracle.now);
    const request = () =>
      booking.customer.api.reschedule(booking.id, isoOrNull(scheduledFor));
    if (isRepeat)
      return expect((await request()).id, "a repeated reschedule").toBe(
        booking.replacement.id,
      );

    const isLate = oracle.isLate(booking);
    const movable =
      isLate || ["requested", "accepted"].includes(booking.status);
    const refusal = movable
      ? oracle.timeFault(scheduledFor)
      : "invalid_transition";
    let reply;
    if (
      !(await attempt(
        day,
        "reschedule",
        refusal,
        async () => (reply = await request()),
      ))
    )
      return;
    if (isLate) day.reach("late booking rescheduled");
    oracle.replace(booking, reply.id, scheduledFor, "rescheduled", isLate);
  },

  async changePrice(day: Day, { pick, priceMinor }) {
    const service = choose(day.services, pick);
    await day.operator.call("PATCH /operator/service-types/:id", {
      params: { id: service.id },
      body: { basePriceMinor: priceMinor },
    });
    service.priceMinor = priceMinor;
  },

  async restart({ server, reach }: Day) {
    await server.stop();
    await server.start();
    reach("restart");
  },

  async wait() {},
};
