import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState === "active";

/** Whether someone can be looking at this screen: it is the top one, and the app is in front. */
export function useInView(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, isInFront) && focused;
}
