import { describe, expect, test } from "vitest";
import { DAY, toIso } from "@/shared/durations";
import { instantsOfWallTime, toWallTime } from "@/shared/wall-clock";
import {
  DELHI,
  kmNorth,
  LONDON,
  NEW_YORK,
  outcomeOf,
  refusalOf,
} from "../support/people";
import {
  offeredTo,
  customer,
  firm,
  holdCount,
  ownBookings,
  server,
  shareServer,
  today,
  travelWith,
} from "../support/shared-server";
import { TEST_START } from "../support/test-server";
import { openTestSocket } from "../support/test-socket";

shareServer();

test.each([
  ["2020-01-01T00:00:00Z", "schedule_too_soon"],
  ["2027-01-10T12:00:00Z", "schedule_too_soon"],
  ["2027-01-10T12:30:00Z", "schedule_too_soon"],
  ["2027-01-10T12:59:59Z", "schedule_too_soon"],
  ["2027-01-10T12:59:59.999Z", "schedule_too_soon"],
  ["2027-01-10T18:29:59+05:30", "schedule_too_soon"],
  ["2027-02-09T12:00:00.001Z", "schedule_too_far"],
  ["2027-02-09T12:00:01Z", "schedule_too_far"],
])(
  "%s is %s, and leaves no booking and no hold",
  async (scheduledFor, code) => {
    await customer.addCard();
    const holds = await holdCount();
    expect(
      await refusalOf(customer.book({ scheduledFor, paymentMethod: "card" })),
    ).toMatchObject({ status: 422, code });
    expect(await ownBookings()).toEqual([]);
    expect(await holdCount()).toBe(holds);
  },
);

test.each([
  "2027-01-10T13:00:00Z",
  "2027-01-10T18:30+05:30",
  "2027-01-10T08:00:00.000-05:00",
])(
  "%s, exactly an hour ahead, is offered in the request that books it",
  async (scheduledFor) => {
    const provider = await firm.addProvider();
    const booking = await customer.book({ scheduledFor });
    expect(booking).toMatchObject({
      status: "requested",
      scheduledFor: today("13:00"),
      offersOpenAt: today("12:00"),
      expiresAt: today("13:00"),
    });
    expect(await provider.offers()).toMatchObject([
      { bookingId: booking.id, scheduledFor: today("13:00") },
    ]);
  },
);

test("a time is judged at Confirm, not when it was picked", async () => {
  const { earliest, latest } = await customer.call("GET /schedule", {
    query: LONDON,
  });
  expect([earliest, latest]).toEqual([
    today("13:00"),
    "2027-02-09T12:00:00.000Z",
  ]);
  await server.travelTo(today("12:05"));
  expect(await outcomeOf(customer.book({ scheduledFor: today("13:02") }))).toBe(
    "schedule_too_soon",
  );
});

test.each([
  "2027-01-12T09:00",
  "2027-01-12T09:00:00",
  "2027-01-12",
  "2027-02-30T09:00:00Z",
])(
  "%s is no instant, and the refusal names the field",
  async (scheduledFor) => {
    expect(await refusalOf(customer.book({ scheduledFor }))).toMatchObject({
      status: 400,
      code: "invalid_request",
      field: "scheduledFor",
    });
  },
);

test("exactly 30 days ahead is accepted, and no provider learns of it until 24 hours before", async () => {
  const provider = await firm.addProvider();
  const socket = await openTestSocket(server, provider);
  const { id, offersOpenAt } = await customer.book({
    scheduledFor: "2027-02-09T12:00:00Z",
  });
  expect(offersOpenAt).toBe("2027-02-08T12:00:00.000Z");

  await travelWith("2027-02-08T11:59:59.999Z", provider);
  expect(await provider.offers()).toEqual([]);
  expect(JSON.stringify(await socket.heardSoFar())).not.toContain(id);
  for (const act of [provider.read, provider.accept, provider.decline])
    expect(await outcomeOf(act(id))).toBe("not_found");

  await server.advance(1);
  expect(await socket.next("offer.made")).toMatchObject({
    bookingId: id,
    offeredAt: offersOpenAt,
  });
});

