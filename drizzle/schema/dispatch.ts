import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { OFFER_OUTCOMES, type OfferOutcome } from "../../shared/vocabulary";
import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, literals, sequence } from "./columns";
import { providerProfiles } from "./providers";

export const isOpenOffer = sql`outcome is null`;
export const isLapsedOffer = sql`outcome = 'lapsed'`;

export const offers = pgTable(
  "offers",
  {
    id: sequence("id").primaryKey(),
    bookingId: uuid("booking_id")
      .notNull()
      .references(() => bookings.id),
    providerId: uuid("provider_id")
      .notNull()
      .references(() => users.id),
    isNow: boolean("is_now").notNull(),
    distanceKm: doublePrecision("distance_km").notNull(),
    // How far outside their radius the rounded pin was at their first offer. Rounding alone must not end the asking.
    graceKm: doublePrecision("grace_km").notNull().default(0),
    // The times of the reservations that accepting would leave with nobody.
    strands: jsonb("strands").$type<number[]>().notNull().default([]),
    madeAt: instant("made_at").notNull(),
    expiresAt: instant("expires_at").notNull(),
    // Set when the offer is made, as though it will lapse; a withdrawal brings it forward.
    askAgainAt: instant("ask_again_at").notNull(),
    outcome: text("outcome").$type<OfferOutcome>(),
    endedAt: instant("ended_at"),
  },
  (table) => [
    check(
      "offers_outcome_known",
      sql`${table.outcome} in ${literals(OFFER_OUTCOMES)}`,
    ),
    check(
      "offers_open_until_ended",
      sql`(${isOpenOffer}) = (${table.endedAt} is null)`,
    ),
    // An ended offer has null here, and nulls never collide. So this also finds all of a booking's offers.
    uniqueIndex("offers_one_per_booking").on(
      table.bookingId,
      sql`nullif(${isOpenOffer}, false)`,
    ),
    uniqueIndex("offers_one_of_each_kind")
      .on(table.providerId, table.isNow)
      .where(isOpenOffer),
    index("offers_missed")
      .on(table.providerId, table.madeAt)
      .where(isLapsedOffer),
  ],
);
export type OfferRow = typeof offers.$inferSelect;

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
    index("reservations_of_provider").on(
      table.providerId,
      table.busyUntil,
      table.busyFrom,
    ),
  ],
);

/**
 * Notes to the worker: a provider may have become free, or a booking needs attending to. Leaving
 * one locks no booking, which keeps the lock order.
 */
export const rechecks = pgTable(
  "rechecks",
  {
    id: sequence("id").primaryKey(),
    providerId: uuid("provider_id").references(() => users.id),
    bookingId: uuid("booking_id").references(() => bookings.id),
    // Null waits for the next change to any provider.
    dueAt: instant("due_at"),
    // Where the provider was, if nothing has changed but their position.
    fromLat: doublePrecision("from_lat"),
    fromLng: doublePrecision("from_lng"),
  },
  (table) => [index("rechecks_due").on(table.dueAt, table.id)],
);
