import type { Area } from "../types";

export const map: Area<"map"> = {};
