import type { Page } from "@playwright/test";
import { DAY, toIso } from "@/shared/durations";
import type { Action } from "../support/actions";
import { button, fillIn, shown } from "../support/controls";
import { expect } from "../support/fixtures";

/** Opens a sheet from a screen, fills it in and saves it. The screen then shows `result` once. */
const sheet = (
  name: string,
  route: Action["route"],
  { path, opener, values, result, first = async (_operator) => {} },
): Action => ({
  name,
  route,
  async arrange({ firm, openApp }) {
    await first(firm.operator);
    const page: Page = await openApp({ as: firm.operator, path });
    await button(page, opener).click();
    await fillIn(page, values);
    return {
      page,
      button: button(page, "Save"),
      async done() {
        await expect(page.getByRole("dialog")).toHaveCount(0);
        await expect(shown(page, result)).toHaveCount(1);
      },
    };
  },
});

export const actions: Action[] = [
  sheet("Add a service", "POST /operator/service-types", {
    path: "/services",
    opener: "Add a service",
    values: { "Name (English)": "Painter", Price: "80" },
    result: "Painter",
  }),
  sheet("Edit a service", "PATCH /operator/service-types/:id", {
    path: "/services",
    opener: /^Plumber/,
    values: { Price: "65" },
    result: "US$65.00",
  }),
  sheet("Add a coupon", "POST /operator/coupons", {
    path: "/coupons",
    opener: "Add a coupon",
    values: { Code: "spring", "Percent off": "20" },
    result: "SPRING",
  }),
  sheet("Edit a coupon", "PATCH /operator/coupons/:code", {
    first: ({ call }) =>
      call("POST /operator/coupons", {
        body: {
          code: "SPRING",
          percentOff: 20,
          maxUses: 5,
          perUserLimit: 1,
          minOrderMinor: 0,
          validFrom: toIso(0),
          validTo: toIso(DAY),
        },
      }),
    path: "/coupons",
    opener: /^SPRING/,
    values: { "Uses in all": "9" },
    result: "Used 0 of 9",
  }),
  sheet("Add an emergency contact", "PUT /operator/emergency/:country", {
    path: "/emergency-contacts",
    opener: "Add a contact",
    values: { Label: "Night desk", Number: "*77" },
    result: "Night desk",
  }),
  sheet("Name the firm", "PATCH /operator/settings", {
    path: "/firm",
    opener: /^Name and phone/,
    values: {
      "Firm's name": "Sample Repairs",
      "Phone number": "020 7946 0958",
    },
    result: /Sample Repairs · .*7946\s0958/,
  }),
];
