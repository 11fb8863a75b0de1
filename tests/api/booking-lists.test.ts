import { describe, expect, test } from "vitest";
import { MINUTE, SECOND } from "@/shared/durations";
import { STATUS_CHAIN } from "@/shared/statuses";
import { allPages } from "../support/all-pages";
import { outcomeOf } from "../support/people";
import {
  addProviders,
  customer,
  firm,
  historyOf,
  ownBookings,
  server,
  shareServer,
  today,
} from "../support/shared-server";

shareServer();

const inPairs = (person, route, query = {}) =>
  allPages(person, route, { query: { ...query, limit: 2 } });

const idsOf = (items) => items.map(({ id }) => id);

describe("history", () => {
  test("gives the operator every offer and status with who and when, and the others less", async () => {
    const providers = await addProviders(1, 2, 3, 4);
    const [a, b, c, d] = providers;
    const { id } = await customer.book();
    await a.decline(id);
    await server.settle();
    await server.advance(70 * SECOND);
    await c.goOffline();
    await server.advance(10 * SECOND);
    await d.takeTo(id, "en_route");
    await firm.operator.call("POST /bookings/:id/cancel", {
      params: { id },
      body: { reason: "Duplicate" },
    });

    const summary = ({ at, kind, status, outcome, by }) =>
      `${at.slice(14, 19)} ${status ?? outcome ?? kind} ${by}`;
    const expected = [
      ["00:00 requested customer"],
      ["00:00 offer_made system", a],
      ["00:00 declined provider", a],
      ["00:00 offer_made system", b],
      ["01:00 lapsed system", b],
      ["01:10 offer_made system", c],
      ["01:10 withdrawn system", c],
      ["01:20 offer_made system", d],
      ["01:20 accepted provider", d],
      ["01:20 accepted provider", d],
      ["01:20 en_route provider", d],
      ["01:20 cancelled operator", firm.operator],
    ];
    const full = await historyOf(id);
    expect(full.map(summary)).toEqual(expected.map(([line]) => line));
    expect(full.slice(1).map(({ person }) => person)).toEqual(
      expected.slice(1).map(([, { id, name }]) => ({ id, name })),
    );
    expect(full.flatMap(({ distanceKm }) => distanceKm ?? [])).toEqual([
      1, 2, 3, 4,
    ]);

    const anonymous = full.map((entry) => ({
      ...entry,
      person: undefined,
      provider: undefined,
      distanceKm: undefined,
    }));
    const statuses = anonymous.filter(({ kind }) => kind === "status");
    expect(await historyOf(id, customer)).toEqual(
      statuses.toSpliced(1, 0, {
        kind: "search",
        at: today("12:00"),
        by: "system",
        providersAsked: 4,
      }),
    );
    expect(await historyOf(id, d)).toEqual(statuses);
    expect(await outcomeOf(historyOf(id, a))).toBe("not_found");
  });

  test("closes the open offer of a booking that is cancelled", async () => {
    await firm.addProvider();
    const { id } = await customer.book();
    await server.settle();
    await customer.cancel(id);
    expect((await historyOf(id)).slice(2)).toMatchObject([
      { outcome: "closed" },
      { status: "cancelled", by: "customer" },
    ]);
  });

  test("is one, with one reference and one row, through every replacement, and includes the payment", async () => {
    const [first, second] = await addProviders(1, 2);
    const paymentCard = await customer.addCard();
    const original = await customer.book({ paymentMethod: "card" });
    await first.accept(original.id);
    await first.cancel(original.id, "Flat tyre");
    const dropped = await customer.read(original.id);
    const live = await customer.reschedule(dropped.liveId, today("13:30"));
    await second.takeTo(live.id, "completed");
    await customer.call("DELETE /payments/methods/:id", {
      params: paymentCard,
    });

    expect(original.reference).toMatch(/^\d{6}$/);
    expect(await ownBookings()).toMatchObject([
      {
        id: live.id,
        reference: original.reference,
        paymentCard: { brand: "Visa", last4: "4242" },
      },
    ]);
    expect(await customer.read(original.id)).toMatchObject({
      liveId: live.id,
      replacementCause: "provider_dropped",
    });
    expect((await customer.book()).reference).not.toBe(original.reference);

    const history = await historyOf(live.id);
    expect(await historyOf(original.id)).toEqual(history);
    expect(
      history.filter(({ kind }) => kind === "status" || kind === "payment"),
    ).toMatchObject([
      { status: "requested", scheduledFor: null },
      { paymentStatus: "authorized" },
      { status: "accepted" },
      {
        replacementCause: "provider_dropped",
        reason: "Flat tyre",
        person: { id: first.id },
      },
      { status: "requested" },
      { replacementCause: "rescheduled", by: "customer" },
      { status: "requested", scheduledFor: today("13:30") },
      ...STATUS_CHAIN.slice(1).map((status) => ({ status })),
      { paymentStatus: "paid", paidBy: "card" },
    ]);
    expect(
      (await historyOf(live.id, second)).map(({ status }) => status),
    ).toEqual(STATUS_CHAIN);
  });
});

