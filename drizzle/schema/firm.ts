import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Hours } from "../../shared/contract/hours";
import type { Language } from "../../shared/vocabulary";
import { instant, minorUnits, sequence } from "./columns";

/** One row. */
export const settings = pgTable(
  "settings",
  {
    id: boolean("id").primaryKey().default(true),
    referralRewardMinor: minorUnits("referral_reward_minor")
      .notNull()
      .default(0),
    name: text("name"),
    phone: text("phone"),
    currency: text("currency"),
    openingHours: jsonb("opening_hours").$type<Hours>(),
    closedDates: jsonb("closed_dates").$type<string[]>().notNull().default([]),
    hoursAnswered: boolean("hours_answered").notNull().default(false),
  },
  (table) => [check("settings_one_row", sql`${table.id}`)],
);

export const serviceTypes = pgTable("service_types", {
  id: uuid("id").primaryKey(),
  position: sequence("position"),
  nameByLang: jsonb("name_by_lang")
    .$type<Partial<Record<Language, string>>>()
    .notNull(),
  icon: text("icon").notNull(),
  basePriceMinor: minorUnits("base_price_minor").notNull(),
  /** Always the firm's. It is kept beside the price, so that one read gives both. */
  currency: text("currency").notNull(),
  durationMinutes: integer("duration_minutes").notNull(),
  active: boolean("active").notNull(),
});

export const coupons = pgTable("coupons", {
  code: text("code").primaryKey(),
  percentOff: integer("percent_off"),
  amountOffMinor: minorUnits("amount_off_minor"),
  maxUses: integer("max_uses").notNull(),
  usedCount: integer("used_count").notNull().default(0),
  perUserLimit: integer("per_user_limit").notNull(),
  validFrom: instant("valid_from").notNull(),
  validTo: instant("valid_to").notNull(),
  minOrderMinor: minorUnits("min_order_minor").notNull(),
});
export type CouponRow = typeof coupons.$inferSelect;

export const emergencyContacts = pgTable(
  "emergency_contacts",
  {
    countryCode: text("country_code").notNull(),
    order: integer("position").notNull(),
    label: text("label").notNull(),
    number: text("number").notNull(),
  },
  (table) => [primaryKey({ columns: [table.countryCode, table.order] })],
);
