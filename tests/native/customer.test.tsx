import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  BLANK_DRAFT,
  confirmOf,
  dispatchConfirm,
  draftOf,
  editDraft,
  restoreBookingDrafts,
} from "@/lib/booking/drafts";
import { clearPersonalData } from "@/lib/session/personal-data";
import { SECOND, toIso } from "@/shared/durations";
import { server, socket } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { phone } from "./support/phone";
import { PLUMBER, sampleBooking } from "./support/samples";

beforeEach(() => {
  const booking = sampleBooking();
  for (const route of [
    "GET /me/addresses",
    "GET /payments/methods",
    "GET /geo/nearby",
    "GET /bookings/:id/history",
  ])
    server.on(route, () => ({ items: [] }));
  server.on("POST /bookings/quote", () => ({ ...booking, coverage: "free" }));
  server.on("GET /slots", () => ({
    items: [{ at: "2027-01-12T04:30:00Z", free: true }],
    covered: true,
    closed: false,
    timeZone: "Asia/Kolkata",
    offsets: [{ from: toIso(0), minutes: 330 }],
  }));
  server.on("POST /bookings", ({ body }) => {
    server.bookings = [
      sampleBooking({ scheduledFor: body.scheduledFor, reserved: true }),
    ];
    return server.bookings[0];
  });
});

it("books the time picked on the phone's own picker, as the time at the address", async () => {
  await openApp("customer");
  await tap(/Plumber/);
  await tap(/Schedule/, "radio");
  await tap("Another time");
  const picked = Date.parse("2027-01-12T10:10Z");
  if (Platform.OS === "ios") {
    fireEvent(screen.getByTestId("wall-time-picker"), "change", {
      nativeEvent: { timestamp: picked },
    });
  } else {
    phone.picks.time = picked;
    await tap(/^Time/);
  }
  await tap("Use this time");
  await tap("Confirm");

  expect(server.calls("POST /bookings")).toMatchObject([
    {
      body: {
        scheduledFor: "2027-01-12T04:40:00.000Z",
        onlyIfFree: true,
        expectedTotalMinor: 5000,
      },
    },
  ]);
  expect(phone.haptics).toEqual(["light"]);
  expect(screen.getByText("Your time is reserved")).toBeOnTheScreen();
});

it("follows a trip from the socket's events, and opens Rate when the job is done", async () => {
  server.bookings = [sampleBooking({ status: "en_route" })];
  const [{ id: bookingId, address }] = server.bookings;
  await openApp("customer");
  await tap(/On the way/);
  // The second is what a phone reports before it has a fix.
  for (const point of [
    { lat: address.lat + 0.02, lng: address.lng },
    { lat: 0, lng: 0 },
  ])
    await act(async () =>
      socket.emit({
        type: "location.ping",
        bookingId,
        ...point,
        at: toIso(server.now()),
      }),
    );
  expect(screen.getByText("About 5 min away")).toBeOnTheScreen();
  await pass(29 * SECOND);
  expect(screen.queryByText(/Last update/)).toBeNull();
  await pass(3 * SECOND);
  expect(screen.getByText(/Last update 3\d s ago/)).toBeOnTheScreen();
  await tap("Call");
  expect(phone.opened).toEqual(["tel:+442079460959"]);

  server.bookings = [sampleBooking({ status: "completed" })];
  await act(async () =>
    socket.emit({ type: "booking.status", bookingId, status: "completed" }),
  );
  await pass(SECOND);
  expect(screen.getByText("Rate the job")).toBeOnTheScreen();
});

it("forgets the draft and its key when the session ends", async () => {
  await restoreBookingDrafts();
  editDraft(PLUMBER.id, { note: "Side door" });
  dispatchConfirm(PLUMBER.id, {
    type: "sent",
    freshKey: "key",
    request: {},
    at: 0,
  });
  await clearPersonalData();
  expect(draftOf(PLUMBER.id)).toEqual(BLANK_DRAFT);
  expect(confirmOf(PLUMBER.id)).toEqual({ phase: "idle" });
});

it("says when a card's failure cancelled a booking, and books it again from the same details", async () => {
  server.bookings = [
    sampleBooking({
      status: "cancelled",
      cancelCause: "payment_failed",
      note: "Side door",
    }),
  ];
  await openApp("customer");
  fireEvent.press(screen.getByText("My Bookings"));
  await pass();
  await tap(/Past/, "radio");
  await tap(/Cancelled/);
  expect(
    screen.getByText("Cancelled: your card was declined"),
  ).toBeOnTheScreen();
  await tap("Book again");
  expect(screen.getByDisplayValue("Side door")).toBeOnTheScreen();
});
