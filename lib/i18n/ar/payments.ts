import type { Area } from "../types";

export const payments: Area<"payments"> = {};
