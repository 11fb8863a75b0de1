import { resolve } from "node:path";
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
} from "@playwright/test";
import { pino } from "pino";
import { createSkippableClock } from "@/server/clock";
import { startDemo } from "@/server/demo/start-demo";
import { setUpFirm, type TestFirm } from "../../support/people";
import {
  SETUP_CODE,
  startTestServer,
  TEST_START,
  type TestServer,
} from "../../support/test-server";
import { openPhone, type Phone } from "./phone";

export { expect };
export { expectAccessible, expectNoOverflow } from "./checks";
export { expectToast, untilSocketOpen } from "./phone";

const WEB_ROOT = resolve(process.env.WEB_ROOT ?? "dist/web");

type Fixtures = {
  /** Where the server's clock starts. It runs in real time, and `server.advance` moves it. */
  startAt: number | string;
  serverOptions: Parameters<typeof startTestServer>[0];
  server: TestServer;
  firm: TestFirm;
  /** Opens the app on a phone of its own. The test fails if the page throws. */
  openApp: (phone?: Phone) => ReturnType<typeof openPhone>;
  /** The demo, with its sample people, in place of `server`. */
  demo: Awaited<ReturnType<typeof startDemo>>;
  openDemo: Fixtures["openApp"];
};

async function lendPhones(
  browser: Browser,
  origin: string,
  use: (open: Fixtures["openApp"]) => Promise<void>,
) {
  const contexts: BrowserContext[] = [];
  const thrown: string[] = [];
  await use((phone = {}) =>
    openPhone(browser, origin, phone, (context) => {
      contexts.push(context);
      context.on("weberror", (event) =>
        thrown.push(String(event.error().stack)),
      );
    }),
  );
  await Promise.all(contexts.map((context) => context.close()));
  expect(thrown, "errors that the app did not catch").toEqual([]);
}

export const test = base.extend<Fixtures>({
  startAt: [TEST_START, { option: true }],
  serverOptions: [{}, { option: true }],

  server: async ({ startAt, serverOptions }, use) => {
    const server = await startTestServer({
      worker: true,
      webRoot: WEB_ROOT,
      clock: createSkippableClock(new Date(startAt).getTime()),
      ...serverOptions,
    });
    // As the demo does when it skips, so that open apps learn the new time at once.
    const travelTo = async (instant: number | string) => {
      await server.travelTo(instant);
      server.runtime.events.publish([{ kind: "resync" }]);
    };
    await use(
      Object.assign(Object.create(server), {
        travelTo,
        advance: (duration: number) => travelTo(server.clock.now() + duration),
      }),
    );
    await server.close();
  },

  firm: async ({ server }, use) => use(await setUpFirm(server)),

  openApp: ({ browser, server }, use) => lendPhones(browser, server.url, use),

  demo: async ({ startAt }, use) => {
    const demo = await startDemo({
      host: "127.0.0.1",
      port: 0,
      webRoot: WEB_ROOT,
      setupCode: SETUP_CODE,
      empty: false,
      clock: createSkippableClock(new Date(startAt).getTime()),
      logger: pino({ level: "error" }),
    });
    await use(demo);
    await demo.close();
  },

  openDemo: ({ browser, demo }, use) => lendPhones(browser, demo.url, use),
});
