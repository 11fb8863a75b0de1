import type { Area } from "../types";

export const errors: Area<"errors"> = {};
