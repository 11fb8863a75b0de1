import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isSamePlace } from "@/lib/address/job-address";
import { api } from "@/lib/api";
import { deviceRegion } from "@/lib/device/locale";
import { findPosition } from "@/lib/device/location";
import { isPoorFix } from "@/lib/device/measured-fix";
import { askPermission } from "@/lib/device/permissions";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { rememberCountry } from "@/lib/stores/last-country";
import type { Address, FoundTown, RouteReply } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";

type NamedPoint = RouteReply<"GET /geo/reverse">;
/** Towns near it, and in its country, are found first. */
export type SearchOrigin = Point & { countryCode?: string };

const pinOf = ({ lat, lng }: Point): Point => ({ lat, lng });

/** To about 1 km, so that moving a pin along the street asks nothing new. */
const coarse = ({ lat, lng }: Point): Point => ({
  lat: Number(lat.toFixed(2)),
  lng: Number(lng.toFixed(2)),
});

/** The names of places change only with a release of the server. */
const UNCHANGING = { staleTime: "static" } as const;

function townAtQuery(pin: Point | undefined) {
  const query = pin && pinOf(pin);
  return queryOptions({
    ...UNCHANGING,
    queryKey: ["places", "town-at", query],
    queryFn: query ? () => api("GET /geo/reverse", { query }) : skipToken,
  });
}

export const useTownAt = (pin: Point | undefined): UseQueryResult<NamedPoint> =>
  useQuery({ ...townAtQuery(pin), placeholderData: keepPreviousData });

export const fetchTownAt = (pin: Point): Promise<NamedPoint> =>
  queryClient.query(townAtQuery(pin));

function townSearchQuery(typed: string, origin: SearchOrigin | undefined) {
  const query = {
    q: Array.from(typed.trim()).slice(0, LIMITS.addressLength).join(""),
    country: origin?.countryCode ?? deviceRegion(),
    ...(origin && coarse(origin)),
  };
  return queryOptions({
    ...UNCHANGING,
    queryKey: ["places", "search", query],
    queryFn: async ({ signal }): Promise<FoundTown[]> =>
      query.q ? (await api("GET /geo/towns", { query, signal })).items : [],
  });
}

export const useTownSearch = (
  typed: string,
  origin: SearchOrigin | undefined,
): UseQueryResult<FoundTown[]> =>
  useQuery({
    ...townSearchQuery(typed, origin),
    placeholderData: keepPreviousData,
  });

export const fetchTowns = (
  typed: string,
  origin: SearchOrigin | undefined,
): Promise<FoundTown[]> => queryClient.query(townSearchQuery(typed, origin));

/** Empty while loading or offline: the map is usable without names. */
export function useNearbyTowns(pin: Point): Address[] {
  const query = coarse(pin);
  const { data } = useQuery({
    ...UNCHANGING,
    queryKey: ["places", "nearby", query],
    queryFn: () => api("GET /geo/nearby", { query }),
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}

/** Names the device's own position, and remembers its country. */
export async function placeOfDevice(fix: Point): Promise<Address> {
  const { label, countryCode } = await fetchTownAt(fix);
  await rememberCountry(countryCode);
  return { ...pinOf(fix), label, countryCode };
}

/** Where the device is, by name, or null without a fix. Unless `allowed`, it asks for the permission first. */
export const devicePlaceQuery = (allowed: boolean, maxAgeMs = MINUTE) =>
  queryOptions<Address | null>({
    queryKey: ["places", "device", allowed],
    staleTime: ({ state }) => (state.data ? maxAgeMs : 0),
    queryFn: async ({ client, queryKey }): Promise<Address | null> => {
      if (!allowed) await askPermission("location");
      const fix = await findPosition(maxAgeMs);
      if (!fix) return null;
      // A fix wobbles, and each new pin would reload the open form.
      const known = client.getQueryData<Address | null>(queryKey);
      const improves = known?.approximate && !isPoorFix(fix);
      if (known && !improves && isSamePlace(known, fix)) return known;
      const place = await placeOfDevice(fix);
      return isPoorFix(fix) ? { ...place, approximate: true } : place;
    },
  });

export function lastDevicePosition(): Point | undefined {
  const place = queryClient.getQueryData(devicePlaceQuery(true).queryKey);
  return place ? pinOf(place) : undefined;
}

export const earlierAddressesQuery = queryOptions({
  ...KEPT_OFFLINE,
  queryKey: ["addresses"],
  queryFn: async () => (await api("GET /me/addresses")).items,
});
