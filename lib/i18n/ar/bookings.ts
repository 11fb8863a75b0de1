import type { Area } from "../types";

export const bookings: Area<"bookings"> = {};
