import { Platform } from "react-native";

/** Undefined wherever the map has no streets. */
export function useMapboxToken(): string | undefined {
  return Platform.OS === "web"
    ? undefined
    : process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
}
