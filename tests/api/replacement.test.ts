import { describe, expect, test } from "vitest";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, LONDON, outcomeOf, refusalOf } from "../support/people";
import {
  askedFor,
  cardsOf,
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
import { openTestSocket } from "../support/test-socket";
import { addCoupon } from "../support/trade";

shareServer();

const addProviders = async (...kms: number[]) => {
  const providers = [];
  for (const km of kms)
    providers.push(await firm.addProvider({ at: kmNorth(km) }));
  return providers;
};

const replacementOf = async (id: string) =>
  customer.read((await customer.read(id)).replacedById);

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

  test("to a later day closes the open card, and offers nothing until a day before", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    const moved = await customer.reschedule(id, toIso(TEST_START + 3 * DAY));
    expect(await cardsOf(provider)).toEqual([]);
    await travelWith(TEST_START + 2 * DAY, provider);
    expect(await cardsOf(provider)).toEqual([moved.id]);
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
    expect(await cardsOf(provider)).toEqual([original.id]);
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
    expect(await ownBookings()).toHaveLength(2);
  });

  test("works for a customer who has 20 open bookings", async () => {
    const bookings = await Promise.all(
      Array.from({ length: 20 }, () => customer.book()),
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
    ["en_route", "13:15"],
  ])(
    "a late booking that is %s excludes its provider",
    async (status, lateAt) => {
      const [late, other] = await addProviders(1, 2);
      const { id } = await customer.book();
      await late.takeTo(id, status);
      await travelWith(today(lateAt), late, other);
      const moved = await customer.reschedule(id, null);
      await other.decline(moved.id);
      expect(await askedFor(moved.id)).toEqual([other.id]);
    },
  );
});

describe("a provider who drops out", () => {
  test.each([
    ["12:00", today("14:00")],
    ["13:30", today("14:00")],
    ["13:50", today("14:00")],
    ["13:50:00.001", null],
    ["14:20", null],
  ])(
    "at %s from a job at 14:00 leaves a booking for %s",
    async (time, scheduledFor) => {
      const [first, second] = await addProviders(1, 2);
      const { id } = await customer.book({ scheduledFor: today("14:00") });
      await first.accept(id);
      await travelWith(today(time), first, second);
      const socket = await openTestSocket(server, customer);
      await first.cancel(id);

      const replacement = await replacementOf(id);
      expect(replacement).toMatchObject({
        status: "requested",
        scheduledFor,
        replacesId: id,
      });
      expect(await socket.next("booking.status")).toMatchObject({
        bookingId: id,
        status: "cancelled",
        cancelCause: "provider_dropped",
        replacedById: replacement.id,
      });
      expect(await askedFor(replacement.id)).toEqual([second.id]);
    },
  );

  test("must give a reason, and a second tap makes no second replacement", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    await provider.accept(id);
    expect(await refusalOf(provider.cancel(id, ""))).toMatchObject({
      field: "reason",
    });
    await provider.cancel(id);
    await provider.cancel(id);
    expect((await ownBookings()).map(({ status }) => status).sort()).toEqual([
      "cancelled",
      "requested",
    ]);
  });

  test("takes the chat and the position along", async () => {
    const [first, second] = await addProviders(1, 2);
    const { id } = await customer.book();
    await first.takeTo(id, "en_route");
    await first.call("POST /bookings/:id/location", {
      params: { id },
      body: kmNorth(0.5),
    });
    const socket = await openTestSocket(server, first);
    socket.send({ type: "chat.send", bookingId: id, text: "On my way" });
    await socket.next("chat.message");
    await first.cancel(id);

    const params = { id: (await replacementOf(id)).id };
    await second.takeTo(params.id, "en_route");
    expect(
      (await second.call("GET /bookings/:id/messages", { params })).items,
    ).toEqual([]);
    expect(
      (await ownBookings()).map(({ lastPosition }) => lastPosition),
    ).toEqual([undefined, undefined]);
    expect(await outcomeOf(first.read(params.id))).toBe("not_found");
  });

  test("is excluded down the whole chain, through a reschedule too, and one hold pays for it", async () => {
    const [a, b, c] = await addProviders(1, 2, 3);
    await customer.addCard();
    const original = await customer.book({ paymentMethod: "card" });
    let { id } = original;
    for (const provider of [a, b]) {
      await provider.accept(id);
      await provider.cancel(id);
      ({ id } = await replacementOf(id));
    }
    ({ id } = await customer.reschedule(id, today("13:30")));
    expect(await askedFor(id)).toEqual([c.id]);
    expect(await holdState(original)).toBe("held");
    expect(await c.takeTo(id, "completed")).toMatchObject({
      paymentStatus: "paid",
    });
    expect(await holdState(original)).toBe("captured");
  });

  test("by losing approval hands back cards and jobs not yet reached, and keeps the job in hand", async () => {
    const [first, second] = await addProviders(1, 2);
    const [inHand, later] = [
      await customer.book(),
      await customer.book({ scheduledFor: today("16:00") }),
    ];
    await first.accept(later.id);
    await first.takeTo(inHand.id, "arrived");
    const card = await customer.book({ scheduledFor: today("20:00") });
    await first.setApproval(false);
    expect(await outcomeOf(first.accept(card.id))).toBe("offer_gone");

    await first.setApproval(true);
    const replacement = await replacementOf(later.id);
    expect(replacement).toMatchObject({
      status: "requested",
      scheduledFor: today("16:00"),
    });
    await second.decline(replacement.id);
    expect(await askedFor(replacement.id)).toEqual([second.id]);
    expect(await outcomeOf(first.progress(inHand.id, "in_progress"))).toBe(
      "ok",
    );
  });

  test("just before the customer cancels does not keep the job alive", async () => {
    const [first, second] = await addProviders(1, 2);
    await customer.addCard();
    const original = await customer.book({ paymentMethod: "card" });
    await first.accept(original.id);
    await first.cancel(original.id);
    const live = await customer.reschedule(
      (await replacementOf(original.id)).id,
      today("15:00"),
    );

    expect(await customer.cancel(original.id)).toMatchObject({
      id: live.id,
      status: "cancelled",
      cancelCause: "customer",
    });
    expect(await cardsOf(second)).toEqual([]);
    expect(await holdState(original)).toBe("released");
  });
});
