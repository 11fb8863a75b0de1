import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  isInside,
  placeTownLabels,
  pointAt,
  roundKmWithin,
  shiftPoint,
  onScreen,
  viewOfBoth,
} from "@/lib/map-view";
import { greatCircleKm } from "@/shared/distance";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-70, 70), lng: between(-180, 180) });
const viewAt = (centre) => ({
  centre,
  kmPerPoint: 0.02,
  width: 360,
  height: 200,
});

describe("the plain map's view", () => {
  it("puts a tapped at at its true distance, and draws it back under the finger", () => {
    fc.assert(
      fc.property(
        anywhere,
        between(0, 360),
        between(0, 200),
        (centre, x, y) => {
          const point = pointAt(viewAt(centre), { x, y });
          expect(Math.abs(point.lng)).toBeLessThanOrEqual(180);
          expect(greatCircleKm(centre, point)).toBeCloseTo(
            Math.hypot(x - 180, y - 100) * 0.02,
            2,
          );
          expect(onScreen(viewAt(centre), point)).toEqual({
            x: expect.closeTo(x, 3),
            y: expect.closeTo(y, 3),
          });
        },
      ),
      { seed: 1 },
    );
  });

  it("has north up and east right, across the 180th meridian too", () => {
    const at = onScreen(viewAt({ lat: -16.8, lng: 179.999 }), {
      lat: -16.79,
      lng: -179.99,
    });
    expect(at.x).toBeCloseTo(238.5, 0);
    expect(at.y).toBeCloseTo(44.4, 0);
  });

  it("keeps pin and provider in sight at any distance", () => {
    fc.assert(
      fc.property(
        anywhere,
        between(-50, 50),
        between(-50, 50),
        (pin, east, north) => {
          const provider = shiftPoint(pin, east, north);
          const view = viewOfBoth(pin, provider, 288, 220, 48);
          expect(isInside(view, onScreen(view, pin), 44)).toBe(true);
          expect(isInside(view, onScreen(view, provider), 44)).toBe(true);
        },
      ),
      { seed: 2 },
    );
  });

  it("gives the scale a round length", () => {
    const view = viewAt({ lat: 0, lng: 0 });
    expect(
      [40, 80, 120, 260].map((points) => roundKmWithin(view, points)),
    ).toEqual([0.5, 1, 2, 5]);
  });

  it("leaves out names that would be cut off or cover something", () => {
    const view = viewAt({ lat: 51.5, lng: 0 });
    const town = (label, x, y) => ({ label, ...pointAt(view, { x, y }) });
    const labels = placeTownLabels(
      view,
      [
        town("First", 80, 60),
        town("Too close", 90, 66),
        town("Under the pin", 180, 95),
        town("Over the edge", 350, 60),
        town("Last", 280, 140),
      ],
      [{ x: 180, y: 100, width: 32, height: 40 }],
    );
    expect(labels.map(({ name }) => name)).toEqual(["First", "Last"]);
  });
});
