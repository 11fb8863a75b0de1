import type { NoticeKind, SignedIn } from "@/shared/contract";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { LONDON, type TestFirm } from "../../support/people";
import type { TestServer } from "../../support/test-server";
import { openTestSocket } from "../../support/test-socket";

/** A customer and a provider, with ways to make things happen to them through the API. */
export async function castOf(server: TestServer, firm: TestFirm) {
  const customer = await firm.addCustomer({ name: "Sample customer" });
  const provider = await firm.addProvider({ form: { name: "First provider" } });
  const inHours = (hours: number) =>
    toIso((Math.floor(server.clock.now() / HOUR) + hours) * HOUR);
  return {
    server,
    firm,
    customer,
    provider,
    operator: firm.operator.call,
    inHours,
    async job(step = "accepted", form = {}) {
      const { id } = await customer.book(form);
      await provider.takeTo(id, step as never);
      return { id };
    },
    async say(from: SignedIn, bookingId: string, text: string) {
      const { send, next, socket } = await openTestSocket(server, from);
      send({ type: "chat.send", bookingId, text });
      await next("chat.message");
      socket.close();
    },
  };
}

type News = {
  to: "customer" | "provider" | "operator";
  happen: (cast: Awaited<ReturnType<typeof castOf>>) => Promise<unknown>;
  says: string;
  /** The next step's button, and the end of the address that it leads to. */
  step?: [string, RegExp];
};

const VIEW_BOOKING: News["step"] = ["View booking", /bookings\/[\w-]+$/];
const VIEW_JOB: News["step"] = ["View job", /bookings\/[\w-]+$/];
const BOOK_AGAIN: News["step"] = ["Book again", /book\/.*againOf=/];
const OTHER_TIME: News["step"] = ["Choose another time", /reschedule$/];
const OTHER_JOBS: News["step"] = ["See your other jobs", /agenda$/];
const PROFILE: News["step"] = ["View your profile", /profile$/];

