import { describe, expect, test } from "vitest";
import {
  disputingTowns,
  draftAt,
  isApproximate,
  labelOfDraft,
  withPin,
  withStreet,
  withTown,
  withTownSearch,
} from "@/lib/address/address-draft";
import { phoneAtDoor } from "@/lib/address/door";
import { addressAtFix, choiceHolds } from "@/lib/address/job-address";
import { shiftPoint } from "@/lib/map-view";
import { HOUR } from "@/shared/durations";

const LEEDS = {
  lat: 53.8,
  lng: -1.55,
  label: "Leeds, England",
  countryCode: "GB",
};
const LONDON = {
  lat: 51.508,
  lng: -0.126,
  label: "London, England, United Kingdom",
  countryCode: "GB",
};
const east = (from, km) => ({ ...from, ...shiftPoint(from, km, 0) });

describe("an address being edited", () => {
  const inLondon = withTown(draftAt(LEEDS), LONDON, "5 Elm Road");

  test("is approximate at a town's centre, until a door is marked", () => {
    expect(isApproximate(draftAt(LEEDS))).toBe(false);
    expect(isApproximate(inLondon)).toBe(true);
    expect(isApproximate(withPin(inLondon, east(LONDON, 1.6), false))).toBe(
      true,
    );
    expect(isApproximate(withPin(inLondon, east(LONDON, 1.6), true))).toBe(
      false,
    );
  });

  test("stays exact for a small move on a map without streets, and not for a long one", () => {
    expect(
      isApproximate(withPin(draftAt(LEEDS), east(LEEDS, 0.05), false)),
    ).toBe(false);
    expect(isApproximate(withPin(draftAt(LEEDS), east(LEEDS, 1), false))).toBe(
      true,
    );
  });

  test("keeps the picked town while the pin is in it", () => {
    expect(withPin(inLondon, east(LONDON, 1.6), true).pickedTown?.label).toBe(
      "London, England",
    );
    expect(withPin(inLondon, LEEDS, true).pickedTown).toBeUndefined();
  });

  test("takes a pasted pin and keeps its street, and that pin outlasts naming its town", () => {
    const pasted = withStreet(inLondon, "51.4970, -0.1120");
    expect(pasted).toMatchObject({
      street: "5 Elm Road",
      pin: { lat: 51.497, lng: -0.112 },
    });
    expect(isApproximate(withTown(pasted, LONDON, ""))).toBe(false);
    expect(withTown(pasted, LEEDS, "").pin).toEqual({ lat: 53.8, lng: -1.55 });
  });

  test("is approximate at the middle of a pasted view", () => {
    expect(
      isApproximate(withStreet(draftAt(LEEDS), "geo:53.8,-1.55?z=11")),
    ).toBe(true);
  });

  test("reads coordinates that are typed key by key to their last digit", () => {
    let draft = draftAt(undefined, "");
    for (const key of "51.49701, -0.11209")
      draft = withStreet(draft, draft.street + key);
    expect(draft.pin).toEqual({ lat: 51.49701, lng: -0.11209 });
  });

  test.each([
    ["", "12 Elm St", "12 Elm St"],
    ["12 Elm St", "SW1A 2AA", "12 Elm St, SW1A 2AA"],
    ["12 Elm St", "12 Elm St, SW1A 2AA", "12 Elm St, SW1A 2AA"],
    ["12 Elm St", undefined, "12 Elm St"],
  ])(
    "with the street %j and %j typed beside the town, has %j",
    (street, beside, joined) => {
      const searched = withTownSearch(draftAt(LEEDS), "London");
      expect(
        withTown(searched, { ...LONDON, street: beside }, street).street,
      ).toBe(joined);
    },
  );

  test("asks when its street names a far town, and appends nothing to one that names its own", () => {
    const street = "5 Elm Road, Londres";
    const found = [{ ...LONDON, street: "5 Elm Road", wholeAddress: true }];
    const typed = withStreet(draftAt(LEEDS), street);
    expect(disputingTowns(typed, found)).toEqual(found);
    const picked = withTown(typed, found[0], street);
    expect(disputingTowns(picked, found)).toEqual([]);
    expect(labelOfDraft(picked, street, "London, England", found)).toBe(street);
    expect(
      labelOfDraft(
        draftAt(east(LONDON, 9)),
        street,
        "Greenwich, England",
        found,
      ),
    ).toBe(street);
  });
});

describe("the address of the next booking", () => {
  test.each([
    ["just made, on the way home", 0, east(LEEDS, 20), true],
    ["hours old, after a journey", -3 * HOUR, east(LEEDS, 20), false],
    [
      "from before a restart, after a journey",
      undefined,
      east(LEEDS, 20),
      false,
    ],
    [
      "from before a restart, in the same place",
      undefined,
      east(LEEDS, 0.1),
      true,
    ],
    [
      "from before a restart, with a poor fix",
      undefined,
      { ...east(LEEDS, 4), approximate: true },
      true,
    ],
    ["from before a restart, with no fix", undefined, undefined, true],
  ])("a choice %s", (_, madeAt, fix, holds) => {
    expect(
      choiceHolds({ address: LONDON, madeFrom: LEEDS, madeAt }, fix, 0),
    ).toBe(holds);
  });

  test("is an earlier one only where both pins are good", () => {
    const home = { ...east(LEEDS, 0.02), label: "5 Elm Road" };
    const poorFix = { ...LEEDS, approximate: true };
    expect(addressAtFix(LEEDS, [LONDON, home])).toBe(home);
    expect(addressAtFix(LEEDS, [{ ...home, approximate: true }])).toBe(LEEDS);
    expect(addressAtFix(poorFix, [home])).toBe(poorFix);
  });
});

test("the provider calls the person on site, or else the customer", () => {
  const customer = { phone: "+442079460001" };
  const personOnSite = { name: "Tenant", phone: "+442079460002" };
  expect(phoneAtDoor({ customer, address: LEEDS })).toBe(customer.phone);
  expect(phoneAtDoor({ customer, address: { ...LEEDS, personOnSite } })).toBe(
    personOnSite.phone,
  );
});
