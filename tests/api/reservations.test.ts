import { describe, expect, test } from "vitest";
import { SECOND } from "@/shared/durations";
import { at, dateOf, freeOn, noticesAbout, weekdays } from "../support/diary";
import { kmNorth, outcomeOf, setUpTrade } from "../support/people";
import { book, isReserved, takeOffToday } from "../support/reserving";
import {
  addProviders,
  askedFor,
  customer,
  firm,
  offeredTo,
  server,
  shareServer,
  travelWith,
} from "../support/shared-server";

shareServer();

test("a reservation shows its provider only the time, and its customer nobody", async () => {
  const provider = await firm.addProvider();
  const booking = await book("Wed", "10:00");
  expect(booking).toMatchObject({ status: "requested", reserved: true });
  expect(JSON.stringify(await customer.read(booking.id))).not.toContain(
    provider.id,
  );
  expect((await provider.call("GET /provider/reservations")).items).toEqual([
    { at: at("Wed", "10:00"), durationMinutes: 60, offsets: expect.any(Array) },
  ]);
  expect([
    await offeredTo(provider),
    await outcomeOf(provider.read(booking.id)),
  ]).toEqual([[], "not_found"]);
});

describe("A does plumbing and wiring and is nearer, and B only plumbing", () => {
  async function hire() {
    const wiring = {
      serviceTypeId: (await setUpTrade(server, firm.operator)).service.id,
    };
    const a = await firm.addProvider({
      serviceTypeIds: [firm.service.id, wiring.serviceTypeId],
    });
    const b = await firm.addProvider({ at: kmNorth(5) });
    return { a, b, wiring };
  }

  test("plumbing is reserved with B, which leaves A for wiring", async () => {
    const { b, wiring } = await hire();
    await book("Wed", "10:00");
    expect(await b.heldTimes()).toEqual([at("Wed", "10:00")]);
    expect((await book("Wed", "10:30", wiring)).reserved).toBe(true);
  });

  test("with wiring reserved for 10:30, plumbing at 10:00 goes to B", async () => {
    const { a, b, wiring } = await hire();
    await book("Wed", "10:30", wiring);
    const { id } = await book("Wed", "10:00");
    await travelWith(at("Tue", "10:00"), a, b);
    expect(await askedFor(id)).toEqual([b.id]);
  });

  test("once an electrician is online A is asked after all, and the wiring moves when A accepts", async () => {
    const { a, b, wiring } = await hire();
    await book("Wed", "10:30", wiring);
    const { id } = await book("Wed", "10:00");
    const electrician = await firm.addProvider({
      serviceTypeIds: [wiring.serviceTypeId],
    });
    await travelWith(at("Tue", "10:00"), a, b);
    await b.decline(id);
    expect(await offeredTo(a)).toEqual([]);
    await electrician.report();
    expect([await offeredTo(a), await electrician.heldTimes()]).toEqual([
      [id],
      [],
    ]);
    await a.accept(id);
    expect([await a.heldTimes(), await electrician.heldTimes()]).toEqual([
      [],
      [at("Wed", "10:30")],
    ]);
  });

  test("A, whose offer a new reservation takes, is asked for that booking before someone farther", async () => {
    const { a, wiring } = await hire();
    const passerBy = await firm.addProvider({
      at: kmNorth(90),
      serviceTypeIds: [wiring.serviceTypeId],
    });
    await passerBy.report(kmNorth(3));
    const plumbing = await book("Sun", "13:30");
    expect(await offeredTo(a)).toEqual([plumbing.id]);
    const { id } = await book("Sun", "13:30", wiring);
    expect(await askedFor(id)).toEqual([a.id]);
  });

  test("an offer that a new reservation took from A comes back as soon as that time is free again", async () => {
    const { a, b, wiring } = await hire();
    const plumbing = await book("Sun", "13:30");
    expect(await offeredTo(a)).toEqual([plumbing.id]);
    const { id } = await book("Sun", "13:30", wiring);
    expect(await offeredTo(a)).toEqual([id]);
    await b.decline(plumbing.id);
    await customer.cancel(id);
    expect(await offeredTo(a)).toEqual([plumbing.id]);
  });
});

test("the nearest provider is asked if the job's own reservation, once released, makes room for theirs", async () => {
  const [near, far] = await addProviders(1, 2);
  await book("Wed", "10:30");
  const { id } = await book("Wed", "10:00");
  await travelWith(at("Tue", "10:00"), near, far);
  await near.accept(id);
  expect(await far.heldTimes()).toEqual([at("Wed", "10:30")]);
});

test("the waiting list gets freed room oldest first, and is told", async () => {
  await firm.addProvider();
  const ids = [];
  for (const time of ["10:00", "10:30", "09:30"]) {
    ids.push((await book("Wed", time)).id);
    await server.advance(SECOND);
  }
  expect(await Promise.all(ids.map(isReserved))).toEqual([true, false, false]);
  await customer.cancel(ids[0]);
  await server.settle();
  expect(await Promise.all(ids.map(isReserved))).toEqual([false, true, false]);
  expect(await noticesAbout(ids[1])).toEqual(["reserved"]);
});

