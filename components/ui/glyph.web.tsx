// The icon font is larger than all of the app's script, so a browser draws the same set from outlines.
import type { ReactElement } from "react";
import type { GlyphProps } from "./glyph";
import outlines from "./icon-outlines.json";

/** A browser needs no font. */
export function loadIconFont(): void {}

/** Icons that the source names are in the bundle. The server draws any other, such as a service's. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  if (Object.hasOwn(outlines, name))
    return (
      <svg width={size} height={size} viewBox="0 0 24 24" data-icon={name}>
        <path d={outlines[name as keyof typeof outlines]} fill={color} />
      </svg>
    );
  const mask = `url("/app/icons/${encodeURIComponent(name)}.svg") center / contain`;
  return (
    <div
      data-icon={name}
      style={{
        width: size,
        height: size,
        background: color,
        mask,
        WebkitMask: mask,
      }}
    />
  );
}
