import type { Area } from "../types";

export const demo: Area<"demo"> = {};
