import { and, desc, eq, inArray } from "drizzle-orm";
import {
  bookings,
  notices,
  serviceTypes,
  type BookingRow,
} from "@/drizzle/schema";
import type { ServiceLabel } from "@/shared/contract";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";

/* Reading and dismissing notices. A transaction leaves them with `tx.notify`. */

const LISTED_NOTICES = 100;

export type NoticeDetails = {
  notice: typeof notices.$inferSelect;
  booking: BookingRow | null;
  service: ServiceLabel | null;
};

const selectOfUser = prepared((db) =>
  db
    .select({
      notice: notices,
      booking: bookings,
      service: { nameByLang: serviceTypes.nameByLang, icon: serviceTypes.icon },
    })
    .from(notices)
    .leftJoin(bookings, eq(bookings.id, notices.bookingId))
    .leftJoin(serviceTypes, eq(serviceTypes.id, bookings.serviceTypeId))
    .where(eq(notices.userId, arg("userId")))
    .orderBy(desc(notices.position))
    .limit(LISTED_NOTICES),
);

export const listNotices = (db: Db, userId: string): Promise<NoticeDetails[]> =>
  selectOfUser(db, { userId });

export async function dismissNotices(
  tx: Tx,
  userId: string,
  ids: string[],
): Promise<void> {
  // A notice that is locked is being overtaken, and waiting for it could deadlock.
  const theirs = tx.db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.userId, userId), inArray(notices.id, ids)))
    .for("update", { skipLocked: true });
  await tx.db.delete(notices).where(inArray(notices.id, theirs));
  tx.announceChange({ userId }, "notices");
}
