import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";

/** To about 1 km, so that moving a pin along the street asks nothing new. */
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** Empty while loading or offline: the map is usable without names. */
export function useNearbyTowns({ lat, lng }: Point): Address[] {
  const query = { lat: coarse(lat), lng: coarse(lng) };
  const { data } = useQuery({
    queryKey: ["nearby-towns", query],
    queryFn: () => api("GET /geo/nearby", { query }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}
