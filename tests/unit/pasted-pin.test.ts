import { expect, test } from "vitest";
import { hasLinkWithoutPin, readPin } from "@/lib/address/pasted-pin";

test.each([
  "40.7484, -73.9857",
  "(40.7484,-73.9857)",
  "40.7484 −73.9857",
  "40,7484; -73,9857",
  "\u200e40.7484,\u200e -73.9857",
  "٤٠٫٧٤٨٤، -٧٣٫٩٨٥٧",
  "40.7484° N, 73.9857° W",
  `40°44'54.2"N 73°59'08.5"W`,
  "40° 44′ 54,2″ N, 73° 59′ 08,5″ O",
  "geo:40.7484,-73.9857;u=35",
  "geo:0,0?q=40.7484,-73.9857(Home)",
  "https://maps.google.com/?q=40.7484,-73.9857",
  "https://www.google.com/maps/@40.7484,-73.9857,17z",
  "https://www.google.com/maps/search/40.7484,+-73.9857?entry=tts",
  "https://www.google.com/maps/search/?api=1&query=40.7484%2C-73.9857",
  "https://www.google.com/maps/place/350,+5th+Ave/@40.70,-74.01,12z/data=!4m6!3m5!8m2!3d40.7484!4d-73.9857!16z",
  "https://www.google.com/maps/place/12,+34+Street/@40.7484,-73.9857,17z",
  "https://maps.apple.com/?q=Home&ll=40.7484,-73.9857",
  "https://maps.apple.com/place?coordinate=40.7484,-73.9857&name=100%",
  "https://www.openstreetmap.org/?mlat=40.7484&mlon=-73.9857#map=12/40.70/-74.01",
  "https://www.openstreetmap.org/#map=18/40.7484/-73.9857",
  "https://waze.com/ul?ll=40.7484%2C-73.9857&navigate=yes",
  "https://www.bing.com/maps?cp=40.7484~-73.9857&lvl=18",
  "https://yandex.com/maps/?pt=-73.9857,40.7484&z=17",
])("%s sets the pin", (text) => {
  expect(readPin(text)).toEqual({
    pin: { lat: expect.closeTo(40.7484, 4), lng: expect.closeTo(-73.9857, 4) },
    isDoor: true,
    rest: "",
  });
});

test.each([
  "https://www.google.com/maps/@53.48,-2.27,13z",
  "https://www.google.com/maps/@53.48,-2.27,9000m/data=!3m1!1e3",
  "https://www.google.com/maps/dir/Salford/Deansgate/@53.48,-2.27,18z",
  "https://www.openstreetmap.org/#map=11/53.48/-2.27",
  "https://maps.apple.com/?ll=53.48,-2.27",
  "geo:53.48,-2.27?z=11",
])("%s is only a view, so its pin is no door", (link) => {
  expect(readPin(link)).toEqual({
    pin: { lat: 53.48, lng: -2.27 },
    isDoor: false,
    rest: "",
  });
});

test("the words around the coordinates stay as the street", () => {
  expect(readPin("Flat 2, 350 5th Avenue, 40.7484, -73.9857")?.rest).toBe(
    "Flat 2, 350 5th Avenue",
  );
  expect(
    readPin("🏠 شقة ٢\nhttps://maps.google.com/?q=1.5,2.5 rear")?.rest,
  ).toBe("🏠 شقة ٢, rear");
});

test.each([
  "12, 34 High Street",
  "Km 12.5, 34.2",
  "Flat 1,102 12,345 Road",
  "95.1234, 10.1234",
  "10.1234, 181.1234",
  "0.0000, 0.0000",
  "",
])("%j is no pin", (text) => {
  expect(readPin(text)).toBeUndefined();
  expect(hasLinkWithoutPin(text)).toBe(false);
});

test("a short link is told apart, so that it is not booked as a street", () => {
  expect(hasLinkWithoutPin("https://maps.app.goo.gl/AbC123")).toBe(true);
});
