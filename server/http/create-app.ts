import express, { type Express } from "express";
import helmet from "helmet";
import { routes } from "@/shared/contract";
import { Failure } from "../failure";
import type { Runtime } from "../workflows/runtime";
import { apiHandlers } from "./handlers";
import { mountRoutes, stampTime } from "./mount-routes";
import { replyWithFailure } from "./reply-with-failure";
import { serveWebApp } from "./web-app";

export type AppOptions = {
  /** As Express's "trust proxy" setting. */
  trustProxy?: boolean | number | string;
  webRoot?: string;
  /** Mounts more routes. They come first, so they may also stand in for the usual ones. */
  extend?: (app: Express, runtime: Runtime) => void;
};

export function createApp(
  runtime: Runtime,
  { trustProxy = false, webRoot, extend }: AppOptions,
): Express {
  const app = express()
    .set("trust proxy", trustProxy)
    .disable("etag")
    .disable("x-powered-by");
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
      // Whether every subdomain has TLS is for the firm's proxy to say.
      strictTransportSecurity: { includeSubDomains: false },
    }),
    (_request, response, next) => {
      stampTime(response, runtime).setHeader("Cache-Control", "no-store");
      next();
    },
  );
  extend?.(app, runtime);
  mountRoutes(app, runtime, routes, apiHandlers);
  if (webRoot)
    app.use(serveWebApp(webRoot, { withMapbox: Boolean(runtime.mapboxToken) }));
  app.use((_request, _response, next) => next(new Failure("not_found")));
  app.use(replyWithFailure(runtime));
  return app;
}
