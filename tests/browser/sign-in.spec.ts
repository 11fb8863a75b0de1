import type { Page } from "@playwright/test";
import { PASSWORD } from "../support/people";
import { SETUP_CODE } from "../support/test-server";
import { button } from "./support/controls";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  test,
} from "./support/fixtures";

const field = (page: Page, name: string) => page.getByRole("textbox", { name });

const homeTab = (page: Page) => page.getByRole("tab", { name: "Home" });

async function signIn(page: Page, phone: string, password = PASSWORD) {
  await field(page, "Phone number").fill(phone);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

async function fillRegistration(page: Page, phone = "020 7946 0958") {
  await field(page, "Name").fill("Sample person");
  await field(page, "Phone number").fill(phone);
  await field(page, "Password").fill(PASSWORD);
}

test("signs in with a number as people write it, and stays signed in", async ({
  firm,
  openApp,
}) => {
  await firm.addCustomer({ phone: "+442079460958" });
  await firm.operator.call("PATCH /operator/settings", {
    body: { name: "Sample Repairs", phone: "+442079460000" },
  });
  const page = await openApp();
  await expect(
    page.getByRole("heading", { name: "Sample Repairs" }),
  ).toBeVisible();
  await expect(page.getByText("Forgot your password?")).toBeVisible();
  await expect(button(page, /Sample Repairs.*\+44.20.7946.0000/)).toBeVisible();
  await expect(page.getByText("Try the demo")).toBeHidden();

  await signIn(page, "020 7946 0958", "not the password");
  await expect(page.getByText("don't match")).toBeVisible();
  await expect(field(page, "Phone number")).toHaveValue("020 7946 0958");

  await signIn(page, "020 7946 0958");
  await expect(homeTab(page)).toBeVisible();
  await page.reload();
  await expect(homeTab(page)).toBeVisible();
  await expect(page.getByText("Skip ahead")).toBeHidden();
});

test("a link waits for the sign-in, and the next account does not open where the last one stopped", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const { id } = await customer.book();
  const page = await openApp({ path: `/bookings/${id}` });
  await signIn(page, customer.phone);
  await expect(page.getByTestId("status-lead")).toBeVisible();

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await signIn(page, customer.phone);
  await expect(homeTab(page)).toHaveAttribute("aria-selected", "true");
});

test("finds a country by its short name, and reads Devanagari digits with its help", async ({
  firm,
  openApp,
}) => {
  await firm.addCustomer({ phone: "+919876543210" });
  const page = await openApp();
  await button(page, "Country: United Kingdom +44").click();
  for (const [typed, first] of [
    ["UK", "United Kingdom"],
    ["usa", "United States"],
    ["UAE", "United Arab Emirates"],
  ]) {
    await field(page, "Search").fill(typed);
    await expect(
      button(page.getByRole("dialog"), /\+\d/).first(),
    ).toContainText(first);
  }
  await field(page, "Search").fill("india");
  await button(page, "India +91").click();
  await signIn(page, "९८७६५४३२१०");
  await expect(homeTab(page)).toBeVisible();
});

test("registration puts each fault beside its field and loses nothing", async ({
  firm,
  server,
  openApp,
}) => {
  const friend = await firm.addCustomer({ phone: "+442079460000" });
  const page = await openApp();
  await button(page, "Create an account").click();

  await field(page, "Phone number").fill("12");
  await field(page, "Password").fill("short");
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toHaveText([
    /Enter a name/,
    /whole number/,
    /8 to 128/,
  ]);
  await expect(field(page, "Name")).toBeFocused();

  await fillRegistration(page, "020 7946 0000");
  await button(page, "Create account").click();
  await expect(field(page, "Phone number")).toHaveAccessibleDescription(
    /already has an account/,
  );

  await field(page, "Phone number").fill("020 7946 0958");
  await field(page, "Referral code").fill("NOBODY00");
  await button(page, "Create account").click();
  await expect(field(page, "Referral code")).toHaveAccessibleDescription(
    /unknown/,
  );

  await field(page, "Referral code").fill(
    ` ${friend.referralCode.toLowerCase()} `,
  );
  await button(page, "Create account").dblclick();
  await expect(homeTab(page)).toBeVisible();
  expect(
    await server.query(
      "select name, role, referred_by from users where phone = '+442079460958'",
    ),
  ).toEqual([
    { name: "Sample person", role: "customer", referred_by: friend.id },
  ]);
});

test("a doubtful number is shown with its country and asked about, and a taken one leads to Sign-in", async ({
  openApp,
}) => {
  async function registerDoubtful() {
    const page = await openApp({ path: "/register" });
    await fillRegistration(page, "07400 12345");
    await button(page, "Create account").click();
    await expect(page.getByRole("dialog")).toContainText(
      "+44 740012345 (United Kingdom)",
    );
    return page;
  }
  const first = await registerDoubtful();
  await button(first, "Correct it").click();
  await expect(field(first, "Phone number")).toHaveAccessibleDescription(
    /doesn't look right/,
  );
  await button(first, "Create account").click();
  await button(first, "Yes, it's right").click();
  await expect(homeTab(first)).toBeVisible();

  const second = await registerDoubtful();
  await button(second, "Yes, it's right").click();
  await button(second, "Go to Sign-in").click();
  await signIn(second, "07400 12345");
  await expect(homeTab(second)).toBeVisible();
});

