import { photoFailureText, pickPhoto } from "@/lib/device/photo-picker";
import { ApiFailure } from "@/lib/api/failure";
import { t } from "@/lib/i18n";

const mockPhone = { picked: undefined, resized: [], saved: undefined };

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({
    assets: mockPhone.picked ? [mockPhone.picked] : null,
  }),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => mockPhone.resized.push(size),
      release() {},
      async renderAsync() {
        if (uri === "broken") throw new Error("Could not decode");
        return {
          release() {},
          async saveAsync({ format }) {
            mockPhone.saved = format;
            return { base64: "/9j/4A==" };
          },
        };
      },
    }),
  },
}));

beforeEach(
  () => void Object.assign(mockPhone, { picked: undefined, resized: [] }),
);

test.each([
  [4000, 4000, "image/jpeg", [{ width: 768 }], "jpeg"],
  [16_320, 12_240, "image/heic", [{ height: 768 }], "jpeg"],
  [0, 0, undefined, [{ width: 768 }], "jpeg"],
  [300, 200, "image/png", [], "png"],
])(
  "a photo of %i by %i, %s, is resized by %j and sent as %s",
  async (width, height, mimeType, resized, saved) => {
    mockPhone.picked = { uri: "photo", width, height, mimeType };
    expect([...new Uint8Array(await pickPhoto())]).toEqual([
      255, 216, 255, 224,
    ]);
    expect(mockPhone).toMatchObject({ resized, saved });
  },
);

test("backing out gives nothing, and each refusal names its own cause", async () => {
  expect(await pickPhoto()).toBeUndefined();
  mockPhone.picked = { uri: "broken", width: 9, height: 9 };
  expect(
    photoFailureText(await pickPhoto().catch((error) => error), t),
  ).toMatch(/isn't a photo/);
  expect(photoFailureText(new ApiFailure("too_large", "photo"), t)).toMatch(
    /pixels/,
  );
  expect(photoFailureText(new ApiFailure("too_large"), t)).toMatch(
    /too large to send/,
  );
});
