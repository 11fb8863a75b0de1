import { Platform } from "react-native";

function defaultServer(): string {
  return Platform.OS === "web" ? location.origin : "http://localhost:3000";
}

/** A built web app always talks to the server that served it. */
const setting =
  Platform.OS === "web" && !__DEV__
    ? undefined
    : process.env.EXPO_PUBLIC_SERVER_URL;

/** The full address of a path on the server, such as a provider's `photoUrl`. */
export const serverUrl = (path = ""): string =>
  (setting || defaultServer()).replace(/\/+$/, "") + path;
