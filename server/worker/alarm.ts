export type Alarm = {
  ring(): void;
  reset(): void;
  /** Ends early if the alarm rings, and at once if it has rung since it was reset. */
  wait(duration: number): Promise<void>;
};

export function createAlarm(): Alarm {
  let hasRung = false;
  let stopWaiting = () => {};
  return {
    ring() {
      hasRung = true;
      stopWaiting();
    },
    reset() {
      hasRung = false;
    },
    wait: (duration) =>
      new Promise((resolve) => {
        if (hasRung) return resolve();
        const timer = setTimeout(resolve, duration);
        stopWaiting = () => {
          clearTimeout(timer);
          resolve();
        };
      }),
  };
}
