import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import configPlugins from "expo/config-plugins.js";
import { parse as parsePlist } from "plist";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { LANGUAGES } from "../../shared/vocabulary";

const root = resolve(import.meta.dirname, "../..");
let copy;

// Prebuild edits package.json, so it runs in a copy.
beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), "native-config-"));
  for (const name of ["app.config.ts", "package.json", "assets"]) {
    await cp(join(root, name), join(copy, name), { recursive: true });
  }
  await symlink(join(root, "node_modules"), join(copy, "node_modules"));
  await promisify(execFile)(
    process.execPath,
    [join(root, "node_modules/expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: copy,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        APP_ID: "org.example.firm",
      },
    },
  );
}, 180_000);

afterAll(() => rm(copy, { recursive: true, force: true }));

describe("the generated iOS project", () => {
  const read = (name) => readFile(join(copy, "ios/HomeServices", name), "utf8");
  const info = async () => parsePlist(await read("Info.plist"));
  const ASKED_FOR = [
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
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

  it("asks for location and photos, and nothing else", async () => {
    const keys = Object.keys(await info()).filter((key) =>
      key.endsWith("UsageDescription"),
    );
    // The development client adds the local network, and strips it from release builds.
    expect(keys.sort()).toEqual([
      "NSLocalNetworkUsageDescription",
      ...ASKED_FOR,
    ]);
  });

  it("runs in the background for location alone, with no entitlements", async () => {
    expect((await info()).UIBackgroundModes).toEqual(["location"]);
    expect(parsePlist(await read("HomeServices.entitlements"))).toEqual({});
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

  it("asks for location, alarms, network and vibration, and nothing else", async () => {
    expect(await permissions(false)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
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
