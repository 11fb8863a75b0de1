/** Every failure code, with its HTTP status and English message. The app translates by code. */
export const FAILURES = {
  invalid_request: [400, "The request is not valid."],
  unauthenticated: [401, "Sign in to continue."],
  card_declined: [402, "The card was declined."],
  forbidden: [403, "This account may not do that."],
  account_blocked: [403, "The firm has blocked this account."],
  not_found: [404, "Not found."],
  offer_gone: [409, "This offer has ended."],
  invalid_transition: [
    409,
    "That is not allowed in the booking's current status.",
  ],
  too_early: [409, "The trip can start 2 hours before the scheduled time."],
  slot_taken: [409, "That time is no longer free."],
  provider_busy: [409, "That provider has another job at that time."],
  edit_conflict: [409, "Someone else changed this in the meantime."],
  price_changed: [409, "The price has changed. Check the new total."],
  phone_taken: [409, "That phone number already has an account."],
  active_bookings: [409, "Finish or cancel open bookings first."],
  coupon_taken: [409, "A coupon with that code exists."],
  last_operator: [409, "The last operator cannot be removed."],
  not_blocked: [409, "Block the account before erasing it."],
  too_large: [413, "The request is too large."],
  schedule_too_soon: [422, "A scheduled time must be at least 1 hour ahead."],
  schedule_too_far: [422, "A scheduled time must be at most 30 days ahead."],
  coupon_unknown: [422, "Coupon: unknown code."],
  coupon_not_started: [422, "Coupon: not valid yet."],
  coupon_held: [422, "Coupon: already on one of your open bookings."],
  coupon_expired: [422, "Coupon: expired."],
  coupon_used_up: [422, "Coupon: used up."],
  coupon_minimum_not_met: [422, "Coupon: minimum not met."],
  referral_unknown: [422, "That referral code is unknown."],
  service_unavailable: [422, "This service cannot be booked."],
  cards_unavailable: [422, "Card payments are not available."],
  cash_not_confirmed: [422, "Confirm that the cash was received."],
  too_many_bookings: [
    422,
    "A customer can have 20 open bookings, 3 of them for Now.",
  ],
  phone_doubtful: [
    422,
    "That phone number looks wrong. Check it, or send phoneConfirmed.",
  ],
  wrong_password: [422, "The current password is wrong."],
  rate_limited: [429, "Too many attempts. Try again later."],
  internal: [500, "Something went wrong on the server."],
  unavailable: [503, "The service is unavailable for a moment. Try again."],
} as const;

export type FailureCode = keyof typeof FAILURES;

/** Figures that a client needs to word the failure. */
export type FailureDetails = {
  /** With `coupon_minimum_not_met`. */
  minOrderMinor?: number;
  /** With `coupon_not_started`. */
  validFrom?: string;
};

export type FailureBody = FailureDetails & {
  code: FailureCode;
  message: string;
  field?: string;
};
