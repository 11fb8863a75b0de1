import { useColorScheme } from "react-native";
import { THEMES, type AppTheme } from "@/constants/theme";

export function useAppTheme(): AppTheme {
  return THEMES[useColorScheme() === "dark" ? "dark" : "light"];
}