export const NEWS: Record<NoticeKind, News> = {
  accepted: {
    to: "customer",
    happen: ({ job }) => job(),
    says: "First provider accepted your booking",
    step: VIEW_BOOKING,
  },
  provider_dropped: {
    to: "customer",
    happen: async ({ job, provider }) => provider.cancel((await job()).id),
    says: "Your provider can't come. We're finding another",
    step: VIEW_BOOKING,
  },
  provider_changed: {
    to: "customer",
    async happen({ job, firm, customer, provider }) {
      const { id } = await job();
      const other = await firm.addProvider({
        form: { name: "Second provider" },
      });
      await provider.cancel(id);
      await other.takeTo((await customer.read(id)).liveId, "accepted");
    },
    says: "Second provider has taken over your booking",
    step: VIEW_BOOKING,
  },
  moved: {
    to: "customer",
    happen: async ({ customer, operator, inHours }) =>
      operator("POST /bookings/:id/reschedule", {
        params: await customer.book({ scheduledFor: inHours(50) }),
        body: { scheduledFor: inHours(75) },
      }),
    says: "The firm moved your booking to a new time",
    step: VIEW_BOOKING,
  },
  corrected: {
    to: "customer",
    happen: async ({ customer, operator }) =>
      operator("PATCH /bookings/:id", {
        params: await customer.book(),
        body: { note: "Ring twice" },
      }),
    says: "The firm changed your booking's address or note",
    step: VIEW_BOOKING,
  },
  reserved: {
    to: "customer",
    async happen({ firm, customer, inHours }) {
      const form = { scheduledFor: inHours(50) };
      const other = await firm.addCustomer();
      const { id } = await other.book(form);
      await customer.book(form);
      await other.cancel(id);
    },
    says: "Someone now has room for your booking",
    step: VIEW_BOOKING,
  },
  reservation_lost: {
    to: "customer",
    async happen({ customer, provider, inHours }) {
      await customer.book({ scheduledFor: inHours(50) });
      await provider.setApproval(false);
    },
    says: "Nobody has room for your booking any more. We're still looking",
    step: OTHER_TIME,
  },
  no_provider_yet: {
    to: "customer",
    async happen({ server, customer, inHours }) {
      await customer.book({ scheduledFor: inHours(3) });
      await server.advance(HOUR + MINUTE);
    },
    says: "Nobody has taken your booking yet",
    step: OTHER_TIME,
  },
  late: {
    to: "customer",
    happen: ({ server, job }) => job().then(() => server.advance(HOUR)),
    says: "First provider is running late",
    step: VIEW_BOOKING,
  },
  running_late: {
    to: "customer",
    happen: async ({ job, provider, inHours }) =>
      provider.call("POST /bookings/:id/running-late", {
        params: await job("en_route"),
        body: { expectedAt: inHours(1) },
      }),
    says: "First provider now expects to arrive at 13:00",
    step: VIEW_BOOKING,
  },
  cancelled: {
    to: "customer",
    happen: async ({ customer, operator, inHours }) =>
      operator("POST /bookings/:id/cancel", {
        params: await customer.book({ scheduledFor: inHours(7 * 24) }),
        body: { reason: "We are closed that day" },
      }),
    says: "Your booking was cancelled",
    step: BOOK_AGAIN,
  },
  payment_failed: {
    to: "customer",
    async happen({ server, customer, inHours }) {
      await customer.addCard();
      await customer.book({
        scheduledFor: inHours(20 * 24),
        paymentMethod: "card",
      });
      server.runtime.gateway.authorize = async () => "declined";
      await server.advance(19 * DAY);
    },
    says: "Your card was declined, so the booking was cancelled",
    step: BOOK_AGAIN,
  },
  expired: {
    to: "customer",
    happen: ({ server, customer }) =>
      customer.book().then(() => server.advance(11 * MINUTE)),
    says: "No provider was found in time",
    step: BOOK_AGAIN,
  },
  completed: {
    to: "customer",
    happen: ({ job }) => job("completed"),
    says: "The job is done. How did it go?",
    step: ["Rate the job", /rate$/],
  },
  reward_earned: {
    to: "customer",
    async happen({ firm, customer, provider, operator }) {
      await operator("PATCH /operator/settings", {
        body: { referralRewardMinor: 500 },
      });
      const { referralCode } = customer;
      const friend = await firm.addCustomer({ referralCode });
      await provider.takeTo((await friend.book()).id, "completed");
    },
    says: "A referral earned you credit",
    step: ["View rewards", /rewards$/],
  },
  message: {
    to: "provider",
    happen: async ({ job, say, customer }) =>
      say(customer, (await job()).id, "Use the side door"),
    says: "Message from Sample customer",
    step: ["Read and reply", /chat$/],
  },
  job_assigned: {
    to: "provider",
    happen: async ({ customer, provider, operator }) =>
      operator("POST /operator/bookings/:id/assign", {
        params: await customer.book(),
        body: { providerId: provider.id },
      }),
    says: "An operator gave you this job",
    step: VIEW_JOB,
  },
  job_cancelled: {
    to: "provider",
    happen: async ({ job, customer }) =>
      customer.cancel((await job("en_route")).id),
    says: "The customer cancelled this job",
    step: OTHER_JOBS,
  },
  job_moved: {
    to: "provider",
    happen: async ({ job, customer, inHours }) =>
      customer.reschedule((await job()).id, inHours(50)),
    says: "The customer moved this job, so it is no longer yours",
    step: OTHER_JOBS,
  },
  job_taken_back: {
    to: "provider",
    happen: ({ job, provider }) =>
      job("en_route").then(() => provider.setApproval(false)),
    says: "This job is no longer yours. Don't go",
    step: OTHER_JOBS,
  },
  job_corrected: {
    to: "provider",
    happen: async ({ job, customer }) =>
      customer.call("PATCH /bookings/:id", {
        params: await job(),
        body: { address: { ...LONDON, directions: "Flat 4" } },
      }),
    says: "This job's address or note has changed",
    step: VIEW_JOB,
  },
  approved: {
    to: "provider",
    happen: ({ provider }) =>
      provider.setApproval(false).then(() => provider.setApproval(true)),
    says: "You're approved, and can take jobs",
    step: PROFILE,
  },
  approval_withdrawn: {
    to: "provider",
    happen: ({ provider }) => provider.setApproval(false),
    says: "The firm withdrew your approval, so you get no new jobs",
    step: PROFILE,
  },
  hours_changed: {
    to: "provider",
    happen: ({ provider, operator }) =>
      operator("PATCH /operator/providers/:userId", {
        params: { userId: provider.id },
        body: { workingHours: [{ day: 1, from: "08:00", to: "18:00" }] },
      }),
    says: "An operator changed when or where you work",
    step: ["View your hours", /hours$/],
  },
  needs_attention: {
    to: "operator",
    happen: async ({ job, customer }) =>
      customer.call("POST /bookings/:id/rating", {
        params: await job("completed"),
        body: { stars: 1 },
      }),
    says: "A customer gave a low rating",
  },
};
