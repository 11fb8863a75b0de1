import type { BookingRow } from "@/drizzle/schema";
import type { Role } from "@/shared/vocabulary";
import type { Tx } from "../db/tx";

export async function assignJob(
  _tx: Tx,
  _booking: BookingRow,
  _providerId: string,
  _by: { id: string | null; role: Role | "system" },
): Promise<void> {
  throw new Error("PENDING");
}
