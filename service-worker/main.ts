// The web app's service worker. scripts/build.ts bundles it, with the list of that release's files.
import { clientsClaim } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import {
  PrecacheFallbackPlugin,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { CacheFirst, NetworkOnly } from "workbox-strategies";
import { openTappedAlerts } from "./alerts";

declare const RELEASE_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const PAGE_TIMEOUT_SECONDS = 3;
const ICONS_KEPT = 200;

// The server's page comes first, so a new release is taken at the very next start. No reply of the API is kept here.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
      plugins: [
        {
          // A proxy answers for a server that is down.
          async fetchDidSucceed({ response }) {
            if (response.status >= 500) throw new Error("The server is down");
            return response;
          },
        },
        new PrecacheFallbackPlugin({ fallbackURL: "index.html" }),
      ],
    }),
  ),
);
precacheAndRoute(RELEASE_FILES);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith("/app/icons/"),
  new CacheFirst({
    cacheName: "icons",
    plugins: [new ExpirationPlugin({ maxEntries: ICONS_KEPT })],
  }),
);

openTappedAlerts();
void skipWaiting();
clientsClaim();
