import Mapbox from "@rnmapbox/maps";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PlaceMap } from "@/components/map/place-map";
import { openInMaps } from "@/lib/device/links";
import { queryClient } from "@/lib/query/client";
import { greatCircleKm } from "@/shared/distance";
import { phone } from "./support/phone";
import { server } from "./support/fake-server";
import { pass } from "./support/open-app";

const PIN = { lat: 51.5, lng: -0.12 };

const drawn = (type) => screen.UNSAFE_getByType(type);

async function showMap(props) {
  server.on("GET /installation", () => ({
    firm: {},
    mapboxToken: "pk.sample",
  }));
  server.on("GET /geo/nearby", () => ({ items: [] }));
  render(
    <QueryClientProvider client={queryClient}>
      <PlaceMap pin={PIN} {...props} />
    </QueryClientProvider>,
  );
  await pass();
}

it("draws with Mapbox given the server's token, without telemetry and with its attribution", async () => {
  await showMap({ provider: { lat: 51.6, lng: -0.2 } });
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

it("keeps a drag from its sheet, and moves the pin by tap, drag and button", async () => {
  const onMovePin = jest.fn();
  await showMap({ onMovePin });
  const map = drawn("MapView").props;
  expect(map.requestDisallowInterceptTouchEvent).toBe(true);
  map.onPress({ geometry: { coordinates: [1, 2] } });
  map.onCameraChanged({ properties: { zoom: 11 } });
  drawn("PointAnnotation").props.onDragEnd({
    geometry: { coordinates: [3, 4] },
  });
  fireEvent.press(screen.getByLabelText("Move the pin with buttons"));
  fireEvent.press(screen.getByLabelText(/east/));

  const [tapped, dragged, [stepped]] = onMovePin.mock.calls;
  expect(tapped).toEqual([{ lng: 1, lat: 2 }, true]);
  // From so far out, no door can be seen.
  expect(dragged).toEqual([{ lng: 3, lat: 4 }, false]);
  expect(stepped.lng).toBeGreaterThan(PIN.lng);
  expect(greatCircleKm(PIN, stepped)).toBeCloseTo(0.05, 4);
});

it("hands the maps app the typed address when the pin is approximate", async () => {
  await openInMaps({
    ...PIN,
    label: "5 Mill & Forge #2, London",
    approximate: true,
  });
  const typed = "5%20Mill%20%26%20Forge%20%232%2C%20London";
  expect(phone.opened).toEqual([
    Platform.OS === "ios"
      ? `maps://?daddr=${typed}`
      : `geo:51.500000,-0.120000?q=${typed}`,
  ]);
});

it("outlasts a lost tile, and gives way to the plain map when the style is refused", async () => {
  await showMap({});
  drawn("MapView").props.onDidFinishLoadingStyle();
  act(() => void drawn("MapView").props.onMapLoadingError());
  expect(screen.queryByTestId("plain-map")).toBeNull();

  await showMap({});
  act(() => void drawn("MapView").props.onMapLoadingError());
  await pass();
  expect(screen.getByTestId("plain-map")).toBeTruthy();
});
