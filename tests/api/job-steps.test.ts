import { describe, expect, test } from "vitest";
import { DAY, HOUR, MINUTE, SECOND } from "@/shared/durations";
import { kmNorth, outcomeOf, refusalOf } from "../support/people";
import {
  addProviders,
  offeredTo,
  customer,
  firm,
  historyOf,
  holdState,
  ownBookings,
  server,
  shareServer,
  today,
} from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";

shareServer();

const CHAIN = [
  "requested",
  "accepted",
  "en_route",
  "arrived",
  "in_progress",
  "completed",
];

async function jobAt(status: string, form = {}) {
  const provider = await firm.addProvider();
  const booking = await customer.book(form);
  if (status !== "requested") await provider.takeTo(booking.id, status);
  return { ...booking, provider };
}

const cancelAs = (person, id: string, reason?: string) =>
  person.call("POST /bookings/:id/cancel", {
    params: { id },
    body: { reason },
  });

test("statuses never skip or go back, and repeating the last changes nothing", async () => {
  const { id, provider } = await jobAt("accepted");
  const socket = await openTestSocket(server, customer);
  for (const [index, status] of [...CHAIN.entries()].slice(1)) {
    const before = [await customer.read(id), await historyOf(id)];
    await server.advance(SECOND);
    expect(
      (
        await (status === "accepted"
          ? provider.accept(id)
          : provider.progress(id, status))
      ).status,
    ).toBe(status);
    for (const other of [...CHAIN, "cancelled", "expired"].filter(
      (one) => one !== status && one !== CHAIN[index + 1],
    ))
      expect(
        await outcomeOf(provider.progress(id, other)),
        `${status} to ${other}`,
      ).toBe("invalid_transition");
    expect([await customer.read(id), await historyOf(id)]).toEqual(before);
    if (status !== "completed") await provider.progress(id, CHAIN[index + 1]);
  }
  expect((await socket.newsSoFar()).map(({ status }) => status)).toEqual(
    CHAIN.slice(2),
  );
});

test("an offer cannot be worked on before it is accepted", async () => {
  const { id, provider } = await jobAt("requested");
  for (const status of ["accepted", "en_route"])
    expect(await outcomeOf(provider.progress(id, status))).toBe("not_found");
});

test("Start trip opens 2 hours before a scheduled time", async () => {
  const { id, provider } = await jobAt("accepted", {
    scheduledFor: today("17:00"),
  });
  await server.travelTo(today("14:59:59.999"));
  expect(await refusalOf(provider.progress(id, "en_route"))).toMatchObject({
    status: 409,
    code: "too_early",
  });
  await server.advance(1);
  expect((await provider.progress(id, "en_route")).status).toBe("en_route");
});

test("a provider has one started job at a time", async () => {
  const { id, provider } = await jobAt("accepted");
  const next = await customer.book({ scheduledFor: today("14:00") });
  await provider.accept(next.id);
  for (const step of ["en_route", "arrived", "in_progress"]) {
    await provider.progress(id, step);
    expect(await outcomeOf(provider.progress(next.id, "en_route"))).toBe(
      "invalid_transition",
    );
  }
  await provider.progress(id, "completed");
  expect(await outcomeOf(provider.progress(next.id, "en_route"))).toBe("ok");
});

test("a cash job is complete only once the cash is received", async () => {
  const { id, provider } = await jobAt("in_progress");
  for (const cashReceived of [undefined, false])
    expect(
      await refusalOf(
        provider.call("POST /bookings/:id/progress", {
          params: { id },
          body: { status: "completed", cashReceived },
        }),
      ),
    ).toMatchObject({ status: 422, code: "cash_not_confirmed" });
  expect(await customer.read(id)).toMatchObject({
    status: "in_progress",
    paymentStatus: "pending",
  });
  expect((await provider.progress(id, "completed")).paymentStatus).toBe("paid");
});

describe("cancelling", () => {
  const MAY_CANCEL = {
    customer: CHAIN.slice(0, 3),
    provider: ["arrived", "in_progress"],
    operator: CHAIN.slice(0, 5),
  };
  const cases = Object.entries(MAY_CANCEL).flatMap(([role, statuses]) =>
    statuses.map((status) => [role, status]),
  );

  test.each(cases)(
    "by the %s from %s ends the booking, and charges nobody",
    async (role, status) => {
      await customer.addCard();
      const job = await jobAt(status, { paymentMethod: "card" });
      const person = {
        customer,
        provider: job.provider,
        operator: firm.operator,
      }[role];
      for (const reason of role === "customer" ? [] : [undefined, "  "])
        expect(await refusalOf(cancelAs(person, job.id, reason))).toMatchObject(
          { status: 400, field: "reason" },
        );

      await cancelAs(person, job.id, "Fixed itself");
      await cancelAs(person, job.id, "Pressed twice");
      expect(await offeredTo(job.provider)).toEqual([]);
      expect(await ownBookings()).toMatchObject([
        {
          status: "cancelled",
          cancelCause: role,
          cancelReason: "Fixed itself",
          paymentStatus: "released",
        },
      ]);
      expect(await holdState(job)).toBe("released");
      expect(await outcomeOf(job.provider.accept(job.id))).toBe("offer_gone");
    },
  );

  test.each(CHAIN.slice(3))(
    "is closed to the customer once the job is %s",
    async (status) => {
      const { id } = await jobAt(status);
      expect(await refusalOf(customer.cancel(id))).toMatchObject({
        status: 409,
        code: "invalid_transition",
      });
    },
  );

  test("is closed to everyone once the job is completed", async () => {
    const { id, provider } = await jobAt("completed");
    for (const person of [provider, firm.operator])
      expect(await outcomeOf(cancelAs(person, id, "Late"))).toBe(
        "invalid_transition",
      );
  });
});

