import { describe, expect, test } from "vitest";
import { describePoint } from "@/server/geo/describe-point";
import { gazetteer } from "@/server/geo/gazetteer";
import { neighbourhoodAt } from "@/server/geo/neighbourhood";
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

  test.each([
    [39.1015, -84.5125, "Cincinnati, Ohio", "US"],
    [39.0914, -84.4958, "Newport, Kentucky", "US"],
    [40.7484, -73.9857, "New York City, New York", "US"],
    [28.495, 77.089, "Gurugram", "IN"],
    [65.8481, 24.1466, "Tornio, Lapland", "FI"],
    [65.8355, 24.1368, "Haparanda, Norrbotten", "SE"],
    // Its time zone is Thailand's.
    [21.03, 105.85, "Hanoi", "VN"],
    [0, 0, "0.00000, 0.00000", "ZZ"],
    [90, 0, "90.00000, 0.00000", "ZZ"],
  ])("%f, %f is exactly %j in %s", (lat, lng, label, countryCode) => {
    expect(describePoint({ lat, lng })).toMatchObject({ label, countryCode });
  });

  test("is named after its city, and has its district as its neighbourhood", () => {
    const lambeth = { lat: 51.497, lng: -0.112 };
    expect(describePoint(lambeth).label).toBe("London, England");
    expect(neighbourhoodAt(lambeth)).toBe("Lambeth");
    expect(neighbourhoodAt({ lat: 0, lng: 0 })).toBeUndefined();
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
    ["Winnipeg, MB", "Winnipeg, Manitoba"],
    ["Pune, MH", "Pune, Maharashtra"],
    ["Brisbane QLD", "Brisbane, Queensland"],
    ["Leeds, West Yorkshire", "Leeds, England"],
    ["Leeds West Yorkshire", "Leeds, England"],
    ["Otley, XQ", "Otley, England"],
    ["Richmond, BC", "Richmond, British Columbia"],
    ["frankfurt germany", "Frankfurt am Main"],
    ["san", "Santiago"],
    ["Roma", "Rome, Lazio"],
    ["Wien", "Vienna, Austria"],
    ["Bruxelles", "Brussels"],
    ["Genève", "Geneva, Switzerland"],
    ["Mysore", "Mysuru"],
    ["Bombay", "Mumbai"],
    ["NYC", "New York City"],
    ["البصرة", "Basrah"],
    ["طنطا", "Tanta"],
    ["الخرطوم", "Khartoum"],
    ["लुधियाना", "Ludhiana"],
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

  test("prefers a town near the person who searches", () => {
    const [first] = findTowns("Richmond", "US", { lat: 37.8, lng: -122.3 });
    expect(first.label).toContain("Richmond, California");
  });

  test.each([
    ["75011 Paris", "Paris, Île-de-France", "75011"],
    [
      "12 Elm St, Apt 4, Chicago, IL 60601",
      "Chicago, Illinois",
      "12 Elm St, Apt 4, 60601",
    ],
    ["12 Elm St Chicago IL", "Chicago, Illinois", "12 Elm St"],
    ["12 Elm St Paris TX", "Paris, Texas", "12 Elm St"],
    ["12 Elm St, Albany, New York", "Albany, New York", "12 Elm St"],
    ["Calle Mayor, 12, Madrid", "Madrid, Spain", "Calle Mayor, 12"],
    ["Valencia, 12, Barcelona", "Barcelona, Catalonia", "Valencia, 12"],
    ["Unter den Linden 5, 10117 Berlin", "Berlin", "Unter den Linden 5, 10117"],
    ["London Road, Otley", "Otley, England", "London Road"],
    [
      "12 High St, Leeds, West Yorkshire, LS1 4AP, UK",
      "Leeds, England",
      "12 High St, LS1 4AP",
    ],
  ])("%j is in %s, at %j", (query, label, street) => {
    expect(findTowns(query)[0]).toMatchObject({
      label: expect.stringContaining(label),
      street,
    });
  });

  test.each([
    ["5 Deansgate, Manchester", true],
    ["5 Deansgate Manchester", true],
    ["Via del Corso 1, Roma", true],
    ["5 Manchester Road", false],
    ["12 Rue de Lyon", false],
    ["Via Roma 5", false],
    ["12 Elm St, Apt 4", false],
    ["1234 Madison", false],
  ])("%j is a whole address: %s", (query, whole) => {
    expect(findTowns(query).some((town) => town.wholeAddress)).toBe(whole);
  });

  test.each(["قريةمجهولة", "Москва"])(
    "%j is refused with the cause",
    (query) => {
      expect(() => findTowns(query)).toThrow(/^q: .*Latin letters/);
    },
  );

  test.each(["", " , ", "%", "zzzzqq"])("%j finds nothing", (query) => {
    expect(findTowns(query)).toEqual([]);
  });
});
