import { EARTH_RADIUS_KM, toRadians, type Point } from "@/shared/distance";

/** A flat, north-up view, which is exact enough across the 100 km that a job can span. */
export type MapView = {
  centre: Point;
  kmPerPoint: number;
  width: number;
  height: number;
};
export type ScreenPoint = { x: number; y: number };

const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;
const wrapLng = (lng: number): number => ((lng + 540) % 360) - 180;
const kmPerDegreeEast = (lat: number): number =>
  KM_PER_DEGREE * Math.max(0.01, Math.cos(toRadians(lat)));

function kmBetween(from: Point, to: Point): { east: number; north: number } {
  return {
    east: wrapLng(to.lng - from.lng) * kmPerDegreeEast(from.lat),
    north: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}

export function shiftPoint(from: Point, east: number, north: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, from.lat + north / KM_PER_DEGREE)),
    lng: wrapLng(from.lng + east / kmPerDegreeEast(from.lat)),
  };
}

export function onScreen(view: MapView, point: Point): ScreenPoint {
  const { east, north } = kmBetween(view.centre, point);
  return {
    x: view.width / 2 + east / view.kmPerPoint,
    y: view.height / 2 - north / view.kmPerPoint,
  };
}

export function pointAt(view: MapView, { x, y }: ScreenPoint): Point {
  return shiftPoint(
    view.centre,
    (x - view.width / 2) * view.kmPerPoint,
    (view.height / 2 - y) * view.kmPerPoint,
  );
}

export const isInside = (
  view: Pick<MapView, "width" | "height">,
  { x, y }: ScreenPoint,
  margin: number,
): boolean =>
  x >= margin &&
  x <= view.width - margin &&
  y >= margin &&
  y <= view.height - margin;

/** Zooms in steps, so that a provider who comes closer is seen to move. */
export function viewOfBoth(
  a: Point,
  b: Point,
  width: number,
  height: number,
  margin: number,
): MapView {
  const { east, north } = kmBetween(a, b);
  const tightest = Math.max(
    Math.abs(east) / Math.max(1, width - 2 * margin),
    Math.abs(north) / Math.max(1, height - 2 * margin),
    0.002,
  );
  return {
    centre: shiftPoint(a, east / 2, north / 2),
    kmPerPoint: 2 ** (Math.ceil(2 * Math.log2(tightest)) / 2),
    width,
    height,
  };
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `points`. */
export function roundKmWithin(view: MapView, points: number): number {
  const km = view.kmPerPoint * points;
  const power = 10 ** Math.floor(Math.log10(km));
  return ([5, 2].find((step) => step * power <= km) ?? 1) * power;
}

type Box = ScreenPoint & { width: number; height: number };
type TownLabel = ScreenPoint & { name: string };

const overlaps = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** The towns whose names fit, in the order given, clear of each other and of the boxes (by their centres) in `taken`. */
export function placeTownLabels(
  view: MapView,
  towns: readonly (Point & { label: string })[],
  taken: readonly Box[],
): TownLabel[] {
  const boxes = [...taken];
  return towns.flatMap((town) => {
    const { x, y } = onScreen(view, town);
    const box = {
      x,
      y: y + 9,
      width: town.label.length * 6.5 + 12,
      height: 30,
    };
    const fits =
      isInside(view, box, box.height / 2) &&
      Math.min(x, view.width - x) >= box.width / 2;
    if (!fits || boxes.some((other) => overlaps(box, other))) return [];
    boxes.push(box);
    return [{ x, y, name: town.label }];
  });
}
