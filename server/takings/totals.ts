import { and, count, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import { bookings, users } from "@/drizzle/schema";
import type { RouteReply, Takings } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { NO_TAKINGS, totalOf, type Share } from "@/shared/takings";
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

const sumOf = (share: Share): SQL<number> =>
  sql`coalesce(sum(${bookings.totalMinor}) filter (where ${shareOfJob} = ${share}), 0)`.mapWith(
    Number,
  );

const sums = {
  jobs: count(),
  cashMinor: sumOf("cash"),
  cardMinor: sumOf("card"),
  unpaidMinor: sumOf("unpaid"),
};

type FirmTakings = RouteReply<"GET /operator/takings">;

export async function readOwnTakings(
  db: Db,
  providerId: string,
  period: Period,
): Promise<Takings> {
  const [takings = NO_TAKINGS] = await db
    .select(sums)
    .from(bookings)
    .where(and(completedIn(period), eq(bookings.providerId, providerId)));
  return takings;
}

async function namesOf(db: Db, ids: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(ids)})`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** One pass gives a row for each provider and a row for each day, so the two always add up alike. */
export async function readFirmTakings(
  db: Db,
  { dayStarts = [], ...period }: Period & { dayStarts?: string[] },
): Promise<FirmTakings> {
  const starts = dayStarts.map(Date.parse).sort((a, b) => a - b);
  const rows = await db
    .select({
      providerId: bookings.providerId,
      day: sql<
        number | null
      >`width_bucket(${bookings.endedAt}, ${sql.param(starts)}::bigint[]) - 1`.as(
        "day_index",
      ),
      takings: sums,
    })
    .from(bookings)
    .where(completedIn(period))
    .groupBy(sql`grouping sets ((${bookings.providerId}), (day_index))`);

  const byProvider = rows.flatMap(({ providerId, takings }) =>
    providerId ? { providerId, ...takings } : [],
  );
  const names = await namesOf(
    db,
    byProvider.map(({ providerId }) => providerId),
  );
  return {
    items: byProvider
      .map((item) => ({ ...item, name: names.get(item.providerId) ?? "" }))
      .sort(
        (a, b) =>
          totalOf(b) - totalOf(a) || (a.providerId < b.providerId ? -1 : 1),
      ),
    days: starts.map((from, index) => ({
      from: toIso(from),
      ...(rows.find(({ day }) => day === index)?.takings ?? NO_TAKINGS),
    })),
  };
}
