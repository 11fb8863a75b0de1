import type { Area } from "../types";

export const hours: Area<"hours"> = {};
