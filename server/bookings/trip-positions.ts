import { sql } from "drizzle-orm";
import type { Point } from "@/shared/distance";
import type { Db } from "../db/database";
import { arg, preparedSql } from "../db/prepared";

/** The share lock keeps a ping from outliving the trip that it raced. */
const upsertPing = preparedSql<{
  status: string;
  customerId: string;
  stored: boolean;
}>(sql`
  with job as (
    select id, status, customer_id from bookings
    where id = ${arg("bookingId")} and provider_id = ${arg("providerId")}
    for share
  ), stored as (
    insert into trip_positions (booking_id, lat, lng, at)
    select id, ${arg("lat")}, ${arg("lng")}, ${arg("at")} from job where status = 'en_route'
    on conflict (booking_id) do update set lat = excluded.lat, lng = excluded.lng, at = excluded.at
    where trip_positions.at <= excluded.at or trip_positions.at > ${arg("now")}
    returning booking_id
  )
  select status, customer_id as "customerId", exists (select from stored) as stored from job`);

type Ping = Point & { bookingId: string; providerId: string; at: number };

/** Gives nothing unless the booking is the provider's. A ping older than the last one is not stored. */
export async function storePing(
  db: Db,
  ping: Ping,
  now: number,
): Promise<
  { status: string; customerId: string; stored: boolean } | undefined
> {
  return (await upsertPing(db, { ...ping, now }))[0];
}
