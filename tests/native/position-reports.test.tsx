import { act, screen } from "@testing-library/react-native";
import "@/lib/duty/background";
import { leaveAccount } from "@/lib/session/actions";
import { MINUTE, SECOND } from "@/shared/durations";
import { server, socket } from "./support/fake-server";
import { openApp, pass, setAppState, tap } from "./support/open-app";
import { deliverInBackground, movePhone, phone } from "./support/phone";
import { sampleBooking, sampleId, START } from "./support/samples";

const reports = () =>
  server.calls("PUT /provider/presence").map(({ body }) => body);
const httpPings = () =>
  server.calls("POST /bookings/:id/location").map(({ body }) => body);

async function moveJobTo(status) {
  server.bookings = [sampleBooking({ status })];
  socket.emit({ type: "booking.status", bookingId: sampleId(1), status });
  await pass();
}

async function openOnline(status?) {
  server.profile.online = true;
  server.bookings = status ? [sampleBooking({ status })] : [];
  await openApp("provider");
  await pass(2 * SECOND);
}

describe("permissions", () => {
  beforeEach(() => {
    phone.permissions = {
      location: "undetermined",
      background: "undetermined",
      notifications: "undetermined",
    };
  });

  it('asks for nothing until Online, and runs in the background on "while using" alone', async () => {
    await openApp("provider");
    expect(phone.asked).toEqual([]);
    await tap("Online", "switch");
    expect(reports()[0]).toEqual({ online: true, ...phone.position });
    expect(phone.asked.filter((name) => name !== "channel")).toEqual([
      "location",
      "notifications",
    ]);
    expect(screen.queryByText(/work only while the app is open/)).toBeNull();
    expect(phone.backgroundUpdates).toMatchObject({
      timeInterval: 15 * SECOND,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "You're online" },
    });
  });

  it("stays offline without location, and leads to the settings", async () => {
    phone.answers.location = "denied";
    await openApp("provider");
    await tap("Online", "switch");
    expect(reports()).toEqual([]);
    await tap("Open settings");
    expect(phone.opened).toEqual(["settings"]);
  });

  it("says so when background updates cannot run, and tries again on coming to the front", async () => {
    phone.permissions = {
      location: "granted",
      background: "denied",
      notifications: "granted",
    };
    phone.refusesBackgroundUpdates = true;
    await openOnline();
    expect(
      screen.getByText(/work only while the app is open/),
    ).toBeOnTheScreen();
    await setAppState("background");
    phone.refusesBackgroundUpdates = false;
    await setAppState("active");
    expect(screen.queryByText(/work only while the app is open/)).toBeNull();
    expect(phone.backgroundUpdates).toBeDefined();
  });
});

