import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { api } from "@/lib/api";
import { deviceRegion } from "@/lib/device/locale";
import { KEPT_OFFLINE } from "@/lib/query/client";
import { lastCountry, NO_COUNTRY } from "@/lib/stores/last-country";
import type { EmergencyContact } from "@/shared/contract";
import { HOUR, SECOND } from "@/shared/durations";
import { devicePlaceQuery } from "./places";

export const emergencyKey = ["emergency"] as const;

/** Every country's contacts. */
export function useEmergencyContacts(): UseQueryResult<EmergencyContact[]> {
  return useQuery({
    ...KEPT_OFFLINE,
    meta: { ...KEPT_OFFLINE.meta, quietOnConnect: true },
    queryKey: emergencyKey,
    queryFn: async () => (await api("GET /emergency")).items,
    // Each start fetches it, and the socket tells of any change since.
    staleTime: HOUR,
    refetchOnWindowFocus: true,
  });
}

/** Mounted at the root, so that the numbers are on the device before anyone needs them. */
export function KeepEmergencyContacts(): null {
  useEmergencyContacts();
  return null;
}

const FOLLOW_INTERVAL = 5 * SECOND;

export type FoundCountry = {
  code: string;
  source: "here" | "last" | "region" | "address" | "chosen";
};

/**
 * The best answer so far: what the device remembers comes at once, and each new fix replaces that. Null when
 * nothing is known. It never asks for the location permission: a question has no place in an emergency.
 */
export function useDeviceCountry({ follow = false } = {}):
  FoundCountry | null | undefined {
  const [remembered, setRemembered] = useState<FoundCountry | null>();
  useEffect(() => {
    void lastCountry().then((last) => {
      const code = last ?? deviceRegion();
      setRemembered(code ? { code, source: last ? "last" : "region" } : null);
    });
  }, []);
  const position = useQuery({
    ...devicePlaceQuery(true, FOLLOW_INTERVAL),
    refetchInterval: follow && FOLLOW_INTERVAL,
  });
  const code = position.data?.countryCode;
  if (!code || code === NO_COUNTRY) return remembered;
  if (remembered && remembered.code !== code)
    setRemembered({ code, source: "last" });
  return { code, source: position.isError ? "last" : "here" };
}
