import type { Area } from "../types";

export const takings: Area<"takings"> = {};
