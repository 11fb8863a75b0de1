import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import type { HeldTime } from "@/shared/contract";

/** The signed-in provider's reservations, of which they see only the times. */
export const useHeldTimes = (): UseQueryResult<HeldTime[]> =>
  useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["reservations"],
    queryFn: async () => (await api("GET /provider/reservations")).items,
  });
