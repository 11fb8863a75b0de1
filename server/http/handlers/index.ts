import type { routes } from "@/shared/contract";
import type { Handlers } from "../handler-types";
import { accountHandlers } from "./accounts";
import { bookingHandlers } from "./bookings";
import { firmHandlers } from "./firm";
import { paymentHandlers } from "./payments";
import { placeHandlers } from "./places";
import { providerHandlers } from "./providers";

export const apiHandlers: Handlers<typeof routes> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...firmHandlers,
  ...paymentHandlers,
  ...placeHandlers,
  ...providerHandlers,
};
