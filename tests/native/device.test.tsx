import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { THEMES } from "@/constants/theme";
import { WallTimePicker } from "@/lib/device/date-time-picker";
import { openDialler, openInMaps, openSms } from "@/lib/device/links";
import { findPosition } from "@/lib/device/location";
import { askPermission } from "@/lib/device/permissions";
import { TimeOfDayPicker } from "@/lib/device/time-of-day-picker";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import { tap } from "./support/open-app";
import { phone } from "./support/phone";

const ios = Platform.OS === "ios";

describe("finding the position", () => {
  it("takes a recent known position without waiting", async () => {
    phone.position = null;
    phone.lastKnown = { lat: 1, lng: 2, ageMs: 20_000 };
    expect(await findPosition()).toMatchObject({ lat: 1, lng: 2 });
  });

  it("prefers a new fix to an older one", async () => {
    phone.lastKnown = { lat: 1, lng: 2, ageMs: 2 * MINUTE };
    expect(await findPosition()).toMatchObject(phone.position);
  });

  it.each([
    [2 * MINUTE, expect.objectContaining({ lat: 1, lng: 2 })],
    [HOUR, undefined],
  ])(
    "answers within 5 s when the receiver hangs and the last fix is %i ms old",
    async (ageMs, expected) => {
      phone.position = null;
      phone.lastKnown = { lat: 1, lng: 2, ageMs };
      const answered = jest.fn();
      void findPosition().then(answered);
      await jest.advanceTimersByTimeAsync(4900);
      expect(answered).toHaveBeenCalledWith(expected);
    },
  );

  it("gives nothing without permission", async () => {
    phone.permissions.location = "denied";
    expect(await findPosition()).toBeUndefined();
  });
});

it("makes Android's channel before asking about notifications", async () => {
  phone.permissions.notifications = "undetermined";
  phone.answers.notifications = "denied";
  expect(await askPermission("notifications")).toBe("denied");
  expect(phone.asked).toEqual(
    ios ? ["notifications"] : ["channel", "notifications"],
  );
});

it("opens the dialler, messages and the platform's maps", async () => {
  await openDialler("+44 20 7946-0958");
  await openDialler("#77");
  await openSms("+442079460958");
  await openInMaps({ lat: 51.5, lng: -1e-7 });
  expect(phone.opened).toEqual([
    "tel:+442079460958",
    "tel:%2377",
    "sms:+442079460958",
    ios
      ? "maps://?daddr=51.500000,-0.000000"
      : "geo:51.500000,-0.000000?q=51.500000,-0.000000",
  ]);
});

it("picks a wall time in UTC, so one that the phone's own zone skips can be picked", async () => {
  const value = Date.parse("2027-03-14T01:00Z");
  const picked = Date.parse("2027-03-14T02:30Z");
  const onChange = jest.fn();
  render(
    <WallTimePicker
      value={value}
      onChange={onChange}
      labels={{ date: "Date", time: "Time" }}
      theme={THEMES.light}
    />,
  );

  if (ios) {
    const wheels = screen.getByTestId("wall-time-picker");
    expect(wheels.props).toMatchObject({
      mode: "datetime",
      timeZoneName: "UTC",
      date: value,
    });
    fireEvent(wheels, "change", { nativeEvent: { timestamp: picked } });
  } else {
    expect(screen.getByText("Sun, Mar 14")).toBeOnTheScreen();
    phone.picks.time = picked;
    await tap(/Date/);
    await tap(/Time/);
    expect(phone.dialogs).toMatchObject([
      { kind: "date", value, timeZoneName: "UTC" },
      { kind: "time", value, timeZoneName: "UTC", is24Hour: true },
    ]);
  }
  expect(onChange.mock.calls).toEqual([[picked]]);
});

it("picks a time of day, starting from midnight too", async () => {
  const picked = 17 * HOUR + 30 * MINUTE;
  const onChange = jest.fn();
  render(
    <TimeOfDayPicker
      value="24:00"
      onChange={onChange}
      label="Until"
      theme={THEMES.light}
    />,
  );
  if (ios) {
    const field = screen.getByLabelText("Until");
    expect(field.props).toMatchObject({
      mode: "time",
      timeZoneName: "UTC",
      date: DAY,
    });
    fireEvent(field, "change", { nativeEvent: { timestamp: DAY + picked } });
  } else {
    expect(screen.getByText("00:00")).toBeOnTheScreen();
    phone.picks.time = picked;
    await tap("Until");
  }
  expect(onChange.mock.calls).toEqual([["17:30"]]);
});
