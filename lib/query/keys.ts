export type BookingScope = "upcoming" | "past";

/** Keys that more than one feature, or the socket, needs. Invalidating a prefix covers all under it. */
export const queryKeys = {
  installation: ["installation"],
  emergency: ["emergency"],
  me: ["me"],
  rewards: ["rewards"],
  addresses: ["addresses"],
  serviceTypes: ["service-types"],
  cards: ["cards"],
  offers: ["offers"],
  providerProfile: ["provider-profile"],
  bookingLists: ["booking-lists"],
  bookingList: (scope: BookingScope) => ["booking-lists", scope],
  booking: (id: string) => ["booking", id],
  bookingHistory: (id: string) => ["booking", id, "history"],
  messages: (bookingId: string) => ["messages", bookingId],
} as const;

/** These hold nothing personal, so they outlast a sign-out. */
export function isPublicKey([name]: readonly unknown[]): boolean {
  return name === queryKeys.emergency[0] || name === queryKeys.installation[0];
}