test.each([
  ["accepted", null, "12:00", 1, "12:15"],
  ["en_route", null, "12:00", 1, "12:17"],
  ["en_route", null, "12:00", 45, "13:45"],
  ["accepted", "14:00", "12:00", 1, "14:00"],
  ["en_route", "14:00", "12:00", 1, "14:15"],
  ["accepted", "14:00", "13:55", 1, "14:10"],
  ["en_route", "14:00", "13:55", 10, "14:30"],
])(
  "still %s, for %s, accepted at %s from %i km, a job is late from %s for all three roles",
  async (status, time, acceptedAt, km, lateAt) => {
    const { id } = await customer.book({ scheduledFor: time && today(time) });
    await server.travelTo(today(acceptedAt));
    const provider = await firm.addProvider({ at: kmNorth(km), radiusKm: 50 });
    await server.settle();
    await provider.takeTo(id, status);
    const sockets = [
      await openTestSocket(server, customer),
      await openTestSocket(server, provider),
    ];
    const views = () =>
      Promise.all(
        [customer, provider, firm.operator].map(({ call }) =>
          call("GET /bookings/:id", { params: { id } }),
        ),
      );

    await server.travelTo(Date.parse(today(lateAt)) - 1);
    expect(await views()).toMatchObject(Array(3).fill({ late: false }));
    await server.advance(1);
    expect(await views()).toMatchObject(Array(3).fill({ late: true }));
    await server.advance(3 * DAY);
    expect(await views()).toMatchObject(Array(3).fill({ late: true, status }));
    for (const socket of sockets)
      expect(await socket.newsSoFar()).toEqual([
        { type: "booking.status", bookingId: id, status, late: true },
      ]);
  },
);

test("moving on ends lateness", async () => {
  const { id, provider } = await jobAt("accepted");
  await server.advance(16 * MINUTE);
  expect((await provider.progress(id, "en_route")).late).toBe(false);
  await server.advance(5 * HOUR);
  expect((await provider.progress(id, "arrived")).late).toBe(false);
});

test("Running late gives the customer and the operator a new time, once", async () => {
  const { id, provider } = await jobAt("en_route", {
    scheduledFor: today("14:00"),
  });
  const runLate = (time) =>
    provider.call("POST /bookings/:id/running-late", {
      params: { id },
      body: { expectedAt: today(time) },
    });
  expect(await refusalOf(runLate("13:50"))).toMatchObject({
    field: "expectedAt",
  });
  await runLate("14:40");
  await runLate("14:40");

  const expectedAt = today("14:40");
  for (const { call } of [customer, firm.operator])
    expect(await call("GET /bookings/:id", { params: { id } })).toMatchObject({
      expectedAt,
      dueAtDoor: today("14:00"),
    });
  expect(
    (await historyOf(id, customer)).filter(
      ({ kind }) => kind === "running_late",
    ),
  ).toMatchObject([{ expectedAt }]);
  await server.travelTo(today("14:20"));
  expect((await customer.read(id)).late).toBe(true);
  expect((await customer.call("GET /me/notices")).items).toMatchObject([
    { kind: "running_late", booking: { expectedAt } },
  ]);

  expect((await provider.progress(id, "arrived")).expectedAt).toBeUndefined();
  expect(await outcomeOf(runLate("15:00"))).toBe("invalid_transition");
});

test("the socket tells each side what concerns them, in order", async () => {
  const providers = await addProviders(1, 2, 3, 4);
  const sockets = await Promise.all(
    [customer, ...providers].map((person) => openTestSocket(server, person)),
  );
  const { id } = await customer.book();
  await server.advance(MINUTE);
  await providers[1].goOffline();
  await server.settle();
  await providers[2].takeTo(id, "en_route");
  await customer.cancel(id);

  const heard = await Promise.all(sockets.map((socket) => socket.newsSoFar()));
  expect(heard.flat().every(({ bookingId }) => bookingId === id)).toBe(true);
  expect(
    heard.map((events) =>
      events.map(
        (event) =>
          event.status ?? `${event.type} ${event.outcome ?? ""}`.trim(),
      ),
    ),
  ).toEqual([
    ["requested", "accepted", "en_route", "cancelled"],
    ["offer.made", "offer.ended lapsed"],
    ["offer.made", "offer.ended withdrawn"],
    ["offer.made", "offer.ended accepted", "accepted", "en_route", "cancelled"],
    [],
  ]);
});

test("a Now job becomes late as soon as ever after the clock is set back", async () => {
  const { id } = await jobAt("accepted");
  await server.advance(-DAY);
  await server.advance(15 * MINUTE);
  expect((await customer.read(id)).late).toBe(true);
  expect((await customer.call("GET /me/notices")).items[0].kind).toBe("late");
});
