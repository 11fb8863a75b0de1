import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import type { RouteReply } from "@/shared/contract";

export const REWARDS_KEY = ["rewards"] as const;

export const useRewards = (): UseQueryResult<RouteReply<"GET /me/rewards">> =>
  useQuery({
    ...KEPT_OFFLINE,
    queryKey: REWARDS_KEY,
    queryFn: () => api("GET /me/rewards"),
  });
