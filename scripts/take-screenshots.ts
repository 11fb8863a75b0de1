/* The README's pictures: the built web app against the demo. */
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { pino } from "pino";
import config from "@/playwright.config";
import { startDemo } from "@/server/demo/start-demo";
import { PACKAGE_ROOT, WEB_ROOT } from "@/server/package-root";

const demo = await startDemo({
  host: "127.0.0.1",
  port: 0,
  webRoot: WEB_ROOT,
  logger: pino({ level: "warn" }),
  setupCode: "screenshots",
  empty: false,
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
  await shoot("booking");
  await page.getByRole("button", { name: /^Confirm/ }).click();
  await page.waitForTimeout(14_000);
  await shoot("status");
} finally {
  await browser.close();
  await demo.close();
}
