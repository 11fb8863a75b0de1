import { act, screen } from "@testing-library/react-native";
import "@/lib/duty/background";
import { navigationRef } from "@/lib/navigation/navigation-ref";
import { endSession } from "@/lib/stores/session";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "@/shared/durations";
import { server, socket } from "./support/fake-server";
import { openApp, pass, setAppState, tap } from "./support/open-app";
import { phone, tapNotification } from "./support/phone";
import {
  sampleAccount,
  sampleBooking,
  sampleId,
  sampleNotice,
  sampleOffer,
  START,
} from "./support/samples";

const scheduledIn = (ms, changes = {}) =>
  sampleBooking({ scheduledFor: toIso(START + ms), ...changes });
const reminders = () =>
  [...phone.scheduled.values()].filter(({ identifier }) =>
    identifier.startsWith("reminder:"),
  );
/** In minutes after the test's start, on the server's clock. */
const ringTimes = () =>
  reminders().map(({ firesAt }) =>
    Math.round((firesAt - Date.now() + server.now() - START) / MINUTE),
  );
const titles = () => phone.shown.map(({ content }) => content.title);
const openScreen = () => navigationRef.getCurrentRoute();

async function changeTo(booking, ...others) {
  server.bookings = [booking, ...others];
  const { id: bookingId, status, late, cancelCause } = booking;
  socket.emit({ type: "booking.status", bookingId, status, late, cancelCause });
  await pass();
}

async function leaveNotices(...kinds) {
  const [booking] = server.bookings;
  server.notices = kinds.map(
    (kind) =>
      server.notices.find((one) => one.kind === kind) ??
      sampleNotice(kind, booking),
  );
  socket.emit({ type: "changed", resources: ["notices"] });
  await pass();
}

describe("the customer's reminder", () => {
  it.each([0, 10 * MINUTE, -3 * DAY])(
    "rings an hour before on a phone whose clock is off by %i ms",
    async (off) => {
      jest.setSystemTime(START + off);
      server.bookings = [scheduledIn(29 * DAY)];
      await openApp("customer");
      expect(ringTimes()).toEqual([(29 * DAY - HOUR) / MINUTE]);
      expect(reminders()[0].content.title).toBe("Your booking is in an hour");
    },
  );

  it("stays one through reconnects and acceptance, and is not set again once it has rung", async () => {
    server.bookings = [scheduledIn(62 * MINUTE)];
    await openApp("customer");
    for (let round = 0; round < 3; round++) {
      socket.drop();
      await pass(2 * SECOND);
    }
    await changeTo(scheduledIn(62 * MINUTE, { status: "accepted" }));
    expect(ringTimes()).toEqual([2]);

    await pass(112 * SECOND);
    phone.scheduled.clear();
    await setAppState("active");
    expect(reminders()).toEqual([]);
  });

  it("moves to a replacement, and goes with a cancellation", async () => {
    server.bookings = [scheduledIn(3 * HOUR)];
    await openApp("customer");
    const moved = { id: sampleId(2) };
    await changeTo(
      scheduledIn(3 * HOUR, {
        status: "cancelled",
        cancelCause: "rescheduled",
      }),
      scheduledIn(5 * HOUR, moved),
    );
    expect(ringTimes()).toEqual([240]);
    await changeTo(
      scheduledIn(5 * HOUR, {
        ...moved,
        status: "cancelled",
        cancelCause: "customer",
      }),
    );
    expect(reminders()).toEqual([]);
    expect(titles()).toEqual([]);
  });

  it("goes when a cancellation was missed, but not when the server is merely out of reach", async () => {
    server.bookings = [scheduledIn(3 * HOUR)];
    await openApp("customer");
    await setAppState("background");
    server.down = true;
    server.bookings = [];
    await setAppState("active");
    expect(reminders()).toHaveLength(1);
    server.down = false;
    await pass(5 * SECOND);
    expect(reminders()).toEqual([]);
  });

  it("is not brought back by a list that could not be refetched", async () => {
    server.bookings = [scheduledIn(3 * HOUR)];
    await openApp("customer");
    await setAppState("background");
    server.down = true;
    await changeTo(
      scheduledIn(3 * HOUR, { status: "cancelled", cancelCause: "operator" }),
    );
    await setAppState("active");
    expect(reminders()).toEqual([]);
    server.down = false;
    await leaveNotices("cancelled");
    expect(titles()).toEqual(["Your booking was cancelled"]);
  });

  it("goes at sign-out, and a Now booking has none", async () => {
    server.bookings = [
      scheduledIn(3 * HOUR),
      sampleBooking({ id: sampleId(2) }),
    ];
    await openApp("customer");
    expect(reminders()).toHaveLength(1);
    await act(() => endSession());
    await pass(SECOND);
    expect(reminders()).toEqual([]);
  });

  it("is what first asks for permission", async () => {
    phone.permissions.notifications = "undetermined";
    await openApp("customer");
    expect(phone.asked).toEqual([]);
    await changeTo(scheduledIn(3 * HOUR));
    expect(ringTimes()).toEqual([120]);
  });
});

