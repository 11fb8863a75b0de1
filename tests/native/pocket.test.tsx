import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import "@/lib/duty/background";
import { SECOND } from "@/shared/durations";
import { server, socket } from "./support/fake-server";
import { openApp, pass, setAppState, tap } from "./support/open-app";
import { deliverInBackground, phone } from "./support/phone";
import { sampleBooking, sampleId, sampleOffer } from "./support/samples";

const android = Platform.OS === "android";

beforeEach(() => {
  server.profile.online = true;
});

async function pocketThePhone() {
  await openApp("provider");
  await pass(2 * SECOND);
  await setAppState("background");
  await act(() => deliverInBackground(phone.position));
}

/** The clocks move on until the system's next fix, and no timer runs. */
async function sleepUntilNextFix(ms = phone.backgroundUpdates.timeInterval) {
  jest.setSystemTime(Date.now() + ms);
  server.skip(ms);
  await act(() => deliverInBackground(phone.position));
}

function makeOfferUnheard() {
  server.offers = [sampleOffer({ bookingId: sampleId(2) }, server.now())];
  return server.offers[0];
}

it.each([
  ["the socket has closed", () => act(() => socket.drop())],
  ["the socket seems open and is dead", () => {}],
  ["the app has been swiped away", () => screen.unmount()],
])(
  "rings with at least 40 s left when %s, for an offer made just after a fix",
  async (_, mishap) => {
    await pocketThePhone();
    socket.dead = true;
    mishap();

    // Four in a row, so that none owes its luck to the minute's presence report.
    for (let round = 0; round < 4; round++) {
      const { expiresAt, offeredAt } = makeOfferUnheard();
      await sleepUntilNextFix();
      expect(phone.shown).toMatchObject([
        {
          identifier: expect.stringContaining(offeredAt),
          content: {
            title: "New job, now",
            sound: "offer_ring.wav",
            interruptionLevel: "timeSensitive",
          },
        },
      ]);
      expect(Date.parse(expiresAt) - server.now()).toBeGreaterThanOrEqual(
        40 * SECOND,
      );
    }
    if (android)
      expect(phone.channels[phone.shown[0].trigger.channelId].sound).toBe(
        "offer_ring.wav",
      );
  },
);

it("still leaves 40 s when a fix comes soon after the last one", async () => {
  await pocketThePhone();
  socket.dead = true;
  for (let seconds = 1; seconds < 15; seconds++) {
    const { expiresAt, offeredAt } = makeOfferUnheard();
    const hasRung = () =>
      phone.shown.some(({ identifier }) => identifier.includes(offeredAt));
    await sleepUntilNextFix(seconds * SECOND);
    if (!hasRung()) await sleepUntilNextFix();
    expect(hasRung()).toBe(true);
    expect(Date.parse(expiresAt) - server.now()).toBeGreaterThanOrEqual(
      40 * SECOND,
    );
  }
});

it("rings again at each fix until the offer has gone, on site too, where it sends no position", async () => {
  server.bookings = [sampleBooking({ status: "in_progress" })];
  await pocketThePhone();
  makeOfferUnheard();
  const rings = new Set();
  for (let fix = 0; fix < 3; fix++) {
    await sleepUntilNextFix();
    expect(phone.shown).toHaveLength(1);
    rings.add(phone.shown[0]);
  }
  expect(rings.size).toBe(3);

  server.offers = [];
  await sleepUntilNextFix();
  expect(phone.shown).toEqual([]);
  expect(server.calls("PUT /provider/presence")).toEqual([]);
});

it("opens the socket again after the app was swiped away, and then rings at once", async () => {
  await pocketThePhone();
  screen.unmount();
  await sleepUntilNextFix();
  await pass();
  socket.emit({ type: "offer.made", ...makeOfferUnheard() });
  await pass();
  expect(phone.shown).toHaveLength(1);
});

it("leads an Android provider to the battery and alarm settings, and then stops asking", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  phone.battery.optimised = true;
  await openApp("provider");
  if (android) {
    await tap("Battery settings");
    await tap("Alarm settings");
    expect(phone.opened).toEqual([
      "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    ]);
    await setAppState("background");
    phone.battery.optimised = false;
    await setAppState("active");
  }
  expect(screen.queryByText(/(Battery|Alarm) settings/)).toBeNull();
  version.mockRestore();
});

it("tests the alerts with an offer's own sound, in front and in a pocket", async () => {
  await openApp("provider");
  await tap(/Test my alerts/);
  await tap("Ring now");
  expect(phone.players.size).toBe(1);
  await pass(7 * SECOND);
  expect(phone.players.size).toBe(0);

  await tap("Ring in 10 s");
  expect(phone.scheduled.get("alert-test")).toMatchObject({
    trigger: { seconds: 10 },
    content: { sound: "offer_ring.wav", interruptionLevel: "timeSensitive" },
  });
  await tap("Stop");
  expect(phone.scheduled.has("alert-test")).toBe(false);
});
