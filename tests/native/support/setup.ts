/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup } from "@testing-library/react-native/pure";
import axios from "axios";
import { AppState } from "react-native";
import { answerRequest, resetServer, ScriptedSocket } from "./fake-server";
import { phone, resetPhone } from "./phone";
import { START } from "./samples";

jest.mock("expo-location", () => require("./phone").locationModule);
jest.mock("expo-task-manager", () => require("./phone").taskManagerModule);
jest.mock("expo-notifications", () => require("./phone").notificationsModule);
jest.mock("expo-secure-store", () => require("./phone").secureStoreModule);
jest.mock("expo-linking", () => require("./phone").linkingModule);
jest.mock("expo-image-picker", () => require("./phone").imagePickerModule);
jest.mock("expo-audio", () => require("./phone").audioModule);
jest.mock("expo-battery", () => require("./phone").batteryModule);
jest.mock("expo-keep-awake", () => require("./phone").keepAwakeModule);
jest.mock(
  "expo-intent-launcher",
  () => require("./phone").intentLauncherModule,
);
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: async (style) => require("./phone").phone.haptics.push(style),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "en-US", languageCode: "en", regionCode: "US" },
  ],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("react-native-simple-toast", () => ({
  show: (message) => require("./phone").phone.toasts.push(message),
}));
jest.mock("@rnmapbox/maps", () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
  StyleURL: { Street: "street", Dark: "dark" },
  MapView: "MapView",
  Camera: "Camera",
  PointAnnotation: "PointAnnotation",
  MarkerView: "MarkerView",
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker",
  () => require("./phone").pickerDialog("date"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker",
  () => require("./phone").pickerDialog("time"),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

axios.defaults.adapter = answerRequest;
globalThis.WebSocket = ScriptedSocket;
// Once a file, so that the monotonic clock never runs backwards under the app.
jest.useFakeTimers({ now: START });

beforeEach(async () => {
  jest.setSystemTime(START);
  resetPhone();
  resetServer();
  AppState.currentState = "active";
  AppState.addEventListener = (_, listener) => {
    phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  };
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  await require("@/lib/stores/session").endSession();
  await require("@/lib/stores/language").setLanguage("en");
  require("@/lib/query/client").queryClient.clear();
  await jest.advanceTimersByTimeAsync(1000);
});
