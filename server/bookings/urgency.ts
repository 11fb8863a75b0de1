import { and, gt, lte, sql } from "drizzle-orm";
import * as z from "zod";
import { bookings } from "@/drizzle/schema";
import { AT_RISK_LEAD } from "@/shared/scheduling";
import type { BookingStatus } from "@/shared/statuses";
import { isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import {
  cursorParts,
  readPage,
  type Page,
  type PageRequest,
} from "../db/pages";
import { isLate } from "./status";

const triagedSchema = z.object({
  atRisk: cursorParts.flag,
  jobAt: cursorParts.number,
  id: cursorParts.id,
});
type Triaged = z.infer<typeof triagedSchema>;

const { id, jobAt, status, lateAt } = bookings;

const byUrgency = (a: Triaged, b: Triaged) =>
  Number(b.atRisk) - Number(a.atRisk) ||
  a.jobAt - b.jobAt ||
  a.id.localeCompare(b.id);

export const isAtRisk = (
  job: { status: BookingStatus; late: boolean; jobAt: number },
  now: number,
): boolean =>
  job.late || (job.status === "requested" && job.jobAt - now <= AT_RISK_LEAD);

async function rankNearJobs(
  db: Db,
  after: Triaged | undefined,
  now: number,
): Promise<Triaged[]> {
  const near = await db
    .select({ id, jobAt, status, lateAt })
    .from(bookings)
    .where(and(isOpenAt(now), lte(jobAt, now + AT_RISK_LEAD)));
  return near
    .map((row) => ({
      id: row.id,
      jobAt: row.jobAt,
      atRisk: isAtRisk({ ...row, late: isLate(row, now) }, now),
    }))
    .filter((row) => !after || byUrgency(row, after) > 0)
    .sort(byUrgency);
}

/** Most open bookings are among these, and none of them is at risk yet. */
function listLaterJobs(
  db: Db,
  after: Triaged | undefined,
  now: number,
  limit: number,
): Promise<Triaged[]> {
  return db
    .select({ id, jobAt, atRisk: sql<boolean>`false` })
    .from(bookings)
    .where(
      and(
        isOpenAt(now),
        gt(jobAt, now + AT_RISK_LEAD),
        after?.atRisk === false
          ? sql`(${jobAt}, ${id}) > (${after.jobAt}, ${after.id})`
          : undefined,
      ),
    )
    .orderBy(jobAt, id)
    .limit(limit);
}

/** Those at risk first, then soonest first. */
export function listOpenByUrgency(
  db: Db,
  request: PageRequest,
  now: number,
): Promise<Page<Triaged>> {
  return readPage(
    request,
    triagedSchema,
    async (after, limit) => {
      const near = await rankNearJobs(db, after, now);
      return near.length >= limit
        ? near.slice(0, limit)
        : [
            ...near,
            ...(await listLaterJobs(db, after, now, limit - near.length)),
          ];
    },
    (row) => row,
  );
}
