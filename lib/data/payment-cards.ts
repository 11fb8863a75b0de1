import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { queryKeys } from "@/lib/query/keys";
import type { SavedCard } from "@/shared/contract";

/** Newest first. A server without a card gateway has none. */
export function useCards(): UseQueryResult<SavedCard[]> {
  return useQuery({
    queryKey: queryKeys.cards,
    queryFn: async () => {
      try {
        return (await api("GET /payments/methods")).items;
      } catch (error) {
        if (failureCode(error) === "cards_unavailable") return [];
        throw error;
      }
    },
  });
}
