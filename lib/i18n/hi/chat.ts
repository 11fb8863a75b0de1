import type { Area } from "../types";

export const chat: Area<"chat"> = {};
