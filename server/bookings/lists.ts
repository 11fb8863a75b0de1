import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";
import * as z from "zod";
import { bookings } from "@/drizzle/schema";
import type { Address } from "@/shared/contract";
import type { Role } from "@/shared/vocabulary";
import { isAssigned, isLastOfChain, isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import {
  cursorParts,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";
import { addressColumns, presentAddress } from "./address";

export type Listed = { id: string; time: number };
export type Scope = "upcoming" | "past" | undefined;

const RECENT_ADDRESSES = 5;
const SEARCHED_FOR_ADDRESSES = 100;

const whenEnded = sql`case when ${bookings.status} in ('requested', 'expired') then ${bookings.expiresAt} else ${bookings.endedAt} end`;

export function pageByTime(
  db: Db,
  filter: SQL | undefined,
  order: "asc" | "desc",
  request: PageRequest,
  time: SQL = sql`${bookings.jobAt}`,
): Promise<Page<Listed>> {
  const { id } = bookings;
  const [direction, beyond] = [
    sql.raw(order),
    sql.raw(order === "asc" ? ">" : "<"),
  ];
  return readPage(
    request,
    z.tuple([cursorParts.number, cursorParts.id]),
    (after, limit) =>
      db
        .select({ id, time: sql`${time}`.mapWith(Number) })
        .from(bookings)
        .where(
          and(
            filter,
            after && sql`(${time}, ${id}) ${beyond} (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(sql`${time} ${direction}, ${id} ${direction}`)
        .limit(limit),
    (row): [number, string] => [row.time, row.id],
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
    asProvider ? undefined : isLastOfChain,
    scope && (scope === "upcoming" ? open : not(open)),
  );
  const page = await pageByTime(
    db,
    filter,
    scope === "upcoming" ? "asc" : "desc",
    request,
    scope === "past" ? whenEnded : undefined,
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

/** Each as it stands on the booking last made there, newest first. */
export async function recentAddresses(
  db: Db,
  customerId: string,
): Promise<Address[]> {
  const recent = db
    .select({
      ...addressColumns,
      id: bookings.id,
      createdAt: bookings.createdAt,
    })
    .from(bookings)
    .where(and(eq(bookings.customerId, customerId), isLastOfChain))
    .orderBy(desc(bookings.jobAt))
    .limit(SEARCHED_FOR_ADDRESSES)
    .as("recent");
  const newestOfEachLabel = await db
    .selectDistinctOn([recent.addressLabel])
    .from(recent)
    .orderBy(recent.addressLabel, desc(recent.createdAt), desc(recent.id));
  return newestOfEachLabel
    .sort((a, b) => b.createdAt - a.createdAt || b.id.localeCompare(a.id))
    .slice(0, RECENT_ADDRESSES)
    .map(presentAddress);
}
