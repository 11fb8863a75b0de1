import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import KDBush from "kdbush";
import { tableRows } from "./tables";

export type Town = {
  name: string;
  lat: number;
  lng: number;
  country: string;
  region: Area | undefined;
  district: Area | undefined;
  /** Inhabitants, in thousands. */
  size: number;
};

/** `code` is GeoNames' own, such as "US.IL". */
export type Area = { code: string; name: string };

type Gazetteer = { towns: Town[]; index: KDBush };
type TownRecord = Record<
  "name" | "lat" | "lng" | "country" | "admin1" | "admin2",
  string
>;

/** For a town that the table of populations leaves out. */
export const SMALL_TOWN_SIZE = 2;
/** The tables give a town's position to three decimals. */
const TABLE_ROUNDING = 0.00051;

const { resolve } = createRequire(import.meta.url);
let loaded: Gazetteer | undefined;

/** The world's towns, from GeoNames. `index` gives positions in `towns`. Read on first use. */
export function gazetteer(): Gazetteer {
  return (loaded ??= withSizes(loadTowns()));
}

/** The towns at a position from one of the tables. */
export function townsAt(
  { towns, index }: Gazetteer,
  lat: number,
  lng: number,
): Town[] {
  return index
    .range(
      lng - TABLE_ROUNDING,
      lat - TABLE_ROUNDING,
      lng + TABLE_ROUNDING,
      lat + TABLE_ROUNDING,
    )
    .map((id) => towns[id]!);
}

function withSizes(places: Gazetteer): Gazetteer {
  for (const [lat, lng, size] of tableRows("populations.tsv")) {
    for (const town of townsAt(places, Number(lat), Number(lng)))
      town.size = Number(size);
  }
  return places;
}

/** Every town is small until `withSizes`. */
export function loadTowns(): Gazetteer {
  const areas = new Map<string, Area>();
  for (const file of ["admin1.json", "admin2.json"]) {
    for (const area of records<Area>(file)) areas.set(area.code, area);
  }
  const towns: Town[] = [];
  for (const record of records<TownRecord>("cities.json")) {
    const { name, country, admin1, admin2 } = record;
    const lat = Number(record.lat);
    const lng = Number(record.lng);
    towns.push({
      name,
      lat,
      lng,
      country,
      region: areas.get(`${country}.${admin1}`),
      district: areas.get(`${country}.${admin1}.${admin2}`),
      size: SMALL_TOWN_SIZE,
    });
  }
  const index = new KDBush(towns.length);
  for (const { lng, lat } of towns) index.add(lng, lat);
  return { towns, index: index.finish() };
}

/** A JSON array of flat objects, a slice at a time. Parsed whole, it takes several times the memory. */
function* records<Item>(file: string): Generator<Item> {
  const json = readFileSync(resolve(`cities.json/${file}`));
  const last = json.lastIndexOf("}");
  for (let start = json.indexOf("{"); start < last;) {
    const boundary = json.indexOf('},{"', start + 32_000);
    const end = (boundary < 0 ? last : boundary) + 1;
    yield* JSON.parse(`[${json.toString("utf8", start, end)}]`) as Item[];
    start = end + 1;
  }
}
