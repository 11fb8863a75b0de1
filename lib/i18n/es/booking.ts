import type { Area } from "../types";

export const booking: Area<"booking"> = {};
