import type * as z from "zod";
import { accountRoutes } from "./accounts";
import { bookingRoutes } from "./bookings";
import { catalogRoutes } from "./catalog";
import { chatRoutes } from "./chat";
import { couponRoutes } from "./coupons";
import type { demoRoutes } from "./demo";
import { emergencyRoutes } from "./emergency";
import { installationRoutes } from "./installation";
import { paymentRoutes } from "./payments";
import { placeRoutes } from "./places";
import { providerRoutes } from "./providers";

export const routes = {
  ...installationRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...placeRoutes,
  ...bookingRoutes,
  ...providerRoutes,
  ...chatRoutes,
  ...paymentRoutes,
  ...couponRoutes,
  ...emergencyRoutes,
};

export type Routes = typeof routes & typeof demoRoutes;
export type RouteName = keyof Routes;
type Part = "params" | "query" | "headers" | "body";

/** What a client sends to a route. */
export type RouteInput<Name extends RouteName> = {
  -readonly [P in Part & keyof Routes[Name]]: z.input<Routes[Name][P]>;
};

/** The same, once the server has parsed it. */
export type ParsedInput<Name extends RouteName> = {
  -readonly [P in Part & keyof Routes[Name]]: z.output<Routes[Name][P]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends {
  reply: infer Reply;
}
  ? z.output<Reply>
  : void;

export type { Account, SignedIn } from "./accounts";
export type { Booking, HistoryEntry } from "./bookings";
export type { ServiceLabel, ServiceType } from "./catalog";
export type { ChatMessage } from "./chat";
export type { Coupon } from "./coupons";
export type { EmergencyContact } from "./emergency";
export type { CardEntry, SavedCard } from "./payments";
export type { Address } from "./places";
export type { Offer, ProviderProfile } from "./providers";
export type { ClientEvent, ServerEvent } from "./socket";
