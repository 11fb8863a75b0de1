import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { bookings } from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import { ASSIGNED_STATUSES } from "@/shared/statuses";

type Now = number | Placeholder;

/** Open as stored: the worker may not have reached a deadline yet. */
export const isStoredOpen = sql`${bookings.endedAt} is null`;

export const isAssigned = sql`${bookings.status} in ${literals(ASSIGNED_STATUSES)}`;

/** Expired, whether or not the worker has marked it so. */
export const isOverdue = (now: Now): SQL =>
  sql`(${bookings.status} = 'requested' and ${bookings.expiresAt} <= ${now})`;

export const isOpenAt = (now: Now): SQL =>
  sql`(${isStoredOpen} and not ${isOverdue(now)})`;

export const involves = (userId: string): SQL =>
  sql`(${bookings.customerId} = ${userId} or ${bookings.providerId} = ${userId})`;

/** The one row that stands for a booking and all those that it replaced. */
export const isLastOfChain = sql`${bookings.replacedById} is null`;

export const isReserved = sql<boolean>`exists (select from reservations where booking_id = bookings.id)`;
