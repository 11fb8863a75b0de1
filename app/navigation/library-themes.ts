import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
// Importing MD3DarkTheme or MD3LightTheme would bundle all of Paper: its Babel plugin does not know them.
import { DefaultTheme as base, type MD3Theme } from "react-native-paper";
import type { AppTheme } from "@/constants/theme";

export function toPaperTheme({ scheme, colors, tones }: AppTheme): MD3Theme {
  // Paper asks browsers for Roboto; the look uses the system's font.
  const fonts = Object.entries(base.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: DefaultTheme.fonts.regular.fontFamily },
  ]);
  return {
    ...base,
    dark: scheme === "dark",
    fonts: Object.fromEntries(fonts),
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: tones.brand.tint,
      onPrimaryContainer: tones.brand.ink,
      secondaryContainer: tones.brand.tint,
      onSecondaryContainer: tones.brand.ink,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceDisabled: colors.outline,
      surfaceVariant: colors.line,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: tones.bad.ink,
      backdrop: colors.backdrop,
    },
  };
}

export function toNavigationTheme({ scheme, colors, tones }: AppTheme): Theme {
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.brand.ink,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: tones.bad.ink,
    },
  };
}
