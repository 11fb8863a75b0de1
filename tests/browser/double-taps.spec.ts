import type { Locator, Page } from "@playwright/test";
import { ACTIONS } from "./support/actions";
import { expect, test } from "./support/fixtures";

const SLOWEST_DOUBLE_TAP = 300;

/** Runs in the page. Longer timers never fire, so however slow this machine is, the next tap is part of a double tap. */
function stopTimeAfter(limit: number) {
  const start = window.setTimeout;
  window.setTimeout = (action, ms, ...values) =>
    start(ms > limit ? () => {} : action, ms, ...values);
  window.tapsTaken = 0;
  document.addEventListener(
    "click",
    ({ target, isTrusted }) => {
      if (isTrusted && target.closest("#root, [aria-modal]"))
        window.tapsTaken += 1;
    },
    true,
  );
}

/** Gives a way to tap where this control is now, whatever has come to be there. */
async function thumbOver(page: Page, control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate(stopTimeAfter, SLOWEST_DOUBLE_TAP);
  return (slip = 0) =>
    page.mouse.click(x + width / 2 + slip, y + height / 2 + slip);
}

for (const { name, arrange } of ACTIONS.filter(({ noButton }) => !noButton))
  test(`${name}: a double tap does one thing`, async ({
    server,
    firm,
    openApp,
  }) => {
    const { page, button, done } = await arrange({ server, firm, openApp });
    const tap = await thumbOver(page, button);
    await tap();
    // Once before the reply, and once when the screen has moved on.
    await tap(4);
    await done();
    await tap(-8);
    expect(await page.evaluate(() => window.tapsTaken)).toBe(1);
    await done();
  });

test("a quick tap on a neighbouring control still counts", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({ as: await firm.addCustomer() });
  const tab = (name: string) => page.getByRole("tab", { name });
  const tap = await thumbOver(page, tab("Rewards"));
  await tap();
  await tab("Settings").click();
  await expect(tab("Settings")).toHaveAttribute("aria-selected", "true");
});
