import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Hours } from "../../shared/contract/hours";
import { users } from "./accounts";
import { instant, sequence } from "./columns";

const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const providerProfiles = pgTable(
  "provider_profiles",
  {
    userId: uuid("user_id")
      .primaryKey()
      .references(() => users.id),
    position: sequence("position"),
    photoId: uuid("photo_id"),
    serviceTypeIds: uuid("service_type_ids").array().notNull(),
    radiusKm: integer("radius_km").notNull(),
    approved: boolean("approved").notNull().default(false),
    // Neither approved nor withdrawn is pending.
    withdrawn: boolean("withdrawn").notNull().default(false),
    online: boolean("online").notNull().default(false),
    // When they were approved, went offline or left a job. Their position tells the rest.
    activeAt: instant("active_at").notNull().default(0),
    workingHours: jsonb("working_hours").$type<Hours>(),
    daysOff: jsonb("days_off").$type<string[]>().notNull().default([]),
    baseLat: doublePrecision("base_lat"),
    baseLng: doublePrecision("base_lng"),
    starsTotal: integer("stars_total").notNull().default(0),
    ratingCount: integer("rating_count").notNull().default(0),
  },
  (table) => [
    check(
      "provider_profiles_one_approval",
      sql`not (${table.approved} and ${table.withdrawn})`,
    ),
    index("provider_profiles_listing").on(
      table.withdrawn,
      table.approved,
      table.position.desc().nullsFirst(),
    ),
  ],
);
export type ProviderRow = typeof providerProfiles.$inferSelect;

const point = () => ({
  lat: doublePrecision("lat").notNull(),
  lng: doublePrecision("lng").notNull(),
});

/** Apart from the profile, since it is rewritten every minute. */
export const providerPositions = pgTable("provider_positions", {
  providerId: uuid("provider_id")
    .primaryKey()
    .references(() => users.id),
  ...point(),
  reportedAt: instant("reported_at").notNull(),
});
export type PositionRow = typeof providerPositions.$inferSelect;

/** Offers go by where a provider is, and reservations by their base. */
export type PointKind = "position" | "base";

/** A copy of both points for each service on the profile, so that a search reads only those who offer its own. */
export const servicePoints = pgTable(
  "service_points",
  {
    providerId: uuid("provider_id")
      .notNull()
      .references(() => providerProfiles.userId, { onDelete: "cascade" }),
    kind: text("kind").$type<PointKind>().notNull(),
    serviceTypeId: uuid("service_type_id").notNull(),
    // A strip of latitude. Within one, the index is ordered by longitude, so a box costs only what is in it.
    band: integer("band").notNull(),
    ...point(),
    // 0 while offline. Null for a base and for a provider on site, which do not go stale.
    heardAt: instant("heard_at"),
  },
  (table) => [
    primaryKey({
      columns: [table.providerId, table.kind, table.serviceTypeId],
    }),
    index("service_points_box").on(
      table.serviceTypeId,
      table.kind,
      table.band,
      table.lng,
    ),
  ],
);

export const providerPhotos = pgTable("provider_photos", {
  id: uuid("id").primaryKey(),
  providerId: uuid("provider_id")
    .notNull()
    .unique()
    .references(() => users.id),
  jpeg: bytes("jpeg").notNull(),
});
