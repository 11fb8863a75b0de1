import { useWindowDimensions } from "react-native";
import { SIZE } from "@/constants/theme";

/** There is room for the menu, a screen and a booking side by side. */
export const useDesktop = (): boolean =>
  useWindowDimensions().width >= SIZE.desktop;
