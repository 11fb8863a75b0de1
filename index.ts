import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { AppRoot } from "@/app/app-root";
// Defines the background location task, which must exist before anything is mounted.
import "@/lib/duty/background";

registerRootComponent(AppRoot);
