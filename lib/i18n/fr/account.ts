import type { Area } from "../types";

export const account: Area<"account"> = {};
