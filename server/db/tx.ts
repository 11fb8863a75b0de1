import type { Pool } from "pg";
import type { Logger } from "pino";
import type { ServerEvent } from "@/shared/contract";
import type { Resource } from "@/shared/resources";
import type { Clock } from "../clock";
import { Announcements } from "../events/announcements";
import type { EventBus } from "../events/bus";
import {
  NoticeBatch,
  type NewNotice,
  type NoticeFilter,
} from "../events/notice-batch";
import type { Audience } from "../events/signal";
import { inTransaction, type Db } from "./database";

/**
 * A transaction. What it announces goes out only if it commits.
 *
 * Locks go in this order, and rows of one kind by id: the installation, bookings, users, a coupon,
 * holds, dispatch, provider profiles, then everything else. An update is a lock too.
 * A row that is needed out of turn is taken with NOWAIT or SKIP LOCKED.
 */
export type Tx = {
  db: Db;
  /** Read it after taking locks, since waiting for one may cross a deadline. */
  now(): number;
  announce(userId: string, event: ServerEvent): void;
  announceToOperators(event: ServerEvent): void;
  announceChange(to: Audience, ...resources: Resource[]): void;
  announceRevocation(userId: string): void;
  wakeWorker(): void;
  /** Leaves news that waits until it is seen. It is stored with the transaction. */
  notify(notice: NewNotice): void;
  withdrawNotices(filter: NoticeFilter): void;
};

export type Transact = <Result>(
  work: (tx: Tx) => Promise<Result>,
) => Promise<Result>;

function openTx(
  db: Db,
  clock: Clock,
  said: Announcements,
  notices: NoticeBatch,
): Tx {
  return {
    db,
    now: clock.now,
    announce: (userId, event) =>
      said.add({ kind: "event", to: { userId }, event }),
    announceToOperators: (event) =>
      said.add({ kind: "event", to: "operators", event }),
    announceChange: (to, ...resources) => said.addChange(to, resources),
    announceRevocation: (userId) =>
      said.add({ kind: "tokens_revoked", userId }),
    wakeWorker: () => said.add({ kind: "work_due" }),
    notify: (notice) => notices.leave(notice),
    withdrawNotices: (filter) => notices.withdraw(filter),
  };
}

export function createTransact(
  pool: Pool,
  clock: Clock,
  events: Pick<EventBus, "publish">,
  logger: Logger,
): Transact {
  return async (work) => {
    const { result, said } = await inTransaction(
      pool,
      async (db) => {
        const said = new Announcements();
        const notices = new NoticeBatch();
        const result = await work(openTx(db, clock, said, notices));
        for (const userId of await notices.store(db, clock.now()))
          said.addChange({ userId }, ["notices"]);
        return { result, said };
      },
      logger,
    );
    events.publish(said.all());
    return result;
  };
}
