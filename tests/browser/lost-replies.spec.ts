import { common, errors } from "@/lib/i18n/en";
import { routes } from "@/shared/contract";
import { FAILURES } from "@/shared/failures";
import { ACTIONS } from "./support/actions";
import { shown } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { createSignal } from "./support/signal";

const NOT_WRITES = {
  "POST /bookings/quote": "only reads",
  "POST /coupons/check": "only reads",
  "POST /hours/preview": "only reads",
  "POST /bookings/:id/location": "the next position replaces it within 10 s",
};

test("every write in the contract has a row", () => {
  const missing = Object.keys(routes).filter(
    (name) =>
      !name.startsWith("GET") &&
      !(name in NOT_WRITES) &&
      !ACTIONS.some(({ route }) => route === name),
  );
  expect(missing).toEqual([]);
});

for (const { name, route, arrange } of ACTIONS.filter(({ route }) => route))
  test(`${name}: a lost reply neither doubles nor misleads`, async ({
    server,
    firm,
    openApp,
  }) => {
    const signal = createSignal();
    const { page, button, act, again, done } = await arrange({
      server,
      firm,
      openApp: (phone = {}) =>
        openApp({
          ...phone,
          prepare: (page) =>
            Promise.all([signal.carry(page), phone.prepare?.(page)]),
        }),
    });
    const busy = page.locator("[aria-busy=true]").filter({ visible: true });

    signal.loseAfter(route);
    await (button ? button.click() : act());
    await expect(shown(page, "Can't reach the server").first()).toBeVisible();
    await expect(busy).toHaveCount(0);

    const usable = button?.and(page.locator(":not([aria-disabled=true])"));
    if (again || (await usable?.isVisible())) {
      signal.regainOnRetry();
      await (again ? again() : button.click());
      await expect.poll(signal.isUp, "the retry is sent").toBe(true);
    }
    signal.regain();

    await expect(shown(page, common.connection.unreachable)).toHaveCount(0);
    await done();
    await expect(busy).toHaveCount(0);
    const alerts = await page.getByRole("alert").allInnerTexts();
    const refusals = Object.keys(FAILURES).filter((code) =>
      alerts.some((text) => text.includes(errors[code])),
    );
    expect(refusals).toEqual([]);
  });
