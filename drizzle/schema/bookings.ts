import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import {
  ASSIGNED_STATUSES,
  STARTED_STATUSES,
  type BookingStatus,
} from "../../shared/statuses";
import type {
  CancelCause,
  PayBy,
  PaymentState,
  Role,
} from "../../shared/vocabulary";
import { users } from "./accounts";
import { instant, literals, minorUnits, sequence } from "./columns";

/** A hand-written migration adds `bookings_jobs_apart`, the exclusion constraint on a provider's spans. */
export const bookings = pgTable(
  "bookings",
  {
    id: uuid("id").primaryKey(),
    providerId: uuid("provider_id").references(() => users.id),
    // No foreign keys on Confirm's path: it has just read these rows, and they are never deleted.
    customerId: uuid("customer_id").notNull(),
    serviceTypeId: uuid("service_type_id").notNull(),
    idempotencyKey: text("idempotency_key"),
    status: text("status").$type<BookingStatus>().notNull(),

    // Deleting the customer empties the label and zeroes the pin.
    lat: doublePrecision("lat").notNull(),
    lng: doublePrecision("lng").notNull(),
    addressLabel: text("address_label").notNull(),
    countryCode: text("country_code").notNull(),
    timeZone: text("time_zone").notNull(),
    note: text("note").notNull(),

    scheduledFor: instant("scheduled_for"),
    // The scheduled time, or when a Now booking was made. Lists are ordered by it.
    jobAt: instant("job_at").notNull(),
    durationMinutes: integer("duration_minutes").notNull(),
    // Until a Now booking is accepted, only the length of this span counts.
    busyFrom: instant("busy_from").notNull(),
    busyUntil: instant("busy_until").notNull(),
    createdAt: instant("created_at").notNull(),
    offersOpenAt: instant("offers_open_at").notNull(),
    expiresAt: instant("expires_at").notNull(),
    acceptedAt: instant("accepted_at"),
    endedAt: instant("ended_at"),

    // When the worker must next look at it. Too early is harmless.
    dueAt: instant("due_at"),
    // The last search found nobody.
    waiting: boolean("waiting").notNull(),
    excludedProviderIds: uuid("excluded_provider_ids").array().notNull(),
    replacesId: uuid("replaces_id"),
    replacedById: uuid("replaced_by_id"),
    cancelCause: text("cancel_cause").$type<CancelCause>(),
    cancelReason: text("cancel_reason"),

    currency: text("currency").notNull(),
    priceMinor: minorUnits("price_minor").notNull(),
    discountMinor: minorUnits("discount_minor").notNull(),
    creditUsedMinor: minorUnits("credit_used_minor").notNull(),
    totalMinor: minorUnits("total_minor").notNull(),
    couponCode: text("coupon_code"),
    paymentMethod: text("payment_method").$type<PayBy>().notNull(),
    paymentStatus: text("payment_status").$type<PaymentState>().notNull(),
    cardId: uuid("card_id"),
    holdId: uuid("hold_id"),
    // The hold would lapse too soon, so no offer goes out until it is renewed.
    needsFreshHold: boolean("needs_fresh_hold").notNull(),
  },
  (table) => [
    uniqueIndex("bookings_confirmation")
      .on(table.customerId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    uniqueIndex("bookings_one_started_job")
      .on(table.providerId)
      .where(sql`${table.status} in ${literals(STARTED_STATUSES)}`),
    index("bookings_of_customer").on(table.customerId, table.jobAt, table.id),
    index("bookings_of_provider")
      .on(table.providerId, table.jobAt, table.id)
      .where(sql`${table.providerId} is not null`),
    // Not by status, or the planner could scan it whole for a provider's jobs.
    index("bookings_open")
      .on(table.customerId)
      .where(sql`${table.endedAt} is null`),
    index("bookings_assigned")
      .on(table.providerId)
      .where(sql`${table.status} in ${literals(ASSIGNED_STATUSES)}`),
    index("bookings_due")
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
    index("bookings_waiting")
      .on(table.serviceTypeId, table.lat, table.lng)
      .where(sql`${table.waiting}`),
    index("bookings_coupon_uses")
      .on(table.couponCode, table.status, table.customerId)
      .where(sql`${table.couponCode} is not null`),
    index("bookings_to_renew")
      .on(table.offersOpenAt)
      .where(sql`${table.needsFreshHold}`),
    index("bookings_unpaid")
      .on(table.jobAt, table.id)
      .where(sql`${table.paymentStatus} = 'unpaid'`),
  ],
);
export type BookingRow = typeof bookings.$inferSelect;

/** Every status after `requested`. With the booking's own row and its offers, this is its history. */
export const statusChanges = pgTable(
  "status_changes",
  {
    id: sequence("id").primaryKey(),
    bookingId: uuid("booking_id")
      .notNull()
      .references(() => bookings.id),
    status: text("status").$type<BookingStatus>().notNull(),
    at: instant("at").notNull(),
    byRole: text("by_role").$type<Role | "system">().notNull(),
    byUserId: uuid("by_user_id"),
  },
  (table) => [index("status_changes_of_booking").on(table.bookingId)],
);

/** The latest ping of each trip under way. */
export const tripPositions = pgTable("trip_positions", {
  bookingId: uuid("booking_id")
    .primaryKey()
    .references(() => bookings.id),
  lat: doublePrecision("lat").notNull(),
  lng: doublePrecision("lng").notNull(),
  at: instant("at").notNull(),
});

export const messages = pgTable(
  "messages",
  {
    id: uuid("id").primaryKey(),
    position: sequence("position"),
    bookingId: uuid("booking_id")
      .notNull()
      .references(() => bookings.id),
    senderId: uuid("sender_id")
      .notNull()
      .references(() => users.id),
    clientId: text("client_id"),
    text: text("text").notNull(),
    sentAt: instant("sent_at").notNull(),
  },
  (table) => [
    index("messages_thread").on(table.bookingId, table.position),
    uniqueIndex("messages_sent_once").on(
      table.bookingId,
      table.senderId,
      table.clientId,
    ),
  ],
);

export const ratings = pgTable("ratings", {
  bookingId: uuid("booking_id")
    .primaryKey()
    .references(() => bookings.id),
  stars: integer("stars").notNull(),
  comment: text("comment"),
});
