export type Clock = { now(): number };

export const systemClock: Clock = { now: () => Date.now() };

export type MovableClock = Clock & {
  set(instant: number): void;
  advance(duration: number): void;
};

function movable(source: () => number, start: number): MovableClock {
  let offset = start - source();
  return {
    now: () => source() + offset,
    set: (instant) => void (offset = instant - source()),
    advance: (duration) => void (offset += duration),
  };
}

/** Stands still until it is moved. */
export const createManualClock = (start: number): MovableClock =>
  movable(() => 0, start);

/** Runs in real time, and can also be moved. */
export const createSkippableClock = (start = Date.now()): MovableClock =>
  movable(systemClock.now, start);
