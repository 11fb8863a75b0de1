/* The README's pictures: the built web app against the demo. */
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { pino } from "pino";
import config from "@/playwright.config";
import { createSkippableClock } from "@/server/clock";
import { startDemo } from "@/server/demo/start-demo";
import { PACKAGE_ROOT, WEB_ROOT } from "@/server/package-root";

const demo = await startDemo({
  host: "127.0.0.1",
  port: 0,
  webRoot: WEB_ROOT,
  logger: pino({ level: "warn" }),
  setupCode: "screenshots",
  empty: false,
  clock: createSkippableClock(Date.parse("2027-01-12T11:20:00Z")),
});
const browser = await chromium.launch(config.use?.launchOptions);
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    geolocation: { latitude: 51.5074, longitude: -0.1278 },
    permissions: ["geolocation"],
  });
  const shoot = async (name: string) => {
    await page.waitForTimeout(2500);
    await page.screenshot({
      path: join(PACKAGE_ROOT, "docs", "screenshots", `${name}.png`),
    });
  };

  await page.goto(`${demo.url}/app/`);
  await page
    .getByRole("button", { name: /customer/i })
    .first()
    .click();
  const plumber = page.getByRole("button", { name: /Plumber/ });
  await plumber.waitFor();
  await shoot("home");
  await plumber.click();
  await page.getByRole("radio", { name: /^Schedule/ }).click();
  await shoot("booking");
  await page.getByRole("radio", { name: /^Now/ }).click();
  await page.getByRole("button", { name: /^Confirm/ }).click();
  await page.waitForTimeout(14_000);
  await shoot("status");

  await page.evaluate(() => localStorage.clear());
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(`${demo.url}/app/`);
  await page.getByRole("button", { name: "Sample operator" }).click();
  await page.getByTestId("diary-entry").first().waitFor();
  // Until the alerts' toasts have gone.
  await page.waitForTimeout(4000);
  await shoot("diary");
} finally {
  await browser.close();
  await demo.close();
}
