import { queryOptions, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { useDrafts } from "@/lib/booking/drafts";
import { findPosition } from "@/lib/device/location";
import { askPermission } from "@/lib/device/permissions";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import { placeOfDevice } from "@/lib/stores/last-country";
import type { Address } from "@/shared/contract";
import { greatCircleKm } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";
import { permissionQuery, usePermission } from "@/hooks/use-permission";

/** A fix this close to an earlier address is that address, with its street and door. */
const SAME_PLACE_KM = 0.04;

export type JobAddress = {
  address?: Address;
  source: "chosen" | "detected" | "earlier";
  detected?: Address;
  earlier: Address[];
  locating: boolean;
  denied: boolean;
  locateAgain: () => Promise<unknown>;
};

const detection = (allowed: boolean) =>
  queryOptions({
    queryKey: ["detected-address", allowed],
    staleTime: MINUTE,
    queryFn: async ({ client, queryKey }): Promise<Address | null> => {
      if (!allowed) await askPermission("location");
      const fix = await findPosition();
      if (!fix) return null;
      // A fix wobbles, and each new pin would reload the open form.
      const known = client.getQueryData<Address | null>(queryKey);
      if (known && greatCircleKm(known, fix) < SAME_PLACE_KM) return known;
      return placeOfDevice(fix);
    },
  });

export const earlierAddressesQuery = queryOptions({
  ...KEPT_OFFLINE,
  queryKey: queryKeys.addresses,
  queryFn: async () => (await api("GET /me/addresses")).items,
});

/** Never asks for the permission: that waits until there is a screen behind the question. */
export async function detectIfAllowed(): Promise<void> {
  const permission = await queryClient.query(permissionQuery("location"));
  if (permission === "granted") await queryClient.query(detection(true));
}

/** Where the next booking is for: what the customer chose, else where the phone is, else the last address used. */
export function useJobAddress(): JobAddress {
  const permission = usePermission("location");
  const denied = permission === "denied";
  const chosen = useDrafts(({ address }) => address);
  const typing = useDrafts(({ street }) => street !== "");
  const position = useQuery({
    ...detection(permission === "granted"),
    enabled: permission !== undefined && !denied,
  });
  const earlier = useQuery(earlierAddressesQuery).data ?? [];

  const fix = (!denied && position.data) || undefined;
  const detected =
    fix &&
    (earlier.find((place) => greatCircleKm(place, fix) < SAME_PLACE_KM) ?? fix);
  const locating = !denied && position.isPending;
  const assumed = detected ?? (locating ? undefined : earlier[0]);
  const assumedSource = detected ? "detected" : "earlier";

  return {
    address: chosen ?? (typing ? undefined : assumed),
    source: chosen ? "chosen" : assumedSource,
    detected,
    earlier,
    locating,
    denied,
    locateAgain: position.refetch,
  };
}
