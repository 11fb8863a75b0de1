import type { Page } from "@playwright/test";
import { apiCaller } from "@/server/demo/api-client";
import { LONDON, PASSWORD, refusalOf } from "../support/people";
import { button, field } from "./support/controls";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  expectToast,
  test,
} from "./support/fixtures";

const stored = (page: Page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage }));
const personalKeys = (page: Page) =>
  page.evaluate(() =>
    Object.keys(localStorage).filter((key) => /^personal\.|token/.test(key)),
  );

async function pickLanguage(page: Page, row: RegExp, name: string) {
  await button(page, row).click();
  await page.getByRole("radio", { name }).click();
}

test("acceptance check 12: language change", async ({ firm, openApp }) => {
  const page = await openApp({ as: await firm.addCustomer(), at: LONDON });
  await expect(page.getByText("Plumber")).toBeVisible();
  let loads = 0;
  page.on("load", () => loads++);

  await page.getByRole("tab", { name: "Settings" }).click();
  await pickLanguage(page, /^Language/, "Español");
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  await page.getByRole("tab", { name: "Inicio" }).click();
  await expect(page.getByText("Fontanero")).toBeVisible();
  await expect(page.getByText("Plumber")).toBeHidden();
  expect(loads).toBe(0);

  await page.reload();
  await expect(page.getByText("Fontanero")).toBeVisible();
});

test("Arabic turns the layout round at once", async ({ firm, openApp }) => {
  const page = await openApp({
    as: await firm.addCustomer(),
    path: "/settings",
  });
  const firstTabX = async () =>
    (await page.getByRole("tab").first().boundingBox())?.x;
  expect(await firstTabX()).toBe(0);
  await pickLanguage(page, /^Language/, "العربية");
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect.poll(firstTabX).toBeGreaterThan(280);
  await expectNoOverflow(page);
});

test("edits the profile, and Settings shows the change", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer({ name: "Old name" });
  const page = await openApp({ as: customer, path: "/settings" });
  await button(page, /^Old name/).click();
  await field(page, "Name").fill("New %{name} <b>");
  await field(page, "Phone number").fill(firm.operator.phone);
  await button(page, "Save").click();
  await expect(page.getByText("already has an account")).toBeVisible();

  await field(page, "Phone number").fill("020 7946 0958");
  await button(page, "Save").click();
  await expect(
    button(page, "New %{name} <b> Customer · +442079460958"),
  ).toBeVisible();
});

test("a new password keeps this phone signed in, and signs the other out", async ({
  firm,
  server,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const signIn = (password: string) =>
    apiCaller(() => server.url)("POST /auth/sign-in", {
      body: { phone: customer.phone, password },
    });
  const other = await openApp({ as: await signIn(PASSWORD) });
  await expect(other.getByRole("tab", { name: "Home" })).toBeVisible();
  const page = await openApp({ as: customer, path: "/settings/password" });
  // The socket is closed for the old token before the new one arrives.
  await page.route("**/me/password", async (route) => {
    const response = await route.fetch();
    if (response.ok())
      await expect(other.getByText("You were signed out")).toBeVisible();
    await route.fulfill({ response });
  });

  await field(page, "Current password").fill("wrong");
  await field(page, "New password").fill("a new password");
  await button(page, "Save").click();
  await expect(page.getByText("isn't your current password")).toBeVisible();
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Save").click();
  await expectToast(page, "Password changed");

  await page.goto("/app/settings");
  await expect(page.getByText(customer.phone)).toBeVisible();
  expect((await signIn("a new password")).user.id).toBe(customer.id);
});

test("a 401 returns to Sign-in and clears personal data", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  await customer.book();
  const page = await openApp({ as: customer, path: "/bookings" });
  await expect.poll(() => stored(page)).toContain(LONDON.label);

  await page.goto("/health");
  await customer.call("POST /auth/sign-out");
  await page.goto("/app/bookings");
  await expect(page.getByText("You were signed out")).toBeVisible();
  await expect.poll(() => personalKeys(page)).toEqual([]);
  expect(await stored(page)).not.toContain(LONDON.label);
});

test("signing out revokes the token and clears personal data", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer, path: "/settings" });
  await button(page, "Sign out").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(page.getByText("You were signed out")).toBeHidden();
  await expect.poll(() => personalKeys(page)).toEqual([]);
  expect(await refusalOf(customer.call("GET /me"))).toMatchObject({
    status: 401,
  });
});

test("deletion waits for open bookings, then erases the account", async ({
  firm,
  server,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const booking = await customer.book();
  const page = await openApp({ as: customer, path: "/settings" });
  await button(page, "Delete my account").click();
  await button(page, "Delete for good").click();
  await expect(page.getByRole("alert")).toHaveText(/Finish or cancel/);

  await customer.cancel(booking.id);
  await button(page, "Delete for good").click();
  await expectToast(page, "Your account was deleted");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => personalKeys(page)).toEqual([]);
  expect(
    await server.query("select id from users where phone = $1", [
      customer.phone,
    ]),
  ).toEqual([]);
});

test("the app opens signed in without the server, from a cache that holds no phone number", async ({
  firm,
  openApp,
}) => {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  await provider.accept((await customer.book()).id);
  const page = await openApp({ as: customer, path: "/settings" });
  await expect(page.getByText(customer.phone)).toBeVisible();
  await page.getByRole("tab", { name: "My Bookings" }).click();
  await expect.poll(() => stored(page)).toContain(provider.name);
  for (const { phone } of [customer, provider])
    expect(await stored(page)).not.toContain(phone.slice(3));

  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  // Twice, since the failed refetches of the first start must not empty the cache.
  for (let start = 0; start < 2; start++) {
    await page.reload();
    await expect(
      page.getByText("Can't reach the server. Trying again"),
    ).toBeVisible();
    await expect(
      page.getByRole("button", { name: provider.name }),
    ).toBeVisible();
    await page.waitForRequest("**/health");
  }
});

for (const scheme of ["light", "dark"] as const)
  test(`Settings is accessible and fits a small phone: ${scheme}`, async ({
    firm,
    openApp,
  }) => {
    const as = await firm.addCustomer({ name: "A very long name ".repeat(5) });
    const page = await openApp({
      as,
      scheme,
      path: "/settings",
      viewport: { width: 320, height: 568 },
    });
    for (const [open, close] of [
      [/^Language/, "Close"],
      [/^Delete my account/, "Close"],
      [/^A very long name/, "Back"],
      [/^Change password/, "Back"],
    ] as const) {
      await button(page, open).click();
      await expect(button(page, close)).toBeVisible();
      await expectAccessible(page);
      await expectNoOverflow(page);
      await button(page, close).click();
    }
    await expectAccessible(page);
    await expectNoOverflow(page);
  });
