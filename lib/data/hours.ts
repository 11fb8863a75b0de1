import type { Hours } from "@/shared/contract";
import type { Offsets } from "@/shared/wall-clock";

export type HoursOwner = "firm" | { providerId: string };
/** A week, and the dates on which it does not apply. */
export type Timetable = { hours: Hours; dates: string[] };
export type AffectedTime = { at: string; offsets: Offsets };

// PENDING: POST /hours/preview
export const fetchAffectedTimes = async (
  _owner: HoursOwner,
  _changes: Partial<Timetable>,
): Promise<AffectedTime[]> => [];
