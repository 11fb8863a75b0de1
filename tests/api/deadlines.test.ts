import { describe, expect, test } from "vitest";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "@/shared/durations";
import { outcomeOf } from "../support/people";
import {
  addProviders,
  askedFor,
  offeredTo,
  customer,
  firm,
  historyOf,
  holdState,
  server,
  shareServer,
  storedStatus,
  today,
  travelWith,
} from "../support/shared-server";
import { TEST_START } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

shareServer();

test.each([
  ["a Now booking expires after 10 minutes", null, "12:10"],
  ["a scheduled booking expires at its time", today("15:00"), "15:00"],
])("%s, to the millisecond", async (_name, scheduledFor, deadline) => {
  const socket = await openTestSocket(server, customer);
  const { id, expiresAt } = await customer.book({ scheduledFor });
  expect(expiresAt).toBe(today(deadline));
  await server.travelTo(Date.parse(expiresAt) - 1);
  expect((await customer.read(id)).status).toBe("requested");
  await server.advance(1);
  expect(await customer.read(id)).toMatchObject({
    status: "expired",
    endedAt: expiresAt,
  });
  const statuses = (await socket.heardSoFar())
    .filter(({ type }) => type === "booking.status")
    .map(({ status }) => status);
  expect(statuses).toEqual(["requested", "expired"]);
});

test.each([null, today("14:00")])(
  "only a requested booking expires (%s)",
  async (scheduledFor) => {
    const provider = await firm.addProvider();
    const { id } = await customer.book({ scheduledFor });
    await provider.accept(id);
    await server.advance(40 * DAY);
    expect((await customer.read(id)).status).toBe("accepted");
  },
);

test("a Now booking whose server is down from 12:00:30 to 12:11 expires, is released, and is offered no more", async () => {
  const [first, second] = await addProviders(1, 2);
  await customer.addCard();
  const booking = await customer.book({ paymentMethod: "card" });
  await server.travelTo(today("12:00:30"));
  await server.stop();
  server.clock.set(Date.parse(today("12:11")));
  await server.start();
  await travelWith(today("12:11"), first, second);

  expect(await storedStatus(booking.id)).toBe("expired");
  expect(await holdState(booking)).toBe("released");
  expect(await askedFor(booking.id)).toEqual([first.id]);
});

test("a restart keeps an open offer, its deadline, and the opening of later offers", async () => {
  const [first, second] = await addProviders(1, 2);
  const now = await customer.book();
  const later = await customer.book({
    scheduledFor: toIso(TEST_START + DAY + MINUTE),
  });
  await server.stop();
  await server.start();
  expect(await first.offers()).toMatchObject([
    { bookingId: now.id, expiresAt: today("12:01") },
  ]);
  await server.advance(MINUTE);
  expect([await offeredTo(first), await offeredTo(second)]).toEqual([
    [later.id],
    [now.id],
  ]);
});

test("a jump past both the opening and the expiry makes no offer", async () => {
  const provider = await firm.addProvider();
  const { id } = await customer.book({
    scheduledFor: toIso(TEST_START + 2 * DAY),
  });
  await travelWith(TEST_START + 2 * DAY, provider);
  expect(await askedFor(id)).toEqual([]);
  expect(await storedStatus(id)).toBe("expired");
});

test("a clock that is set back undoes nothing, and the search goes on", async () => {
  const [first, second] = await addProviders(1, 2);
  const { id } = await customer.book();
  await server.advance(MINUTE);
  await server.advance(-30 * SECOND);
  expect(await outcomeOf(first.accept(id))).toBe("offer_gone");
  expect((await second.accept(id)).status).toBe("accepted");
});

describe.each([
  ["an hour", HOUR],
  ["a day", DAY],
])("when the clock is set back %s", (_name, setBack) => {
  test("an open offer lasts a minute at most, and a Now search ten", async () => {
    const [first, second] = await addProviders(1, 2);
    const { id } = await customer.book();
    await server.advance(-setBack);
    await server.advance(MINUTE - 1);
    expect(await offeredTo(first)).toEqual([id]);
    await server.advance(1);
    expect([await offeredTo(first), await offeredTo(second)]).toEqual([
      [],
      [id],
    ]);
    await server.advance(9 * MINUTE);
    expect(await storedStatus(id)).toBe("expired");
  });

  test("a pause keeps its length", async () => {
    const provider = await firm.addProvider();
    const { id } = await customer.book();
    await server.advance(MINUTE);
    await server.advance(-setBack);
    await server.advance(2 * MINUTE - 1);
    expect(await offeredTo(provider)).toEqual([]);
    await server.advance(1);
    expect(await offeredTo(provider)).toEqual([id]);
  });

  test("a scheduled booking keeps its time, and is offered only within 24 hours of it", async () => {
    const { id } = await customer.book({ scheduledFor: today("15:00") });
    await server.advance(-setBack);
    const provider = await firm.addProvider();
    expect(await offeredTo(provider)).toEqual(setBack === HOUR ? [id] : []);
    expect(await customer.read(id)).toMatchObject({
      scheduledFor: today("15:00"),
      expiresAt: today("15:00"),
    });
  });
});

describe("before the worker has swept", () => {
  test.each([
    [MINUTE - 1, "ok"],
    [MINUTE, "offer_gone"],
  ])("an answer %i ms after the offer is %s", async (delay, outcome) => {
    const provider = await firm.addProvider();
    const [now, later] = [
      await customer.book(),
      await customer.book({ scheduledFor: today("18:00") }),
    ];
    server.clock.advance(delay);
    expect(await provider.offers()).toHaveLength(outcome === "ok" ? 2 : 0);
    expect([
      await outcomeOf(provider.accept(now.id)),
      await outcomeOf(provider.decline(later.id)),
    ]).toEqual([outcome, outcome]);
  });

  test("an overdue booking reads as expired, and cannot be accepted, cancelled or moved", async () => {
    const { id } = await customer.book();
    await server.travelTo(today("12:09:30"));
    const provider = await firm.addProvider();
    await server.settle();
    expect(await provider.offers()).toMatchObject([
      { expiresAt: today("12:10") },
    ]);
    server.clock.advance(30 * SECOND);

    expect(await outcomeOf(provider.accept(id))).toBe("offer_gone");
    expect(await outcomeOf(customer.cancel(id))).toBe("invalid_transition");
    expect(await outcomeOf(customer.reschedule(id, null))).toBe(
      "invalid_transition",
    );
    const listed = async (scope) =>
      (await customer.call("GET /bookings", { query: { scope } })).items;
    expect([await listed("upcoming"), await listed("past")]).toMatchObject([
      [],
      [{ id, status: "expired" }],
    ]);

    const unswept = [await customer.read(id), await historyOf(id)];
    expect(await storedStatus(id)).toBe("requested");
    await server.advance(5 * SECOND);
    expect([await customer.read(id), await historyOf(id)]).toEqual(unswept);
  });

  test("a lapsed offer does not keep its holder from the next booking", async () => {
    const provider = await firm.addProvider();
    await customer.book();
    server.clock.advance(MINUTE);
    const { id } = await customer.book();
    expect(await provider.offers()).toMatchObject([{ bookingId: id }]);
  });

  test("overdue bookings do not count among a customer's 20", async () => {
    for (let count = 0; count < 20; count++)
      await customer.book({ scheduledFor: today("13:00") });
    expect(await outcomeOf(customer.book())).toBe("too_many_bookings");
    server.clock.advance(HOUR);
    expect(await outcomeOf(customer.book())).toBe("ok");
  });
});
