/** What the app caches. A query's key starts with one of these, and the socket's `changed` event names them. */
export const RESOURCES = [
  "installation",
  "emergency",
  "service-types",
  "me",
  "rewards",
  "addresses",
  "payment-cards",
  "prices",
  "slots",
  "bookings",
  "messages",
  "notices",
  "provider-profile",
  "offers",
  "reservations",
  "takings",
  "diary",
  "providers",
  "people",
  "coupons",
  "settings",
] as const;

export type Resource = (typeof RESOURCES)[number];
