import type { Point } from "@/shared/distance";
import type { MapProps } from "./markers";

export type StreetMapProps = MapProps & {
  token: string;
  /** The token was refused, or the map could not be loaded. */
  onFail: () => void;
};

/** From `doors`, single houses can be told apart. */
export const ZOOM = { town: 12, doors: 15, street: 16, closest: 19 } as const;
export const MAP_MARGIN = 48;

export const firstZoom = ({ approximate }: MapProps["pin"]): number =>
  approximate ? ZOOM.town : ZOOM.street;

export const toLngLat = ({ lat, lng }: Point): [number, number] => [lng, lat];

export function boundsOfBoth(
  pin: Point,
  provider: Point,
): Record<"sw" | "ne", [number, number]> {
  // Beyond ±180 where the two lie on either side of that meridian, so the view does not span the globe.
  const lng = provider.lng + 360 * Math.round((pin.lng - provider.lng) / 360);
  return {
    ne: [Math.max(pin.lng, lng), Math.max(pin.lat, provider.lat)],
    sw: [Math.min(pin.lng, lng), Math.min(pin.lat, provider.lat)],
  };
}
