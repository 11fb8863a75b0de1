import { randomUUID } from "node:crypto";
import { and, desc, eq, gt, lte } from "drizzle-orm";
import { bookings, cards, cardSetups } from "@/drizzle/schema";
import type { SavedCard } from "@/shared/contract";
import { HOUR } from "@/shared/durations";
import { isOpenAt } from "../db/booking-filters";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { Failure, found, invalidField } from "../failure";
import type { GatewayCard } from "./gateway";

export type CardRow = typeof cards.$inferSelect;

const SETUP_LIFETIME = HOUR;

export const presentCard = ({ id, brand, last4 }: SavedCard): SavedCard => ({
  id,
  brand,
  last4,
});

export async function openCardSetup(tx: Tx, userId: string): Promise<string> {
  const id = randomUUID();
  await tx.db
    .delete(cardSetups)
    .where(
      and(eq(cardSetups.userId, userId), lte(cardSetups.expiresAt, tx.now())),
    );
  await tx.db
    .insert(cardSetups)
    .values({ id, userId, expiresAt: tx.now() + SETUP_LIFETIME });
  return id;
}

const isOpenSetup = (id: string, userId: string, now: number) =>
  and(
    eq(cardSetups.id, id),
    eq(cardSetups.userId, userId),
    gt(cardSetups.expiresAt, now),
  );

export async function requireCardSetup(
  db: Db,
  setupId: string,
  userId: string,
  now: number,
): Promise<void> {
  if ((await db.$count(cardSetups, isOpenSetup(setupId, userId, now))) === 0)
    throw new Failure("not_found");
}

const isSameCard = (saved: CardRow, entered: GatewayCard): boolean =>
  saved.fingerprint === null
    ? saved.brand === entered.brand && saved.last4 === entered.last4
    : saved.fingerprint === entered.fingerprint;

/** Uses up the sheet session. A card that is saved already keeps its id and takes the new token, which may bring a new expiry. */
export async function keepCard(
  tx: Tx,
  setupId: string,
  userId: string,
  entered: GatewayCard,
): Promise<SavedCard> {
  const [setup] = await tx.db
    .delete(cardSetups)
    .where(isOpenSetup(setupId, userId, tx.now()))
    .returning();
  found(setup);
  const { token: gatewayToken, ...details } = entered;
  const saved = await listCards(tx.db, userId);
  const id = saved.find((row) => isSameCard(row, entered))?.id ?? randomUUID();
  const row = { ...details, gatewayToken, userId, id };
  await tx.db
    .insert(cards)
    .values(row)
    .onConflictDoUpdate({ target: cards.id, set: row });
  return presentCard(row);
}

export function listCards(db: Db, userId: string): Promise<CardRow[]> {
  return db
    .select()
    .from(cards)
    .where(eq(cards.userId, userId))
    .orderBy(desc(cards.position));
}

/** The one named, or else the newest. */
export async function chooseCard(
  db: Db,
  userId: string,
  cardId: string | null | undefined,
): Promise<CardRow> {
  const saved = await listCards(db, userId);
  if (cardId) return found(saved.find(({ id }) => id === cardId));
  if (!saved[0]) throw invalidField("cardId", "add a card first");
  return saved[0];
}

export async function deleteCard(
  tx: Tx,
  userId: string,
  cardId: string,
): Promise<void> {
  await chooseCard(tx.db, userId, cardId);
  const paying = and(
    eq(bookings.customerId, userId),
    eq(bookings.cardId, cardId),
    isOpenAt(tx.now()),
  );
  if ((await tx.db.$count(bookings, paying)) > 0)
    throw new Failure("active_bookings", "This card pays for an open booking.");
  await tx.db.delete(cards).where(eq(cards.id, cardId));
}

export async function eraseCards(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(cards).where(eq(cards.userId, userId));
  await tx.db.delete(cardSetups).where(eq(cardSetups.userId, userId));
}
