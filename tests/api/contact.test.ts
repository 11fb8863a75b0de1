import { describe, expect, test } from "vitest";
import { DAY, HOUR, SECOND, toIso } from "@/shared/durations";
import { kmNorth, LONDON, refusalOf } from "../support/people";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { addCoupon, openTrade } from "../support/trade";

shareFirm();

/** Everything that a person can fetch about a booking, as one text. */
async function allSeenBy(person, id) {
  const replies = await Promise.all([
    person.call("GET /bookings"),
    ...["", "/history", "/messages"].map((part) =>
      person.call(`GET /bookings/:id${part}`, { params: { id } }),
    ),
  ]);
  return JSON.stringify(replies);
}

async function shared({ customer, provider }, id) {
  const [byCustomer, byProvider] = [
    await allSeenBy(customer, id),
    await allSeenBy(provider, id),
  ];
  return [
    byCustomer.includes(provider.phone),
    ...[customer.phone, LONDON.label, LONDON.lat, LONDON.lng].map((detail) =>
      byProvider.includes(String(detail)),
    ),
    (await customer.read(id)).chatOpen,
  ];
}
const ALL = Array(6).fill(true);
const NONE = Array(6).fill(false);

describe("phones and the address", () => {
  test("an offer tells nothing of where or who, and its distance stays as offered", async () => {
    const { customer, provider, book } = await openTrade(firm);
    await provider.report(kmNorth(2.3456));
    const socket = await openTestSocket(server, provider);
    const { id } = await book({
      note: "Tap",
      couponCode: await addCoupon(server, firm),
    });
    await server.settle();
    const { type: _type, ...offer } = await socket.next("offer.made");

    expect(Object.keys(offer).sort().join(" ")).toBe(
      "bookingId currency distanceKm durationMinutes expiresAt neighbourhood note offeredAt offsets paymentMethod scheduledFor service serviceTypeId totalMinor",
    );
    expect(offer).toMatchObject({
      distanceKm: 2.3,
      note: "Tap",
      totalMinor: 4000,
    });
    expect((await provider.report(kmNorth(5))).offers).toEqual([offer]);
    expect(await refusalOf(provider.read(id))).toMatchObject({ status: 404 });
    expect((await provider.call("GET /bookings")).items).toEqual([]);
    expect(await allSeenBy(customer, id)).not.toMatch(
      new RegExp(`${provider.id}|${provider.name}|distanceKm`),
    );
  });

  test("are shared from acceptance until 24 hours after completion", async () => {
    const trade = await openTrade(firm);
    const id = await trade.job("accepted");
    expect(await shared(trade, id)).toEqual(ALL);
    for (const step of ["en_route", "arrived", "in_progress", "completed"]) {
      await server.advance(HOUR);
      await trade.provider.progress(id, step);
      expect(await shared(trade, id)).toEqual(ALL);
    }
    server.clock.advance(DAY - 1);
    expect(await shared(trade, id)).toEqual(ALL);
    server.clock.advance(1);
    expect(await shared(trade, id)).toEqual(NONE);
    expect(await trade.customer.read(id)).toMatchObject({
      address: LONDON,
      provider: { name: trade.provider.name },
    });
  });

  test.each([
    ["the customer cancels", ({ customer }, id) => customer.cancel(id)],
    [
      "the customer reschedules",
      ({ customer }, id) =>
        customer.reschedule(id, toIso(server.clock.now() + 2 * DAY)),
    ],
    ["the provider cancels", ({ provider }, id) => provider.cancel(id)],
    [
      "the provider loses approval",
      ({ provider }) => provider.setApproval(false),
    ],
  ])("are hidden at once when %s", async (_when, end) => {
    const trade = await openTrade(firm);
    const id = await trade.job("accepted");
    await end(trade, id);
    expect(await shared(trade, id)).toEqual(NONE);
  });

  test.each([
    ["withdrawn", (provider) => provider.setApproval(false)],
    [
      "blocked",
      ({ id }) =>
        firm.operator.call("POST /operator/accounts/:id/block", {
          params: { id },
          body: { blocked: true },
        }),
    ],
  ])(
    "of a finished job are hidden at once when its provider is %s",
    async (how, end) => {
      const trade = await openTrade(firm);
      const id = await trade.job("completed");
      const socket = await openTestSocket(server, trade.customer);
      await end(trade.provider);

      expect(await socket.changedSoFar()).toContain("bookings");
      expect(await allSeenBy(trade.customer, id)).not.toContain(
        trade.provider.phone,
      );
      socket.send({ type: "chat.send", bookingId: id, text: "Hello?" });
      expect(await socket.next("error")).toMatchObject({
        code: "invalid_transition",
      });
      if (how === "withdrawn") expect(await shared(trade, id)).toEqual(NONE);
    },
  );

  test("a provider never sees the coupon or the card", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const socket = await openTestSocket(server, provider);
    const card = await customer.addCard();
    const couponCode = await addCoupon(server, firm);
    const id = await job("completed", { couponCode, paymentMethod: "card" });
    const seen =
      (await allSeenBy(provider, id)) +
      JSON.stringify(await socket.heardSoFar());
    for (const secret of [
      couponCode,
      card.id,
      card.brand,
      (await customer.read(id)).cardPaymentId,
    ])
      expect(seen).not.toContain(secret);
  });
});

