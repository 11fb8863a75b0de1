import { MINUTE, SECOND } from "./durations";

export type Point = { lat: number; lng: number };

export const EARTH_RADIUS_KM = 6371.0088;
export const PING_INTERVAL = 10 * SECOND;
export const PING_STALE_AFTER = 30 * SECOND;
export const PRESENCE_INTERVAL = MINUTE;
export const PRESENCE_STALE_AFTER = 5 * MINUTE;
const TRAVEL_SPEED_KMH = 30;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

export function greatCircleKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const travelMinutes = (km: number): number =>
  Math.ceil(km * (60 / TRAVEL_SPEED_KMH));

/** To about a kilometre, so that probing with pins or positions locates nobody. */
export const roundPin = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
