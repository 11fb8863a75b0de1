import fc from "fast-check";
import { expect, test } from "vitest";
import { greatCircleKm, travelMinutes } from "@/shared/distance";
import { distanceKm } from "../api/model/oracle-geometry";

const degrees = (limit: number) =>
  fc
    .integer({ min: -limit * 1e6, max: limit * 1e6 })
    .map((millionths) => millionths / 1e6);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

test.each([
  ["a degree of latitude", [10, 20], [11, 20], 111.195],
  ["a degree across the 180th meridian", [0, 179.5], [0, -179.5], 111.195],
  ["a degree over the pole", [89.5, 0], [89.5, 180], 111.195],
  ["the pole to itself", [90, 0], [90, 77], 0],
  ["halfway round", [30, 10], [-30, -170], 20_015.114],
])("%s", (_name, from, to, km) => {
  const [a, b] = [from, to].map(([lat, lng]) => ({ lat, lng }));
  expect(greatCircleKm(a, b)).toBeCloseTo(km, 2);
});

test("any distance agrees with the one from the chord, both ways", () => {
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(greatCircleKm(a, b)).toBeCloseTo(distanceKm(a, b), 2);
      expect(greatCircleKm(a, b)).toBeCloseTo(greatCircleKm(b, a), 6);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("travel is at 30 km/h, rounded up to the minute", () => {
  expect([0, 0.01, 5, 5.01].map(travelMinutes)).toEqual([0, 1, 10, 11]);
  for (let minutes = 1; minutes <= 200; minutes++)
    expect(travelMinutes(minutes / 2)).toBe(minutes);
});
