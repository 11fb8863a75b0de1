import { sql } from "drizzle-orm";
import type { BookingEventRow } from "@/drizzle/schema";
import type { PaymentState, Role } from "@/shared/vocabulary";
import { arg, preparedSql } from "../db/prepared";
import type { Tx } from "../db/tx";

export type Actor = { id: string | null; role: Role | "system" };
export const SYSTEM: Actor = { id: null, role: "system" };

/** It happened now and by the system, unless it says otherwise. */
export type NewEvent = Pick<BookingEventRow, "bookingId" | "kind"> &
  Partial<Omit<BookingEventRow, "id" | "byRole" | "byUserId">> & { by?: Actor };

const insertEvents = preparedSql(sql`
  insert into booking_events (booking_id, at, kind, by_role, by_user_id, provider_id, status, cancel_cause,
    replacement_cause, reason, outcome, distance_km, expected_at, payment_status, paid_by)
  select * from json_to_recordset(${arg("events")}) as event(
    "bookingId" uuid, at bigint, kind text, "byRole" text, "byUserId" uuid, "providerId" uuid, status text, "cancelCause" text,
    "replacementCause" text, reason text, outcome text, "distanceKm" float8, "expectedAt" bigint, "paymentStatus" text, "paidBy" text)`);

export async function recordEvents(tx: Tx, events: NewEvent[]): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ by = SYSTEM, at = tx.now(), ...event }) => ({
    ...event,
    at,
    byRole: by.role,
    byUserId: by.id,
  }));
  await insertEvents(tx.db, { events: JSON.stringify(rows) });
}

export const paymentEvent = (
  bookingId: string,
  paymentStatus: PaymentState,
): NewEvent => ({ bookingId, kind: "payment", paymentStatus });
