import type { Page } from "@playwright/test";
import sharp from "sharp";
import { groupedPhone } from "@/shared/phone";
import { LONDON, PASSWORD, refusalOf, signIn } from "../support/people";
import { button, field, fillIn } from "./support/controls";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  expectToast,
  test,
} from "./support/fixtures";
import { choosePhoto, samplePhoto } from "./support/provider";
import { createSignal } from "./support/signal";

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
  await expect(field(page, "Password")).toBeHidden();
  await field(page, "Phone number").fill(firm.operator.phone);
  await button(page, "Save").click();
  await expect(field(page, "Password")).toHaveAccessibleDescription(
    /Enter your password/,
  );
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Save").click();
  await expect(page.getByText("already has an account")).toBeVisible();

  await field(page, "Phone number").fill("020 7946 0958");
  await button(page, "Save").click();
  await expect(
    button(page, "New %{name} <b> Customer · +44 20 7946 0958"),
  ).toBeVisible();

  await button(page, /^New /).click();
  await field(page, "Name").fill("Newer name");
  await customer.call("PATCH /me", {
    body: { phone: "+442079460959", password: PASSWORD },
  });
  await button(page, "Save").click();
  await expect(
    button(page, "Newer name Customer · +44 20 7946 0959"),
  ).toBeVisible();
});

test("a photo with more pixels than the server takes is shrunk before it is sent", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const body = await sharp(await samplePhoto())
    .resize(4000, 4000)
    .jpeg({ progressive: true })
    .toBuffer();
  expect(
    await refusalOf(provider.call("PUT /provider/photo", { body })),
  ).toMatchObject({ code: "too_large" });

  const page = await openApp({ as: provider, path: "/profile" });
  await choosePhoto(page, body);
  await expect(button(page, "Change photo")).toBeVisible();
  expect(await provider.call("GET /provider/profile")).toHaveProperty(
    "photoUrl",
  );
});

test("a new password keeps this phone signed in, and signs the other out", async ({
  firm,
  server,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const other = await openApp({ as: await signIn(server, customer) });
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
  await expect(page.getByText(groupedPhone(customer.phone))).toBeVisible();
  expect((await signIn(server, customer, "a new password")).user.id).toBe(
    customer.id,
  );
});

test("a password change whose reply was lost is found out at once, or with no signal explained after a restart", async ({
  firm,
  openApp,
}) => {
  const signal = createSignal();
  const page = await openApp({
    as: await firm.addCustomer(),
    path: "/settings",
    prepare: signal.carry,
  });
  await expect(page.getByText("+44")).toBeVisible();
  await button(page, "Change password").click();
  await fillIn(page, {
    "Current password": PASSWORD,
    "New password": "a new password",
  });
  await page.route(
    "**/me/password",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, "Save").click();
  await expectToast(page, "Password changed");

  await button(page, "Change password").click();
  await fillIn(page, {
    "Current password": "a new password",
    "New password": "a newer password",
  });
  signal.loseAfter("POST /me/password");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/may have gone through/);
  await page.reload();
  signal.regain();
  await expect(
    page.getByText("Your password was changed. Sign in with the new one."),
  ).toBeVisible();
});

test("a language and a sign-out chosen with no signal are sent when it returns", async ({
  server,
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  const otherDevice = await signIn(server, provider);
  const page = await openApp({ as: provider, at: LONDON, path: "/settings" });
  await expect(page.getByText(groupedPhone(provider.phone))).toBeVisible();

  await page.context().setOffline(true);
  await pickLanguage(page, /^Language/, "Español");
  await expect(page.getByText("will switch to Español")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, "Cerrar").click();
  await expect
    .poll(async () => (await otherDevice.call("GET /me")).language)
    .toBe("es");

  await page.context().setOffline(true);
  await button(page, "Cerrar sesión").click();
  await button(page.getByRole("dialog"), "Cerrar sesión").click();
  await expect(button(page, "Iniciar sesión")).toBeVisible();
  const online = async () =>
    (await otherDevice.call("GET /provider/profile")).online;
  expect(await online()).toBe(true);
  await page.context().setOffline(false);
  await expect.poll(online).toBe(false);
});

test("Rewards promises credit only while a referral earns some", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({
    as: await firm.addCustomer(),
    path: "/rewards",
  });
  await expect(
    page.getByText("no referral reward at the moment"),
  ).toBeVisible();
  await expect(page.getByText(/you earn|comes off/)).toHaveCount(0);
  await firm.operator.call("PATCH /operator/settings", {
    body: { referralRewardMinor: 500 },
  });
  await expect(page.getByText(/you earn \S*5\.00 of credit/)).toBeVisible();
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
  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => personalKeys(page)).toEqual([]);
  expect(
    await server.query("select id from users where phone = $1", [
      customer.phone,
    ]),
  ).toEqual([]);
});

test("the app opens signed in without the server, from a cache that keeps an open booking's number", async ({
  firm,
  openApp,
}) => {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  await provider.accept((await customer.book()).id);
  const page = await openApp({ as: customer, path: "/settings" });
  await expect(page.getByText(groupedPhone(customer.phone))).toBeVisible();
  await page.getByRole("tab", { name: "My Bookings" }).click();
  await expect.poll(() => stored(page)).toContain(provider.name);
  expect(await stored(page)).toContain(provider.phone);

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
      button(page, new RegExp(`Plumber.*${provider.name}`)),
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
