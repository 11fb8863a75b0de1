import type { Page } from "@playwright/test";
import { greatCircleKm } from "@/shared/distance";
import { LONDON } from "../support/people";
import { button, field, shown, topSheet } from "./support/controls";
import {
  bookingsOf,
  confirm,
  pickTown,
  radio,
  visible,
} from "./support/customer";
import { expect, expectAccessible, test } from "./support/fixtures";

const LEEDS = { lat: 53.8, lng: -1.55 };
const EMPIRE_STATE = { lat: 40.7484, lng: -73.9857 };

const row = (page: Page) => visible(page, "job-address");
const street = (page: Page) => field(page, "Enter address");
const takeAddress = (page: Page) => button(page, "Use this address").click();
const moveTo = (page: Page, { lat, lng }, accuracy = 10) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

/** Notes the links that the page hands to other apps and tabs, and opens none. */
const noteLinks = (page: Page) =>
  page.addInitScript(() => {
    window.open = (url) => void (document.body.dataset.opened = String(url));
    navigation.addEventListener("navigate", (event) => {
      if (!event.destination.url.startsWith("tel:")) return;
      event.preventDefault();
      document.body.dataset.opened = event.destination.url;
    });
  });
const expectOpened = (page: Page, link: string | RegExp) =>
  expect(page.locator("body")).toHaveAttribute("data-opened", link);

test("a town's centre is approximate for all three roles, until the customer places the pin", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ at: EMPIRE_STATE });
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer });
  const elsewhere: string[] = [];
  page.on("request", (request) => {
    if (new URL(request.url()).hostname !== "127.0.0.1")
      elsewhere.push(request.url());
  });
  await pickTown(page, "New York City");
  await expect(shown(page, "Add the street and number")).toBeVisible();
  await street(page).fill("350 5th Avenue");
  await takeAddress(page);
  await expect(row(page)).toContainText("Tap to place the pin");

  await row(page).click();
  await expect(shown(page, "paste coordinates or a maps link")).toBeVisible();
  await expect(shown(page, "Tap the map")).toBeHidden();
  await field(page, "Directions (optional)").fill("Gate code 4711");
  await button(page, "Someone else will be there").click();
  await field(page, "Their name").fill("Sample tenant");
  await field(page, "Their phone number").fill("212 555");
  await takeAddress(page);
  await expect(shown(page, "Enter the whole number")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Their phone number").fill("212 555 0133");
  await takeAddress(page);
  await expect(row(page)).toContainText(/Gate code 4711.*Sample tenant/);
  await button(page, /Plumber/).click();
  await confirm(page);
  const [{ id, address }] = await bookingsOf(customer);
  expect(address).toMatchObject({
    label: "350 5th Avenue, New York City, New York",
    approximate: true,
    directions: "Gate code 4711",
    personOnSite: { name: "Sample tenant", phone: "+12125550133" },
  });

  await provider.takeTo(id, "accepted");
  const path = `/bookings/${id}`;
  const job = await openApp({
    as: provider,
    at: EMPIRE_STATE,
    path,
    prepare: noteLinks,
  });
  const details = await openApp({ as: firm.operator, path });
  for (const screen of [page, job, details]) {
    await expect(shown(screen, /^Approximate location$/)).toBeVisible();
    await expect(shown(screen, "Gate code 4711")).toBeVisible();
  }
  await button(job, "Open in maps").click();
  await expectOpened(job, /search\?query=350%205th%20Avenue%2C%20New%20York/);
  await button(job, /^Call/).last().click();
  await expectOpened(job, "tel:+12125550133");

  // The operator's note and the customer's pin are edited at once, and both are kept.
  await button(details, "Edit address and note").click();
  await details
    .getByRole("textbox", { name: /problem/ })
    .fill("Bring a ladder");
  await button(page, "Place the pin").click();
  await street(page).fill("https://maps.app.goo.gl/AbC123");
  await expect(shown(page, "That link holds no coordinates")).toBeVisible();
  await street(page).fill("350 5th Avenue 42.3601, -71.0589");
  await button(page, "Save").click();
  await expect(shown(page, "The pin can move up to 30 km")).toBeVisible();
  await street(page).fill("https://maps.google.com/?q=40.7484,-73.9857");
  await expect(street(page)).toHaveValue("350 5th Avenue");
  await button(page, "Save").click();
  await expect(topSheet(page)).toBeHidden();
  await button(details, "Save").click();

  await expect(shown(job, "Bring a ladder")).toBeVisible();
  await expect(shown(job, "Approximate location")).toBeHidden();
  await expect(visible(job, "notice")).toBeVisible();
  await button(job, "Open in maps").click();
  await expectOpened(job, /directions\?to=40.748400,-73.985700/);
  expect((await customer.read(id)).address).toEqual({
    ...address,
    ...EMPIRE_STATE,
    approximate: undefined,
  });
  expect(elsewhere).toEqual([]);

  await button(page, "Back").click();
  await expect(row(page)).toContainText(
    /350 5th.*Gate code 4711.*Sample tenant/,
  );
});

test("a fix good to 5,000 m is approximate, and the street is asked for", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({
    as: customer,
    at: LEEDS,
    prepare: (opening) => moveTo(opening, LEEDS, 5000),
  });
  await expect(row(page)).toContainText(
    "Approximate location. Add your street.",
  );
  await button(page, /Plumber/).click();
  await button(page, "Add your street").click();
  await takeAddress(page);
  await expect(shown(page, "Add the street and number")).toBeVisible();
  await street(page).fill("5 Elm Road");
  await takeAddress(page);
  await confirm(page);
  expect(await bookingsOf(customer)).toMatchObject([
    {
      address: {
        ...LEEDS,
        label: "5 Elm Road, Leeds, England",
        approximate: true,
      },
    },
  ]);
});

