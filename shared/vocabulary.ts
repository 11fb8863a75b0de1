export const ROLES = ["customer", "provider", "operator"] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ["en", "es", "fr", "ar", "hi"] as const;
export type Language = (typeof LANGUAGES)[number];

export const PAYMENT_METHODS = ["card", "cash"] as const;
export type PayBy = (typeof PAYMENT_METHODS)[number];

/**
 * `pending`: cash not yet handed over. `authorized`: a card hold stands, or its capture awaits an
 * answer. `released`: the booking ended and nobody was charged. `unpaid`: the capture was refused.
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
