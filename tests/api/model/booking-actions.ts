/** Each action asks the server, holds its answer against the oracle's, and applies the rule to the oracle. */
import { expect } from "vitest";
import { HOUR, toIso } from "@/shared/durations";
import type { Day } from "./day";
import { BEFORE_ARRIVAL, OPEN } from "./oracle";
import { isNow } from "./oracle-geometry";
import { QUARTER } from "./oracle-hours";
import { thoseWithRoom } from "./oracle-matching";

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

const liveOf = (booking) =>
  booking.replacement ? liveOf(booking.replacement) : booking;

const isoOrNull = (instant) => (instant === null ? null : toIso(instant));

/** With `released` out of its provider's diary, as it is when it is moved. */
function slotFault({ oracle }: Day, terms, released?) {
  const isTaken =
    terms.onlyIfFree &&
    !isNow(terms) &&
    thoseWithRoom(oracle, oracle.draft(terms), released).length === 0;
  return isTaken ? "slot_taken" : undefined;
}

const formOf = ({ service, coupon, scheduledFor, at, card, onlyIfFree }) => ({
  serviceTypeId: service.id,
  address: { ...at, label: "Somewhere", countryCode: "ZZ" },
  scheduledFor: isoOrNull(scheduledFor),
  paymentMethod: card ? "card" : "cash",
  couponCode: coupon?.code,
  onlyIfFree,
});

async function confirm(day: Day, draft) {
  const { oracle, bank } = day;
  const { customer, service, coupon, scheduledFor, card, key } = draft;
  const price = oracle.price(customer, service, coupon);
  const refusal =
    oracle.timeFault(scheduledFor) ??
    oracle.limitFault(customer, scheduledFor) ??
    (coupon && oracle.couponFault(coupon, customer));
  const form = { ...formOf(draft), expectedTotalMinor: price.totalMinor };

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
  expect(outcome, "confirm").toBe(
    refusal ?? failure ?? slotFault(day, draft) ?? "ok",
  );
  day.reach(`confirm: ${outcome}`);
  if (fault && fault !== "refuse") day.unanswered = draft;
  if (outcome !== "ok") return;

  expect(Boolean(reply.cardPaymentId), "has a hold").toBe(
    card && price.totalMinor > 0,
  );
  if (price.creditUsedMinor > 0) day.reach("credit spent");
  const booking = oracle.open({
    ...draft,
    ...price,
    id: reply.id,
    holdId: reply.cardPaymentId,
  });
  expect(reply.reserved, "reserved at Confirm").toBe(
    !isNow(booking) && thoseWithRoom(oracle, booking).length > 0,
  );
  if (customer === day.caller) day.reach("booked for a caller");
}

export const bookingActions = {
  book: (
    day: Day,
    { pick, when, place, service, card, coupon, onlyIfFree, byPhone },
    serial: number,
  ) =>
    confirm(day, {
      key: `draft-${serial}`,
      customer: byPhone ? day.caller : choose(day.oracle.customers, pick),
      service: day.services[service],
      durationMinutes: day.services[service].durationMinutes,
      coupon:
        coupon === undefined ? undefined : choose(day.oracle.coupons, coupon),
      scheduledFor: timeOf(when, day.oracle.now),
      ...day.addressAt(day.locate(place)),
      card: card && !byPhone,
      onlyIfFree,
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
      { ...formOf(booking), scheduledFor: toIso(day.oracle.now - HOUR) },
      booking.key,
    );
    expect(again.id, "the booking of a repeated Confirm").toBe(booking.id);
    day.reach("confirm repeated");
  },

  async cancel(day: Day, { pick, astray, by: wanted }) {
    const { oracle } = day;
    const named = choose(
      astray ? oracle.bookings.slice(-8) : oracle.having(OPEN),
      pick,
    );
    if (!named) return;
    const by = named.customer === day.caller ? "operator" : wanted;
    const live = liveOf(named);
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

  async reschedule(day: Day, { pick, astray, when, onlyIfFree, by }) {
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
    const byOperator = by === "operator" || booking.customer === day.caller;
    const request = () =>
      (byOperator ? day.operator : booking.customer.api).call(
        "POST /bookings/:id/reschedule",
        {
          params: { id: booking.id },
          body: { scheduledFor: isoOrNull(scheduledFor), onlyIfFree },
        },
      );
    const isLate = oracle.isLate(booking);
    const isOnTimeAlready =
      booking.status === "accepted" &&
      !isLate &&
      scheduledFor === booking.scheduledFor;
    if (isRepeat || isOnTimeAlready)
      return expect((await request()).id, "a needless reschedule").toBe(
        liveOf(booking).id,
      );

    const excludes = isLate && !byOperator;
    const excluded = [
      ...booking.excluded,
      ...(excludes ? [booking.provider] : []),
    ];
    const nowCount = oracle
      .having(OPEN)
      .filter((one) => one.customer === booking.customer && isNow(one)).length;
    const movable =
      isLate || ["requested", "accepted"].includes(booking.status);
    const refusal = !movable
      ? "invalid_transition"
      : scheduledFor === null && !isNow(booking) && nowCount >= 3
        ? "too_many_bookings"
        : (oracle.timeFault(scheduledFor) ??
          slotFault(
            day,
            { ...booking, scheduledFor, excluded, onlyIfFree },
            booking,
          ));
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
    if (byOperator) day.reach("moved by the operator");
    oracle.replace(booking, reply.id, scheduledFor, "rescheduled", excludes);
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