it.each([
  [2.4, 30],
  [41, 82],
])(
  "reminds a provider %d km away 10 minutes before leaving %i minutes ahead, until the trip starts",
  async (distanceKm, ahead) => {
    const job = scheduledIn(3 * HOUR, { status: "accepted" });
    server.offers = [
      sampleOffer({ scheduledFor: job.scheduledFor, distanceKm }),
    ];
    server.on("POST /bookings/:id/accept", () => (server.bookings = [job])[0]);
    await openApp("provider");
    await pass(SECOND);
    await tap("Accept");
    expect(ringTimes()).toEqual([180 - ahead - 10]);
    const leaveAt = new Date(START + (180 - ahead) * MINUTE)
      .toTimeString()
      .slice(0, 5);
    expect(reminders()[0].content.title).toBe(`Leave by ${leaveAt}`);
    expect(screen.getByText(`Leave by ${leaveAt}`)).toBeOnTheScreen();

    await changeTo({ ...job, status: "en_route" });
    expect(reminders()).toEqual([]);
    expect(titles()).toEqual([]);
  },
);

describe("status and chat alerts", () => {
  const say = async (number, from) => {
    socket.emit({
      type: "chat.message",
      id: sampleId(number),
      bookingId: sampleId(1),
      senderId: sampleAccount(from).id,
      text: `Text ${number}`,
      sentAt: toIso(START),
    });
    await pass();
  };

  it("tell the customer of each change once", async () => {
    await openApp("customer");
    await setAppState("background");
    await changeTo(sampleBooking());
    await changeTo(sampleBooking({ status: "accepted" }));
    await leaveNotices("accepted");
    await changeTo(sampleBooking({ status: "accepted", late: true }));
    await leaveNotices("late", "accepted");
    await changeTo(sampleBooking({ status: "en_route" }));
    await changeTo(sampleBooking({ status: "en_route" }));
    await changeTo(
      sampleBooking({ status: "cancelled", cancelCause: "provider_dropped" }),
    );
    await leaveNotices("provider_dropped");
    expect(titles()).toEqual([
      "Sample provider accepted your booking",
      "Sample provider is running late",
      "Sample provider is on the way",
      "Your provider can't come. We're finding another",
    ]);
  });

  it("open the booking or its chat, and keep quiet about what is on screen", async () => {
    await openApp("customer");
    await changeTo(sampleBooking({ status: "accepted" }));
    await leaveNotices("accepted");
    await leaveNotices();
    act(() => tapNotification(phone.shown[0]));
    await pass();
    expect(openScreen()).toMatchObject({
      name: "BookingStatus",
      params: { bookingId: sampleId(1) },
    });
    await changeTo(sampleBooking({ status: "en_route" }));

    await say(11, "customer");
    await say(12, "provider");
    await leaveNotices("message");
    expect(phone.shown.slice(1)).toMatchObject([
      { content: { title: "Message from Sample provider", body: "Text 12" } },
    ]);
    act(() => tapNotification(phone.shown[1]));
    await pass();
    expect(openScreen().name).toBe("Chat");
    await say(13, "provider");
    expect(phone.shown).toHaveLength(2);
  });

  it("open the job when the tap starts the app", async () => {
    server.bookings = [sampleBooking({ status: "accepted" })];
    tapNotification({
      content: { data: { screen: "booking", bookingId: sampleId(1) } },
    });
    await openApp("provider");
    expect(openScreen().name).toBe("Job");
  });

  it("ring a driver whose job is on screen when it is cancelled, and once though a stale list leaves the notice out", async () => {
    server.bookings = [sampleBooking({ status: "en_route" })];
    await openApp("provider");
    act(() => navigationRef.navigate("Job", { bookingId: sampleId(1) }));
    await pass();
    const cancelled = sampleNotice("job_cancelled", server.bookings[0]);
    const other = sampleNotice("hours_changed");
    for (const notices of [[cancelled], [other], [other, cancelled]]) {
      server.notices = notices;
      socket.emit({ type: "changed", resources: ["notices"] });
      await pass();
    }
    expect(titles()).toEqual([
      "An operator cancelled this job",
      "An operator changed when or where you work",
    ]);
  });

  it("become toasts when notifications are denied", async () => {
    phone.permissions.notifications = "denied";
    await openApp("customer");
    await changeTo(sampleBooking({ status: "arrived" }));
    expect(phone.toasts).toEqual(["Sample provider has arrived"]);
    expect(phone.shown).toEqual([]);
  });
});
