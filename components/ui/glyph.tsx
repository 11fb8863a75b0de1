import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
export type GlyphProps = { name: IconName; size: number; color: string };

/** Call before the first icon is drawn. Left to the icons, each would wait for the font and none would catch its failure. */
export function loadIconFont(): void {
  MaterialCommunityIcons.loadFont().catch(console.warn);
}

/** A name that the set lacks is drawn as tools. */
export function Glyph({ name, ...style }: GlyphProps): ReactElement {
  const known = Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
  return <MaterialCommunityIcons name={known ? name : "tools"} {...style} />;
}
