import type { Action } from "../support/actions";
import { button, shown } from "../support/controls";
import { expect } from "../support/fixtures";

export const actions: Action[] = [
  {
    name: "Dismiss a notice",
    route: "POST /me/notices/seen",
    async arrange({ firm, openApp }) {
      const customer = await firm.addCustomer();
      for (const reason of ["No parts", "No van"])
        await firm.operator.call("POST /bookings/:id/cancel", {
          params: await customer.book(),
          body: { reason },
        });
      const page = await openApp({ as: customer });
      const notice = page.getByTestId("notice").filter({ hasText: "No van" });
      const unseen = async () => (await customer.call("GET /me/notices")).items;
      return {
        page,
        button: button(notice, /^Dismiss/),
        async done() {
          await expect.poll(unseen).toHaveLength(1);
          await expect(notice).toBeHidden();
          await expect(shown(page, "No parts")).toBeVisible();
        },
      };
    },
  },
];
