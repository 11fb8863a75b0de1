import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { DAY, SECOND } from "@/shared/durations";
import { button, field, fillIn, shown } from "./support/controls";
import { expect, test, untilSocketOpen } from "./support/fixtures";
import { castOf } from "./support/news";
import { createSignal } from "./support/signal";

const tab = (page: Page, name: RegExp) => page.getByRole("tab", { name });
const onDevice = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test("with no signal and after a restart, there are still Past, an arrived message and the open booking's number", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, provider, job, say } = await castOf(server, firm);
  const signal = createSignal();
  const page = await openApp({ as: customer, prepare: signal.carry });
  await expect(shown(page, "Plumber")).toBeVisible();
  await job("completed");
  const { id } = await job("en_route");
  await say(provider, id, "Which door?");
  await expect(tab(page, /My Bookings, 1 unread message/)).toBeVisible();
  for (const kept of ["Which door?", provider.phone, "completedAt"])
    await expect.poll(() => onDevice(page)).toContain(kept);

  signal.lose();
  await page.goto("/app/bookings");
  await page.getByRole("radio", { name: /Past/ }).click();
  await expect(shown(page, "Completed")).toBeVisible();
  await page.goto(`/app/bookings/${id}`);
  await expect(button(page, /^Call/)).toBeVisible();
  await button(page, /^Chat/).click();
  await expect(shown(page, "Which door?")).toBeVisible();

  signal.regain();
  await expect
    .poll(() => customer.read(id))
    .toMatchObject({ unreadMessages: 0 });
  for (const step of ["arrived", "in_progress", "completed"] as const)
    await provider.progress(id, step);
  await expect.poll(() => onDevice(page)).not.toContain(provider.phone);
});

test("an edit after a lost reply makes no second one, and says that it was not applied", async ({
  firm,
  openApp,
}) => {
  const signal = createSignal();
  const page = await openApp({
    as: firm.operator,
    path: "/services",
    prepare: signal.carry,
  });
  await button(page, "Add a service").click();
  await fillIn(page, { "Name (English)": "Painter", Price: "80" });
  signal.loseAfter("POST /operator/service-types");
  await button(page, "Save").click();
  await expect(shown(page, "It may have gone through")).toBeVisible();

  signal.regain();
  await fillIn(page, { Price: "90" });
  await button(page, "Save").click();
  await expect(shown(page, "without the changes you made since")).toBeVisible();
  const { items } = await firm.operator.call("GET /service-types");
  expect(items.map((one) => one.basePriceMinor).sort()).toEqual([5000, 8000]);
});

test("an unread message reaches the device although a refresh interrupts its download", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, provider, job, say } = await castOf(server, firm);
  await say(customer, (await job("accepted")).id, "The key is under the mat");
  let requested;
  const page = await openApp({
    as: provider,
    prepare: (page) =>
      page.route(/\/messages\?/, () => (requested = true), { times: 1 }),
  });
  await expect.poll(() => requested).toBe(true);
  await untilSocketOpen(page);
  server.runtime.events.publish([{ kind: "resync" }]);
  await expect.poll(() => onDevice(page)).toContain("under the mat");
});

test("a deleted person leaves the other party's running app and device", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, provider, job, say } = await castOf(server, firm);
  const { id } = await job("completed");
  await say(customer, id, "The key is under the mat");
  const page = await openApp({ as: provider, path: `/bookings/${id}` });
  await expect(shown(page, "Sample customer")).toBeVisible();
  await untilSocketOpen(page);
  await expect.poll(() => onDevice(page)).toContain("under the mat");

  await customer.call("DELETE /me");
  const traces = /Sample customer|Example Street|under the mat/;
  await expect(page.locator("#root").getByText(traces)).toHaveCount(0);
  await expect(button(page, "Call")).toBeHidden();
  await expect.poll(() => onDevice(page)).not.toMatch(traces);
});

test("an open chat loses its box at closing time, with no word from the server", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, job } = await castOf(server, firm);
  const { id } = await job("completed");
  const signal = createSignal();
  const page = await openApp({
    as: provider,
    path: `/bookings/${id}/chat`,
    prepare: (page) => signal.carry(page).then(() => page.clock.install()),
  });
  await expect(field(page, "Message")).toBeVisible();
  await page.waitForLoadState("networkidle");
  signal.lose();
  await page.clock.fastForward(DAY + SECOND);
  await expect(shown(page, "This chat is closed")).toBeVisible();
  await expect(field(page, "Message")).toBeHidden();
});

test("what release 0.1.0 kept on a device opens whole, with no signal", async ({
  openApp,
}) => {
  // A copy of `localStorage` from that release's web app.
  const kept = JSON.parse(
    readFileSync(
      new URL("support/devices-0.1.0.json", import.meta.url),
      "utf8",
    ),
  );
  const openOld = (stored) =>
    openApp({
      stored,
      async prepare(page) {
        const signal = createSignal();
        signal.lose();
        await signal.carry(page);
        await page.clock.install({ time: kept.at });
      },
    });

  const customer = await openOld(kept.customer);
  await tab(customer, /Rewards/).click();
  await expect(shown(customer, kept.referralCode)).toBeVisible();
  await tab(customer, /My Bookings, 1/).click();
  await customer.getByRole("radio", { name: /Past/ }).click();
  await shown(customer, "Completed").click();
  await expect(shown(customer, "12 Example Street")).toBeVisible();
  await customer.goto(`/app/bookings/${kept.bookingId}`);
  await expect(shown(customer, "The tap drips")).toBeVisible();
  await button(customer, /^Chat/).click();
  await expect(shown(customer, "Not sent yet")).toBeVisible();
  await expect(field(customer, "Message")).toHaveValue("Half a message");
  await customer.goto(`/app/book/${kept.serviceId}`);
  await expect(customer.locator("textarea")).toHaveValue("Half a note");

  const provider = await openOld(kept.provider);
  await expect(button(provider, "Arrived")).toBeVisible();
  await expect(provider.getByRole("switch")).toBeChecked();
  await tab(provider, /Profile/).click();
  await expect(
    provider.getByRole("checkbox", { name: /Plumber/ }),
  ).toBeChecked();
  await tab(provider, /Agenda/).click();
  await provider.getByRole("radio", { name: /Past/ }).click();
  await expect(shown(provider, "Completed")).toBeVisible();
});
