import { once } from "node:events";
import fs from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { serveWebApp } from "@/server/http/web-app";
import { temporaryFolder } from "../support/temporary-folder";

const SCRIPT = "index-0123456789abcdef0123456789abcdef.js";

async function serve() {
  const root = temporaryFolder();
  fs.writeFileSync(join(root, "index.html"), "the page");
  fs.writeFileSync(join(root, SCRIPT), "the script");
  fs.writeFileSync(
    join(root, `${SCRIPT}.br`),
    brotliCompressSync("the script"),
  );
  const server = express().use(serveWebApp(root)).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return (path, headers = {}) =>
    fetch(`http://127.0.0.1:${server.address().port}${path}`, {
      redirect: "manual",
      headers,
    });
}

test("/ and /app lead to the app, with their query", async () => {
  const get = await serve();
  expect((await get("/?setup=a%20b")).headers.get("location")).toBe(
    "/app/?setup=a%20b",
  );
  expect((await get("/app")).headers.get("location")).toBe("/app/");
});

test("any screen's address gives the page, uncached, under a policy that allows plain http", async () => {
  const get = await serve();
  for (const path of ["/app/", "/app/bookings/12?at=1.5"]) {
    const reply = await get(path);
    expect(await reply.text()).toBe("the page");
    expect(reply.headers.get("cache-control")).toBe("no-cache");
    const policy = reply.headers.get("content-security-policy");
    expect(policy).toMatch(/default-src 'self'.*ws:\/\/127\.0\.0\.1:/);
    expect(policy).not.toContain("upgrade-insecure-requests");
  }
});

test("a hashed file is compressed and cached for good, and a missing one is a 404", async () => {
  const get = await serve();
  const reply = await get(`/app/${SCRIPT}`, { "accept-encoding": "gzip, br" });
  expect(await reply.text()).toBe("the script");
  expect(reply.headers.get("content-encoding")).toBe("br");
  expect(reply.headers.get("cache-control")).toContain("immutable");
  expect((await get("/app/gone.js")).status).toBe(404);
});
