import {
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { BookingStatus } from "../../shared/statuses";
import type {
  CancelCause,
  EventKind,
  OfferOutcome,
  PaymentState,
  ReplacementCause,
  Role,
  SettlementMethod,
} from "../../shared/vocabulary";
import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, sequence } from "./columns";

/** Everything that happened to a booking, written by the transaction that caused it. */
export const bookingEvents = pgTable(
  "booking_events",
  {
    id: sequence("id").primaryKey(),
    bookingId: uuid("booking_id")
      .notNull()
      .references(() => bookings.id),
    at: instant("at").notNull(),
    kind: text("kind").$type<EventKind>().notNull(),
    byRole: text("by_role").$type<Role | "system">().notNull(),
    byUserId: uuid("by_user_id").references(() => users.id),
    providerId: uuid("provider_id").references(() => users.id),

    // Each kind fills only those that it has.
    status: text("status").$type<BookingStatus>(),
    cancelCause: text("cancel_cause").$type<CancelCause>(),
    replacementCause: text("replacement_cause").$type<ReplacementCause>(),
    reason: text("reason"),
    outcome: text("outcome").$type<OfferOutcome>(),
    distanceKm: doublePrecision("distance_km"),
    expectedAt: instant("expected_at"),
    paymentStatus: text("payment_status").$type<PaymentState>(),
    paidBy: text("paid_by").$type<SettlementMethod>(),
  },
  (table) => [index("booking_events_of_booking").on(table.bookingId)],
);
export type BookingEventRow = typeof bookingEvents.$inferSelect;
