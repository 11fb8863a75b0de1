import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createFormats } from "@/lib/format/formats";
import { translatorFor } from "@/lib/i18n/translator";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import type { Language } from "@/shared/vocabulary";

const formats = (language: Language = "en", region = "GB", clock24 = true) =>
  createFormats(
    { language, region, clock24 },
    translatorFor(language),
    () => NOW,
  );
const plain = (text: string) =>
  text.replace(/\p{Cf}/gu, "").replace(/\s/g, " ");

const NOW = Date.parse("2027-01-10T12:00:00Z");
const fixed = (minutes: number) => ({
  offsets: [{ from: "2027-01-01T00:00:00Z", minutes }],
});
const NEW_YORK = {
  offsets: [
    { from: "2027-10-01T00:00:00Z", minutes: -240 },
    { from: "2027-11-07T06:00:00Z", minutes: -300 },
  ],
};

beforeEach(() => void vi.stubEnv("TZ", "Europe/London"));
afterEach(() => void vi.unstubAllEnvs().unstubAllGlobals());

test("a time is the address's, and says so only when the phone differs", () => {
  expect(formats().moment("2027-01-11T04:30:00Z", fixed(330), NOW)).toBe(
    "Tomorrow at 10:00 · Time at the address (UTC+5:30)",
  );
  expect(formats().moment("2027-01-10T15:00:00Z", fixed(0), NOW)).toBe(
    "Today at 15:00",
  );
});

test("a sentence repeats whose time it is only if the clocks change in between", () => {
  const { zoneNote, momentMidSentence } = formats();
  const [opening, job] = ["2027-11-06T14:00:00Z", "2027-11-07T14:00:00Z"];
  const shown = zoneNote(job, NEW_YORK);
  expect(momentMidSentence(job, NEW_YORK, NOW, shown)).toMatch(/at 09:00$/);
  expect(momentMidSentence(opening, NEW_YORK, NOW, shown)).toMatch(
    /at 10:00 · Time at the address \(UTC−4\)$/,
  );
});

test("gives the date while the phone and the address disagree about today", () => {
  expect(formats().day(NOW + HOUR, fixed(13 * 60), NOW)).toMatch(
    /^Mon,? 11 Jan$/,
  );
});

test("follows the 12 or 24 hour habit, at midnight too", () => {
  const midnight = "2027-01-12T00:30:00Z";
  expect(plain(formats("en", "US", false).time(midnight, fixed(0)))).toBe(
    "12:30 AM",
  );
  expect(formats("en", "US", true).time(midnight, fixed(0))).toBe("00:30");
});

test("tells apart a time that occurs twice", () => {
  const times = ["05:30", "06:30", "07:30"].map((utc) =>
    formats().time(`2027-11-07T${utc}:00Z`, NEW_YORK),
  );
  expect(times).toEqual([
    "01:30 (before clocks go back)",
    "01:30 (after clocks go back)",
    "02:30",
  ]);
});

test("keeps the Gregorian calendar in Saudi Arabia", () => {
  expect(plain(formats("ar", "SA").at(NOW, fixed(180), "date"))).toBe(
    "10 يناير 2027",
  );
});

/** Node's Intl, given the locale that Hermes would resolve. */
function resolveLocalesAs(resolve: (tag: string, options) => string) {
  const bent = (Format) =>
    class extends Format {
      constructor(tag: string, options = {}) {
        super(resolve(tag, options), {
          ...options,
          calendar: undefined,
          numberingSystem: undefined,
        });
      }
    };
  vi.stubGlobal("Intl", {
    DateTimeFormat: bent(Intl.DateTimeFormat),
    NumberFormat: bent(Intl.NumberFormat),
  });
}

test("on Android, a pair that ICU lacks keeps its language, and Saudi Arabia its Gregorian dates", () => {
  // As in Hermes's LocaleMatcher.java, on a German phone. Its LocaleResolver.java drops `ca-gregory`.
  resolveLocalesAs((tag, { localeMatcher }) => {
    if (tag.startsWith("ar-SA")) return "ar-SA-u-ca-islamic-umalqura-nu-latn";
    if (!/^(fr-US|en-BR)/.test(tag)) return tag;
    return localeMatcher === "lookup" ? tag.slice(0, 2) : "de-DE";
  });
  const sample = (language: Language, region: string) => {
    const { at, money } = formats(language, region);
    return plain(`${at(NOW, fixed(0), "month")} ${money(123456, "EUR")}`);
  };
  expect(sample("fr", "US")).toBe("janvier 2027 1 234,56 €");
  expect(sample("en", "BR")).toBe("January 2027 €1,234.56");
  expect(sample("ar", "SA")).toBe("يناير 2027 1,234.56 €");
});

test("on iOS, Arabic has one kind of digit", () => {
  // As in Hermes's PlatformIntlApple.mm, which drops `nu`.
  resolveLocalesAs((tag) => tag.replace(/-u-.*/, ""));
  const { dayAndTime, money, number } = formats("ar", "EG");
  expect(plain(dayAndTime(NOW, fixed(0)))).toMatch(/10 يناير.*12:00/);
  expect(plain(money(123456, "EUR"))).toBe("1,234.56 €");
  expect(number(2.4)).toBe("2.4");
});

test("an open Now booking gives its day once that is not today", () => {
  const bookedAgo = (ms: number) =>
    formats().nowSince({
      ...fixed(0),
      status: "arrived",
      scheduledFor: null,
      createdAt: new Date(NOW - ms).toISOString(),
    });
  expect(bookedAgo(HOUR)).toBe("Now · booked 11:00");
  expect(bookedAgo(8 * DAY)).toMatch(/^Now · booked Sat,? 2 Jan at 12:00$/);
});

test("a day and its time stay right to left inside an Arabic sentence", () => {
  const time = formats("ar").dayAndTime(NOW);
  expect(translatorFor("ar")("demo.clock", { time })).toContain(
    `\u2067${time}\u2069`,
  );
});

test("minor units follow the currency", () => {
  const amounts = ["USD", "JPY", "KWD"].map((currency) =>
    plain(formats("en", "US").money(5000, currency)),
  );
  expect(amounts).toEqual(["$50.00", "¥5,000", "KWD 5.000"]);
});

test("durations round up to the minute", () => {
  const texts = [0, 61_000, HOUR, 90 * MINUTE, 2 * DAY + 3 * HOUR].map(
    formats().duration,
  );
  expect(texts).toEqual(["0 min", "2 min", "1 h", "1 h 30 min", "2 days 3 h"]);
});

test("a service's name falls back to English, then to any language", () => {
  const { serviceName } = formats("es");
  expect(serviceName({ nameByLang: { en: "Plumber", es: "Fontanero" } })).toBe(
    "Fontanero",
  );
  expect(serviceName({ nameByLang: { fr: "Plombier", en: "Plumber" } })).toBe(
    "Plumber",
  );
  expect(serviceName({ nameByLang: { fr: "Plombier" } })).toBe("Plombier");
});
