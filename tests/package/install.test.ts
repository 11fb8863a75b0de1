import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { PACKAGE_ROOT } from "@/server/package-root";
import { MINUTE } from "@/shared/durations";
import { runCommand, startCommand } from "../support/command";
import { LONDON, setUpFirm } from "../support/people";
import { SETUP_CODE } from "../support/test-server";

const cwd = fs.mkdtempSync(join(tmpdir(), "home-services-install-"));
const installed = {
  cwd,
  program: join(cwd, "node_modules/.bin/home-services"),
};

// Vitest's NODE_ENV would reach the build.
const npm = (folder, ...args) =>
  execFileSync("npm", args, {
    cwd: folder,
    env: { ...process.env, NODE_ENV: undefined },
    stdio: ["ignore", "ignore", "inherit"],
  });

function pack() {
  npm(PACKAGE_ROOT, "pack", "--loglevel=warn", "--pack-destination", cwd);
  return join(
    cwd,
    fs.readdirSync(cwd).find((name) => name.endsWith(".tgz")),
  );
}

// INSTALL_FROM tries another source, such as git+file:///path/to/checkout.
beforeAll(() => {
  fs.writeFileSync(join(cwd, "package.json"), "{}");
  npm(
    cwd,
    "install",
    "--no-audit",
    "--no-fund",
    process.env.INSTALL_FROM ?? pack(),
  );
}, 20 * MINUTE);
afterAll(() => fs.rmSync(cwd, { recursive: true }));

test.each([[["serve"]], [["demo", "--empty"]]])(
  "installed elsewhere, %j runs a whole booking and serves the app",
  async (args) => {
    const server = await startCommand(args, { SETUP_CODE }, installed);
    const firm = await setUpFirm(server);
    const provider = await firm.addProvider();
    const customer = await firm.addCustomer();
    const [town] = (
      await customer.call("GET /geo/towns", { query: { q: "london" } })
    ).items;
    expect(town.countryCode).toBe(LONDON.countryCode);
    const icon = fs.readFileSync(join(PACKAGE_ROOT, "assets/favicon.png"));
    await provider.call("PUT /provider/photo", { body: icon });
    const { id } = await customer.book({ address: town });
    await provider.takeTo(id, "completed");
    expect(await customer.read(id)).toMatchObject({
      status: "completed",
      timeZone: "Europe/London",
    });

    const page = await (await fetch(server.url)).text();
    const script = await fetch(
      new URL(page.match(/<script src="([^"]+)"/)[1], server.url),
      {
        headers: { "accept-encoding": "br" },
      },
    );
    expect(script.headers.get("content-encoding")).toBe("br");
    // Expo puts fonts and icons under a folder named node_modules, which packing tools tend to drop.
    const assets = new Set(
      (await script.text()).match(/\/app\/assets\/[^"'`]+\.\w+/g),
    );
    expect(assets.size).toBeGreaterThan(0);
    for (const path of assets) {
      expect([
        path,
        (await fetch(server.url + path, { method: "HEAD" })).status,
      ]).toEqual([path, 200]);
    }
    expect(await server.stop()).toMatchObject({ code: 0, stderr: "" });
  },
);

test("installed elsewhere, it restores a backup and starts the full demo", async () => {
  const backup = join(PACKAGE_ROOT, "tests/fixtures/backups/0.1.0.backup");
  expect(
    await runCommand(["restore", backup], { DATA_DIR: "restored" }, installed),
  ).toMatchObject({ code: 0 });
  const demo = await startCommand(["demo"], {}, installed);
  expect(await (await fetch(`${demo.url}/installation`)).json()).toMatchObject({
    demo: true,
  });
});
