import { and, eq, gte, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import {
  bookings,
  serviceTypes,
  users,
  type BookingRow,
} from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import type { Share } from "@/shared/takings";
import type { SettlementMethod } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { completedIn, paidBy, shareOfJob, type Period } from "./totals";

const BATCH_SIZE = 500;

export type CompletedJob = Pick<
  BookingRow,
  | "id"
  | "reference"
  | "timeZone"
  | "currency"
  | "priceMinor"
  | "discountMinor"
  | "totalMinor"
> &
  Pick<ServiceLabel, "nameByLang"> & {
    completedAt: number;
    share: Share;
    paidBy: SettlementMethod;
    customer: string;
    provider: string | null;
  };

const providers = alias(users, "providers");

/** The next jobs in order of completion. Each batch is a query of its own, so a slow reader holds no connection. */
export function readCompletedJobs(
  db: Db,
  period: Period,
  after?: CompletedJob,
): Promise<CompletedJob[]> {
  const { id, endedAt, reference, timeZone, currency } = bookings;
  const { priceMinor, discountMinor, totalMinor } = bookings;
  return db
    .select({
      id,
      reference,
      timeZone,
      currency,
      priceMinor,
      discountMinor,
      totalMinor,
      completedAt: sql`${endedAt}`.mapWith(Number),
      share: shareOfJob,
      paidBy,
      nameByLang: serviceTypes.nameByLang,
      customer: users.name,
      provider: providers.name,
    })
    .from(bookings)
    .innerJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .innerJoin(users, eq(users.id, bookings.customerId))
    .leftJoin(providers, eq(providers.id, bookings.providerId))
    .where(
      and(
        completedIn(period),
        // The index holds no id, so it needs the bound on the time by itself.
        after && gte(endedAt, after.completedAt),
        after && sql`(${endedAt}, ${id}) > (${after.completedAt}, ${after.id})`,
      ),
    )
    .orderBy(endedAt, id)
    .limit(BATCH_SIZE);
}
