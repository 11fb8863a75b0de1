export const ROLES = ["customer", "provider", "operator"] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ["en", "es", "fr", "ar", "hi"] as const;
export type Language = (typeof LANGUAGES)[number];

export const PAYMENT_METHODS = ["card", "cash"] as const;
export type PayBy = (typeof PAYMENT_METHODS)[number];

/**
 * `pending`: cash not yet handed over. `authorized`: a card hold stands, or its capture awaits an
 * answer. `released`: the booking ended and nobody was charged. `unpaid`: the capture was refused,
 * or the provider was given no cash.
 */
export const PAYMENT_STATES = [
  "pending",
  "authorized",
  "paid",
  "released",
  "unpaid",
] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** `rescheduled` and `provider_dropped` come with a replacement booking. */
export const CANCEL_CAUSES = [
  "customer",
  "provider",
  "operator",
  "rescheduled",
  "provider_dropped",
  "payment_failed",
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/**
 * By the customer: `rescheduled`, or `late` if the provider was. By the provider: `provider_dropped`.
 * By an operator: `moved` to another time, or `reassigned`. The provider lost approval or was
 * blocked: `provider_withdrawn`. The job fell on a new day off: `provider_off`.
 * A corrected pin left no time for the journey: `provider_too_far`.
 */
export const REPLACEMENT_CAUSES = [
  "rescheduled",
  "late",
  "moved",
  "provider_dropped",
  "provider_withdrawn",
  "provider_off",
  "provider_too_far",
  "reassigned",
] as const;
export type ReplacementCause = (typeof REPLACEMENT_CAUSES)[number];

/** How an unpaid job was paid in the end. */
export const SETTLEMENT_METHODS = [
  "cash",
  "card",
  "transfer",
  "other",
] as const;
export type SettlementMethod = (typeof SETTLEMENT_METHODS)[number];

/** What a booking's history stores. */
export const EVENT_KINDS = [
  "status",
  "offer_made",
  "offer_ended",
  "reserved",
  "reservation_lost",
  "running_late",
  "corrected",
  "payment",
  "rated",
  "dealt_with",
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/**
 * Why an open booking needs an operator, most urgent first.
 * `late`: the provider has not set off, or not arrived, in time.
 * `no_provider`: nobody has taken a job that is near.
 * `provider_held_up`: its provider's current job has run over, and this one is near.
 * `provider_absent`: its provider is offline or silent, and it is near.
 * `dropped`: it lost its provider.
 * `overrunning`: it has been under way for far longer than it should take.
 * `unreserved`: nobody has room for it.
 */
export const OPEN_CONCERNS = [
  "late",
  "no_provider",
  "provider_held_up",
  "provider_absent",
  "dropped",
  "overrunning",
  "unreserved",
] as const;
/** These stay until an operator marks them as dealt with. */
const ENDED_CONCERNS = ["expired", "unpaid", "low_rating"] as const;
export const CONCERNS = [...OPEN_CONCERNS, ...ENDED_CONCERNS] as const;
export type Concern = (typeof CONCERNS)[number];

/** `withdrawn`: the holder went offline or is no longer free. `closed`: the booking was cancelled. */
export const OFFER_OUTCOMES = [
  "accepted",
  "declined",
  "lapsed",
  "withdrawn",
  "closed",
] as const;
export type OfferOutcome = (typeof OFFER_OUTCOMES)[number];

/** `free`: someone nearby could take the job now. `busy`: the address is covered, but nobody is free. */
export const COVERAGES = ["free", "busy", "none"] as const;
export type Coverage = (typeof COVERAGES)[number];
