import type { Action } from "../support/actions";
import { button, shown } from "../support/controls";
import { expect } from "../support/fixtures";
import { castOf } from "../support/news";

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
  {
    name: "Read a chat",
    route: "POST /bookings/:id/messages/read",
    async arrange({ server, firm, openApp }) {
      const { customer, provider, job, say } = await castOf(server, firm);
      const { id } = await job("en_route");
      await say(provider, id, "Which door?");
      const page = await openApp({ as: customer, path: `/bookings/${id}` });
      return {
        page,
        button: button(page, /^Chat.*1 unread message/),
        async done() {
          await expect(shown(page, "Which door?")).toBeVisible();
          await expect
            .poll(() => customer.read(id))
            .toMatchObject({ unreadMessages: 0 });
        },
      };
    },
  },
];
