import { describe, expect, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { LONDON, outcomeOf, refusalOf } from "../support/people";
import {
  addProviders,
  askedFor,
  offeredTo,
  customer,
  firm,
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

describe("rescheduling", () => {
  test("keeps the address, note, price, coupon, credit and hold, whatever has changed since", async () => {
    await customer.addCard();
    await server.query(
      "update users set reward_balance_minor = 700 where id = $1",
      [customer.id],
    );
    const couponCode = await addCoupon(server, firm, {
      maxUses: 1,
      validTo: today("12:30"),
    });
    const original = await customer.book({
      scheduledFor: today("18:00"),
      note: "Side door",
      paymentMethod: "card",
      couponCode,
    });
    await firm.operator.call("PATCH /operator/service-types/:id", {
      params: firm.service,
      body: { basePriceMinor: 9000, active: false },
    });
    await server.travelTo(today("13:00"));

    const moved = await customer.reschedule(original.id, today("20:00"));
    expect(moved).toMatchObject({
      status: "requested",
      scheduledFor: today("20:00"),
      expiresAt: today("20:00"),
      replacesId: original.id,
      address: LONDON,
      note: "Side door",
      couponCode,
      priceMinor: 5000,
      creditUsedMinor: 700,
      totalMinor: 3300,
      cardPaymentId: original.cardPaymentId,
    });
    expect(await customer.read(original.id)).toMatchObject({
      status: "cancelled",
      cancelCause: "rescheduled",
      replacedById: moved.id,
    });
    await server.settle();
    expect(await holdState(moved)).toBe("held");
    expect((await customer.call("GET /me")).rewardBalanceMinor).toBe(0);
  });

  test("an accepted booking frees its provider, who may take the new time", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book({ scheduledFor: today("14:00") });
    await provider.accept(id);
    const moved = await customer.reschedule(id, null);
    expect(moved).toMatchObject({
      scheduledFor: null,
      expiresAt: today("12:10"),
    });
    expect((await provider.read(id)).status).toBe("cancelled");
    expect(await provider.offers()).toMatchObject([{ bookingId: moved.id }]);
  });

  test.each([null, today("14:00")])(
    "from %s to the same time keeps a provider who is on time",
    async (scheduledFor) => {
      const [provider] = await addProviders(1);
      const { id } = await customer.book({ scheduledFor });
      await provider.accept(id);
      expect(await customer.reschedule(id, scheduledFor)).toMatchObject({
        id,
        status: "accepted",
        providerId: provider.id,
      });
    },
  );

  test("to a later day closes the open offer, and offers nothing until a day before", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    const moved = await customer.reschedule(id, toIso(TEST_START + 3 * DAY));
    expect(await offeredTo(provider)).toEqual([]);
    await travelWith(TEST_START + 2 * DAY, provider);
    expect(await offeredTo(provider)).toEqual([moved.id]);
  });

  test.each([
    [today("12:59:59.999"), "schedule_too_soon"],
    ["2027-02-09T12:00:00.001Z", "schedule_too_far"],
    ["2027-01-12T09:00", "invalid_request"],
  ])("to %s is %s, and the original stands", async (time, code) => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    await provider.accept(id);
    expect(await outcomeOf(customer.reschedule(id, time))).toBe(code);
    expect(await ownBookings()).toMatchObject([{ id, status: "accepted" }]);
  });

  test("that fails halfway leaves the original as it was", async () => {
    const [provider] = await addProviders(1);
    const original = await customer.book();
    await server.query(
      "alter table bookings add constraint no_replacements check (replaces_id is null) not valid",
    );
    const refusal = await refusalOf(customer.reschedule(original.id, null));
    await server.query("alter table bookings drop constraint no_replacements");
    expect(refusal.status).toBe(500);
    expect(await ownBookings()).toMatchObject([original]);
    expect(await offeredTo(provider)).toEqual([original.id]);
  });

  test("repeated gives the same replacement, even once that time is too soon", async () => {
    const { id } = await customer.book();
    const copies = await Promise.all(
      [1, 2, 3].map(() => customer.reschedule(id, today("13:00"))),
    );
    await server.advance(MINUTE);
    copies.push(await customer.reschedule(id, "2027-01-10T14:00:00+01:00"));
    expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
    expect(await outcomeOf(customer.reschedule(id, today("16:00")))).toBe(
      "invalid_transition",
    );
    expect(await ownBookings()).toMatchObject([{ id: copies[0].id }]);
  });

  test("works for a customer who has 20 open bookings", async () => {
    const bookings = await Promise.all(
      Array.from({ length: 20 }, () =>
        customer.book({ scheduledFor: today("18:00") }),
      ),
    );
    expect(
      await outcomeOf(customer.reschedule(bookings[0].id, today("15:00"))),
    ).toBe("ok");
  });

  test.each(["en_route", "arrived", "in_progress", "completed"])(
    "is refused for a job that is %s on time",
    async (status) => {
      const [provider] = await addProviders(1);
      const { id } = await customer.book();
      await provider.takeTo(id, status);
      expect(await outcomeOf(customer.reschedule(id, null))).toBe(
        "invalid_transition",
      );
    },
  );

  test.each([
    ["accepted", "12:15"],
    ["en_route", "12:17"],
  ])(
    "a late booking that is %s excludes its provider",
    async (status, lateAt) => {
      const [late, other] = await addProviders(1, 2);
      const { id } = await customer.book();
      await late.takeTo(id, status);
      await travelWith(today(lateAt), late, other);
      const moved = await customer.reschedule(id, null);
      expect((await late.read(id)).replacementCause).toBe("late");
      await other.decline(moved.id);
      expect(await askedFor(moved.id)).toEqual([other.id]);
    },
  );
});
