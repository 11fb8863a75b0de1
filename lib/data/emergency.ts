import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import type { EmergencyContact } from "@/shared/contract";

export const emergencyKey = ["emergency"] as const;

/** Every country's contacts. */
export function useEmergencyContacts(): UseQueryResult<EmergencyContact[]> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: emergencyKey,
    queryFn: async () => (await api("GET /emergency")).items,
    refetchOnWindowFocus: false,
  });
}

/** Mounted at the root, so that the numbers are on the device before anyone needs them. */
export function KeepEmergencyContacts(): null {
  useEmergencyContacts();
  return null;
}
