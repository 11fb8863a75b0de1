import { createNavigationContainerRef } from "@react-navigation/native";
import type { StackParams } from "./screens";

/** For navigating from outside a screen, as a tapped notification does. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<StackParams>();