test("someone online outside their hours is offered Now jobs and unreserved ones, but not a reserved one", async () => {
  const offDuty = await firm.addProvider();
  await offDuty.edit({ workingHours: weekdays() });
  for (const scheduledFor of [null, at("Sun", "18:00")]) {
    const { id } = await customer.book({ scheduledFor });
    expect(await offeredTo(offDuty)).toEqual([id]);
    await customer.cancel(id);
  }
  const working = await firm.addProvider({ at: kmNorth(5) });
  expect(await askedFor((await book("Sun", "18:00")).id)).toEqual([working.id]);
});

describe.each([
  ["a decline", (holder, id) => holder.decline(id)],
  ["a day off", (holder) => holder.edit({ daysOff: [dateOf("Sun")] })],
  ["new hours", (holder) => holder.edit({ workingHours: weekdays() })],
  ["giving up the service", (holder) => holder.edit({ serviceTypeIds: [] })],
  ["a withdrawal", (holder) => holder.setApproval(false)],
  ["Off today", takeOffToday],
  ["deleting the account", (holder) => holder.call("DELETE /me")],
  ["a Now job", async (holder) => holder.accept((await customer.book()).id)],
])("after %s", (_name, change) => {
  test("a reservation moves to a colleague, and nobody is troubled", async () => {
    const [holder, colleague] = await addProviders(1, 2);
    const { id } = await book("Sun", "13:30");
    await change(holder, id);
    expect(await colleague.heldTimes()).toEqual([at("Sun", "13:30")]);
    expect([await isReserved(id), await noticesAbout(id)]).toEqual([true, []]);
  });

  test("a booking with no colleague stays requested, and its customer and the operator are told at once", async () => {
    const holder = await firm.addProvider();
    const { id } = await book("Sun", "13:30");
    await change(holder, id);
    expect(await customer.read(id)).toMatchObject({
      status: "requested",
      reserved: false,
    });
    expect(await noticesAbout(id)).toEqual(["reservation_lost"]);
    expect(await noticesAbout(id, firm.operator)).toContain("unreserved");
  });
});

test("a Now offer warns only when accepting would leave a reservation with nobody", async () => {
  const provider = await firm.addProvider();
  await book("Sun", "13:30");
  async function warning() {
    const { id } = await customer.book();
    const { strands } = (await provider.offers()).find(
      ({ bookingId }) => bookingId === id,
    );
    await customer.cancel(id);
    return strands;
  }
  expect(await warning()).toEqual([at("Sun", "13:30")]);
  await firm.addProvider({ at: kmNorth(2) });
  expect(await warning()).toBeUndefined();
});

test("a job that is dropped is reserved with a colleague", async () => {
  const [first, colleague] = await addProviders(1, 2);
  const { id } = await book("Sun", "18:00");
  await first.accept(id);
  expect(await first.heldTimes()).toEqual([]);
  await first.cancel(id);
  expect([await first.heldTimes(), await colleague.heldTimes()]).toEqual([
    [],
    [at("Sun", "18:00")],
  ]);
});

test("two working hours offline once offers are open cost a reservation, and coming online regains it", async () => {
  const provider = await firm.addProvider();
  await provider.edit({ workingHours: weekdays() });
  await provider.goOffline();
  const { id } = await book("Wed", "17:00");
  await server.travelTo(at("Wed", "08:59:59.999"));
  expect(await isReserved(id)).toBe(true);
  await server.advance(1);
  expect([await isReserved(id), await noticesAbout(id)]).toEqual([
    false,
    ["reservation_lost"],
  ]);
  await travelWith(at("Wed", "10:00"), provider);
  expect(await isReserved(id)).toBe(true);
});

test("a customer with no provider two hours before is told, once", async () => {
  const { id } = await book("Sun", "18:00");
  await server.travelTo(at("Sun", "15:59:59.999"));
  expect(await noticesAbout(id)).toEqual([]);
  await server.advance(1);
  const { items } = await customer.call("GET /me/notices");
  expect(items).toMatchObject([{ kind: "no_provider_yet", bookingId: id }]);
  await customer.call("POST /me/notices/seen", {
    body: { ids: [items[0].id] },
  });
  await offeredTo(await firm.addProvider());
  expect(await noticesAbout(id)).not.toContain("no_provider_yet");
});

test("a Now job 45 km away takes up the journey too, so it warns of a later reservation and that time is not free", async () => {
  const provider = await firm.addProvider({ at: kmNorth(45), radiusKm: 50 });
  await book("Sun", "14:30");
  const { id } = await customer.book();
  expect(await provider.offers()).toContainEqual(
    expect.objectContaining({ bookingId: id, strands: [at("Sun", "14:30")] }),
  );
  await provider.accept(id);
  expect((await freeOn("Sun"))[0]).toBe("15:00");
});

test("a job left at Arrived does not keep its provider present for ever", async () => {
  const provider = await firm.addProvider();
  await provider.takeTo((await customer.book()).id, "arrived");
  const { id } = await book("Mon", "10:00");
  await server.travelTo(at("Sun", "16:59:59.999"));
  expect(await isReserved(id)).toBe(true);
  await server.advance(1);
  expect(await isReserved(id)).toBe(false);
});

test("a job that is handed back keeps its place on the waiting list", async () => {
  const first = await firm.addProvider();
  const { id } = await first.accept((await book("Sun", "18:00")).id);
  const younger = await book("Sun", "18:00");
  await server.advance(SECOND);
  await first.setApproval(false);
  await offeredTo(await firm.addProvider());
  const { replacedById } = await customer.read(id);
  expect([
    await isReserved(replacedById),
    await isReserved(younger.id),
  ]).toEqual([true, false]);
});
