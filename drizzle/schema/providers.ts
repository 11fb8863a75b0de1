import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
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
    // Rises whenever the row is locked, so that a search can tell that what it read is out of date.
    version: integer("version").notNull().default(0),
  },
  (table) => [
    index("provider_profiles_listing").on(
      table.approved,
      table.position.desc().nullsFirst(),
    ),
  ],
);
export type ProviderRow = typeof providerProfiles.$inferSelect;

const report = () => ({
  lat: doublePrecision("lat").notNull(),
  lng: doublePrecision("lng").notNull(),
  reportedAt: instant("reported_at").notNull(),
});

/** Apart from the profile, so that a position report takes no lock that an offer waits for. */
export const providerPositions = pgTable("provider_positions", {
  providerId: uuid("provider_id")
    .primaryKey()
    .references(() => users.id),
  ...report(),
});
export type PositionRow = typeof providerPositions.$inferSelect;

/** A copy of the position for each service on the profile, so that a search reads only those who offer its own. */
export const serviceSpots = pgTable(
  "service_spots",
  {
    providerId: uuid("provider_id")
      .notNull()
      .references(() => providerPositions.providerId, { onDelete: "cascade" }),
    serviceTypeId: uuid("service_type_id").notNull(),
    // A strip of latitude. Within one, the index is ordered by longitude, so a box costs only what is in it.
    band: integer("band").notNull(),
    ...report(),
  },
  (table) => [
    primaryKey({ columns: [table.providerId, table.serviceTypeId] }),
    index("service_spots_box").on(table.serviceTypeId, table.band, table.lng),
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
