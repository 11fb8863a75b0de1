import type { Area } from "../types";

export const provider: Area<"provider"> = {};
