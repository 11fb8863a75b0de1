import { Oracle } from "../api/model/oracle";
import { visitOf } from "../api/model/oracle-geometry";
import {
  causesToWithdraw,
  lackOfRoom,
  nextInLine,
  thoseWithRoom,
} from "../api/model/oracle-matching";

const table = (name, filter = "true") =>
  `(select coalesce(jsonb_agg(${name}), '[]') from ${name} where ${filter}) as ${name}`;

/** An oracle that knows what the tables hold at one instant. */
async function readOracle({ query, now }) {
  const [stored] = await query(
    `select ${[table("bookings", "ended_at is null"), ...["offers", "reservations", "provider_profiles", "provider_positions"].map((name) => table(name))]}`,
  );
  const oracle = new Oracle(now(), 0);
  const providerOf = (id) =>
    oracle.providers.find((provider) => provider.id === id);
  oracle.providers = stored.provider_profiles.map((row) => {
    const at = stored.provider_positions.find(
      ({ provider_id }) => provider_id === row.user_id,
    );
    return {
      ...row,
      id: row.user_id,
      services: row.service_type_ids,
      radiusKm: row.radius_km,
      base: { lat: row.base_lat, lng: row.base_lng },
      calendar: { hours: row.working_hours, dates: row.days_off },
      activeAt: row.active_at,
      at,
      reportedAt: at.reported_at,
    };
  });
  oracle.bookings = stored.bookings.map((row) => {
    const booking = {
      ...row,
      at: row,
      service: row.service_type_id,
      timeZone: row.time_zone,
      scheduledFor: row.scheduled_for,
      durationMinutes: row.duration_minutes,
      offersOpenAt: row.offers_open_at,
      expiresAt: row.expires_at,
      provider: providerOf(row.provider_id),
      reservedWith: providerOf(
        stored.reservations.find(({ booking_id }) => booking_id === row.id)
          ?.provider_id,
      ),
      excluded: row.excluded_provider_ids.map(providerOf),
    };
    return { ...booking, visit: visitOf(booking, row.busy_from) };
  });
  oracle.offers = stored.offers
    .sort((a, b) => a.id - b.id)
    .map((row) => ({
      booking: oracle.bookings.find(({ id }) => id === row.booking_id),
      provider: providerOf(row.provider_id),
      outcome: row.outcome,
      graceKm: row.grace_km,
      madeAt: row.made_at,
      endedAt: row.ended_at,
    }));
  return oracle;
}

/** The open bookings whose offer or reservation is wrong or missing, going by the oracle's reading of the tables. */
export async function neglectedBookings(servers) {
  const oracle = await readOracle(servers);
  return oracle.having(["requested"]).flatMap((booking) => {
    const offer = oracle.offerFor(booking);
    const { id, reservedWith, scheduledFor } = booking;
    const faults = {
      "is with someone who is not free":
        offer && causesToWithdraw(oracle, offer).length > 0,
      waits:
        oracle.wantsOffer(booking) && nextInLine(oracle, booking).length > 0,
      "is reserved with someone who has no room":
        reservedWith && lackOfRoom(oracle, reservedWith, booking).length > 0,
      "is unreserved while there is room":
        scheduledFor &&
        !reservedWith &&
        thoseWithRoom(oracle, booking).length > 0,
    };
    return Object.keys(faults)
      .filter((fault) => faults[fault])
      .map((fault) => `${id} ${fault}`);
  });
}
