import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { allPages } from "../support/all-pages";
import { LONDON, refusalOf } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { addCoupon, openTrade } from "../support/trade";

shareFirm();

const coupon = (terms?) => addCoupon(server, firm, terms);
const fromNow = (duration) => toIso(server.clock.now() + duration);
const check = ({ customer, service }, code) =>
  customer.call("POST /coupons/check", {
    body: { code, serviceTypeId: service.id },
  });
const edit = (code, body) =>
  firm.operator.call("PATCH /operator/coupons/:code", {
    params: { code },
    body,
  });
const usedCount = async (code) => (await edit(code, {})).usedCount;
const USED_UP = { status: 422, code: "coupon_used_up" };
const HELD = { status: 422, code: "coupon_held" };

test.each([
  [5000, { percentOff: 20 }, 1000],
  [100, { percentOff: 29 }, 29],
  [999, { percentOff: 15 }, 149],
  [5000, { percentOff: 100 }, 5000],
  [5000, { percentOff: null, amountOffMinor: 750 }, 750],
  [5000, { percentOff: null, amountOffMinor: 9000 }, 5000],
])(
  "a price of %i with %j loses %i in the check, the quote and the booking",
  async (priceMinor, terms, discountMinor) => {
    const trade = await openTrade(firm, { priceMinor });
    const couponCode = await coupon(terms);
    const price = {
      priceMinor,
      discountMinor,
      totalMinor: priceMinor - discountMinor,
    };
    expect(await check(trade, couponCode)).toMatchObject(price);
    expect(
      await trade.customer.call("POST /bookings/quote", {
        body: { serviceTypeId: trade.service.id, address: LONDON, couponCode },
      }),
    ).toMatchObject(price);
    expect(await trade.book({ couponCode })).toMatchObject({
      ...price,
      couponCode,
    });
  },
);

test("refusals come in the order not started, expired, used up, minimum not met", async () => {
  const trade = await openTrade(firm);
  const code = await coupon({ maxUses: 1 });
  await trade.job("completed", { couponCode: code });
  const steps = [
    [
      { validFrom: fromNow(1), minOrderMinor: 5001 },
      "coupon_not_started",
      "not valid yet",
      { validFrom: fromNow(1) },
    ],
    [
      { validFrom: fromNow(-DAY), validTo: fromNow(-1) },
      "coupon_expired",
      "expired",
    ],
    [{ validTo: fromNow(DAY) }, "coupon_used_up", "used up"],
    [
      { maxUses: 2 },
      "coupon_minimum_not_met",
      "minimum not met",
      { minOrderMinor: 5001 },
    ],
  ];
  for (const [terms, failure, words, details] of steps) {
    await edit(code, terms);
    const refusal = {
      status: 422,
      code: failure,
      message: expect.stringContaining(words),
      ...details,
    };
    expect(await refusalOf(check(trade, code))).toEqual(refusal);
    expect(await refusalOf(trade.book({ couponCode: code }))).toEqual(refusal);
  }
  expect((await trade.customer.call("GET /bookings")).items).toHaveLength(1);

  await edit(code, {
    minOrderMinor: 5000,
    validFrom: fromNow(0),
    validTo: fromNow(0),
  });
  expect(await check(trade, code)).toMatchObject({ totalMinor: 4000 });
  expect(await refusalOf(check(trade, "NEVER-MADE"))).toMatchObject({
    code: "coupon_unknown",
  });
});

test("a coupon is judged at Confirm, not at the check before it or the job after it", async () => {
  const trade = await openTrade(firm);
  const couponCode = await coupon({ validTo: fromNow(MINUTE) });
  const { id } = await trade.book({
    couponCode,
    scheduledFor: fromNow(3 * DAY),
  });
  await check(trade, couponCode);
  await server.advance(MINUTE + 1);
  expect(await refusalOf(trade.book({ couponCode }))).toMatchObject({
    code: "coupon_expired",
  });
  expect(await trade.customer.reschedule(id, fromNow(2 * DAY))).toMatchObject({
    couponCode,
    totalMinor: 4000,
  });
});

test.each([
  ["Spring20", "  spring20 "],
  ["save30", "SAVE٣٠"],
  ["SAVE40", "\u200fsave४०\u200b"],
  ["SAVE50", "save50\ufe0f"],
  ["LOVE\u2764\ufe0f", "love\u2764\ufe0f"],
  ["été", "E\u0301TE\u0301"],
  ["a/b%c?", "A/B%C?"],
])("the code %j can be typed as %j", async (code, typed) => {
  const trade = await openTrade(firm);
  await coupon({ code });
  expect(await trade.book({ couponCode: typed })).toMatchObject({
    couponCode: code.toUpperCase(),
    totalMinor: 4000,
  });
  expect(await edit(typed, { maxUses: 7 })).toMatchObject({ maxUses: 7 });
  expect(await refusalOf(coupon({ code: typed }))).toMatchObject({
    status: 409,
    code: "coupon_taken",
  });
});

test("a blank coupon field is no coupon", async () => {
  const booking = await (await openTrade(firm)).book({ couponCode: "  " });
  expect([booking.totalMinor, booking.couponCode]).toEqual([5000, undefined]);
});

