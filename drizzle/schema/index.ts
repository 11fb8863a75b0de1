export * from "./accounts";
export * from "./bookings";
export * from "./dispatch";
export * from "./firm";
export * from "./history";
export * from "./notices";
export * from "./payments";
export * from "./providers";
