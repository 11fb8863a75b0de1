import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { devicePlaceQuery } from "@/lib/data/places";
import { deviceRegion } from "@/lib/device/locale";
import { lastCountry, NO_COUNTRY } from "@/lib/stores/last-country";
import { SECOND } from "@/shared/durations";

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
