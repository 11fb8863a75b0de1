import type { ReactNode } from "react";
import type { Role } from "@/shared/vocabulary";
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

/* A phone has nothing to download. */

/** Call before anything is drawn. */
export function downloadForFirstScreen(_role: Role | undefined): void {}

/** Call once the first screen is up. */
export function startLaterDownloads(): (() => void) | undefined {
  return undefined;
}
