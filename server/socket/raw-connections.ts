import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { toIso } from "@/shared/durations";
import { RateLimited } from "../accounts/rate-limits";
import { Failure, invalidField } from "../failure";

/* Requests that Node keeps from Express, answered in the same way as the rest. */

export function refuse(
  connection: Duplex,
  failure: Failure,
  now: number,
): void {
  const body = JSON.stringify(failure.body);
  const head = [
    `HTTP/1.1 ${failure.status} ${STATUS_CODES[failure.status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "Cache-Control: no-store",
    `X-Server-Time: ${toIso(now)}`,
    ...(failure instanceof RateLimited
      ? [`Retry-After: ${failure.retryAfterSeconds}`]
      : []),
  ];
  connection.end(`${head.join("\r\n")}\r\n\r\n${body}`, () =>
    connection.destroy(),
  );
}

/** The HTTP parser's errors begin with HPE. The others are resets and timeouts, with nobody to tell. */
export function refuseUnreadable(
  connection: Duplex,
  { code = "" }: NodeJS.ErrnoException,
  now: number,
): void {
  // The parser reports again for each further chunk, while the refusal is still on its way.
  if (connection.writableEnded) return;
  if (!connection.writable || !code.startsWith("HPE_")) connection.destroy();
  else if (code === "HPE_HEADER_OVERFLOW")
    refuse(connection, new Failure("too_large"), now);
  else refuse(connection, invalidField("request", "is not valid HTTP"), now);
}

/**
 * Java's HttpClient and `curl --http2` offer "Upgrade: h2c" on ordinary calls. Node 20 cannot
 * decline an upgrade, so the request is put back on its connection without that header.
 */
export function serveWithoutUpgrade(
  server: Server,
  { method, url, httpVersion, headersDistinct }: IncomingMessage,
  connection: Duplex,
  head: Buffer,
): void {
  const lines = Object.entries(headersDistinct)
    .filter(([name]) => name !== "upgrade")
    .flatMap(([name, values = []]) =>
      values.map((value) => `${name}: ${value}`),
    );
  const request = [`${method} ${url} HTTP/${httpVersion}`, ...lines, "", ""];
  connection.unshift(
    Buffer.concat([Buffer.from(request.join("\r\n"), "latin1"), head]),
  );
  server.emit("connection", connection);
}
