import { expect, test } from "vitest";
import { bundledDictionaries } from "@/lib/i18n/dictionaries";
import { translatorFor } from "@/lib/i18n/translator";

const PLURAL_FORM = /\.(zero|one|two|few|many)$/;

function flatten(entry: unknown, path = ""): [string, string][] {
  if (typeof entry === "string") return [[path, entry]];
  return Object.entries(entry as object).flatMap(([key, value]) =>
    flatten(value, `${path}.${key}`),
  );
}

/** Forms other than "other" may spell their count out. */
const placeholders = (dictionary: unknown) =>
  Object.fromEntries(
    flatten(dictionary)
      .filter(([path]) => !PLURAL_FORM.test(path))
      .map(([path, text]) => [
        path,
        [...new Set(text.match(/%\{\w+\}/g))].sort(),
      ]),
  );

test.each(["es", "fr", "ar", "hi"] as const)(
  "%s has every English text, with the same placeholders",
  (language) => {
    expect(placeholders(bundledDictionaries[language])).toEqual(
      placeholders(bundledDictionaries.en),
    );
  },
);

test("Arabic has its own plurals", () => {
  const days = [1, 2, 3, 11].map((count) =>
    translatorFor("ar")("common.units.days", { count }),
  );
  expect(days).toEqual(["يوم واحد", "يومان", "3 أيام", "11 يومًا"]);
});

test("a language without a dictionary falls back to English", () => {
  expect(translatorFor("de" as never)("common.back")).toBe("Back");
});

test("what a user typed stays text", () => {
  expect(
    translatorFor("en")("common.time.dayAndTime", {
      day: "%{time} $&",
      time: "9",
    }),
  ).toBe("%{time} $& at 9");
});
