import isInPolygon from "@turf/boolean-point-in-polygon";
import type { Point } from "@/shared/distance";
import { tableRows } from "./tables";

type State = { code: string; outline: Parameters<typeof isInPolygon>[1] };

/** About 200 m, by which the simplified outlines are often off. */
const MARGIN_DEGREES = 0.002;
const AROUND = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

let states: State[] | undefined;

/** Read on first use. */
export const usStates = (): State[] =>
  (states ??= Array.from(tableRows("us-states.tsv"), ([code, outline]) => ({
    code: code!,
    outline: JSON.parse(outline!) as State["outline"],
  })));

/** GeoNames' code, such as "US.OH". Undefined out at sea, and too near another state to be sure. */
export function usStateAt({ lat, lng }: Point): string | undefined {
  const codes = new Set<string>();
  for (const [east, north] of AROUND) {
    const position = [
      lng + east * MARGIN_DEGREES,
      lat + north * MARGIN_DEGREES,
    ];
    const state = usStates().find(({ outline }) =>
      isInPolygon(position, outline),
    );
    if (state) codes.add(state.code);
  }
  return codes.size === 1 ? [...codes][0] : undefined;
}
