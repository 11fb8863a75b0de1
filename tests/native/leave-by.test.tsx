import { screen } from "@testing-library/react-native";
import { HOUR, MINUTE, toIso } from "@/shared/durations";
import { server, socket } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { phone } from "./support/phone";
import { sampleBooking, sampleId, START } from "./support/samples";

/** 40 km from the sample address, which is 80 minutes. */
const FAR = { lat: 51.8695, lng: -0.13, label: "Far", countryCode: "GB" };

const jobAt = (at, changes = {}) =>
  sampleBooking({ status: "accepted", scheduledFor: toIso(at), ...changes });

const reminder = () => phone.scheduled.get(`reminder:${sampleId(1)}`);
/** The reminder rings ten minutes before it is time to leave. */
const minutesAllowed = (at) =>
  Math.round((at - reminder().firesAt) / MINUTE) - 10;

it.each([
  ["completed", 80],
  ["cancelled", 30],
])(
  "allows for the journey from the job before, and once that is %s, for %i minutes",
  async (status, minutes) => {
    const at = START + 4 * HOUR;
    const before = jobAt(START + HOUR, { id: sampleId(2), address: FAR });
    server.bookings = [before, jobAt(at)];
    await openApp("provider");
    expect(minutesAllowed(at)).toBe(80);
    expect(reminder().content.interruptionLevel).toBe("timeSensitive");

    before.status = status;
    socket.emit({ type: "refetch" });
    await pass();
    expect(minutesAllowed(at)).toBe(minutes);
  },
);

it.each([
  [FAR, 80],
  [{ lat: 51.52, lng: -0.13 }, 30],
])("starts a day's first job from the base", async (base, minutes) => {
  const at = START + 20 * HOUR;
  server.profile.base = base;
  server.bookings = [jobAt(at)];
  await openApp("provider");
  expect(minutesAllowed(at)).toBe(minutes);
});

it("names the day of a time to leave that falls before the job's midnight", async () => {
  server.bookings = [jobAt(new Date(START).setHours(24, 15))];
  await openApp("provider");
  await tap("Agenda", "tab");
  expect(screen.getByRole("heading", { name: "Tomorrow" })).toBeOnTheScreen();
  expect(screen.getByText("Leave by 23:45 (Today)")).toBeOnTheScreen();
  expect(screen.getByText("Start trip opens: 22:15 (Today)")).toBeOnTheScreen();
});
