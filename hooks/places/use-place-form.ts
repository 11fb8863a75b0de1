import { useEffect, useState } from "react";
import {
  disputingTowns,
  draftAt,
  isApproximate,
  isInTown,
  labelOfDraft,
  STREET_LENGTH,
  withPin,
  withStreet,
  withTown,
  withTownSearch,
  type AddressDraft,
} from "@/lib/address/address-draft";
import {
  nameOfTown,
  splitLabel,
  withoutCountry,
  type LabelParts,
} from "@/lib/address/address-label";
import { hasLinkWithoutPin, readPin } from "@/lib/address/pasted-pin";
import { ApiFailure } from "@/lib/api/failure";
import {
  fetchTownAt,
  fetchTowns,
  useTownAt,
  useTownSearch,
} from "@/lib/data/places";
import type { Address, FoundTown } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { codePointCount } from "@/shared/limits";

const TYPING_PAUSE_MS = 300;

export type StreetFault = "tooLong" | "linkWithoutPin" | "missing";

export type PlaceForm = {
  street: string;
  /** A street was typed that the address did not have. */
  hasNewStreet: boolean;
  streetFault?: StreetFault;
  /** What the town's field shows. */
  town: string;
  /** Towns to pick from: for what is typed as the town, or else those that the street names. */
  suggestions: FoundTown[];
  /** Why a search of towns shows none. */
  noTown?: "noMatch" | "needsLatin";
  /** The street names a town that the pin is not in. */
  disputed: boolean;
  /** It could not be finished, since no town was picked. */
  townMissing: boolean;
  pin?: Point;
  countryCode?: string;
  approximate: boolean;
  edited: boolean;
  failure: unknown;
  setStreet: (street: string) => void;
  searchTown: (typed: string) => void;
  /** Gives the new draft, which `finish` takes when it is called before the next render. */
  pickTown: (town: FoundTown) => AddressDraft;
  keepTown: () => void;
  movePin: (pin: Point, isDoor: boolean) => void;
  /** Takes this address's pin, and keeps the street. */
  moveTo: (address: Address) => void;
  /** Gives up the pin, and asks for a town, starting from this one. */
  askForTown: () => void;
  /** Undefined while something is missing, which the form then shows. */
  finish: (draft?: AddressDraft) => Promise<Address | undefined>;
};

/** The server refuses a search in another script that finds nothing. */
const needsLatin = (error: unknown): boolean =>
  error instanceof ApiFailure && error.field === "q";

function noneIfNeedsLatin(error: unknown): FoundTown[] {
  if (needsLatin(error)) return [];
  throw error;
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function useLabelParts(address: Address | undefined): LabelParts {
  const atPin = useTownAt(address).data?.label;
  const label = address?.label ?? "";
  const byPin = splitLabel(label, atPin ? [atPin] : []);
  const named =
    useTownSearch(atPin && !byPin.town ? label : "", address).data ?? [];
  return byPin.town
    ? byPin
    : splitLabel(
        label,
        named.map((town) => withoutCountry(town.label)),
      );
}

function faultOf(typed = ""): StreetFault | undefined {
  if (hasLinkWithoutPin(typed)) return "linkWithoutPin";
  return codePointCount(typed.trim()) > STREET_LENGTH ? "tooLong" : undefined;
}

/** The street, town and pin of an address. `streetOptional` suits a place that nobody has to find. */
export function usePlaceForm(
  address: Address | undefined,
  { startedStreet = "", streetOptional = false } = {},
): PlaceForm {
  // Held from opening, so that a position fix changes nothing under the customer's hands.
  const [opened] = useState(address);
  const [untouched] = useState(() =>
    draftAt(opened, opened ? undefined : startedStreet),
  );
  const [draft, setDraft] = useState(untouched);
  const [missing, setMissing] = useState<"street" | "town">();
  const [failure, setFailure] = useState<unknown>();

  const parts = useLabelParts(opened);
  const street = draft.street ?? parts.street;
  const searching = Boolean(draft.townSearch?.trim());
  const search = useTownSearch(draft.townSearch ?? "", opened);
  const inStreet = useTownSearch(
    useAfterPause(draft.street ?? ""),
    draft.pickedTown ?? opened,
  );
  const disputing = disputingTowns(draft, inStreet.data ?? []);
  const atPin = useTownAt(draft.pin);

  /** A town that was picked, or that came with a street, stands. One that only named the pin follows it. */
  const statedTown = ({ pickedTown, pin }: AddressDraft): string | undefined =>
    pickedTown?.label ??
    (opened && parts.street && isInTown(opened, pin) ? parts.town : undefined);
  const town = statedTown(draft) ?? (draft.pin && atPin.data?.label) ?? "";

  function change(next: AddressDraft): AddressDraft {
    setDraft(next);
    setMissing(undefined);
    setFailure(undefined);
    return next;
  }

  async function complete(
    final: AddressDraft,
  ): Promise<Address | "street" | "town"> {
    const { pin, pickedTown } = final;
    const text = final.street ?? parts.street;
    const typed = (readPin(text)?.rest ?? text).trim();
    const approximate = isApproximate(final);
    if (!pin || final.townSearch?.trim()) return "town";
    if (approximate && !typed && !streetOptional) return "street";
    const mark = approximate ? { approximate } : {};
    if (opened && final === untouched)
      return {
        ...pin,
        label: opened.label,
        countryCode: opened.countryCode,
        ...mark,
      };

    const [named, found] = await Promise.all([
      fetchTownAt(pin),
      fetchTowns(typed, pickedTown ?? opened).catch(noneIfNeedsLatin),
    ]);
    if (final.street !== undefined && disputingTowns(final, found).length > 0)
      return "town";
    const label = labelOfDraft(
      final,
      typed,
      statedTown(final) ?? named.label,
      found,
    );
    return { ...pin, label, countryCode: named.countryCode, ...mark };
  }

  async function finish(final = draft): Promise<Address | undefined> {
    if (faultOf(final.street)) return undefined;
    const outcome = await complete(final).catch(setFailure);
    if (typeof outcome !== "string") return outcome ?? undefined;
    setMissing(outcome);
    return undefined;
  }

  function whyNoTown(): PlaceForm["noTown"] {
    if (!searching || search.isFetching) return undefined;
    if (needsLatin(search.error)) return "needsLatin";
    return search.data?.length === 0 ? "noMatch" : undefined;
  }

  return {
    street,
    hasNewStreet: street !== "" && street !== parts.street,
    streetFault: missing === "street" ? "missing" : faultOf(draft.street),
    town: draft.townSearch ?? town,
    suggestions: searching ? (search.data ?? []) : disputing,
    noTown: whyNoTown(),
    disputed: !searching && disputing.length > 0,
    townMissing: missing === "town",
    pin: draft.pin,
    countryCode: atPin.data?.countryCode,
    approximate: isApproximate(draft),
    edited: draft !== untouched,
    failure: failure ?? (needsLatin(search.error) ? undefined : search.error),
    setStreet: (typed) => void change(withStreet(draft, typed)),
    searchTown: (typed) => void change(withTownSearch(draft, typed)),
    pickTown: (picked) => change(withTown(draft, picked, street)),
    keepTown: () => void change({ ...draft, townSettled: true }),
    movePin: (pin, isDoor) => void change(withPin(draft, pin, isDoor)),
    moveTo: (place) => void change(draftAt(place, street)),
    askForTown: () =>
      void change({
        ...draftAt(undefined, street),
        townSearch: nameOfTown(town),
      }),
    finish,
  };
}
