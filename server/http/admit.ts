import { setImmediate as yieldToOthers } from "node:timers/promises";
import type { Request } from "express";
import type { RouteSpec } from "@/shared/contract/route";
import { bearerToken, type Requester } from "../accounts/sessions";
import { createTurns } from "../accounts/turns";
import { Failure } from "../failure";
import type { Runtime } from "../workflows/runtime";
import { admitToken } from "../workflows/sign-in";
import { networkOf } from "./network";

/** A load balancer's probe, and the app's while it is cut off, must never fail because of other requesters. */
const UNCOUNTED_ROUTE = "GET /health";

type Admission = {
  /** Only on a route that needs a token. */
  requester?: Requester;
  /** Runs the handler, when this request's turn has come. */
  inTurn(handle: () => unknown): unknown;
};

const atOnce: Admission["inTurn"] = (handle) => handle();
const takeTurn = createTurns();

/** One at a time, so that a burst leaves the database and the event loop to others. */
const inLine = <Result>(
  line: string,
  work: () => Result | Promise<Result>,
): Promise<Result> => takeTurn(line, () => yieldToOthers().then(work));

/** Only a query tells a bad token from a good one. So a network that sends many bad ones waits in line, and its good ones still get in. */
export async function checkToken(
  runtime: Runtime,
  token: string | undefined,
  network: string,
): Promise<Requester> {
  const { limits } = runtime;
  const check = () => admitToken(runtime, token);
  if (!token) return check();
  try {
    const mustWait = await limits.sendsBadTokens(network);
    return await (mustWait ? inLine(network, check) : check());
  } catch (error) {
    if (error instanceof Failure && error.code === "unauthenticated")
      await limits.countAnonymous(network, "badTokens");
    throw error;
  }
}

async function admitAnonymous(
  { limits }: Runtime,
  route: string,
  spec: RouteSpec,
  network: string,
): Promise<Admission> {
  await limits.countAnonymous(network, spec.image ? "photos" : "visits");
  return {
    inTurn: (handle) => inLine(`${network} ${route}`, handle),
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
  const network = networkOf(request);
  if (spec.access === "anyone")
    return checkToken(runtime, token, network).then(
      () => ({ inTurn: atOnce }),
      () => admitAnonymous(runtime, route, spec, network),
    );
  const requester = await checkToken(runtime, token, network);
  if (!spec.access.includes(requester.role)) throw new Failure("forbidden");
  return { requester, inTurn: atOnce };
}
