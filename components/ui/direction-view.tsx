import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { useDirection } from "@/hooks/use-language";
import type { Direction } from "@/lib/i18n/languages";

/** Lays its children out in the language's direction, or in the one given. `I18nManager` would need a restart. */
export function DirectionView({
  direction: fixed,
  style,
  ...props
}: ViewProps & { direction?: Direction }): ReactElement {
  const ofLanguage = useDirection();
  const direction = fixed ?? ofLanguage;
  return Platform.OS === "web" ? (
    <View {...props} {...{ dir: direction }} style={style} />
  ) : (
    <View {...props} style={[style, { direction }]} />
  );
}
