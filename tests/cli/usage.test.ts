import { once } from "node:events";
import fs from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import packageJson from "@/package.json" with { type: "json" };
import { freePort } from "@/scripts/support/free-port";
import { runCommand, startCommand } from "../support/command";
import { temporaryFolder } from "../support/temporary-folder";
import { createEmbeddedDatabase } from "../support/test-database";

async function expectOneLine(args, env, text) {
  const { code, stderr } = await runCommand(args, env);
  expect(stderr.trimEnd().split("\n")).toEqual([expect.stringContaining(text)]);
  expect(code).toBe(1);
  return stderr;
}

async function embedded() {
  const { env, drop } = await createEmbeddedDatabase();
  onTestFinished(drop);
  return env;
}

test("--version and --help answer whatever the settings", async () => {
  const env = { PORT: "wrong" };
  expect(await runCommand(["--version"], env)).toEqual({
    code: 0,
    stdout: `${packageJson.version}\n`,
    stderr: "",
  });
  const { code, stdout } = await runCommand(["--help"], env);
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /serve.*demo.*backup.*restore.*account.*DATABASE_URL/s,
  );
});

test.each([
  ["PORT", "80a"],
  ["PORT", "65536"],
  ["DATABASE_URL", "mysql://firm:secret@127.0.0.1/firm"],
  ["CARD_GATEWAY", "real"],
  ["MAPBOX_TOKEN", "sk.secret"],
  ["TRUST_PROXY", "true"],
  ["LOG_LEVEL", "loud"],
  ["PUBLIC_URL", "example.com"],
])(
  "%s=%s is refused in one line, before anything is written",
  async (name, value) => {
    const DATA_DIR = temporaryFolder();
    const line = await expectOneLine(
      ["serve"],
      { DATA_DIR, [name]: value },
      `${name} must`,
    );
    expect(line).not.toContain("secret");
    expect(fs.readdirSync(DATA_DIR)).toEqual([]);
  },
);

test("a taken port", async () => {
  const other = createServer().listen(0, "127.0.0.1");
  await once(other, "listening");
  onTestFinished(() => void other.close());
  const PORT = String(other.address().port);
  await expectOneLine(
    ["serve"],
    { ...(await embedded()), PORT },
    `Port ${PORT} is already in use`,
  );
});

test("a data folder that a server holds", async () => {
  const env = await embedded();
  const server = await startCommand(["serve"], env);
  await expectOneLine(
    ["serve"],
    env,
    "in use by another home-services process",
  );
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test("a data folder that cannot be made", async () => {
  const file = join(temporaryFolder(), "file");
  fs.writeFileSync(file, "");
  await expectOneLine(
    ["serve"],
    { DATA_DIR: join(file, "data") },
    "Cannot write to the data folder",
  );
});

test("a database that does not answer", async () => {
  const DATABASE_URL = `postgres://firm:secret@127.0.0.1:${await freePort()}/firm`;
  const line = await expectOneLine(
    ["serve"],
    { DATABASE_URL },
    "Cannot reach the database",
  );
  expect(line).not.toContain("secret");
});

test("a mistyped folder or file makes no new database", async () => {
  const folder = temporaryFolder();
  const env = { DATA_DIR: join(folder, "dta") };
  await expectOneLine(
    ["backup", join(folder, "firm.backup")],
    env,
    "There is no database in",
  );
  await expectOneLine(
    ["account", "+442079460958"],
    env,
    "There is no database in",
  );
  await expectOneLine(
    ["restore", join(folder, "missing.backup")],
    env,
    "no such file",
  );
  expect(fs.readdirSync(folder)).toEqual([]);
});
