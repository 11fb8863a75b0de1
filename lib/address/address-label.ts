const COMMA = /[,،]/;

/** Without case, accents or outer spaces. */
const plain = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();

/** "Leeds" of "Leeds, England". */
export const nameOfTown = (town: string): string => town.split(COMMA)[0]!;

/** Whether a part of the text ends with the town's name, postcodes aside. "5 Leeds Road" does not. */
export function mentionsTown(street: string, town: string): boolean {
  const name = plain(nameOfTown(town));
  return street
    .split(COMMA)
    .some((part) =>
      ` ${plain(part.replace(/\S*\d\S*/g, ""))}`.endsWith(` ${name}`),
    );
}

/** Names the town once. What was typed stands, unless it is no more than the town. */
export function addressLabel(street: string, town: string): string {
  const typed = street.trim().replace(/[\s,،]+$/, "");
  if (!typed || plain(typed) === plain(nameOfTown(town))) return town;
  return mentionsTown(typed, town) ? typed : `${typed}, ${town}`;
}

export type LabelParts = { street: string; town?: string };

/** Undoes `addressLabel`, given the towns that it may have ended with. A label typed whole is all street. */
export function splitLabel(
  label: string,
  towns: readonly string[],
): LabelParts {
  const town = towns.find((one) => `, ${label}`.endsWith(`, ${one}`));
  if (!town) return { street: label };
  return { street: label.slice(0, -town.length).replace(/, $/, ""), town };
}

/** A search result's label ends with its country in English, and then coordinates if it has a twin. */
export const withoutCountry = (label: string): string =>
  label.replace(/, [^,(]+( \(.*\))?$/, "$1");
