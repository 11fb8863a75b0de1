import type * as english from "./en";

type English = typeof english;

/** CLDR's categories; each language fills those that it has. */
type Plural = { other: string } & Partial<
  Record<"zero" | "one" | "two" | "few" | "many", string>
>;

/** English's shape. An entry holding only plural categories is one text, chosen by `count`. */
type Translated<Entry> = Entry extends string
  ? string
  : IsPlural<Entry> extends true
    ? Plural
    : { [Key in keyof Entry]: Translated<Entry[Key]> };

type IsPlural<Entry> = Entry extends { other: string }
  ? keyof Entry extends keyof Plural
    ? true
    : false
  : false;

export type Area<Name extends keyof English> = Translated<English[Name]>;
export type Dictionary = { [Name in keyof English]: Area<Name> };

type Placeholders<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Entries<Entry, Path extends string> = Entry extends string
  ? { key: Path; needs: Placeholders<Entry> }
  : IsPlural<Entry> extends true
    ? { key: Path; needs: "count" | Placeholders<Entry[keyof Entry]> }
    : {
        [Key in keyof Entry & string]: Entries<Entry[Key], `${Path}.${Key}`>;
      }[keyof Entry & string];

type Needs = {
  [
    Entry in {
      [Name in keyof English]: Entries<English[Name], Name>;
    }[keyof English] as Entry["key"]
  ]: Entry["needs"];
};

export type TextKey = keyof Needs;
export type TextValues = Record<string, string | number>;

type ValuesFor<Key extends TextKey> = Key extends TextKey
  ? [Needs[Key]] extends [never]
    ? [values?: TextValues]
    : [values: Record<Needs[Key], string | number> & TextValues]
  : never;

export type Translate = <Key extends TextKey>(
  key: Key,
  ...values: ValuesFor<Key>
) => string;
