import { button, field, fillIn, shown } from "./support/controls";
import { visible } from "./support/customer";
import { expect, expectToast, test } from "./support/fixtures";

test("a card is checked, saved once, kept off the device, named on the receipt, and deleted once no booking needs it", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer, path: "/cards" });
  await button(page, "Add a card").click();
  await expect(shown(page, "Test payments")).toBeVisible();
  await fillIn(page, {
    "Card number": "4242 4242 4242 4243",
    Expiry: "12/26",
    "Security code": "123",
  });
  await button(page, "Save card").click();
  await expect(shown(page, "Check the card number")).toBeVisible();
  await expect(shown(page, "This card has expired")).toBeVisible();
  await fillIn(page, {
    "Card number": "4242-4242 4242 4242",
    Expiry: "٤ / ٢٠٣٠",
  });
  await button(page, "Save card").click();
  await expect(shown(page, /Visa ••••\s4242/)).toBeVisible();
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(
    /4242.?4242/,
  );

  await button(page, "Add a card").click();
  await fillIn(page, {
    "Card number": "4242424242424242",
    Expiry: "05/31",
    "Security code": "123",
  });
  await button(page, "Save card").click();
  await expectToast(page, "already saved");
  await expect(shown(page, /Visa ••••\s4242/)).toHaveCount(1);

  const { id } = await customer.book({ paymentMethod: "card" });
  await page.goto(`/app/bookings/${id}`);
  await expect(visible(page, "receipt")).toContainText(/Visa ••••\s4242/);
  await page.goto("/app/cards");
  await button(page, /^Delete Visa/).click();
  await button(page, "Delete").click();
  await expect(shown(page, "pays for an open booking")).toBeVisible();
  await customer.cancel(id);
  await button(page, /^Delete Visa/).click();
  await button(page, "Delete").click();
  await expect(shown(page, "No saved cards")).toBeVisible();
});

test("rating can be skipped, and submitting returns to Home", async ({
  firm,
  openApp,
}) => {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  const { id } = await customer.book();
  await provider.takeTo(id, "completed");
  const path = `/bookings/${id}/rate`;
  const page = await openApp({ as: customer, path });
  const home = page.getByRole("tab", { name: "Home", selected: true });
  await expect(button(page, "Choose 1 to 5 stars")).toBeDisabled();
  await button(page, "Skip").click();
  await expect(home).toBeVisible();

  await page.goto(`/app${path}`);
  await page.getByRole("radio", { name: "4 of 5 stars" }).click();
  await field(page, "Comment (optional)").fill("Tidy work");
  await button(page, "Skip").click();
  await button(page, "Keep editing").click();
  await button(page, "Submit").click();
  await expect(home).toBeVisible();
  expect((await customer.read(id)).rating).toEqual({
    stars: 4,
    comment: "Tidy work",
  });
});

test("acceptance check 8: a referred user's first completed booking shows in the referrer's Rewards", async ({
  firm,
  openApp,
}) => {
  await firm.operator.call("PATCH /operator/settings", {
    body: { referralRewardMinor: 750 },
  });
  const [referrer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  const page = await openApp({ as: referrer, path: "/rewards" });
  const figures = page.getByTestId("reward-figure");
  await expect(figures).toHaveText([/^0Successful/, /^US\$0\.00/]);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, "Copy").click();
  const referralCode = await page.evaluate(() =>
    navigator.clipboard.readText(),
  );

  const friend = await firm.addCustomer({ referralCode });
  await provider.takeTo((await friend.book()).id, "completed");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("tab", { name: "Rewards" }).click();
  await expect(figures).toHaveText([/^1Successful/, /^US\$7\.50/]);
  await expect(shown(page, "Referral reward")).toHaveCount(1);
});

test("Share hands the code to the share sheet, and copies it where there is none", async ({
  firm,
  openApp,
}) => {
  const as = await firm.addCustomer();
  const invitation = `Sign up to Home Services with my code: ${as.referralCode}`;
  const page = await openApp({ as, path: "/rewards" });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => {
    navigator.share = async ({ text }) =>
      void (document.body.dataset.shared = text);
  });
  await button(page, "Share").click();
  await expect(page.locator("body")).toHaveAttribute("data-shared", invitation);

  await page.evaluate(() => (navigator.share = undefined));
  await button(page, "Share").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(invitation);
});
