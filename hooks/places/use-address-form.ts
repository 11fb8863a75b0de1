import { isInTown } from "@/lib/address/address-draft";
import type { Address } from "@/shared/contract";
import { useDoorForm, type DoorForm } from "./use-door-form";
import { usePlaceForm, type PlaceForm } from "./use-place-form";

type AddressForm = {
  place: PlaceForm;
  door: DoorForm;
  edited: boolean;
  /** Undefined while something is missing or wrong, which the form then shows. */
  finish: () => Promise<Address | undefined>;
};

/** A whole address: where it is, and who and what is at the door. */
export function useAddressForm(
  address: Address | undefined,
  startedStreet?: string,
): AddressForm {
  const place = usePlaceForm(address, { startedStreet });
  const door = useDoorForm(address, place.countryCode);
  return {
    // A gate code belongs to its own door.
    place: {
      ...place,
      askForTown() {
        door.leaveOldDoor();
        place.askForTown();
      },
      pickTown(town) {
        if (!isInTown(town, address)) door.leaveOldDoor();
        return place.pickTown(town);
      },
    },
    door,
    edited: place.edited || door.edited,
    async finish() {
      const where = await place.finish();
      const atDoor = where && (await door.finish());
      return atDoor && { ...where, ...atDoor };
    },
  };
}