test.each([
  [DAY - 1, 0],
  [DAY, 0],
  [DAY + 1, 1],
])("a booking %i ms ahead opens its offers after %i ms", async (lead, wait) => {
  const provider = await firm.addProvider();
  const { offersOpenAt } = await customer.book({
    scheduledFor: toIso(TEST_START + lead),
  });
  expect(offersOpenAt).toBe(toIso(TEST_START + wait));
  expect(await offeredTo(provider)).toHaveLength(wait ? 0 : 1);
});

describe("the time at the address", () => {
  const KATHMANDU = { ...DELHI, lat: 27.7172, lng: 85.324, countryCode: "NP" };
  const wall = (text: string) => Date.parse(`${text}Z`);
  const shown = ({ offsets }, instant: string) =>
    toIso(toWallTime(offsets, Date.parse(instant))).slice(0, 16);

  async function instantsAt(address, local: string) {
    const { offsets } = await customer.call("GET /schedule", {
      query: address,
    });
    return instantsOfWallTime(offsets, wall(local)).map(toIso);
  }

  test.each([
    ["Asia/Kolkata", "04:30", DELHI],
    ["Asia/Kathmandu", "04:15", KATHMANDU],
  ])(
    "10:00 in %s is %sZ, on the booking and on the card",
    async (timeZone, utc, address) => {
      const [scheduledFor] = await instantsAt(address, "2027-01-12T10:00");
      expect(scheduledFor).toBe(`2027-01-12T${utc}:00.000Z`);
      const provider = await firm.addProvider({ at: kmNorth(1, address) });
      const booking = await customer.book({ address, scheduledFor });
      await travelWith(booking.offersOpenAt, provider);
      const [offer] = await provider.offers();
      expect(booking.timeZone).toBe(timeZone);
      expect(
        [booking, offer].map((one) => shown(one, one.scheduledFor)),
      ).toEqual(["2027-01-12T10:00", "2027-01-12T10:00"]);
    },
  );

  test("in New York, across the day when the clocks go forward", async () => {
    await server.travelTo("2027-03-01T12:00:00Z");
    expect(await instantsAt(NEW_YORK, "2027-03-13T09:00")).toEqual([
      "2027-03-13T14:00:00.000Z",
    ]);
    expect(await instantsAt(NEW_YORK, "2027-03-14T02:30")).toEqual([]);
    expect(await instantsAt(NEW_YORK, "2027-03-14T09:00")).toEqual([
      "2027-03-14T13:00:00.000Z",
    ]);
    expect(await instantsAt(NEW_YORK, "2027-03-15T09:00")).toEqual([
      "2027-03-15T13:00:00.000Z",
    ]);

    const booking = await customer.book({
      address: NEW_YORK,
      scheduledFor: "2027-03-14T13:00:00Z",
    });
    expect(
      [booking.createdAt, booking.offersOpenAt, booking.scheduledFor].map(
        (at) => shown(booking, at),
      ),
    ).toEqual(["2027-03-01T07:00", "2027-03-13T08:00", "2027-03-14T09:00"]);
  });

  test("the limit is 720 elapsed hours, whatever the clocks do meanwhile", async () => {
    await server.travelTo("2027-03-01T12:00:00Z");
    const book = (scheduledFor) =>
      outcomeOf(customer.book({ address: NEW_YORK, scheduledFor }));
    expect(await book("2027-03-31T08:00:00-04:00")).toBe("ok");
    expect(await book("2027-03-31T08:00:01-04:00")).toBe("schedule_too_far");
  });

  test("in New York, 01:30 on the day when the clocks go back is two bookable times", async () => {
    await server.travelTo("2027-10-20T12:00:00Z");
    const both = await instantsAt(NEW_YORK, "2027-11-07T01:30");
    expect(both).toEqual([
      "2027-11-07T05:30:00.000Z",
      "2027-11-07T06:30:00.000Z",
    ]);
    for (const scheduledFor of both) {
      const booking = await customer.book({ address: NEW_YORK, scheduledFor });
      expect([booking.scheduledFor, shown(booking, scheduledFor)]).toEqual([
        scheduledFor,
        "2027-11-07T01:30",
      ]);
    }
  });
});

test("replies and refusals carry the server's time, for the app to count by", async () => {
  await server.travelTo(today("12:00:00.123"));
  for (const path of ["/health", "/bookings", "/no-such-route"])
    expect((await fetch(server.url + path)).headers.get("x-server-time")).toBe(
      today("12:00:00.123"),
    );
});
