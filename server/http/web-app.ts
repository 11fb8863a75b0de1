import type { ServerResponse } from "node:http";
import { extname } from "node:path";
import { Router, type RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import { contentSecurityPolicy, referrerPolicy } from "helmet";
import { serveIcon } from "./icon-files";

/** Expo puts a hash of the content in the name of every script and asset. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The map's styles and tiles, and the count of map loads that its licence requires. */
const MAPBOX_HOSTS = [
  "https://api.mapbox.com",
  "https://*.tiles.mapbox.com",
  "https://events.mapbox.com",
];

const policies = (withMapbox: boolean): RequestHandler[] => [
  contentSecurityPolicy({
    // The defaults upgrade requests to https, which would break a phone on the local network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      // Older Safari does not count the page's own socket as 'self'.
      connectSrc: [
        "'self'",
        "data:",
        "blob:",
        ({ headers }) => ownSockets(headers.host),
        ...(withMapbox ? MAPBOX_HOSTS : []),
      ],
      ...(withMapbox && {
        workerSrc: ["'self'", "blob:"],
        // It shapes Arabic street names in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      }),
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  }),
  // Mapbox checks a restricted token against the page's origin. The path, which may hold a booking's id, is never sent.
  referrerPolicy({ policy: withMapbox ? "strict-origin" : "no-referrer" }),
];

/** The exported web app under /app. Other paths pass through. Only `withMapbox` may the page reach another host. */
export function serveWebApp(
  webRoot: string,
  { withMapbox = false } = {},
): Router {
  const files = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: { redirect: false, cacheControl: false, setHeaders },
  });
  const router = Router({ strict: true });
  router.get(["/", "/app"], (request, response) => {
    const queryAt = request.url.indexOf("?");
    response.redirect(`/app/${queryAt < 0 ? "" : request.url.slice(queryAt)}`);
  });
  router.get("/app/icons/:name.svg", serveIcon);
  router.use("/app", policies(withMapbox), screensToIndex, files);
  return router;
}

/** A screen's address has no file of its own: the app reads it once loaded. */
const screensToIndex: RequestHandler = (request, _response, next) => {
  if (!extname(request.path)) request.url = "/index.html";
  next();
};

function setHeaders(response: ServerResponse, path: string): void {
  response.setHeader(
    "Cache-Control",
    HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

function ownSockets(host = ""): string {
  return /^[\w.-]+(:\d+)?$/.test(host) ? `ws://${host} wss://${host}` : "";
}
