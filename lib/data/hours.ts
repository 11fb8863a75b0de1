import { api } from "@/lib/api";
import type { AffectedTime, Hours } from "@/shared/contract";

export type HoursOwner = "firm" | { providerId: string };
/** A week, and the dates on which it does not apply. */
export type Timetable = { hours: Hours; dates: string[] };

/** It changes nothing, though it is a POST. */
export async function fetchAffectedTimes(
  owner: HoursOwner,
  changes: Partial<Timetable>,
): Promise<AffectedTime[]> {
  if (Object.keys(changes).length === 0) return [];
  const body = owner === "firm" ? changes : { ...owner, ...changes };
  return (await api("POST /hours/preview", { body })).items;
}
