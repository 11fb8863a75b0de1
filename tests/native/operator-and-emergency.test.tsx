import { act, screen } from "@testing-library/react-native";
import { Dimensions, Modal } from "react-native";
import { navigationRef } from "@/lib/navigation/navigation-ref";
import { server, socket } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { phone } from "./support/phone";
import { PLUMBER, sampleAccount, sampleBooking } from "./support/samples";

test("a tap on an emergency number opens the phone's dialler", async () => {
  await openApp(null);
  await tap("Emergency");
  await pass(100);
  await tap(/112/);
  expect(phone.opened).toEqual(["tel:112"]);
});

test("the operator's diary follows events, and does not poll for them", async () => {
  const booking = sampleBooking();
  const items = [];
  const diary = {
    date: "2027-01-10",
    today: "2027-01-10",
    from: "2027-01-10T00:00:00Z",
    to: "2027-01-11T00:00:00Z",
    offsets: booking.offsets,
    providers: [
      { id: "first", name: "First provider", state: "silent", working: [] },
    ],
    entries: [],
  };
  server.on("GET /operator/service-types", () => ({ items: [PLUMBER] }));
  server.on("GET /operator/settings", () => ({ hoursAnswered: true }));
  server.on("GET /operator/staffing", () => ({
    approvedProviders: 1,
    serviceTypeIds: [PLUMBER.id],
  }));
  server.on("GET /operator/providers", () => ({ items: [] }));
  server.on("GET /operator/diary", () => diary);
  server.on("GET /operator/diary/days", () => ({ items: [] }));
  server.on("GET /operator/attention", () => ({
    items: [...items],
    total: items.length,
  }));
  // A tablet, so that the timeline is drawn with native scrollers.
  Dimensions.set({
    window: { width: 820, height: 1180, scale: 2, fontScale: 1 },
  });
  await openApp("operator");
  await pass(100);
  expect(screen.getByLabelText("The day, by provider")).toHaveTextContent(
    /First providerSilent/,
  );

  items.push({ booking, concerns: ["no_provider"] });
  await pass(6000);
  expect(screen.queryByText("Due soon, with no provider")).toBeNull();
  socket.emit({ type: "changed", resources: ["diary"] });
  await pass(100);
  expect(screen.getByText("Due soon, with no provider")).toBeTruthy();
});

test("a temporary password appears in the sheet that is already open", async () => {
  const person = { ...sampleAccount("customer"), blocked: false };
  server.on("GET /operator/accounts", () => ({ items: [person] }));
  server.on("GET /operator/accounts/:id", () => person);
  server.on("POST /operator/temporary-password", () => ({
    password: "new-secret",
  }));
  await openApp("operator");
  act(() => navigationRef.navigate("OperatorDrawer", { screen: "People" }));
  await pass(100);
  await tap(/Sample customer/);
  const sheet = screen.UNSAFE_getByType(Modal).instance;

  await tap("Temporary password");
  await tap("Replace their password");
  expect(screen.getByText("new-secret")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === sheet).toBe(true);
  expect(sheet).not.toBeNull();
});
