import type { Fix } from "./types";

/** `accuracyMetres` is how far off the fix may be, or null where the device does not say. */
export type MeasuredFix = Fix & { accuracyMetres: number | null };

/** Wi-Fi places a phone to within about 150 m. Anything worse is a mast, a network address or a blurred fix. */
const POOR_BEYOND_METRES = 200;

export const isPoorFix = ({ accuracyMetres }: MeasuredFix): boolean =>
  (accuracyMetres ?? 0) > POOR_BEYOND_METRES;
