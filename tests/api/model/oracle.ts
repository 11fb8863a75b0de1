/**
 * The rules once more, by brute force and in memory. It imports none of the product's rules or
 * figures, so that a mistake there cannot agree with itself here.
 */
import { HOUR, MINUTE } from "@/shared/durations";

export const CHAIN = [
  "requested",
  "accepted",
  "en_route",
  "arrived",
  "in_progress",
  "completed",
];
export const STARTED = ["en_route", "arrived", "in_progress"];
export const ASSIGNED = ["accepted", ...STARTED];
export const OPEN = ["requested", ...ASSIGNED];
export const BEFORE_ARRIVAL = ["requested", "accepted", "en_route"];

/** From the chord between the two points, where the server uses the haversine. */
export function distanceKm(a, b) {
  const [from, to] = [a, b].map(({ lat, lng }) => {
    const [up, round] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
    return [
      Math.cos(up) * Math.cos(round),
      Math.cos(up) * Math.sin(round),
      Math.sin(up),
    ];
  });
  return (
    2 * 6371.0088 * Math.asin(Math.hypot(...from.map((x, i) => x - to[i])) / 2)
  );
}

export const isNow = (booking) => booking.scheduledFor === null;

export function spanOf(booking, offeredAt) {
  const start = isNow(booking) ? offeredAt + 30 * MINUTE : booking.scheduledFor;
  return {
    from: start - 30 * MINUTE,
    until: start + booking.durationMinutes * MINUTE,
  };
}

export const overlap = (a, b) => a.from < b.until && b.from < a.until;

export function lateFrom({ status, scheduledFor, acceptedAt }) {
  const grace = { accepted: 0, en_route: HOUR }[status] ?? Infinity;
  return Math.max(scheduledFor ?? 0, (acceptedAt ?? 0) + 15 * MINUTE) + grace;
}

function pauseEnd({ booking, endedAt }) {
  if (isNow(booking)) return endedAt + 2 * MINUTE;
  const half = Math.floor((booking.scheduledFor - endedAt) / 2);
  return endedAt + Math.max(2 * MINUTE, Math.min(30 * MINUTE, half));
}

export class Oracle {
  bookings = [];
  offers = [];
  providers = [];
  customers = [];
  coupons = [];

  constructor(
    public now: number,
    readonly rewardMinor: number,
  ) {}

  having = (statuses) =>
    this.bookings.filter(({ status }) => statuses.includes(status));
  jobsOf = (provider) =>
    this.having(ASSIGNED).filter((job) => job.provider === provider);
  openOffers = () => this.offers.filter(({ outcome }) => !outcome);
  offerFor = (booking) =>
    this.openOffers().find((offer) => offer.booking === booking);
  cardsOf = (provider) =>
    this.openOffers().filter((offer) => offer.provider === provider);
  isLate = (booking) => this.now >= lateFrom(booking);
  askedBefore = (booking, provider) =>
    this.offers.filter(
      (offer) => offer.booking === booking && offer.provider === provider,
    );

  moveTo(now: number) {
    this.now = now;
    for (const offer of this.openOffers())
      if (now >= offer.expiresAt)
        Object.assign(offer, { outcome: "lapsed", endedAt: offer.expiresAt });
    for (const booking of this.having(["requested"]))
      if (now >= booking.expiresAt) this.end(booking, "expired");
  }

  /** The instants at which something changes by itself. */
  deadlines() {
    const live = this.offers.filter(
      ({ booking }) => booking.status === "requested",
    );
    return [
      ...live.map((offer) =>
        offer.outcome ? pauseEnd(offer) : offer.expiresAt,
      ),
      ...this.having(["requested"]).flatMap((booking) => [
        booking.offersOpenAt,
        booking.expiresAt,
      ]),
      ...this.having(ASSIGNED).flatMap((job) => [
        lateFrom(job),
        job.span.until,
        job.scheduledFor - 2 * HOUR,
      ]),
      Math.max(...this.providers.map(({ reportedAt }) => reportedAt)) +
        5 * MINUTE,
    ]
      .filter((at) => at > this.now + 1 && at < Infinity)
      .sort((a, b) => a - b);
  }

  timeFault(scheduledFor) {
    if (scheduledFor === null) return undefined;
    if (scheduledFor - this.now < HOUR) return "schedule_too_soon";
    return scheduledFor - this.now > 720 * HOUR
      ? "schedule_too_far"
      : undefined;
  }

  isFree(provider, booking, offeredAt) {
    return this.jobsOf(provider).every(
      (job) =>
        !overlap(job.span, spanOf(booking, offeredAt)) &&
        !(isNow(booking) && (isNow(job) || STARTED.includes(job.status))),
    );
  }

