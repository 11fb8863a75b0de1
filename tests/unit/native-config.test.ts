import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import configPlugins from "expo/config-plugins.js";
import { parse as parsePlist } from "plist";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { LANGUAGES } from "../../shared/vocabulary";

const root = resolve(import.meta.dirname, "../..");
let copy;

const expo = (args, settings) =>
  promisify(execFile)(
    process.execPath,
    [join(root, "node_modules/expo/bin/cli"), ...args],
    {
      cwd: copy,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
    },
  );

// Prebuild edits package.json, so it runs in a copy.
beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), "native-config-"));
  for (const name of ["app.config.ts", "package.json", "assets"]) {
    await cp(join(root, name), join(copy, name), { recursive: true });
  }
  await symlink(join(root, "node_modules"), join(copy, "node_modules"));
  await expo(["prebuild", "--no-install"], { APP_ID: "org.example.firm" });
}, 180_000);

afterAll(() => rm(copy, { recursive: true, force: true }));

it("refuses to build a secret Mapbox token into the app", async () => {
  await expect(
    expo(["config"], { EXPO_PUBLIC_MAPBOX_TOKEN: "sk.sample" }),
  ).rejects.toThrow("must be a public token");
}, 180_000);

describe("the generated iOS project", () => {
  const read = (name) => readFile(join(copy, "ios/HomeServices", name), "utf8");
  const info = async () => parsePlist(await read("Info.plist"));
  const ASKED_FOR = [
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ];

  it("has the app's name and id, and follows dark mode", async () => {
    const plist = await info();
    expect(plist).toMatchObject({
      CFBundleDisplayName: "Home Services",
      CFBundleLocalizations: [...LANGUAGES],
      UIUserInterfaceStyle: "Automatic",
      ExpoLocalization_supportsRTL: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      "homeservices",
      "org.example.firm",
    ]);
  });

  it("explains location, photos and the motion framework that expo-location links, and nothing else", async () => {
    const keys = Object.keys(await info()).filter((key) =>
      key.endsWith("UsageDescription"),
    );
    // The development client adds the local network, and strips it from release builds.
    expect(keys.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      ...ASKED_FOR,
    ]);
  });

  it("runs in the background for location alone, and may only break through a Focus", async () => {
    expect((await info()).UIBackgroundModes).toEqual(["location"]);
    expect(parsePlist(await read("HomeServices.entitlements"))).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  it("adopts the scene life cycle, without which iOS 27 stops it at launch", async () => {
    const { UISceneConfigurations } = (await info()).UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }]);
  });

  it("carries the sound of an offer, which is short enough for iOS to play", async () => {
    const sound = await readFile(join(copy, "ios/HomeServices/offer_ring.wav"));
    const [bytesASecond, bytes] = [28, 40].map((at) => sound.readUInt32LE(at));
    expect(bytes / bytesASecond).toBe(14);
  });

  it.each(LANGUAGES)("explains each permission in %s", async (language) => {
    const lines = await read(`Supporting/${language}.lproj/InfoPlist.strings`);
    const texts = Object.fromEntries(
      lines
        .split("\n")
        .map((line) => /^(\w+) = "([^"]+)";$/.exec(line).slice(1)),
    );
    const english = await info();
    expect(Object.keys(texts).sort()).toEqual(ASKED_FOR);
    for (const key of ASKED_FOR) {
      expect(texts[key] === english[key]).toBe(language === "en");
    }
  });
});

describe("the generated Android project", () => {
  const manifest = async () =>
    (
      await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
        join(copy, "android/app/src/main/AndroidManifest.xml"),
      )
    ).manifest;
  const permissions = async (removed) =>
    (await manifest())["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  it("asks for location, alarms, network, sound and vibration, and nothing else", async () => {
    expect(await permissions(false)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  it("removes the permissions that libraries would merge in", async () => {
    expect(await permissions(true)).toEqual([
      "CAMERA",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("carries the sound of an offer, and no service that plays in the background", async () => {
    expect(await readdir(join(copy, "android/app/src/main/res/raw"))).toContain(
      "offer_ring.wav",
    );
    expect((await manifest()).application[0].service).toBeUndefined();
  });

  it("keeps its data out of backups and off plain HTTP", async () => {
    const [{ $ }] = (await manifest()).application;
    expect($["android:allowBackup"]).toBe("false");
    expect($["android:usesCleartextTraffic"]).toBeUndefined();
  });

  it("draws its own icon on notifications and the location service", async () => {
    const [application] = (await manifest()).application;
    expect(application["meta-data"].map(({ $ }) => $["android:name"])).toEqual(
      expect.arrayContaining([
        "expo.modules.notifications.default_notification_icon",
        "expo.modules.location.foreground_service_icon",
      ]),
    );
  });
});
