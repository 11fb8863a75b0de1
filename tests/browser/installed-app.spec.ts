import fs from "node:fs";
import { join, resolve } from "node:path";
import type { Page } from "@playwright/test";
import { FULL_BROWSER } from "@/playwright.config";
import { finishWebApp } from "@/scripts/support/finish-web-app";
import { LONDON } from "../support/people";
import { button, shown } from "./support/controls";
import { lead, visible } from "./support/customer";
import { expect, test as base, untilSocketOpen } from "./support/fixtures";

/** Serves a copy of the build, which a test may turn into a new release. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverOptions: async ({}, use, { outputDir }) => {
    const webRoot = join(outputDir, "web");
    fs.cpSync(resolve(process.env.WEB_ROOT ?? "dist/web"), webRoot, {
      recursive: true,
    });
    await use({ webRoot });
    fs.rmSync(webRoot, { recursive: true });
  },
});

test.use({ launchOptions: FULL_BROWSER });

const untilInstalled = (page: Page) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === "activated",
  );

test("a first visit paints before its script, and Home with its icons takes under 400 kB", async ({
  firm,
  openApp,
}) => {
  await firm.operator.call("PATCH /operator/service-types/:id", {
    params: firm.service,
    body: { icon: "dog-side" },
  });
  const bytes: Promise<number>[] = [];
  const page = await openApp({
    as: await firm.addCustomer(),
    at: LONDON,
    async prepare(opening) {
      // Home must need none of the later downloads.
      await opening.route(/\/(later-parts|rules)-/, () => {});
      await opening.route(/\/index-\w+\.js/, async (route) => {
        await expect(shown(opening, "Home Services")).toBeVisible();
        await route.fallback();
      });
      opening.on("requestfinished", (request) =>
        bytes.push(
          request.sizes().then(
            (size) => size.responseBodySize + size.responseHeadersSize,
            () => 0,
          ),
        ),
      );
    },
  });
  await expect(visible(page, "job-address")).toContainText("London");
  await expect(
    page.locator("svg[data-icon=crosshairs-gps] path"),
  ).toBeVisible();
  await expect(
    button(page, /Plumber/).locator("[data-icon=dog-side]"),
  ).toHaveCSS("mask-image", /\/app\/icons\/dog-side\.svg/);
  const total = (await Promise.all(bytes)).reduce((sum, size) => sum + size);
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThan(400_000);
});

test("it installs although the question about location is never answered", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({
    as: await firm.addCustomer(),
    serviceWorkers: "allow",
    prepare: (opening) =>
      opening.addInitScript(() => {
        navigator.permissions.query = async () => ({ state: "prompt" });
        navigator.geolocation.getCurrentPosition = () => (window.asked = true);
      }),
  });
  await untilInstalled(page);
  expect(await page.evaluate(() => window.asked)).toBe(true);
});

test("it can be installed, opens with no signal, and takes a new release at its next start", async ({
  firm,
  openApp,
  server,
  serverOptions: { webRoot },
}) => {
  const customer = await firm.addCustomer();
  await customer.book();
  const page = await openApp({
    as: customer,
    at: LONDON,
    serviceWorkers: "allow",
  });
  await untilInstalled(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    "Page.getInstallabilityErrors",
  );
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
  ).toEqual([]);
  expect(await devTools.send("Page.getAppManifest")).toMatchObject({
    errors: [],
    manifest: { name: "Home Services" },
  });
  await page.waitForFunction(() =>
    ["Ambulance", "requested"].every((text) =>
      JSON.stringify(localStorage).includes(text),
    ),
  );

  await server.stop();
  await page.context().setOffline(true);
  await page.goto("/app/emergency");
  await expect(page.getByTestId("emergency-contact").first()).toContainText(
    "999",
  );
  await page.goto("/app/bookings");
  await visible(page, "booking-card").click();
  await expect(lead(page)).toBeVisible();

  const index = join(webRoot, "index.html");
  fs.writeFileSync(
    index,
    fs
      .readFileSync(index, "utf8")
      .replace("<body", '<body data-release="next"'),
  );
  for (const ending of [".br", ".gz"]) fs.rmSync(index + ending);
  await finishWebApp(webRoot);
  for (const ending of [".br", ".gz"])
    fs.rmSync(join(webRoot, `service-worker.js${ending}`));
  await server.start();
  await page.context().setOffline(false);
  await page.addInitScript(() =>
    navigator.serviceWorker.addEventListener(
      "controllerchange",
      () => (window.workerChanged = true),
    ),
  );
  await page.reload();
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await page.waitForFunction(() => window.workerChanged);
  await untilInstalled(page);

  await server.stop();
  await page.reload();
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await expect(lead(page)).toBeVisible();
  await server.start();
});

test("a browser that takes alerts only from a service worker gets them, and a tap opens the booking", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  const customer = await firm.addCustomer();
  const { id } = await customer.book();
  const page = await openApp({
    as: customer,
    serviceWorkers: "allow",
    async prepare(opening) {
      await opening.context().grantPermissions(["notifications"]);
      await opening.addInitScript(() => {
        // As on Android.
        window.Notification = new Proxy(Notification, {
          construct() {
            throw new TypeError("Illegal constructor");
          },
        });
      });
    },
  });
  await untilInstalled(page);
  await untilSocketOpen(page);
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await provider.takeTo(id, "accepted");

  const [worker] = page.context().serviceWorkers();
  const targets = () =>
    worker.evaluate(async () =>
      (await registration.getNotifications()).map(({ data }) => data),
    );
  await expect.poll(targets).toEqual([{ screen: "booking", bookingId: id }]);
  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    dispatchEvent(new NotificationEvent("notificationclick", { notification }));
  });
  await expect(page).toHaveURL(`/app/bookings/${id}`);
  await expect.poll(targets).toEqual([]);
});
