import type { Express, Request, Response } from "express";
import type { RouteSpec, RouteTable } from "@/shared/contract/route";
import { toIso } from "@/shared/durations";
import { bearerToken, type Caller } from "../accounts/sessions";
import { Failure, parseOrRefuse } from "../failure";
import { createOnce } from "../workflows/create-once";
import type { Runtime } from "../workflows/runtime";
import { admitToken } from "../workflows/sign-in";
import type { Handlers } from "./handler-types";
import { readImage, readJson } from "./read-body";

type Method = "get" | "post" | "put" | "patch" | "delete";

async function admit(
  runtime: Runtime,
  { access }: RouteSpec,
  request: Request,
): Promise<Caller | undefined> {
  if (access === "anyone") return undefined;
  const caller = await admitToken(
    runtime,
    bearerToken(request.headers.authorization),
  );
  if (!access.includes(caller.role)) throw new Failure("forbidden");
  return caller;
}

async function parse(spec: RouteSpec, request: Request, response: Response) {
  const params = spec.params?.safeParse(request.params);
  if (params?.error) throw new Failure("not_found");
  await (spec.image === "body" ? readImage : readJson)(request, response);
  return {
    params: params?.data,
    query: spec.query && parseOrRefuse(spec.query, request.query),
    headers: spec.headers && parseOrRefuse(spec.headers, request.headers),
    body: spec.body && parseOrRefuse(spec.body, request.body ?? {}),
  };
}

export function stampTime(response: Response, { clock }: Runtime): Response {
  return response.setHeader("X-Server-Time", toIso(clock.now()));
}

/** Every route admits, parses and replies in the same way, as the contract describes it. */
export function mountRoutes<Table extends RouteTable>(
  app: Express,
  runtime: Runtime,
  table: Table,
  handlers: Handlers<Table>,
): void {
  for (const [name, spec] of Object.entries(table)) {
    const [method = "", path = ""] = name.split(" ");
    const handle = handlers[name as keyof Handlers<Table>] as (
      runtime: Runtime,
      call: unknown,
    ) => unknown;

    app[method.toLowerCase() as Method](path, async (request, response) => {
      const caller = await admit(runtime, spec, request);
      const input = await parse(spec, request, response);
      const run = (within: Runtime) =>
        handle(within, { caller, request, ...input });
      const key = spec.once && request.get("idempotency-key");
      const reply = await (caller && key
        ? createOnce(
            runtime,
            { userId: caller.id, route: name, key, input },
            run,
          )
        : run(runtime));
      stampTime(response, runtime);
      if (spec.image === "reply")
        response
          .type("jpeg")
          .setHeader("Cache-Control", "private, max-age=86400")
          .send(reply);
      else if (spec.reply) response.json(reply);
      else response.status(204).end();
    });
  }
}