  /** Every reason why the provider may not be offered the booking now. */
  obstacles(provider, booking) {
    const earlier = this.askedBefore(booking, provider);
    return Object.entries({
      unapproved: !provider.approved,
      offline: !provider.online,
      "another trade": !provider.services.includes(booking.service),
      "too far": distanceKm(provider.at, booking.at) > provider.radiusKm,
      stale: this.now - provider.reportedAt > 5 * MINUTE,
      busy: !this.isFree(provider, booking, this.now),
      "holds a card": this.cardsOf(provider).some(
        (card) => isNow(card.booking) === isNow(booking),
      ),
      excluded: booking.excluded.includes(provider),
      declined: earlier.some(({ outcome }) => outcome === "declined"),
      paused: earlier.some(
        (offer) =>
          ["lapsed", "withdrawn"].includes(offer.outcome) &&
          this.now < pauseEnd(offer),
      ),
    }).flatMap(([reason, applies]) => (applies ? [reason] : []));
  }

  wantsOffer = (booking) =>
    booking.status === "requested" &&
    this.now >= booking.offersOpenAt &&
    !this.offerFor(booking);

  /** Those who may be asked next: one, unless several are equally near. */
  nextInLine(booking) {
    const offerable = this.providers.filter(
      (provider) => this.obstacles(provider, booking).length === 0,
    );
    const untried = offerable.filter(
      (provider) => this.askedBefore(booking, provider).length === 0,
    );
    const pool = untried.length > 0 ? untried : offerable;
    const km = (provider) => distanceKm(provider.at, booking.at);
    return pool.filter((provider) =>
      pool.every((other) => km(provider) <= km(other) + 1e-6),
    );
  }

  open(terms) {
    const { now } = this;
    const booking = {
      excluded: [],
      ...terms,
      status: "requested",
      trail: [],
      createdAt: now,
      offersOpenAt: Math.max(now, (terms.scheduledFor ?? now) - 24 * HOUR),
      expiresAt: terms.scheduledFor ?? now + 10 * MINUTE,
      provider: undefined,
      replacement: undefined,
      cause: undefined,
    };
    this.bookings.push(booking);
    return booking;
  }

  setStatus(booking, status) {
    booking.status = status;
    booking.trail.push(status);
  }

  endOffer(offer, outcome) {
    if (offer) Object.assign(offer, { outcome, endedAt: this.now });
  }

  /** Gives the cards that it took back. */
  withdrawCards(provider) {
    const lost = this.cardsOf(provider).filter(
      (card) =>
        !provider.online ||
        !provider.approved ||
        !this.isFree(provider, card.booking, card.madeAt),
    );
    for (const card of lost) this.endOffer(card, "withdrawn");
    return lost;
  }

  end(booking, status, cause?) {
    this.endOffer(this.offerFor(booking), "closed");
    this.setStatus(booking, status);
    booking.cause = cause;
  }

  replace(booking, id, scheduledFor, cause, excludeProvider) {
    const excluded = [
      ...booking.excluded,
      ...(excludeProvider ? [booking.provider] : []),
    ];
    this.end(booking, "cancelled", cause);
    booking.replacement = this.open({
      ...booking,
      id,
      scheduledFor,
      excluded,
      key: undefined,
    });
    booking.holdId = undefined;
  }

  /** Worked out afresh from the bookings, where the server keeps a running balance. */
  creditOf(customer) {
    const referrals = this.customers.filter(
      (other) =>
        other.referrer === customer &&
        this.having(["completed"]).some((job) => job.customer === other),
    );
    const spent = this.having([...OPEN, "completed"])
      .filter((booking) => booking.customer === customer)
      .reduce((sum, { creditUsedMinor }) => sum + creditUsedMinor, 0);
    return customer.openingCredit + referrals.length * this.rewardMinor - spent;
  }

  usesOf = (coupon) =>
    this.having([...OPEN, "completed"]).filter(
      (booking) => booking.coupon === coupon,
    );

  isUsedUp(coupon, customer) {
    const uses = this.usesOf(coupon);
    return (
      uses.length >= coupon.maxUses ||
      uses.filter((booking) => booking.customer === customer).length >=
        coupon.perUserLimit
    );
  }

  price(customer, { priceMinor }, coupon) {
    const off =
      coupon?.amountOffMinor ??
      Number((BigInt(priceMinor) * BigInt(coupon?.percentOff ?? 0)) / 100n);
    const afterCoupon = Math.max(0, priceMinor - off);
    const creditUsedMinor = Math.min(afterCoupon, this.creditOf(customer));
    return {
      priceMinor,
      creditUsedMinor,
      totalMinor: afterCoupon - creditUsedMinor,
    };
  }
}
