import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { NoticeKind } from "../../shared/contract/notices";
import type { Concern } from "../../shared/vocabulary";
import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, sequence } from "./columns";

/** News that waits for its reader. A row goes when it is seen or overtaken. */
export const notices = pgTable(
  "notices",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    position: sequence("position"),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    kind: text("kind").$type<NoticeKind>().notNull(),
    bookingId: uuid("booking_id").references(() => bookings.id),
    concern: text("concern").$type<Concern>(),
    at: instant("at").notNull(),
  },
  (table) => [
    index("notices_of_user").on(table.userId, table.position),
    index("notices_of_booking").on(table.bookingId),
  ],
);

/** What operators have been told needs their attention. */
export const concerns = pgTable(
  "concerns",
  {
    bookingId: uuid("booking_id")
      .notNull()
      .references(() => bookings.id),
    concern: text("concern").$type<Concern>().notNull(),
    // Hidden, and kept so that it is not raised again while its cause lasts.
    dealtWith: boolean("dealt_with").notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.concern] })],
);
