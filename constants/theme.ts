import type { TextStyle } from "react-native";
import type { BookingStatus } from "@/shared/statuses";

type Scheme = "light" | "dark";

const LIGHT_COLORS = {
  brand: "#4A7C59",
  onBrand: "#FFFFFF",
  highlight: "#8FBF6A",
  accept: "#1B5E20",
  onAccept: "#FFFFFF",
  page: "#F8FAF7",
  card: "#FFFFFF",
  panel: "#EEF5E8",
  text: "#111827",
  muted: "#5D6572",
  line: "#E5EDE8",
  /** The edge of a control, which must stand out 3:1 where a card's line need not. */
  outline: "#84928A",
  backdrop: "rgba(13, 27, 42, 0.55)",
};
type Palette = typeof LIGHT_COLORS;

const DARK_COLORS: Palette = {
  brand: "#6AAF80",
  onBrand: "#0D1B2A",
  highlight: "#A8D485",
  accept: "#2E7D32",
  onAccept: "#FFFFFF",
  page: "#0D1B2A",
  card: "#152233",
  panel: "#1B2B3D",
  text: "#EEF2F0",
  muted: "#9BAEAB",
  line: "#243547",
  outline: "#647A8C",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

/** As [light, dark]. Each reads at 4.5:1 on the page, a card and its own tint. */
const INKS = {
  brand: ["#3D6B4B", "#7DBF92"],
  good: ["#147038", "#4ADE80"],
  caution: ["#9A4F06", "#FBBF24"],
  bad: ["#B91C1C", "#F98A8A"],
  info: ["#1D56C9", "#7DB4FB"],
  neutral: ["#5D6572", "#9BAEAB"],
  violet: ["#6D35D0", "#B9A3FB"],
  teal: ["#0B6B72", "#4FD1D9"],
  orange: ["#B03F0B", "#FB9F5A"],
  pink: ["#B01E63", "#F58BC2"],
} as const;

export type Tone = keyof typeof INKS;
type ToneColors = {
  /** Text and icons. */
  ink: string;
  /** The same colour, faint and opaque, as a fill. */
  tint: string;
  /** The same colour, as the border of that fill. */
  edge: string;
};

export type AppTheme = {
  scheme: Scheme;
  colors: Palette;
  tones: Record<Tone, ToneColors>;
};

function blend(top: string, bottom: string, share: number): string {
  const channel = (hex: string, at: number) =>
    parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(top, at) * share + channel(bottom, at) * (1 - share))
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${mixed.join("")}`;
}

function buildTheme(scheme: Scheme, colors: Palette): AppTheme {
  const tones = Object.entries(INKS).map(([tone, [light, dark]]) => {
    const ink = scheme === "light" ? light : dark;
    // Both schemes tint with the brighter of the two, since the darker one thins to grey.
    const tint = blend(dark, colors.card, scheme === "light" ? 0.16 : 0.12);
    const edge = blend(dark, colors.card, scheme === "light" ? 0.5 : 0.28);
    return [tone, { ink, tint, edge }];
  });
  return { scheme, colors, tones: Object.fromEntries(tones) };
}

export const THEMES: Record<Scheme, AppTheme> = {
  light: buildTheme("light", LIGHT_COLORS),
  dark: buildTheme("dark", DARK_COLORS),
};

/** Behind the signed-out screens, in both schemes. */
export const WELCOME = {
  gradient: ["#1A3A28", "#4A7C59"],
  text: "#FFFFFF",
  glass: "rgba(0, 0, 0, 0.22)",
  glassEdge: "rgba(255, 255, 255, 0.28)",
} as const;

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: "caution",
  accepted: "brand",
  en_route: "info",
  arrived: "teal",
  in_progress: "violet",
  completed: "good",
  cancelled: "bad",
  expired: "neutral",
};

const SERVICE_TONES: readonly Tone[] = [
  "info",
  "orange",
  "violet",
  "teal",
  "pink",
  "brand",
];
const TRADE_TONES: [RegExp, Tone][] = [
  [/flash|lightning|power|lightbulb/, "orange"],
  [/pipe|water|faucet|shower/, "info"],
  [/^car|engine/, "violet"],
];

/** By icon, which every booking and offer carries, so a service has one colour everywhere. */
export function serviceTone({ icon }: { icon: string }): Tone {
  const trade = TRADE_TONES.find(([pattern]) => pattern.test(icon));
  const sum = Array.from(icon).reduce((n, c) => n + c.charCodeAt(0), 0);
  return trade?.[1] ?? SERVICE_TONES[sum % SERVICE_TONES.length] ?? "brand";
}

export const TYPE = {
  display: { fontSize: 24, lineHeight: 32, fontWeight: "800" },
  total: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 28, fontWeight: "700" },
  section: { fontSize: 18, lineHeight: 25, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  row: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: "400" },
  group: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: "700",
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
export type TypeVariant = keyof typeof TYPE;

/** Above this font scale, grids lose columns and rows stack. */
export const LARGE_TEXT = 1.4;

export const SPACE = {
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  gutter: 16,
  lg: 24,
  xl: 32,
} as const;

export const RADIUS = {
  badge: 8,
  control: 12,
  button: 14,
  card: 16,
  chip: 20,
  sheet: 24,
} as const;

export const SIZE = {
  target: 44,
  button: 52,
  tabBar: 60,
  /** From this window width, grids go from two columns to four. */
  wide: 768,
  /** From this window width, the operator's menu stays open. */
  desktop: 1100,
  column: 640,
} as const;
