import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { deviceRegion } from "@/lib/device/locale";
import type { Address, RouteReply } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { HOUR } from "@/shared/durations";

const pinOf = ({ lat, lng }: Point): Point => ({ lat, lng });

export function useTownAt(
  pin: Point | undefined,
): UseQueryResult<RouteReply<"GET /geo/reverse">> {
  const query = pin && pinOf(pin);
  return useQuery({
    queryKey: ["town-at", query],
    queryFn: query ? () => api("GET /geo/reverse", { query }) : skipToken,
    staleTime: Infinity,
  });
}

export function useTownSearch(typed: string): UseQueryResult<Address[]> {
  const q = Array.from(typed.trim()).slice(0, 100).join("");
  return useQuery({
    queryKey: ["towns", q],
    queryFn: async ({ signal }) =>
      q
        ? (
            await api("GET /geo/towns", {
              query: { q, country: deviceRegion() },
              signal,
            })
          ).items
        : [],
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

/** Never another pin's zone, not even while loading: a time must not be read in the wrong one. */
export function useZoneAt(
  pin: Point | undefined,
): UseQueryResult<RouteReply<"GET /schedule">> {
  const query = pin && pinOf(pin);
  return useQuery({
    queryKey: ["zone-at", query],
    queryFn: query ? () => api("GET /schedule", { query }) : skipToken,
    refetchInterval: HOUR,
  });
}
