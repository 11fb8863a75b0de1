import { useQuery } from "@tanstack/react-query";
import { useChosenAddress } from "@/lib/address/chosen-address";
import type { FoundCountry } from "@/lib/data/emergency";
import { earlierAddressesQuery } from "@/lib/data/places";
import { NO_COUNTRY } from "@/lib/stores/last-country";

/** The country of the address that a customer chose or last booked for, from what the device already holds. */
export function useAddressCountry(): FoundCountry | undefined {
  const chosen = useChosenAddress(({ choice }) => choice?.address);
  const earlier = useQuery({ ...earlierAddressesQuery, enabled: false }).data;
  const code = (chosen ?? earlier?.[0])?.countryCode;
  return code && code !== NO_COUNTRY ? { code, source: "address" } : undefined;
}
