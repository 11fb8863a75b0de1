import { screen } from "@testing-library/react-native";
import { server } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { phone } from "./support/phone";
import { PLUMBER, sampleBooking } from "./support/samples";

test("a tap on an emergency number opens the phone's dialler", async () => {
  await openApp(null);
  await tap("Emergency");
  await pass(100);
  await tap(/112/);
  expect(phone.opened).toEqual(["tel:112"]);
});

test("the operator's list asks the server again by itself", async () => {
  const items = [];
  server.on("GET /operator/service-types", () => ({ items: [PLUMBER] }));
  server.on("GET /operator/providers", () => ({ items: [] }));
  server.on("GET /operator/bookings", () => ({ items: [...items] }));
  await openApp("operator");
  await pass(100);
  expect(screen.getByText("No open bookings")).toBeTruthy();

  items.push({ ...sampleBooking(), atRisk: true });
  await pass(6000);
  expect(screen.getByText("At risk")).toBeTruthy();
});
