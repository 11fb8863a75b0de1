import { and, between, desc, eq, lt, ne, or, sql } from "drizzle-orm";
import { bookings, reservations, serviceTypes, users } from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import type { DiaryEntry } from "@/shared/contract";
import { DAY, MINUTE, optionalIso, toIso } from "@/shared/durations";
import type { Span } from "@/shared/hours";
import { isBeforeArrival, STARTED_STATUSES } from "@/shared/statuses";
import { isOpenAt, isReserved } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, prepared, preparedSql } from "../db/prepared";
import { serviceLabel } from "./details";
import { isLate, statusAt } from "./status";

const LONGEST_JOB = DAY;
const SHORTEST_SHOWN = 15 * MINUTE;
const BOOKINGS_THAT_TELL_THE_ZONE = 25;

const { id, reference, status, serviceTypeId, jobAt, endedAt } = bookings;

const selectAround = prepared((db) =>
  db
    .select({
      id,
      reference,
      status,
      serviceTypeId,
      addressLabel: bookings.addressLabel,
      scheduledFor: bookings.scheduledFor,
      jobAt,
      durationMinutes: bookings.durationMinutes,
      expiresAt: bookings.expiresAt,
      dueAtDoor: bookings.dueAtDoor,
      lateAt: bookings.lateAt,
      expectedAt: bookings.expectedAt,
      arrivedAt: bookings.arrivedAt,
      endedAt,
      providerId: bookings.providerId,
      reservedWithId: reservations.providerId,
      service: serviceLabel,
      customerName: sql<string>`(select name from ${users} where id = ${bookings.customerId})`,
    })
    .from(bookings)
    .innerJoin(serviceTypes, eq(serviceTypes.id, serviceTypeId))
    .leftJoin(reservations, eq(reservations.bookingId, id))
    .where(
      or(
        and(
          between(jobAt, arg("earliest"), arg("until")),
          ne(status, "cancelled"),
          sql`greatest(${bookings.busyUntil}, ${endedAt}) > ${arg("from")}`,
        ),
        and(
          sql`${status} in ${literals(STARTED_STATUSES)}`,
          lt(jobAt, arg("until")),
        ),
      ),
    )
    .orderBy(jobAt, id),
);

type EntryRow = Awaited<ReturnType<typeof selectAround>>[number];

/** From the time at the door. A job on site lasts at least until now, and a completed one until it ended. */
function spanOf(row: EntryRow, now: number): Span {
  const from = row.scheduledFor ?? row.arrivedAt ?? row.dueAtDoor ?? row.jobAt;
  const planned = from + row.durationMinutes * MINUTE;
  if (row.status === "completed")
    return {
      from,
      until: Math.max(row.endedAt ?? planned, from + SHORTEST_SHOWN),
    };
  return {
    from,
    until: STARTED_STATUSES.includes(row.status)
      ? Math.max(planned, now)
      : planned,
  };
}

function presentEntry(
  row: EntryRow,
  { from, until }: Span,
  now: number,
): DiaryEntry {
  const status = statusAt(row, now);
  const reservedWithId = status === "requested" ? row.reservedWithId : null;
  return {
    id: row.id,
    reference: String(row.reference),
    status,
    serviceTypeId: row.serviceTypeId,
    service: row.service,
    from: toIso(from),
    to: toIso(until),
    scheduledFor: optionalIso(row.scheduledFor) ?? null,
    customerName: row.customerName,
    place: row.addressLabel || undefined,
    providerId: row.providerId ?? reservedWithId ?? undefined,
    reserved: reservedWithId !== null,
    late: isLate(row, now),
    expectedAt: isBeforeArrival(status)
      ? optionalIso(row.expectedAt)
      : undefined,
  };
}

/** Every booking that touches the day, unless it was cancelled or replaced. */
export async function listDiaryEntries(
  db: Db,
  day: Span,
  now: number,
): Promise<DiaryEntry[]> {
  const rows = await selectAround(db, {
    ...day,
    earliest: day.from - LONGEST_JOB,
  });
  return rows.flatMap((row) => {
    const span = spanOf(row, now);
    return span.from < day.until && span.until > day.from
      ? presentEntry(row, span, now)
      : [];
  });
}

type DayLoad = { jobs: number; withNobody: number; bookedMinutes: number };

const selectLoads = preparedSql<DayLoad>(sql`
  select load.* from unnest(${arg("froms")}::bigint[], ${arg("untils")}::bigint[]) as day(starts, ends)
  cross join lateral (
    select count(*)::int as jobs,
      count(*) filter (where status = 'requested' and not ${isReserved})::int as "withNobody",
      (coalesce(sum(busy_until - busy_from), 0) / ${MINUTE}::int)::int as "bookedMinutes"
    from bookings
    where job_at >= day.starts and job_at < day.ends and (status = 'completed' or ${isOpenAt(arg("now"))})
  ) load
  order by day.starts`);

/** One for each of the days, which are in order. */
export const loadOfDays = (
  db: Db,
  days: Span[],
  now: number,
): Promise<DayLoad[]> =>
  selectLoads(db, {
    froms: days.map(({ from }) => from),
    untils: days.map(({ until }) => until),
    now,
  });

const selectUsualZone = prepared((db) => {
  const latest = db
    .select({ timeZone: bookings.timeZone })
    .from(bookings)
    .orderBy(desc(reference))
    .limit(BOOKINGS_THAT_TELL_THE_ZONE)
    .as("latest");
  return db
    .select({
      timeZone: sql<
        string | null
      >`mode() within group (order by ${latest.timeZone})`,
    })
    .from(latest);
});

/** The zone of most of the latest bookings. */
export const usualTimeZone = async (db: Db): Promise<string | undefined> =>
  (await selectUsualZone(db))[0]?.timeZone ?? undefined;
