import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { OfferOutcome } from "../../shared/vocabulary";
import { bookings } from "./bookings";
import { instant, sequence } from "./columns";
import { providerProfiles } from "./providers";

/**
 * Three ways to say that an offer is open, one for each partial index. Statistics taken at a quiet
 * hour make all three look empty, and a planner that may choose then scans the wrong one whole.
 */
export const openOffer = {
  byBooking: sql`coalesce(outcome, 'open') = 'open'`,
  byProvider: sql`outcome is null`,
  byExpiry: sql`ended_at is null`,
};

export const offers = pgTable(
  "offers",
  {
    id: sequence("id").primaryKey(),
    bookingId: uuid("booking_id").notNull(),
    providerId: uuid("provider_id").notNull(),
    isNow: boolean("is_now").notNull(),
    distanceKm: doublePrecision("distance_km").notNull(),
    madeAt: instant("made_at").notNull(),
    expiresAt: instant("expires_at").notNull(),
    // Set when the offer is made, as though it will lapse; a withdrawal resets it.
    askAgainAt: instant("ask_again_at").notNull(),
    // Both null while the offer is open.
    outcome: text("outcome").$type<OfferOutcome>(),
    endedAt: instant("ended_at"),
  },
  (table) => [
    uniqueIndex("offers_one_per_booking")
      .on(table.bookingId)
      .where(openOffer.byBooking),
    uniqueIndex("offers_one_of_each_kind")
      .on(table.providerId, table.isNow)
      .where(openOffer.byProvider),
    index("offers_to_lapse").on(table.expiresAt).where(openOffer.byExpiry),
    index("offers_of_booking").on(table.bookingId, table.providerId),
  ],
);
export type OfferRow = typeof offers.$inferSelect;

/**
 * Notes to the worker: a provider may have become offerable, or a booking has lost its offer.
 * Leaving a note takes no lock on any booking, which keeps the lock order: booking, then provider.
 */
export const nudges = pgTable(
  "nudges",
  {
    id: sequence("id").primaryKey(),
    providerId: uuid("provider_id"),
    bookingId: uuid("booking_id"),
    dueAt: instant("due_at").notNull(),
    // Set if nothing changed but the provider's position, which was reported at `dueAt`.
    movedKm: doublePrecision("moved_km"),
  },
  (table) => [index("nudges_due").on(table.dueAt)],
);

/**
 * The provider whose time is held for a scheduled booking while it is `requested`. A hand-written
 * migration adds `reservations_apart`, the exclusion constraint on a provider's spans.
 */
export const reservations = pgTable(
  "reservations",
  {
    bookingId: uuid("booking_id")
      .primaryKey()
      .references(() => bookings.id),
    providerId: uuid("provider_id")
      .notNull()
      .references(() => providerProfiles.userId),
    busyFrom: instant("busy_from").notNull(),
    busyUntil: instant("busy_until").notNull(),
    // The rounded pin, so that a diary is read without its bookings.
    lat: doublePrecision("lat").notNull(),
    lng: doublePrecision("lng").notNull(),
  },
  (table) => [
    index("reservations_of_provider").on(table.providerId, table.busyUntil),
  ],
);
