import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { api } from "@/lib/api";
import { deviceRegion } from "@/lib/device/locale";
import { findPosition } from "@/lib/device/location";
import { KEPT_OFFLINE } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import {
  lastCountry,
  NO_COUNTRY,
  placeOfDevice,
} from "@/lib/stores/last-country";
import type { EmergencyContact } from "@/shared/contract";

/** Every country's contacts. */
export function useEmergencyContacts(): UseQueryResult<EmergencyContact[]> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: queryKeys.emergency,
    queryFn: async () => (await api("GET /emergency")).items,
    refetchOnWindowFocus: false,
  });
}

/** Mounted at the root, so that the numbers are on the device before anyone needs them. */
export function KeepEmergencyContacts(): null {
  useEmergencyContacts();
  return null;
}

export type FoundCountry = {
  code: string;
  source: "here" | "last" | "region" | "chosen";
};

/** Never asks for the location permission: a question has no place in an emergency. */
async function countryHere(): Promise<string | undefined> {
  const fix = await findPosition();
  if (!fix) return undefined;
  const { countryCode } = await placeOfDevice(fix);
  return countryCode === NO_COUNTRY ? undefined : countryCode;
}

/** The best answer so far: what the device remembers comes at once, and its position replaces that. Null when nothing is known. */
export function useDeviceCountry(): FoundCountry | null | undefined {
  const [found, setFound] = useState<FoundCountry | null>();
  useEffect(() => {
    void (async () => {
      const last = await lastCountry();
      const code = last ?? deviceRegion();
      setFound(code ? { code, source: last ? "last" : "region" } : null);
      const here = await countryHere().catch(() => undefined);
      if (here) setFound({ code: here, source: "here" });
    })();
  }, []);
  return found;
}
