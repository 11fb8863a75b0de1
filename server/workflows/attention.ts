import * as z from "zod";
import type { BookingRow } from "@/drizzle/schema";
import type { AttentionItem, RouteReply } from "@/shared/contract";
import { CONCERNS, type Concern } from "@/shared/vocabulary";
import type { Person } from "../accounts/sessions";
import {
  findConcernChanges,
  listNeedingAttention,
  rewindLateness,
  type ConcernChange,
  type NeedsAttention,
} from "../bookings/attention";
import {
  clearConcerns,
  hideConcerns,
  raiseConcern,
} from "../bookings/concerns";
import { readManyDetails } from "../bookings/details";
import { recordEvents } from "../bookings/history";
import { lockUnlocked } from "../bookings/rows";
import { announceStatus, statusAt } from "../bookings/status";
import { cursorParts, readPage, type PageRequest } from "../db/pages";
import type { Tx } from "../db/tx";
import { CLOCK_TOLERANCE } from "../dispatch/clock-set-back";
import { judgeProvidersOfEach } from "../dispatch/judge-providers";
import { lockOwnBooking, presentBooking } from "./booking-view";
import type { Runtime } from "./runtime";
import { searchStateOf } from "./search-state";

const CHANGES_AT_ONCE = 50;

const placeSchema = z.tuple([
  cursorParts.number,
  cursorParts.number,
  cursorParts.id,
]);
type Place = z.infer<typeof placeSchema>;

const placeOf = ({ concerns, jobAt, id }: NeedsAttention): Place => [
  CONCERNS.findIndex((concern) => concerns.includes(concern)),
  jobAt,
  id,
];
const compare = (a: Place, b: Place) =>
  a[0] - b[0] || a[1] - b[1] || a[2].localeCompare(b[2]);

export async function readAttention(
  { db, clock }: Runtime,
  operator: Person,
  request: PageRequest,
): Promise<RouteReply<"GET /operator/attention">> {
  const now = clock.now();
  const listed = (await listNeedingAttention(db, now)).map((row) => ({
    ...row,
    place: placeOf(row),
  }));
  const page = await readPage(
    request,
    placeSchema,
    async (after, limit) =>
      listed
        .filter(({ place }) => !after || compare(place, after) > 0)
        .sort((a, b) => compare(a.place, b.place))
        .slice(0, limit),
    ({ place }) => place,
  );
  const concernsOf = new Map(
    page.items.map(({ id, concerns }) => [id, concerns]),
  );

  const read = await readManyDetails(db, [...concernsOf.keys()]);
  const searching = read.filter(
    ({ booking }) => statusAt(booking, now) === "requested",
  );
  const judgements = await judgeProvidersOfEach(
    db,
    searching.map(({ booking }) => booking.id),
    now,
  );

  const items = read.map((details): AttentionItem => {
    const { booking } = details;
    const judged = judgements.get(booking.id);
    return {
      booking: presentBooking(details, operator, now),
      concerns: concernsOf.get(booking.id) ?? [],
      search: judged && searchStateOf(booking, judged, now),
    };
  });
  return { ...page, items, total: listed.length };
}

export function markDealtWith(
  { transact }: Runtime,
  operator: Person,
  bookingId: string,
  seen: readonly Concern[] = CONCERNS,
): Promise<void> {
  return transact(async (tx) => {
    const { endedAt } = await lockOwnBooking(tx, operator, bookingId);
    const listed = (await listNeedingAttention(tx.db, tx.now())).find(
      ({ id }) => id === bookingId,
    );
    const dealtWith = listed?.concerns.filter((concern) =>
      seen.includes(concern),
    );
    if (!dealtWith?.length) return;
    if (endedAt === null) await hideConcerns(tx, bookingId, dealtWith);
    else await clearConcerns(tx, [bookingId], dealtWith);
    await recordEvents(tx, [{ bookingId, kind: "dealt_with", by: operator }]);
  });
}

async function applyChange(
  tx: Tx,
  booking: BookingRow,
  { bookingId, concern, begun }: ConcernChange,
): Promise<void> {
  if (begun) await raiseConcern(tx, [bookingId], concern);
  else await clearConcerns(tx, [bookingId], [concern]);
  if (concern !== "late") return;

  if (!begun) return tx.withdrawNotices({ bookingId, kinds: ["late"] });
  announceStatus(tx, booking);
  const hasBeenTold = tx.now() < (booking.expectedAt ?? 0);
  if (!hasBeenTold)
    tx.notify({ userId: booking.customerId, kind: "late", bookingId });
}

/** Tells people of the concerns that time has brought or ended, and says whether there were any. */
export async function reviewAttention({
  db,
  clock,
  transact,
}: Runtime): Promise<boolean> {
  await rewindLateness(db, clock.now(), CLOCK_TOLERANCE);
  const noticed = (await findConcernChanges(db, clock.now())).slice(
    0,
    CHANGES_AT_ONCE,
  );
  if (noticed.length === 0) return false;
  return transact(async (tx) => {
    const locked = await lockUnlocked(
      tx,
      noticed.map(({ bookingId }) => bookingId),
    );
    // Again, since a booking may have moved on before it was locked.
    for (const change of await findConcernChanges(tx.db, tx.now())) {
      const booking = locked.find(({ id }) => id === change.bookingId);
      if (booking) await applyChange(tx, booking, change);
    }
    return locked.length > 0;
  });
}
