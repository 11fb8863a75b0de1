import NetInfo from "@react-native-community/netinfo";

/** Tells whether the phone has a network at all. Returns the function that stops watching. */
export function watchNetwork(listener: (up: boolean) => void): () => void {
  // Its own reachability check would call a third party; our server's replies tell us instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
