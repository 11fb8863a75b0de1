import { HOUR } from "@/shared/durations";
import { expect, test } from "./support/fixtures";
import {
  choosePhoto,
  NEARBY,
  openWaitingProvider,
  samplePhoto,
} from "./support/provider";

const button = (page, name) => page.getByRole("button", { name });
const profileOf = (provider) => provider.call("GET /provider/profile");

test("a new provider is led from pending approval to a first offer, and is told when approval is withdrawn", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({
    approved: false,
    online: false,
    serviceTypeIds: [],
  });
  const page = await openApp({ as: provider, at: NEARBY });
  await expect(page.getByText("Pending approval")).toBeVisible();
  await expect(page.getByRole("switch")).toHaveCount(0);

  await button(page, "Choose your services").click();
  await page.getByRole("checkbox", { name: "Plumber" }).click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(button(page, "Choose your services")).toHaveCount(0);

  await provider.setApproval(true);
  await (await firm.addCustomer()).book();
  await page.getByRole("switch").click();
  await expect(page.getByTestId("open-offer")).toContainText(/2\.4.km away/);
  await expect(
    page.getByText("Offers and tracking work only while the app is open."),
  ).toBeVisible();
  await expect(button(page, "Sample job")).toHaveCount(0);

  const withdrawn = page.getByRole("main").getByText("Approval withdrawn");
  await provider.setApproval(false);
  await expect(withdrawn).toBeVisible();
  await expect(page.getByRole("switch")).toHaveCount(0);
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(withdrawn).toBeVisible();
  await expect(page.getByText("Pending approval")).toHaveCount(0);
});

test("without location a provider cannot go online, and is told why", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const page = await openApp({ as: provider });
  await page.getByRole("switch").click();
  await expect(page.getByRole("alert")).toContainText(
    "Location is off for this app",
  );
  await expect(page.getByRole("switch")).not.toBeChecked();
  expect((await profileOf(provider)).online).toBe(false);
});

test("an open app keeps the provider matchable, and says when its reports stop getting through", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, customer, page } = await openWaitingProvider(firm, openApp);

  await page.route("**/provider/presence", (route) => route.abort());
  await server.advance(HOUR);
  await expect(page.getByText("No jobs can arrive")).toBeVisible();
  // A report may have been on its way when the route was cut.
  await server.advance(HOUR);
  await customer.book();
  expect(await provider.offers()).toEqual([]);

  await page.unrouteAll();
  await expect(page.getByTestId("open-offer")).toBeVisible();
  await expect(page.getByText("No jobs can arrive")).toHaveCount(0);
});

test("a report in flight does not undo going offline", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  let holdReport;
  const held = new Promise((resolve) => (holdReport = resolve));
  const page = await openApp({
    as: provider,
    at: NEARBY,
    prepare: (phone) =>
      phone.route("**/provider/presence", holdReport, { times: 1 }),
  });
  const report = await held;
  await page.getByRole("switch").click();
  await expect(page.getByText("One moment…")).toBeVisible();
  await report.continue();
  await expect(page.getByRole("switch")).not.toBeChecked();
  expect((await profileOf(provider)).online).toBe(false);
});

test("the radius is saved at each tap, and a failed save goes back", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const page = await openApp({ as: provider, path: "/profile" });
  await expect(page.getByText(/^\+44\s\d{4}\s\d{6}$/)).toBeVisible();
  await page.getByRole("radio", { name: "50" }).click();
  await expect(button(page, "Larger radius")).toBeDisabled();
  await button(page, "Smaller radius").click({ clickCount: 3 });
  await expect.poll(async () => (await profileOf(provider)).radiusKm).toBe(47);

  await page.route("**/provider/profile", (route) => route.abort());
  await page.getByRole("radio", { name: "25" }).click();
  await expect(page.getByRole("alert")).toContainText("Not saved");
  await expect(page.getByTestId("radius")).toHaveText(/^47.km$/);
});

test("a photo is uploaded and shown, and a file that is none is refused", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const page = await openApp({ as: provider, path: "/profile" });
  await choosePhoto(page, Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText(
    "isn't a photo we can read",
  );
  await choosePhoto(page, await samplePhoto());
  await expect(button(page, "Change photo")).toBeVisible();
  const { photoUrl } = await profileOf(provider);
  await expect(page.locator(`img[src$="${photoUrl}"]`)).toBeAttached();
});

test("the demo's provider can ask for a sample job", async ({ openDemo }) => {
  const page = await openDemo({ at: NEARBY });
  await button(page, "Sample provider").click();
  await page.getByRole("switch").click();
  await button(page, "Sample job now").click();
  await expect(page.getByTestId("open-offer")).toContainText(
    "Needed right away",
  );
  await button(page, "Decline").click();
  await button(page, "Sample job for later").click();
  await button(page, "Accept").click();
  await expect(page.getByText("Leave by")).toBeVisible();
});

test("Space works a switch, a tab, a checkbox and a radio", async ({
  firm,
  openApp,
}) => {
  const { page } = await openWaitingProvider(firm, openApp);
  await page.getByRole("switch").press("Space");
  await expect(page.getByRole("switch")).not.toBeChecked();
  await page.getByRole("tab", { name: "Profile" }).press("Space");
  await page.getByRole("checkbox").press("Space");
  await expect(page.getByRole("checkbox")).not.toBeChecked();
  await page.getByRole("radio", { name: "25 km" }).press("Space");
  await expect(page.getByTestId("radius")).toHaveText("25 km");
});
