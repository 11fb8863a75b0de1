import { MINUTE } from "@/shared/durations";
import type { Action } from "../support/actions";
import { button, shown } from "../support/controls";
import { expect } from "../support/fixtures";
import {
  acceptedJob,
  choosePhoto,
  NEARBY,
  samplePhoto,
} from "../support/provider";

const profileOf = (provider) => provider.call("GET /provider/profile");

/** With a second offer below, which moves under the finger when the first is answered. */
const answering = (name, route, status): Action => ({
  name: `${name} an offer`,
  route,
  async arrange({ firm, openApp }) {
    const provider = await firm.addProvider({ at: NEARBY });
    const customer = await firm.addCustomer();
    const page = await openApp({ as: provider, at: NEARBY });
    const offers = page.getByTestId("open-offer");
    await page.getByRole("switch").waitFor();
    const first = await customer.book();
    await expect(offers).toHaveCount(1);
    const next = await customer.book({ scheduledFor: "2027-01-11T09:00:00Z" });
    await expect(offers).toHaveCount(2);
    return {
      page,
      button: button(offers.filter({ hasText: "Needed right away" }), name),
      async done() {
        await expect(offers).toHaveText([/Tomorrow at 09:00/]);
        expect(await provider.offers()).toMatchObject([{ bookingId: next.id }]);
        expect((await customer.read(first.id)).status).toBe(status);
      },
    };
  },
});

const marking = (name, from, to, heading): Action => ({
  name,
  route: "POST /bookings/:id/progress",
  async arrange({ firm, openApp }) {
    const { provider, read } = await acceptedJob(firm, {}, from);
    const page = await openApp({ as: provider, at: NEARBY });
    if (to === "completed") await button(page, "Complete").click();
    return {
      page,
      button: button(page, name),
      async done() {
        await expect(shown(page, heading)).toBeVisible();
        await expect(page.getByRole("dialog")).toHaveCount(0);
        expect((await read()).status).toBe(to);
      },
    };
  },
});

export const actions: Action[] = [
  answering("Accept", "POST /bookings/:id/accept", "accepted"),
  answering("Decline", "POST /bookings/:id/decline", "requested"),
  marking("Arrived", "en_route", "arrived", "You've arrived"),
  marking("Cash received", "in_progress", "completed", "Waiting for a job"),
  {
    name: "Take a missed job",
    route: "POST /bookings/:id/claim",
    async arrange({ server, firm, openApp }) {
      const provider = await firm.addProvider({ at: NEARBY });
      const customer = await firm.addCustomer();
      const { id } = await customer.book();
      await expect.poll(provider.offers).toHaveLength(1);
      await server.advance(MINUTE);
      const page = await openApp({ as: provider, at: NEARBY });
      return {
        page,
        button: button(page, "Take this job"),
        async done() {
          await expect(button(page, "Start trip")).toBeVisible();
          expect((await provider.read(id)).status).toBe("accepted");
        },
      };
    },
  },
  {
    name: "Running late",
    route: "POST /bookings/:id/running-late",
    async arrange({ firm, openApp }) {
      const { provider, id } = await acceptedJob(firm, {
        scheduledFor: "2027-01-10T13:30:00Z",
      });
      const page = await openApp({ as: provider, at: NEARBY });
      await button(page, "Running late").click();
      return {
        page,
        button: button(page, "13:50"),
        async done() {
          await expect(shown(page, "you'll be there at 13:50")).toBeVisible();
          const { items } = await firm.operator.call(
            "GET /bookings/:id/history",
            { params: { id } },
          );
          expect(
            items.filter(({ kind }) => kind === "running_late"),
          ).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Go online",
    route: "PUT /provider/presence",
    async arrange({ firm, openApp }) {
      const provider = await firm.addProvider({ online: false });
      const page = await openApp({ as: provider, at: NEARBY });
      return {
        page,
        button: page.getByRole("switch"),
        async done() {
          await expect(page.getByRole("switch")).toBeChecked();
          expect((await profileOf(provider)).online).toBe(true);
        },
      };
    },
  },
  {
    name: "Save working hours",
    route: "PATCH /provider/profile",
    async arrange({ firm, openApp }) {
      const provider = await firm.addProvider({ online: false });
      const page = await openApp({ as: provider, path: "/profile" });
      await button(page, /^Working hours/).click();
      await page.getByRole("radio", { name: "Usual week" }).click();
      return {
        page,
        button: button(page, "Save"),
        async done() {
          await expect(shown(page, "Mon – Fri 08:00 – 18:00")).toBeVisible();
          expect((await profileOf(provider)).workingHours).toHaveLength(5);
        },
      };
    },
  },
  {
    name: "Add a photo",
    route: "PUT /provider/photo",
    noButton: true,
    async arrange({ firm, openApp }) {
      const provider = await firm.addProvider({ online: false });
      const page = await openApp({ as: provider, path: "/profile" });
      const act = async () => choosePhoto(page, await samplePhoto());
      return {
        page,
        act,
        again: act,
        async done() {
          await expect(button(page, "Change photo")).toBeVisible();
          expect((await profileOf(provider)).photoUrl).toBeDefined();
        },
      };
    },
  },
];