describe("presence", () => {
  it("is reported each minute, however often fixes come, and not once offline", async () => {
    await openOnline();
    const before = reports().length;
    for (let seconds = 0; seconds < 180; seconds += 5) {
      await act(() => deliverInBackground(phone.position));
      await pass(5 * SECOND);
    }
    expect(reports()).toHaveLength(before + 3);

    await tap("Online", "switch");
    await act(() => deliverInBackground(phone.position));
    await pass(2 * MINUTE);
    expect(reports().slice(before + 3)).toEqual([{ online: false }]);
    expect(phone.backgroundUpdates).toBeUndefined();
    expect(phone.scheduled.size).toBe(0);
  });

  it("pauses from arrival until the job ends, when the screen may sleep again too", async () => {
    await openOnline("en_route");
    expect(phone.screenLocks.size).toBe(1);
    await moveJobTo("arrived");
    const before = { reports: reports().length, pings: socket.sent.length };
    await pass(70 * SECOND);
    await moveJobTo("in_progress");
    expect({ reports: reports().length, pings: socket.sent.length }).toEqual(
      before,
    );
    expect(phone.screenLocks.size).toBe(0);
    expect(phone.watchers.size).toBe(0);
    expect(phone.scheduled.size).toBe(0);

    await moveJobTo("completed");
    expect(reports()).toHaveLength(before.reports + 1);
    expect(phone.backgroundUpdates).toBeDefined();
  });

  it("keeps an alert five minutes ahead, which rings only if reports stop", async () => {
    await openOnline();
    await pass(MINUTE);
    const { firesAt, content } = phone.scheduled.get("silence");
    expect(content.title).toBe("No jobs can reach you");
    expect(firesAt - Date.now()).toBeGreaterThan(4 * MINUTE);

    server.down = true;
    await pass(75 * SECOND);
    expect(phone.scheduled.get("silence").firesAt).toBe(firesAt);
    expect(screen.getByText(/isn't getting through/)).toBeOnTheScreen();
    server.down = false;
    await pass(11 * SECOND);
    expect(screen.queryByText("No jobs can arrive")).toBeNull();
  });

  it("says so when the phone has lost its position", async () => {
    await openOnline();
    phone.position = null;
    await pass(80 * SECOND);
    expect(screen.getByText(/can't find its position/)).toBeOnTheScreen();
  });

  it("stops at sign-out", async () => {
    await openOnline("en_route");
    await act(leaveAccount);
    const before = [reports(), httpPings()];
    await pass(70 * SECOND);
    await act(() => deliverInBackground(phone.position));
    expect([reports(), httpPings()]).toEqual(before);
    expect(phone.backgroundUpdates).toBeUndefined();
  });
});

describe("pings", () => {
  it("go over the socket every 10 s, even for a provider who is offline", async () => {
    server.bookings = [sampleBooking({ status: "en_route" })];
    await openApp("provider");
    expect(phone.backgroundUpdates.timeInterval).toBe(10 * SECOND);
    await pass(SECOND);
    socket.sent = [];
    for (let second = 1; second <= 30; second++) {
      movePhone({ lat: second, lng: 0 });
      await pass(SECOND);
    }
    expect(socket.sent).toMatchObject(
      [10, 20, 30].map((lat) => ({
        type: "location.ping",
        bookingId: sampleId(1),
        lat,
      })),
    );
    expect(reports()).toEqual([]);
  });

  it("leave out a fix at 0,0, and tell the provider once their position has stopped", async () => {
    await openOnline("en_route");
    const alertAt = phone.scheduled.get("trip-silence").firesAt;
    socket.sent = [];
    movePhone({ lat: 0, lng: 0 });
    await pass(25 * SECOND);
    expect(socket.sent).toEqual([]);
    expect(screen.getByText(/can't see where you are/)).toBeOnTheScreen();
    expect(phone.scheduled.get("trip-silence").firesAt).toBe(alertAt);

    movePhone({ lat: 51.5, lng: -0.1 });
    await pass(10 * SECOND);
    expect(screen.queryByText(/can't see where you are/)).toBeNull();
    expect(phone.scheduled.get("trip-silence").firesAt).toBeGreaterThan(
      alertAt,
    );
  });

  it("go over HTTP when the socket is down", async () => {
    await openOnline("en_route");
    const before = httpPings().length;
    socket.drop();
    jest.setSystemTime(Date.now() + 10 * SECOND);
    await act(() => deliverInBackground({ lat: 1, lng: 2 }));
    expect(httpPings().slice(before)).toMatchObject([{ lat: 1, lng: 2 }]);
  });

  it.each([
    ["the phone's clock", 3000],
    ["a satellite's clock", 10 * MINUTE + 3000],
  ])(
    "state a fix's true age on a phone 10 minutes fast, when stamped by %s",
    async (_, ageMs) => {
      jest.setSystemTime(START + 10 * MINUTE);
      await openOnline("en_route");
      await setAppState("background");
      socket.emit({ type: "refetch" });
      await act(() =>
        deliverInBackground(
          { lat: 1, lng: 1, ageMs: ageMs + 9000 },
          { lat: 2, lng: 2, ageMs },
        ),
      );
      expect(httpPings().at(-1)).toEqual({
        lat: 2,
        lng: 2,
        ageMs: expect.closeTo(3000, -2),
      });
    },
  );
});
