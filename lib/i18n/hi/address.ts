import type { Area } from "../types";

export const address: Area<"address"> = {};
