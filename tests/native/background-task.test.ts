import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import "@/lib/duty/background";
import { personalStorage } from "@/lib/session/personal-data";
import { MINUTE, SECOND } from "@/shared/durations";
import { refuse, server } from "./support/fake-server";
import { deliverInBackground, phone } from "./support/phone";
import {
  sampleAccount,
  sampleBooking,
  sampleId,
  sampleNotice,
  sampleOffer,
} from "./support/samples";

const HERE = { lat: 51.5, lng: -0.1 };
const titles = () => phone.shown.map(({ content }) => content.title);

/** The phone sleeps between fixes, so its clock moves but no timer runs. */
async function wakeAfter(ms) {
  jest.setSystemTime(Date.now() + ms);
  await deliverInBackground(HERE);
  await jest.advanceTimersByTimeAsync(0);
}

// One test, since only the first in a file meets the app's modules as a new process would.
it("works from storage alone when the system starts the app for the task", async () => {
  const { id, role, name } = sampleAccount("provider");
  AppState.currentState = "background";
  phone.keychain.set("session-token", "stored-token");
  phone.backgroundUpdates = {};
  await AsyncStorage.setItem("language", "fr");
  await personalStorage.setItem("user", JSON.stringify({ id, role, name }));
  await personalStorage.setItem(
    "duty",
    JSON.stringify({ online: true, tripId: sampleId(1), onSite: false }),
  );
  server.profile.online = true;
  const pings = () => server.calls("POST /bookings/:id/location");
  const reports = () => server.calls("PUT /provider/presence");

  await wakeAfter(0);
  await wakeAfter(SECOND);
  await wakeAfter(9 * SECOND);
  expect(pings()).toHaveLength(2);
  expect(pings()[0]).toMatchObject({
    params: { id: sampleId(1) },
    headers: { authorization: "Bearer stored-token" },
    body: { ...HERE, ageMs: 0 },
  });
  expect(reports()).toHaveLength(1);

  // The customer cancels, and only the refused ping shows it.
  server.bookings = [
    sampleBooking({ status: "cancelled", cancelCause: "customer" }),
  ];
  server.notices = [sampleNotice("job_cancelled", server.bookings[0])];
  server.on("POST /bookings/:id/location", () => {
    throw refuse("invalid_transition");
  });
  await wakeAfter(10 * SECOND);
  await wakeAfter(10 * SECOND);
  expect(pings()).toHaveLength(3);
  expect(titles()).toEqual(["Le client a annulé cette mission"]);

  // An offer is fetched, and has one alert however often it is.
  server.offers = [sampleOffer({ bookingId: sampleId(2) })];
  await wakeAfter(MINUTE);
  await wakeAfter(MINUTE);
  expect(titles().slice(1)).toEqual(["Nouvelle mission, maintenant"]);

  // Gone offline on another phone.
  server.profile.online = false;
  await wakeAfter(MINUTE);
  expect(server.profile.online).toBe(false);
  expect(phone.backgroundUpdates).toBeUndefined();
  expect(phone.scheduled.size).toBe(0);
});
