// PENDING: thin versions over the old search.
import type { BookingRow } from "@/drizzle/schema";
import type { Tx } from "../db/tx";
import { nudge } from "./nudges";
import { closeOffers, withdrawUntenableOffers } from "./offer-endings";
import { resumeSearch } from "./seek-provider";

export { closeOffers };

export async function bookingOpened(
  tx: Tx,
  booking: BookingRow,
  _options: { onlyIfFree?: boolean | null } = {},
): Promise<boolean> {
  await resumeSearch(tx, booking.id);
  return false;
}

export async function bookingsEnded(
  tx: Tx,
  ended: BookingRow[],
): Promise<void> {
  await closeOffers(
    tx,
    ended.map(({ id }) => id),
  );
  await nudge(tx, {
    providerIds: ended.flatMap(({ providerId }) => providerId ?? []),
  });
}

export const bookingChanged = (tx: Tx, booking: BookingRow): Promise<void> =>
  booking.status === "requested"
    ? resumeSearch(tx, booking.id)
    : Promise.resolve();

export const jobStepped = (tx: Tx, providerId: string): Promise<void> =>
  withdrawUntenableOffers(tx, providerId);
