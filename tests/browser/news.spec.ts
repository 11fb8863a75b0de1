import type { Page } from "@playwright/test";
import { NOTICE_KINDS } from "@/shared/contract/notices";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { castOf, NEWS } from "./support/news";

/** Stands in for the browser's notifications, and keeps their titles over a reload. */
function recordAlerts() {
  window.Notification = class {
    static permission = "granted";
    constructor(title: string) {
      sessionStorage.rung = `${sessionStorage.rung ?? ""}\n${title}`;
    }
    close() {}
  };
}

const timesRung = async (page: Page, title: string) =>
  (await page.evaluate(() => sessionStorage.rung ?? ""))
    .split("\n")
    .filter((rung: string) => rung === title).length;

for (const kind of NOTICE_KINDS)
  test(`${kind}: news that came while the app was closed rings once, and waits with its next step`, async ({
    server,
    firm,
    openApp,
  }) => {
    const { to, happen, says, step } = NEWS[kind];
    const cast = await castOf(server, firm);
    const person = to === "operator" ? firm.operator : cast[to];
    const unseenKinds = async () =>
      (await person.call("GET /me/notices")).items.map((one) => one.kind);
    await happen(cast);
    await expect.poll(unseenKinds).toContain(kind);

    const page = await openApp({
      as: person,
      prepare: (page) => page.addInitScript(recordAlerts),
    });
    await expect.poll(() => timesRung(page, says)).toBe(1);

    if (step) {
      const notice = page.getByTestId("notice").filter({ hasText: says });
      await button(notice, step[0]).click();
      await expect(page).toHaveURL(step[1]);
    } else {
      // This is also a restart, with the notice still unseen.
      await page.goto("/app/attention");
    }
    await expect.poll(unseenKinds).not.toContain(kind);
    expect(await timesRung(page, says)).toBe(1);
  });
