import Mapbox from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { greatCircleKm } from "@/shared/distance";

const PIN = { lat: 51.5, lng: -0.12 };
let PlaceMap;

beforeAll(async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.sample";
  ({ PlaceMap } = await import("@/components/map/place-map"));
});
afterAll(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

const drawn = (type) => screen.UNSAFE_getByType(type);

it("draws with Mapbox given a token, without telemetry and with its attribution", () => {
  render(<PlaceMap pin={PIN} provider={{ lat: 51.6, lng: -0.2 }} />);
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith("pk.sample");
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(drawn("MapView").props.attributionEnabled).not.toBe(false);
  expect(drawn("MapView").props.logoEnabled).not.toBe(false);
  expect(drawn("PointAnnotation").props).toMatchObject({
    coordinate: [-0.12, 51.5],
    draggable: false,
  });
  expect(drawn("MarkerView").props.coordinate).toEqual([-0.2, 51.6]);
  expect(drawn("Camera").props.bounds).toEqual({
    ne: [-0.12, 51.6],
    sw: [-0.2, 51.5],
  });
});

it("moves the pin by tap, drag and button", async () => {
  const onMovePin = jest.fn();
  render(<PlaceMap pin={PIN} onMovePin={onMovePin} />);
  drawn("MapView").props.onPress({ geometry: { coordinates: [1, 2] } });
  drawn("PointAnnotation").props.onDragEnd({
    geometry: { coordinates: [3, 4] },
  });
  // The icon font loads.
  await act(async () => {});
  fireEvent.press(screen.getByLabelText("Move the pin with buttons"));
  fireEvent.press(screen.getByLabelText(/east/));

  const [tapped, dragged, nudged] = onMovePin.mock.calls.flat();
  expect([tapped, dragged]).toEqual([
    { lng: 1, lat: 2 },
    { lng: 3, lat: 4 },
  ]);
  expect(nudged.lng).toBeGreaterThan(PIN.lng);
  expect(greatCircleKm(PIN, nudged)).toBeCloseTo(0.05, 4);
});
