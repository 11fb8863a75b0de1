import { resolve } from "node:path";
import { test as base, expect, type BrowserContext } from "@playwright/test";
import { createSkippableClock } from "@/server/clock";
import { setUpFirm, type TestFirm } from "../../support/people";
import {
  startTestServer,
  TEST_START,
  type TestServer,
} from "../../support/test-server";
import { openPhone, type Phone } from "./phone";

export { expect };
export { expectAccessible, expectNoOverflow } from "./checks";

export const WEB_ROOT = resolve(process.env.WEB_ROOT ?? "dist/web");

type Fixtures = {
  /** Where the server's clock starts. It runs in real time, and `server.advance` moves it. */
  startAt: number | string;
  serverOptions: Parameters<typeof startTestServer>[0];
  server: TestServer;
  firm: TestFirm;
  /** Opens the app on a phone of its own. The test fails if the page throws. */
  openApp: (phone?: Phone) => ReturnType<typeof openPhone>;
};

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

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const thrown: string[] = [];
    await use((phone = {}) =>
      openPhone(browser, server.url, phone, (context) => {
        contexts.push(context);
        context.on("weberror", (event) =>
          thrown.push(String(event.error().stack)),
        );
      }),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(thrown, "errors that the app did not catch").toEqual([]);
  },
});
