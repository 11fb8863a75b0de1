import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import type { RouteName } from "@/shared/contract";
import { resolveRoute } from "@/shared/route-request";

type Server = { url: string };
export type RawParts = {
  token?: string;
  headers?: Record<string, string | number | string[]>;
  /** Text and bytes go as they are, and anything else as JSON. */
  body?: unknown;
};

async function readReply(response: IncomingMessage) {
  const bytes = await buffer(response);
  const type = bytes.length > 0 ? response.headers["content-type"] : "";
  const text = type?.includes("csv") ? String(bytes) : undefined;
  return {
    status: response.statusCode,
    headers: response.headers,
    bytes,
    body: type?.includes("json") ? JSON.parse(String(bytes)) : text,
  };
}

/** A request whose body is the caller's to write. Unlike `fetch`, it sends any header and any path. */
export function beginRequest(
  server: Server,
  line: string,
  { token, headers }: RawParts = {},
) {
  const [method, path] = line.split(" ");
  const outgoing = request(server.url, {
    method,
    path,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
  });
  const reply = once(outgoing, "response").then(([r]) => readReply(r));
  // The server may hang up on what is still being sent once it has refused.
  outgoing.on("error", () => {});
  return { outgoing, reply };
}

/** `line` is such as "GET /me". Gives `{ status, headers, bytes, body }`, whatever the status. */
export function sendRaw(server: Server, line: string, parts: RawParts = {}) {
  const { body = "" } = parts;
  const bytes = Buffer.from(
    typeof body === "string" || body instanceof Uint8Array
      ? body
      : JSON.stringify(body),
  );
  const { outgoing, reply } = beginRequest(server, line, {
    ...parts,
    headers: { "content-length": bytes.length, ...parts.headers },
  });
  outgoing.end(bytes);
  return reply;
}

export function sendToRoute(
  server: Server,
  name: RouteName,
  { params, query, ...parts }: RawParts & { params?; query? },
) {
  const { method, path } = resolveRoute(name, params);
  const search = query ? `?${new URLSearchParams(query)}` : "";
  return sendRaw(server, `${method} ${path}${search}`, parts);
}
