import { afterEach, describe, expect, test } from "vitest";
import { DAY, HOUR, toIso } from "@/shared/durations";
import { at, dateOf, freeOn, readSlots, weekdays } from "../support/diary";
import {
  kmNorth,
  LONDON,
  NEW_YORK,
  outcomeOf,
  refusalOf,
} from "../support/people";
import {
  addProviders,
  customer,
  firm,
  ownBookings,
  server,
  shareServer,
} from "../support/shared-server";
import { TEST_START } from "../support/test-server";

shareServer();

const setFirmHours = (body) =>
  firm.operator.call("PATCH /operator/settings", { body });
afterEach(() => setFirmHours({ openingHours: null, closedDates: [] }));

const bookFree = (scheduledFor: string, form = {}) =>
  customer.book({ scheduledFor, onlyIfFree: true, ...form });
const ends = (times: string[]) => [times[0], times.at(-1)];

test("with no hours set, every half hour from 1 hour to 30 days ahead is free", async () => {
  await firm.addProvider();
  const { items, ...rest } = await readSlots();
  expect(rest).toMatchObject({
    timeZone: "Europe/London",
    covered: true,
    closed: false,
  });
  expect(items.filter(({ free }) => free)).toHaveLength(1439);
  expect(ends(items.map((slot) => slot.at))).toEqual([
    toIso(TEST_START + HOUR),
    toIso(TEST_START + 30 * DAY),
  ]);
});

test("one plumber on weekdays from 08:00 to 18:00: Wednesday 08:00 to 17:00, no Saturday, and Monday from 09:00", async () => {
  const plumber = await firm.addProvider();
  await plumber.edit({ workingHours: weekdays() });
  const wednesday = await freeOn("Wed");
  expect([...ends(wednesday), wednesday.length]).toEqual([
    "08:00",
    "17:00",
    19,
  ]);
  expect(await freeOn("Sat")).toEqual([]);
  expect(ends(await freeOn("next Mon"))).toEqual(["09:00", "17:00"]);
  expect(await outcomeOf(bookFree(at("next Mon", "08:30")))).toBe("slot_taken");

  // Tomorrow's offers are open already, so it is enough that he is online.
  expect((await freeOn("Mon"))[0]).toBe("08:00");
  await plumber.goOffline();
  expect((await freeOn("Mon"))[0]).toBe("09:00");
});

