import type { Area } from "../types";

export const operator: Area<"operator"> = {};
