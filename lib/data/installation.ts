import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import type { RouteReply } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

export function useInstallation(): UseQueryResult<
  RouteReply<"GET /installation">
> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["installation"],
    queryFn: () => api("GET /installation"),
    staleTime: MINUTE,
  });
}

/** The firm's name and phone, as far as it has given them. */
export function useFirm(): RouteReply<"GET /installation">["firm"] {
  return useInstallation().data?.firm ?? {};
}
