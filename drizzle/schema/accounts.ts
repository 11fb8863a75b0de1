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
import type { AccountActionKind } from "../../shared/contract/people";
import type { Language, Role } from "../../shared/vocabulary";
import { instant, minorUnits, sequence } from "./columns";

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
    index("users_newest").on(table.createdAt, table.id),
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

/** What operators did to accounts. */
export const accountActions = pgTable(
  "account_actions",
  {
    id: sequence("id").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    kind: text("kind").$type<AccountActionKind>().notNull(),
    // Null for the server's command line.
    byUserId: uuid("by_user_id").references(() => users.id),
    at: instant("at").notNull(),
  },
  (table) => [index("account_actions_of_user").on(table.userId, table.id)],
);

/** What a phone number had used up when its account was deleted or took another. */
export const formerNumbers = pgTable("former_numbers", {
  phoneHash: text("phone_hash").primaryKey(),
  couponUses: jsonb("coupon_uses").$type<CouponUses>().notNull(),
  referred: boolean("referred").notNull(),
  // Null once that account is deleted.
  leftBy: uuid("left_by").references(() => users.id),
  leftAt: instant("left_at").notNull(),
});

/** One row at most. */
export const phoneHashKey = pgTable(
  "phone_hash_key",
  {
    id: boolean("id").primaryKey().default(true),
    key: text("key").notNull(),
  },
  (table) => [check("phone_hash_key_one_row", sql`${table.id}`)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id),
    keyHash: text("key_hash").notNull(),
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
