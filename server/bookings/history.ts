import { eq } from "drizzle-orm";
import {
  offers,
  statusChanges,
  users,
  type BookingRow,
} from "@/drizzle/schema";
import type { HistoryEntry } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Role } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { statusAt } from "./status";

const person = { id: users.id, name: users.name };

async function offerEntries(
  db: Db,
  bookingId: string,
  now: number,
): Promise<HistoryEntry[]> {
  const rows = await db
    .select({ offer: offers, person })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.providerId))
    .where(eq(offers.bookingId, bookingId))
    .orderBy(offers.id);
  return rows.flatMap(({ offer, person }): HistoryEntry[] => {
    const made: HistoryEntry = {
      kind: "offer_made",
      at: toIso(offer.madeAt),
      by: "system",
      person,
      distanceKm: offer.distanceKm,
    };
    const outcome =
      offer.outcome ?? (offer.expiresAt <= now ? "lapsed" : undefined);
    if (!outcome) return [made];
    const by =
      outcome === "accepted" || outcome === "declined" ? "provider" : "system";
    return [
      made,
      {
        kind: "offer_ended",
        at: toIso(offer.endedAt ?? offer.expiresAt),
        outcome,
        by,
        person,
      },
    ];
  });
}

async function statusEntries(
  db: Db,
  booking: BookingRow,
  now: number,
): Promise<HistoryEntry[]> {
  if (statusAt(booking, now) !== booking.status)
    return [
      {
        kind: "status",
        status: "expired",
        at: toIso(booking.expiresAt),
        by: "system",
      },
    ];
  const rows = await db
    .select({ change: statusChanges, person })
    .from(statusChanges)
    .leftJoin(users, eq(users.id, statusChanges.byUserId))
    .where(eq(statusChanges.bookingId, booking.id))
    .orderBy(statusChanges.id);
  return rows.map(({ change, person }) => ({
    kind: "status",
    status: change.status,
    at: toIso(change.status === "expired" ? booking.expiresAt : change.at),
    by: change.byRole,
    person: person ?? undefined,
  }));
}

/** Offers all come between `requested` and the next status, so the parts need no sorting. */
export async function readHistory(
  db: Db,
  booking: BookingRow,
  viewerRole: Role,
  now: number,
): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [
    {
      kind: "status",
      status: "requested",
      at: toIso(booking.createdAt),
      by: booking.replacesId ? "system" : "customer",
    },
    ...(viewerRole === "provider"
      ? []
      : await offerEntries(db, booking.id, now)),
    ...(await statusEntries(db, booking, now)),
  ];
  return viewerRole === "operator"
    ? entries
    : entries.map((entry) => ({
        ...entry,
        person: undefined,
        distanceKm: undefined,
      }));
}
