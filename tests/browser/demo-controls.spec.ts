import { apiCaller } from "@/server/demo/api-client";
import { LONDON } from "../support/people";
import { expect, expectAccessible, test } from "./support/fixtures";

test("the demo signs in with one tap, and skips to when a search starts", async ({
  demo,
  openDemo,
}) => {
  const page = await openDemo();
  const { token } = await apiCaller(() => demo.url)("POST /demo/sign-in", {
    body: { role: "customer" },
  });
  const call = apiCaller(() => demo.url, token);
  const [service] = (await call("GET /service-types")).items;
  await call("POST /bookings", {
    body: {
      serviceTypeId: service.id,
      address: LONDON,
      paymentMethod: "cash",
      scheduledFor: "2027-01-13T09:00:00Z",
    },
  });

  await page.getByRole("button", { name: "Sample customer" }).click();
  const bar = page.getByRole("button", { name: "Skip ahead" });
  await expect(bar).toContainText("10 Jan at 12:0");
  await bar.click();
  await page.getByRole("button", { name: "1 day" }).click();
  await expect(bar).toContainText("11 Jan at 12:0");

  await page.getByRole("tab", { name: "Settings" }).click();
  await bar.click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "To when the search starts" }).click();
  await expect(bar).toContainText("12 Jan at 09:0");
});
