import type { ExpoConfig } from "expo/config";
import {
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import permissionTexts from "./assets/permission-texts.json" with { type: "json" };
import packageJson from "./package.json" with { type: "json" };

const APP_ID = process.env.APP_ID ?? "com.example.homeservices";
const BRAND = "#4A7C59";

const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
if (mapboxToken && !mapboxToken.startsWith("pk."))
  throw new Error(
    "EXPO_PUBLIC_MAPBOX_TOKEN must be a public token (pk.…), since anyone can read it in the app.",
  );

const usageDescriptions = (texts: typeof permissionTexts.en) => ({
  NSLocationWhenInUseUsageDescription: texts.whileUsing,
  NSLocationAlwaysAndWhenInUseUsageDescription: texts.always,
  NSPhotoLibraryUsageDescription: texts.photos,
  // expo-location links CoreMotion, and the App Store refuses a build that does so without a text.
  NSMotionUsageDescription: texts.motion,
});

const config: ExpoConfig = {
  name: "Home Services",
  slug: "home-services",
  version: packageJson.version,
  scheme: "homeservices",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [
      language,
      { ios: usageDescriptions(texts) },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: usageDescriptions(permissionTexts.en),
    // Lets an offer and Leave-by through a Focus.
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },
  android: {
    package: APP_ID,
    // The offline cache holds addresses, which must not outlive a sign-out in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    // Without it, Android 12 and later may hold a reminder back by up to an hour.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  web: {
    bundler: "metro",
    output: "single",
    favicon: "./assets/favicon.png",
    themeColor: BRAND,
  },
  experiments: { baseUrl: "/app" },
  plugins: [
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      { cameraPermission: false, microphonePermission: false },
    ],
    [
      "expo-localization",
      // The app sets its own direction, so that a change of language needs no restart.
      { supportsRTL: false, supportedLocales: Object.keys(permissionTexts) },
    ],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND,
        sounds: ["./assets/offer_ring.wav"],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F8FAF7",
        dark: { backgroundColor: "#0D1B2A" },
      },
    ],
  ],
};

/** expo-task-manager adds background fetch and expo-notifications adds remote push; neither has a switch. */
const withoutUnusedCapabilities: ConfigPlugin = (base) =>
  withEntitlementsPlist(
    withInfoPlist(base, (plist) => {
      plist.modResults.UIBackgroundModes = ["location"];
      return plist;
    }),
    (entitlements) => {
      delete entitlements.modResults["aps-environment"];
      return entitlements;
    },
  );

// Changes run in reverse order of registration, so this one has the last word.
export default withoutUnusedCapabilities(config);
