import type { Area } from "../types";

export const status: Area<"status"> = {};
