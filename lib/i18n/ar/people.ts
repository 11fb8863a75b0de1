import type { Area } from "../types";

export const people: Area<"people"> = {};