test.each(["cash", "card"])(
  "of customers confirming the last use together by %s, one gets it",
  async (paymentMethod) => {
    const trade = await openTrade(firm);
    const couponCode = await coupon({ maxUses: 1 });
    const customers = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => firm.addCustomer()),
    );
    for (const customer of customers) await customer.addCard();
    const held = async () =>
      (
        await server.query(
          "select key from local_gateway_holds where state = 'held'",
        )
      ).length;
    const heldBefore = await held();

    const outcomes = await Promise.all(
      customers.map((customer) =>
        trade.book({ couponCode, paymentMethod }, customer).then(
          ({ totalMinor }) => totalMinor,
          ({ body }) => body.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([4000, ...Array(5).fill("coupon_used_up")]);
    await server.settle();
    expect((await held()) - heldBefore).toBe(paymentMethod === "card" ? 1 : 0);
  },
);

test("one customer confirming many at once stays within the per-user limit", async () => {
  const trade = await openTrade(firm);
  const couponCode = await coupon({ perUserLimit: 2 });
  const outcomes = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(() => trade.book({ couponCode })),
  );
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(
    2,
  );
  expect(await refusalOf(check(trade, couponCode))).toMatchObject(HELD);
  expect(
    await trade.book({ couponCode }, await firm.addCustomer()),
  ).toMatchObject({ totalMinor: 4000 });
});

test("an open booking holds a use, which only completion spends", async () => {
  const trade = await openTrade(firm);
  const couponCode = await coupon({ maxUses: 1, perUserLimit: 1 });

  const first = await trade.book({ couponCode });
  expect(await refusalOf(check(trade, couponCode))).toMatchObject(HELD);
  const moved = await trade.customer.reschedule(first.id, fromNow(2 * HOUR));
  expect(await refusalOf(check(trade, couponCode))).toMatchObject(HELD);
  const other = { ...trade, customer: await firm.addCustomer() };
  expect(await refusalOf(check(other, couponCode))).toMatchObject(USED_UP);
  await trade.customer.cancel(moved.id);

  await trade.book({ couponCode });
  // Expired, though the worker has not marked it so.
  server.clock.advance(10 * MINUTE);
  await check(trade, couponCode);
  await server.settle();

  const id = await trade.job("in_progress", { couponCode });
  expect(await usedCount(couponCode)).toBe(0);
  await trade.provider.progress(id, "completed");
  await trade.provider.progress(id, "completed");
  expect(await usedCount(couponCode)).toBe(1);
  await edit(couponCode, { maxUses: 5 });
  expect(await refusalOf(check(trade, couponCode))).toMatchObject(USED_UP);
});

test.each([
  [{ amountOffMinor: 100 }, "percentOff"],
  [{ percentOff: null }, "percentOff"],
  [{ percentOff: 101 }, "percentOff"],
  [{ percentOff: 12.5 }, "percentOff"],
  [{ maxUses: 0 }, "maxUses"],
  [{ minOrderMinor: -1 }, "minOrderMinor"],
  [{ validTo: "2020-01-01T00:00:00Z" }, "validTo"],
  [{ validTo: "9999-12-31T23:59:59-05:00" }, "validTo"],
])(
  "the terms %j are refused when added and when edited in",
  async (terms, field) => {
    const refusal = { status: 400, code: "invalid_request", field };
    expect(await refusalOf(coupon(terms))).toMatchObject(refusal);
    expect(await refusalOf(edit(await coupon(), terms))).toMatchObject(refusal);
  },
);

test("an operator can change a coupon's kind, but not its count", async () => {
  const code = await coupon({ usedCount: 9 });
  expect(
    await edit(code, { percentOff: null, amountOffMinor: 300, usedCount: 9 }),
  ).toMatchObject({
    percentOff: null,
    amountOffMinor: 300,
    usedCount: 0,
  });
});

test("the list gives every coupon once, even across a page that ends on the longest code", async () => {
  await coupon({ code: "छ".repeat(64) });
  await coupon({ code: "🎁".repeat(64) });
  const listed = await allPages(firm.operator, "GET /operator/coupons", {
    query: { limit: 1 },
  });
  expect(listed).toMatchObject(
    await server.query("select code from coupons order by code"),
  );
});

test("a repeated Idempotency-Key adds one coupon: at once, after an edit and across a restart, but a refusal does not use it up", async () => {
  const add = (code, percentOff = 10) =>
    sendRaw(server, "POST /operator/coupons", {
      token: firm.operator.token,
      headers: { "idempotency-key": "one form" },
      body: {
        code,
        percentOff,
        maxUses: 1,
        perUserLimit: 1,
        validFrom: fromNow(0),
        validTo: fromNow(DAY),
        minOrderMinor: 0,
      },
    });
  expect((await add(await coupon())).body.code).toBe("coupon_taken");

  const copies = await Promise.all([1, 2, 3, 4].map(() => add("ONCE")));
  expect(copies.map(({ body }) => body.code)).toEqual(Array(4).fill("ONCE"));
  expect(
    copies.filter(({ headers }) => !headers["idempotent-replayed"]),
  ).toHaveLength(1);

  await server.stop();
  await server.start();
  expect(await add("EDITED", 50)).toMatchObject({
    body: copies[0].body,
    headers: { "idempotent-replayed": "true" },
  });
  await server.advance(DAY);
  expect((await add("EDITED")).body.code).toBe("EDITED");
});
