/**
 * The rules once more, by brute force and in memory. It imports none of the product's rules or
 * figures, so that a mistake there cannot agree with itself here.
 */
import { HOUR, MINUTE } from "@/shared/durations";
import { isNow, journeyTime } from "./oracle-geometry";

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

export function lateFrom({ status, scheduledFor, acceptedAt, km }) {
  if (status === "accepted")
    return Math.max(scheduledFor ?? 0, acceptedAt + 15 * MINUTE);
  if (status !== "en_route") return Infinity;
  return (
    Math.max(scheduledFor ?? 0, acceptedAt + journeyTime(km)) + 15 * MINUTE
  );
}

export function pauseEnd({ booking, endedAt, blameless }) {
  if (blameless) return endedAt;
  if (isNow(booking)) return endedAt + 2 * MINUTE;
  const half = Math.floor((booking.scheduledFor - endedAt) / 2);
  return endedAt + Math.max(2 * MINUTE, Math.min(2 * HOUR, half));
}

export class Oracle {
  bookings = [];
  offers = [];
  providers = [];
  customers = [];
  coupons = [];
  firm = { calendar: { hours: null, dates: [] } };

  constructor(
    public now: number,
    readonly rewardMinor: number,
  ) {}

  having = (statuses) =>
    this.bookings.filter(({ status }) => statuses.includes(status));
  jobsOf = (provider) =>
    this.having(ASSIGNED).filter((job) => job.provider === provider);
  reservationsOf = (provider) =>
    this.bookings.filter(({ reservedWith }) => reservedWith === provider);
  unreserved = () =>
    this.having(["requested"]).filter(
      (booking) => !isNow(booking) && !booking.reservedWith,
    );
  openOffers = () => this.offers.filter(({ outcome }) => !outcome);
  offerFor = (booking) =>
    this.openOffers().find((offer) => offer.booking === booking);
  offersOf = (provider) =>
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
        booking.reservedWith && booking.offersOpenAt + 2 * HOUR,
        booking.expiresAt,
      ]),
      ...this.having(ASSIGNED).flatMap((job) => [
        lateFrom(job),
        job.visit.end,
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

  wantsOffer = (booking) =>
    booking.status === "requested" &&
    this.now >= booking.offersOpenAt &&
    !this.offerFor(booking);

  /** The booking that these terms would make now. */
  draft(terms) {
    const { now } = this;
    return {
      excluded: [],
      confirmedAt: now,
      ...terms,
      status: "requested",
      trail: [],
      createdAt: now,
      offersOpenAt: Math.max(now, (terms.scheduledFor ?? now) - 24 * HOUR),
      expiresAt: terms.scheduledFor ?? now + 10 * MINUTE,
      provider: undefined,
      reservedWith: undefined,
      handedBackBy: undefined,
      replacement: undefined,
      cause: undefined,
    };
  }

  open(terms) {
    this.bookings.push(this.draft(terms));
    return this.bookings.at(-1);
  }

  setStatus(booking, status) {
    const leavesSite =
      !BEFORE_ARRIVAL.includes(booking.status) && !OPEN.includes(status);
    if (leavesSite && booking.provider.online)
      booking.provider.activeAt = this.now;
    if (status === "arrived") booking.arrivedAt = this.now;
    booking.status = status;
    booking.trail.push(status);
  }

  endOffer(offer, outcome) {
    if (offer) Object.assign(offer, { outcome, endedAt: this.now });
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

  limitFault(customer, scheduledFor) {
    const open = this.having(OPEN).filter(
      (booking) => booking.customer === customer,
    );
    return open.length >= 20 ||
      (scheduledFor === null && open.filter(isNow).length >= 3)
      ? "too_many_bookings"
      : undefined;
  }

  couponFault(coupon, customer) {
    const isOwn = (booking) => booking.customer === customer;
    const exhaust = (uses) =>
      uses.length >= coupon.maxUses ||
      uses.filter(isOwn).length >= coupon.perUserLimit;
    const uses = this.usesOf(coupon);
    if (!exhaust(uses)) return undefined;
    return exhaust(
      uses.filter((one) => !isOwn(one) || one.status === "completed"),
    )
      ? "coupon_used_up"
      : "coupon_held";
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
