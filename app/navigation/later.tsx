import type { ReactNode } from "react";
import * as parts from "./later-parts";

export type LaterParts = typeof parts;

/** A screen or sheet that a browser downloads after its first screen. */
export const later = <Name extends keyof LaterParts>(
  name: Name,
): LaterParts[Name] => parts[name];

/** Draws its children once the later parts are there, as on a phone they always are. */
export const WithLaterParts = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => children;

/** Call once the first screen is up. A phone has nothing to download. */
export function startLaterDownloads(): (() => void) | undefined {
  return undefined;
}