test("the town that the customer typed or chose stands", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({ as: await firm.addCustomer(), at: LEEDS });
  const expectLabel = (label: string) =>
    expect(row(page).getByText(label, { exact: true })).toBeVisible();
  await expectLabel("Leeds, England");

  await row(page).click();
  await street(page).fill("5 Deansgate");
  await field(page, "Town or city").fill("Manchester");
  await takeAddress(page);
  await expect(shown(page, "Pick the town from the list")).toBeVisible();
  await page.getByTestId("town").first().click();
  await takeAddress(page);
  await expectLabel("5 Deansgate, Manchester, England");

  await row(page).click();
  await expect(street(page)).toHaveValue("5 Deansgate");
  await pickTown(page, "London");
  await topSheet(page)
    .getByTestId("plain-map")
    .click({ position: { x: 90, y: 140 } });
  await street(page).fill("5 George Street 51.3750, -0.0980");
  await takeAddress(page);
  await expectLabel("5 George Street, London, England");
  // The pin is in Croydon.
  await row(page).click();
  await expect(field(page, "Town or city")).toHaveValue("London, England");
  await expect(street(page)).toHaveValue("5 George Street");

  await street(page).fill("5 George Street, Croydon CR0 1LA");
  await expect(radio(page, "Same place")).toBeChecked();
  await takeAddress(page);
  await expectLabel("5 George Street, Croydon CR0 1LA");

  await row(page).click();
  await street(page).fill("Via del Corso 1, Roma");
  await takeAddress(page);
  await expect(shown(page, "Which town is this address in?")).toBeVisible();
  await page.getByTestId("town").filter({ hasText: "Rome, Lazio" }).click();
  await takeAddress(page);
  await expectLabel("Via del Corso 1, Roma");

  await row(page).click();
  await street(page).fill("");
  await field(page, "Town or city").fill("12 Elm St Chicago IL");
  await page.getByTestId("town").filter({ hasText: "Chicago" }).click();
  await takeAddress(page);
  await expectLabel("12 Elm St, Chicago, Illinois");
});

test("a relative's street is not taken for where the phone is, and an old choice does not travel", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer, at: LEEDS });
  await expect(row(page)).toContainText("Leeds");
  await row(page).click();
  await street(page).fill("9 Aunt Lane");
  await expect(radio(page, "Here")).toBeChecked();
  await radio(page, "Somewhere else").click();
  await page.getByTestId("town").first().click();
  await takeAddress(page);
  await expect(row(page)).toContainText("9 Aunt Lane, Leeds");
  await page.reload();
  await expect(row(page)).toContainText("9 Aunt Lane, Leeds");
  await button(page, /Plumber/).click();
  await confirm(page);
  const [booking] = await bookingsOf(customer);
  expect(booking.address.approximate).toBe(true);
  expect(greatCircleKm(booking.address, LEEDS)).toBeGreaterThan(0.1);
  await customer.call("POST /bookings/:id/cancel", { params: booking });
  await button(page, "Book again").click();
  await expect(row(page)).toContainText("9 Aunt Lane");
  await button(page, "Back").click();
  await page.goto("/app/");
  await expect(row(page)).toHaveText(/^Leeds, EnglandYour current location/);

  await row(page).click();
  await button(topSheet(page), /9 Aunt Lane/).click();
  await expect(row(page)).toContainText("Your chosen address");
  await moveTo(page, LONDON);
  await page.reload();
  await expect(row(page)).toHaveText(/^London, EnglandYour current location/);
});

test("a new street over an earlier address takes neither its pin nor its gate code unasked", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  await customer.book({
    address: {
      ...LONDON,
      label: "5 Elm Road, London, England",
      directions: "Gate code 4711",
      personOnSite: { name: "Sample tenant", phone: "+442079460958" },
    },
  });
  const page = await openApp({ as: customer });
  await row(page).click();
  await expect(street(page)).toHaveValue("5 Elm Road");
  await street(page).fill("9 Oak Lane");
  await expect(radio(page, "Same place")).toBeChecked();
  await radio(page, "Somewhere else").click();
  await page.getByTestId("town").first().click();
  await takeAddress(page);
  await expect(row(page)).toContainText(/9 Oak Lane, London.*Approximate/);
  await expect(row(page)).not.toContainText(/4711|tenant/);

  await visible(page, "booking-card").click();
  await button(page, "Edit address and note").click();
  await street(page).fill("55 Elm Road");
  await expect(shown(page, "The pin stays where it was")).toBeVisible();
});

test("the address that release 0.1.0 kept among the drafts is still chosen", async ({
  firm,
  openApp,
}) => {
  const state = {
    byService: {},
    street: "",
    address: { ...LONDON, label: "7 Old Road, London, England" },
  };
  const page = await openApp({
    as: await firm.addCustomer(),
    prepare: (opening) =>
      opening.addInitScript(
        (drafts) => (localStorage["personal.booking-drafts"] = drafts),
        JSON.stringify({ state, version: 0 }),
      ),
  });
  await expect(row(page)).toContainText(/7 Old Road.*Your chosen address/);
});
