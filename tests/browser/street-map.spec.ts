// The real mapbox-gl, with every request to Mapbox answered here. None leaves the machine.
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { greatCircleKm } from "@/shared/distance";
import { LONDON } from "../support/people";
import { button, field, shown, topSheet } from "./support/controls";
import { bookingsOf, confirm, pickTown, visible } from "./support/customer";
import { expect, expectAccessible, test } from "./support/fixtures";

test.use({ serverOptions: { mapboxToken: "pk.sample.token" } });

const LONDON_CENTRE = { lat: 51.50853, lng: -0.12574 };
/** White ground, with a red street every 55 m. */
const STYLE = {
  version: 8,
  sources: {
    streets: {
      type: "geojson",
      attribution: "Sample streets",
      data: {
        type: "MultiLineString",
        coordinates: Array.from({ length: 200 }, (_, at) =>
          [-0.2, 0].map((lng) => [lng, 51.45 + at / 2000]),
        ),
      },
    },
  },
  layers: [
    { id: "ground", type: "background", paint: { "background-color": "#fff" } },
    {
      id: "streets",
      type: "line",
      source: "streets",
      paint: { "line-color": "#f00", "line-width": 3 },
    },
  ],
};

async function openHome(
  firm,
  openApp,
  { status = 200, prepare = async (_: Page) => {} } = {},
) {
  const customer = await firm.addCustomer();
  const requests = [];
  const page: Page = await openApp({
    as: customer,
    at: LONDON,
    async prepare(opening: Page) {
      opening.on(
        "request",
        (request) => request.url().includes("mapbox") && requests.push(request),
      );
      await opening
        .context()
        .route(/^https:\/\/[\w.]+\.mapbox\.com\//, (route) =>
          route.fulfill({
            status,
            headers: { "access-control-allow-origin": "*" },
            json: route.request().url().includes("/styles/") ? STYLE : {},
          }),
        );
      await prepare(opening);
    },
  });
  await expect(visible(page, "job-address")).toContainText("London");
  return { customer, page, requests };
}

async function streetPixels(page: Page) {
  const picture = await topSheet(page).getByTestId("street-map").screenshot();
  const rgb = await sharp(picture).removeAlpha().raw().toBuffer();
  return rgb.filter((red, at) => at % 3 === 0 && red > 240 && rgb[at + 1] < 20)
    .length;
}

test("streets are loaded only when a map is shown, and a tap on a door makes the pin exact", async ({
  firm,
  openApp,
  server,
}) => {
  const { customer, page, requests } = await openHome(firm, openApp);
  expect(requests.map((request) => request.url())).toEqual([]);

  await visible(page, "job-address").click();
  await field(page, "Enter address").fill("5 Elm Road");
  await pickTown(page, "London");
  await expect(
    shown(page, "Tap the map to put the pin on the door"),
  ).toBeVisible();
  await expect.poll(() => streetPixels(page)).toBeGreaterThan(1000);
  await expect(page.getByText("Sample streets")).toBeAttached();
  await expectAccessible(page);

  // The first tap is from too far out to see a door, so it zooms in.
  const map = topSheet(page).getByTestId("street-map");
  await map.click({ position: { x: 90, y: 150 } });
  await expect(shown(page, "The pin is approximate")).toBeVisible();
  await map.click({ position: { x: 240, y: 140 } });
  await expect(shown(page, "The pin is approximate")).toBeHidden();

  // Released above the map, the pin is still dropped, and comes back into view.
  const pin = topSheet(page).getByTestId("map-pin");
  await pin.hover();
  const frame = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(frame.x + 100, frame.y - 40, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(async () => (await pin.boundingBox()).x + 22)
    .toBeCloseTo(frame.x + frame.width / 2, -1);

  await button(page, "Use this address").click();
  await button(page, /Plumber/).click();
  await confirm(page);
  const [{ address }] = await bookingsOf(customer);
  expect(address).toEqual({
    lat: expect.any(Number),
    lng: expect.any(Number),
    label: "5 Elm Road, London, England",
    countryCode: "GB",
  });
  expect(address.lng).toBeLessThan(LONDON_CENTRE.lng);
  expect(greatCircleKm(address, LONDON_CENTRE)).toBeCloseTo(1.1, 0);

  const toMapbox = requests.filter((request) =>
    request.url().startsWith("https:"),
  );
  expect(toMapbox.map((request) => request.url())).toContainEqual(
    expect.stringMatching(
      /styles\/v1\/mapbox\/streets-v12\?.*access_token=pk\.sample\.token/,
    ),
  );
  for (const request of toMapbox) {
    expect(request.headers().referer).toBe(`${server.url}/`);
    expect(`${request.url()} ${request.postData()}`).not.toMatch(
      /Elm|geocod|search|directions/,
    );
  }
});

async function expectPlainMap(page: Page) {
  await visible(page, "job-address").click();
  await expect(shown(page, "paste coordinates or a maps link")).toBeVisible();
  await expect(topSheet(page).getByTestId("plain-map")).toBeVisible();
  await expect(page.getByTestId("street-map")).toHaveCount(0);
  await expect(shown(page, "Tap the map")).toBeHidden();
}

test("with the token refused, or without WebGL, the plain map stays and asks for no door", async ({
  firm,
  openApp,
}) => {
  const refused = await openHome(firm, openApp, { status: 401 });
  await expectPlainMap(refused.page);

  const withoutWebGl = await openHome(firm, openApp, {
    prepare: (page) =>
      page.addInitScript(
        () => (HTMLCanvasElement.prototype.getContext = () => null),
      ),
  });
  await expectPlainMap(withoutWebGl.page);
  expect(withoutWebGl.requests).toHaveLength(0);
});
