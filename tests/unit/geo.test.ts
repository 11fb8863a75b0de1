import { describe, expect, test } from "vitest";
import { describePoint } from "@/server/geo/describe-point";
import { gazetteer } from "@/server/geo/gazetteer";
import { OTHER_NAMES } from "@/server/geo/other-names";
import { findTowns, townsNear } from "@/server/geo/towns";
import { offsetsBetween, timeZoneAt } from "@/server/geo/zones";
import { addressSchema } from "@/shared/contract/places";
import { greatCircleKm } from "@/shared/distance";

const offsets = (zone, from, to) =>
  offsetsBetween(zone, Date.parse(from), Date.parse(to));
const labels = (query, country?) =>
  findTowns(query, country).map((town) => town.label);

describe("offsets", () => {
  test("start at the first instant asked for and list each change", () => {
    expect(offsets("America/New_York", "2027-03-01", "2027-03-31")).toEqual([
      { from: "2027-03-01T00:00:00.000Z", minutes: -300 },
      { from: "2027-03-14T07:00:00.000Z", minutes: -240 },
    ]);
  });

  test("count a change that falls exactly on either end", () => {
    const change = "2027-11-07T06:00:00.000Z";
    const winter = { from: change, minutes: -300 };
    expect(offsets("America/New_York", change, "2027-12-01")).toEqual([winter]);
    expect(offsets("America/New_York", "2027-11-01", change)[1]).toEqual(
      winter,
    );
  });

  test.each([
    ["Africa/Casablanca", 0],
    ["America/Vancouver", -420],
    ["Asia/Kathmandu", 345],
    ["Etc/GMT+2", -120],
  ])("%s stays at %i minutes through 2027", (zone, minutes) => {
    expect(offsets(zone, "2027-01-01", "2027-12-31")).toEqual([
      { from: "2027-01-01T00:00:00.000Z", minutes },
    ]);
  });

  test("are known for the zone of every point", () => {
    const points = gazetteer().towns.filter((_, at) => at % 40 === 0);
    for (let lng = -180; lng <= 180; lng += 7.5) {
      for (let lat = -90; lat <= 90; lat += 15) points.push({ lat, lng });
    }
    for (const zone of new Set(points.map(timeZoneAt))) {
      expect(offsets(zone, "2027-01-01", "2027-01-01")).toHaveLength(1);
    }
  });
});

describe("a point", () => {
  test.each([
    [51.5074, -0.1278, "London, England", "GB", "Europe/London"],
    [28.6139, 77.209, "New Delhi, Delhi", "IN", "Asia/Kolkata"],
    [32.53, -117.03, "Tijuana, Baja California", "MX", "America/Tijuana"],
    [32.55, -117.04, "California", "US", "America/Los_Angeles"],
    [18.46, -66.1, "San Juan", "PR", "America/Puerto_Rico"],
    [28.1, -15.42, "Las Palmas", "ES", "Atlantic/Canary"],
    [43.8, 87.6, "Ürümqi", "CN", "Asia/Shanghai"],
    [39.47, 75.99, "Xinjiang", "CN", "Asia/Shanghai"],
    [-16.8, 179.99, "", "FJ", "Pacific/Fiji"],
    [-16.8, -179.99, "", "FJ", "Pacific/Fiji"],
    [-25, 127, "-25.00000, 127.00000", "AU", "Australia/Perth"],
    [0, -30, "0.00000, -30.00000", "ZZ", "Etc/GMT+2"],
  ])("%f, %f is %s in %s", (lat, lng, label, countryCode, timeZone) => {
    expect(describePoint({ lat, lng })).toEqual({
      label: expect.stringContaining(label),
      countryCode,
      timeZone,
    });
  });

  test("has its neighbours nearest first, across the 180th meridian too", () => {
    const point = { lat: -16.8, lng: -179.99 };
    const towns = townsNear(point);
    const distances = towns.map((town) => greatCircleKm(point, town));
    expect(towns.some((town) => town.lng > 179)).toBe(true);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(townsNear({ lat: 0, lng: -30 })).toEqual([]);
  });
});

describe("town search", () => {
  test.each([
    ["London", "London, England, United Kingdom"],
    ["  DELHI ", "Delhi, India"],
    ["sao p", "São Paulo, Brazil"],
    ["lodz", "Łódź"],
    ["st louis", "St. Louis, Missouri"],
    ["new york", "New York City"],
    ["Springfield, IL", "Springfield, Illinois"],
    ["paris france", "Paris, Île-de-France"],
    ["Paris, TX 75460", "Paris, Texas"],
    ["london on", "London, Ontario"],
    ["sydney nsw", "Sydney, New South Wales"],
    ["dubai uae", "Dubai"],
    ["12 High Street, Oxford", "Oxford, England"],
    ["Londres, Reino Unido", "London, England"],
    ["القاهره مصر", "Cairo"],
    ["الاسكن", "Alexandria, Egypt"],
    ["١٢ شارع الملك فهد، الرياض", "Riyadh"],
    ["दिल्ली भारत", "Delhi, India"],
  ])("%j finds %s first", (query, label) => {
    expect(labels(query)[0]).toContain(label);
  });

  test("puts the given country first, and still shows the famous namesake", () => {
    expect(labels("London", "CA")[0]).toBe("London, Ontario, Canada");
    expect(labels("London", "US")).toContain("London, England, United Kingdom");
  });

  test("tells towns of one name apart, as addresses that can be booked", () => {
    const towns = findTowns("San Antonio", "MX");
    expect(new Set(towns.map((town) => town.label)).size).toBe(10);
    for (const town of towns) expect(addressSchema.parse(town)).toEqual(town);
  });

  test("finds each town by its other names, once", () => {
    for (const [key, names] of Object.entries(OTHER_NAMES)) {
      const [town, country] = key.split(", ");
      for (const name of names) {
        const found = labels(name, country);
        expect(found[0]?.split(", ")[0], name).toBe(town);
        expect(new Set(found).size).toBe(found.length);
      }
    }
  });

  test.each(["طنطا", "मेरठ", "Москва"])(
    "%j is refused with the cause",
    (query) => {
      expect(() => findTowns(query)).toThrow(/^q: .*Latin letters/);
    },
  );

  test.each(["", " , ", "%", "zzzzqq"])("%j finds nothing", (query) => {
    expect(findTowns(query)).toEqual([]);
  });
});