describe("pings", () => {
  const ping = (provider, id, km, ageMs?) =>
    provider.call("POST /bookings/:id/location", {
      params: { id },
      body: { ...kmNorth(km), ageMs },
    });

  test("are taken only on the way, and reach the customer alone", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const [own, operator, stranger] = await Promise.all(
      [customer, firm.operator, await firm.addCustomer()].map((person) =>
        openTestSocket(server, person),
      ),
    );
    const providerSocket = await openTestSocket(server, provider);
    const id = await job("accepted");
    const refused = { status: 409, code: "invalid_transition" };
    expect(await refusalOf(ping(provider, id, 3))).toMatchObject(refused);

    await provider.progress(id, "en_route");
    await provider.report(kmNorth(4));
    expect((await customer.read(id)).lastPosition).toBeUndefined();
    providerSocket.send({
      type: "location.ping",
      bookingId: id,
      ...kmNorth(2),
      at: "2099-01-01T00:00:00Z",
    });
    const position = { ...kmNorth(2), at: toIso(server.clock.now()) };
    expect(await own.next("location.ping")).toEqual({
      type: "location.ping",
      bookingId: id,
      providerId: provider.id,
      ...position,
    });
    expect((await customer.read(id)).lastPosition).toEqual(position);

    await provider.progress(id, "arrived");
    expect(await refusalOf(ping(provider, id, 1))).toMatchObject(refused);
    expect((await customer.read(id)).lastPosition).toBeUndefined();
    expect(
      (await own.heardSoFar()).filter(({ type }) => type === "location.ping"),
    ).toHaveLength(1);
    expect(await stranger.heardSoFar()).toEqual([]);
    expect(await operator.heardSoFar()).not.toContainEqual(
      expect.objectContaining({ type: "location.ping" }),
    );
  });

  test("that are late or misdated neither look fresh nor block the next", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const id = await job("en_route");
    const last = async () => (await customer.read(id)).lastPosition;
    const at = (km, age) => ({
      ...kmNorth(km),
      at: toIso(server.clock.now() - age),
    });

    await ping(provider, id, 5, 45 * SECOND + 0.25);
    expect(await last()).toEqual(at(5, 45 * SECOND));
    await ping(provider, id, 6, HOUR);
    expect(await refusalOf(ping(provider, id, 7, -HOUR))).toMatchObject({
      status: 400,
      field: "ageMs",
    });
    expect(await last()).toEqual(at(5, 45 * SECOND));
    await ping(provider, id, 4);
    expect(await last()).toEqual(at(4, 0));

    server.clock.advance(-10 * SECOND);
    await ping(provider, id, 3);
    expect(await last()).toEqual(at(3, 0));
  });

  test("are deleted with the booking, even those that race its end", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const id = await job("en_route");
    await ping(provider, id, 3);
    await Promise.allSettled([
      ping(provider, id, 2),
      customer.cancel(id),
      ping(provider, id, 1),
    ]);
    expect(
      await server.query("select * from trip_positions where booking_id = $1", [
        id,
      ]),
    ).toEqual([]);
  });
});

describe("a rating", () => {
  const rate = (customer, id, body) =>
    customer.call("POST /bookings/:id/rating", { params: { id }, body });

  test("is given once, after completion, and makes the provider's average", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const id = await job("in_progress");
    expect(await refusalOf(rate(customer, id, { stars: 5 }))).toMatchObject({
      status: 409,
    });
    await provider.progress(id, "completed");
    for (const stars of [0, 6, 4.5, "5"])
      expect(await refusalOf(rate(customer, id, { stars }))).toMatchObject({
        status: 400,
        field: "stars",
      });

    await Promise.allSettled(
      [1, 2, 3].map(() => rate(customer, id, { stars: 5, comment: "Tidy" })),
    );
    expect(await refusalOf(rate(customer, id, { stars: 1 }))).toMatchObject({
      status: 409,
    });
    await rate(customer, await job("completed"), { stars: 2 });
    expect((await customer.read(id)).rating).toEqual({
      stars: 5,
      comment: "Tidy",
    });
    expect(await provider.call("GET /provider/profile")).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
    });
  });

  test("is not given for a cancelled job", async () => {
    const { customer, provider, job } = await openTrade(firm);
    const id = await job("arrived");
    await provider.cancel(id);
    expect(await refusalOf(rate(customer, id, { stars: 1 }))).toMatchObject({
      status: 409,
    });
  });
});