test("two plumbers and six customers who confirm Tuesday 10:00 at once: two are reserved, and 08:30 and 11:30 stay free", async () => {
  for (const plumber of await addProviders(1, 2))
    await plumber.edit({ workingHours: weekdays() });
  const customers = await Promise.all(
    Array.from({ length: 6 }, () => firm.addCustomer()),
  );
  const outcomes = await Promise.all(
    customers.map((one) =>
      outcomeOf(
        one.book({ scheduledFor: at("Tue", "10:00"), onlyIfFree: true }),
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(["ok", "ok", ...Array(4).fill("slot_taken")]);
  expect((await freeOn("Tue")).slice(0, 4)).toEqual([
    "08:00",
    "08:30",
    "11:30",
    "12:00",
  ]);
});

test("the one provider with room is found behind many nearer ones who have none", async () => {
  for (const nearer of await addProviders(...Array(17).fill(1)))
    await nearer.edit({ workingHours: weekdays() });
  const farthest = await firm.addProvider({ at: kmNorth(9) });
  expect(await freeOn("Sat")).toHaveLength(48);
  expect(
    await customer.book({ scheduledFor: at("Sat", "10:00") }),
  ).toMatchObject({ reserved: true });
  expect(await farthest.heldTimes()).toEqual([at("Sat", "10:00")]);
});

test("after a job at 10:00, one 40 km away clashes at 11:30 and not at 12:30", async () => {
  await firm.addProvider({ radiusKm: 50 });
  await bookFree(at("Tue", "10:00"));
  const address = { ...LONDON, ...kmNorth(40) };
  expect(
    (await freeOn("Tue", kmNorth(40))).find((time) => time > "10:00"),
  ).toBe("12:30");
  expect(await outcomeOf(bookFree(at("Tue", "11:30"), { address }))).toBe(
    "slot_taken",
  );
  expect(await bookFree(at("Tue", "12:30"), { address })).toMatchObject({
    reserved: true,
  });
});

test("the firm's hours, lunch break and closed dates bound the slots, and a closed firm says when it opens", async () => {
  const provider = await firm.addProvider();
  await provider.edit({
    workingHours: weekdays("10:00", "20:00"),
    daysOff: [dateOf("Fri")],
  });
  await setFirmHours({
    openingHours: [
      ...weekdays("09:00", "12:00"),
      ...weekdays("13:00", "15:00"),
    ],
    closedDates: [dateOf("Thu")],
  });

  const { items, closed, opensAt } = await readSlots();
  const listedOn = (day: string) =>
    items.filter((slot) => slot.at.startsWith(dateOf(day))).length;
  expect(["Sun", "Wed", "Thu", "Fri"].map(listedOn)).toEqual([0, 10, 0, 10]);
  expect([closed, opensAt]).toEqual([true, at("Mon", "09:00")]);
  expect(await freeOn("Wed")).toEqual([
    "10:00",
    "10:30",
    "11:00",
    "13:00",
    "13:30",
    "14:00",
  ]);
  expect(await freeOn("Fri")).toEqual([]);
});

test("a night shift is read on the address's clock, across midnight and the change to summer time", async () => {
  await server.travelTo("2027-03-10T12:00Z");
  const provider = await firm.addProvider({ at: NEW_YORK });
  await provider.edit({
    workingHours: [5, 6].map((day) => ({ day, from: "23:00", to: "04:00" })),
  });
  const { items } = await readSlots({ lat: NEW_YORK.lat, lng: NEW_YORK.lng });
  const night = items
    .filter((slot) => slot.free && slot.at.startsWith("2027-03-14"))
    .map((slot) => slot.at.slice(11, 16));
  expect(night).toEqual([
    "04:00",
    "04:30",
    "05:00",
    "05:30",
    "06:00",
    "06:30",
    "07:00",
  ]);
});

describe("a provider's base", () => {
  test("is their first position until they set it, and decides whom they have room for", async () => {
    const provider = await firm.addProvider({ online: false });
    expect(await readSlots()).toMatchObject({ covered: false });
    await provider.report(kmNorth(30));
    await provider.report(kmNorth(1));
    expect((await provider.call("GET /provider/profile")).base).toEqual(
      kmNorth(30),
    );
    expect([(await readSlots()).covered, await freeOn("Wed")]).toEqual([
      false,
      [],
    ]);
    await provider.edit({ base: kmNorth(2) });
    expect(await freeOn("Wed")).toHaveLength(48);
  });

  test("cannot be traced, since slots and Confirm agree across a square of about a kilometre", async () => {
    await firm.addProvider({ at: kmNorth(9.95, { lat: 51.5, lng: -0.13 }) });
    const answers = [];
    for (const [day, lat] of [
      ["Tue", 51.504],
      ["Wed", 51.496],
      ["Thu", 51.494],
    ] as const) {
      const pin = { lat, lng: -0.13 };
      answers.push([
        (await freeOn(day, pin)).includes("10:00"),
        await outcomeOf(
          bookFree(at(day, "10:00"), { address: { ...LONDON, ...pin } }),
        ),
      ]);
    }
    expect(answers).toEqual([
      [true, "ok"],
      [true, "ok"],
      [false, "slot_taken"],
    ]);
  });
});

test("a provider not online for 14 days gives no free times, days off aside, but keeps what is reserved", async () => {
  const provider = await firm.addProvider();
  const { id } = await bookFree(toIso(TEST_START + 25 * DAY));
  const hasFreeTimes = async () =>
    (await readSlots()).items.some(({ free }) => free);
  await server.advance(14 * DAY);
  expect(await hasFreeTimes()).toBe(true);
  await server.advance(1);
  expect([await hasFreeTimes(), (await customer.read(id)).reserved]).toEqual([
    false,
    true,
  ]);
  await provider.edit({ daysOff: [dateOf("Wed")] });
  expect(await hasFreeTimes()).toBe(true);
});

test("slot_taken changes nothing, at Confirm or in a move, and a booking's own time does not block its move", async () => {
  const provider = await firm.addProvider();
  await customer.addCard();
  const { id } = await bookFree(at("Tue", "10:00"));
  await bookFree(at("Tue", "14:00"));
  const move = (time: string) =>
    customer.call("POST /bookings/:id/reschedule", {
      params: { id },
      body: { scheduledFor: at("Tue", time), onlyIfFree: true },
    });

  const before = await ownBookings();
  expect(
    await refusalOf(bookFree(at("Tue", "10:30"), { paymentMethod: "card" })),
  ).toMatchObject({ status: 409, code: "slot_taken" });
  expect(await outcomeOf(move("13:30"))).toBe("slot_taken");
  await server.settle();
  expect(await ownBookings()).toEqual(before);
  expect(
    await server.query(
      "select key from local_gateway_holds where state = 'held'",
    ),
  ).toEqual([]);

  expect(await freeOn("Tue")).not.toContain("10:30");
  expect(await freeOn("Tue", { bookingId: id })).toContain("10:30");
  expect(await move("10:30")).toMatchObject({ reserved: true });
  expect(await provider.heldTimes()).toEqual([
    at("Tue", "10:30"),
    at("Tue", "14:00"),
  ]);
});

test("a late provider gives no times to the customer who moves the job, but does to an operator", async () => {
  const provider = await firm.addProvider();
  const { id } = await provider.accept((await customer.book()).id);
  await server.advance(HOUR);
  const query = {
    bookingId: id,
    serviceTypeId: firm.service.id,
    ...kmNorth(0),
  };
  const hasFreeTimes = async ({ call }) =>
    (await call("GET /slots", { query })).items.some(({ free }) => free);
  expect([
    await hasFreeTimes(customer),
    await hasFreeTimes(firm.operator),
  ]).toEqual([false, true]);
});

test("slots are not given around somebody else's booking", async () => {
  const { id } = await (await firm.addCustomer()).book();
  expect(await outcomeOf(readSlots({ bookingId: id }))).toBe("not_found");
});

test.each([
  ["workingHours", [{ day: 0, from: "08:00", to: "18:00" }]],
  ["workingHours", [{ day: 1, from: "8:00", to: "18:00" }]],
  ["workingHours", [{ day: 1, from: "08:00", to: "25:00" }]],
  ["daysOff", ["2027-02-30"]],
  ["base", { lat: 91, lng: 0 }],
])("%s of %j is refused", async (field, value) => {
  const provider = await firm.addProvider();
  expect((await refusalOf(provider.edit({ [field]: value }))).field).toContain(
    field,
  );
});
