import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type { Address, Booking } from "@/shared/contract";
import { rememberBooking } from "./bookings";

type Details = { address: Address; note: string };
type Correction = { id: string; before: Details; after: Details };

const factsOf = ({
  lat,
  lng,
  label,
  approximate,
  directions,
  personOnSite,
}: Address): string =>
  JSON.stringify([
    lat,
    lng,
    label,
    Boolean(approximate),
    directions,
    personOnSite?.name,
    personOnSite?.phone,
  ]);

const correctBooking = defineWrite({
  // Only what changed is sent, so that somebody else's change to the rest is kept.
  send({ id, before, after }: Correction, api) {
    const changed = ({ address, note }: Details): Partial<Details> => ({
      ...(factsOf(after.address) !== factsOf(before.address) && { address }),
      ...(after.note !== before.note && { note }),
    });
    return api("PATCH /bookings/:id", {
      params: { id },
      body: { ...changed(after), previous: changed(before) },
    });
  },
  changes: ["bookings", "addresses"],
  onDone: rememberBooking,
});

export const useCorrectBooking = (): WriteState<Correction, Booking> =>
  useWrite(correctBooking);
