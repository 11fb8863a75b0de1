import type { CardEntry, SavedCard } from "@/shared/contract";
import { lockUser } from "../accounts/users";
import { Failure } from "../failure";
import {
  deleteCard,
  keepCard,
  openCardSetup,
  requireCardSetup,
} from "../payments/cards";
import { askGateway, requireCardPayments } from "../payments/gateway";
import type { Runtime } from "./runtime";

export async function beginAddingCard(
  { gateway, transact }: Runtime,
  userId: string,
): Promise<{ id: string }> {
  requireCardPayments(gateway);
  return { id: await transact((tx) => openCardSetup(tx, userId)) };
}

export async function addCard(
  { db, clock, gateway, logger, transact }: Runtime,
  userId: string,
  setupId: string,
  entry: CardEntry,
): Promise<SavedCard> {
  requireCardPayments(gateway);
  await requireCardSetup(db, setupId, userId, clock.now());
  const entered = await askGateway(() => gateway.saveCard(entry)).catch(
    (error: unknown) => {
      if (error instanceof Failure) throw error;
      // Without the error, which may quote the card's number.
      logger.warn("The card gateway did not save a card");
      throw new Failure("unavailable");
    },
  );
  return transact(async (tx) => {
    // So that a card cannot outlive the deletion that it raced.
    await lockUser(tx, userId);
    return keepCard(tx, setupId, userId, entered);
  });
}

export function removeCard(
  { transact }: Runtime,
  userId: string,
  cardId: string,
): Promise<void> {
  return transact(async (tx) => {
    await lockUser(tx, userId);
    await deleteCard(tx, userId, cardId);
  });
}
