import { once } from "node:events";
import fs from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import fontIcons from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { mdiDogSide } from "@mdi/js";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { iconOutline } from "@/server/http/icon-files";
import { serveWebApp } from "@/server/http/web-app";
import { temporaryFolder } from "../support/temporary-folder";

const SCRIPT = "index-0123456789abcdef0123456789abcdef.js";

async function serve(options?) {
  const root = temporaryFolder();
  fs.writeFileSync(join(root, "index.html"), "the page");
  fs.writeFileSync(join(root, SCRIPT), "the script");
  fs.writeFileSync(
    join(root, `${SCRIPT}.br`),
    brotliCompressSync("the script"),
  );
  const server = express()
    .use(serveWebApp(root, options))
    .listen(0, "127.0.0.1");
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

test("the page may reach Mapbox, and names its origin there, only when the firm has a token", async () => {
  const without = (await (await serve())("/app/")).headers;
  expect(without.get("content-security-policy")).not.toContain("mapbox");
  expect(without.get("referrer-policy")).toBe("no-referrer");
  const { headers } = await (await serve({ withMapbox: true }))("/app/");
  expect(headers.get("content-security-policy")).toMatch(
    /connect-src [^;]*https:\/\/api\.mapbox\.com[^;]*;worker-src 'self' blob:/,
  );
  expect(headers.get("referrer-policy")).toBe("strict-origin");
});

test("any icon of the phones' font is served, and an unknown name as tools", async () => {
  const get = await serve();
  const drawing = async (name) => (await get(`/app/icons/${name}.svg`)).text();
  expect(await drawing("dog-side")).toContain(`d="${mdiDogSide}"`);
  for (const name of ["no-such-icon", "%22%3E%3Cscript%3E", "__proto__"])
    expect(await drawing(name)).toBe(await drawing("tools"));
  const missing = [];
  for (const name of Object.keys(fontIcons))
    if (!(await iconOutline(name))) missing.push(name);
  expect(missing).toEqual(["blank"]);
});