test("upcoming bookings come soonest first and past ones by when they ended, once each across pages", async () => {
  const bookings = [];
  for (const time of [
    "18:00",
    "14:00",
    "16:00",
    "16:00",
    "16:00",
    null,
    "15:00",
    "19:00",
    "17:00",
  ])
    bookings.push(await customer.book({ scheduledFor: time && today(time) }));
  for (const index of [7, 6, 8]) {
    server.clock.advance(SECOND);
    await customer.cancel(bookings[index].id);
  }

  const upcoming = await inPairs(customer, "GET /bookings", {
    scope: "upcoming",
  });
  expect(idsOf(upcoming).sort()).toEqual(idsOf(bookings.slice(0, 6)).sort());
  expect(upcoming.map(({ scheduledFor }) => scheduledFor)).toEqual([
    null,
    ...["14:00", "16:00", "16:00", "16:00", "18:00"].map(today),
  ]);
  expect(
    idsOf(await inPairs(customer, "GET /bookings", { scope: "past" })),
  ).toEqual(idsOf([8, 6, 7].map((index) => bookings[index])));
  expect(
    (await customer.call("GET /bookings", { query: { limit: 2 } })).total,
  ).toBe(9);
});

test("a booking made between two pages neither repeats nor hides another", async () => {
  const bookings = [];
  for (const time of ["14:00", "15:00", "16:00", "17:00"])
    bookings.push(await customer.book({ scheduledFor: today(time) }));
  const query = { scope: "upcoming", limit: 2 };
  const first = await customer.call("GET /bookings", { query });
  await customer.book();
  const second = await customer.call("GET /bookings", {
    query: { ...query, cursor: first.nextCursor },
  });
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(bookings));
  expect(second.nextCursor).toBeUndefined();
});

test("a provider's list has accepted jobs, and no offers", async () => {
  const provider = await firm.addProvider();
  const [done, ahead] = [
    await customer.book(),
    await customer.book({ scheduledFor: today("18:00") }),
  ];
  await provider.takeTo(done.id, "completed");
  await provider.accept(ahead.id);
  await customer.book();
  const listed = async (scope) =>
    idsOf(await inPairs(provider, "GET /bookings", { scope }));
  expect([await listed("upcoming"), await listed("past")]).toEqual([
    [ahead.id],
    [done.id],
  ]);
});

test("the operator's list puts first the late jobs, and those within 2 hours that nobody has taken", async () => {
  const [a, b] = await addProviders(1, 2);
  const book = async (time) =>
    (await customer.book({ scheduledFor: time && today(time) })).id;
  const late = await book(null);
  await a.accept(late);
  const taken = await book("13:00");
  await b.accept(taken);
  const [farOff, near, cancelled] = [
    await book("14:15:00.001"),
    await book("14:15"),
    await book("13:30"),
  ];
  const evening = [
    await book("19:00"),
    await book("19:00"),
    await book("19:00"),
  ].sort();
  await book(null);
  await customer.cancel(cancelled);
  server.clock.advance(15 * MINUTE);

  const listed = (
    await inPairs(firm.operator, "GET /operator/bookings")
  ).filter(({ customerId }) => customerId === customer.id);
  expect(listed.map(({ id, atRisk }) => [id, atRisk])).toEqual([
    [late, true],
    [near, true],
    [taken, false],
    ...[farOff, ...evening].map((id) => [id, false]),
  ]);
});

test.each([
  ["status = 'lost'", "23514"],
  ["status = 'completed'", "23514"],
  ["status = 'accepted'", "23514"],
  ["payment_status = 'owed'", "23514"],
  ["total_minor = 1", "23514"],
  ["customer_id = gen_random_uuid()", "23503"],
  ["service_type_id = gen_random_uuid()", "23503"],
  ["hold_id = gen_random_uuid()", "23503"],
])("the database refuses a booking with %s", async (change, code) => {
  const { id } = await customer.book();
  await expect(
    server.query(`update bookings set ${change} where id = $1`, [id]),
  ).rejects.toMatchObject({ code });
});
