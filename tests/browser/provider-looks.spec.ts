import { kmNorth } from "../support/people";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  test,
} from "./support/fixtures";

const LONG_NOTE = `${"W".repeat(120)} ${"The tap drips. ".repeat(24)}`;
const PHONES = {
  "light, 320 wide, in French": {
    language: "fr",
    viewport: { width: 320, height: 568 },
  },
  "dark, right to left": { language: "ar", scheme: "dark" },
  "on a tablet, in Hindi": {
    language: "hi",
    viewport: { width: 1024, height: 768 },
  },
};

for (const [kind, phone] of Object.entries(PHONES)) {
  test(`the provider's screens are accessible and fit: ${kind}`, async ({
    firm,
    openApp,
  }) => {
    test.slow();
    const provider = await firm.addProvider({
      approved: false,
      serviceTypeIds: [],
    });
    const customer = await firm.addCustomer({
      name: "Sample customer ".repeat(6).trim(),
    });
    const page = await openApp({ as: provider, at: kmNorth(2), ...phone });
    async function check(ready) {
      await expect(ready.filter({ visible: true }).first()).toBeVisible();
      await expectAccessible(page);
      await expectNoOverflow(page);
    }
    await check(page.getByRole("status"));

    await provider.call("PATCH /provider/profile", {
      body: { serviceTypeIds: [firm.service.id] },
    });
    await provider.setApproval(true);
    const later = await customer.book({ scheduledFor: "2027-01-11T09:00:00Z" });
    const now = await customer.book({ note: LONG_NOTE });
    await check(page.getByTestId("open-offer").nth(1));
    await provider.accept(later.id);
    await provider.takeTo(now.id, "en_route");
    await check(page.getByTestId("active-job"));

    await page.getByRole("tab").nth(1).click();
    await check(page.getByRole("radio"));
    await page.getByRole("tab").nth(2).click();
    await check(page.getByRole("checkbox"));
    await provider.call("PATCH /provider/profile", {
      body: {
        workingHours: [
          { day: 1, from: "08:00", to: "12:00" },
          { day: 1, from: "20:00", to: "02:00" },
        ],
        daysOff: ["2027-01-20"],
      },
    });
    await page.goto("/app/profile/hours");
    await page.getByTestId("week").getByRole("button").click();
    await check(page.locator("input[type=time]"));
    await page.goto(`/app/bookings/${now.id}`);
    await check(page.getByTestId("map-provider"));

    // The provider is north of the pin in either direction of text.
    const pin = await page.getByTestId("map-pin").boundingBox();
    const marker = await page.getByTestId("map-provider").boundingBox();
    expect(marker.y).toBeLessThan(pin.y);
    expect(marker.x).toBeCloseTo(pin.x, 0);

    await page.getByTestId("cancel-job").click();
    await check(page.getByRole("dialog"));
  });
}
