import * as z from "zod";
import { isBlank, toPlainText } from "../digits";
import { codePointCount, LIMITS } from "../limits";
import { toE164 } from "../phone";
import { LANGUAGES } from "../vocabulary";

/** NUL and lone surrogates, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function withLength(text: z.ZodString, min: number, max: number): z.ZodString {
  return text
    .refine(
      (value) => !UNSTORABLE.test(value),
      "has a character that cannot be stored",
    )
    .refine(
      (value) => codePointCount(value) >= min,
      min === 1 ? "must not be empty" : `must have at least ${min} characters`,
    )
    .refine(
      (value) => codePointCount(value) <= max,
      `must have at most ${max} characters`,
    );
}

/** Invisible characters stay among visible ones, since emoji and Persian need them. */
const visibleText = z
  .string()
  .trim()
  .overwrite((text) => (isBlank(text) ? "" : text));

export const optionalText = (max: number): z.ZodString =>
  withLength(visibleText, 0, max);
export const requiredText = (max: number): z.ZodString =>
  withLength(visibleText, 1, max);

export const idField = z.guid().toLowerCase();
const INSTANT_RULE =
  "must be an ISO 8601 instant with an offset, such as 2027-01-12T09:00:00Z";
export const instantField = z.union(
  [
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: -1 }),
  ],
  INSTANT_RULE,
);
export const amountField = z.int().min(0).max(LIMITS.maxAmountMinor);
export const languageField = z.enum(LANGUAGES);
export const nameField = requiredText(LIMITS.nameLength);
export const passwordField = withLength(
  z.string().normalize(),
  LIMITS.passwordMinLength,
  LIMITS.passwordMaxLength,
);
/** A password being checked, not chosen: a short one is wrong rather than malformed. */
export const passwordAttemptField = withLength(
  z.string().normalize(),
  1,
  LIMITS.passwordMaxLength,
);
export const countryField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "must be a two-letter country code");
export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "must be a three-letter currency code");
/** Coupon and referral codes ignore case, outer spaces and the script of their digits. */
export const codeField = withLength(
  z.string().overwrite(toPlainText).toUpperCase().normalize(),
  0,
  64,
);

export const phoneField = z
  .string()
  .max(64)
  .overwrite((typed) => toE164(typed) ?? typed)
  .refine(
    (phone) => toE164(phone) === phone,
    "must be a phone number with its country code, such as +442079460958",
  );

export const phoneConfirmedField = z
  .boolean()
  .optional()
  .describe("True keeps a number that would get phone_doubtful.");

/** Kept as written: a short code, a star code, or a whole number with any punctuation. */
export const dialledNumberField = z
  .string()
  .overwrite(toPlainText)
  .regex(
    /^(?=(?:\D*\d){2})\(?[+*#]?[\d ()./\u2010-\u2015-]{2,24}$/,
    "must be a number that a phone can dial",
  );

/** Under a millimetre from zero is zero: PostgreSQL fails a distance whose square underflows. */
const degreesField = (limit: number) =>
  z
    .number()
    .min(-limit)
    .max(limit)
    .overwrite((degrees) => (Math.abs(degrees) < 1e-9 ? 0 : degrees));
export const latField = degreesField(90);
export const lngField = degreesField(180);

/** A number in a query string. `z.coerce` would read an empty one as 0. */
export const queryNumber = (target: z.ZodNumber) =>
  z.preprocess(
    (text: number | string) =>
      typeof text === "string" && text.trim() ? Number(text) : text,
    target,
  );

export const idParams = z.object({ id: idField });
export const pointQuery = z.object({
  lat: queryNumber(latField),
  lng: queryNumber(lngField),
});
export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: queryNumber(z.int().min(1).max(200)).optional(),
});

/** Spread into a route that creates something. Its handler must reply with the result of its one transaction. */
export const createsOnce = {
  once: true,
  headers: z.object({
    "idempotency-key": z
      .string()
      .min(1)
      .max(200)
      .optional()
      .describe(
        "Repeating it within a day gives the first reply again, with Idempotent-Replayed: true.",
      ),
  }),
} as const;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });
