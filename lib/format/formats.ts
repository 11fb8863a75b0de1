import type { Translate } from "@/lib/i18n";
import { isolate, isolateLtr } from "@/lib/i18n/isolate";
import type { Booking, ServiceLabel, ServiceType } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { decimalsOf, toDecimalText } from "@/shared/money";
import { isOpen } from "@/shared/statuses";
import type { Language } from "@/shared/vocabulary";
import { numberFormat } from "./intl";
import { createTimeFormats, dayNumber } from "./time";

type Habits = { language: Language; region?: string; clock24: boolean };
export type Formats = ReturnType<typeof createFormats>;

export function createFormats(
  { language, region, clock24 }: Habits,
  t: Translate,
  currentTime: () => number,
) {
  const locale = region ? `${language}-${region}` : language;
  const number = numberFormat(locale, { maximumFractionDigits: 1 });
  const currencies = new Map<string, (amount: number) => string>();

  function money(minor: number, currency: string): string {
    const formatter =
      currencies.get(currency) ??
      numberFormat(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: decimalsOf(currency),
        maximumFractionDigits: decimalsOf(currency),
      });
    currencies.set(currency, formatter);
    const text = formatter(Number(toDecimalText(minor, currency)));
    // Arabic puts the symbol last, where "US$" would otherwise be drawn as "$US".
    return text.replace(/[A-Z]*[$£¥€₹]/, (symbol) =>
      isolateLtr(symbol, language),
    );
  }

  const times = createTimeFormats(locale, clock24, t);

  /** What an open Now booking shows in place of a time, with the day unless that is today. Undefined for any other. */
  function nowSince(
    booking: Pick<Booking, "status" | "scheduledFor" | "createdAt" | "offsets">,
    now = currentTime(),
  ): string | undefined {
    const { status, scheduledFor, createdAt } = booking;
    if (!isOpen(status) || scheduledFor) return undefined;
    const time = times.time(createdAt, booking);
    return dayNumber(createdAt, booking) === dayNumber(now, booking)
      ? t("common.nowSince", { time })
      : t("common.nowSinceDay", { time, day: times.day(createdAt, booking) });
  }

  return {
    ...times,
    /** For the system's own date picker, which heeds these extensions. */
    locale: `${locale}-u-ca-gregory-nu-latn`,
    clock24,
    money,
    /** Its price and how long it takes. */
    serviceTerms: ({
      basePriceMinor,
      currency,
      durationMinutes,
    }: ServiceType): string =>
      `${money(basePriceMinor, currency)} · ${times.duration(durationMinutes * MINUTE)}`,
    nowSince,
    /** To one decimal at most. */
    number,
    distance: (km: number): string =>
      t("common.units.km", { distance: number(km) }),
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
