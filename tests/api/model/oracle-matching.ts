/** The oracle's answers to who may be offered a booking, and who has room for it. */
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import { pauseEnd, STARTED, type Oracle } from "./oracle";
import { clash, distanceKm, isNow, rounded, visitOf } from "./oracle-geometry";
import { allows, timeAllowed } from "./oracle-hours";

const applying = (conditions: Record<string, boolean>) =>
  Object.keys(conditions).filter((name) => conditions[name]);

const siteOf = (oracle: Oracle, provider) =>
  oracle
    .jobsOf(provider)
    .find(({ status }) => ["arrived", "in_progress"].includes(status));

export const placeOf = (oracle: Oracle, provider) =>
  (siteOf(oracle, provider) ?? provider).at;

const isStale = (oracle: Oracle, provider) =>
  !siteOf(oracle, provider) && oracle.now - provider.reportedAt > 5 * MINUTE;

function believedOnSiteUntil(oracle: Oracle, provider) {
  const site = provider.online && siteOf(oracle, provider);
  return site ? site.arrivedAt + site.durationMinutes * MINUTE + 2 * HOUR : 0;
}

const canAnswer = (oracle: Oracle, provider) =>
  provider.online &&
  oracle.now <=
    Math.max(
      provider.reportedAt + 5 * MINUTE,
      believedOnSiteUntil(oracle, provider),
    );

const lastOnline = (oracle: Oracle, provider) =>
  Math.max(
    provider.reportedAt,
    provider.activeAt,
    Math.min(oracle.now, believedOnSiteUntil(oracle, provider)),
  );

const calendarsOf = (oracle: Oracle, provider) => [
  oracle.firm.calendar,
  provider.calendar,
];

const worksFor = (
  oracle: Oracle,
  provider,
  { timeZone },
  from: number,
  until: number,
  least: number,
) =>
  timeAllowed(calendarsOf(oracle, provider), timeZone, from, until, least) >=
  least;

function worksThrough(oracle: Oracle, provider, booking) {
  const { start, end } = visitOf(booking);
  return worksFor(oracle, provider, booking, start, end, end - start);
}

export function kmTo(oracle: Oracle, provider, booking) {
  const isFirst = oracle.askedBefore(booking, provider).length === 0;
  return distanceKm(
    placeOf(oracle, provider),
    isFirst ? booking.at : rounded(booking.at),
  );
}

/** When and at what distance the provider would be offered the booking now. */
export const freshOffer = (oracle: Oracle, provider, booking) => ({
  madeAt: oracle.now,
  km: Math.round(kmTo(oracle, provider, booking) * 10) / 10,
});

export function isFree(
  oracle: Oracle,
  provider,
  booking,
  { madeAt, km } = freshOffer(oracle, provider, booking),
  released?,
) {
  return oracle.jobsOf(provider).every((job) => {
    if (job === released) return true;
    if (isNow(booking) && (isNow(job) || STARTED.includes(job.status)))
      return false;
    if (isNow(booking) && job.visit.end <= madeAt) return true;
    return !clash(job.visit, visitOf(booking, madeAt, km));
  });
}

const unwillingness = (oracle: Oracle, provider, booking) => ({
  unapproved: !provider.approved,
  "another trade": !provider.services.includes(booking.service),
  excluded: booking.excluded.includes(provider),
  declined: oracle
    .askedBefore(booking, provider)
    .some(({ outcome }) => outcome === "declined"),
});

const displacedBy = (oracle: Oracle, provider, booking) =>
  oracle
    .reservationsOf(provider)
    .filter(
      (other) =>
        other !== booking &&
        clash(
          visitOf(other),
          visitOf(
            booking,
            oracle.now,
            freshOffer(oracle, provider, booking).km,
          ),
        ),
    );

/** Every reason why the provider cannot hold the booking's reservation, with `released` out of their diary. */
export function lackOfRoom(oracle: Oracle, provider, booking, released?) {
  const since = Math.max(lastOnline(oracle, provider), booking.offersOpenAt);
  return applying({
    ...unwillingness(oracle, provider, booking),
    "far from base":
      distanceKm(provider.base, rounded(booking.at)) > provider.radiusKm,
    "off duty": !worksThrough(oracle, provider, booking),
    busy: !isFree(oracle, provider, booking, undefined, released),
    "time held": displacedBy(oracle, provider, booking).some(
      (other) => other !== released,
    ),
    "offline too long": worksFor(
      oracle,
      provider,
      booking,
      since,
      oracle.now,
      2 * HOUR,
    ),
  });
}

