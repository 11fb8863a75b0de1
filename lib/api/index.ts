import { noteServerTime } from "@/lib/clock/server-clock";
import { noteReachable } from "@/lib/stores/connection";
import { noteTokenRefused, sessionToken } from "@/lib/stores/session";
import { createApiClient } from "./client";
import { serverUrl } from "./server-url";

/** Needs neither React nor start-up, so background tasks can call it. */
export const api = createApiClient({
  baseUrl: serverUrl(),
  getToken: sessionToken,
  onUnauthenticated: noteTokenRefused,
  onServerTime: noteServerTime,
  onReachable: noteReachable,
});
