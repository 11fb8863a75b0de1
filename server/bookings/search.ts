import { and, eq, gte, lt, not, or, sql, type SQL } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { bookings, callers, users } from "@/drizzle/schema";
import type { ParsedInput } from "@/shared/contract";
import { isOpen, type BookingStatus } from "@/shared/statuses";
import { isLastOfChain, isOverdue, isStoredOpen } from "../db/booking-filters";
import type { Db } from "../db/database";
import type { Page } from "../db/pages";
import { nameContains, phoneContains, typedDigits } from "../db/text-search";
import { pageByTime, type Listed } from "./lists";

type Search = ParsedInput<"GET /operator/bookings">["query"];

/** With more matches than this, a page fills sooner by going back through the latest bookings. */
const FEW_CUSTOMERS = 1000;
const LONGEST_REFERENCE = 9;

function customersMatching(db: Db, q: string) {
  const accounts = (condition: SQL) =>
    db.select({ id: users.id }).from(users).where(condition);
  if (!typedDigits(q))
    return accounts(nameContains(users.name, q)).as("matching");
  return unionAll(
    accounts(phoneContains(users.phone, q)),
    db
      .select({ id: callers.userId })
      .from(callers)
      .where(phoneContains(callers.phone, q)),
  ).as("matching");
}

async function matchesText(db: Db, q: string): Promise<SQL | undefined> {
  const matching = customersMatching(db, q);
  const some = await db
    .select()
    .from(matching)
    .limit(FEW_CUSTOMERS + 1);
  const digits = typedDigits(q);
  return or(
    some.length > FEW_CUSTOMERS
      ? sql`${db
          .select({ found: sql`true` })
          .from(matching)
          .where(eq(matching.id, bookings.customerId))}`
      : sql`${bookings.customerId} = any(${sql.param(some.map(({ id }) => id))})`,
    digits && digits.length <= LONGEST_REFERENCE
      ? eq(bookings.reference, Number(digits))
      : undefined,
  );
}

const hasStatus = (status: BookingStatus, now: number) =>
  and(
    eq(bookings.status, status),
    isOpen(status) ? and(isStoredOpen, not(isOverdue(now))) : undefined,
  );

/** One row for a booking and its replacements, latest first. */
export async function searchBookings(
  db: Db,
  search: Search,
  now: number,
): Promise<Page<Listed>> {
  const { q, from, to, providerId, status } = search;
  const filter = and(
    isLastOfChain,
    q ? await matchesText(db, q) : undefined,
    from ? gte(bookings.jobAt, Date.parse(from)) : undefined,
    to ? lt(bookings.jobAt, Date.parse(to)) : undefined,
    providerId ? eq(bookings.providerId, providerId) : undefined,
    status && hasStatus(status, now),
  );
  return pageByTime(db, filter, "desc", search);
}
