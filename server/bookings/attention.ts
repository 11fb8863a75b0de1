import { sql, type SQL } from "drizzle-orm";
import { literals } from "@/drizzle/schema/columns";
import { PRESENCE_STALE_AFTER } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { AT_RISK_LEAD, TRAVEL_ALLOWANCE } from "@/shared/scheduling";
import { STARTED_STATUSES } from "@/shared/statuses";
import { CONCERNS, type Concern } from "@/shared/vocabulary";
import { isAssigned, isOpenAt, isReserved } from "../db/booking-filters";
import type { Db } from "../db/database";
import { arg, constant, preparedSql } from "../db/prepared";

/* Which bookings need an operator. Some concerns come with time, and are judged whenever asked. */

/** A new booking that is still being offered gets this long before it counts as untaken. */
const FIRST_ANSWERS = 2 * MINUTE;
const SHORTEST_OVERRUN = 30 * MINUTE;
/** A job that is running to time may eat this far into the journey to the next. */
const JOURNEY_SLACK = 15 * MINUTE;

const now = sql`${arg("now")}::bigint`;
const durationOf = (job: "bookings" | "started"): SQL =>
  sql.raw(`${job}.duration_minutes * ${MINUTE}`);

/** Conditions on `bookings`, and on `started`, the job that its provider is on. */
const TIMED: Partial<Record<Concern, SQL>> = {
  late: sql`bookings.late_at <= ${now}`,
  no_provider: sql`bookings.status = 'requested' and (bookings.created_at <= ${now} - ${constant(FIRST_ANSWERS)}
    or (bookings.waiting and not exists (select from offers where booking_id = bookings.id and outcome is null)))`,
  provider_held_up: sql`bookings.status = 'accepted' and started.id is not null
    and bookings.due_at_door - ${constant(TRAVEL_ALLOWANCE)} < greatest(${now},
      coalesce(started.arrived_at, greatest(${now}, started.due_at_door, started.expected_at))
        + ${durationOf("started")} - ${constant(JOURNEY_SLACK)})`,
  provider_absent: sql`bookings.status = 'accepted' and started.id is null
    and greatest(bookings.busy_from, bookings.accepted_at + ${constant(PRESENCE_STALE_AFTER)}) <= ${now}
    and not exists (
      select from provider_profiles join provider_positions on provider_positions.provider_id = user_id
      where user_id = bookings.provider_id and online and reported_at >= ${now} - ${constant(PRESENCE_STALE_AFTER)})`,
  overrunning: sql`${now} >= greatest(bookings.arrived_at, bookings.scheduled_for) + ${durationOf("bookings")}
    + greatest(${constant(SHORTEST_OVERRUN)}, ${durationOf("bookings")} / 2) and bookings.arrived_at is not null`,
};

const timed = sql`
  select bookings.id as booking_id, rule.concern
  from bookings
  left join bookings started on started.provider_id = bookings.provider_id and started.status in ${literals(STARTED_STATUSES)}
  cross join lateral (values ${sql.join(
    Object.entries(TIMED).map(
      ([concern, holds]) => sql`(${literals([concern])}, ${holds})`,
    ),
    sql`, `,
  )}) rule(concern, holds)
  where ${isOpenAt(arg("now"))} and bookings.job_at <= ${now} + ${constant(AT_RISK_LEAD)} and rule.holds`;

const unreserved = sql`
  select id, 'unreserved' from bookings
  where ${isOpenAt(arg("now"))} and status = 'requested' and scheduled_for is not null and not ${isReserved}`;

const selectListed = preparedSql<NeedsAttention>(sql`
  with listed as (
    ${timed}
    union all ${unreserved}
    union all select booking_id, concern from concerns where concern not in ${literals([...Object.keys(TIMED), "unreserved"])}
    except select booking_id, concern from concerns where dealt_with
  )
  select booking_id as id, array_agg(concern) as concerns,
    (select job_at::float8 from bookings where id = booking_id) as "jobAt"
  from listed group by booking_id`);

export type NeedsAttention = { id: string; jobAt: number; concerns: Concern[] };

/** Each booking's concerns come most urgent first. */
export async function listNeedingAttention(
  db: Db,
  at: number,
): Promise<NeedsAttention[]> {
  return (await selectListed(db, { now: at })).map((row) => ({
    ...row,
    concerns: CONCERNS.filter((concern) => row.concerns.includes(concern)),
  }));
}

export type ConcernChange = {
  bookingId: string;
  concern: Concern;
  begun: boolean;
};

const selectChanges = preparedSql<ConcernChange>(sql`
  select booking_id as "bookingId", concern, raised.booking_id is null as begun
  from (${timed}) holding
  full join (select booking_id, concern from concerns where concern in ${literals(Object.keys(TIMED))}) raised
    using (booking_id, concern)
  where holding.booking_id is null or raised.booking_id is null`);

/** The timed concerns that have begun or ended since operators were last told. */
export const findConcernChanges = (
  db: Db,
  at: number,
): Promise<ConcernChange[]> => selectChanges(db, { now: at });

const rewindNowJobs = preparedSql(sql`
  update bookings set accepted_at = ${now}, job_at = least(job_at, ${now}),
    due_at_door = due_at_door - (accepted_at - ${now}),
    late_at = late_at - (accepted_at - ${now}),
    expected_at = expected_at - (accepted_at - ${now})
  where id = any(array(
    select id from bookings
    where ${isAssigned} and scheduled_for is null and late_at is not null and accepted_at > ${arg("after")}
    for no key update skip locked))`);

/** After the clock is set back, a Now job that seems accepted in the future must not take as much longer to be late. */
export async function rewindLateness(
  db: Db,
  at: number,
  tolerance: number,
): Promise<void> {
  await rewindNowJobs(db, { now: at, after: at + tolerance });
}
