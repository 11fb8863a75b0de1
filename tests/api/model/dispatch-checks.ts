import { expect } from "vitest";
import { toIso } from "@/shared/durations";
import type { Day } from "./day";
import { CHAIN, OPEN } from "./oracle";
import { clash, visitOf } from "./oracle-geometry";
import {
  freshOffer,
  lackOfRoom,
  missedBy,
  nextInLine,
  thoseWithRoom,
} from "./oracle-matching";

function isLegal(from: string, to: string) {
  if (to === "expired") return from === "requested";
  return (
    OPEN.includes(from) &&
    (to === "cancelled" || CHAIN.indexOf(to) === CHAIN.indexOf(from) + 1)
  );
}

export const readBookings = ({ server }: Day) =>
  server
    .query(
      `select to_jsonb(bookings) as booking,
       array(select status from booking_events where booking_id = bookings.id and kind = 'status' and status <> 'requested' order by id) as trail
     from bookings`,
    )
    .then((rows) => rows.map(({ booking, trail }) => ({ ...booking, trail })));

function checkDiaries({ oracle, reach }: Day) {
  for (const provider of oracle.providers) {
    const reserved = oracle.reservationsOf(provider);
    const visits = [
      ...oracle.jobsOf(provider).map(({ visit }) => visit),
      ...reserved.map((one) => visitOf(one)),
    ];
    expect(
      visits.some((a) => visits.some((b) => a !== b && clash(a, b))),
      "a provider's jobs or reservations clash",
    ).toBe(false);
    for (const booking of reserved)
      expect(
        [booking.status, ...lackOfRoom(oracle, provider, booking)],
        "a reservation that stands",
      ).toEqual(["requested"]);
  }
  for (const booking of oracle.unreserved()) {
    expect(
      thoseWithRoom(oracle, booking).length,
      "providers with room while a booking is unreserved",
    ).toBe(0);
    reach("booking on the waiting list");
  }
}

/** What must hold once the worker has nothing left to do. */
export async function checkAtRest(day: Day, rows) {
  const { oracle } = day;
  expect(rows.length, "no booking lost or doubled").toBe(
    oracle.bookings.length,
  );
  for (const booking of oracle.bookings) {
    const row = rows.find(({ id }) => id === booking.id);
    const trail = ["requested", ...row.trail];
    expect(
      row.trail.filter((to, index) => !isLegal(trail[index], to)),
      "illegal moves",
    ).toEqual([]);
    expect(
      [
        row.status,
        row.trail,
        row.provider_id,
        row.cancel_cause,
        row.scheduled_for,
        row.offers_open_at,
        row.expires_at,
      ],
      "a booking's status, moves, provider, cause and times",
    ).toEqual([
      booking.status,
      booking.trail,
      booking.provider?.api.id ?? null,
      booking.cause ?? null,
      booking.scheduledFor,
      booking.offersOpenAt,
      booking.expiresAt,
    ]);
  }

  const offers = await day.server.query(
    "select outcome from offers order by id",
  );
  expect(
    offers.map(({ outcome }) => outcome),
    "how each offer ended",
  ).toEqual(oracle.offers.map(({ outcome }) => outcome));

  checkDiaries(day);

  for (const booking of oracle.bookings.filter(oracle.wantsOffer)) {
    expect(
      nextInLine(oracle, booking).length,
      "providers offerable while a booking waits",
    ).toBe(0);
    day.reach("booking waits");
  }
}

/** What people see through the API, which must be right whether or not the worker has caught up. */
export async function checkViews(day: Day, pick: number) {
  const { oracle } = day;
  const provider = oracle.providers[pick % oracle.providers.length];
  expect(
    (await provider.api.offers()).map(({ bookingId }) => bookingId).sort(),
    "a provider's offers",
  ).toEqual(
    oracle
      .offersOf(provider)
      .map(({ booking }) => booking.id)
      .sort(),
  );

  const held = oracle
    .reservationsOf(provider)
    .filter(({ status }) => status === "requested");
  expect(await provider.api.heldTimes(), "a provider's held times").toEqual(
    held.map(({ scheduledFor }) => toIso(scheduledFor)).sort(),
  );

  const missed = await provider.api.missed();
  expect(
    Object.fromEntries(
      missed.map(({ bookingId, distanceKm }) => [bookingId, distanceKm]),
    ),
    "a provider's missed jobs",
  ).toEqual(
    Object.fromEntries(
      missedBy(oracle, provider).map((one) => [
        one.id,
        freshOffer(oracle, provider, one).km,
      ]),
    ),
  );

  const customer = oracle.customers[pick % oracle.customers.length];
  const { items } = await customer.api.call("GET /bookings", {
    query: { scope: "upcoming" },
  });
  const open = oracle
    .having(OPEN)
    .filter((booking) => booking.customer === customer);
  expect(
    items
      .map(
        ({ id, status, late, reserved }) =>
          `${id} ${status} ${late} ${reserved}`,
      )
      .sort(),
    "upcoming bookings",
  ).toEqual(
    open
      .map(
        (booking) =>
          `${booking.id} ${booking.status} ${oracle.isLate(booking)} ${Boolean(booking.reservedWith)}`,
      )
      .sort(),
  );
  if (open.some(oracle.isLate)) day.reach("booking late");
}
