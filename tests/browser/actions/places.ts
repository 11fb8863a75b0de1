import type { Action } from "../support/actions";
import { button, field, shown } from "../support/controls";
import { expect } from "../support/fixtures";

export const actions: Action[] = [
  {
    name: "Correct a booking's directions",
    route: "PATCH /bookings/:id",
    async arrange({ firm, openApp }) {
      const customer = await firm.addCustomer();
      const { id } = await customer.book();
      const page = await openApp({ as: customer, path: `/bookings/${id}` });
      await button(page, "Edit address and note").click();
      await field(page, "Directions (optional)").fill("Gate code 4711");
      return {
        page,
        button: button(page, "Save"),
        async done() {
          await expect(page.getByRole("dialog")).toBeHidden();
          await expect(shown(page, "Gate code 4711")).toBeVisible();
          const { items } = await firm.operator.call(
            "GET /bookings/:id/history",
            { params: { id } },
          );
          expect(items.filter(({ kind }) => kind === "corrected")).toHaveLength(
            1,
          );
        },
      };
    },
  },
];
