import type { Page } from "@playwright/test";
import { registerPerson } from "../support/people";
import { fillFirm } from "./support/busy-firm";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  test,
} from "./support/fixtures";

const PHONES = {
  "light, 320 wide": { viewport: { width: 320, height: 640 } },
  "dark, Arabic, desktop": {
    scheme: "dark",
    language: "ar",
    viewport: { width: 1180, height: 820 },
  },
} as const;
/** Their last button opens a form. */
const WITH_SHEET = ["/services", "/coupons", "/emergency-contacts", "/cards"];

async function expectSound(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expectAccessible(page);
  await expectNoOverflow(page);
}

for (const [name, phone] of Object.entries(PHONES)) {
  test(`operator, cards, rewards, emergency, chat and rating screens hold: ${name}`, async ({
    server,
    firm,
    openApp,
  }) => {
    test.slow();
    for (const { as, paths } of await fillFirm(server, firm)) {
      const page = await openApp({ ...phone, as });
      for (const path of paths)
        await test.step(path, async () => {
          await page.goto(`/app${path}`);
          await expectSound(page);
          if (!WITH_SHEET.includes(path)) return;
          await page.getByRole("main").getByRole("button").last().click();
          await expect(page.getByRole("dialog")).toBeVisible();
          await expectSound(page);
        });
    }
  });

  test(`a new firm's set-up and the drawer hold: ${name}`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({
      ...phone,
      as: await registerPerson(server, "operator"),
    });
    await expect(page.getByRole("radio", { name: "EUR" })).toBeVisible();
    await expectSound(page);
    // A desktop's menu is always open.
    if (!name.endsWith("desktop"))
      await page.getByRole("main").getByRole("button").first().click();
    const entries = page.getByRole("navigation").getByRole("button");
    await expect(entries.first()).toBeInViewport({ ratio: 1 });
    await entries.last().scrollIntoViewIfNeeded();
    await expect(entries.last()).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await expectNoOverflow(page);
  });
}
