import { and, count, eq, gte, lt, sql, sum, type SQL } from "drizzle-orm";
import { bookings, users } from "@/drizzle/schema";
import type { RouteReply, Takings } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { NO_TAKINGS, sumTakings, totalOf, type Share } from "@/shared/takings";
import type { SettlementMethod } from "@/shared/vocabulary";
import type { Db } from "../db/database";

/** As the API gives it. It ends just before `to`. */
export type Period = { from: string; to: string };

export const completedIn = ({ from, to }: Period): SQL | undefined =>
  and(
    sql`${bookings.status} = 'completed'`,
    gte(bookings.endedAt, Date.parse(from)),
    lt(bookings.endedAt, Date.parse(to)),
  );

/** A job that was unpaid counts as it was settled. */
export const paidBy = sql<SettlementMethod>`coalesce(${bookings.settledAs}, ${bookings.paymentMethod})`;

export const shareOfJob = sql<Share>`case
  when ${bookings.paymentStatus} = 'unpaid' then 'unpaid'
  when ${paidBy} = 'cash' then 'cash'
  else 'card'
end`;

const subtotal = {
  share: shareOfJob.as("share"),
  jobs: count(),
  minor: sum(bookings.totalMinor).mapWith(Number),
};

const addUp = (
  subtotals: { share: Share; jobs: number; minor: number }[],
): Takings =>
  sumTakings(
    subtotals.map(({ share, jobs, minor }) => ({
      ...NO_TAKINGS,
      jobs,
      [`${share}Minor`]: minor,
    })),
  );

export async function readOwnTakings(
  db: Db,
  providerId: string,
  period: Period,
): Promise<Takings> {
  return addUp(
    await db
      .select(subtotal)
      .from(bookings)
      .where(and(completedIn(period), eq(bookings.providerId, providerId)))
      .groupBy(subtotal.share),
  );
}

async function namesOf(db: Db, ids: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(ids)})`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** One pass sums both by provider and by day, so the two always add up alike. */
export async function readFirmTakings(
  db: Db,
  { dayStarts = [], ...period }: Period & { dayStarts?: string[] },
): Promise<RouteReply<"GET /operator/takings">> {
  const starts = dayStarts.map(Date.parse).sort((a, b) => a - b);
  const day = sql<
    number | null
  >`width_bucket(${bookings.endedAt}, ${sql.param(starts)}::bigint[]) - 1`.as(
    "day_index",
  );
  const rows = await db
    .select({ providerId: bookings.providerId, day, ...subtotal })
    .from(bookings)
    .where(completedIn(period))
    .groupBy(
      subtotal.share,
      sql`grouping sets (${bookings.providerId}, ${day})`,
    );

  const groups = new Map<string | number | null, typeof rows>();
  for (const row of rows) {
    const key = row.providerId ?? row.day;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  const providerIds = [...new Set(rows.flatMap((row) => row.providerId ?? []))];
  const names = await namesOf(db, providerIds);
  const items = providerIds.sort().map((providerId) => ({
    providerId,
    name: names.get(providerId) ?? "",
    ...addUp(groups.get(providerId) ?? []),
  }));
  return {
    items: items.sort((a, b) => totalOf(b) - totalOf(a)),
    days: starts.map((from, index) => ({
      from: toIso(from),
      ...addUp(groups.get(index) ?? []),
    })),
  };
}
