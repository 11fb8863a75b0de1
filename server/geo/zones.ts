import { iso1A2Code } from "@rapideditor/country-coder";
import { find, setCache } from "geo-tz/all";
import { LRUCache } from "lru-cache";
import moment from "moment-timezone";
import type { Point } from "@/shared/distance";
import { toIso } from "@/shared/durations";

// geo-tz keeps every map tile it has decoded, unless it is given somewhere smaller.
setCache({ store: new LRUCache<string, object>({ max: 200 }) });

/** Beside a border that follows a river, one look-up tests thousands of edges. */
const recentZones = new LRUCache<string, string, Point>({
  max: 2000,
  memoMethod: (_key, _stale, { context }) => findZone(context),
});

/** The IANA zone at a point. At sea it is the nautical zone, such as Etc/GMT+2. */
export const timeZoneAt = (point: Point): string =>
  recentZones.memo(`${point.lat},${point.lng}`, { context: point });

function findZone({ lat, lng }: Point): string {
  const zones = find(lat, lng);
  if (zones.length === 1) return zones[0]!;
  // Where two zones overlap, as in Xinjiang, every point must give the same one.
  const country = iso1A2Code([lng, lat], { level: "territory" });
  return zonesOf(country).find((zone) => zones.includes(zone)) ?? zones[0]!;
}

export const zonesOf = (country: string | null): string[] =>
  moment.tz.zonesForCountry(country ?? "") ?? [];

/**
 * The UTC offset at `fromMs` and each change up to `toMs`. From moment-timezone's data, since
 * Node's own is as old as the Node release.
 */
export function offsetsBetween(
  timeZone: string,
  fromMs: number,
  toMs: number,
): { from: string; minutes: number }[] {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`No offsets are known for the zone ${timeZone}`);
  const offsets: { from: string; minutes: number }[] = [];
  let period = zone.untils.findIndex((until) => until > fromMs);
  let from = fromMs;
  do {
    // moment counts minutes west of Greenwich.
    const minutes = 0 - Math.round(zone.offsets[period]!);
    if (minutes !== offsets.at(-1)?.minutes) {
      offsets.push({ from: toIso(from), minutes });
    }
    from = zone.untils[period++]!;
  } while (from <= toMs);
  return offsets;
}
