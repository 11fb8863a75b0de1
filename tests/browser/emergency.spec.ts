import type { Page } from "@playwright/test";
import { DELHI, LONDON } from "../support/people";
import { button, field, shown } from "./support/controls";
import { pickTown, radio, visible } from "./support/customer";
import { expect, test, untilSocketOpen } from "./support/fixtures";

const contacts = (page: Page) => page.getByTestId("emergency-contact");

async function changeCountry(page: Page, name: string) {
  await button(page, "Change").click();
  await field(page, "Search").fill(name);
  await button(page, name).click();
}

test("acceptance check 11: offline, signed out and never opened before, Emergency lists the cached contacts", async ({
  openApp,
}) => {
  const page = await openApp();
  await page.waitForFunction(() => localStorage.queries?.includes("Ambulance"));
  // A phone holds its own code, where a browser has to load it, so only the API is cut for the restart.
  await page.route("**/*", (route) =>
    new URL(route.request().url()).pathname.startsWith("/app")
      ? route.continue()
      : route.abort(),
  );
  await page.reload();
  await expect(button(page, "Emergency")).toBeVisible();
  await page.context().setOffline(true);

  await button(page, "Emergency").click();
  await expect(shown(page, "United Kingdom")).toBeVisible();
  await expect(contacts(page).first()).toContainText("999");
  await changeCountry(page, "United States");
  await expect(contacts(page).first()).toContainText("911");
});

test("follows each new fix rather than the region, and remembers that country", async ({
  openApp,
}) => {
  const page = await openApp({ path: "/emergency", at: LONDON });
  await expect(shown(page, "Where you are now")).toBeVisible();
  await expect(contacts(page).first()).toContainText("999");
  await page
    .context()
    .setGeolocation({ latitude: DELHI.lat, longitude: DELHI.lng });
  await expect(shown(page, "India")).toBeVisible();
  await page.context().clearPermissions();
  await page.reload();
  await expect(shown(page, "Where you last were")).toBeVisible();
  await expect(shown(page, "India")).toBeVisible();
});

test("with location denied, the phone's country comes first and the address's is one tap away", async ({
  firm,
  openApp,
}) => {
  const fetched: string[] = [];
  const page = await openApp({
    as: await firm.addCustomer(),
    locale: "en-US",
    prepare: async (opening) =>
      opening.on("request", (request) =>
        fetched.push(new URL(request.url()).pathname),
      ),
  });
  await untilSocketOpen(page);
  await field(page, "Enter address").fill("12 Marine Drive");
  await pickTown(page, "Mumbai");
  await expect(visible(page, "job-address")).toContainText("Mumbai");
  await button(page, "Emergency").click();
  await expect(radio(page, "United States")).toBeChecked();
  await expect(contacts(page).first()).toContainText("911");
  await radio(page, "India").click();
  await expect(contacts(page).first()).toContainText("112");
  expect(fetched.filter((path) => path === "/emergency")).toHaveLength(1);
});

test("a country without a list points to 112, which a tap hands to the dialler", async ({
  openApp,
}) => {
  const page = await openApp({ path: "/emergency" });
  await changeCountry(page, "Morocco");
  await expect(shown(page, "No list for this country")).toBeVisible();
  await page.evaluate(() =>
    navigation.addEventListener("navigate", (event) => {
      event.preventDefault();
      document.body.dataset.opened = event.destination.url;
    }),
  );
  await contacts(page).click();
  await expect(page.locator("body")).toHaveAttribute("data-opened", "tel:112");
});

test("shipped labels are translated, and an operator's own stay as typed", async ({
  firm,
  openApp,
}) => {
  await firm.operator.call("PUT /operator/emergency/:country", {
    params: { country: "GB" },
    body: {
      contacts: [
        { label: "Fire", number: "999" },
        { label: "<b>Desk</b>", number: "020 7946 0958" },
      ],
    },
  });
  const page = await openApp({ path: "/emergency", language: "es" });
  await expect(contacts(page)).toHaveText([
    /Bomberos999/,
    /<b>Desk<\/b>020 7946 0958/,
  ]);
});

test("a provider's position reports keep the last known country", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({
    as: await firm.addProvider({ at: DELHI }),
    at: DELHI,
  });
  await page.waitForFunction(() => localStorage["last-country"]);
  await page.context().clearPermissions();
  await page.goto("/app/emergency");
  await expect(shown(page, "Where you last were")).toBeVisible();
  await expect(shown(page, "India")).toBeVisible();
});
