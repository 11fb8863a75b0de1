import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Language, Role } from "../../shared/vocabulary";
import { instant, minorUnits } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid("id").primaryKey(),
    role: text("role").$type<Role>().notNull(),
    name: text("name").notNull(),
    // Null once the account is deleted.
    phone: text("phone").unique(),
    passwordHash: text("password_hash"),
    referralCode: text("referral_code").unique(),
    language: text("language").$type<Language>().notNull(),
    referredBy: uuid("referred_by"),
    rewardBalanceMinor: minorUnits("reward_balance_minor").notNull().default(0),
    createdAt: instant("created_at").notNull(),
    deletionRequestedAt: instant("deletion_requested_at"),
  },
  (table) => [
    check("users_balance_not_negative", sql`${table.rewardBalanceMinor} >= 0`),
    index("users_operators")
      .on(table.id)
      .where(sql`${table.role} = 'operator'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const referrals = pgTable(
  "referrals",
  {
    refereeId: uuid("referee_id")
      .primaryKey()
      .references(() => users.id),
    referrerId: uuid("referrer_id")
      .notNull()
      .references(() => users.id),
    status: text("status").$type<"pending" | "rewarded">().notNull(),
    rewardMinor: minorUnits("reward_minor").notNull().default(0),
    rewardedAt: instant("rewarded_at"),
  },
  (table) => [
    index("referrals_referrer").on(table.referrerId, table.rewardedAt),
  ],
);

/** The columns, and their order, are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expire: instant("expire"),
});
