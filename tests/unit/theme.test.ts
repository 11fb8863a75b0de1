import { expect, test } from "vitest";
import { THEMES, WELCOME } from "@/constants/theme";

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([one, other]: string[]) {
  const [dim, bright] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b,
  );
  return (bright + 0.05) / (dim + 0.05);
}

test.each(Object.values(THEMES))(
  "all text reaches 4.5:1 in $scheme",
  ({ colors, tones }) => {
    const grounds = [
      colors.page,
      colors.card,
      colors.panel,
      ...Object.values(tones).map(({ tint }) => tint),
    ];
    const inks = Object.values(tones).map(({ ink }) => ink);
    const pairs = [
      ...[colors.text, colors.muted, ...inks].flatMap((ink) =>
        grounds.map((ground) => [ink, ground]),
      ),
      ...[colors.brand, ...inks].map((fill) => [colors.onBrand, fill]),
      ...WELCOME.gradient.map((fill) => [WELCOME.text, fill]),
      [colors.onAccept, colors.accept],
      [colors.muted, colors.line],
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
    expect(contrast([colors.outline, colors.page])).toBeGreaterThanOrEqual(3);
  },
);