test("a new provider gets the provider's tabs", async ({ openApp }) => {
  const page = await openApp({ path: "/register" });
  await page.getByRole("radio", { name: /^Provider/ }).click();
  await fillRegistration(page);
  await button(page, "Create account").click();
  await expect(page.getByRole("tab", { name: "Agenda" })).toBeVisible();
});

test("the set-up link registers the first operator, once", async ({
  server,
  openApp,
}) => {
  const first = await openApp({ path: `/?setup=${SETUP_CODE}` });
  await expect(first.getByRole("radio", { name: /^Operator/ })).toBeChecked();
  await fillRegistration(first);
  await button(first, "Create account").click();
  await expect(button(first, "Menu")).toBeVisible();
  expect(first.url()).not.toContain(SETUP_CODE);

  const second = await openApp({ path: "/register" });
  await button(second, "I have a set-up code").click();
  await fillRegistration(second, "020 7946 0001");
  await field(second, "Set-up code").fill(SETUP_CODE);
  await button(second, "Create account").click();
  await expect(second.getByText("is wrong, or has been used")).toBeVisible();
  expect(await server.query("select role from users")).toEqual([
    { role: "operator" },
  ]);
});

test("leaving a half-filled registration asks first", async ({ openApp }) => {
  const page = await openApp({ path: "/register" });
  await field(page, "Name").fill("Sample person");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Name")).toHaveValue("Sample person");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(button(page, "Sign in")).toBeVisible();
});

test("an unreachable server shows a banner, which goes when it is back", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: "/register" });
  await expect(button(page, "Country: United Kingdom +44")).toBeVisible();
  await fillRegistration(page);
  await server.stop();
  await button(page, "Create account").click();
  const banner = page.getByText("Can't reach the server. Trying again");
  await expect(banner).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText(/Check your connection/);

  await server.start();
  await expect(banner).toBeHidden();
  expect(await server.query("select id from users")).toEqual([]);
  await button(page, "Create account").click();
  await expect(homeTab(page)).toBeVisible();
});

test("a slow server shows progress, and times out at 15 s", async ({
  openApp,
}) => {
  const page = await openApp({
    prepare: (page) => page.route("**/auth/sign-in", () => undefined),
  });
  const started = performance.now();
  await signIn(page, "020 7946 0958");
  await expect(button(page, "Sign in")).toHaveAttribute("aria-busy", "true");
  await expect(page.getByText("took too long")).toBeVisible();
  expect(performance.now() - started).toBeGreaterThanOrEqual(15_000);
  await expect(button(page, "Sign in")).toBeEnabled();
});

test("a language picked on Sign-in goes to the account, and follows it to another phone", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp();
  await field(page, "Phone number").fill(customer.phone);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Language: English").click();
  await page.getByRole("radio", { name: "Français" }).click();
  await button(page, "Se connecter").click();
  await expect(page.getByRole("tab", { name: "Accueil" })).toBeVisible();
  await expect
    .poll(async () => (await customer.call("GET /me")).language)
    .toBe("fr");

  const other = await openApp();
  await signIn(other, customer.phone);
  await expect(other.getByRole("tab", { name: "Accueil" })).toBeVisible();
});

test("a language that was unsent at sign-out goes to its owner's next sign-in, and to nobody else's", async ({
  firm,
  openApp,
}) => {
  const [owner, other] = [await firm.addCustomer(), await firm.addCustomer()];
  for (const [next, language, home] of [
    [other, "en", "Home"],
    [owner, "fr", "Accueil"],
  ]) {
    const page = await openApp({ path: "/settings" });
    await signIn(page, owner.phone);
    await button(page, /^Language English/).click();
    await page.route("**/me", (route) => route.abort());
    await page.getByRole("radio", { name: "Français" }).click();
    await button(page, "Se déconnecter").click();
    await button(page.getByRole("dialog"), "Se déconnecter").click();
    await field(page, "Numéro de téléphone").fill(next.phone);
    await field(page, "Mot de passe").fill(PASSWORD);
    await page.unroute("**/me");
    await button(page, "Se connecter").click();
    await expect(page.getByRole("tab", { name: home })).toBeVisible();
    await expect
      .poll(async () => (await next.call("GET /me")).language)
      .toBe(language);
  }
});

for (const scheme of ["light", "dark"] as const)
  test(`signed-out screens are accessible and fit a small phone: ${scheme}`, async ({
    openApp,
  }) => {
    const page = await openApp({
      scheme,
      viewport: { width: 320, height: 568 },
    });
    const check = async () => {
      await expectAccessible(page);
      await expectNoOverflow(page);
    };
    await button(page, "Sign in").click();
    await expect(page.getByText("Enter your password")).toBeVisible();
    await check();
    await button(page, "Country: United Kingdom +44").click();
    await check();
    await page.keyboard.press("Escape");
    await button(page, "Create an account").click();
    await expect(field(page, "Name")).toBeVisible();
    await check();
  });
