import type { BookingRow } from "@/drizzle/schema";
import { HOUR } from "@/shared/durations";
import { ASSIGNED_STATUSES } from "@/shared/statuses";
import type { BookingDetails } from "./details";

const CONTACT_AFTER_COMPLETION = 24 * HOUR;

export const contactEndsAt = ({
  status,
  endedAt,
}: BookingRow): number | null =>
  status === "completed" && endedAt !== null
    ? endedAt + CONTACT_AFTER_COMPLETION
    : null;

/** While this holds, the two sides have each other's phone, and the provider has the address. */
export function areInContact(
  { booking, provider, profile }: BookingDetails,
  now: number,
): boolean {
  if (!profile?.approved || provider?.blockedAt) return false;
  return (
    ASSIGNED_STATUSES.includes(booking.status) ||
    now < (contactEndsAt(booking) ?? 0)
  );
}

/** A chat also needs an account at each end. */
export function isChatOpen(details: BookingDetails, now: number): boolean {
  return (
    areInContact(details, now) &&
    [details.customer, details.provider].every(
      (party) => party?.phone && !party.blockedAt,
    )
  );
}
