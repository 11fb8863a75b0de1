import type { Area } from "../types";

export const home: Area<"home"> = {};
