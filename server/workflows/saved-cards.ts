import type { CardEntry, SavedCard } from "@/shared/contract";
import { lockUser } from "../accounts/users";
import { deleteCard, insertCard, openCardSetup } from "../payments/cards";
import { requireCardPayments } from "../payments/gateway";
import type { Runtime } from "./runtime";

export async function beginAddingCard(
  { gateway, transact }: Runtime,
  userId: string,
): Promise<{ id: string }> {
  requireCardPayments(gateway);
  return { id: await transact((tx) => openCardSetup(tx, userId)) };
}

export async function addCard(
  { gateway, transact }: Runtime,
  userId: string,
  setupId: string,
  entry: CardEntry,
): Promise<SavedCard> {
  const { token, brand, last4 } = await gateway.saveCard(entry);
  return transact((tx) =>
    insertCard(tx, setupId, { userId, gatewayToken: token, brand, last4 }),
  );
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
