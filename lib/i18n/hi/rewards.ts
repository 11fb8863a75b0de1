import type { Area } from "../types";

export const rewards: Area<"rewards"> = {};
