import type { Area } from "../types";

export const emergency: Area<"emergency"> = {};
