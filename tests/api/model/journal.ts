/**
 * The rules leave some choices to the server, such as who holds a reservation. Triggers in the test's
 * database note each in order, and the oracle judges it against the state just before, then adopts it.
 */
import { expect } from "vitest";
import { MINUTE } from "@/shared/durations";
import type { Day } from "./day";
import { distanceKm, isNow, rounded } from "./oracle-geometry";
import {
  causesToWithdraw,
  kmTo,
  lackOfRoom,
  nextInLine,
  obstacles,
  placeOf,
  strandedBy,
  thoseWithRoom,
} from "./oracle-matching";

export const JOURNAL_SQL = [
  "create table journal (serial serial, source text, before jsonb, after jsonb)",
  `create function note() returns trigger language plpgsql as $$ begin
     insert into journal (source, before, after) values (tg_table_name, to_jsonb(old), to_jsonb(new));
     return null;
   end $$`,
  "create trigger note after insert or update of provider_id or delete on reservations for each row execute function note()",
  "create trigger note after insert or update on offers for each row execute function note()",
];

function noteCircumstances({ oracle, reach }: Day, booking, provider) {
  const km = (one) => kmTo(oracle, one, booking);
  reach(
    oracle.askedBefore(booking, provider).length > 0
      ? "offer: second round"
      : "offer: first round",
  );
  if (placeOf(oracle, provider) !== provider.at)
    reach("offer: to a provider on site");
  for (const nearer of oracle.providers.filter(
    (other) => km(other) < km(provider),
  )) {
    const [reason = "asked before", ...more] = obstacles(
      oracle,
      nearer,
      booking,
    );
    if (more.length === 0) reach(`nearer provider passed over: ${reason}`);
  }
}

function checkPriority({ oracle, reach }: Day, booking, provider) {
  // A booking whose card hold was renewed in this very sweep joined the queue late.
  const inQueue = (one) => one.renewedAt !== oracle.now;
  const rivals = oracle.bookings.filter(
    (other) =>
      other !== booking &&
      isNow(other) === isNow(booking) &&
      oracle.wantsOffer(other) &&
      inQueue(other) &&
      nextInLine(oracle, other).every((one) => one === provider) &&
      obstacles(oracle, provider, other).length === 0,
  );
  if (!inQueue(booking) || rivals.length === 0) return;
  reach("waiting bookings wanted the same provider");
  expect(
    booking.expiresAt,
    "the soonest to expire goes first",
  ).toBeLessThanOrEqual(Math.min(...rivals.map(({ expiresAt }) => expiresAt)));
}

function followOffer(day: Day, booking, provider, row) {
  const { oracle } = day;
  expect(booking?.status, "the status of an offered booking").toBe("requested");
  expect(row.made_at, "no offer before offers open").toBeGreaterThanOrEqual(
    booking.offersOpenAt,
  );
  expect(row.made_at, "an offer is dated now").toBe(oracle.now);
  expect(row.expires_at, "an offer's end").toBe(
    Math.min(oracle.now + MINUTE, booking.expiresAt),
  );
  expect(Boolean(oracle.offerFor(booking)), "a second open offer").toBe(false);
  expect(obstacles(oracle, provider, booking), "reasons not to offer").toEqual(
    [],
  );
  expect(
    nextInLine(oracle, booking).includes(provider),
    "offered to the nearest, untried first",
  ).toBe(true);
  expect(
    Math.abs(row.distance_km - kmTo(oracle, provider, booking)),
    "distance",
  ).toBeLessThan(0.0501);

  const stranded = strandedBy(oracle, provider, booking, {
    needsOnline: false,
  });
  expect(row.strands, "an offer's warning").toEqual(
    stranded.map(({ scheduledFor }) => scheduledFor).sort(),
  );
  if (stranded.length > 0) day.reach("offer: warns of stranding");
  checkPriority(day, booking, provider);
  noteCircumstances(day, booking, provider);
  oracle.offers.push({
    booking,
    provider,
    madeAt: row.made_at,
    expiresAt: row.expires_at,
    km: row.distance_km,
    graceKm: Math.max(
      0,
      distanceKm(placeOf(oracle, provider), rounded(booking.at)) -
        provider.radiusKm,
    ),
    outcome: null,
  });
}

function followWithdrawal({ oracle, reach }: Day, booking) {
  const offer = oracle.offerFor(booking);
  const [cause] = causesToWithdraw(oracle, offer);
  expect(cause, "a cause to withdraw an offer").toBeDefined();
  reach(`offer withdrawn: ${cause}`);
  oracle.endOffer(offer, "withdrawn");
  offer.blameless = cause === "needed for a reservation";
}

function checkReservation(
  { oracle, reach }: Day,
  booking,
  provider,
  byWorker: boolean,
) {
  const holder = booking.reservedWith;
  const withRoom = thoseWithRoom(oracle, booking);
  if (provider)
    expect(
      lackOfRoom(oracle, provider, booking),
      "reasons not to reserve",
    ).toEqual([]);
  if (provider)
    expect(
      withRoom.includes(provider),
      "reserved with someone who has room",
    ).toBe(true);
  else
    expect(withRoom.length, "colleagues with room for a lost reservation").toBe(
      0,
    );

  if (holder) {
    const [cause] = lackOfRoom(oracle, holder, booking);
    expect(cause, "a cause to take a reservation away").toBeDefined();
    reach(`reservation ${provider ? "moved" : "lost"}: ${cause}`);
    return;
  }
  expect(provider.services.length, "those with more trades are spared").toBe(
    Math.min(...withRoom.map(({ services }) => services.length)),
  );
  reach(byWorker ? "reserved from the waiting list" : "reserved at once");
  if (!byWorker) return;
  const passedOver = oracle
    .unreserved()
    .filter(
      (other) =>
        other.confirmedAt < booking.confirmedAt &&
        thoseWithRoom(oracle, other).includes(provider),
    );
  booking.reservedWith = provider;
  expect(
    passedOver.filter((other) => thoseWithRoom(oracle, other).length === 0)
      .length,
    "older bookings that lost their room to this one",
  ).toBe(0);
}

/** Replays what the server has chosen since the last call. */
export async function followJournal(day: Day, { byWorker }) {
  const { oracle, server } = day;
  const entries = await server.query(
    "with taken as (delete from journal returning *) select * from taken order by serial",
  );
  for (const { source, before, after } of entries) {
    const booking = oracle.bookings.find(
      ({ id }) => id === (after ?? before).booking_id,
    );
    const provider = oracle.providers.find(
      ({ api }) => api.id === after?.provider_id,
    );
    if (source === "reservations") {
      if (booking.status === "requested")
        checkReservation(day, booking, provider, byWorker);
      booking.reservedWith = provider;
    } else if (!before) followOffer(day, booking, provider, after);
    else if (after.outcome === "withdrawn") followWithdrawal(day, booking);
  }

  // What a provider's own change ends, it ends at once. Accepting judges their reservations.
  const mayWait = byWorker
    ? ["needed for a reservation"]
    : ["needed for a reservation", "off duty"];
  expect(
    oracle
      .openOffers()
      .flatMap((offer) => causesToWithdraw(oracle, offer))
      .filter((cause) => !mayWait.includes(cause)),
    "causes to withdraw offers that are still open",
  ).toEqual([]);
}
