import { MINUTE } from "@/shared/durations";

/** From the chord between the two points, where the server uses the haversine. */
export function distanceKm(a, b) {
  const [from, to] = [a, b].map(({ lat, lng }) => {
    const [up, round] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
    return [
      Math.cos(up) * Math.cos(round),
      Math.cos(up) * Math.sin(round),
      Math.sin(up),
    ];
  });
  return (
    2 * 6371.0088 * Math.asin(Math.hypot(...from.map((x, i) => x - to[i])) / 2)
  );
}

export const rounded = ({ lat, lng }) => ({
  lat: Math.floor(lat * 100 + 0.5) / 100,
  lng: Math.floor(lng * 100 + 0.5) / 100,
});

export const journeyTime = (km: number) => Math.ceil(km * 2) * MINUTE;

export const isNow = (booking) => booking.scheduledFor === null;

/** Where and when the provider is at the door. A Now job ends later by as much as the journey to it exceeds 30 minutes. */
export function visitOf(booking, offeredAt?: number, km = 0) {
  const start = isNow(booking) ? offeredAt + 30 * MINUTE : booking.scheduledFor;
  const delay = isNow(booking) ? Math.max(0, journeyTime(km) - 30 * MINUTE) : 0;
  return {
    at: booking.at,
    start,
    end: start + delay + booking.durationMinutes * MINUTE,
  };
}

export function clash(a, b) {
  const [first, second] = a.start <= b.start ? [a, b] : [b, a];
  const gap = second.start - first.end;
  return (
    gap < 30 * MINUTE ||
    gap < journeyTime(distanceKm(rounded(a.at), rounded(b.at)))
  );
}
