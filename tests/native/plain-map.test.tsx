import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { PlaceMap } from "@/components/map/place-map";
import { shiftPoint } from "@/lib/map-view";
import { queryClient } from "@/lib/query/client";
import { greatCircleKm } from "@/shared/distance";
import { server } from "./support/fake-server";
import { pass } from "./support/open-app";

const PIN = { lat: 51.5, lng: -0.12 };

function touch(testId, from, to) {
  const at = ([x, y]) => ({
    nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
  });
  fireEvent(screen.getByTestId(testId), "responderGrant", at(from));
  fireEvent(screen.getByTestId(testId), "responderMove", at(to));
  fireEvent(screen.getByTestId(testId), "responderRelease", at(to));
}

it("draws the plain map without a token, where a tap or drag moves the pin and a scroll does not", async () => {
  server.on("GET /geo/nearby", () => ({
    items: [
      { ...shiftPoint(PIN, -3, 1), label: "Sample town", countryCode: "GB" },
    ],
  }));
  const onMovePin = jest.fn();
  render(
    <QueryClientProvider client={queryClient}>
      <PlaceMap pin={PIN} onMovePin={onMovePin} />
    </QueryClientProvider>,
  );
  fireEvent(screen.getByTestId("plain-map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 200 } },
  });
  await pass();
  expect(screen.UNSAFE_getByProps({ content: "Sample town" })).toBeTruthy();

  touch("plain-map", [100, 40], [100, 160]);
  touch("plain-map", [280, 100], [280, 100]);
  touch("map-pin", [180, 80], [180, 30]);

  // The map opens at 30 m a point.
  const [tapped, dragged, ...others] = onMovePin.mock.calls.map(([pin]) => pin);
  expect(greatCircleKm(tapped, shiftPoint(PIN, 3, 0))).toBeLessThan(0.001);
  expect(greatCircleKm(dragged, shiftPoint(PIN, 0, 1.5))).toBeLessThan(0.001);
  expect(others).toEqual([]);
  // It has no streets, so it cannot say that either is a door.
  expect(onMovePin).not.toHaveBeenCalledWith(expect.anything(), true);
});
