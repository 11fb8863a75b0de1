import compression from "compression";
import type { Express, Request, Response } from "express";
import type { RouteSpec, RouteTable } from "@/shared/contract/route";
import { toIso } from "@/shared/durations";
import { Failure, parseOrRefuse } from "../failure";
import { createOnce } from "../workflows/create-once";
import type { Runtime } from "../workflows/runtime";
import { admit } from "./admit";
import type { Handlers } from "./handler-types";
import { readImage, readJson } from "./read-body";
import { sendCsv, type CsvFile } from "./send-csv";

type Method = "get" | "post" | "put" | "patch" | "delete";

type Route = {
  name: string;
  spec: RouteSpec;
  handle(runtime: Runtime, call: unknown): unknown;
};

/** A shorter reply reaches a phone in the first round trip anyway. */
const compressLongReply = compression({ threshold: "4kb" });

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

async function answer(
  runtime: Runtime,
  { name, spec, handle }: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { requester, inTurn } = await admit(runtime, name, spec, request);
  const call = {
    requester,
    request,
    ...(await parse(spec, request, response)),
  };
  const key = spec.once && request.get("idempotency-key");
  if (!requester || !key) return inTurn(() => handle(runtime, call));

  const { reply, replayed } = await createOnce(
    runtime,
    { userId: requester.id, route: name, key },
    (once) => handle(once, call),
  );
  if (replayed) response.setHeader("Idempotent-Replayed", "true");
  return reply;
}

async function send(
  spec: RouteSpec,
  reply: unknown,
  response: Response,
): Promise<void> {
  if (spec.csv) await sendCsv(response, reply as CsvFile);
  else if (spec.image === "reply")
    response
      .type("jpeg")
      .setHeader("Cache-Control", "private, max-age=86400")
      .send(reply);
  else if (spec.reply) response.json(reply);
  else response.status(204).end();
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
    const handle = handlers[name as keyof Handlers<Table>] as Route["handle"];
    const route = { name, spec, handle };
    const before = method === "GET" && spec.reply ? [compressLongReply] : [];

    app[method.toLowerCase() as Method](
      path,
      ...before,
      async (request, response) => {
        const reply = await answer(runtime, route, request, response);
        await send(spec, reply, stampTime(response, runtime));
      },
    );
  }
}
