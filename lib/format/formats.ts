import type { Translate } from "@/lib/i18n";
import { isolate, isolateLtr } from "@/lib/i18n/isolate";
import type { Booking, ServiceLabel, ServiceType } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { decimalsOf, toDecimalText } from "@/shared/money";
import { isOpen } from "@/shared/statuses";
import type { Language } from "@/shared/vocabulary";
import { createTimeFormats } from "./time";

type Habits = { language: Language; region?: string; clock24: boolean };
export type Formats = ReturnType<typeof createFormats>;

export function createFormats(
  { language, region, clock24 }: Habits,
  t: Translate,
) {
  // Some regions default to another calendar or other digits; prices, phones and dates should match.
  const locale = `${language}${region ? `-${region}` : ""}-u-ca-gregory-nu-latn`;
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const currencies = new Map<string, Intl.NumberFormat>();

  function money(minor: number, currency: string): string {
    const formatter =
      currencies.get(currency) ??
      new Intl.NumberFormat(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: decimalsOf(currency),
        maximumFractionDigits: decimalsOf(currency),
      });
    currencies.set(currency, formatter);
    const text = formatter.format(Number(toDecimalText(minor, currency)));
    // Arabic puts the symbol last, where "US$" would otherwise be drawn as "$US".
    return text.replace(/[A-Z]*[$£¥€₹]/, (symbol) =>
      isolateLtr(symbol, language),
    );
  }

  const times = createTimeFormats(locale, clock24, t);

  return {
    ...times,
    locale,
    clock24,
    money,
    /** Its price and how long it takes. */
    serviceTerms: ({
      basePriceMinor,
      currency,
      durationMinutes,
    }: ServiceType): string =>
      `${money(basePriceMinor, currency)} · ${times.duration(durationMinutes * MINUTE)}`,
    /** What an open Now booking shows in place of a time. Undefined for any other. */
    nowSince: (booking: Booking): string | undefined =>
      isOpen(booking.status) && !booking.scheduledFor
        ? t("common.nowSince", { time: times.time(booking.createdAt, booking) })
        : undefined,
    /** To one decimal at most. */
    number: (value: number): string => numbers.format(value),
    distance: (km: number): string =>
      t("common.units.km", { distance: numbers.format(km) }),
    serviceName: ({ nameByLang }: Pick<ServiceLabel, "nameByLang">): string =>
      nameByLang[language] ??
      nameByLang.en ??
      Object.values(nameByLang)[0] ??
      "",
    /** A deleted person's name is empty. */
    personName: ({ name }: { name: string }): string =>
      name ? isolate(name, language) : t("common.deletedPerson"),
    userText: (text: string): string => isolate(text, language),
    /** Phone numbers and codes. */
    ltr: (text: string): string => isolateLtr(text, language),
  };
}
