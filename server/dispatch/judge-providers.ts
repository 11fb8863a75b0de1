import type { BookingRow } from "@/drizzle/schema";
import type { UnfitReason } from "@/shared/unfit";
import type { Db } from "../db/database";

export type Judgement = {
  providerId: string;
  distanceKm?: number;
  reason?: UnfitReason;
  assignable: boolean;
  holdsReservation: boolean;
};

// PENDING
export async function judgeProviders(
  _db: Db,
  _booking: BookingRow,
  _now: number,
): Promise<Judgement[]> {
  return [];
}