export function hasRoom(oracle: Oracle, provider, booking, released?) {
  const { now } = oracle;
  const { offersOpenAt, scheduledFor, timeZone } = booking;
  if (lackOfRoom(oracle, provider, booking, released).length > 0) return false;
  const daysOn = calendarsOf(oracle, provider).map(({ dates }) => ({
    hours: null,
    dates,
  }));
  const since = lastOnline(oracle, provider);
  if (
    now - since > 14 * DAY &&
    timeAllowed(daysOn, timeZone, since, now, 15 * DAY) > 14 * DAY
  )
    return false;
  return (
    (offersOpenAt <= now && canAnswer(oracle, provider)) ||
    worksFor(
      oracle,
      provider,
      booking,
      Math.max(now, offersOpenAt),
      scheduledFor - 30 * MINUTE,
      30 * MINUTE,
    )
  );
}

export const thoseWithRoom = (oracle: Oracle, booking, released?) =>
  oracle.providers.filter(
    (one) =>
      one !== booking.reservedWith && hasRoom(oracle, one, booking, released),
  );

/** The reservations that would be left with nobody if the provider took the booking. */
export const strandedBy = (
  oracle: Oracle,
  provider,
  booking,
  { needsOnline },
) =>
  displacedBy(oracle, provider, booking).filter(
    (other) =>
      other.expiresAt > oracle.now &&
      !thoseWithRoom(oracle, other, booking).some(
        (one) => !needsOnline || canAnswer(oracle, one),
      ),
  );

function isOffDuty(oracle: Oracle, provider, booking) {
  if (!booking.reservedWith && booking.handedBackBy !== provider) return false;
  return isNow(booking)
    ? !allows(calendarsOf(oracle, provider), booking.timeZone, oracle.now)
    : !worksThrough(oracle, provider, booking);
}

/** Every reason why the provider may not be offered the booking now. */
export function obstacles(oracle: Oracle, provider, booking) {
  const earlier = oracle.askedBefore(booking, provider);
  const last = earlier.at(-1);
  return applying({
    ...unwillingness(oracle, provider, booking),
    offline: !provider.online,
    "too far":
      kmTo(oracle, provider, booking) - provider.radiusKm >
      (earlier[0]?.graceKm ?? 0),
    stale: isStale(oracle, provider),
    busy: !isFree(oracle, provider, booking),
    "off duty": isOffDuty(oracle, provider, booking),
    "needed for a reservation":
      !isNow(booking) &&
      strandedBy(oracle, provider, booking, { needsOnline: true }).length > 0,
    "holds an offer": oracle
      .offersOf(provider)
      .some((offer) => isNow(offer.booking) === isNow(booking)),
    paused:
      ["lapsed", "withdrawn"].includes(last?.outcome) &&
      (oracle.now < pauseEnd(last) ||
        (!isNow(booking) &&
          !allows(
            calendarsOf(oracle, provider),
            booking.timeZone,
            oracle.now,
          ))),
  });
}

/** Those who may be asked next: one, unless several are equally near. */
export function nextInLine(oracle: Oracle, booking) {
  const offerable = oracle.providers.filter(
    (one) => obstacles(oracle, one, booking).length === 0,
  );
  const untried = offerable.filter(
    (one) => oracle.askedBefore(booking, one).length === 0,
  );
  const pool = untried.length > 0 ? untried : offerable;
  const km = (provider) => kmTo(oracle, provider, booking);
  return pool.filter((provider) =>
    pool.every((other) => km(provider) <= km(other) + 1e-6),
  );
}

/** Every reason why the holder of an open offer may not accept it. */
export const causesToWithdraw = (
  oracle: Oracle,
  { provider, booking, madeAt, km },
) =>
  applying({
    "offline or unapproved": !provider.online || !provider.approved,
    "no longer free": !isFree(oracle, provider, booking, { madeAt, km }),
    "off duty": isOffDuty(oracle, provider, booking),
    "needed for a reservation":
      !isNow(booking) &&
      strandedBy(oracle, provider, booking, { needsOnline: false }).length > 0,
  });

export const missedBy = (oracle: Oracle, provider) =>
  oracle
    .having(["requested"])
    .filter(
      (booking) =>
        oracle
          .askedBefore(booking, provider)
          .some(({ outcome }) => outcome === "lapsed") &&
        oracle.offerFor(booking)?.provider !== provider &&
        obstacles(oracle, provider, booking).every((one) =>
          ["paused", "holds an offer"].includes(one),
        ),
    );
