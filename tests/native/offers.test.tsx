import { act, screen } from "@testing-library/react-native";
import { setLanguage } from "@/lib/stores/language";
import { MINUTE, SECOND } from "@/shared/durations";
import { refuse, server, socket } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { phone, tapNotification } from "./support/phone";
import { sampleBooking, sampleId, sampleOffer, START } from "./support/samples";

async function makeOffer(changes = {}) {
  const offer = sampleOffer(changes, server.now());
  server.offers = [offer];
  socket.emit({ type: "offer.made", ...offer });
  await pass();
  return offer;
}

beforeEach(() => {
  server.profile.online = true;
});

it("shows an offer with one haptic and one alert, counting down on the server's clock", async () => {
  jest.setSystemTime(START + 10 * MINUTE);
  await openApp("provider");
  await makeOffer();
  expect(screen.getByLabelText("Seconds left to answer: 60")).toBeOnTheScreen();

  socket.drop();
  await pass(20.5 * SECOND);
  expect(screen.getByLabelText("Seconds left to answer: 40")).toBeOnTheScreen();
  expect(phone.haptics).toHaveLength(1);
  expect(phone.shown.map(({ content }) => content)).toMatchObject([
    {
      title: "New job, now",
      body: expect.stringMatching(/^Plumber · 2\.4\skm · \$50\.00$/),
    },
  ]);
});

it("rings until an offer's deadline, and ends it then even when the server cannot be heard", async () => {
  await openApp("provider");
  await makeOffer();
  server.down = true;
  await pass(58 * SECOND);
  expect([...phone.players]).toMatchObject([{ loop: true }]);
  await pass(3 * SECOND);
  expect(phone.players.size).toBe(0);
  expect(screen.queryByTestId("open-offer")).toBeNull();
  expect(screen.getByText("The time to answer ran out")).toBeOnTheScreen();
});

it("takes the alert away with the offer, and treats a second round as new", async () => {
  await openApp("provider");
  const { bookingId } = await makeOffer();
  server.offers = [];
  act(() =>
    socket.emit({ type: "offer.ended", bookingId, outcome: "withdrawn" }),
  );
  await pass(SECOND);
  expect(phone.shown).toEqual([]);
  expect(screen.getByText(/no longer free/)).toBeOnTheScreen();

  await makeOffer();
  expect(screen.getByTestId("open-offer")).toBeOnTheScreen();
  expect(screen.queryByText(/no longer free/)).toBeNull();
  expect(phone.shown).toHaveLength(1);
});

it("takes no tap that was on its way before the offer appeared", async () => {
  await openApp("provider");
  await makeOffer();
  await tap("Decline");
  expect(server.calls("POST /bookings/:id/decline")).toEqual([]);
  await pass(SECOND);
  await tap("Decline");
  expect(server.calls("POST /bookings/:id/decline")).toHaveLength(1);
});

it("finds an offer within 15 s where no socket can be opened", async () => {
  socket.dead = true;
  await openApp("provider");
  await pass(2 * SECOND);
  server.offers = [sampleOffer({}, server.now())];
  await pass(15 * SECOND);
  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

it("explains an Accept that came too late", async () => {
  server.on("POST /bookings/:id/accept", () => {
    server.offers = [];
    throw refuse("offer_gone");
  });
  await openApp("provider");
  await makeOffer();
  await pass(SECOND);
  await tap("Accept");
  expect(screen.getByText("It is no longer open")).toBeOnTheScreen();
});

it("alerts in the provider's language, and a tap leads to the offer", async () => {
  await openApp("provider");
  await tap("Agenda", "tab");
  await act(() => setLanguage("es"));
  await makeOffer();
  expect(phone.shown[0].content.title).toBe("Nuevo trabajo, ahora");
  act(() => tapNotification(phone.shown[0]));
  await pass();
  expect(screen.getByRole("button", { name: "Aceptar" })).toBeOnTheScreen();
});

it("leads from a job's screen to an offer, with notifications off too", async () => {
  phone.permissions.notifications = "denied";
  server.bookings = [sampleBooking({ status: "en_route", id: sampleId(2) })];
  await openApp("provider");
  await pass(SECOND);
  await tap("Job details");
  await makeOffer();
  expect(phone.toasts).toEqual(["New job, now"]);
  await tap("New offer");
  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

it("runs a cash job from Accept to Cash received", async () => {
  const moveTo = (status) => (server.bookings = [sampleBooking({ status })])[0];
  server.on("POST /bookings/:id/accept", () => {
    server.offers = [];
    return moveTo("accepted");
  });
  server.on("POST /bookings/:id/progress", ({ body }) => moveTo(body.status));
  await openApp("provider");
  await makeOffer();

  await pass(SECOND);
  await tap("Accept");
  expect(phone.haptics).toHaveLength(2);
  expect(phone.players.size).toBe(0);
  await pass(SECOND);
  await tap("Call");
  await tap("SMS");
  expect(phone.opened).toEqual(["tel:+442079460958", "sms:+442079460958"]);
  for (const step of ["Start trip", "Arrived", "Start work", "Complete"]) {
    await tap(step);
    await pass(SECOND);
  }
  await tap("Cash received");
  await pass(SECOND);

  expect(
    server.calls("POST /bookings/:id/progress").map(({ body }) => body),
  ).toEqual([
    { status: "en_route" },
    { status: "arrived" },
    { status: "in_progress" },
    { status: "completed", cashReceived: true },
  ]);
  expect(screen.getByText("Waiting for a job")).toBeOnTheScreen();
});
