import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { LIMITS } from "@/shared/limits";
import { Failure, invalidField } from "../failure";

type BodyReader = (request: Request, response: Response) => Promise<void>;

/** The parsers enforce the limit too, compressed bodies included, but say so only after the last byte. */
function refusingEarly(parser: typeof express.raw, limit: number): BodyReader {
  // Whatever the content type: a body sent under the wrong one must not be read as empty.
  const parse = promisify(parser({ limit, type: () => true }));
  return (request, response) =>
    new Promise((resolve, reject) => {
      const judge = (bytes: number) => {
        if (bytes > limit) reject(new Failure("too_large"));
      };
      parse(request, response).then(resolve, reject);
      // A decompressor never learns that its client has gone, and would wait for ever.
      response.once("close", () => {
        if (!request.complete) reject(invalidField("body", "was cut off"));
      });
      judge(Number(request.headers["content-length"]));
      let received = 0;
      if (request.headers["transfer-encoding"])
        request.on("data", ({ length }: Buffer) => judge((received += length)));
    });
}

export const readJson = refusingEarly(express.json, LIMITS.requestBytes);
const readBytes = refusingEarly(express.raw, LIMITS.photoBytes);

const MAX_ARRIVING_BYTES = 8 * LIMITS.photoBytes;
let arrivingBytes = 0;

/** An upload is held in memory, so only so much may be on its way at once. */
export const readImage: BodyReader = async (request, response) => {
  const { "content-length": declared, "content-encoding": packed } =
    request.headers;
  const bytes = Math.min(
    declared && !packed ? Number(declared) : Infinity,
    LIMITS.photoBytes,
  );
  if (arrivingBytes + bytes > MAX_ARRIVING_BYTES)
    throw new Failure("rate_limited");
  arrivingBytes += bytes;
  await readBytes(request, response).finally(() => (arrivingBytes -= bytes));
};
