import { LONDON } from "../support/people";
import { visible } from "./support/customer";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  test,
} from "./support/fixtures";
import { NEARBY } from "./support/provider";

const PHONES = {
  "light, 320 wide": { viewport: { width: 320, height: 640 } },
  "dark, right to left": { scheme: "dark", language: "ar" },
  "on a tablet": { viewport: { width: 900, height: 1200 } },
};

for (const [name, phone] of Object.entries(PHONES))
  test(`the customer's screens are accessible and fit: ${name}`, async ({
    firm,
    openApp,
  }) => {
    test.slow();
    const provider = await firm.addProvider({ at: NEARBY });
    const as = await firm.addCustomer({ language: phone.language });
    const trip = await as.book({ note: "Leaking tap" });
    await provider.takeTo(trip.id, "en_route");
    const search = await as.book();
    const page = await openApp({ as, at: LONDON, ...phone });
    for (const [path, ready] of [
      ["/", visible(page, "booking-card")],
      ["/bookings", visible(page, "booking-card")],
      [`/book/${firm.service.id}`, visible(page, "total")],
      [`/bookings/${trip.id}`, visible(page, "assigned-provider")],
      [`/bookings/${search.id}`, visible(page, "countdown")],
      [`/bookings/${search.id}/reschedule`, page.getByRole("radio").nth(40)],
    ]) {
      await page.goto(`/app${path}`);
      await expect(ready.first()).toBeVisible();
      await expectAccessible(page);
      await expectNoOverflow(page);
    }
  });
