import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { LIMITS } from "@/shared/limits";
import { Failure, invalidField } from "../failure";
import { trackUpload } from "./arriving-uploads";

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

export const readImage: BodyReader = (request, response) =>
  new Promise((resolve, reject) => {
    const upload = trackUpload(() => {
      // Closing the connection is what frees the part that has arrived.
      request.pause();
      response.setHeader("Connection", "close");
      reject(new Failure("rate_limited"));
    });
    readBytes(request, response).finally(upload.end).then(resolve, reject);
    if (request.headers["content-encoding"]) upload.grow(LIMITS.photoBytes);
    else request.on("data", ({ length }: Buffer) => upload.grow(length));
  });
