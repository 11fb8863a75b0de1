import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query/client";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type { CardEntry, SavedCard } from "@/shared/contract";

const SAVED_CARDS_KEY = ["payment-cards"];

const fetchSavedCards = async (): Promise<SavedCard[]> =>
  (await api("GET /payments/methods")).items;

/** Newest first. They stay listed after a gateway is taken away, so that they can be deleted. */
export function useSavedCards({ enabled = true } = {}): UseQueryResult<
  SavedCard[]
> {
  return useQuery({
    queryKey: SAVED_CARDS_KEY,
    queryFn: fetchSavedCards,
    enabled,
  });
}

/** Safe to repeat: the server gives a card that it already has, rather than a second. */
const saveCard = defineWrite({
  send: async (body: CardEntry, client) =>
    client("POST /payments/setup/:id", {
      params: await client("POST /payments/setup"),
      body,
    }),
  changes: ["payment-cards"],
  onDone: (saved) =>
    queryClient.setQueryData<SavedCard[]>(SAVED_CARDS_KEY, (known = []) =>
      known.some(({ id }) => id === saved.id) ? known : [saved, ...known],
    ),
});

const deleteCard = defineWrite({
  send: async (id: string, client) => {
    await client("DELETE /payments/methods/:id", { params: { id } });
  },
  landed: async (id) =>
    (await fetchSavedCards()).some((saved) => saved.id === id)
      ? false
      : undefined,
  changes: ["payment-cards"],
});

/** Forgotten with its sheet, since a mutation holds what was typed. */
export const useSaveCard = (): WriteState<CardEntry, SavedCard> =>
  useWrite(saveCard, { gcTime: 0 });

export const useDeleteCard = (): WriteState<string, void> =>
  useWrite(deleteCard);
