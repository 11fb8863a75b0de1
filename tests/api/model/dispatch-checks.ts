import { expect } from "vitest";
import { MINUTE } from "@/shared/durations";
import type { Day } from "./day";
import { ASSIGNED, CHAIN, distanceKm, isNow, OPEN, overlap } from "./oracle";

const readOffers = ({ server }: Day, skip = 0) =>
  server.query(
    `select booking_id, provider_id, made_at::float8, expires_at::float8, distance_km, outcome
     from offers order by id offset $1`,
    [skip],
  );

function noteCircumstances({ oracle, reach }: Day, booking, provider) {
  const km = (one) => distanceKm(one.at, booking.at);
  reach(
    oracle.askedBefore(booking, provider).length > 0
      ? "offer: second round"
      : "offer: first round",
  );
  for (const nearer of oracle.providers.filter(
    (other) => km(other) < km(provider),
  )) {
    const [reason = "asked before", ...more] = oracle.obstacles(
      nearer,
      booking,
    );
    if (more.length === 0) reach(`nearer provider passed over: ${reason}`);
  }
}

/**
 * Replays the offers that the server has made since the last look, each against the state just before it.
 * Priority is asked of the worker alone: a request makes its own booking's offer on the spot.
 */
export async function checkNewOffers(day: Day, { byWorker }) {
  const { oracle } = day;
  const inQueue = (booking) => booking.renewedAt !== oracle.now;
  for (const row of await readOffers(day, oracle.offers.length)) {
    const booking = oracle.bookings.find(({ id }) => id === row.booking_id);
    const provider = oracle.providers.find(
      ({ api }) => api.id === row.provider_id,
    );
    expect(booking?.status, "the status of an offered booking").toBe(
      "requested",
    );
    expect(row.made_at, "no offer before offers open").toBeGreaterThanOrEqual(
      booking.offersOpenAt,
    );
    expect(row.made_at, "an offer is dated now").toBe(oracle.now);
    expect(row.expires_at, "an offer's end").toBe(
      Math.min(oracle.now + MINUTE, booking.expiresAt),
    );
    expect(Boolean(oracle.offerFor(booking)), "a second open offer").toBe(
      false,
    );
    expect(oracle.obstacles(provider, booking), "reasons not to offer").toEqual(
      [],
    );
    expect(
      oracle.nextInLine(booking).includes(provider),
      "offered to the nearest, untried first",
    ).toBe(true);
    expect(
      Math.abs(row.distance_km - distanceKm(provider.at, booking.at)),
      "distance",
    ).toBeLessThan(0.0501);

    const rivals = oracle.bookings.filter(
      (other) =>
        other !== booking &&
        isNow(other) === isNow(booking) &&
        oracle.wantsOffer(other) &&
        inQueue(other) &&
        oracle.nextInLine(other)[0] === provider,
    );
    if (byWorker && inQueue(booking) && rivals.length > 0) {
      day.reach("waiting bookings wanted the same provider");
      expect(
        booking.expiresAt,
        "the soonest to expire goes first",
      ).toBeLessThanOrEqual(
        Math.min(...rivals.map(({ expiresAt }) => expiresAt)),
      );
    }
    noteCircumstances(day, booking, provider);
    oracle.offers.push({
      booking,
      provider,
      madeAt: row.made_at,
      expiresAt: row.expires_at,
      outcome: null,
    });
  }
}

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
       array(select status from status_changes where booking_id = bookings.id order by id) as trail
     from bookings`,
    )
    .then((rows) => rows.map(({ booking, trail }) => ({ ...booking, trail })));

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

  const offers = await readOffers(day);
  expect(
    offers.map(({ outcome }) => outcome),
    "how each offer ended",
  ).toEqual(oracle.offers.map(({ outcome }) => outcome));

  const jobs = oracle.having(ASSIGNED);
  const clash = (a, b) =>
    a !== b && a.provider === b.provider && overlap(a.span, b.span);
  expect(
    jobs.some((a) => jobs.some((b) => clash(a, b))),
    "a provider's jobs overlap",
  ).toBe(false);

  for (const booking of oracle.bookings.filter(oracle.wantsOffer)) {
    expect(
      oracle.nextInLine(booking).length,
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
    "a provider's cards",
  ).toEqual(
    oracle
      .cardsOf(provider)
      .map(({ booking }) => booking.id)
      .sort(),
  );

  const customer = oracle.customers[pick % oracle.customers.length];
  const { items } = await customer.api.call("GET /bookings", {
    query: { scope: "upcoming" },
  });
  const open = oracle
    .having(OPEN)
    .filter((booking) => booking.customer === customer);
  expect(
    items.map(({ id, status, late }) => `${id} ${status} ${late}`).sort(),
    "upcoming bookings",
  ).toEqual(
    open
      .map(
        (booking) =>
          `${booking.id} ${booking.status} ${oracle.isLate(booking)}`,
      )
      .sort(),
  );
  if (open.some(oracle.isLate)) day.reach("booking late");
}
