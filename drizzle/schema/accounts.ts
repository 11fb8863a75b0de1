import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Language, Role } from "../../shared/vocabulary";
import { instant, minorUnits } from "./columns";

/** How often each code was used. */
export type CouponUses = Record<string, number>;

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
    blockedAt: instant("blocked_at"),
    // What this phone number used up under an earlier account.
    earlierCouponUses: jsonb("earlier_coupon_uses")
      .$type<CouponUses>()
      .notNull()
      .default({}),
    referredEarlier: boolean("referred_earlier").notNull().default(false),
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
    // To the hour. Null for a token from before use was recorded.
    lastUsedAt: instant("last_used_at"),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    keyHash: text("key_hash").notNull(),
    requestHash: text("request_hash").notNull(),
    reply: jsonb("reply"),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] })],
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
