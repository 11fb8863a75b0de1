import { describe, expect, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { outcomeOf } from "../support/people";
import {
  askedFor,
  customer,
  firm,
  holdCount,
  holdState,
  ownBookings,
  server,
  shareServer,
  today,
  travelWith,
} from "../support/shared-server";
import { TEST_START } from "../support/test-server";
import { addCoupon } from "../support/trade";

shareServer();

describe("an idempotency key", () => {
  test("turns a double tap into one booking, one hold and one offer", async () => {
    const provider = await firm.addProvider();
    await customer.addCard();
    const holds = await holdCount();
    const copies = await Promise.all(
      Array.from({ length: 5 }, () =>
        customer.book({ paymentMethod: "card" }, "draft"),
      ),
    );
    const [{ id }] = copies;
    expect(copies).toMatchObject(Array(5).fill({ id }));
    expect(await askedFor(id)).toEqual([provider.id]);
    expect(await ownBookings()).toHaveLength(1);
    expect([await holdCount(), await holdState(copies[0])]).toEqual([
      holds + 1,
      "held",
    ]);
  });

  test("is looked up before any other check", async () => {
    const form = {
      scheduledFor: today("13:00"),
      couponCode: await addCoupon(server, firm, { maxUses: 1 }),
    };
    const original = await customer.book(form, "draft");
    for (let count = 1; count < 20; count++)
      await customer.book({ scheduledFor: today("18:00") });
    await firm.operator.call("PATCH /operator/service-types/:id", {
      params: firm.service,
      body: { active: false },
    });
    await server.advance(5 * MINUTE);
    const edits = [
      {},
      { note: "Edited", scheduledFor: null },
      { expectedTotalMinor: 1 },
      { paymentMethod: "card" },
      { couponCode: "NOPE" },
    ];
    for (const edit of edits)
      expect(await customer.book({ ...form, ...edit }, "draft")).toMatchObject(
        original,
      );
  });

  test("outlasts a restart and the booking itself", async () => {
    const { id } = await customer.book({}, "draft");
    await customer.cancel(id);
    await server.stop();
    await server.start();
    expect(await customer.book({}, "draft")).toMatchObject({
      id,
      status: "cancelled",
    });
    expect(
      await customer.call("GET /confirmations/:key", {
        params: { key: "draft" },
      }),
    ).toMatchObject({ id });
  });

  test("is not spent by a refusal", async () => {
    await customer.addCard("4000000000000002");
    expect(
      await outcomeOf(customer.book({ scheduledFor: today("12:30") }, "draft")),
    ).toBe("schedule_too_soon");
    expect(
      await outcomeOf(customer.book({ paymentMethod: "card" }, "draft")),
    ).toBe("card_declined");
    expect(
      await outcomeOf(
        customer.call("GET /confirmations/:key", { params: { key: "draft" } }),
      ),
    ).toBe("not_found");
    await customer.addCard();
    expect(
      await customer.book({ paymentMethod: "card" }, "draft"),
    ).toMatchObject({ paymentStatus: "authorized" });
  });

  test("belongs to one account, and without one every Confirm books", async () => {
    const other = await firm.addCustomer();
    const bookings = [
      await customer.book({}, "draft"),
      await other.book({}, "draft"),
      await customer.book(),
      await customer.book(),
    ];
    expect(new Set(bookings.map(({ id }) => id)).size).toBe(4);
  });
});

test("the price at Confirm is the one on the offer, on the hold and on the receipt", async () => {
  const edit = (body) =>
    firm.operator.call("PATCH /operator/service-types/:id", {
      params: firm.service,
      body,
    });
  await customer.addCard();
  const provider = await firm.addProvider();
  const form = {
    paymentMethod: "card",
    scheduledFor: toIso(TEST_START + 20 * DAY),
    expectedTotalMinor: 5000,
  };
  const { id, offersOpenAt, scheduledFor } = await customer.book(form);
  await edit({ basePriceMinor: 8000 });
  expect(await outcomeOf(customer.book(form))).toBe("price_changed");
  await edit({ active: false });

  await travelWith(offersOpenAt, provider);
  expect(await provider.offers()).toMatchObject([
    { bookingId: id, totalMinor: 5000 },
  ]);
  await provider.accept(id);
  await server.travelTo(scheduledFor);
  await provider.takeTo(id, "completed");
  const [receipt] = await ownBookings();
  expect(receipt).toMatchObject({
    priceMinor: 5000,
    totalMinor: 5000,
    paymentStatus: "paid",
  });
  expect(
    await server.query(
      "select amount_minor::int from local_gateway_holds where key = $1",
      [receipt.cardPaymentId],
    ),
  ).toEqual([{ amount_minor: 5000 }]);
});

test("at most 3 of a customer's open bookings are made for Now", async () => {
  const [first] = [
    await customer.book(),
    await customer.book(),
    await customer.book(),
  ];
  const later = await customer.book({ scheduledFor: today("18:00") });
  expect(await outcomeOf(customer.book())).toBe("too_many_bookings");
  expect(await outcomeOf(customer.reschedule(later.id, null))).toBe(
    "too_many_bookings",
  );

  await customer.cancel((await customer.reschedule(first.id, null)).id);
  expect(await outcomeOf(customer.reschedule(later.id, null))).toBe("ok");
  server.clock.advance(10 * MINUTE);
  expect(await outcomeOf(customer.book())).toBe("ok");
});

test("a time that is taken changes nothing with onlyIfFree, and joins the waiting list without it", async () => {
  await firm.addProvider();
  await customer.addCard();
  const atFour = { scheduledFor: today("16:00"), onlyIfFree: true };
  const move = (id, body) =>
    customer.call("POST /bookings/:id/reschedule", { params: { id }, body });
  expect(await (await firm.addCustomer()).book(atFour)).toMatchObject({
    reserved: true,
  });

  expect(
    await outcomeOf(customer.book({ ...atFour, paymentMethod: "card" })),
  ).toBe("slot_taken");
  expect(await ownBookings()).toEqual([]);
  await server.settle();
  expect(
    await server.query(
      "select state from holds join cards on cards.id = card_id where user_id = $1",
      [customer.id],
    ),
  ).toEqual([{ state: "released" }]);

  const own = await customer.book({ ...atFour, scheduledFor: today("19:00") });
  expect(await outcomeOf(move(own.id, atFour))).toBe("slot_taken");
  expect(await ownBookings()).toMatchObject([{ id: own.id, reserved: true }]);
  const overlapping = await move(own.id, {
    ...atFour,
    scheduledFor: today("19:30"),
  });
  expect(overlapping.reserved).toBe(true);
  expect(
    await customer.reschedule(overlapping.id, atFour.scheduledFor),
  ).toMatchObject({ status: "requested", reserved: false });
});
