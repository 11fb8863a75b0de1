import { and, eq, isNull, lte } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import {
  bookingEvents,
  bookings,
  offers,
  users,
  type BookingRow,
} from "@/drizzle/schema";
import type { HistoryEntry } from "@/shared/contract";
import { optionalIso, toIso } from "@/shared/durations";
import type { Role } from "@/shared/vocabulary";
import { isOverdue } from "../db/booking-filters";
import type { Db } from "../db/database";

type Entry = HistoryEntry & { bookingId: string };

const actors = alias(users, "actors");
const provider = { id: users.id, name: users.name };

const isOffer = ({ kind }: Pick<HistoryEntry, "kind">) =>
  kind === "offer_made" || kind === "offer_ended";

async function storedEntries(db: Db, reference: number): Promise<Entry[]> {
  const rows = await db
    .select({
      event: bookingEvents,
      scheduledFor: bookings.scheduledFor,
      actor: { id: actors.id, name: actors.name },
      provider,
    })
    .from(bookings)
    .innerJoin(bookingEvents, eq(bookingEvents.bookingId, bookings.id))
    .leftJoin(actors, eq(actors.id, bookingEvents.byUserId))
    .leftJoin(users, eq(users.id, bookingEvents.providerId))
    .where(eq(bookings.reference, reference))
    .orderBy(bookingEvents.id);
  return rows.map(({ event, scheduledFor, actor, provider }) => ({
    bookingId: event.bookingId,
    at: toIso(event.at),
    kind: event.kind,
    by: event.byRole,
    status: event.status ?? undefined,
    scheduledFor:
      event.status === "requested"
        ? (optionalIso(scheduledFor) ?? null)
        : undefined,
    cancelCause: event.cancelCause ?? undefined,
    replacementCause: event.replacementCause ?? undefined,
    reason: event.reason ?? undefined,
    outcome: event.outcome ?? undefined,
    expectedAt: optionalIso(event.expectedAt),
    paymentStatus: event.paymentStatus ?? undefined,
    paidBy: event.paidBy ?? undefined,
    person: (isOffer(event) ? provider : actor) ?? undefined,
    provider: provider ?? undefined,
    distanceKm: event.distanceKm ?? undefined,
  }));
}

/** What a deadline has decided, and the worker has yet to store. */
async function overdueEntries(
  db: Db,
  reference: number,
  now: number,
): Promise<Entry[]> {
  const inChain = eq(bookings.reference, reference);
  const lapsed = await db
    .select({
      bookingId: offers.bookingId,
      expiresAt: offers.expiresAt,
      provider,
    })
    .from(bookings)
    .innerJoin(offers, eq(offers.bookingId, bookings.id))
    .innerJoin(users, eq(users.id, offers.providerId))
    .where(and(inChain, isNull(offers.outcome), lte(offers.expiresAt, now)));
  const entries = lapsed.map(({ bookingId, expiresAt, provider }): Entry => ({
    bookingId,
    at: toIso(expiresAt),
    by: "system",
    kind: "offer_ended",
    outcome: "lapsed",
    person: provider,
    provider,
  }));

  const [expired] = await db
    .select()
    .from(bookings)
    .where(and(inChain, isOverdue(now)));
  if (!expired) return entries;
  const ending = {
    bookingId: expired.id,
    at: toIso(expired.expiresAt),
    by: "system",
  } as const;
  entries.push({ ...ending, kind: "status", status: "expired" });
  if (expired.holdId)
    entries.push({ ...ending, kind: "payment", paymentStatus: "released" });
  return entries;
}

/** Each booking's offers become one entry, where the first of them was. */
function sumUpSearches(entries: Entry[]): Entry[] {
  const offerEntries = entries.filter(isOffer);
  const summed = new Set<string>();
  return entries.flatMap((entry): Entry[] => {
    const { bookingId, at } = entry;
    if (!isOffer(entry)) return [entry];
    if (summed.has(bookingId)) return [];
    summed.add(bookingId);
    const asked = offerEntries
      .filter((offer) => offer.bookingId === bookingId)
      .map(({ person }) => person?.id);
    return [
      {
        bookingId,
        at,
        kind: "search",
        by: "system",
        providersAsked: new Set(asked).size,
      },
    ];
  });
}

function shownTo(role: Role, bookingId: string, entries: Entry[]): Entry[] {
  if (role === "operator") return entries;
  const shown =
    role === "provider"
      ? entries.filter(
          (entry) => entry.kind === "status" && entry.bookingId === bookingId,
        )
      : sumUpSearches(entries.filter(({ kind }) => kind !== "dealt_with"));
  return shown.map((entry) => ({
    ...entry,
    person: undefined,
    provider: undefined,
    distanceKm: undefined,
  }));
}

/** One history for a booking, those that it replaced and those that replaced it. */
export async function readHistory(
  db: Db,
  { id, reference }: BookingRow,
  viewerRole: Role,
  now: number,
): Promise<HistoryEntry[]> {
  const entries = [
    ...(await storedEntries(db, reference)),
    ...(await overdueEntries(db, reference, now)),
  ];
  return shownTo(viewerRole, id, entries).map(
    ({ bookingId: _, ...entry }) => entry,
  );
}
