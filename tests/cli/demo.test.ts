import fs from "node:fs";
import { expect, test } from "vitest";
import { apiCaller } from "@/server/demo/api-client";
import { startCommand } from "../support/command";
import { registerPerson } from "../support/people";
import { temporaryFolder } from "../support/temporary-folder";

test("the demo has sample data, and leaves the firm's own database alone", async () => {
  const DATA_DIR = temporaryFolder();
  const demo = await startCommand(["demo"], { DATA_DIR });
  const { token } = await apiCaller(() => demo.url)("POST /demo/sign-in", {
    body: { role: "customer" },
  });
  const { items } = await apiCaller(
    () => demo.url,
    token,
  )("GET /service-types");
  expect(items.map(({ nameByLang }) => nameByLang.en)).toContain("Plumber");
  expect(await demo.stop()).toMatchObject({ code: 0 });
  expect(fs.readdirSync(DATA_DIR)).toEqual([]);
});

test("the empty demo has nothing, and prints the link for its first operator", async () => {
  const demo = await startCommand(["demo", "--empty"]);
  const [, setupCode] = demo.output.stdout.match(/\?setup=(\w+)/);
  const operator = await registerPerson(demo, "operator", { setupCode });
  expect((await operator.call("GET /service-types")).items).toEqual([]);
});
