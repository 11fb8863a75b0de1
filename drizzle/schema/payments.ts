import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant, minorUnits, sequence } from "./columns";

export const cards = pgTable(
  "cards",
  {
    id: uuid("id").primaryKey(),
    position: sequence("position"),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    gatewayToken: text("gateway_token").notNull(),
    brand: text("brand").notNull(),
    last4: text("last4").notNull(),
    // Null for a card saved by release 0.1.0.
    fingerprint: text("fingerprint"),
  },
  (table) => [index("cards_of_user").on(table.userId)],
);

export const cardSetups = pgTable(
  "card_setups",
  {
    id: uuid("id").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index("card_setups_of_user").on(table.userId)],
);

/** intended → held → capturing → captured, or from any of the first three → releasing → released. */
export type HoldState =
  "intended" | "held" | "capturing" | "captured" | "releasing" | "released";

/** The id is also the key that the gateway knows the hold by. */
export const holds = pgTable(
  "holds",
  {
    id: uuid("id").primaryKey(),
    // Copies of one request share an intent through this, and so share one hold.
    purpose: text("purpose"),
    cardId: uuid("card_id").notNull(),
    amountMinor: minorUnits("amount_minor").notNull(),
    currency: text("currency").notNull(),
    state: text("state").$type<HoldState>().notNull(),
    lapsesAt: instant("lapses_at"),
    capturedForId: uuid("captured_for_id"),
    dueAt: instant("due_at"),
  },
  (table) => [
    uniqueIndex("holds_one_intent")
      .on(table.purpose)
      .where(sql`${table.state} = 'intended'`),
    index("holds_due")
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
export type HoldRow = typeof holds.$inferSelect;

/** The local gateway's own books, which a real processor would keep on its side. */
export const localGatewayHolds = pgTable("local_gateway_holds", {
  key: uuid("key").primaryKey(),
  amountMinor: minorUnits("amount_minor").notNull(),
  state: text("state").$type<"held" | "captured" | "released">().notNull(),
  lapsesAt: instant("lapses_at").notNull(),
});
