import type { Address, FoundTown } from "@/shared/contract";
import { greatCircleKm, type Point } from "@/shared/distance";
import { LIMITS } from "@/shared/limits";
import { addressLabel, withoutCountry } from "./address-label";
import { readPin, type PastedPin } from "./pasted-pin";

/** Leaves room in the label for the town. */
export const STREET_LENGTH = LIMITS.addressLength - 120;
/** A town's name holds for a pin this far from its centre, which covers the largest cities. */
const TOWN_REACH_KM = 30;
/** On a map without streets, a pin stays good only this close to a known door. */
const BLIND_MOVE_KM = 0.2;

/** The place in an address that is being edited. */
export type AddressDraft = {
  /** Undefined until it is typed in. */
  street?: string;
  /** Typed into the town's field, and not yet picked from the list. */
  townSearch?: string;
  pickedTown?: FoundTown;
  /** The town was picked or kept after the street was last typed, so the street cannot dispute it. */
  townSettled: boolean;
  pin?: Point;
  pinPasted: boolean;
  /** The last pin that was known to be a door. Without one, or far from it, the address is approximate. */
  door?: Point;
};

const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

export const isInTown = (town: Point, pin: Point | undefined): boolean =>
  pin !== undefined && greatCircleKm(town, pin) <= TOWN_REACH_KM;

export const isApproximate = ({ pin, door }: AddressDraft): boolean =>
  !pin || !door || greatCircleKm(pin, door) > BLIND_MOVE_KM;

export function draftAt(
  address: Address | undefined,
  street?: string,
): AddressDraft {
  const pin = address && pointOf(address);
  return {
    street,
    townSettled: false,
    pin,
    pinPasted: false,
    door: address?.approximate ? undefined : pin,
  };
}

export function withPin(
  draft: AddressDraft,
  pin: Point,
  isDoor: boolean,
): AddressDraft {
  const { pickedTown, door } = draft;
  return {
    ...draft,
    pin,
    pinPasted: false,
    door: isDoor ? pin : door,
    pickedTown:
      pickedTown && isInTown(pickedTown, pin) ? pickedTown : undefined,
  };
}

const withPastedPin = (
  draft: AddressDraft,
  { pin, isDoor }: PastedPin,
): AddressDraft => ({
  ...withPin({ ...draft, door: undefined }, pin, isDoor),
  townSearch: undefined,
  townSettled: true,
  pinPasted: true,
});

const isOneKeyApart = (text: string, before = ""): boolean =>
  text.slice(0, -1) === before || before.slice(0, -1) === text;

/** Coordinates set the pin. Pasted ones leave the text at once; typed ones stay, since more digits may follow. */
export function withStreet(draft: AddressDraft, street: string): AddressDraft {
  const found = readPin(street);
  if (!found) return { ...draft, street, townSettled: false };
  return {
    ...withPastedPin(draft, found),
    // A paste over the whole field keeps the street that was there.
    street: isOneKeyApart(street, draft.street)
      ? street
      : found.rest || draft.street,
  };
}

export function withTownSearch(
  draft: AddressDraft,
  townSearch: string,
): AddressDraft {
  const found =
    !isOneKeyApart(townSearch, draft.townSearch) && readPin(townSearch);
  return found ? withPastedPin(draft, found) : { ...draft, townSearch };
}

/** The pin goes to the town's centre, unless it was pasted and lies in that town. */
export function withTown(
  draft: AddressDraft,
  town: FoundTown,
  street: string,
): AddressDraft {
  const typedWithTown =
    draft.townSearch === undefined ? undefined : town.street;
  const keepsPin = draft.pinPasted && isInTown(town, draft.pin);
  return {
    ...draft,
    ...(!keepsPin && { pin: pointOf(town), pinPasted: false, door: undefined }),
    street: joinStreet(street.trim(), typedWithTown),
    townSearch: undefined,
    pickedTown: { ...town, label: withoutCountry(town.label) },
    townSettled: true,
  };
}

function joinStreet(street: string, more = ""): string {
  if (more.includes(street)) return more;
  return street.includes(more) ? street : `${street}, ${more}`;
}

/** The towns that the street names, when the pin is in none of them. `found` is a search for the street. */
export function disputingTowns(
  draft: AddressDraft,
  found: readonly FoundTown[],
): FoundTown[] {
  const named = found.filter(({ wholeAddress }) => wholeAddress);
  const agrees =
    draft.townSettled || named.some((town) => isInTown(town, draft.pin));
  return agrees ? [] : named;
}

/** A street that names its own town, in any language, gets no second one. */
export function labelOfDraft(
  { pickedTown, pin }: AddressDraft,
  street: string,
  town: string,
  found: readonly FoundTown[],
): string {
  const namesItsTown = found.some(
    (named) =>
      named.wholeAddress &&
      (pickedTown
        ? greatCircleKm(named, pickedTown) === 0
        : isInTown(named, pin)),
  );
  return namesItsTown ? street.trim() : addressLabel(street, town);
}
