import type { Point } from "@/shared/distance";
import { nearestTown } from "./towns-within";

/** The nearest named place however small, such as "Lambeth" in London. Undefined at sea. */
export const neighbourhoodAt = (point: Point): string | undefined =>
  nearestTown(point)?.name;
