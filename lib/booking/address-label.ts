/** What the customer added to a town such as "Leeds, England", whether they ended with all of that or its name alone. */
export function streetOfLabel(label: string, town: string): string {
  const parts = label.split(",");
  const townParts = town.split(",");
  const plain = (words: string[]) =>
    words.map((word) => word.trim().toLowerCase()).join();
  const ending = [townParts, townParts.slice(0, 1)].find(
    (words) => plain(parts.slice(-words.length)) === plain(words),
  );
  return parts
    .slice(0, parts.length - (ending?.length ?? 0))
    .join(",")
    .trim();
}

export const addressLabel = (street: string, town: string): string =>
  [streetOfLabel(street, town), town].filter(Boolean).join(", ");

/** A search result's label ends with its country in English, and then coordinates if it has a twin. */
export const withoutCountry = (label: string): string =>
  label.replace(/, [^,(]+( \(.*\))?$/, "$1");
