/** Instants and durations are milliseconds everywhere but on the wire. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: number): string =>
  new Date(instant).toISOString();

export const optionalIso = (instant: number | null): string | undefined =>
  instant === null ? undefined : toIso(instant);
