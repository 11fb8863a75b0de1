import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";
import * as z from "zod";
import { bookings } from "@/drizzle/schema";
import type { Address } from "@/shared/contract";
import { AT_RISK_LEAD, lateAt } from "@/shared/scheduling";
import type { Role } from "@/shared/vocabulary";
import { isAssigned, isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import {
  cursorParts,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";

export type Listed = { id: string; jobAt: number };
export type Scope = "upcoming" | "past" | undefined;

const RECENT_ADDRESSES = 5;
const SEARCHED_FOR_ADDRESSES = 100;

function pageByTime(
  db: Db,
  filter: SQL | undefined,
  order: "asc" | "desc",
  request: PageRequest,
): Promise<Page<Listed>> {
  const { id, jobAt } = bookings;
  const [direction, beyond] = [
    sql.raw(order),
    sql.raw(order === "asc" ? ">" : "<"),
  ];
  return readPage(
    request,
    z.tuple([cursorParts.number, cursorParts.id]),
    (after, limit) =>
      db
        .select({ id, jobAt })
        .from(bookings)
        .where(
          and(
            filter,
            after &&
              sql`(${jobAt}, ${id}) ${beyond} (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(sql`${jobAt} ${direction}, ${id} ${direction}`)
        .limit(limit),
    (row): [number, string] => [row.jobAt, row.id],
  );
}

export async function listOwnBookings(
  db: Db,
  person: { id: string; role: Role },
  scope: Scope,
  request: PageRequest,
  now: number,
): Promise<Page<Listed> & { total?: number }> {
  const asProvider = person.role === "provider";
  const open = asProvider ? isAssigned : isOpenAt(now);
  const filter = and(
    eq(asProvider ? bookings.providerId : bookings.customerId, person.id),
    scope && (scope === "upcoming" ? open : not(open)),
  );
  const page = await pageByTime(
    db,
    filter,
    scope === "upcoming" ? "asc" : "desc",
    request,
  );
  if (request.cursor) return page;
  return {
    ...page,
    total: page.nextCursor
      ? await db.$count(bookings, filter)
      : page.items.length,
  };
}

export const listUnpaid = (
  db: Db,
  request: PageRequest,
): Promise<Page<Listed>> =>
  pageByTime(db, sql`${bookings.paymentStatus} = 'unpaid'`, "desc", request);

type Triaged = Listed & { atRisk: boolean };

const byUrgency = (a: Triaged, b: Triaged) =>
  Number(b.atRisk) - Number(a.atRisk) ||
  a.jobAt - b.jobAt ||
  a.id.localeCompare(b.id);

/** Ranked here rather than in SQL, so that lateness has one definition. Only open bookings are read. */
export function listOpenByUrgency(
  db: Db,
  request: PageRequest,
  now: number,
): Promise<Page<Triaged>> {
  const { id, jobAt, status, scheduledFor, acceptedAt } = bookings;
  return readPage(
    request,
    z.object({
      atRisk: cursorParts.flag,
      jobAt: cursorParts.number,
      id: cursorParts.id,
    }),
    async (after, limit) => {
      const open = await db
        .select({ id, jobAt, status, scheduledFor, acceptedAt })
        .from(bookings)
        .where(isOpenAt(now));
      return open
        .map((row) => {
          const riskFrom =
            row.status === "requested"
              ? row.jobAt - AT_RISK_LEAD
              : lateAt(row.status, row.scheduledFor, row.acceptedAt);
          return {
            id: row.id,
            jobAt: row.jobAt,
            atRisk: now >= (riskFrom ?? Infinity),
          };
        })
        .filter((row) => !after || byUrgency(row, after) > 0)
        .sort(byUrgency)
        .slice(0, limit);
    },
    (row) => row,
  );
}

export async function recentAddresses(
  db: Db,
  customerId: string,
): Promise<Address[]> {
  const recent = db
    .select({
      lat: bookings.lat,
      lng: bookings.lng,
      label: bookings.addressLabel,
      countryCode: bookings.countryCode,
      createdAt: bookings.createdAt,
    })
    .from(bookings)
    .where(eq(bookings.customerId, customerId))
    .orderBy(desc(bookings.jobAt))
    .limit(SEARCHED_FOR_ADDRESSES)
    .as("recent");
  const newestOfEachLabel = await db
    .selectDistinctOn([recent.label])
    .from(recent)
    .orderBy(recent.label, desc(recent.createdAt));
  return newestOfEachLabel
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, RECENT_ADDRESSES)
    .map(({ lat, lng, label, countryCode }) => ({
      lat,
      lng,
      label,
      countryCode,
    }));
}
