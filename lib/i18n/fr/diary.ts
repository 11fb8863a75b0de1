import type { Area } from "../types";

export const diary: Area<"diary"> = {};
