import { expect, test } from "vitest";
import { applyContactChange } from "@/lib/operator/contact-changes";

const [a, b, c, theirs] = ["A", "B", "C", "Theirs"].map((label) => ({
  label,
  number: "112",
}));

test.each([
  [{ kind: "add", contact: c }, [theirs, a, b, c]],
  [{ kind: "remove", contact: a }, [theirs, b]],
  [{ kind: "replace", contact: a, by: c }, [theirs, c, b]],
  [{ kind: "move", contact: b, before: a }, [theirs, b, a]],
] as const)(
  "$kind keeps another device's contact, and can be repeated",
  (change, expected) => {
    expect(applyContactChange([theirs, a, b], change)).toEqual(expected);
    expect(applyContactChange(expected, change)).toEqual(expected);
  },
);

test("a contact that another device has changed cannot be edited or moved", () => {
  expect(
    applyContactChange([theirs, b], { kind: "replace", contact: a, by: c }),
  ).toBeUndefined();
  expect(
    applyContactChange([theirs, b], { kind: "move", contact: b, before: a }),
  ).toBeUndefined();
});
