import { sql } from "drizzle-orm";
import {
  boolean,
  check,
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
  BOOKING_STATUSES,
  OPEN_STATUSES,
  STARTED_STATUSES,
  type BookingStatus,
} from "../../shared/statuses";
import {
  PAYMENT_METHODS,
  PAYMENT_STATES,
  type CancelCause,
  type PayBy,
  type PaymentState,
  type ReplacementCause,
  type SettlementMethod,
} from "../../shared/vocabulary";
import { users } from "./accounts";
import { instant, literals, minorUnits, sequence } from "./columns";
import { serviceTypes } from "./firm";
import { holds } from "./payments";

/** A hand-written migration adds `bookings_jobs_apart`, the exclusion constraint on a provider's spans. */
export const bookings = pgTable(
  "bookings",
  {
    id: uuid("id").primaryKey(),
    providerId: uuid("provider_id").references(() => users.id),
    customerId: uuid("customer_id")
      .notNull()
      .references(() => users.id),
    serviceTypeId: uuid("service_type_id")
      .notNull()
      .references(() => serviceTypes.id),
    // Shared by a booking and all its replacements.
    reference: integer("reference").generatedByDefaultAsIdentity({
      startWith: 100_001,
    }),
    idempotencyKey: text("idempotency_key"),
    status: text("status").$type<BookingStatus>().notNull(),

    // Deleting the customer empties the label and zeroes the pin.
    lat: doublePrecision("lat").notNull(),
    lng: doublePrecision("lng").notNull(),
    addressLabel: text("address_label").notNull(),
    countryCode: text("country_code").notNull(),
    approximate: boolean("approximate").notNull().default(false),
    directions: text("directions"),
    onSiteName: text("on_site_name"),
    onSitePhone: text("on_site_phone"),
    // Where the pin was at Confirm, once a correction has moved it.
    confirmedLat: doublePrecision("confirmed_lat"),
    confirmedLng: doublePrecision("confirmed_lng"),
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
    dueAtDoor: instant("due_at_door"),
    // From when it is late if it stays in its status.
    lateAt: instant("late_at"),
    expectedAt: instant("expected_at"),
    arrivedAt: instant("arrived_at"),
    endedAt: instant("ended_at"),

    // When the search must next attend to it. Too early is harmless.
    dueAt: instant("due_at"),
    // The last search found nobody.
    waiting: boolean("waiting").notNull(),
    warnedOfNoProvider: boolean("warned_of_no_provider")
      .notNull()
      .default(false),
    excludedProviderIds: uuid("excluded_provider_ids").array().notNull(),
    replacesId: uuid("replaces_id"),
    replacedById: uuid("replaced_by_id"),
    replacementCause: text("replacement_cause").$type<ReplacementCause>(),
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
    // Copied, since the receipt outlives the saved card.
    cardBrand: text("card_brand"),
    cardLast4: text("card_last4"),
    settledAs: text("settled_as").$type<SettlementMethod>(),
    holdId: uuid("hold_id").references(() => holds.id),
    // The hold would lapse too soon, so no offer goes out until it is renewed.
    needsFreshHold: boolean("needs_fresh_hold").notNull(),
  },
  (table) => [
    check(
      "bookings_status_known",
      sql`${table.status} in ${literals(BOOKING_STATUSES)}`,
    ),
    check(
      "bookings_open_until_ended",
      sql`(${table.endedAt} is null) = (${table.status} in ${literals(OPEN_STATUSES)})`,
    ),
    check(
      "bookings_provider_once_accepted",
      sql`${table.status} = 'cancelled' or (${table.providerId} is null) = (${table.status} in ('requested', 'expired'))`,
    ),
    check(
      "bookings_payment_known",
      sql`${table.paymentMethod} in ${literals(PAYMENT_METHODS)} and ${table.paymentStatus} in ${literals(PAYMENT_STATES)}`,
    ),
    check(
      "bookings_total_adds_up",
      sql`${table.totalMinor} = ${table.priceMinor} - ${table.discountMinor} and ${table.totalMinor} >= 0 and ${table.creditUsedMinor} between 0 and ${table.discountMinor}`,
    ),
    uniqueIndex("bookings_confirmation")
      .on(table.idempotencyKey, table.customerId)
      .where(sql`${table.idempotencyKey} is not null`),
    uniqueIndex("bookings_one_started_job")
      .on(table.providerId)
      .where(sql`${table.status} in ${literals(STARTED_STATUSES)}`),
    index("bookings_reference").on(table.reference),
    index("bookings_by_time").on(table.jobAt, table.id),
    // It holds all that takings sum.
    index("bookings_completed")
      .on(
        table.endedAt,
        table.providerId,
        table.paymentMethod,
        table.paymentStatus,
        table.settledAs,
        table.totalMinor,
      )
      .where(sql`${table.status} = 'completed'`),
    index("bookings_not_done")
      .on(table.status, table.jobAt, table.id)
      .where(sql`${table.status} in ('cancelled', 'expired')`),
    index("bookings_of_customer").on(table.customerId, table.jobAt, table.id),
    index("bookings_of_provider")
      .on(table.providerId, table.jobAt, table.id)
      .where(sql`${table.providerId} is not null`),
    // Not by status, or the planner could scan it whole for a provider's jobs.
    index("bookings_open")
      .on(table.customerId)
      .where(sql`${table.endedAt} is null`),
    // The second condition keeps it to queries that name a time. Otherwise statistics from a
    // quiet hour have the planner scan it whole for one customer's open bookings.
    index("bookings_open_by_time")
      .on(table.jobAt, table.id)
      .where(sql`${table.endedAt} is null and ${table.jobAt} is not null`),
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

/**
 * People who book by phone. Their `users` row has a name and no number, so an account with the
 * same number, which nobody has verified, shares nothing with it.
 */
export const callers = pgTable("callers", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id),
  // Null once the caller is erased.
  phone: text("phone").unique(),
});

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
    read: boolean("read").notNull().default(false),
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
