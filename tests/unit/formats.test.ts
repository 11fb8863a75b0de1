import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createFormats } from "@/lib/format/formats";
import { translatorFor } from "@/lib/i18n/translator";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import type { Language } from "@/shared/vocabulary";

const formats = (language: Language = "en", region = "GB", clock24 = true) =>
  createFormats({ language, region, clock24 }, translatorFor(language));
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
afterEach(() => void vi.unstubAllEnvs());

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
