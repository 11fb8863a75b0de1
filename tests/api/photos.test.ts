import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";

shareFirm();
let provider;
beforeAll(async () => {
  provider = await firm.addProvider();
});

const plain = (width = 40, height = 30, background = "#0000ff") =>
  sharp({ create: { width, height, channels: 4, background } });
const upload = (body, { token } = provider) =>
  sendRaw(server, "PUT /provider/photo", { token, body });

async function served(image) {
  const { status, body } = await upload(await image.toBuffer());
  expect(status).toBe(200);
  return sendRaw(server, `GET ${body.photoUrl}`);
}

/** Each channel as 0 or 1, which JPEG's small errors do not change. */
async function colourAt(jpeg, left, top) {
  const pixel = await sharp(jpeg)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test("a photo loses its position, maker and other metadata", async () => {
  const tagged = plain()
    .jpeg()
    .withExif({
      IFD0: { Make: "SecretMaker" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>');
  expect(String(await tagged.toBuffer())).toMatch(/SecretMaker[^]*SecretPlace/);

  const { bytes, headers } = await served(tagged);
  const { exif, xmp, iptc, format, width, height } =
    await sharp(bytes).metadata();
  expect({ exif, xmp, iptc, format, width, height }).toEqual({
    format: "jpeg",
    width: 512,
    height: 512,
  });
  expect(String(bytes)).not.toContain("Secret");
  expect(headers).toMatchObject({
    "content-type": "image/jpeg",
    "x-content-type-options": "nosniff",
  });
});

test.each([
  [1, 50, 256],
  [2, 460, 256],
  [6, 256, 50],
  [8, 256, 460],
])(
  "a photo with orientation %i is turned upright",
  async (orientation, left, top) => {
    const redOnTheLeft = plain(60, 60).extend({ left: 60, background: "red" });
    const { bytes } = await served(
      redOnTheLeft.jpeg().withMetadata({ orientation }),
    );
    expect(await colourAt(bytes, left, top)).toEqual([1, 0, 0]);
    expect(await colourAt(bytes, 511 - left, 511 - top)).toEqual([0, 0, 1]);
  },
);

test.each([
  ["a transparent PNG", () => plain(40, 30, "#00000000").png(), [1, 1, 1]],
  ["a 16-bit PNG", () => plain().toColourspace("rgb16").png(), [0, 0, 1]],
  [
    "a grey PNG",
    () => plain(40, 30, "#111").toColourspace("b-w").png(),
    [0, 0, 0],
  ],
  [
    "a CMYK JPEG",
    () => plain(40, 30, "red").removeAlpha().toColourspace("cmyk").jpeg(),
    [1, 0, 0],
  ],
  ["a progressive JPEG", () => plain().jpeg({ progressive: true }), [0, 0, 1]],
  ["a WebP", () => plain().webp(), [0, 0, 1]],
  ["a GIF", () => plain().gif(), [0, 0, 1]],
  ["an AVIF", () => plain().avif({ effort: 0 }), [0, 0, 1]],
  ["one pixel", () => plain(1, 1).png(), [0, 0, 1]],
])("%s keeps its colour", async (_kind, image, colour) => {
  expect(await colourAt((await served(image())).bytes, 256, 256)).toEqual(
    colour,
  );
});

test.each([
  ["nothing", async () => ""],
  ["text", async () => "<html>Not a photo</html>"],
  [
    "an SVG",
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ["a TIFF", () => plain().tiff().toBuffer()],
  [
    "half a JPEG",
    async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2500),
  ],
  [
    "half a PNG",
    async () => (await plain(900, 900).png().toBuffer()).subarray(0, 2500),
  ],
])("%s is refused, and the old photo stays", async (_kind, file) => {
  const { photoUrl } = (await upload(await plain().png().toBuffer())).body;
  expect(await upload(await file())).toMatchObject({
    status: 400,
    body: { code: "invalid_request", field: "photo" },
  });
  expect(await provider.call("GET /provider/profile")).toMatchObject({
    photoUrl,
  });
});

test("uploads sent together all succeed, and each provider keeps only the last", async () => {
  const [other, image] = [
    await firm.addProvider(),
    await plain().png().toBuffer(),
  ];
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, at) =>
      upload(image, at % 2 ? other : provider),
    ),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(12).fill(200));
  const fetched = await Promise.all(
    replies.map(({ body }) => sendRaw(server, `GET ${body.photoUrl}`)),
  );
  expect(fetched.filter(({ status }) => status === 200)).toHaveLength(2);
});
