import { setImmediate as yieldToOthers } from "node:timers/promises";
import type { Request } from "express";
import type { RouteSpec } from "@/shared/contract/route";
import { bearerToken, type Caller } from "../accounts/sessions";
import { createTurns } from "../accounts/turns";
import { Failure } from "../failure";
import type { Runtime } from "../workflows/runtime";
import { admitToken } from "../workflows/sign-in";
import { networkOf } from "./network";

/** A load balancer's probe, and the app's while it is cut off, must never fail because of other callers. */
const UNCOUNTED_ROUTE = "GET /health";

type Admission = {
  /** Only on a route that needs a token. */
  caller?: Caller;
  /** Runs the handler, when this request's turn has come. */
  inTurn(handle: () => unknown): unknown;
};

const atOnce: Admission["inTurn"] = (handle) => handle();
const inLine = createTurns();

/** One network's requests to a route run one at a time, so that a burst leaves the database and the event loop to others. */
async function admitAnonymous(
  { limits }: Runtime,
  route: string,
  spec: RouteSpec,
  network: string,
): Promise<Admission> {
  await limits.countAnonymous(network, spec.image ? "photos" : "visits");
  return {
    inTurn: (handle) =>
      inLine(`${network} ${route}`, () => yieldToOthers().then(handle)),
  };
}

/** Counts the request against its account, or without a good token against its network, and checks the role. */
export async function admit(
  runtime: Runtime,
  route: string,
  spec: RouteSpec,
  request: Request,
): Promise<Admission> {
  if (route === UNCOUNTED_ROUTE) return { inTurn: atOnce };
  const token = bearerToken(request.headers.authorization);
  if (spec.access === "anyone")
    return admitToken(runtime, token).then(
      () => ({ inTurn: atOnce }),
      () => admitAnonymous(runtime, route, spec, networkOf(request)),
    );
  const caller = await admitToken(runtime, token);
  if (!spec.access.includes(caller.role)) throw new Failure("forbidden");
  return { caller, inTurn: atOnce };
}
