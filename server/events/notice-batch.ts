import { sql } from "drizzle-orm";
import type { NoticeKind } from "@/shared/contract";
import type { Concern } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { arg, preparedSql } from "../db/prepared";

export type NewNotice = {
  userId: string;
  kind: NoticeKind;
  bookingId?: string;
  concern?: Concern;
};

/** Notices about a booking: everyone's and of every concern, unless one is named. */
export type NoticeFilter = {
  bookingId: string;
  kinds: readonly NoticeKind[];
  userId?: string;
  concern?: Concern;
};

/** A notice overtakes an earlier one of its own kind, and of the kinds beside it here. */
const SUBJECTS: NoticeKind[][] = [
  ["reserved", "reservation_lost", "no_provider_yet"],
  ["approved", "approval_withdrawn"],
];

const overtakenBy = (kind: NoticeKind): NoticeKind[] =>
  SUBJECTS.find((kinds) => kinds.includes(kind)) ?? [kind];

const deleteMatching = preparedSql<{ userId: string }>(sql`
  delete from notices
  using jsonb_to_recordset(${arg("filters")}) as old("bookingId" uuid, kinds text[], "userId" uuid, concern text)
  where booking_id = any(${arg("bookingIds")}) and booking_id = old."bookingId" and kind = any(old.kinds)
    and (old."userId" is null or user_id = old."userId")
    and (old.concern is null or notices.concern = old.concern)
  returning user_id as "userId"`);

/** Callers and deleted accounts have no number of their own, and no app to read a notice in. */
const insertOvertaking = preparedSql<{ userId: string }>(sql`
  with fresh as (
    select * from jsonb_to_recordset(${arg("notices")})
      as fresh("userId" uuid, kind text, "bookingId" uuid, concern text, overtakes text[])
  ), overtaken as (
    delete from notices using fresh
    where (booking_id = any(${arg("bookingIds")}) or (booking_id is null and user_id = any(${arg("userIds")})))
      and user_id = fresh."userId" and booking_id is not distinct from fresh."bookingId"
      and notices.kind = any(fresh.overtakes)
  )
  insert into notices (user_id, kind, booking_id, concern, at)
  select "userId", kind, "bookingId", concern, ${arg("now")} from fresh
  where (select phone from users where id = fresh."userId") is not null
  returning user_id as "userId"`);

/** The notices that a transaction leaves and withdraws. They are stored last, as the lock order asks. */
export class NoticeBatch {
  private fresh: NewNotice[] = [];
  private readonly withdrawn: NoticeFilter[] = [];

  leave(notice: NewNotice): void {
    const { userId, bookingId, kind } = notice;
    this.fresh = this.fresh.filter(
      (earlier) =>
        !(
          earlier.userId === userId &&
          earlier.bookingId === bookingId &&
          overtakenBy(kind).includes(earlier.kind)
        ),
    );
    this.fresh.push(notice);
  }

  withdraw(filter: NoticeFilter): void {
    this.fresh = this.fresh.filter(
      ({ bookingId, kind, userId, concern }) =>
        !(
          bookingId === filter.bookingId &&
          filter.kinds.includes(kind) &&
          userId === (filter.userId ?? userId) &&
          concern === (filter.concern ?? concern)
        ),
    );
    this.withdrawn.push(filter);
  }

  /** Gives the users whose notices changed. The lists of ids keep each statement on an index. */
  async store(db: Db, now: number): Promise<string[]> {
    const { fresh, withdrawn } = this;
    const removed = withdrawn.length
      ? await deleteMatching(db, {
          filters: JSON.stringify(withdrawn),
          bookingIds: withdrawn.map(({ bookingId }) => bookingId),
        })
      : [];
    const added = fresh.length
      ? await insertOvertaking(db, {
          notices: JSON.stringify(
            fresh.map((notice) => ({
              ...notice,
              overtakes: overtakenBy(notice.kind),
            })),
          ),
          bookingIds: fresh.flatMap(({ bookingId }) => bookingId ?? []),
          userIds: fresh.flatMap(({ bookingId, userId }) =>
            bookingId ? [] : userId,
          ),
          now,
        })
      : [];
    return [...removed, ...added].map(({ userId }) => userId);
  }
}
