import type { Area } from "../types";

export const notifications: Area<"notifications"> = {};
